"""Writes to playlists and favourites.

The caller holds the user's row lock, so a limit or duplicate check stays true until the commit.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, func, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from manjira.catalogue.models import Song
from manjira.errors import ConflictError, NotFoundError
from manjira.library.models import (
    MAX_PLAYLIST_COUNT,
    MAX_PLAYLIST_SONG_COUNT,
    Favourite,
    Playlist,
    PlaylistItem,
)
from manjira.library.names import build_name_key, build_unused_name
from manjira.library.queries import fetch_summary
from manjira.library.schemas import (
    AddSongsRequest,
    AddSongsResponse,
    CreatePlaylistRequest,
    MoveSongRequest,
    PlaylistSummary,
    RenamePlaylistRequest,
)

# now() is the transaction's start, which precedes the wait for the user's lock.
_CURRENT_TIME = func.clock_timestamp()

_UPSERT_ITEMS = text("""
    INSERT INTO playlist_items (playlist_id, song_id, position)
    SELECT :playlist_id, song_id, ordinality - 1
    FROM unnest(CAST(:song_ids AS uuid[])) WITH ORDINALITY AS song_id
    ON CONFLICT (playlist_id, song_id) DO UPDATE SET position = excluded.position
    WHERE playlist_items.position <> excluded.position
""")


def create_playlist(db: Session, user_id: UUID, request: CreatePlaylistRequest) -> PlaylistSummary:
    ids_by_name_key = _fetch_ids_by_name_key(db, user_id)
    if ids_by_name_key.get(build_name_key(request.name)) == request.id:
        return fetch_summary(db, user_id, request.id)
    if len(ids_by_name_key) >= MAX_PLAYLIST_COUNT:
        raise ConflictError("playlist_limit", f"A user can have {MAX_PLAYLIST_COUNT} playlists")
    name = build_unused_name(request.name, ids_by_name_key)
    if name != request.name and not request.rename_if_taken:
        raise _build_duplicate_name_error(request.name)
    inserted_id = db.scalar(
        insert(Playlist)
        .values(id=request.id, user_id=user_id, name=name, name_key=build_name_key(name))
        .on_conflict_do_nothing(index_elements=[Playlist.id])
        .returning(Playlist.id)
    )
    if inserted_id is None:
        raise ConflictError("duplicate_id", f"Playlist id {request.id} is already in use")
    return fetch_summary(db, user_id, request.id)


def rename_playlist(
    db: Session, user_id: UUID, playlist_id: UUID, request: RenamePlaylistRequest
) -> PlaylistSummary:
    playlist = _get_playlist(db, user_id, playlist_id)
    _increment_version(playlist, request.version)
    name_key = build_name_key(request.name)
    if _fetch_ids_by_name_key(db, user_id).get(name_key, playlist_id) != playlist_id:
        raise _build_duplicate_name_error(request.name)
    playlist.name = request.name
    playlist.name_key = name_key
    return _record_update(db, playlist)


def delete_playlist(db: Session, user_id: UUID, playlist_id: UUID) -> None:
    db.delete(_get_playlist(db, user_id, playlist_id))


def add_songs(
    db: Session, user_id: UUID, playlist_id: UUID, request: AddSongsRequest
) -> AddSongsResponse:
    """Add the songs that the playlist lacks, or none if they do not all fit."""
    playlist = _get_playlist(db, user_id, playlist_id)
    requested_ids = list(dict.fromkeys(request.song_ids))
    _require_songs(db, requested_ids)
    stored_ids = _fetch_song_ids(db, playlist_id)
    duplicate_ids = set(stored_ids).intersection(requested_ids)
    new_ids = [song_id for song_id in requested_ids if song_id not in duplicate_ids]
    if not new_ids:
        raise ConflictError("duplicate_song", "Every song in songIds is already in the playlist")
    if len(stored_ids) + len(new_ids) > MAX_PLAYLIST_SONG_COUNT:
        raise ConflictError("playlist_full", f"A playlist can hold {MAX_PLAYLIST_SONG_COUNT} songs")
    _insert_at(db, playlist_id, stored_ids, new_ids, request.index)
    return AddSongsResponse(
        playlist=_record_update(db, playlist),
        added_count=len(new_ids),
        duplicate_count=len(duplicate_ids),
    )


def remove_song(db: Session, user_id: UUID, playlist_id: UUID, song_id: UUID) -> PlaylistSummary:
    playlist = _get_playlist(db, user_id, playlist_id)
    db.execute(delete(PlaylistItem).filter_by(playlist_id=playlist_id, song_id=song_id))
    return _record_update(db, playlist)


def move_song(
    db: Session, user_id: UUID, playlist_id: UUID, song_id: UUID, request: MoveSongRequest
) -> PlaylistSummary:
    playlist = _get_playlist(db, user_id, playlist_id)
    stored_ids = _fetch_song_ids(db, playlist_id)
    if song_id not in stored_ids:
        raise NotFoundError("Playlist song", song_id)
    stored_ids.remove(song_id)
    _increment_version(playlist, request.version)
    _insert_at(db, playlist_id, stored_ids, [song_id], request.index)
    return _record_update(db, playlist)


def add_favourite(db: Session, user_id: UUID, song_id: UUID) -> None:
    _require_songs(db, [song_id])
    db.execute(
        insert(Favourite)
        .values(user_id=user_id, song_id=song_id, added_at=_CURRENT_TIME)
        .on_conflict_do_nothing()
    )


def remove_favourite(db: Session, user_id: UUID, song_id: UUID) -> None:
    db.execute(delete(Favourite).filter_by(user_id=user_id, song_id=song_id))


def _get_playlist(db: Session, user_id: UUID, playlist_id: UUID) -> Playlist:
    playlist = db.scalar(select(Playlist).filter_by(id=playlist_id, user_id=user_id))
    if playlist is None:
        raise NotFoundError("Playlist", playlist_id)
    return playlist


def _fetch_ids_by_name_key(db: Session, user_id: UUID) -> dict[str, UUID]:
    rows = db.execute(select(Playlist.name_key, Playlist.id).filter_by(user_id=user_id))
    return {row.name_key: row.id for row in rows}


def _build_duplicate_name_error(name: str) -> ConflictError:
    return ConflictError("duplicate_name", f"A playlist named {name!r} already exists")


def _increment_version(playlist: Playlist, base_version: int | None) -> None:
    if base_version not in (None, playlist.version):
        raise ConflictError(
            "version_conflict", f"version is {playlist.version}, got {base_version}"
        )
    playlist.version += 1


def _record_update(db: Session, playlist: Playlist) -> PlaylistSummary:
    playlist.updated_at = _CURRENT_TIME
    db.flush()
    return fetch_summary(db, playlist.user_id, playlist.id)


def _require_songs(db: Session, song_ids: Collection[UUID]) -> None:
    existing_ids = set(db.scalars(select(Song.id).where(Song.id.in_(song_ids))))
    for song_id in song_ids:
        if song_id not in existing_ids:
            raise NotFoundError("Song", song_id)


def _fetch_song_ids(db: Session, playlist_id: UUID) -> list[UUID]:
    statement = select(PlaylistItem.song_id).filter_by(playlist_id=playlist_id)
    return list(db.scalars(statement.order_by(PlaylistItem.position)))


def _insert_at(
    db: Session,
    playlist_id: UUID,
    stored_ids: list[UUID],
    song_ids: list[UUID],
    index: int | None,
) -> None:
    """Store `song_ids` at `index` (default: the end) among `stored_ids`, which are in order."""
    ordered_ids = list(stored_ids)
    start = len(ordered_ids) if index is None else index
    ordered_ids[start:start] = song_ids
    db.connection().execute(_UPSERT_ITEMS, {"playlist_id": playlist_id, "song_ids": ordered_ids})
