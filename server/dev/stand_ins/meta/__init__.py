"""A simulator of Meta's Graph API, login dialog and webhooks, written from Meta's documentation."""
