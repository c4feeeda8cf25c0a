from collections.abc import Callable, Iterator
from uuid import UUID

from sqlalchemy.orm import Session

from manjira.catalogue.queries import fetch_albums, fetch_movies, fetch_songs
from manjira.search import candidates, terms
from manjira.search.candidates import Candidate, Scope
from manjira.search.phonetic_keys import build_phonetic_key, strip_optional_words
from manjira.search.ranking import Match, rank_candidates
from manjira.search.schemas import SearchResults
from manjira.search.scoring import QueryScorer
from manjira.search.vocabulary import fetch_corrections

MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 200
RESULT_LIMIT = 30

# A match this good makes the slower, typo-tolerant lookups unnecessary.
CONFIDENT_SCORE = 84
# A result is left out when the best result of any kind scores this much higher.
MAX_SCORE_GAP = 20
MAX_CORRECTED_WORD_COUNT = 3

_FetchCandidates = Callable[[Session, Scope, list[str], int], list[Candidate]]


def search_catalogue(db: Session, query: str) -> SearchResults:
    """Search as a listener, who sees no album or movie without an active song."""
    scope = (candidates.SONGS, candidates.LISTED_ALBUMS, candidates.LISTED_MOVIES)
    song_ids, album_ids, movie_ids = _search_scope(db, scope, query, RESULT_LIMIT)
    return SearchResults(
        songs=fetch_songs(db, song_ids),
        albums=fetch_albums(db, album_ids),
        movies=fetch_movies(db, movie_ids),
    )


def search_song_ids(db: Session, query: str, limit: int) -> list[UUID]:
    return _search_scope(db, (candidates.SONGS,), query, limit)[0]


def search_album_ids(db: Session, query: str, limit: int) -> list[UUID]:
    """Include albums without an active song."""
    return _search_scope(db, (candidates.ALBUMS,), query, limit)[0]


def search_movie_ids(db: Session, query: str, limit: int) -> list[UUID]:
    """Include movies without an active song."""
    return _search_scope(db, (candidates.MOVIES,), query, limit)[0]


def _search_scope(db: Session, scope: Scope, query: str, limit: int) -> list[list[UUID]]:
    """Return the ids found in each segment of `scope`, best first."""
    key = build_phonetic_key(query)
    if not key:
        return [[] for _ in scope]
    scorer = QueryScorer(key)
    matches: dict[tuple[int, UUID], Match] = {}

    best_score = 0.0
    for fetch_candidates, queries in _generate_lookups(db, key):
        for candidate in fetch_candidates(db, scope, queries, limit):
            item_key = (candidate.segment_index, candidate.id)
            if item_key not in matches:
                matches[item_key] = Match(candidate, scorer.score_candidate(candidate))
        best_score = max((match.score for match in matches.values()), default=0)
        if best_score >= CONFIDENT_SCORE:
            break

    min_score = max(_get_min_score(key), best_score - MAX_SCORE_GAP)
    ranked = rank_candidates(query, [each for each in matches.values() if each.score >= min_score])
    return [
        [candidate.id for candidate in ranked if candidate.segment_index == segment_index][:limit]
        for segment_index in range(len(scope))
    ]


def _generate_lookups(db: Session, key: str) -> Iterator[tuple[_FetchCandidates, list[str]]]:
    """Yield each way to find candidates with its tsqueries, from the strictest to the loosest."""
    yield candidates.fetch_matches, terms.build_strict_queries(key)
    words = strip_optional_words(key).split()
    if len(words) <= MAX_CORRECTED_WORD_COUNT:
        corrections = fetch_corrections(db, words)
        yield candidates.fetch_matches, terms.build_correction_queries(corrections)
    yield candidates.fetch_ngram_matches, terms.build_ngram_queries(key)


def _get_min_score(key: str) -> int:
    """The shorter a key is, the more titles it resembles by chance."""
    key_length = len(key.replace(" ", ""))
    if key_length < 8:
        return 74
    return 60 if key_length < 12 else 53
