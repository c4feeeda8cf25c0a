"""Helpers for writing imported values to songs, albums and movies."""

from collections.abc import Iterable, Mapping
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from manjira.catalogue.models import CatalogueItem
from manjira.search.sort_keys import build_sort_key
from manjira.sql_filters import build_any_filter

Item = TypeVar("Item", bound=CatalogueItem)


def lock_items(db: Session, model: type[Item], ids: Iterable[UUID | None]) -> dict[UUID, Item]:
    """Load rows for update, so that `edited_fields` cannot change until the commit."""
    statement = select(model).where(build_any_filter(model.id, ids)).order_by(model.id)
    locking_statement = statement.with_for_update(key_share=True)
    items = db.scalars(locking_statement, execution_options={"populate_existing": True})
    return {item.id: item for item in items}


def apply_values(item: CatalogueItem, values: Mapping[str, object]) -> bool:
    """Set each column that the console has not edited. Return whether any value changed."""
    changes = {
        column_name: value
        for column_name, value in values.items()
        if column_name not in item.edited_fields and getattr(item, column_name) != value
    }
    for column_name, value in changes.items():
        setattr(item, column_name, value)
    if "title" in changes:
        item.sort_key = build_sort_key(item.title)
    return bool(changes)
