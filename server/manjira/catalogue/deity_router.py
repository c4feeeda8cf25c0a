from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from manjira.accounts.dependencies import CurrentListener
from manjira.catalogue import deity_service
from manjira.catalogue.schemas import Deity, FeaturedResponse
from manjira.pagination import PageRequest
from manjira.parameters import DEFAULT_PAGE_SIZE, LanguageFilter, PageCursor, PageLimit
from manjira.responses import build_cacheable_response
from manjira.schemas import Page

router = APIRouter(tags=["catalogue"])


@router.get("/deities", response_model=Page[Deity])
def list_deities(
    request: Request,
    listener: CurrentListener,
    lang: LanguageFilter = None,
    limit: PageLimit = DEFAULT_PAGE_SIZE,
    cursor: PageCursor = None,
) -> Response:
    """Deities and themes that have an active song, A to Z."""
    with listener.open_reader() as db:
        page = deity_service.list_deities(db, PageRequest(limit, cursor), lang)
    return build_cacheable_response(request, page)


@router.get("/deities/{deity_id}", response_model=Deity)
def get_deity(request: Request, listener: CurrentListener, deity_id: UUID) -> Response:
    with listener.open_reader() as db:
        deity = deity_service.get_deity(db, deity_id)
    return build_cacheable_response(request, deity)


@router.get("/featured", response_model=FeaturedResponse)
def get_featured(
    request: Request,
    listener: CurrentListener,
    local_date: Annotated[date, Query(alias="date", description="The date on the phone")],
    lang: LanguageFilter = None,
) -> Response:
    with listener.open_reader() as db:
        featured = deity_service.get_featured(db, local_date, lang)
    return build_cacheable_response(request, FeaturedResponse(featured=featured))
