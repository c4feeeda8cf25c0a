from uuid import UUID

from sqlalchemy.orm import Session

from manjira.catalogue.queries import fetch_albums, fetch_movies, fetch_songs
from manjira.search import candidates, terms
from manjira.search.candidates import Candidate, SearchIndex
from manjira.search.phonetic_keys import build_phonetic_key
from manjira.search.schemas import SearchResults
from manjira.search.scoring import QueryScorer

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 200
RESULT_LIMIT = 30

# A match this good makes the slower, typo-tolerant lookups unnecessary.
CONFIDENT_SCORE = 85
MIN_SCORE = 68
# A result is left out when the best result of any kind scores this much higher.
MAX_SCORE_GAP = 22


def search_catalogue(db: Session, query: str) -> SearchResults:
    """Search as a listener, who sees no album or movie without an active song."""
    indexes = [candidates.SONGS, candidates.LISTED_ALBUMS, candidates.LISTED_MOVIES]
    song_ids, album_ids, movie_ids = _search_indexes(db, indexes, query, RESULT_LIMIT)
    return SearchResults(
        songs=fetch_songs(db, song_ids),
        albums=fetch_albums(db, album_ids),
        movies=fetch_movies(db, movie_ids),
    )


def search_song_ids(db: Session, query: str, limit: int) -> list[UUID]:
    return _search_indexes(db, [candidates.SONGS], query, limit)[0]


def search_album_ids(db: Session, query: str, limit: int) -> list[UUID]:
    """Include albums without an active song."""
    return _search_indexes(db, [candidates.ALBUMS], query, limit)[0]


def search_movie_ids(db: Session, query: str, limit: int) -> list[UUID]:
    """Include movies without an active song."""
    return _search_indexes(db, [candidates.MOVIES], query, limit)[0]


class _Ranking:
    """The scored candidates of one index."""

    def __init__(self, index: SearchIndex, scorer: QueryScorer) -> None:
        self.index = index
        self._scorer = scorer
        self._entries: dict[UUID, tuple[float, Candidate]] = {}

    def add_candidates(self, new_candidates: list[Candidate]) -> None:
        for candidate in new_candidates:
            if candidate.id not in self._entries:
                self._entries[candidate.id] = (self._scorer.score_candidate(candidate), candidate)

    def get_best_score(self) -> float:
        return max((score for score, _ in self._entries.values()), default=0)

    def list_ids(self, query: str, min_score: float) -> list[UUID]:
        """Return the ids, best first."""
        folded_query = query.casefold()

        def build_rank(entry: tuple[float, Candidate]) -> tuple[float, bool, bool, int, int, UUID]:
            score, candidate = entry
            titles = (candidate.title.casefold(), (candidate.native_title or "").casefold())
            return (
                round(score),
                candidate.is_active,
                folded_query in titles,
                candidate.popularity,
                -min(map(len, candidate.title_keys), default=0),
                candidate.id,
            )

        entries = [entry for entry in self._entries.values() if entry[0] >= min_score]
        return [candidate.id for _, candidate in sorted(entries, key=build_rank, reverse=True)]


def _search_indexes(
    db: Session, indexes: list[SearchIndex], query: str, limit: int
) -> list[list[UUID]]:
    key = build_phonetic_key(query)
    if not key:
        return [[] for _ in indexes]
    scorer = QueryScorer(key)
    rankings = [_Ranking(index, scorer) for index in indexes]

    for build_queries, fetch_candidates in (
        (terms.build_strict_queries, candidates.fetch_matches),
        (terms.build_ngram_queries, candidates.fetch_ngram_matches),
        (terms.build_typo_queries, candidates.fetch_matches),
    ):
        queries = build_queries(key)
        for ranking in rankings:
            ranking.add_candidates(fetch_candidates(db, ranking.index, queries, limit))
        best_score = max(ranking.get_best_score() for ranking in rankings)
        if best_score >= CONFIDENT_SCORE:
            break

    min_score = max(MIN_SCORE, best_score - MAX_SCORE_GAP)
    return [ranking.list_ids(query, min_score)[:limit] for ranking in rankings]
