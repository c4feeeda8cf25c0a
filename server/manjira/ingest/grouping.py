"""Finds or creates the album or movie of each imported song."""

from collections import defaultdict
from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, exists, func, select, update
from sqlalchemy.orm import Session

from manjira.catalogue.models import Album, CatalogueItem, Movie, Song, Video
from manjira.ingest.catalogue_values import apply_values, lock_items
from manjira.ingest.fields import build_name_key
from manjira.ingest.identity import MatchedSong
from manjira.ingest.models import ImportedAlbum, ImportedMovie
from manjira.search.indexing import reindex_albums, reindex_movies
from manjira.sql_filters import build_any_filter


@dataclass(frozen=True)
class ImportedKind:
    field_name: str
    model: type[Album] | type[Movie]
    key_model: type[ImportedAlbum] | type[ImportedMovie]
    reindex: Callable[[Session, Collection[UUID]], None]

    @property
    def column_name(self) -> str:
        return f"{self.field_name}_id"

    @property
    def song_column(self) -> ColumnElement[UUID]:
        return Song.__table__.columns[self.column_name]


IMPORTED_ALBUMS = ImportedKind("album", Album, ImportedAlbum, reindex_albums)
IMPORTED_MOVIES = ImportedKind("movie", Movie, ImportedMovie, reindex_movies)


