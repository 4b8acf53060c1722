"""Meta accounts: connecting them, their tokens and their WhatsApp templates."""
