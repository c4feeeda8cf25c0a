"""Selects the few documents that are worth scoring."""

from dataclasses import asdict, dataclass
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import TextClause, text
from sqlalchemy.orm import Session

# Of the documents that match one query, only the first this many compete on popularity.
MAX_MATCH_COUNT = 1000
# An n-gram in more documents than this is too common to identify one.
MAX_NGRAM_MATCH_COUNT = 600

_COLUMNS = """
    {segment_index}, id, title_keys, opening_line_key, context_keys, title, native_title,
    {is_active} AS is_active, {popularity} AS popularity
"""

# The outer LIMIT ends the loop over the queries as soon as the earlier ones have found enough.
_SELECT_MATCHES = """
    SELECT candidates.*
    FROM unnest(CAST(:queries AS tsquery[])) AS query, LATERAL (
        SELECT {columns}
        FROM (
            SELECT id, title_length, title_keys, opening_line_key, context_keys
            FROM {documents} WHERE terms @@ query LIMIT {max_match_count}
        ) AS documents
        JOIN {items} AS items USING (id)
        WHERE {is_listed}
        ORDER BY is_active DESC, popularity DESC, title_length, id
        LIMIT :limit
    ) AS candidates
    LIMIT 2 * :limit
"""

# Each shared n-gram adds its inverse document frequency to the document's rank.
_SELECT_BY_NGRAMS = """
    SELECT {columns}
    FROM (
        SELECT row_id
        FROM unnest(CAST(:queries AS tsquery[])) AS query, LATERAL (
            SELECT array_agg(ctid) AS row_ids,
                ln(CAST({max_ngram_match_count} + 100 AS float) / (count(*) + 1)) AS weight
            FROM (
                SELECT ctid FROM {documents} WHERE terms @@ query LIMIT {max_ngram_match_count}
            ) AS matches
        ) AS ngrams, LATERAL (SELECT unnest(row_ids) AS row_id) AS postings
        GROUP BY row_id
        ORDER BY sum(weight) DESC
        LIMIT :limit
    ) AS best
    JOIN {documents} AS documents ON documents.ctid = row_id
    JOIN {items} AS items USING (id)
    WHERE {is_listed}
"""


class Candidate(NamedTuple):
    # The position, in its scope, of the segment that the candidate is from.
    segment_index: int
    id: UUID
    title_keys: list[str]
    opening_line_key: str
    context_keys: list[str]
    title: str
    native_title: str | None
    is_active: bool
    popularity: int


@dataclass(frozen=True)
class Segment:
    """One kind of item. The fields after `item_name` are SQL expressions over its row `items`."""

    item_name: str
    popularity: str = "like_count"
    is_active: str = "true"
    is_listed: str = "true"


def _build_listed_segment(item_name: str) -> Segment:
    # A scalar subquery is one index probe for each match; EXISTS may be planned as a scan of songs.
    has_active_song = f"""(
        SELECT true FROM songs WHERE {item_name}_id = items.id AND status = 'active' LIMIT 1
    )"""
    return Segment(item_name, is_listed=has_active_song)


SONGS = Segment("song", popularity="like_count + rating_count", is_active="status = 'active'")
ALBUMS = Segment("album")
MOVIES = Segment("movie")
LISTED_ALBUMS = _build_listed_segment("album")
LISTED_MOVIES = _build_listed_segment("movie")

# The segments that one search covers, in one round trip for each lookup.
Scope = tuple[Segment, ...]


def fetch_matches(db: Session, scope: Scope, queries: list[str], limit: int) -> list[Candidate]:
    """Return each segment's most popular matches of the tsqueries, the earlier queries first."""
    return _fetch_candidates(db, _build_statement(_SELECT_MATCHES, scope), queries, limit)


def fetch_ngram_matches(
    db: Session, scope: Scope, queries: list[str], limit: int
) -> list[Candidate]:
    """Return each segment's documents that match the most, and the rarest, of the tsqueries."""
    return _fetch_candidates(db, _build_statement(_SELECT_BY_NGRAMS, scope), queries, limit)


@cache
def _build_statement(template: str, scope: Scope) -> TextClause:
    selects = (
        template.format(
            items=f"{segment.item_name}s",
            documents=f"{segment.item_name}_search_documents",
            columns=_COLUMNS.format(segment_index=segment_index, **asdict(segment)),
            is_listed=segment.is_listed,
            max_match_count=MAX_MATCH_COUNT,
            max_ngram_match_count=MAX_NGRAM_MATCH_COUNT,
        )
        for segment_index, segment in enumerate(scope)
    )
    return text(" UNION ALL ".join(f"({each})" for each in selects))


def _fetch_candidates(
    db: Session, statement: TextClause, queries: list[str], limit: int
) -> list[Candidate]:
    if not queries:
        return []
    rows = db.connection().execute(statement, {"queries": queries, "limit": limit}).all()
    return [Candidate._make(row) for row in rows]
