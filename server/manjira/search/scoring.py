"""Scores a candidate against a query, from 0 to 100."""

from collections.abc import Callable, Iterable, Iterator
from functools import lru_cache
from itertools import accumulate, starmap
from operator import mul
from typing import NamedTuple

from rapidfuzz.distance import OSA
from rapidfuzz.fuzz import partial_ratio, ratio

from manjira.search.candidates import Candidate
from manjira.search.phonetic_keys import (
    build_coarse_key,
    build_skeleton,
    strip_honorifics,
    strip_optional_words,
)

# The best score of each kind of match, as a share of the score of the whole title.
REQUIRED_WORDS_WEIGHT = 0.98
LEADING_WORDS_WEIGHT = 0.96
ANY_ORDER_WEIGHT = 0.93
PREFIX_WEIGHT = 0.92
INFIX_WEIGHT = 0.88
OPENING_LINE_WEIGHT = 0.94
CONTEXT_WEIGHT = 0.92

PARTIAL_WORD_SCORE = 95
COMPOUND_PART_SCORE = 86
TYPO_SCORE = 88
MIN_WORD_SCORE = 45
MIN_TYPO_LENGTH = 5
MIN_INFIX_LENGTH = 5


class _Levels(NamedTuple):
    """One text at the three levels of detail, without spaces."""

    key: str
    coarse_key: str
    skeleton: str
    key_weight: float


@lru_cache(maxsize=50_000)
def _build_levels(key: str) -> _Levels:
    joined_key = key.replace(" ", "")
    # The coarse levels of a short text equal those of many unrelated texts, so they count less.
    key_weight = max(0.35, 0.85 - 0.04 * len(joined_key))
    return _Levels(joined_key, build_coarse_key(key), build_skeleton(key), key_weight)


def _compare(query: _Levels, text: _Levels, scorer: Callable[[str, str], float] = ratio) -> float:
    coarse_similarity = (
        scorer(query.coarse_key, text.coarse_key) + scorer(query.skeleton, text.skeleton)
    ) / 2
    key_similarity = scorer(query.key, text.key)
    similarity = query.key_weight * key_similarity + (1 - query.key_weight) * coarse_similarity
    # Squared, so that an exact match in a minor field outranks a loose match in the title.
    return similarity * similarity / 100


def _compare_prefix(prefix: str, text: str) -> float:
    return ratio(prefix, text[: len(prefix)])


def _score_phrase(query: _Levels, key: str) -> float:
    """Return the best score of `query` as the whole of `key`, as its start, or inside it."""
    text = _build_levels(key)
    score = _compare(query, text)
    query_length = len(query.key)
    if query_length >= len(text.key):
        return score

    words = key.split()
    distances = [abs(length - query_length) for length in accumulate(map(len, words))]
    leading_words = " ".join(words[: distances.index(min(distances)) + 1])
    score = max(score, LEADING_WORDS_WEIGHT * _compare(query, _build_levels(leading_words)))
    if score < 100 * PREFIX_WEIGHT:
        score = max(score, PREFIX_WEIGHT * _compare(query, text, _compare_prefix))
    if score < 100 * INFIX_WEIGHT and query_length >= MIN_INFIX_LENGTH:
        score = max(score, INFIX_WEIGHT * _compare(query, text, partial_ratio))
    return score


def _score_word(query: _Levels, word: str, *, may_be_incomplete: bool) -> float:
    if word == query.key:
        return 100
    if may_be_incomplete and word.startswith(query.key):
        return PARTIAL_WORD_SCORE
    # Inside a compound, the word's first vowel is a later vowel, and so is dropped if it is "a".
    if len(query.key) >= MIN_INFIX_LENGTH and query.key.replace("a", "", 1) in word:
        return COMPOUND_PART_SCORE
    if ratio(query.key, word) < MIN_WORD_SCORE:
        return 0
    score = _compare(query, _build_levels(word))
    if max(len(query.key), len(word)) >= MIN_TYPO_LENGTH and OSA.distance(query.key, word) == 1:
        return max(score, TYPO_SCORE)
    return score if score >= MIN_WORD_SCORE else 0


@lru_cache(maxsize=50_000)
def _list_words(key: str) -> frozenset[str]:
    """Return the words of `key`, and all of them joined as one."""
    return frozenset([key.replace(" ", ""), *key.split(), *strip_honorifics(key).split()])


def _get_column_maxima(rows: Iterable[list[float]]) -> Iterator[float]:
    return map(max, zip(*rows, strict=True))


class QueryScorer:
    """Caches the scores of the fields and words that it has seen, so it serves one query."""

    def __init__(self, key: str) -> None:
        required_key = strip_optional_words(key)
        self._phrase = _build_levels(key)
        self._required_phrase = _build_levels(required_key)
        self._words = [_build_levels(word) for word in required_key.split()]
        self._word_shares = [len(word.key) / len(self._required_phrase.key) for word in self._words]
        self._phrase_scores: dict[str, float] = {}
        self._field_scores: dict[tuple[str, float], list[float]] = {}
        self._word_scores: dict[str, list[float]] = {}

    def score_candidate(self, candidate: Candidate) -> float:
        """Return the better of the query as a phrase in one field and as words in any fields."""
        fields = [(key, 1.0) for key in candidate.title_keys]
        if candidate.opening_line_key:
            fields.append((candidate.opening_line_key, OPENING_LINE_WEIGHT))
        score = max((weight * self._score_as_phrase(key) for key, weight in fields), default=0)
        if score >= 100 * ANY_ORDER_WEIGHT:
            return score

        for key in candidate.context_keys:
            fields.append((key, CONTEXT_WEIGHT))
            if self._required_phrase.coarse_key == _build_levels(key).coarse_key:
                score = max(score, CONTEXT_WEIGHT * self._score_as_phrase(key))
        word_scores = _get_column_maxima(starmap(self._score_as_words, fields))
        mean_word_score: float = sum(map(mul, word_scores, self._word_shares))
        return max(score, ANY_ORDER_WEIGHT * mean_word_score)

    def _score_as_phrase(self, key: str) -> float:
        if key not in self._phrase_scores:
            score = _score_phrase(self._phrase, key)
            required_key = strip_honorifics(key)
            if required_key != key or self._required_phrase != self._phrase:
                required_score = _score_phrase(self._required_phrase, required_key)
                score = max(score, REQUIRED_WORDS_WEIGHT * required_score)
            self._phrase_scores[key] = score
        return self._phrase_scores[key]

    def _score_as_words(self, key: str, weight: float) -> list[float]:
        """Return the best score of each query word among the words of `key`, times `weight`."""
        if (key, weight) not in self._field_scores:
            scores = _get_column_maxima(map(self._score_as_word, _list_words(key)))
            self._field_scores[key, weight] = [weight * score for score in scores]
        return self._field_scores[key, weight]

    def _score_as_word(self, word: str) -> list[float]:
        if word not in self._word_scores:
            self._word_scores[word] = [
                _score_word(query, word, may_be_incomplete=query is self._words[-1])
                for query in self._words
            ]
        return self._word_scores[word]
