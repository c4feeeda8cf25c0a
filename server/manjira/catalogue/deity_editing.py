"""An operator's changes to deities, weekday features and festivals."""

from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from manjira.catalogue.models import Deity, Festival, Song, WeekdayFeature
from manjira.errors import NotFoundError
from manjira.search.indexing import reindex_deity, reindex_songs
from manjira.search.sort_keys import build_sort_key

_SEARCHED_COLUMNS = {"name", "native_name", "alternative_names"}


def create_deity(db: Session, values: Mapping[str, Any]) -> None:
    db.add(Deity(**values, sort_key=build_sort_key(values["name"])))


def update_deity(db: Session, deity_id: UUID, values: Mapping[str, Any]) -> None:
    deity = db.get(Deity, deity_id, with_for_update={"key_share": True})
    if deity is None:
        raise NotFoundError("Deity", deity_id)
    for name, value in values.items():
        setattr(deity, name, value)
    deity.sort_key = build_sort_key(deity.name)
    if _SEARCHED_COLUMNS & values.keys():
        reindex_deity(db, [deity_id])


def delete_deity(db: Session, deity_id: UUID) -> None:
    """Keep the deity's songs. Its weekday features and festivals go by cascade."""
    song_ids = db.scalars(select(Song.id).where(Song.deity_id == deity_id)).all()
    db.execute(delete(Deity).where(Deity.id == deity_id))
    reindex_songs(db, song_ids)


def find_name_conflict(
    db: Session, names: Iterable[str], excluded_id: UUID | None
) -> tuple[str, Deity] | None:
    """Return the first of `names` that another deity has, since imports find deities by name."""
    deities_by_name = {
        name.casefold(): deity
        for deity in db.scalars(select(Deity).where(Deity.id != excluded_id))
        for name in (deity.name, deity.native_name, *deity.alternative_names)
        if name
    }
    for name in names:
        if deity := deities_by_name.get(name.casefold()):
            return name, deity
    return None


def set_weekday_feature(db: Session, iso_weekday: int, deity_id: UUID | None) -> None:
    if deity_id is None:
        db.execute(delete(WeekdayFeature).where(WeekdayFeature.iso_weekday == iso_weekday))
        return
    db.execute(
        insert(WeekdayFeature)
        .values(iso_weekday=iso_weekday, deity_id=deity_id)
        .on_conflict_do_update(index_elements=["iso_weekday"], set_={"deity_id": deity_id})
    )


def create_festival(db: Session, values: Mapping[str, Any]) -> None:
    db.add(Festival(**values))


def update_festival(db: Session, festival_id: UUID, values: Mapping[str, Any]) -> None:
    festival = db.get(Festival, festival_id)
    if festival is None:
        raise NotFoundError("Festival", festival_id)
    for name, value in values.items():
        setattr(festival, name, value)


def delete_festival(db: Session, festival_id: UUID) -> None:
    db.execute(delete(Festival).where(Festival.id == festival_id))
