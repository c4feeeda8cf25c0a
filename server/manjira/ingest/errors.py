"""Import errors. Operators read their messages."""

NO_LANGUAGE_MESSAGE = (
    "no language is given; set it in the manifest, the tags, --language or the upload form"
)


class InvalidSourceError(Exception):
    """A manifest or directory cannot be imported at all."""


class InvalidItemError(Exception):
    """One row, file or upload cannot be imported. The others are unaffected."""
