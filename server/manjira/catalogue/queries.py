"""Statements whose rows have exactly the fields of the catalogue's response schemas.

They select columns, not entities: loading ORM objects costs more than the query itself.
"""

from collections.abc import Sequence
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Float,
    Select,
    SQLColumnExpression,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from manjira.catalogue import schemas
from manjira.catalogue.models import Album, CatalogueItem, Deity, Movie, Song, SongStatus
from manjira.database import fetch_rows

ItemT = TypeVar("ItemT", bound=schemas.CatalogueItem)
AnySelect = Select[*tuple[Any, ...]]

# A literal, because a prepared statement cannot match a bound value to a partial index.
IS_ACTIVE_SONG = Song.status == literal_column(f"'{SongStatus.ACTIVE}'")

# A song without its own artwork shows its album's, then its movie's. Needs both outer joins.
SONG_ARTWORK_HASH = func.coalesce(Song.artwork_hash, Album.artwork_hash, Movie.artwork_hash)


def build_artwork_url(artwork_hash: SQLColumnExpression[Any]) -> ColumnElement[str]:
    """Return the server-relative URL, which is NULL when `artwork_hash` is NULL."""
    return literal_column("'/artwork/'").concat(artwork_hash)


def _select_item(model: type[CatalogueItem]) -> AnySelect:
    return select(
        model.id,
        model.title,
        model.native_title,
        model.language,
        model.like_count,
        model.dislike_count,
    )


SELECT_SONGS = (
    _select_item(Song)
    .add_columns(
        Song.singer,
        Song.album_id,
        Album.title.label("album_title"),
        Song.movie_id,
        Movie.title.label("movie_title"),
        Song.disc_number,
        Song.track_number,
        Song.duration_sec,
        build_artwork_url(SONG_ARTWORK_HASH).label("artwork_url"),
        Song.audio_version,
        Song.lyrics.is_not(None).label("has_lyrics"),
        Song.added_at,
        Song.rating_sum,
        Song.rating_count,
        (cast(Song.average_rating_tenths, Float) / literal_column("10")).label("average_rating"),
        Song.status,
    )
    .outerjoin_from(Song, Album)
    .outerjoin_from(Song, Movie)
)
SELECT_ALBUMS = _select_item(Album).add_columns(
    Album.year, build_artwork_url(Album.artwork_hash).label("artwork_url")
)
SELECT_MOVIES = _select_item(Movie).add_columns(
    Movie.year, build_artwork_url(Movie.artwork_hash).label("poster_url"), Movie.external_movie_id
)
SELECT_DEITIES = select(
    Deity.id,
    Deity.name,
    Deity.native_name,
    build_artwork_url(Deity.artwork_hash).label("artwork_url"),
)

_ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid)))
_SELECT_SONGS_BY_ID = SELECT_SONGS.where(Song.id == _ANY_ID)
_SELECT_ALBUMS_BY_ID = SELECT_ALBUMS.where(Album.id == _ANY_ID)
_SELECT_MOVIES_BY_ID = SELECT_MOVIES.where(Movie.id == _ANY_ID)


def fetch_songs(db: Session, ids: Sequence[UUID]) -> list[schemas.Song]:
    return _fetch_in_order(db, _SELECT_SONGS_BY_ID, schemas.Song, ids)


def fetch_albums(db: Session, ids: Sequence[UUID]) -> list[schemas.Album]:
    return _fetch_in_order(db, _SELECT_ALBUMS_BY_ID, schemas.Album, ids)


def fetch_movies(db: Session, ids: Sequence[UUID]) -> list[schemas.Movie]:
    return _fetch_in_order(db, _SELECT_MOVIES_BY_ID, schemas.Movie, ids)


def _fetch_in_order(
    db: Session, statement: AnySelect, schema: type[ItemT], ids: Sequence[UUID]
) -> list[ItemT]:
    """Return the items in the order of `ids`, leaving out those that do not exist."""
    if not ids:
        return []
    rows = {row["id"]: row for row in fetch_rows(db, statement, {"ids": list(ids)})}
    return [schema.model_validate(rows[item_id]) for item_id in ids if item_id in rows]
