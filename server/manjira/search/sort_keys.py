import re

from manjira.search.spelling import split_plain_words

MAX_SORT_KEY_LENGTH = 200
_NUMBER_WIDTH = 6


def build_sort_key(title: str) -> str:
    """Return a key that orders titles of all scripts A to Z, with "Vol 2" before "Vol 10"."""
    plain_title = " ".join(split_plain_words(title))
    padded_title = re.sub(r"\d+", lambda match: match[0].zfill(_NUMBER_WIDTH), plain_title)
    return padded_title[:MAX_SORT_KEY_LENGTH]
