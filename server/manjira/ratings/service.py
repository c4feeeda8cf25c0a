"""Writes to ratings and reactions, and to the counters that sum them.

The caller holds the user's row lock, so the user's own rows cannot change under it. Counters are
shared between users and change only by relative updates.
"""

from uuid import UUID

from sqlalchemy import Integer, cast, delete, func, select, union, update
from sqlalchemy.orm import Session

from manjira.catalogue.models import Song
from manjira.errors import ConflictError, NotFoundError
from manjira.ratings import schemas
from manjira.ratings.models import TARGET_MODELS, Rating, Reaction, ReactionValue, TargetType

_WITHOUT_SESSION_SYNC = {"synchronize_session": False}


def rate_song(
    db: Session, user_id: UUID, song_id: UUID, request: schemas.RateSongRequest
) -> schemas.Rating:
    rating = db.get(Rating, (user_id, song_id))
    if "previous_value" in request.model_fields_set:
        _check_conflict(rating.stars if rating else None, request.previous_value, request.stars)
    counters = db.execute(
        update(Song)
        .where(Song.id == song_id)
        .values(
            rating_sum=Song.rating_sum + request.stars - (rating.stars if rating else 0),
            rating_count=Song.rating_count + (0 if rating else 1),
        )
        .returning(Song.rating_sum, Song.rating_count)
    ).one_or_none()
    if counters is None:
        raise NotFoundError("Song", song_id)
    if rating:
        rating.stars = request.stars
        rating.updated_at = func.now()
    else:
        db.add(Rating(user_id=user_id, song_id=song_id, stars=request.stars))
    return schemas.Rating(song_id=song_id, stars=request.stars, **counters._asdict())


def set_reaction(
    db: Session,
    user_id: UUID,
    target_type: TargetType,
    target_id: UUID,
    request: schemas.SetReactionRequest,
) -> schemas.Reaction:
    reaction = db.get(Reaction, (user_id, target_type, target_id))
    stored_value = reaction.value if reaction else None
    if "previous_value" in request.model_fields_set:
        _check_conflict(stored_value, request.previous_value, request.value)
    response = _update_reaction_counters(db, target_type, target_id, stored_value, request.value)
    reaction = reaction or Reaction(user_id=user_id, target_type=target_type, target_id=target_id)
    reaction.value = request.value
    db.add(reaction)
    return response


def clear_reaction(
    db: Session,
    user_id: UUID,
    target_type: TargetType,
    target_id: UUID,
    previous_value: ReactionValue | None,
) -> schemas.Reaction:
    reaction = db.get(Reaction, (user_id, target_type, target_id))
    stored_value = reaction.value if reaction else None
    if previous_value is not None:
        _check_conflict(stored_value, previous_value, None)
    if reaction:
        db.delete(reaction)
    return _update_reaction_counters(db, target_type, target_id, stored_value, None)


def remove_user_feedback(db: Session, user_id: UUID) -> None:
    """Delete the user's ratings and reactions, and subtract them from their targets' counters."""
    _lock_targets(db, user_id)
    db.execute(
        update(Song)
        .where(Song.id == Rating.song_id, Rating.user_id == user_id)
        .values(rating_sum=Song.rating_sum - Rating.stars, rating_count=Song.rating_count - 1),
        execution_options=_WITHOUT_SESSION_SYNC,
    )
    is_like = cast(Reaction.value == ReactionValue.LIKE, Integer)
    is_dislike = cast(Reaction.value == ReactionValue.DISLIKE, Integer)
    for target_type, model in TARGET_MODELS.items():
        db.execute(
            update(model)
            .where(
                model.id == Reaction.target_id,
                Reaction.user_id == user_id,
                Reaction.target_type == target_type,
            )
            .values(
                like_count=model.like_count - is_like,
                dislike_count=model.dislike_count - is_dislike,
            ),
            execution_options=_WITHOUT_SESSION_SYNC,
        )
    db.execute(delete(Rating).filter_by(user_id=user_id))
    db.execute(delete(Reaction).filter_by(user_id=user_id))


def _lock_targets(db: Session, user_id: UUID) -> None:
    """Lock by table and then by id, so that two account deletions cannot deadlock."""
    for target_type, model in TARGET_MODELS.items():
        id_queries = [
            select(Reaction.target_id).filter_by(user_id=user_id, target_type=target_type)
        ]
        if model is Song:
            id_queries.append(select(Rating.song_id).filter_by(user_id=user_id))
        db.execute(
            select(model.id)
            .where(model.id.in_(union(*id_queries)))
            .order_by(model.id)
            # FOR NO KEY UPDATE does not block the foreign key checks of other users' inserts.
            .with_for_update(key_share=True)
        )


def _check_conflict(stored_value: object, previous_value: object, new_value: object) -> None:
    if stored_value not in (previous_value, new_value):
        raise ConflictError(
            "version_conflict",
            f"The stored value is {stored_value}, but previousValue is {previous_value}",
        )


def _update_reaction_counters(
    db: Session,
    target_type: TargetType,
    target_id: UUID,
    stored_value: ReactionValue | None,
    new_value: ReactionValue | None,
) -> schemas.Reaction:
    def calculate_delta(counted_value: ReactionValue) -> int:
        return (new_value == counted_value) - (stored_value == counted_value)

    model = TARGET_MODELS[target_type]
    counters = db.execute(
        update(model)
        .where(model.id == target_id)
        .values(
            like_count=model.like_count + calculate_delta(ReactionValue.LIKE),
            dislike_count=model.dislike_count + calculate_delta(ReactionValue.DISLIKE),
        )
        .returning(model.like_count, model.dislike_count)
    ).one_or_none()
    if counters is None:
        raise NotFoundError(model.__name__, target_id)
    return schemas.Reaction(
        target_type=target_type, target_id=target_id, value=new_value, **counters._asdict()
    )
