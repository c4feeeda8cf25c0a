"""Import errors. Operators read their messages."""


class InvalidSourceError(Exception):
    """A manifest or directory cannot be imported at all."""


class InvalidItemError(Exception):
    """One row, file or upload cannot be imported. The others are unaffected."""
