"""Conversations and their threads, as the team reads and changes them."""
