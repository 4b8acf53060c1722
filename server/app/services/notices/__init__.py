"""Automatic messages to customers: booking confirmations, reminders, and move and cancellation notices."""
