"""Attachments and stickers."""
