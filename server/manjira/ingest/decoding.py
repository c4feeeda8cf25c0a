import re

from charset_normalizer import from_bytes

# What Excel, Notepad and Google Sheets write. No legacy code page holds Indic scripts.
_ENCODINGS = ["utf_8", "utf_16", "utf_32", "cp1252"]
# Excel's plain CSV and ID3v1 editors write one "?" for each character outside their code page.
_LOST_LETTERS = re.compile(r"\A[?\s]*\?\?[?\s]*\Z|(?<![\w?])\?{3,}|\ufffd")


def decode_text(content: bytes) -> str | None:
    """Return `content` as text without its byte-order mark, or None if it is not text."""
    match = from_bytes(content, cp_isolation=_ENCODINGS).best()
    return None if match is None else str(match)


def has_lost_letters(text: str) -> bool:
    return _LOST_LETTERS.search(text) is not None


def decode_mislabelled_utf8(text: str) -> str:
    """Undo the reading of UTF-8 bytes as Latin-1. Real Latin-1 text is not valid UTF-8."""
    try:
        return text.encode("latin-1").decode()
    except UnicodeError:
        return text
