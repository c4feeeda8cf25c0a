import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import BeforeValidator, Field

from manjira.catalogue.schemas import Song
from manjira.library.models import MAX_PLAYLIST_NAME_LENGTH, MAX_PLAYLIST_SONG_COUNT
from manjira.schemas import NormaliseText, Schema


def _collapse_whitespace(value: object) -> object:
    if not isinstance(value, str):
        return value
    spaced = "".join(" " if unicodedata.category(char) == "Cc" else char for char in value)
    return " ".join(spaced.split())


PlaylistName = Annotated[
    str,
    Field(min_length=1, max_length=MAX_PLAYLIST_NAME_LENGTH),
    BeforeValidator(_collapse_whitespace),
    NormaliseText,
]
SongIndex = Annotated[int, Field(ge=0, description="Zero-based; clamped to the playlist's end.")]
BaseVersion = Annotated[
    int | None,
    Field(description="The version that the caller last saw. Omit it to skip the conflict check."),
]


class PlaylistSummary(Schema):
    id: UUID
    name: str
    version: int
    song_count: int
    duration_sec: int
    artwork_urls: list[str] = Field(description="Up to four distinct covers of the first songs.")
    created_at: datetime
    updated_at: datetime


class PlaylistDetail(PlaylistSummary):
    songs: list[Song]


class CreatePlaylistRequest(Schema):
    id: UUID = Field(default_factory=uuid4)
    name: PlaylistName
    rename_if_taken: bool = Field(
        default=False, description='Save a taken name as "Name (2)" instead of refusing it.'
    )


class RenamePlaylistRequest(Schema):
    name: PlaylistName
    version: BaseVersion = None


class AddSongsRequest(Schema):
    song_ids: list[UUID] = Field(min_length=1, max_length=MAX_PLAYLIST_SONG_COUNT)
    index: SongIndex | None = None


class AddSongsResponse(Schema):
    playlist: PlaylistSummary
    added_count: int
    duplicate_count: int


class MoveSongRequest(Schema):
    index: SongIndex
    version: BaseVersion = None
