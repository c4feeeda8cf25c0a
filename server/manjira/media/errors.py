class InvalidMediaError(Exception):
    """An audio file or image is unreadable or over a limit. Operators read the message."""
