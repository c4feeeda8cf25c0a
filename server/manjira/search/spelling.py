"""Reduces any text to lower-case words in plain Latin letters and digits."""

import re
import unicodedata

from manjira.search.romanisation import romanise_text

# IAST letters, decomposed, whose sound differs from that of their base letter.
_IAST_RULES = [
    (re.compile("r[\u0323\u0325]\u0304?(?![aeiouh])"), "ri"),
    (re.compile("s[\u0301\u0323]"), "sh"),
    (re.compile("m[\u0323\u0307](?=[^\\Wpbm])"), "n"),
]
_APOSTROPHES = "'’‘`"


def split_plain_words(text: str, language: str | None = None) -> list[str]:
    """Letters of scripts that `romanise_text` does not cover, such as Urdu, are kept."""
    plain_text = unicodedata.normalize("NFKD", romanise_text(text, language)).casefold()
    for pattern, replacement in _IAST_RULES:
        plain_text = pattern.sub(replacement, plain_text)
    return "".join(map(_normalise_character, plain_text)).split()


def _normalise_character(character: str) -> str:
    if character.isalnum():
        return character
    is_silent = character in _APOSTROPHES or unicodedata.category(character) in {"Mn", "Mc", "Cf"}
    return "" if is_silent else " "
