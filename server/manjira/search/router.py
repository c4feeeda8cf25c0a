from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from manjira.accounts.dependencies import CurrentListener
from manjira.responses import build_cacheable_response
from manjira.schemas import NormaliseText
from manjira.search import service
from manjira.search.schemas import SearchResults

router = APIRouter(tags=["search"])

SearchQuery = Annotated[
    str,
    Query(min_length=service.MIN_QUERY_LENGTH, max_length=service.MAX_QUERY_LENGTH),
    NormaliseText,
]


@router.get("/search", response_model=SearchResults)
def search_catalogue(request: Request, listener: CurrentListener, q: SearchQuery) -> Response:
    """Match titles, singers, deities and opening lines by sound, in any script, best first."""
    with listener.open_reader() as db:
        results = service.search_catalogue(db, q)
    return build_cacheable_response(request, results)
