"""Reads of deities, and the choice of the day's featured deity."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from manjira.catalogue import schemas
from manjira.catalogue.models import Deity, Festival, Song, WeekdayFeature
from manjira.catalogue.queries import IS_ACTIVE_SONG, SELECT_DEITIES
from manjira.catalogue.song_service import list_newest_songs
from manjira.errors import NotFoundError
from manjira.pagination import KeysetQuery, PageRequest
from manjira.schemas import Page

FEATURED_SONG_COUNT = 20


def list_deities(db: Session, page: PageRequest, language: str | None) -> Page[schemas.Deity]:
    """Return the deities that have an active song in `language`."""
    song_ids = select(Song.id).where(Song.deity_id == Deity.id, IS_ACTIVE_SONG)
    if language is not None:
        song_ids = song_ids.where(Song.language == language)
    # With EXISTS, PostgreSQL scans every song instead of probing the index once for each deity.
    has_song = song_ids.order_by(Song.added_at).limit(1).scalar_subquery().is_not(None)
    query = KeysetQuery(SELECT_DEITIES.where(has_song), [Deity.sort_key, Deity.id])
    return Page[schemas.Deity].model_validate(query.fetch_page(db, page))


def get_deity(db: Session, deity_id: UUID) -> schemas.Deity:
    row = db.execute(SELECT_DEITIES.where(Deity.id == deity_id)).mappings().first()
    if row is None:
        raise NotFoundError("Deity", deity_id)
    return schemas.Deity.model_validate(row)


def get_featured(db: Session, local_date: date, language: str | None) -> schemas.Featured | None:
    """Return the date's festival or else its weekday's deity, unless that has no songs."""
    feature = db.scalar(select(Festival).where(Festival.falls_on == local_date)) or db.get(
        WeekdayFeature, local_date.isoweekday()
    )
    if feature is None:
        return None
    songs = list_newest_songs(
        db, PageRequest(FEATURED_SONG_COUNT), language=language, deity_id=feature.deity_id
    ).items
    if not songs:
        return None
    return schemas.Featured(
        deity=get_deity(db, feature.deity_id),
        festival_name=feature.name if isinstance(feature, Festival) else None,
        songs=songs,
    )
