"""Functions that commit test rows and return them. Keyword arguments set any column."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import func, select

from manjira.accounts.models import User
from manjira.accounts.passwords import hash_password
from manjira.accounts.sessions import create_session
from manjira.catalogue.models import Album, Deity, Movie, Song
from manjira.database import open_reader, open_transaction
from manjira.media.paths import Bitrate, get_stream_path
from manjira.search.sort_keys import build_sort_key

TEST_PASSWORD = "raga1234"


@dataclass(frozen=True)
class SignedInListener:
    id: UUID
    email: str
    access_token: str
    refresh_token: str
    stream_token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}


def insert_row(row):
    with open_transaction() as db:
        db.add(row)
    return row


def fetch_row(model, primary_key):
    with open_reader() as db:
        return db.get(model, primary_key)


def count_rows(model):
    with open_reader() as db:
        return db.scalar(select(func.count()).select_from(model))


def create_test_listener(email=None):
    user = insert_row(
        User(
            email=email or f"{uuid4().hex}@example.com",
            display_name="Test Listener",
            password_hash=hash_password(TEST_PASSWORD),
        )
    )
    return create_test_session(user.id)


def create_test_session(user_id):
    """Sign the user in on another device."""
    with open_transaction() as db:
        tokens = create_session(db, db.get_one(User, user_id))
    return SignedInListener(
        user_id, tokens.user.email, tokens.access_token, tokens.refresh_token, tokens.stream_token
    )


def _build_item_columns(title, columns):
    return {"title": title, "sort_key": build_sort_key(title), "language": "hi", **columns}


def build_test_song(title="Hanuman Chalisa", **columns):
    defaults = {"id": uuid4(), "duration_sec": 300, "audio_hash": uuid4().hex * 2}
    return Song(**_build_item_columns(title, defaults | columns))


def create_test_song(title="Hanuman Chalisa", **columns):
    return insert_row(build_test_song(title, **columns))


def create_test_album(title="Sankat Mochan", **columns):
    return insert_row(Album(**_build_item_columns(title, columns)))


def create_test_movie(title="Bhakt Ki Pukar", **columns):
    return insert_row(Movie(**_build_item_columns(title, columns)))


def create_test_deity(name="Hanuman", **columns):
    return insert_row(Deity(name=name, sort_key=build_sort_key(name), **columns))


def write_stream_file(audio_hash, content, bitrate=Bitrate.HIGH):
    path = get_stream_path(audio_hash, bitrate)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(content)
