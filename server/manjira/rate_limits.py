"""Limits on attempts that name an account, counted in Redis."""

import logging
from dataclasses import dataclass
from hashlib import sha256
from math import ceil

from pyrate_limiter import Rate, RateItem, RedisBucket
from redis import RedisError

from manjira.errors import RateLimitedError
from manjira.redis_client import get_redis

logger = logging.getLogger(__name__)

WINDOW_SEC = 600


@dataclass(frozen=True)
class RateLimit:
    """Attempts allowed in each window.

    Mobile carriers put many listeners behind one address, and anyone can type a known email, so
    only the pair of the two has a strict limit.
    """

    action: str
    per_pair: int
    per_address: int
    per_account: int

    def record_attempt(self, email: str, address: str) -> None:
        """Count one attempt, or raise RateLimitedError. Without Redis, every attempt passes."""
        try:
            # The pair comes first, so that its refused attempts do not count against the account.
            _consume(self._build_key("pair", email, address), self.per_pair)
            _consume(self._build_key("address", address), self.per_address)
            _consume(self._build_key("account", email), self.per_account)
        except RedisError as error:
            logger.warning("Rate limit for action=%s not applied: %s", self.action, error)

    def clear_pair(self, email: str, address: str) -> None:
        try:
            get_redis().delete(self._build_key("pair", email, address))
        except RedisError as error:
            logger.warning("Rate limit for action=%s not cleared: %s", self.action, error)

    def _build_key(self, scope: str, *parts: str) -> str:
        return f"rate_limit:{self.action}:{scope}:{sha256(' '.join(parts).encode()).hexdigest()}"


def _consume(key: str, limit: int) -> None:
    redis = get_redis()
    bucket = RedisBucket.init([Rate(limit, WINDOW_SEC * 1000)], redis, key)
    attempt = RateItem("attempt", bucket.now())
    if not bucket.put(attempt):
        raise RateLimitedError(max(1, ceil(bucket.waiting(attempt) / 1000)))
    bucket.leak(attempt.timestamp)
    redis.expire(key, WINDOW_SEC)
