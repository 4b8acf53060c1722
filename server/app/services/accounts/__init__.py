"""Users, sign-in and the access of a request."""
