"""Writes search documents. Call these in the transaction that changes the searchable text."""

from collections.abc import Collection, Iterable, Iterator
from functools import lru_cache
from typing import Any, TypedDict
from uuid import UUID

from sqlalchemy import ColumnElement, select, true, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from manjira.catalogue.lyrics import get_opening_line
from manjira.catalogue.models import Album, Deity, Movie, Song
from manjira.catalogue.queries import AnySelect
from manjira.search.models import (
    AlbumSearchDocument,
    MovieSearchDocument,
    SearchDocument,
    SongSearchDocument,
)
from manjira.search.phonetic_keys import build_document_keys, build_phonetic_key
from manjira.search.terms import build_document_terms
from manjira.search.vocabulary import add_words
from manjira.sql_filters import build_any_filter

BATCH_SIZE = 1000

_SELECT_SONG_TEXT = (
    select(
        Song.id,
        Song.title,
        Song.native_title,
        Song.lyrics,
        Deity.alternative_names,
        Song.singer,
        Album.title,
        Album.native_title,
        Movie.title,
        Movie.native_title,
        Deity.name,
        Deity.native_name,
    )
    .outerjoin_from(Song, Album)
    .outerjoin_from(Song, Movie)
    .outerjoin_from(Song, Deity)
)

# Singers, albums and deities repeat from song to song.
_build_cached_keys = lru_cache(maxsize=1000)(build_document_keys)


class _Document(TypedDict):
    id: UUID
    title_length: int
    title_keys: list[str]
    opening_line_key: str
    context_keys: list[str]
    terms: str


def reindex_songs(db: Session, ids: Collection[UUID]) -> None:
    _index_songs(db, build_any_filter(Song.id, ids))


def reindex_albums(db: Session, ids: Collection[UUID]) -> None:
    """Reindex the albums and their songs."""
    _index_collections(db, Album, AlbumSearchDocument, build_any_filter(Album.id, ids))
    _index_songs(db, build_any_filter(Song.album_id, ids))


def reindex_movies(db: Session, ids: Collection[UUID]) -> None:
    """Reindex the movies and their songs."""
    _index_collections(db, Movie, MovieSearchDocument, build_any_filter(Movie.id, ids))
    _index_songs(db, build_any_filter(Song.movie_id, ids))


def reindex_deity(db: Session, ids: Collection[UUID]) -> None:
    """Reindex the songs of the deities. After deleting a deity, pass its songs to reindex_songs."""
    _index_songs(db, build_any_filter(Song.deity_id, ids))


def reindex_catalogue(db: Session) -> None:
    """Reindex every album, movie and song."""
    _index_collections(db, Album, AlbumSearchDocument, true())
    _index_collections(db, Movie, MovieSearchDocument, true())
    _index_songs(db, true())


def _index_songs(db: Session, condition: ColumnElement[bool]) -> None:
    for rows in _fetch_batches(db, _SELECT_SONG_TEXT.where(condition).order_by(Song.id)):
        documents = [
            _build_document(
                song_id,
                [title, native_title],
                get_opening_line(lyrics or "") or "",
                [*context, *(deity_names or [])],
            )
            for song_id, title, native_title, lyrics, deity_names, *context in rows
        ]
        _upsert_documents(db, SongSearchDocument, documents)


def _index_collections(
    db: Session,
    model: type[Album | Movie],
    document_model: type[SearchDocument],
    condition: ColumnElement[bool],
) -> None:
    statement = select(model.id, model.title, model.native_title).where(condition)
    for rows in _fetch_batches(db, statement.order_by(model.id)):
        documents = [_build_document(item_id, titles, "", []) for item_id, *titles in rows]
        _upsert_documents(db, document_model, documents)


def _fetch_batches(db: Session, statement: AnySelect) -> Iterator[Iterable[Any]]:
    """`statement` must be ordered by id, so that concurrent writers lock rows in one order."""
    db.flush()
    yield from db.execute(statement, execution_options={"yield_per": BATCH_SIZE}).partitions()


def _build_document(
    item_id: UUID, titles: list[str | None], opening_line: str, context: list[str | None]
) -> _Document:
    title_keys = _build_distinct_keys(titles)
    opening_line_key = build_phonetic_key(opening_line)
    context_keys = _build_distinct_keys(context)
    return {
        "id": item_id,
        "title_length": min(map(len, title_keys), default=0),
        "title_keys": title_keys,
        "opening_line_key": opening_line_key,
        "context_keys": context_keys,
        "terms": build_document_terms(title_keys, opening_line_key, context_keys),
    }


def _build_distinct_keys(texts: list[str | None]) -> list[str]:
    keys = (key for text in texts if text for key in _build_cached_keys(text))
    return list(dict.fromkeys(filter(None, keys)))


def _upsert_documents(db: Session, model: type[SearchDocument], documents: list[_Document]) -> None:
    statement = insert(model)
    new_values = {column.name: column for column in statement.excluded}
    # Rewriting an unchanged row would insert all of its terms into the index again.
    is_changed = tuple_(*model.__table__.columns) != tuple_(*new_values.values())
    upsert = statement.on_conflict_do_update(
        index_elements=[model.id], set_=new_values, where=is_changed
    )
    db.connection().execute(upsert, documents)
    add_words(
        db,
        (
            word
            for document in documents
            for key in (
                *document["title_keys"],
                document["opening_line_key"],
                *document["context_keys"],
            )
            for word in key.split()
        ),
    )
