"""Team channels and their messages."""
