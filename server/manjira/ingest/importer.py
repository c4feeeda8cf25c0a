"""Imports a directory's or manifest's items: media on every core, rows in batches."""

import os
import time
from collections import Counter, deque
from collections.abc import Callable, Generator, Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import closing
from dataclasses import dataclass, field

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from manjira.database import open_reader, open_transaction
from manjira.ingest.errors import InvalidItemError
from manjira.ingest.media_loader import FileState, MediaLoader
from manjira.ingest.models import ImportOutcome, SourceFile
from manjira.ingest.preparation import PreparedSong, prepare_song
from manjira.ingest.sources import ImportSource, ItemMessage, SourceItem
from manjira.ingest.writer import SongWriter
from manjira.sql_filters import build_any_filter

BATCH_SIZE = 1000
# A batch grows up to this size to include the rest of an album.
MAX_BATCH_SIZE = 2000
# While audio is being encoded, finished songs are committed this often.
COMMIT_INTERVAL_SEC = 2
# One unknown deity or damaged cover would otherwise be reported for thousands of songs.
MAX_WARNING_REPEAT_COUNT = 5


@dataclass
class ImportReport:
    outcome_counts: Counter[ImportOutcome] = field(default_factory=Counter)
    failures: list[ItemMessage] = field(default_factory=list)
    warnings: list[ItemMessage] = field(default_factory=list)


def import_source(
    source: ImportSource,
    *,
    default_language: str | None = None,
    is_dry_run: bool = False,
    on_progress: Callable[[ImportReport], None] = lambda report: None,
) -> ImportReport:
    """Import every item that is valid. `on_progress` is called whenever the report grows."""
    report = ImportReport(failures=list(source.failures), warnings=list(source.warnings))
    known_files = _fetch_known_files(source.items)
    media_loader = MediaLoader(known_files, is_dry_run=is_dry_run)
    writer = SongWriter()
    batch: list[PreparedSong] = []
    warning_counts = Counter[str]()

    def write_batch() -> None:
        with open_transaction() as db:
            results = writer.write_songs(db, batch)
            _record_files(db, batch, known_files)
            if is_dry_run:
                db.rollback()
        batch.clear()
        for result in results:
            report.outcome_counts[result.outcome] += 1
            for text in result.warnings:
                warning_counts[text] += 1
                if warning_counts[text] <= MAX_WARNING_REPEAT_COUNT:
                    report.warnings.append(ItemMessage(result.label, text))
        on_progress(report)

    commit_deadline = time.monotonic() + COMMIT_INTERVAL_SEC
    with closing(_submit_items(source.items, media_loader, default_language)) as submissions:
        for item, future in submissions:
            is_due = len(batch) >= BATCH_SIZE or time.monotonic() >= commit_deadline
            if batch and is_due and not _continues_known_album(batch, item, future, known_files):
                write_batch()
                commit_deadline = time.monotonic() + COMMIT_INTERVAL_SEC
            try:
                batch.append(future.result())
            except InvalidItemError as error:
                report.failures.append(ItemMessage(item.label, str(error)))
                on_progress(report)
    if batch:
        write_batch()
    return report


def _continues_known_album(
    batch: Sequence[PreparedSong],
    item: SourceItem,
    future: Future[PreparedSong],
    known_files: dict[str, FileState],
) -> bool:
    """A retitled album is recognised only when all of its songs are in one batch."""
    album_title = batch[-1].values.get("album")
    if not album_title or str(item.audio_path) not in known_files or len(batch) >= MAX_BATCH_SIZE:
        return False
    return future.exception() is None and future.result().values.get("album") == album_title


def _submit_items(
    items: Sequence[SourceItem], media_loader: MediaLoader, default_language: str | None
) -> Generator[tuple[SourceItem, Future[PreparedSong]], None, None]:
    """Yield futures in source order, with a bounded number of items running ahead."""
    executor = ThreadPoolExecutor(max_workers=os.cpu_count())
    pending: deque[tuple[SourceItem, Future[PreparedSong]]] = deque()
    try:
        for item in items:
            future = executor.submit(prepare_song, item, media_loader, default_language)
            pending.append((item, future))
            if len(pending) > BATCH_SIZE:
                yield pending.popleft()
        yield from pending
    finally:
        executor.shutdown(cancel_futures=True)


def _fetch_known_files(items: Sequence[SourceItem]) -> dict[str, FileState]:
    columns = [getattr(SourceFile, name) for name in FileState._fields]
    is_requested = build_any_filter(SourceFile.path, (str(item.audio_path) for item in items))
    with open_reader() as db:
        rows = db.execute(select(SourceFile.path, *columns).where(is_requested))
        return {path: FileState(*values) for path, *values in rows}


def _record_files(
    db: Session, songs: Sequence[PreparedSong], known_files: dict[str, FileState]
) -> None:
    states_by_path = {str(song.item.audio_path): song.file_state for song in songs}
    rows = [
        {"path": path, **state._asdict()}
        for path, state in states_by_path.items()
        if known_files.get(path) != state
    ]
    if rows:
        statement = insert(SourceFile)
        new_values = {name: statement.excluded[name] for name in FileState._fields}
        db.execute(statement.on_conflict_do_update(index_elements=["path"], set_=new_values), rows)
