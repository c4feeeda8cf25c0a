"""The lexemes that a document is indexed under, and the tsquery texts that look them up.

Both are cast from text, so neither PostgreSQL's parser nor the database locale has any effect.
Phonetic keys hold only letters, digits and spaces, so a lexeme needs no escaping.
"""

from collections.abc import Iterable
from enum import StrEnum

from manjira.search.phonetic_keys import build_key_variants, build_skeleton

NGRAM_LENGTH = 4
MAX_QUERY_NGRAM_COUNT = 12
_MIN_SKELETON_LENGTH = 2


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
        terms.add(Namespace.TITLE + key.replace(" ", ""))
        terms.update(_add_namespace(Namespace.TITLE_WORD, key.split()))
    for key in (*title_keys, opening_line_key):
        terms.update(_build_key_ngrams(key), _build_skeleton_ngrams(key))
    for key in _expand_keys([*title_keys, opening_line_key, *context_keys]):
        words = key.split()
        terms.update(_add_namespace(Namespace.ANY_WORD, words))
        terms.update(_add_namespace(Namespace.WORD_SKELETON, map(build_skeleton, [*words, key])))
    return " ".join(f"'{term}'" for term in terms)


def build_strict_queries(key: str) -> list[str]:
    """Return queries that require every word of `key`, the most specific first."""
    variants = build_key_variants(key)
    titles = [f"'{Namespace.TITLE}{variant.replace(' ', '')}'" for variant in variants]
    words = variants[-1].split()
    queries = [
        _join_any(titles),
        _join_all(_quote(Namespace.TITLE_WORD, words)),
        _join_any(f"{title}:*" for title in titles),
        _join_all(_quote(Namespace.ANY_WORD, words, is_last_prefix=True)),
        _build_skeleton_query(variants[-1]),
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
    word_skeletons = map(build_skeleton, key.split())
    is_last_prefix = len(skeleton) > _MIN_SKELETON_LENGTH
    alternatives = [
        _join_all(_quote(Namespace.WORD_SKELETON, word_skeletons, is_last_prefix=is_last_prefix)),
        f"'{Namespace.WORD_SKELETON}{skeleton}'",
    ]
    if len(skeleton) > NGRAM_LENGTH:
        # Finds the query inside a compound, however its words are joined or split.
        alternatives.append(_join_all(f"'{ngram}'" for ngram in _build_skeleton_ngrams(key)))
    return _join_any(alternatives)


def _build_key_ngrams(key: str) -> list[str]:
    return _add_namespace(Namespace.KEY_NGRAM, _list_ngrams(key.replace(" ", "")))


def _build_skeleton_ngrams(key: str) -> list[str]:
    return _add_namespace(Namespace.SKELETON_NGRAM, _list_ngrams(build_skeleton(key)))


def _list_ngrams(text: str) -> list[str]:
    return [text[start : start + NGRAM_LENGTH] for start in range(len(text) - NGRAM_LENGTH + 1)]


def _expand_keys(keys: list[str]) -> list[str]:
    return [variant for key in keys for variant in build_key_variants(key)]


def _add_namespace(namespace: Namespace, values: Iterable[str]) -> list[str]:
    return [namespace + value for value in values if value]


def _quote(
    namespace: Namespace, values: Iterable[str], *, is_last_prefix: bool = False
) -> list[str]:
    operands = [f"'{term}'" for term in _add_namespace(namespace, values)]
    if is_last_prefix:
        operands[-1] += ":*"
    return operands


def _join_all(operands: Iterable[str]) -> str:
    return f"({' & '.join(operands)})"


def _join_any(operands: Iterable[str]) -> str:
    return f"({' | '.join(operands)})"
