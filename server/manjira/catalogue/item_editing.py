"""An operator's changes to songs, albums and movies.

`values` maps column names to new values. A column whose value changes joins the row's
`edited_fields`, which later imports leave alone.
"""

from collections.abc import Collection, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.orm import Session

from manjira.catalogue.collection_service import CollectionKind
from manjira.catalogue.models import Album, CatalogueItem, Movie, Song, SongStatus
from manjira.errors import ConflictError, NotFoundError
from manjira.search.indexing import reindex_albums, reindex_movies, reindex_songs
from manjira.search.sort_keys import build_sort_key

_SEARCHED_COLUMNS = {
    "title",
    "native_title",
    "singer",
    "lyrics",
    "album_id",
    "movie_id",
    "deity_id",
}
_REINDEX_FUNCTIONS = {Song: reindex_songs, Album: reindex_albums, Movie: reindex_movies}


def update_items(
    db: Session, model: type[CatalogueItem], values_by_id: Mapping[UUID, Mapping[str, Any]]
) -> None:
    # Rows are locked in id order, as the importers lock them.
    statement = select(model).where(model.id.in_(values_by_id)).order_by(model.id)
    items = db.scalars(statement.with_for_update(key_share=True)).all()
    if missing_ids := set(values_by_id) - {item.id for item in items}:
        raise NotFoundError(model.__name__, missing_ids.pop())
    changed_columns = {item.id: _apply_edits(item, values_by_id[item.id]) for item in items}
    _REINDEX_FUNCTIONS[model](
        db, [item_id for item_id, names in changed_columns.items() if names & _SEARCHED_COLUMNS]
    )


def create_collection(db: Session, kind: CollectionKind, values: Mapping[str, Any]) -> UUID:
    collection = kind.model(edited_fields=[])
    _apply_edits(collection, values)
    db.add(collection)
    db.flush()
    _REINDEX_FUNCTIONS[kind.model](db, [collection.id])
    return collection.id


def delete_empty_collection(db: Session, kind: CollectionKind, collection_id: UUID) -> None:
    collection = db.get(kind.model, collection_id, with_for_update=True)
    if collection is None:
        raise NotFoundError(kind.model.__name__, collection_id)
    if db.scalar(select(exists().where(kind.song_column == collection_id))):
        raise ConflictError(
            "collection_not_empty", f"{kind.model.__name__} {collection_id} still has songs"
        )
    db.delete(collection)


def set_song_status(db: Session, song_ids: Collection[UUID], status: SongStatus) -> int:
    """Return the number of songs whose status changed."""
    return _set_status(db, Song.id.in_(song_ids), status)


def set_collection_status(
    db: Session, kind: CollectionKind, collection_id: UUID, status: SongStatus
) -> int:
    """Withdraw or restore every song of a collection. Return the number that changed."""
    return _set_status(db, kind.song_column == collection_id, status)


def _set_status(db: Session, condition: ColumnElement[bool], status: SongStatus) -> int:
    statement = update(Song).where(condition, Song.status != status).values(status=status)
    return db.connection().execute(statement).rowcount


def _apply_edits(item: CatalogueItem, values: Mapping[str, Any]) -> set[str]:
    """Return the names of the columns that changed."""
    changed_names = {name for name, value in values.items() if getattr(item, name) != value}
    for name in changed_names:
        setattr(item, name, values[name])
    if "title" in changed_names:
        item.sort_key = build_sort_key(item.title)
    item.edited_fields = sorted({*item.edited_fields, *changed_names})
    return changed_names
