from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from manjira.orm import Base, Counter, Timestamp, UuidPrimaryKey

# Longer values would not fit in a B-tree index entry.
MAX_TITLE_LENGTH = 200
MIN_TOP_RATED_RATING_COUNT = 5

TextList = Annotated[list[str], mapped_column(ARRAY(Text), server_default="{}")]
SortKey = Annotated[str, mapped_column(Text(collation="C"))]

_IS_ACTIVE = text("status = 'active'")
_IS_TOP_RATED = text(f"status = 'active' AND rating_count >= {MIN_TOP_RATED_RATING_COUNT}")
_NEWEST_ORDER = ("added_at", "id")
_TOP_RATED_ORDER = ("average_rating_tenths", "rating_count", *_NEWEST_ORDER)


class SongStatus(StrEnum):
    ACTIVE = "active"
    WITHDRAWN = "withdrawn"


class CatalogueItem(Base):
    """The columns that songs, albums and movies share."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey] = mapped_column(sort_order=-1)
    title: Mapped[str]
    native_title: Mapped[str | None]
    sort_key: Mapped[SortKey]
    language: Mapped[str]
    artwork_hash: Mapped[str | None]
    like_count: Mapped[Counter]
    dislike_count: Mapped[Counter]
    # Names of the columns that an operator has set in the console. An import leaves them alone.
    edited_fields: Mapped[TextList]
    added_at: Mapped[Timestamp]


def _build_item_constraints() -> tuple[CheckConstraint, ...]:
    return (
        CheckConstraint(f"char_length(title) BETWEEN 1 AND {MAX_TITLE_LENGTH}", "title_length"),
        CheckConstraint("language ~ '^[a-z]{2}$'", "language_code"),
        CheckConstraint("like_count >= 0 AND dislike_count >= 0", "reaction_counts"),
    )


def _build_collection_indexes() -> tuple[Index, ...]:
    return (
        Index(None, "sort_key", "id"),
        Index(None, "language", "sort_key", "id"),
        Index(None, *_NEWEST_ORDER),
        Index(None, "language", *_NEWEST_ORDER),
    )


class Album(CatalogueItem):
    __tablename__ = "albums"
    __table_args__ = (*_build_item_constraints(), *_build_collection_indexes())

    year: Mapped[int | None]


class Movie(CatalogueItem):
    __tablename__ = "movies"
    __table_args__ = (*_build_item_constraints(), *_build_collection_indexes())

    year: Mapped[int | None]
    external_movie_id: Mapped[int | None]


class Song(CatalogueItem):
    __tablename__ = "songs"
    __table_args__ = (
        *_build_item_constraints(),
        CheckConstraint("duration_sec > 0", "duration_positive"),
        CheckConstraint("rating_sum BETWEEN rating_count AND 5 * rating_count", "rating_sum_range"),
        Index("ix_songs_newest", *_NEWEST_ORDER),
        Index("ix_songs_language", "language", *_NEWEST_ORDER),
        Index(
            "ix_songs_withdrawn",
            *_NEWEST_ORDER,
            postgresql_include=["language"],
            postgresql_where=text("status = 'withdrawn'"),
        ),
        # Totalling one user's playlists reads up to 100,000 durations.
        Index("ix_songs_duration", "id", postgresql_include=["duration_sec"]),
        Index("ix_songs_singer", "singer", *_NEWEST_ORDER, postgresql_where=_IS_ACTIVE),
        Index("ix_songs_deity", "deity_id", *_NEWEST_ORDER),
        Index("ix_songs_deity_language", "deity_id", "language", *_NEWEST_ORDER),
        Index("ix_songs_top_rated", *_TOP_RATED_ORDER, postgresql_where=_IS_TOP_RATED),
        Index(
            "ix_songs_top_rated_language",
            "language",
            *_TOP_RATED_ORDER,
            postgresql_where=_IS_TOP_RATED,
        ),
    )

    singer: Mapped[str | None]
    album_id: Mapped[UUID | None] = mapped_column(ForeignKey("albums.id"), index=True)
    movie_id: Mapped[UUID | None] = mapped_column(ForeignKey("movies.id"), index=True)
    deity_id: Mapped[UUID | None] = mapped_column(ForeignKey("deities.id", ondelete="SET NULL"))
    disc_number: Mapped[int | None]
    track_number: Mapped[int | None]
    # Plain text or LRC.
    lyrics: Mapped[str | None]
    duration_sec: Mapped[int]
    audio_hash: Mapped[str]
    audio_version: Mapped[int] = mapped_column(server_default="1")
    status: Mapped[SongStatus] = mapped_column(server_default=SongStatus.ACTIVE)
    rating_sum: Mapped[Counter]
    rating_count: Mapped[Counter]
    # Integer arithmetic that rounds half up: an average of 4.25 gives 43.
    average_rating_tenths: Mapped[int | None] = mapped_column(
        Computed("(20 * rating_sum + rating_count) / nullif(2 * rating_count, 0)", persisted=True)
    )


class ReplacedAudio(Base):
    """A song's earlier audio, kept so that a versioned stream URL always has the same bytes."""

    __tablename__ = "replaced_audio"

    song_id: Mapped[UUID] = mapped_column(
        ForeignKey("songs.id", ondelete="CASCADE"), primary_key=True
    )
    audio_version: Mapped[int] = mapped_column(primary_key=True)
    audio_hash: Mapped[str]


class Video(Base):
    __tablename__ = "videos"
    __table_args__ = (CheckConstraint("num_nonnulls(album_id, movie_id) = 1", "one_collection"),)

    id: Mapped[UuidPrimaryKey]
    album_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("albums.id", ondelete="CASCADE"), index=True
    )
    movie_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("movies.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    thumbnail_url: Mapped[str | None]
    embed_url: Mapped[str]
    added_at: Mapped[Timestamp]


class Deity(Base):
    """A deity or a theme, such as Gurbani."""

    __tablename__ = "deities"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    native_name: Mapped[str | None]
    alternative_names: Mapped[TextList]
    sort_key: Mapped[SortKey]
    artwork_hash: Mapped[str | None]


class WeekdayFeature(Base):
    __tablename__ = "weekday_features"
    __table_args__ = (CheckConstraint("iso_weekday BETWEEN 1 AND 7", "iso_weekday_range"),)

    # 1 is Monday.
    iso_weekday: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    deity_id: Mapped[UUID] = mapped_column(ForeignKey("deities.id", ondelete="CASCADE"))


class Festival(Base):
    __tablename__ = "festivals"

    id: Mapped[UuidPrimaryKey]
    falls_on: Mapped[date] = mapped_column(unique=True)
    name: Mapped[str]
    deity_id: Mapped[UUID] = mapped_column(ForeignKey("deities.id", ondelete="CASCADE"))
