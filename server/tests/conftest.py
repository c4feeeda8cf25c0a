"""Each test process has its own migrated database, Redis server and media directory."""

import os
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from manjira.accounts import passwords
from manjira.app import create_app
from manjira.config import get_settings
from manjira.database import get_engine
from manjira.models import metadata
from manjira.redis_client import get_redis
from manjira.schema_migration import migrate_database
from tests.support.factories import create_test_listener
from tests.support.infrastructure import RedisServer, create_temporary_database

REDIS_SERVER_KEY = pytest.StashKey[RedisServer]()


def pytest_configure(config):
    """Replace the settings before collection, so that no import can cache the developer's own."""
    resources = ExitStack()
    config.add_cleanup(resources.close)
    directory = Path(resources.enter_context(TemporaryDirectory(prefix="manjira_test_")))
    redis_server = config.stash[REDIS_SERVER_KEY] = RedisServer(directory)
    redis_server.start()
    resources.callback(redis_server.stop)
    os.environ.pop("MEDIA_REDIRECT_PREFIX", None)
    os.environ.update(
        DATABASE_URL=resources.enter_context(create_temporary_database()),
        REDIS_URL=redis_server.url,
        SECRET_KEY=uuid4().hex * 2,
        MEDIA_DIRECTORY=str(directory / "media"),
        PUBLIC_URL="https://manjira.example",
        SMTP_URL="smtp://127.0.0.1:1",
        MAIL_FROM="Manjira <no-reply@example.com>",
    )
    passwords.BCRYPT_ROUNDS = 4


@pytest.fixture(scope="session")
def redis_server(pytestconfig):
    return pytestconfig.stash[REDIS_SERVER_KEY]


@pytest.fixture(scope="session", autouse=True)
def environment():
    migrate_database()


@pytest.fixture(autouse=True)
def empty_stores(environment):
    """Start every test with no rows, not even the default deities, and an empty Redis."""
    with get_engine().begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(text(f"DELETE FROM {table.name}"))
    get_redis().flushall()


@pytest.fixture
def set_environment(monkeypatch):
    """Return a function that changes settings until the test ends."""

    def set_variables(**variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, str(value))
        get_settings.cache_clear()

    yield set_variables
    get_settings.cache_clear()


@pytest.fixture
def stopped_redis(redis_server):
    """Stop Redis for the test, which may start it again."""
    redis_server.stop()
    yield redis_server
    redis_server.start()


@pytest.fixture(scope="session")
def app(environment):
    return create_app()


@pytest.fixture
def client(app):
    """A client that sends no token."""
    with TestClient(app, base_url="https://manjira.example") as test_client:
        yield test_client


@pytest.fixture
def listener():
    return create_test_listener()


@pytest.fixture
def api(app, listener):
    """A client that is signed in as `listener`."""
    with TestClient(app, headers=listener.headers) as test_client:
        yield test_client
