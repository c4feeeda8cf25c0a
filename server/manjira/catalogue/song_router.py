from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from manjira.accounts.dependencies import CurrentListener
from manjira.catalogue import song_service
from manjira.catalogue.schemas import Lyrics, Song, Video
from manjira.catalogue.song_service import TOP_RATED_SONG_COUNT
from manjira.pagination import PageRequest
from manjira.parameters import DEFAULT_PAGE_SIZE, LanguageFilter, PageCursor, PageLimit
from manjira.responses import build_cacheable_response
from manjira.schemas import NormaliseText, Page

router = APIRouter(prefix="/songs", tags=["catalogue"])


@router.get("", response_model=Page[Song])
def list_songs(
    request: Request,
    listener: CurrentListener,
    lang: LanguageFilter = None,
    sort: Literal["added"] = "added",
    singer: Annotated[str | None, NormaliseText, Query()] = None,
    deity_id: Annotated[UUID | None, Query(alias="deityId")] = None,
    limit: PageLimit = DEFAULT_PAGE_SIZE,
    cursor: PageCursor = None,
) -> Response:
    """Active songs, newest first."""
    with listener.open_reader() as db:
        page = song_service.list_newest_songs(
            db, PageRequest(limit, cursor), language=lang, singer=singer, deity_id=deity_id
        )
    return build_cacheable_response(request, page)


@router.get("/top", response_model=Page[Song])
def list_top_rated_songs(
    request: Request,
    listener: CurrentListener,
    lang: LanguageFilter = None,
    limit: Annotated[int, Query(ge=1, le=TOP_RATED_SONG_COUNT)] = TOP_RATED_SONG_COUNT,
) -> Response:
    """Active songs with at least 5 ratings, by rounded average, then rating count, then newest."""
    with listener.open_reader() as db:
        page = song_service.list_top_rated_songs(db, limit, lang)
    return build_cacheable_response(request, page)


@router.get("/{song_id}", response_model=Song)
def get_song(request: Request, listener: CurrentListener, song_id: UUID) -> Response:
    """One song, withdrawn or not."""
    with listener.open_reader() as db:
        song = song_service.get_song(db, song_id)
    return build_cacheable_response(request, song)


@router.get("/{song_id}/lyrics", response_model=Lyrics)
def get_lyrics(request: Request, listener: CurrentListener, song_id: UUID) -> Response:
    with listener.open_reader() as db:
        lyrics = song_service.get_lyrics(db, song_id)
    return build_cacheable_response(request, lyrics)


@router.get("/{song_id}/videos", response_model=Page[Video])
def list_related_videos(request: Request, listener: CurrentListener, song_id: UUID) -> Response:
    """The videos of the song's movie and album."""
    with listener.open_reader() as db:
        page = song_service.list_related_videos(db, song_id)
    return build_cacheable_response(request, page)
