"""From a stored webhook event to a contact, a message or a status."""
