from typing import Annotated
from uuid import UUID

from pydantic import Field

from manjira.ratings.models import ReactionValue, TargetType
from manjira.schemas import Schema

Stars = Annotated[int, Field(ge=1, le=5, strict=True)]

PREVIOUS_VALUE_DESCRIPTION = (
    "The value that the caller last saw, or null for none. The write conflicts if the server "
    "holds neither this value nor the new one. Omit it to skip the check."
)


class Rating(Schema):
    """The user's stars, and the song's counters from the same instant, which include them."""

    song_id: UUID
    stars: int
    rating_sum: int
    rating_count: int


class Reaction(Schema):
    """The user's reaction, and the target's counters from the same instant, which include it."""

    target_type: TargetType
    target_id: UUID
    value: ReactionValue | None
    like_count: int
    dislike_count: int


class RateSongRequest(Schema):
    stars: Stars
    previous_value: Stars | None = Field(default=None, description=PREVIOUS_VALUE_DESCRIPTION)


class SetReactionRequest(Schema):
    value: ReactionValue
    previous_value: ReactionValue | None = Field(
        default=None, description=PREVIOUS_VALUE_DESCRIPTION
    )
