import errno

STORAGE_FULL_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)
STORAGE_FULL_MESSAGE = "the server's media storage is full"


class InvalidMediaError(Exception):
    """An audio file or image cannot be read or stored. Operators read the message."""
