"""Recognises a file that a directory import has read, by its size, modification time and audio.

An untagged file takes its titles from its path, so they differ after a move, and in a manifest
that names no album.
"""

from collections import defaultdict
from collections.abc import Sequence
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from manjira.catalogue.models import Song
from manjira.ingest.fields import fold_name
from manjira.ingest.models import ImportedSong, SourceFile
from manjira.ingest.preparation import PreparedSong
from manjira.sql_filters import build_any_filter

_Signature = tuple[int, int, str]


class ImportedFileIndex:
    def __init__(self, db: Session, songs: Sequence[PreparedSong]) -> None:
        self._moved_records = defaultdict[_Signature, list[ImportedSong]](list)
        self._present_records = defaultdict[tuple[str, str, str], list[ImportedSong]](list)
        states = [song.file_state for song in songs]
        rows = db.execute(
            select(ImportedSong, Song.title, SourceFile)
            .join(Song, Song.id == ImportedSong.song_id)
            .join(SourceFile, SourceFile.path == ImportedSong.source_path)
            .where(
                build_any_filter(SourceFile.modified_ns, [each.modified_ns for each in states]),
                build_any_filter(ImportedSong.audio_hash, [each.audio_hash for each in states]),
            )
            .order_by(ImportedSong.song_id)
        )
        for record, title, file in rows:
            if not Path(file.path).exists():
                signature = (file.size_bytes, file.modified_ns, record.audio_hash)
                self._moved_records[signature].append(record)
            elif record.external_id is None:
                self._present_records[file.path, fold_name(title), record.audio_hash].append(record)

    def find_records(self, song: PreparedSong) -> list[ImportedSong]:
        state = song.file_state
        if song.item.album_directory:
            return self._moved_records[state.size_bytes, state.modified_ns, state.audio_hash]
        if "album" in song.values:
            return []
        title = fold_name(song.values["title"])
        return self._present_records[str(song.item.audio_path), title, state.audio_hash]
