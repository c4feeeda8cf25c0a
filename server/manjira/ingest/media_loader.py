"""Reads, hashes and stores one import's files, each at most once however many items share it."""

import hashlib
import threading
from collections.abc import Callable, Hashable, Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Generic, NamedTuple, TypeVar

from manjira.ingest.errors import InvalidItemError
from manjira.ingest.tags import read_tags
from manjira.media.artwork import check_image_size, probe_artwork, store_artwork
from manjira.media.audio import ProgressCallback, StoredAudio, encode_audio, probe_audio
from manjira.media.errors import InvalidMediaError

_LOCK_COUNT = 1024

Value = TypeVar("Value")


class FileState(NamedTuple):
    """The columns of a `SourceFile` other than its path."""

    size_bytes: int
    modified_ns: int
    audio_hash: str
    duration_sec: int


@dataclass(frozen=True, slots=True)
class LoadedTags:
    values: dict[str, str]
    header_duration_sec: float
    cover_hash: str | None
    cover_error: str | None


class _Memo(Generic[Value]):
    """Computes each key's value or error once. Other threads that need the key wait for it."""

    def __init__(self) -> None:
        self._values: dict[Hashable, Value] = {}
        self._errors: dict[Hashable, str] = {}
        self._locks = [threading.Lock() for _ in range(_LOCK_COUNT)]

    def get_value(self, key: Hashable, compute_value: Callable[[], Value]) -> Value:
        with self._locks[hash(key) % _LOCK_COUNT]:
            if key not in self._values and key not in self._errors:
                try:
                    self._values[key] = compute_value()
                except (InvalidItemError, InvalidMediaError) as error:
                    self._errors[key] = str(error)
        if key in self._errors:
            raise InvalidItemError(self._errors[key])
        return self._values[key]


class MediaLoader:
    """Thread-safe. In a dry run it validates and hashes files but stores nothing."""

    def __init__(
        self,
        known_files: Mapping[str, FileState],
        *,
        is_dry_run: bool = False,
        on_encoding_progress: ProgressCallback | None = None,
    ) -> None:
        self._known_files = known_files
        self._is_dry_run = is_dry_run
        self._on_encoding_progress = on_encoding_progress
        self._tags_by_path = _Memo[LoadedTags]()
        self._states_by_path = _Memo[FileState]()
        self._probes_by_file_digest = _Memo[StoredAudio]()
        self._audio_by_hash = _Memo[StoredAudio]()
        self._artwork_by_path = _Memo[str]()
        self._artwork_by_digest = _Memo[str]()

    def load_tags(self, path: Path) -> LoadedTags:
        return self._tags_by_path.get_value(path, lambda: self._read_tags(path))

    def load_audio(self, path: Path) -> FileState:
        return self._states_by_path.get_value(path, lambda: self._store_audio(path))

    def load_artwork(self, path: Path) -> str:
        def read_image() -> str:
            check_image_size(path.stat().st_size)
            return self._store_artwork(path.read_bytes())

        return self._artwork_by_path.get_value(path, read_image)

    def _read_tags(self, path: Path) -> LoadedTags:
        tags = read_tags(path)
        cover_hash = cover_error = None
        if tags.cover_bytes:
            try:
                cover_hash = self._store_artwork(tags.cover_bytes)
            except InvalidItemError as error:
                cover_error = str(error)
        return LoadedTags(tags.values, tags.header_duration_sec, cover_hash, cover_error)

    def _store_artwork(self, image_bytes: bytes) -> str:
        process_image = probe_artwork if self._is_dry_run else store_artwork
        digest = hashlib.sha256(image_bytes).digest()
        return self._artwork_by_digest.get_value(digest, lambda: process_image(image_bytes))

    def _store_audio(self, path: Path) -> FileState:
        file_status = path.stat()
        signature = (file_status.st_size, file_status.st_mtime_ns)
        known = self._known_files.get(str(path))
        if known and (known.size_bytes, known.modified_ns) == signature:
            audio = StoredAudio(known.audio_hash, known.duration_sec)
        else:
            # Starting ffmpeg costs more than hashing the file, so identical copies share a probe.
            with path.open("rb") as file:
                digest = hashlib.file_digest(file, "sha256").digest()
            audio = self._probes_by_file_digest.get_value(digest, lambda: probe_audio(path))
        if not self._is_dry_run:
            audio = self._audio_by_hash.get_value(
                audio.hash, lambda: encode_audio(path, audio, self._on_encoding_progress)
            )
        return FileState(*signature, audio.hash, audio.duration_sec)
