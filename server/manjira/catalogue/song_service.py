"""Reads of songs, their lyrics and their videos."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, literal_column, or_, select
from sqlalchemy.orm import Session

from manjira.catalogue import schemas
from manjira.catalogue.lyrics import parse_lyrics
from manjira.catalogue.models import MIN_TOP_RATED_RATING_COUNT, Song, Video
from manjira.catalogue.queries import IS_ACTIVE_SONG, SELECT_SONGS, AnySelect, fetch_songs
from manjira.database import fetch_rows
from manjira.errors import NotFoundError
from manjira.pagination import KeysetQuery, PageRequest
from manjira.schemas import Page
from manjira.search.romanisation import romanise_text

TOP_RATED_SONG_COUNT = 50
MAX_VIDEO_COUNT = 100


def list_newest_songs(
    db: Session,
    page: PageRequest,
    *,
    language: str | None = None,
    singer: str | None = None,
    deity_id: UUID | None = None,
) -> Page[schemas.Song]:
    filters: dict[str, Any] = {"language": language, "singer": singer, "deity_id": deity_id}
    filters = {name: value for name, value in filters.items() if value is not None}
    query = _build_newest_query(*filters)
    return Page[schemas.Song].model_validate(query.fetch_page(db, page, **filters))


def list_top_rated_songs(db: Session, limit: int, language: str | None) -> Page[schemas.Song]:
    statement = _build_top_rated_statement(has_language=language is not None)
    rows = fetch_rows(db, statement, {"row_limit": limit, "language": language})
    return Page[schemas.Song].model_validate({"items": rows, "next_cursor": None})


def get_song(db: Session, song_id: UUID) -> schemas.Song:
    songs = fetch_songs(db, [song_id])
    if not songs:
        raise NotFoundError("Song", song_id)
    return songs[0]


def get_lyrics(db: Session, song_id: UUID) -> schemas.Lyrics:
    song = db.execute(
        select(Song.lyrics, Song.language).where(Song.id == song_id, IS_ACTIVE_SONG)
    ).first()
    if song is None or song.lyrics is None:
        raise NotFoundError("Lyrics of song", song_id)
    lines = [
        schemas.LyricsLine(
            start_sec=line.start_sec,
            text=line.text,
            latin_text=romanise_text(line.text, song.language),
        )
        for line in parse_lyrics(song.lyrics)
    ]
    return schemas.Lyrics(is_timed=any(line.start_sec is not None for line in lines), lines=lines)


def list_related_videos(db: Session, song_id: UUID) -> Page[schemas.Video]:
    song = db.execute(select(Song.album_id, Song.movie_id).where(Song.id == song_id)).first()
    if song is None:
        raise NotFoundError("Song", song_id)
    videos = db.scalars(
        select(Video)
        .where(or_(Video.album_id.in_([song.album_id]), Video.movie_id.in_([song.movie_id])))
        .order_by(Video.added_at, Video.id)
        .limit(MAX_VIDEO_COUNT)
    ).all()
    return Page[schemas.Video].model_validate({"items": videos, "next_cursor": None})


@cache
def _build_newest_query(*filter_columns: str) -> KeysetQuery:
    conditions = [getattr(Song, name) == bindparam(name) for name in filter_columns]
    return KeysetQuery(
        SELECT_SONGS.where(IS_ACTIVE_SONG, *conditions),
        [Song.added_at, Song.id],
        is_descending=True,
    )


@cache
def _build_top_rated_statement(*, has_language: bool) -> AnySelect:
    statement = (
        SELECT_SONGS.where(
            IS_ACTIVE_SONG, Song.rating_count >= literal_column(str(MIN_TOP_RATED_RATING_COUNT))
        )
        .order_by(
            Song.average_rating_tenths.desc(),
            Song.rating_count.desc(),
            Song.added_at.desc(),
            Song.id.desc(),
        )
        .limit(bindparam("row_limit"))
    )
    return statement.where(Song.language == bindparam("language")) if has_language else statement
