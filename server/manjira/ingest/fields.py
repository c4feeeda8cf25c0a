"""Parses the text of a manifest cell or a tag into a field's value."""

import hashlib
import re
from collections.abc import Callable
from typing import Any

from manjira.catalogue.lyrics import MAX_LYRICS_LENGTH
from manjira.catalogue.models import MAX_TITLE_LENGTH
from manjira.ingest.errors import InvalidItemError
from manjira.languages import find_language_code
from manjira.text import normalise_text

MIN_YEAR = 1000
MAX_YEAR = 2100

# Control characters, lone surrogates, the zero-width space and the byte-order mark.
_INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1b\x7f\u200b\ufeff\ud800-\udfff]")
_YEAR = re.compile(r"(\d{4})(?:[.,]0+|[-/]\d\d?(?:[-/]\d\d?.*)?)?")
_POSITION = re.compile(r"(\d{1,4})(?:[.,]0+|\s*(?:/|of)\s*\d*)?")


def clean_text(text: str) -> str:
    return normalise_text(_INVISIBLE_CHARACTERS.sub("", text))


def fold_name(name: str) -> str:
    """Return the form in which names are compared. Joiners affect only a word's appearance."""
    return " ".join(clean_text(name).replace("\u200c", "").replace("\u200d", "").casefold().split())


def build_name_key(*names: str) -> str:
    return hashlib.sha256("\n".join(map(fold_name, names)).encode()).hexdigest()


def parse_field(field_name: str, text: str) -> Any:  # noqa: ANN401
    """Return the field's value, or None for blank `text`. Raises `InvalidItemError`."""
    text = clean_text(text)
    return _PARSERS.get(field_name, _parse_name)(field_name, text) if text else None


def _parse_name(field_name: str, text: str) -> str:
    return _check_length(field_name, " ".join(text.split()), MAX_TITLE_LENGTH)


def _parse_lyrics(field_name: str, text: str) -> str:
    return _check_length(field_name, "\n".join(text.splitlines()), MAX_LYRICS_LENGTH)


def _check_length(field_name: str, text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise InvalidItemError(
            f"{field_name} has {len(text):,} characters; the limit is {max_length:,}"
        )
    return text


def _parse_language(field_name: str, text: str) -> str:
    if code := find_language_code(text):
        return code
    raise InvalidItemError(
        f'{field_name} "{text[:40]}" is not known; use a code ("hi") or an English name ("Hindi")'
    )


def _parse_year(field_name: str, text: str) -> int:
    if (match := _YEAR.fullmatch(text)) and MIN_YEAR <= int(match[1]) <= MAX_YEAR:
        return int(match[1])
    raise InvalidItemError(f'{field_name} "{text[:40]}" is not a year such as 2019')


def _parse_position(field_name: str, text: str) -> int | None:
    if match := _POSITION.fullmatch(text):
        return int(match[1]) or None
    raise InvalidItemError(f'{field_name} "{text[:40]}" is not a whole number from 1 to 9999')


_PARSERS: dict[str, Callable[[str, str], object]] = {
    "lyrics": _parse_lyrics,
    "language": _parse_language,
    "year": _parse_year,
    "disc": _parse_position,
    "track": _parse_position,
}
