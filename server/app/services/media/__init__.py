"""Inspects and converts files. Nothing in this package reads the database or the storage."""
