"""Ratings and reactions. Neither cascades from `users`: deleting one must also adjust a counter."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from manjira.catalogue.models import Album, CatalogueItem, Movie, Song
from manjira.orm import Base, Timestamp


class TargetType(StrEnum):
    SONG = "song"
    ALBUM = "album"
    MOVIE = "movie"


TARGET_MODELS: dict[TargetType, type[CatalogueItem]] = {
    TargetType.SONG: Song,
    TargetType.ALBUM: Album,
    TargetType.MOVIE: Movie,
}


class ReactionValue(StrEnum):
    LIKE = "like"
    DISLIKE = "dislike"


class Rating(Base):
    __tablename__ = "ratings"
    __table_args__ = (CheckConstraint("stars BETWEEN 1 AND 5", "stars_range"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    song_id: Mapped[UUID] = mapped_column(ForeignKey("songs.id"), primary_key=True)
    stars: Mapped[int]
    updated_at: Mapped[Timestamp]


class Reaction(Base):
    __tablename__ = "reactions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    target_type: Mapped[TargetType] = mapped_column(primary_key=True)
    target_id: Mapped[UUID] = mapped_column(primary_key=True)
    value: Mapped[ReactionValue]
