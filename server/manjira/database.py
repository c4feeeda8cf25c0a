"""Engines and sessions.

A connection is held only inside a `with` block that runs on one thread. A response is therefore
never sent before its commit, and no request waits for a thread while it holds a connection.
"""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from functools import cache
from typing import Any

from sqlalchemy import Engine, Executable, create_engine, make_url
from sqlalchemy.orm import Session

from manjira.config import get_settings

POOL_SIZE = 8
POOL_TIMEOUT_SEC = 10
CONNECT_TIMEOUT_SEC = 3


def _create_engine(*, isolation_level: str, pool_pre_ping: bool) -> Engine:
    return create_engine(
        make_url(get_settings().database_url).set(drivername="postgresql+psycopg"),
        isolation_level=isolation_level,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SEC,
        pool_pre_ping=pool_pre_ping,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SEC},
    )


@cache
def get_engine() -> Engine:
    return _create_engine(isolation_level="READ COMMITTED", pool_pre_ping=True)


@cache
def get_reader_engine() -> Engine:
    """Return an engine that spends no round trip on BEGIN, ROLLBACK or a ping."""
    return _create_engine(isolation_level="AUTOCOMMIT", pool_pre_ping=False)


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Yield a session that commits when the block ends and rolls back if it raises."""
    with Session(get_engine(), expire_on_commit=False) as db, db.begin():
        yield db


def open_reader() -> Session:
    """Return a session for SELECT statements only, to be used as a context manager."""
    return Session(get_reader_engine(), autoflush=False)


def fetch_rows(
    db: Session, statement: Executable, parameters: Mapping[str, Any] | None = None
) -> list[dict[str, Any]]:
    """Return plain dicts, which pydantic validates much faster than Row objects.

    The statement skips the ORM, so pending ORM changes are not flushed first.
    """
    result = db.connection().execute(statement, parameters)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
