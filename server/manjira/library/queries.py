"""Reads of one user's playlists and favourites. Each runs a fixed number of statements."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from manjira.catalogue import schemas as catalogue_schemas
from manjira.catalogue.models import Album, Movie, Song
from manjira.catalogue.queries import SELECT_SONGS, SONG_ARTWORK_HASH, build_artwork_url
from manjira.database import fetch_rows
from manjira.errors import NotFoundError
from manjira.library.models import Favourite, Playlist, PlaylistItem
from manjira.library.schemas import PlaylistDetail, PlaylistSummary
from manjira.pagination import KeysetQuery, PageRequest
from manjira.schemas import Page

# The app predicts covers with the same two limits.
MAX_COVER_ARTWORK_COUNT = 4
COVER_SONG_COUNT = 20

_COVER_ITEMS = (
    select(PlaylistItem.song_id, PlaylistItem.position)
    .where(PlaylistItem.playlist_id == Playlist.id)
    .order_by(PlaylistItem.position)
    .limit(COVER_SONG_COUNT)
    .correlate(Playlist)
    .subquery()
)
_COVER_URLS = (
    select(build_artwork_url(SONG_ARTWORK_HASH))
    .join_from(_COVER_ITEMS, Song, Song.id == _COVER_ITEMS.c.song_id)
    .outerjoin(Album)
    .outerjoin(Movie)
    .where(SONG_ARTWORK_HASH.is_not(None))
    .group_by(SONG_ARTWORK_HASH)
    .order_by(func.min(_COVER_ITEMS.c.position))
    .limit(MAX_COVER_ARTWORK_COUNT)
    .correlate(Playlist)
    .scalar_subquery()
)
_SELECT_SUMMARIES = (
    select(
        Playlist.id,
        Playlist.name,
        Playlist.version,
        Playlist.created_at,
        Playlist.updated_at,
        func.count(Song.id).label("song_count"),
        func.coalesce(func.sum(Song.duration_sec), 0).label("duration_sec"),
        func.array(_COVER_URLS).label("artwork_urls"),
    )
    .outerjoin_from(Playlist, PlaylistItem)
    .outerjoin(Song)
    .where(Playlist.user_id == bindparam("user_id"))
    .group_by(Playlist.id)
)
_SELECT_SUMMARY = _SELECT_SUMMARIES.where(Playlist.id == bindparam("playlist_id"))
_SELECT_PLAYLIST_SONGS = (
    SELECT_SONGS.join_from(Song, PlaylistItem)
    .where(PlaylistItem.playlist_id == bindparam("playlist_id"))
    .order_by(PlaylistItem.position)
)
_PLAYLISTS = KeysetQuery(_SELECT_SUMMARIES, [Playlist.created_at, Playlist.id], is_descending=True)
_FAVOURITES = KeysetQuery(
    SELECT_SONGS.join_from(Song, Favourite).where(Favourite.user_id == bindparam("user_id")),
    [Favourite.added_at, Favourite.song_id],
    is_descending=True,
)


def list_playlists(db: Session, user_id: UUID, page: PageRequest) -> Page[PlaylistSummary]:
    return Page[PlaylistSummary].model_validate(_PLAYLISTS.fetch_page(db, page, user_id=user_id))


def fetch_summary(db: Session, user_id: UUID, playlist_id: UUID) -> PlaylistSummary:
    parameters = {"user_id": user_id, "playlist_id": playlist_id}
    row = db.execute(_SELECT_SUMMARY, parameters).mappings().one_or_none()
    if row is None:
        raise NotFoundError("Playlist", playlist_id)
    return PlaylistSummary.model_validate(row)


def fetch_detail(db: Session, user_id: UUID, playlist_id: UUID) -> PlaylistDetail:
    summary = fetch_summary(db, user_id, playlist_id)
    songs = fetch_rows(db, _SELECT_PLAYLIST_SONGS, {"playlist_id": playlist_id})
    return PlaylistDetail.model_validate({**dict(summary), "songs": songs})


def list_favourites(db: Session, user_id: UUID, page: PageRequest) -> Page[catalogue_schemas.Song]:
    rows = _FAVOURITES.fetch_page(db, page, user_id=user_id)
    return Page[catalogue_schemas.Song].model_validate(rows)
