from datetime import datetime
from enum import StrEnum
from uuid import UUID

from manjira.catalogue.models import SongStatus
from manjira.schemas import Schema


class CollectionSort(StrEnum):
    TITLE = "title"
    ADDED = "added"


class CatalogueItem(Schema):
    id: UUID
    title: str
    native_title: str | None
    language: str
    like_count: int
    dislike_count: int


class Song(CatalogueItem):
    singer: str | None
    album_id: UUID | None
    album_title: str | None
    movie_id: UUID | None
    movie_title: str | None
    disc_number: int | None
    track_number: int | None
    duration_sec: int
    artwork_url: str | None
    audio_version: int
    has_lyrics: bool
    added_at: datetime
    rating_sum: int
    rating_count: int
    average_rating: float | None
    status: SongStatus


class Album(CatalogueItem):
    year: int | None
    artwork_url: str | None


class Movie(CatalogueItem):
    year: int | None
    poster_url: str | None
    external_movie_id: int | None


class Deity(Schema):
    id: UUID
    name: str
    native_name: str | None
    artwork_url: str | None


class Featured(Schema):
    deity: Deity
    festival_name: str | None
    songs: list[Song]


class FeaturedResponse(Schema):
    featured: Featured | None


class Video(Schema):
    id: UUID
    title: str
    thumbnail_url: str | None
    embed_url: str


class LyricsLine(Schema):
    start_sec: float | None
    text: str
    latin_text: str


class Lyrics(Schema):
    is_timed: bool
    lines: list[LyricsLine]
