"""Playlist names, which are unique per user regardless of case and normal form."""

import unicodedata
from collections.abc import Container

from manjira.library.models import MAX_PLAYLIST_NAME_LENGTH


def build_name_key(name: str) -> str:
    """Return the key of Unicode's canonical caseless match."""
    return unicodedata.normalize("NFC", unicodedata.normalize("NFD", name).casefold())


def build_unused_name(name: str, used_name_keys: Container[str]) -> str:
    """Return `name`, or the first unused one of "name (2)", "name (3)" and so on."""
    candidate = name
    number = 1
    while build_name_key(candidate) in used_name_keys:
        number += 1
        suffix = f" ({number})"
        candidate = name[: MAX_PLAYLIST_NAME_LENGTH - len(suffix)].rstrip() + suffix
    return candidate
