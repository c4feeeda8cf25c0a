"""Orders scored candidates."""

from typing import NamedTuple
from uuid import UUID

from manjira.search.candidates import Candidate
from manjira.search.spelling import split_plain_words


class Match(NamedTuple):
    candidate: Candidate
    score: float


def rank_candidates(query: str, matches: list[Match]) -> list[Candidate]:
    """Return the candidates, best first."""
    folded_query = query.casefold()
    ranked = sorted(matches, key=lambda match: _build_rank(folded_query, *match), reverse=True)
    return [match.candidate for match in ranked]


def _build_rank(folded_query: str, candidate: Candidate, score: float) -> tuple[int | UUID, ...]:
    return (
        _has_typed_initials(folded_query, candidate),
        round(score),
        candidate.is_active,
        folded_query in (candidate.title.casefold(), (candidate.native_title or "").casefold()),
        candidate.popularity,
        -min(map(len, candidate.title_keys), default=0),
        candidate.id,
    )


def _has_typed_initials(folded_query: str, candidate: Candidate) -> bool:
    """Two letters are too few to be taken by sound: "sh" means Shiva before Sai."""
    return len(folded_query) == 2 and any(
        word.startswith(folded_query) for word in split_plain_words(candidate.title)
    )
