from charset_normalizer import from_bytes

# What Excel, Notepad and Google Sheets write. No legacy code page holds Indic scripts.
_ENCODINGS = ["utf_8", "utf_16", "utf_32", "cp1252"]


def decode_text(content: bytes) -> str | None:
    """Return `content` as text without its byte-order mark, or None if it is not text."""
    match = from_bytes(content, cp_isolation=_ENCODINGS).best()
    return None if match is None else str(match)
