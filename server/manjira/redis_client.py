"""The process's Redis client."""

from functools import cache

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

from manjira.config import get_settings

REDIS_TIMEOUT_SEC = 0.5


@cache
def get_redis() -> Redis:
    """Return a client that fails quickly, because requests continue without Redis."""
    return Redis.from_url(
        get_settings().redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SEC,
        socket_timeout=REDIS_TIMEOUT_SEC,
        retry=Retry(NoBackoff(), retries=1),
    )
