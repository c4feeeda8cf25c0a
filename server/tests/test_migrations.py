import subprocess
import sys

import psycopg
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from manjira.database import get_engine
from manjira.models import metadata
from tests.support.infrastructure import SERVER_DIRECTORY, create_temporary_database


def test_models_and_migrations_agree():
    with get_engine().connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), metadata)

    assert differences == []


def test_new_database_features_hanuman_on_tuesday(monkeypatch):
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)

        subprocess.run(
            [sys.executable, "-m", "manjira", "migrate"], cwd=SERVER_DIRECTORY, check=True
        )

        with psycopg.connect(database_url) as connection:
            row = connection.execute(
                "SELECT name FROM weekday_features JOIN deities ON id = deity_id"
                " WHERE iso_weekday = 2"
            ).fetchone()
    assert row == ("Hanuman",)
