"""The bell feed, session alerts and waiting emails."""
