"""Reads of albums and movies, which are together called collections."""

from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists, func
from sqlalchemy.orm import InstrumentedAttribute, Session

from manjira.catalogue import schemas
from manjira.catalogue.models import Album, Movie, Song
from manjira.catalogue.queries import (
    IS_ACTIVE_SONG,
    SELECT_ALBUMS,
    SELECT_MOVIES,
    SELECT_SONGS,
    AnySelect,
)
from manjira.catalogue.schemas import CollectionSort
from manjira.errors import NotFoundError
from manjira.pagination import KeysetQuery, PageRequest
from manjira.schemas import Page

_LAST_TRACK_NUMBER = 2**31 - 1

# Songs without a disc number are on the first disc; those without a track number come last.
TRACK_ORDER = (
    func.coalesce(Song.disc_number, 1),
    func.coalesce(Song.track_number, _LAST_TRACK_NUMBER),
    Song.sort_key,
    Song.id,
)


@dataclass(frozen=True, eq=False)
class CollectionKind:
    model: type[Album | Movie]
    song_column: InstrumentedAttribute[UUID | None]
    statement: AnySelect
    schema: type[schemas.CatalogueItem]
    page_schema: type[Page[Any]]


ALBUMS = CollectionKind(Album, Song.album_id, SELECT_ALBUMS, schemas.Album, Page[schemas.Album])
MOVIES = CollectionKind(Movie, Song.movie_id, SELECT_MOVIES, schemas.Movie, Page[schemas.Movie])


def list_collections(
    db: Session, kind: CollectionKind, page: PageRequest, sort: CollectionSort, language: str | None
) -> Page[Any]:
    """Return the collections that have an active song."""
    query = _build_collections_query(kind, sort, has_language=language is not None)
    return kind.page_schema.model_validate(query.fetch_page(db, page, language=language))


def get_collection(db: Session, kind: CollectionKind, collection_id: UUID) -> schemas.CatalogueItem:
    row = db.execute(kind.statement.where(kind.model.id == collection_id)).mappings().first()
    if row is None:
        raise NotFoundError(kind.model.__name__, collection_id)
    return kind.schema.model_validate(row)


def list_collection_songs(
    db: Session, kind: CollectionKind, collection_id: UUID, page: PageRequest
) -> Page[schemas.Song]:
    """Return the songs in track order, withdrawn ones included."""
    songs = Page[schemas.Song].model_validate(
        _build_songs_query(kind).fetch_page(db, page, collection_id=collection_id)
    )
    if not songs.items and db.get(kind.model, collection_id) is None:
        raise NotFoundError(kind.model.__name__, collection_id)
    return songs


@cache
def _build_collections_query(
    kind: CollectionKind, sort: CollectionSort, *, has_language: bool
) -> KeysetQuery:
    model = kind.model
    statement = kind.statement.where(exists().where(kind.song_column == model.id, IS_ACTIVE_SONG))
    if has_language:
        statement = statement.where(model.language == bindparam("language"))
    if sort is CollectionSort.ADDED:
        return KeysetQuery(statement, [model.added_at, model.id], is_descending=True)
    return KeysetQuery(statement, [model.sort_key, model.id])


@cache
def _build_songs_query(kind: CollectionKind) -> KeysetQuery:
    return KeysetQuery(
        SELECT_SONGS.where(kind.song_column == bindparam("collection_id")), TRACK_ORDER
    )
