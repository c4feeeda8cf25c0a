"""The public page behind a shared song's link."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from manjira.catalogue.models import SongStatus
from manjira.catalogue.song_service import get_song
from manjira.config import get_settings
from manjira.database import open_reader
from manjira.errors import NotFoundError
from manjira.web.pages import render_page

router = APIRouter(include_in_schema=False)


@router.api_route("/share/songs/{song_id}", methods=["GET", "HEAD"])
def show_shared_song(song_id: str) -> HTMLResponse:
    # The id is parsed here so that a link cut short by a chat app gets a page, not a JSON error.
    try:
        with open_reader() as db:
            song = get_song(db, UUID(song_id))
    except (ValueError, NotFoundError):
        return render_page("song_unavailable.html", HTTPStatus.NOT_FOUND)
    if song.status is SongStatus.WITHDRAWN:
        return render_page("song_unavailable.html", HTTPStatus.GONE)
    return render_page("shared_song.html", song=song, public_url=get_settings().public_url)
