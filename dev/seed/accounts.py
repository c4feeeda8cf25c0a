"""The test logins, the generated listeners, and their playlists, favourites and reports."""

import json
import random
from datetime import datetime, timedelta
from pathlib import Path
from secrets import token_urlsafe
from uuid import UUID

from sqlalchemy.orm import Session

from dev.seed.catalogue import CATALOGUE_AGE, Catalogue, create_uuid
from dev.seed.data_files import read_json
from manjira.accounts.models import User
from manjira.accounts.passwords import hash_password
from manjira.console.models import Operator
from manjira.library.models import Favourite, Playlist, PlaylistItem
from manjira.library.names import build_name_key
from manjira.reports.models import ProblemReport, ReportStatus, ReportType

TEST_LOGINS = json.loads((Path(__file__).parents[1] / "testLogins.json").read_text("utf-8"))
LISTENER_DATA = read_json("listeners.json")
GENERATED_LISTENER_COUNT = 200


def add_test_logins(db: Session, now: datetime) -> User:
    """Add the test listener and the test operator, and return the listener."""
    listener, operator = TEST_LOGINS["listener"], TEST_LOGINS["operator"]
    user = User(
        id=create_uuid(random.Random("test listener")),
        email=listener["email"],
        display_name=listener["displayName"],
        password_hash=hash_password(listener["password"]),
        created_at=now - CATALOGUE_AGE,
    )
    db.add(user)
    db.add(Operator(email=operator["email"], password_hash=hash_password(operator["password"])))
    return user


def add_generated_listeners(db: Session, now: datetime) -> list[UUID]:
    """Add listeners who cannot sign in: their password is random and is discarded."""
    rng = random.Random("listeners")
    password_hash = hash_password(token_urlsafe())
    users = [
        User(
            id=create_uuid(rng),
            email=f"listener{number}@example.com",
            display_name=f"Listener {number}",
            password_hash=password_hash,
            created_at=now - CATALOGUE_AGE,
        )
        for number in range(1, GENERATED_LISTENER_COUNT + 1)
    ]
    db.add_all(users)
    return [user.id for user in users]


def add_library(db: Session, user_id: UUID, catalogue: Catalogue, now: datetime) -> None:
    rng = random.Random("library")
    for index, title in enumerate(LISTENER_DATA["favourites"]):
        added_at = now - timedelta(minutes=index + 1)
        db.add(Favourite(user_id=user_id, song_id=catalogue.find_song(title).id, added_at=added_at))
    for index, (name, titles) in enumerate(LISTENER_DATA["playlists"].items()):
        created_at = now - timedelta(hours=index + 1)
        playlist = Playlist(
            id=create_uuid(rng),
            user_id=user_id,
            name=name,
            name_key=build_name_key(name),
            created_at=created_at,
            updated_at=created_at,
        )
        db.add(playlist)
        db.flush()
        db.add_all(
            PlaylistItem(
                playlist_id=playlist.id, song_id=catalogue.find_song(title).id, position=position
            )
            for position, title in enumerate(titles)
        )


def add_reports(
    db: Session, test_user_id: UUID, listener_ids: list[UUID], catalogue: Catalogue, now: datetime
) -> None:
    rng = random.Random("reports")
    for index, report in enumerate(LISTENER_DATA["reports"]):
        is_resolved = report["status"] == ReportStatus.RESOLVED
        created_at = now - timedelta(hours=7 * index + 2)
        db.add(
            ProblemReport(
                id=create_uuid(rng),
                user_id=test_user_id if report.get("isFromTestListener") else listener_ids[index],
                song_id=catalogue.find_song(report["song"]).id,
                type=ReportType(report["type"]),
                note=report["note"],
                status=ReportStatus(report["status"]),
                created_at=created_at,
                resolved_at=created_at + timedelta(hours=1) if is_resolved else None,
            )
        )
