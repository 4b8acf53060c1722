"""From an accepted send to its platform calls."""
