"""Lists the audio files under a directory as import items."""

import os
import re
from collections.abc import Iterator
from pathlib import Path

from manjira.ingest.errors import InvalidSourceError
from manjira.ingest.file_finder import FileFinder
from manjira.ingest.file_names import MAX_TWO_DIGIT_TRACK, parse_file_stem, split_disc_number
from manjira.ingest.sources import MAX_ITEM_COUNT, ImportSource, ItemMessage, SourceItem
from manjira.ingest.tags import AUDIO_EXTENSIONS

_SYSTEM_DIRECTORY_NAMES = {"__MACOSX", "@eaDir", "$RECYCLE.BIN", "System Volume Information"}
_UNSUPPORTED_AUDIO_EXTENSIONS = {".aac", ".aif", ".aiff", ".amr", ".ape", ".m4b", ".mp4", ".wma"}
_FIRST_TRACK_PREFIX = re.compile(r"0*1\D")


def scan_directory(root_directory: Path, *, media_directory: Path) -> ImportSource:
    """List audio files recursively, leaving out the server's own `media_directory`."""
    root_directory = root_directory.resolve()
    source = ImportSource()
    file_finder = FileFinder()
    for directory, names in _walk(root_directory, media_directory, source):
        audio_paths = []
        for path in (directory / name for name in names):
            label = _build_label(path, root_directory)
            if path.suffix.lower() in _UNSUPPORTED_AUDIO_EXTENSIONS:
                source.warnings.append(ItemMessage(label, "skipped: unsupported format"))
            elif path.suffix.lower() not in AUDIO_EXTENSIONS:
                continue
            elif _escape_path(path) != str(path):
                source.failures.append(ItemMessage(label, "the path is not UTF-8; rename it"))
            elif not path.is_file():
                source.failures.append(ItemMessage(label, "the link's target is not a file"))
            else:
                audio_paths.append(path)
        source.items += _build_items(directory, audio_paths, root_directory, file_finder)
        if len(source.items) > MAX_ITEM_COUNT:
            raise InvalidSourceError(
                f"the directory has more than {MAX_ITEM_COUNT:,} audio files; "
                "import its subdirectories separately"
            )
    if not source.items and not source.failures:
        raise InvalidSourceError("the directory has no MP3, M4A, FLAC, Ogg or WAV files")
    return source


def _walk(
    root_directory: Path, media_directory: Path, source: ImportSource
) -> Iterator[tuple[Path, list[str]]]:
    def record_error(error: OSError) -> None:
        label = _build_label(Path(error.filename), root_directory)
        source.failures.append(ItemMessage(label, f"cannot list the directory: {error.strerror}"))

    # Symbolic links are followed, so they can form a cycle.
    visited_directories = {media_directory.resolve()}
    walk = os.walk(root_directory, onerror=record_error, followlinks=True)
    for directory_name, subdirectory_names, file_names in walk:
        directory = Path(directory_name)
        if directory.resolve() in visited_directories:
            subdirectory_names.clear()
            continue
        visited_directories.add(directory.resolve())
        subdirectory_names[:] = sorted(filter(_is_visible, subdirectory_names))
        yield directory, sorted(filter(_is_visible, file_names))


def _is_visible(name: str) -> bool:
    return not name.startswith(".") and name not in _SYSTEM_DIRECTORY_NAMES


def _build_items(
    directory: Path, audio_paths: list[Path], root_directory: Path, file_finder: FileFinder
) -> Iterator[SourceItem]:
    name_without_disc, disc = split_disc_number(directory.name)
    album_directory = directory.parent / name_without_disc
    directory_values = {"disc": disc} if disc else {}
    if root_directory in album_directory.parents:
        directory_values["album"] = album_directory.name
    cover_path = file_finder.find_cover_file(album_directory) or file_finder.find_cover_file(
        directory
    )
    is_numbered = any(_FIRST_TRACK_PREFIX.match(path.name) for path in audio_paths)
    max_track_number = max(MAX_TWO_DIGIT_TRACK, len(audio_paths)) if is_numbered else 0
    for path in audio_paths:
        yield SourceItem(
            label=_build_label(path, root_directory),
            audio_path=path,
            fallback_values=directory_values
            | parse_file_stem(path.stem, max_track_number=max_track_number),
            lyrics_path=file_finder.find_lyrics_file(path),
            album_directory=album_directory,
            album_cover_path=cover_path,
        )


def _build_label(path: Path, root_directory: Path) -> str:
    return _escape_path(path.relative_to(root_directory))


def _escape_path(path: Path) -> str:
    return os.fsencode(path).decode(errors="backslashreplace")