class CollectionResolver:
    """Spans one import, in which the first song that has a value sets it for its collection."""

    def __init__(self, kind: ImportedKind, *, overwrites_values: bool) -> None:
        self.kind = kind
        self._overwrites_values = overwrites_values
        self._written_columns: set[tuple[UUID, str]] = set()

    def resolve_collections(
        self, db: Session, matches: Sequence[MatchedSong]
    ) -> dict[UUID, UUID | None]:
        """Return collection ids by song id. An absent song keeps the collection that it has."""
        kind = self.kind
        ids_by_song_id: dict[UUID, UUID | None] = {}
        groups = defaultdict(list)
        for match in matches:
            if kind.column_name in match.song.edited_fields:
                continue
            if chosen_id := match.prepared.item.reference_ids.get(kind.field_name):
                ids_by_song_id[match.song.id] = chosen_id
            elif title := match.prepared.values.get(kind.field_name):
                groups[build_name_key(self._get_scope(match), title)].append(match)
            elif kind.field_name in match.prepared.values:
                ids_by_song_id[match.song.id] = None

        for key, collection_id in self._write_collections(db, groups).items():
            ids_by_song_id |= {match.song.id: collection_id for match in groups[key]}
        return ids_by_song_id

    def refresh_collections(self, db: Session, ids: Collection[UUID | None]) -> None:
        """Give each collection its songs' commonest language; delete those left with nothing."""
        model, song_column = self.kind.model, self.kind.song_column
        language = (
            select(func.mode().within_group(Song.language))
            .where(song_column == model.id)
            .scalar_subquery()
        )
        is_selected = build_any_filter(model.id, ids)
        options = {"synchronize_session": False}
        db.execute(
            update(model)
            .where(is_selected, model.language != language)
            .where(~model.edited_fields.contains(["language"]))
            .values(language=language),
            execution_options=options,
        )
        db.execute(
            delete(model)
            .where(is_selected, ~exists().where(song_column == model.id))
            .where(~exists().where(getattr(Video, self.kind.column_name) == model.id))
            .where(model.like_count + model.dislike_count == 0, model.edited_fields == []),
            execution_options=options,
        )

    def _get_scope(self, match: MatchedSong) -> str:
        album_directory = match.prepared.item.album_directory
        return str(album_directory) if album_directory and self.kind is IMPORTED_ALBUMS else ""

    def _get_title(self, match: MatchedSong) -> str:
        return str(match.prepared.values[self.kind.field_name])

    def _write_collections(
        self, db: Session, groups: dict[str, list[MatchedSong]]
    ) -> dict[str, UUID]:
        model, key_model = self.kind.model, self.kind.key_model
        key_rows = db.execute(
            select(key_model.key, key_model.collection_id).where(
                build_any_filter(key_model.key, groups)
            )
        )
        ids_by_key: dict[str, UUID] = dict(key_rows.all())
        new_groups = {key: group for key, group in groups.items() if key not in ids_by_key}
        ids_by_key |= self._find_existing_ids(db, new_groups, set(ids_by_key.values()))

        collections = lock_items(db, model, ids_by_key.values())
        retitled_ids = set()
        for key, group in groups.items():
            if key not in ids_by_key:
                language = group[0].prepared.values["language"]
                collection = model(id=uuid4(), language=language, edited_fields=[])
                ids_by_key[key] = collection.id
                collections[collection.id] = collection
            collection = collections[ids_by_key[key]]
            previous_title = collection.title
            apply_values(collection, self._select_values(collection, group))
            if collection.title != previous_title:
                retitled_ids.add(collection.id)
        db.add_all(collections.values())
        db.flush()
        db.add_all(key_model(key=key, collection_id=ids_by_key[key]) for key in new_groups)
        self.kind.reindex(db, retitled_ids)
        return ids_by_key

    def _select_values(
        self, collection: CatalogueItem, group: list[MatchedSong]
    ) -> dict[str, object]:
        values: dict[str, object] = {}
        for match in group:
            song_values = {
                "title": self._get_title(match),
                "year": match.prepared.values.get("year"),
                "artwork_hash": match.prepared.album_artwork_hash,
            }
            for column_name, value in song_values.items():
                column_key = (collection.id, column_name)
                is_writable = self._overwrites_values or getattr(collection, column_name) is None
                if value and is_writable and column_key not in self._written_columns:
                    self._written_columns.add(column_key)
                    values[column_name] = value
        return values

    def _find_existing_ids(
        self, db: Session, groups: dict[str, list[MatchedSong]], used_ids: set[UUID]
    ) -> dict[str, UUID]:
        """Find the collections that groups with unknown keys nevertheless belong to."""
        if not groups:
            return {}
        model, key_model = self.kind.model, self.kind.key_model
        titles = {self._get_title(group[0]) for group in groups.values()}
        # In the C locale, PostgreSQL's lower() changes only ASCII letters.
        has_title = build_any_filter(model.title, titles) | build_any_filter(
            func.lower(model.title, type_=model.title.type), map(str.lower, titles)
        )
        title_rows = db.execute(
            select(model.title, model.id).where(has_title).order_by(model.added_at.desc(), model.id)
        )
        oldest_ids_by_title = {title.lower(): collection_id for title, collection_id in title_rows}

        ids_by_key = {}
        for key, group in groups.items():
            same_title_id = oldest_ids_by_title.get(self._get_title(group[0]).lower())
            if moved_id := self._find_moved_id(group):
                ids_by_key[key] = moved_id
            elif same_title_id and not self._get_scope(group[0]):
                ids_by_key[key] = same_title_id
            elif (renamed_id := self._find_renamed_id(db, group)) and renamed_id not in used_ids:
                db.execute(delete(key_model).where(key_model.collection_id == renamed_id))
                ids_by_key[key] = renamed_id
        return ids_by_key

    def _find_moved_id(self, group: list[MatchedSong]) -> UUID | None:
        """An album whose directory moved: a song keeps its album title, which `name_key` covers."""
        if self.kind is not IMPORTED_ALBUMS:
            return None
        unchanged = (match for match in group if match.record.name_key == match.prepared.name_key)
        return next((match.song.album_id for match in unchanged if match.song.album_id), None)

    def _find_renamed_id(self, db: Session, group: list[MatchedSong]) -> UUID | None:
        """A collection whose title was corrected: all of its songs are in `group`."""
        ids = [getattr(match.song, self.kind.column_name) for match in group]
        collection_id: UUID | None = next(filter(None, ids), None)
        if collection_id is None:
            return None
        song_count = db.scalar(select(func.count()).where(self.kind.song_column == collection_id))
        return collection_id if song_count == ids.count(collection_id) else None
