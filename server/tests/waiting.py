import time


def wait_until(get_value, timeout_seconds=10):
    """Poll get_value until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"condition was still false after {timeout_seconds} s"
        time.sleep(0.02)
    return value
