"""The console's lists. Unlike the API's, they include what listeners cannot see."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal_column, select
from sqlalchemy.orm import Session

from manjira.catalogue.collection_service import ALBUMS, CollectionKind
from manjira.catalogue.models import CatalogueItem, Deity, Festival, Song, WeekdayFeature
from manjira.catalogue.queries import (
    IS_ACTIVE_SONG,
    SELECT_DEITIES,
    SELECT_SONGS,
    AnySelect,
    build_artwork_url,
)
from manjira.database import fetch_rows
from manjira.pagination import KeysetQuery, PageRequest
from manjira.search.service import search_album_ids, search_movie_ids, search_song_ids

PAGE_SIZE = 48
SEARCH_RESULT_LIMIT = 96

# A literal, because a prepared statement cannot match a bound value to a partial index.
IS_WITHDRAWN_SONG = Song.status == literal_column("'withdrawn'")

_SONG_CONDITIONS: dict[str, ColumnElement[bool]] = {
    "active": IS_ACTIVE_SONG,
    "withdrawn": IS_WITHDRAWN_SONG,
    "no_deity": Song.deity_id.is_(None),
    "no_lyrics": Song.lyrics.is_(None),
}
_SELECT_SONGS = SELECT_SONGS.add_columns(Deity.name.label("deity_name")).outerjoin_from(Song, Deity)


@dataclass(frozen=True)
class Listing:
    items: list[dict[str, Any]]
    next_cursor: str | None = None
    # A search is one page of its best matches, and may have left others out.
    is_truncated: bool = False


def list_songs(
    db: Session,
    *,
    page: PageRequest,
    query: str | None = None,
    language: str | None = None,
    deity_id: UUID | None = None,
    condition_name: str | None = None,
) -> Listing:
    statement = _SELECT_SONGS
    if language:
        statement = statement.where(Song.language == language)
    if deity_id:
        statement = statement.where(Song.deity_id == deity_id)
    if condition_name:
        statement = statement.where(_SONG_CONDITIONS[condition_name])
    if query:
        return _search_items(db, statement, Song, search_song_ids, query, SEARCH_RESULT_LIMIT)
    newest_first = KeysetQuery(statement, [Song.added_at, Song.id], is_descending=True)
    return Listing(**newest_first.fetch_page(db, page))


def list_collections(
    db: Session,
    kind: CollectionKind,
    *,
    page: PageRequest,
    query: str | None = None,
    language: str | None = None,
    is_newest_first: bool = False,
) -> Listing:
    """A search returns at most `page.limit` collections."""
    model = kind.model
    statement = _select_collections(kind)
    if language:
        statement = statement.where(model.language == language)
    if query:
        search_ids = search_album_ids if kind is ALBUMS else search_movie_ids
        return _search_items(db, statement, model, search_ids, query, page.limit)
    sort_columns = [model.added_at if is_newest_first else model.sort_key, model.id]
    keyset_query = KeysetQuery(statement, sort_columns, is_descending=is_newest_first)
    return Listing(**keyset_query.fetch_page(db, page))


def find_collection(
    db: Session, kind: CollectionKind, collection_id: UUID
) -> dict[str, Any] | None:
    rows = fetch_rows(db, _select_collections(kind).where(kind.model.id == collection_id))
    return rows[0] if rows else None


def list_deities(db: Session) -> list[dict[str, Any]]:
    statement = SELECT_DEITIES.add_columns(Deity.alternative_names).order_by(Deity.sort_key)
    return fetch_rows(db, statement)


def get_weekday_deity_ids(db: Session) -> dict[int, UUID]:
    return {feature.iso_weekday: feature.deity_id for feature in db.scalars(select(WeekdayFeature))}


def list_festivals(db: Session, page: PageRequest, first_date: date, *, is_past: bool) -> Listing:
    """Return the festivals from `first_date` on or, latest first, those before it."""
    statement = (
        select(Festival.__table__, Deity.name.label("deity_name"))
        .join_from(Festival, Deity)
        .where(Festival.falls_on < first_date if is_past else Festival.falls_on >= first_date)
    )
    iso_date = func.to_char(
        Festival.falls_on, literal_column("'YYYY-MM-DD'"), type_=Deity.name.type
    )
    return Listing(**KeysetQuery(statement, [iso_date], is_descending=is_past).fetch_page(db, page))


def _select_collections(kind: CollectionKind) -> AnySelect:
    model = kind.model
    song_count = select(func.count()).where(kind.song_column == model.id)
    return select(
        model.__table__,
        build_artwork_url(model.artwork_hash).label("artwork_url"),
        song_count.scalar_subquery().label("song_count"),
        song_count.where(IS_ACTIVE_SONG).scalar_subquery().label("active_song_count"),
    )


def _search_items(
    db: Session,
    statement: AnySelect,
    model: type[CatalogueItem],
    search_ids: Callable[[Session, str, int], Sequence[UUID]],
    query: str,
    limit: int,
) -> Listing:
    ids = search_ids(db, query, limit)
    rows_by_id = {row["id"]: row for row in fetch_rows(db, statement.where(model.id.in_(ids)))}
    items = [rows_by_id[item_id] for item_id in ids if item_id in rows_by_id]
    return Listing(items, is_truncated=len(ids) == limit)
