import shutil
from collections.abc import Callable
from pathlib import Path
from typing import Annotated, NoReturn

import typer

from manjira.config import get_settings
from manjira.ingest.directory import scan_directory
from manjira.ingest.errors import InvalidSourceError
from manjira.ingest.importer import import_source
from manjira.ingest.manifest import read_manifest
from manjira.ingest.progress_display import ProgressDisplay, format_summary
from manjira.ingest.sources import ImportSource
from manjira.languages import find_language_code

commands = typer.Typer()


def _parse_language(name_or_code: str) -> str:
    if code := find_language_code(name_or_code):
        return code
    raise typer.BadParameter(f'"{name_or_code}" is not a language code ("hi") or name ("Hindi")')


LanguageOption = Annotated[
    str | None,
    typer.Option(
        parser=_parse_language,
        metavar="CODE",
        help="Language of songs whose row and tags have none, such as hi or Hindi.",
    ),
]
DryRunOption = Annotated[
    bool, typer.Option("--dry-run", help="Check every item and report, but change nothing.")
]


@commands.command()
def import_directory(
    path: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
    language: LanguageOption = None,
    is_dry_run: DryRunOption = False,
) -> None:
    """Import the MP3, M4A, FLAC, Ogg and WAV files under PATH, with their tags and covers."""
    media_directory = get_settings().media_directory
    _run_import(lambda: scan_directory(path, media_directory=media_directory), language, is_dry_run)


@commands.command()
def import_manifest(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    language: LanguageOption = None,
    is_dry_run: DryRunOption = False,
) -> None:
    """Import the songs listed in FILE, a CSV or XLSX sheet with "file" and "title" columns."""
    _run_import(lambda: read_manifest(file), language, is_dry_run)


def _run_import(
    read_source: Callable[[], ImportSource], language: str | None, is_dry_run: bool
) -> None:
    if shutil.which("ffmpeg") is None:
        _exit_with_error("ffmpeg is not on PATH")
    try:
        source = read_source()
    except InvalidSourceError as error:
        _exit_with_error(str(error))
    with ProgressDisplay(item_count=len(source.items) + len(source.failures)) as display:
        report = import_source(
            source, default_language=language, is_dry_run=is_dry_run, on_progress=display.update
        )
        display.update(report)
    typer.echo(format_summary(report, is_dry_run=is_dry_run))
    if report.failures:
        raise typer.Exit(1)


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Nothing was imported: {message}", err=True)
    raise typer.Exit(1)
