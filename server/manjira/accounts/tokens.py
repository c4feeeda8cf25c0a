"""Signed tokens (access, stream) and random tokens (refresh, password reset)."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from functools import lru_cache
from hashlib import sha256
from secrets import token_urlsafe
from uuid import UUID

import jwt

from manjira.config import get_settings
from manjira.errors import UnauthorizedError

_ALGORITHM = "HS256"
# About 8 MB when full. Rejected tokens are never cached.
_VERIFIED_TOKEN_CACHE_SIZE = 10_000


class TokenPurpose(StrEnum):
    ACCESS = "access"
    STREAM = "stream"


TOKEN_LIFETIMES = {
    TokenPurpose.ACCESS: timedelta(minutes=15),
    TokenPurpose.STREAM: timedelta(hours=24),
}


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID
    expires_at: datetime


def encode_token(purpose: TokenPurpose, user_id: UUID, session_id: UUID) -> str:
    payload = {
        "aud": purpose.value,
        "sub": user_id.hex,
        "sid": session_id.hex,
        "exp": datetime.now(UTC) + TOKEN_LIFETIMES[purpose],
    }
    return jwt.encode(payload, get_settings().secret_key.get_secret_value(), _ALGORITHM)


def decode_token(purpose: TokenPurpose, token: str | None) -> TokenClaims:
    """Verify the signature, expiry and purpose. The caller checks that the session still exists."""
    with suppress(jwt.InvalidTokenError):
        claims = _verify_token(purpose, token or "", get_settings().secret_key.get_secret_value())
        # The cached verification may date from before the expiry.
        if datetime.now(UTC) < claims.expires_at:
            return claims
    raise UnauthorizedError(
        "invalid_token", f"The {purpose} token is missing, malformed or expired"
    )


@lru_cache(maxsize=_VERIFIED_TOKEN_CACHE_SIZE)
def _verify_token(purpose: TokenPurpose, token: str, secret_key: str) -> TokenClaims:
    payload = jwt.decode(
        token,
        secret_key,
        algorithms=[_ALGORITHM],
        audience=purpose.value,
        options={"require": ["exp", "sub", "sid"]},
    )
    return TokenClaims(
        UUID(payload["sub"]), UUID(payload["sid"]), datetime.fromtimestamp(payload["exp"], UTC)
    )


def generate_random_token() -> str:
    return token_urlsafe(32)


def hash_random_token(token: str) -> str:
    return sha256(token.encode(errors="surrogatepass")).hexdigest()
