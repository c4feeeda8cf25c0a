from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from pydantic import JsonValue

from manjira.accounts.dependencies import CurrentListener
from manjira.events.schemas import LibraryResource
from manjira.library.paging import LibraryPage
from manjira.library.writes import CurrentWrite
from manjira.ratings import queries, service
from manjira.ratings.models import ReactionValue, TargetType
from manjira.ratings.schemas import RateSongRequest, Rating, Reaction, SetReactionRequest
from manjira.responses import build_cacheable_response
from manjira.schemas import Page

router = APIRouter(prefix="/me", tags=["ratings"])


@router.get("/ratings", response_model=Page[Rating])
def list_ratings(request: Request, listener: CurrentListener, page: LibraryPage) -> Response:
    with listener.open_reader() as db:
        ratings = queries.list_ratings(db, listener.user_id, page)
    return build_cacheable_response(request, ratings)


@router.put("/ratings/{song_id}", response_model=Rating)
def rate_song(song_id: UUID, body: RateSongRequest, write: CurrentWrite) -> JsonValue:
    """Replace the user's earlier rating. 409: `version_conflict`."""
    return write.execute(LibraryResource.RATINGS, service.rate_song, song_id, body)


@router.get("/reactions", response_model=Page[Reaction])
def list_reactions(request: Request, listener: CurrentListener, page: LibraryPage) -> Response:
    with listener.open_reader() as db:
        reactions = queries.list_reactions(db, listener.user_id, page)
    return build_cacheable_response(request, reactions)


@router.put("/reactions/{target_type}/{target_id}", response_model=Reaction)
def set_reaction(
    target_type: TargetType, target_id: UUID, body: SetReactionRequest, write: CurrentWrite
) -> JsonValue:
    """Replace the user's earlier reaction. 409: `version_conflict`."""
    return write.execute(
        LibraryResource.REACTIONS, service.set_reaction, target_type, target_id, body
    )


@router.delete("/reactions/{target_type}/{target_id}", response_model=Reaction)
def clear_reaction(
    target_type: TargetType,
    target_id: UUID,
    write: CurrentWrite,
    previous_value: Annotated[ReactionValue | None, Query(alias="previousValue")] = None,
) -> JsonValue:
    """409: `version_conflict`, if the stored reaction is not the given `previousValue`."""
    return write.execute(
        LibraryResource.REACTIONS, service.clear_reaction, target_type, target_id, previous_value
    )
