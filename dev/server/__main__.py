"""Commands that the development runner, the end-to-end tests and the benchmarks call."""

import sys
from pathlib import Path

import psycopg
import typer
from psycopg import sql
from redis import RedisError
from sqlalchemy import make_url

import manjira
from manjira.config import get_settings
from manjira.http_server import run_http_server
from manjira.redis_client import get_redis
from manjira.schema_migration import migrate_database

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def prepare_database() -> None:
    """Create the database at DATABASE_URL if it is absent, and migrate it."""
    with _connect_to_postgres() as connection:
        name = _get_database_name()
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(
                sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING UTF8").format(
                    sql.Identifier(name)
                )
            )
    migrate_database()


@cli.command()
def drop_database() -> None:
    with _connect_to_postgres() as connection:
        name = sql.Identifier(_get_database_name())
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@cli.command()
def check_redis() -> None:
    try:
        get_redis().ping()
    except RedisError as error:
        sys.exit(f"Redis is not reachable; start it or set REDIS_URL. {error}")


@cli.command()
def serve(host: str = "127.0.0.1", port: int = 8000, reload: bool = False) -> None:
    run_http_server(
        "dev.server.app:create_development_app",
        host=host,
        port=port,
        reload=reload,
        reload_dirs=[str(Path(manjira.__file__).parent)] if reload else None,
        log_level="warning",
    )


def _get_database_name() -> str:
    return make_url(get_settings().database_url).database


def _connect_to_postgres() -> psycopg.Connection:
    try:
        return psycopg.connect(get_settings().database_url, dbname="postgres", autocommit=True)
    except psycopg.OperationalError as error:
        cause = str(error).partition("\n")[0]
        sys.exit(f"PostgreSQL is not reachable; start it or set DATABASE_URL. {cause}")


if __name__ == "__main__":
    cli()
