"""Reads of one user's ratings and reactions, each with its target's counters."""

from uuid import UUID

from sqlalchemy import Text, bindparam, cast, select, union_all
from sqlalchemy.orm import Session

from manjira.catalogue.models import Song
from manjira.pagination import KeysetQuery, PageRequest
from manjira.ratings import schemas
from manjira.ratings.models import TARGET_MODELS, Rating, Reaction
from manjira.schemas import Page

_RATINGS = KeysetQuery(
    select(Rating.song_id, Rating.stars, Song.rating_sum, Song.rating_count)
    .join_from(Rating, Song)
    .where(Rating.user_id == bindparam("user_id")),
    [Rating.song_id],
)

_REACTION_ROWS = union_all(
    *(
        select(
            cast(Reaction.target_type, Text).label("target_type"),
            Reaction.target_id,
            Reaction.value,
            model.like_count,
            model.dislike_count,
        )
        .join_from(Reaction, model, model.id == Reaction.target_id)
        .where(Reaction.user_id == bindparam("user_id"), Reaction.target_type == target_type)
        for target_type, model in TARGET_MODELS.items()
    )
).subquery()
_REACTIONS = KeysetQuery(
    select(_REACTION_ROWS), [_REACTION_ROWS.c.target_id, _REACTION_ROWS.c.target_type]
)


def list_ratings(db: Session, user_id: UUID, page: PageRequest) -> Page[schemas.Rating]:
    return Page[schemas.Rating].model_validate(_RATINGS.fetch_page(db, page, user_id=user_id))


def list_reactions(db: Session, user_id: UUID, page: PageRequest) -> Page[schemas.Reaction]:
    return Page[schemas.Reaction].model_validate(_REACTIONS.fetch_page(db, page, user_id=user_id))
