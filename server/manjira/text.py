"""Normalisation of text that is stored or sent to PostgreSQL."""

import re
import unicodedata

_UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def normalise_text(text: str) -> str:
    """Return `text` as NFC without surrounding whitespace. ZWJ and ZWNJ are kept."""
    if match := _UNSTORABLE_CHARACTER.search(text):
        raise ValueError(f"text must not contain U+{ord(match.group()):04X}")
    return unicodedata.normalize("NFC", text).strip()
