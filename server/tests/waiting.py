import time

from sqlalchemy import text


def wait_until(get_value, timeout_seconds=10):
    """Poll get_value until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"condition was still false after {timeout_seconds} s"
        time.sleep(0.02)
    return value


def is_blocking_a_transaction(db):
    """Return whether another transaction waits for a lock that db holds."""
    return db.scalar(text("SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"))
