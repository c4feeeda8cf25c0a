"""The indexed words, against which a mistyped query word is corrected."""

from collections.abc import Iterable

from sqlalchemy import Text, any_, bindparam, exists, func, insert, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from manjira.search.models import SearchWord

# A shorter word is one edit from too many others, and a longer one is found by its n-grams.
CORRECTABLE_WORD_LENGTHS = range(4, 13)
_KEY_ALPHABET = "abcdeghijklmnoprstuy"

_KEYS = bindparam("keys", type_=ARRAY(Text))
_NEW_KEY = func.unnest(_KEYS).column_valued("new_key")
_INSERT_WORDS = insert(SearchWord).from_select(
    [SearchWord.key], select(_NEW_KEY).where(~exists().where(SearchWord.key == _NEW_KEY))
)
_SELECT_WORDS = select(SearchWord.key).where(SearchWord.key == any_(_KEYS))


def add_words(db: Session, words: Iterable[str]) -> None:
    db.connection().execute(_INSERT_WORDS, {"keys": list(set(words))})


def fetch_corrections(db: Session, words: list[str]) -> list[set[str]]:
    """Return, for each word, itself and the indexed words that are one edit from it."""
    edits = [_list_edits(word) for word in words]
    known_words = set(db.connection().scalars(_SELECT_WORDS, {"keys": list(set().union(*edits))}))
    return [{word} | (each & known_words) for word, each in zip(words, edits, strict=True)]


def _list_edits(word: str) -> set[str]:
    """Return `word` after any one deletion, transposition, substitution or insertion."""
    edits: set[str] = set()
    if len(word) in CORRECTABLE_WORD_LENGTHS:
        for index in range(len(word) + 1):
            head, tail = word[:index], word[index:]
            edits.update([head + tail[1:], head + tail[1:2] + tail[:1] + tail[2:]])
            edits.update(head + letter + tail for letter in _KEY_ALPHABET)
            edits.update(head + letter + tail[1:] for letter in _KEY_ALPHABET)
    return edits
