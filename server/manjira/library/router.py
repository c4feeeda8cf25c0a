from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request, Response
from pydantic import JsonValue

from manjira.accounts.dependencies import CurrentListener
from manjira.catalogue.schemas import Song
from manjira.events.schemas import LibraryResource
from manjira.library import queries, service
from manjira.library.paging import LibraryPage
from manjira.library.schemas import (
    AddSongsRequest,
    AddSongsResponse,
    CreatePlaylistRequest,
    MoveSongRequest,
    PlaylistDetail,
    PlaylistSummary,
    RenamePlaylistRequest,
)
from manjira.library.writes import CurrentWrite
from manjira.responses import build_cacheable_response
from manjira.schemas import Page

router = APIRouter(prefix="/me", tags=["library"])


@router.get("/playlists", response_model=Page[PlaylistSummary])
def list_playlists(request: Request, listener: CurrentListener, page: LibraryPage) -> Response:
    """List the user's playlists, newest first."""
    with listener.open_reader() as db:
        playlists = queries.list_playlists(db, listener.user_id, page)
    return build_cacheable_response(request, playlists)


@router.post("/playlists", response_model=PlaylistSummary, status_code=HTTPStatus.CREATED)
def create_playlist(body: CreatePlaylistRequest, write: CurrentWrite) -> JsonValue:
    """409: `duplicate_name`, `duplicate_id` or `playlist_limit`."""
    return write.execute(LibraryResource.PLAYLISTS, service.create_playlist, body)


@router.get("/playlists/{playlist_id}", response_model=PlaylistDetail)
def get_playlist(request: Request, playlist_id: UUID, listener: CurrentListener) -> Response:
    with listener.open_reader() as db:
        playlist = queries.fetch_detail(db, listener.user_id, playlist_id)
    return build_cacheable_response(request, playlist)


@router.patch("/playlists/{playlist_id}", response_model=PlaylistSummary)
def rename_playlist(
    playlist_id: UUID, body: RenamePlaylistRequest, write: CurrentWrite
) -> JsonValue:
    """409: `version_conflict` or `duplicate_name`."""
    return write.execute(LibraryResource.PLAYLISTS, service.rename_playlist, playlist_id, body)


@router.delete("/playlists/{playlist_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_playlist(playlist_id: UUID, write: CurrentWrite) -> None:
    write.execute(LibraryResource.PLAYLISTS, service.delete_playlist, playlist_id)


@router.post("/playlists/{playlist_id}/songs", response_model=AddSongsResponse)
def add_playlist_songs(playlist_id: UUID, body: AddSongsRequest, write: CurrentWrite) -> JsonValue:
    """Skip duplicates and add the rest. 409: `duplicate_song` (none is new) or `playlist_full`."""
    return write.execute(LibraryResource.PLAYLISTS, service.add_songs, playlist_id, body)


@router.patch("/playlists/{playlist_id}/songs/{song_id}", response_model=PlaylistSummary)
def move_playlist_song(
    playlist_id: UUID, song_id: UUID, body: MoveSongRequest, write: CurrentWrite
) -> JsonValue:
    """409: `version_conflict`."""
    return write.execute(LibraryResource.PLAYLISTS, service.move_song, playlist_id, song_id, body)


@router.delete("/playlists/{playlist_id}/songs/{song_id}", response_model=PlaylistSummary)
def remove_playlist_song(playlist_id: UUID, song_id: UUID, write: CurrentWrite) -> JsonValue:
    """Succeed also if the song is not in the playlist."""
    return write.execute(LibraryResource.PLAYLISTS, service.remove_song, playlist_id, song_id)


@router.get("/favourites", response_model=Page[Song])
def list_favourites(request: Request, listener: CurrentListener, page: LibraryPage) -> Response:
    """List the user's favourite songs, most recently added first."""
    with listener.open_reader() as db:
        favourites = queries.list_favourites(db, listener.user_id, page)
    return build_cacheable_response(request, favourites)


@router.put("/favourites/{song_id}", status_code=HTTPStatus.NO_CONTENT)
def add_favourite(song_id: UUID, write: CurrentWrite) -> None:
    write.execute(LibraryResource.FAVOURITES, service.add_favourite, song_id)


@router.delete("/favourites/{song_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_favourite(song_id: UUID, write: CurrentWrite) -> None:
    write.execute(LibraryResource.FAVOURITES, service.remove_favourite, song_id)
