"""The lexemes that a document is indexed under, and the tsquery texts that look them up.

Both are cast from text, so neither PostgreSQL's parser nor the database locale has any effect.
Phonetic keys hold only letters, digits and spaces, so a lexeme needs no escaping.
"""

from collections.abc import Iterable
from enum import StrEnum

from manjira.search.phonetic_keys import build_skeleton, strip_honorifics, strip_optional_words

NGRAM_LENGTH = 4
MAX_QUERY_NGRAM_COUNT = 12
_MIN_SKELETON_LENGTH = 2
# A prefix scan this short would merge thousands of posting lists, so it is a lexeme of its own.
_MAX_STORED_PREFIX_LENGTH = 2


class Namespace(StrEnum):
    """The first character of a lexeme."""

    TITLE = "T"
    TITLE_WORD = "W"
    ANY_WORD = "A"
    WORD_SKELETON = "S"
    KEY_NGRAM = "K"
    SKELETON_NGRAM = "N"


def build_document_terms(
    title_keys: list[str], opening_line_key: str, context_keys: list[str]
) -> str:
    """Return the text of the document's tsvector."""
    terms: set[str] = set()
    for key in _expand_keys(title_keys):
        terms.update(_add_namespace(Namespace.TITLE, _list_with_prefixes([key.replace(" ", "")])))
        terms.update(_add_namespace(Namespace.TITLE_WORD, key.split()))
    for key in (*title_keys, opening_line_key):
        terms.update(_build_key_ngrams(key), _build_skeleton_ngrams(key))
    for key in _expand_keys([*title_keys, opening_line_key, *context_keys]):
        words = key.split()
        terms.update(_add_namespace(Namespace.ANY_WORD, _list_with_prefixes(words)))
        terms.update(_add_namespace(Namespace.WORD_SKELETON, map(build_skeleton, [*words, key])))
    return " ".join(f"'{term}'" for term in terms)


def build_strict_queries(key: str) -> list[str]:
    """Return queries that require every word of `key`, the most specific first."""
    required_key = strip_optional_words(key)
    words = required_key.split()
    titles = {key.replace(" ", ""), "".join(words)}
    queries = [
        _join_any(_quote(Namespace.TITLE, titles)),
        _join_all(_quote(Namespace.TITLE_WORD, words)),
        _join_any(_quote_prefix(Namespace.TITLE, title) for title in titles),
        _join_all(
            [*_quote(Namespace.ANY_WORD, words[:-1]), _quote_prefix(Namespace.ANY_WORD, words[-1])]
        ),
        _build_skeleton_query(required_key),
    ]
    return list(filter(None, queries))


def build_correction_queries(corrections: list[set[str]]) -> list[str]:
    """Return queries that require one spelling from each set, in the title and then anywhere."""
    return [
        _join_all(_join_any(_quote(namespace, sorted(words))) for words in corrections)
        for namespace in (Namespace.TITLE_WORD, Namespace.ANY_WORD)
    ]


def build_ngram_queries(key: str) -> list[str]:
    """Return one query for each of an evenly spread sample of the n-grams of `key`."""
    queries: set[str] = set()
    for ngrams in (_build_key_ngrams(key), _build_skeleton_ngrams(key)):
        step = len(ngrams) // MAX_QUERY_NGRAM_COUNT + 1
        queries.update(f"'{ngram}'" for ngram in ngrams[::step])
    return sorted(queries)


def _build_skeleton_query(key: str) -> str:
    skeleton = build_skeleton(key)
    if len(skeleton) < _MIN_SKELETON_LENGTH:
        return ""
    word_operands = _quote(Namespace.WORD_SKELETON, map(build_skeleton, key.split()))
    if len(build_skeleton(key.split()[-1])) > _MAX_STORED_PREFIX_LENGTH:
        word_operands[-1] += ":*"
    alternatives = [_join_all(word_operands), *_quote(Namespace.WORD_SKELETON, [skeleton])]
    if len(skeleton) > NGRAM_LENGTH:
        # Finds the query inside a compound, however its words are joined or split.
        alternatives.append(_join_all(f"'{ngram}'" for ngram in _build_skeleton_ngrams(key)))
    return _join_any(alternatives)


def _list_with_prefixes(values: list[str]) -> list[str]:
    lengths = range(1, _MAX_STORED_PREFIX_LENGTH + 1)
    return [*values, *(f"{value[:length]}*" for value in values for length in lengths)]


def _build_key_ngrams(key: str) -> list[str]:
    return _add_namespace(Namespace.KEY_NGRAM, _list_ngrams(key.replace(" ", "")))


def _build_skeleton_ngrams(key: str) -> list[str]:
    return _add_namespace(Namespace.SKELETON_NGRAM, _list_ngrams(build_skeleton(key)))


def _list_ngrams(text: str) -> list[str]:
    return [text[start : start + NGRAM_LENGTH] for start in range(len(text) - NGRAM_LENGTH + 1)]


def _expand_keys(keys: list[str]) -> set[str]:
    return {*keys, *map(strip_honorifics, keys)}


def _add_namespace(namespace: Namespace, values: Iterable[str]) -> list[str]:
    return [namespace + value for value in values if value]


def _quote(namespace: Namespace, values: Iterable[str]) -> list[str]:
    return [f"'{term}'" for term in _add_namespace(namespace, values)]


def _quote_prefix(namespace: Namespace, prefix: str) -> str:
    is_stored = len(prefix) <= _MAX_STORED_PREFIX_LENGTH
    return f"'{namespace}{prefix}*'" if is_stored else f"'{namespace}{prefix}':*"


def _join_all(operands: Iterable[str]) -> str:
    return f"({' & '.join(operands)})"


def _join_any(operands: Iterable[str]) -> str:
    return f"({' | '.join(operands)})"
