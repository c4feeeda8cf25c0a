"""The search index: one derived row for each song, album and movie."""

from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from manjira.orm import Base


class SearchDocument(Base):
    __abstract__ = True

    id: Mapped[UUID]
    title_length: Mapped[int]
    # Phonetic keys of the title and the native title.
    title_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Empty unless the item is a song with lyrics.
    opening_line_key: Mapped[str]
    # Phonetic keys of a song's singer, album, movie and deity.
    context_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    terms: Mapped[str] = mapped_column(TSVECTOR)


def _build_terms_index() -> tuple[Index]:
    # Every lookup scans GIN's whole pending list, and one search makes dozens of lookups.
    return (Index(None, "terms", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),)


class SongSearchDocument(SearchDocument):
    __tablename__ = "song_search_documents"
    __table_args__ = _build_terms_index()

    id: Mapped[UUID] = mapped_column(ForeignKey("songs.id", ondelete="CASCADE"), primary_key=True)


class AlbumSearchDocument(SearchDocument):
    __tablename__ = "album_search_documents"
    __table_args__ = _build_terms_index()

    id: Mapped[UUID] = mapped_column(ForeignKey("albums.id", ondelete="CASCADE"), primary_key=True)


class MovieSearchDocument(SearchDocument):
    __tablename__ = "movie_search_documents"
    __table_args__ = _build_terms_index()

    id: Mapped[UUID] = mapped_column(ForeignKey("movies.id", ondelete="CASCADE"), primary_key=True)


class SearchWord(Base):
    """The phonetic key of a word that has been indexed. Stale and repeated rows are harmless."""

    __tablename__ = "search_words"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # Not unique: two transactions that add the same words in different orders would deadlock.
    key: Mapped[str] = mapped_column(Text(collation="C"), index=True)
