from functools import cache
from typing import Any

from redis import Redis

from app.core.settings import get_settings

REDIS_TIMEOUT_OPTIONS: dict[str, Any] = {"socket_connect_timeout": 2, "socket_timeout": 2}


@cache
def get_redis() -> Redis:
    return Redis.from_url(get_settings().redis_url, **REDIS_TIMEOUT_OPTIONS)


def build_redis_key(name: str) -> str:
    """Prefix a key or pub/sub channel name, so that deployments can share one Redis server."""
    return f"{get_settings().redis_namespace}:{name}"
