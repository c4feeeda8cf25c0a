"""Writes media so that a kill or a full disk never leaves a partial file at its final path."""

import os
import shutil
import tempfile
import time
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from manjira.config import get_settings
from manjira.media.errors import STORAGE_FULL_ERRNOS, STORAGE_FULL_MESSAGE, InvalidMediaError

STALE_STAGING_AGE_SEC = 24 * 60 * 60


def get_staging_root() -> Path:
    # Inside the media directory, because a rename is atomic only within one file system.
    return get_settings().media_directory / "staging"


@contextmanager
def _describe_full_storage() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        if error.errno in STORAGE_FULL_ERRNOS:
            raise InvalidMediaError(STORAGE_FULL_MESSAGE) from error
        raise


@contextmanager
def stage_files(output_directory: Path) -> Iterator[Path]:
    """Yield an empty directory whose files move to `output_directory` if the block succeeds."""
    with _describe_full_storage(), _create_staging_directory() as staging_name:
        yield Path(staging_name)
        staged_paths = list(Path(staging_name).iterdir())
        for path in staged_paths:
            sync_to_disk(path)
        output_directory.mkdir(parents=True, exist_ok=True)
        for path in staged_paths:
            path.replace(output_directory / path.name)
        sync_to_disk(output_directory)


def _create_staging_directory() -> tempfile.TemporaryDirectory[str]:
    get_staging_root().mkdir(parents=True, exist_ok=True)
    return tempfile.TemporaryDirectory(dir=get_staging_root())


def sync_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def remove_stale_staging_directories() -> None:
    """Delete what killed processes left behind."""
    for directory in get_staging_root().glob("*"):
        if time.time() - directory.stat().st_mtime > STALE_STAGING_AGE_SEC:
            shutil.rmtree(directory, ignore_errors=True)
