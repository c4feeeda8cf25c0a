"""Orders the scored candidates of one index."""

from uuid import UUID

from manjira.search.candidates import Candidate
from manjira.search.scoring import QueryScorer
from manjira.search.spelling import split_plain_words


class Ranking:
    def __init__(self, scorer: QueryScorer) -> None:
        self._scorer = scorer
        self._entries: dict[UUID, tuple[float, Candidate]] = {}

    def add_candidates(self, candidates: list[Candidate]) -> None:
        for candidate in candidates:
            if candidate.id not in self._entries:
                self._entries[candidate.id] = (self._scorer.score_candidate(candidate), candidate)

    def get_best_score(self) -> float:
        return max((score for score, _ in self._entries.values()), default=0)

    def list_ids(self, query: str, min_score: float) -> list[UUID]:
        """Return the ids that score at least `min_score`, best first."""
        folded_query = query.casefold()
        ranks = [
            (_build_rank(folded_query, score, candidate), candidate.id)
            for score, candidate in self._entries.values()
            if score >= min_score
        ]
        return [item_id for _, item_id in sorted(ranks, reverse=True)]


def _build_rank(folded_query: str, score: float, candidate: Candidate) -> tuple[int, ...]:
    return (
        _has_typed_initials(folded_query, candidate),
        round(score),
        candidate.is_active,
        folded_query in (candidate.title.casefold(), (candidate.native_title or "").casefold()),
        candidate.popularity,
        -min(map(len, candidate.title_keys), default=0),
    )


def _has_typed_initials(folded_query: str, candidate: Candidate) -> bool:
    """Two letters are too few to be taken by sound: "sh" means Shiva before Sai."""
    return len(folded_query) == 2 and any(
        word.startswith(folded_query) for word in split_plain_words(candidate.title)
    )
