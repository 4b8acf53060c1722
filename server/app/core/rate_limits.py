import math
import time
from functools import cache

from limits import RateLimitItem
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from app.core.errors import RateLimitedError
from app.core.redis import REDIS_TIMEOUT_OPTIONS, build_redis_key
from app.core.settings import get_settings


@cache
def get_rate_limiter() -> FixedWindowRateLimiter:
    storage = RedisStorage(get_settings().redis_url, key_prefix=build_redis_key("limits"), **REDIS_TIMEOUT_OPTIONS)
    return FixedWindowRateLimiter(storage)


def check_rate_limit(limit: RateLimitItem, *, action: str, key: str) -> None:
    """Count one attempt at action for key, and raise RateLimitedError if that exceeds limit."""
    limiter = get_rate_limiter()
    if not limiter.hit(limit, action, key):
        reset_time = limiter.get_window_stats(limit, action, key).reset_time
        retry_after_seconds = max(1, math.ceil(reset_time - time.time()))
        raise RateLimitedError(f"{action} is limited to {limit}", retry_after_seconds=retry_after_seconds)


def reset_rate_limit(limit: RateLimitItem, *, action: str, key: str) -> None:
    get_rate_limiter().clear(limit, action, key)
