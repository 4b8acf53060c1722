"""Services, rosters, sessions, bookings and waitlists."""
