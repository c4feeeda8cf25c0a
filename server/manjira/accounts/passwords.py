"""The password rule and password hashing."""

import unicodedata
from base64 import b64encode
from functools import cache
from hashlib import sha256
from secrets import token_urlsafe

import bcrypt

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 64
PASSWORD_RULE_MESSAGE = (
    f"password must be {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters"
    " and contain a letter and a digit"
)
BCRYPT_ROUNDS = 12


def is_valid_password(password: str) -> bool:
    """Check the length in code points, and for a letter and a digit in any script."""
    characters = unicodedata.normalize("NFC", password)
    return (
        MIN_PASSWORD_LENGTH <= len(characters) <= MAX_PASSWORD_LENGTH
        and any(character.isalpha() for character in characters)
        and any(character.isdecimal() for character in characters)
    )


def hash_password(password: str) -> str:
    return bcrypt.hashpw(_digest_password(password), bcrypt.gensalt(BCRYPT_ROUNDS)).decode()


def verify_password(password: str, password_hash: str | None) -> bool:
    """Pass None for an unknown account: the check then fails after the same amount of work."""
    return bcrypt.checkpw(_digest_password(password), (password_hash or _get_dummy_hash()).encode())


def _digest_password(password: str) -> bytes:
    # bcrypt accepts 72 bytes, and 64 Devanagari characters are 192.
    encoded = unicodedata.normalize("NFC", password).encode(errors="surrogatepass")
    return b64encode(sha256(encoded).digest())


@cache
def _get_dummy_hash() -> str:
    return hash_password(token_urlsafe())
