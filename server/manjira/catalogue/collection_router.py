"""The same three routes for albums and for movies."""

from uuid import UUID

from fastapi import APIRouter, Request, Response

from manjira.accounts.dependencies import CurrentListener
from manjira.catalogue import collection_service
from manjira.catalogue.collection_service import ALBUMS, MOVIES, CollectionKind
from manjira.catalogue.schemas import CollectionSort, Song
from manjira.pagination import PageRequest
from manjira.parameters import (
    DEFAULT_PAGE_SIZE,
    MAX_PAGE_SIZE,
    LanguageFilter,
    PageCursor,
    PageLimit,
)
from manjira.responses import build_cacheable_response
from manjira.schemas import Page

router = APIRouter(tags=["catalogue"])


def _add_collection_routes(kind: CollectionKind, noun: str) -> None:
    @router.get(f"/{noun}s", name=f"list_{noun}s", response_model=kind.page_schema)
    def list_collections(
        request: Request,
        listener: CurrentListener,
        lang: LanguageFilter = None,
        sort: CollectionSort = CollectionSort.TITLE,
        limit: PageLimit = DEFAULT_PAGE_SIZE,
        cursor: PageCursor = None,
    ) -> Response:
        """Those with an active song: A to Z by romanised title, or newest first."""
        with listener.open_reader() as db:
            page = collection_service.list_collections(
                db, kind, PageRequest(limit, cursor), sort, lang
            )
        return build_cacheable_response(request, page)

    @router.get(f"/{noun}s/{{id}}/songs", name=f"list_{noun}_songs", response_model=Page[Song])
    def list_collection_songs(
        request: Request,
        listener: CurrentListener,
        id: UUID,
        limit: PageLimit = MAX_PAGE_SIZE,
        cursor: PageCursor = None,
    ) -> Response:
        """Songs by disc, then track, withdrawn ones included."""
        with listener.open_reader() as db:
            page = collection_service.list_collection_songs(
                db, kind, id, PageRequest(limit, cursor)
            )
        return build_cacheable_response(request, page)

    @router.get(f"/{noun}s/{{id}}", name=f"get_{noun}", response_model=kind.schema)
    def get_collection(request: Request, listener: CurrentListener, id: UUID) -> Response:
        with listener.open_reader() as db:
            collection = collection_service.get_collection(db, kind, id)
        return build_cacheable_response(request, collection)


_add_collection_routes(ALBUMS, "album")
_add_collection_routes(MOVIES, "movie")
