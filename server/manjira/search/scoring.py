"""Scores a candidate against a query, from 0 to 100."""

from collections.abc import Callable, Iterable, Iterator
from functools import lru_cache
from itertools import accumulate
from operator import mul
from typing import NamedTuple

from rapidfuzz.distance import OSA
from rapidfuzz.fuzz import partial_ratio, ratio

from manjira.search.candidates import Candidate
from manjira.search.phonetic_keys import build_coarse_key, build_key_variants, build_skeleton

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
    text = _build_levels(key)
    score = _compare(query, text)
    query_length = len(query.key)
    if query_length >= len(text.key):
        return score

    words = key.split()
    distances = [abs(length - query_length) for length in accumulate(map(len, words))]
    leading_words = " ".join(words[: distances.index(min(distances)) + 1])
    return max(
        score,
        LEADING_WORDS_WEIGHT * _compare(query, _build_levels(leading_words)),
        PREFIX_WEIGHT * _compare(query, text, _compare_prefix),
        INFIX_WEIGHT * _compare(query, text, partial_ratio)
        if query_length >= MIN_INFIX_LENGTH
        else 0,
    )


def _score_word(query: _Levels, word: _Levels, *, may_be_incomplete: bool) -> float:
    score = _compare(query, word)
    if may_be_incomplete and word.key.startswith(query.key):
        return max(score, PARTIAL_WORD_SCORE)
    if len(query.key) >= MIN_INFIX_LENGTH and query.key.replace("a", "", 1) in word.key:
        return max(score, COMPOUND_PART_SCORE)
    if (
        max(len(query.key), len(word.key)) >= MIN_TYPO_LENGTH
        and OSA.distance(query.key, word.key) == 1
    ):
        return max(score, TYPO_SCORE)
    return score if score >= MIN_WORD_SCORE else 0


def _get_column_maxima(rows: Iterable[list[float]]) -> Iterator[float]:
    return map(max, zip(*rows, strict=True))


class QueryScorer:
    """Holds the scores of fields and words that it has seen, so it serves one query."""

    def __init__(self, key: str) -> None:
        variants = build_key_variants(key)
        self._phrase = _build_levels(variants[0])
        self._stripped_phrase = _build_levels(variants[-1])
        self._words = [_build_levels(word) for word in variants[-1].split()]
        self._word_shares = [len(word.key) / len(self._stripped_phrase.key) for word in self._words]
        self._field_scores: dict[tuple[str, float], list[float]] = {}
        self._word_scores: dict[str, list[float]] = {}

    def score_candidate(self, candidate: Candidate) -> float:
        """Return the better of the query as a phrase in one field and as words in any fields."""
        fields = [
            *((key, 1.0) for key in candidate.title_keys),
            *((key, CONTEXT_WEIGHT) for key in candidate.context_keys),
            (candidate.opening_line_key, OPENING_LINE_WEIGHT),
        ]
        field_scores = [self._score_field(key, weight) for key, weight in fields if key]
        phrase_score, *word_scores = _get_column_maxima(field_scores)
        mean_word_score: float = sum(map(mul, word_scores, self._word_shares))
        return max(ANY_ORDER_WEIGHT * mean_word_score, phrase_score)

    def _score_field(self, key: str, weight: float) -> list[float]:
        """Return the phrase score, then the best score of each query word."""
        if (key, weight) not in self._field_scores:
            variants = build_key_variants(key)
            phrase_score = _score_phrase(self._phrase, key)
            if len(variants) > 1 or self._phrase != self._stripped_phrase:
                stripped_score = _score_phrase(self._stripped_phrase, variants[-1])
                phrase_score = max(phrase_score, REQUIRED_WORDS_WEIGHT * stripped_score)
            words = {key, *" ".join(variants).split()}
            word_scores = _get_column_maxima(map(self._score_words, words))
            self._field_scores[key, weight] = [
                weight * score for score in (phrase_score, *word_scores)
            ]
        return self._field_scores[key, weight]

    def _score_words(self, field_word: str) -> list[float]:
        if field_word not in self._word_scores:
            levels = _build_levels(field_word)
            self._word_scores[field_word] = [
                _score_word(word, levels, may_be_incomplete=word is self._words[-1])
                for word in self._words
            ]
        return self._word_scores[field_word]
