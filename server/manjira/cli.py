"""The command line: `python -m manjira`."""

import json
import sys
from typing import Annotated

import typer
from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from manjira import worker
from manjira.app import create_api
from manjira.config import Settings, get_settings
from manjira.console import commands as console
from manjira.database import open_transaction
from manjira.http_server import run_http_server
from manjira.ingest import commands as ingest
from manjira.schema_migration import migrate_database
from manjira.search.indexing import reindex_catalogue

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(console.commands)
cli.add_typer(ingest.commands)


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the database schema up to date."""
    migrate_database()


@cli.command("serve")
def serve_http(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
    access_log: bool = True,
) -> None:
    """Serve the API and the console."""
    get_settings()
    run_http_server(
        "manjira.app:create_app", host=host, port=port, workers=workers, access_log=access_log
    )


@cli.command("run-worker")
def run_worker(
    concurrency: Annotated[
        int | None, typer.Option(min=1, help="Simultaneous encodes.", show_default="one a core")
    ] = None,
) -> None:
    """Send mail, encode uploads and run the periodic tasks."""
    get_settings()
    worker.run_worker(concurrency)


@cli.command("reindex-search")
def reindex_search() -> None:
    """Rebuild the search index from the catalogue."""
    with open_transaction() as db:
        reindex_catalogue(db)


@cli.command("export-openapi")
def export_openapi() -> None:
    """Print the API's OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))


def main() -> None:
    try:
        cli(prog_name="python -m manjira")
    except ValidationError as error:
        if error.title != Settings.__name__:
            raise
        sys.exit(
            "\n".join(
                f"Environment variable {str(detail['loc'][0]).upper()}: {detail['msg']}"
                for detail in error.errors()
            )
        )
    except OperationalError as error:
        sys.exit(f"The database at DATABASE_URL is unavailable: {error.orig}")
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
            raise
        sys.exit("The database schema is out of date; run `python -m manjira migrate`")
