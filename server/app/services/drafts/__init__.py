"""AI drafts and their prompt."""
