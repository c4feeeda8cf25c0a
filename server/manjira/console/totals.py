"""The catalogue's totals by language."""

import json
import logging
from collections import Counter
from dataclasses import dataclass

from redis import RedisError
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from manjira.catalogue.models import Album, CatalogueItem, Movie, Song
from manjira.console.listings import IS_WITHDRAWN_SONG
from manjira.redis_client import get_redis

logger = logging.getLogger(__name__)

SONG_COUNTS_KEY = "console:song_counts"
# Bounds the delay before a language that an import changed shows in the totals.
SONG_COUNTS_TTL_SEC = 60


@dataclass(frozen=True)
class LanguageTotals:
    language: str
    active_song_count: int
    withdrawn_song_count: int
    album_count: int
    movie_count: int


def list_language_totals(db: Session) -> list[LanguageTotals]:
    """Return the languages with the most songs first."""
    songs = _get_song_counts(db)
    withdrawn = _count_by_language(db, Song, IS_WITHDRAWN_SONG)
    albums, movies = _count_by_language(db, Album), _count_by_language(db, Movie)
    totals = [
        LanguageTotals(
            code, songs[code] - withdrawn[code], withdrawn[code], albums[code], movies[code]
        )
        for code in songs | albums | movies
    ]
    return sorted(totals, key=lambda each: (-each.active_song_count, each.language))


def clear_song_counts() -> None:
    """Call after committing a change to a song's language."""
    try:
        get_redis().delete(SONG_COUNTS_KEY)
    except RedisError as error:
        logger.warning("Cached song counts not cleared: %s", error)


def _get_song_counts(db: Session) -> Counter[str]:
    """Counting reads every song, so the result is cached until a newer song exists."""
    version = str(db.scalar(select(func.max(Song.added_at))))
    try:
        cached = json.loads(get_redis().get(SONG_COUNTS_KEY) or "{}")
        if cached.get("version") == version:
            return Counter(cached["counts"])
        counts = _count_by_language(db, Song)
        entry = json.dumps({"version": version, "counts": counts})
        get_redis().set(SONG_COUNTS_KEY, entry, ex=SONG_COUNTS_TTL_SEC)
    except RedisError as error:
        logger.warning("Song counts not cached: %s", error)
        return _count_by_language(db, Song)
    return counts


def _count_by_language(
    db: Session, model: type[CatalogueItem], *conditions: ColumnElement[bool]
) -> Counter[str]:
    statement = select(model.language, func.count()).where(*conditions).group_by(model.language)
    return Counter(dict(db.execute(statement).all()))
