"""Writes the whole seed to the database."""

import random
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import exists, insert, select, text
from sqlalchemy.orm import Session

from dev.seed import accounts
from dev.seed.artwork import set_collection_artwork, set_deity_artwork
from dev.seed.catalogue import CatalogueBuilder, create_uuid
from dev.seed.data_files import read_table
from dev.seed.feedback import FeedbackBuilder
from dev.seed.media import SeedMedia
from dev.seed.videos import build_videos
from manjira.catalogue.models import Deity, Festival, Song
from manjira.ratings.models import Rating, Reaction
from manjira.search.indexing import reindex_catalogue


def has_songs(db: Session) -> bool:
    return db.execute(select(exists(Song))).scalar_one()


def write_seed(db: Session, media: SeedMedia, song_count: int, now: datetime) -> None:
    """The caller commits. Every date but the festivals' is relative to `now`."""
    deities = db.scalars(select(Deity)).all()
    deity_ids = {deity.name: deity.id for deity in deities}
    set_deity_artwork(deities, media.artwork_hashes)
    add_festivals(db, deity_ids)
    test_user = accounts.add_test_logins(db, now)
    listener_ids = accounts.add_generated_listeners(db, now)

    catalogue = CatalogueBuilder(deity_ids, media.recordings).build(song_count, now)
    feedback = FeedbackBuilder(listener_ids, now)
    feedback.add_catalogue_feedback(catalogue)
    for title, stars in accounts.LISTENER_DATA["ratings"].items():
        feedback.add_rating(test_user.id, catalogue.find_song(title), stars)
    set_collection_artwork(catalogue, media.artwork_hashes)

    # The models declare no relationships, so one flush would not follow the foreign keys.
    for rows in (catalogue.albums, catalogue.movies, catalogue.songs, build_videos(catalogue)):
        db.add_all(rows)
        db.flush()
    db.execute(insert(Rating), feedback.rating_rows)
    db.execute(insert(Reaction), feedback.reaction_rows)
    accounts.add_library(db, test_user.id, catalogue, now)
    accounts.add_reports(db, test_user.id, listener_ids, catalogue, now)

    reindex_catalogue(db)
    # Until autovacuum runs, the planner would otherwise treat the tables as empty.
    db.execute(text("ANALYZE"))


def add_festivals(db: Session, deity_ids: dict[str, UUID]) -> None:
    rng = random.Random("festivals")
    db.add_all(
        Festival(
            id=create_uuid(rng),
            falls_on=date.fromisoformat(row["date"]),
            name=row["name"],
            deity_id=deity_ids[row["deity"]],
        )
        for row in read_table("festivals.tsv")
    )
