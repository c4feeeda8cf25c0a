"""Decides which existing song, if any, each prepared song is."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from manjira.catalogue.models import Song
from manjira.ingest.catalogue_values import lock_items
from manjira.ingest.imported_files import ImportedFileIndex
from manjira.ingest.models import ImportedSong
from manjira.ingest.preparation import PreparedSong
from manjira.sql_filters import build_any_filter


def get_source_path(song: PreparedSong) -> str | None:
    """Only directory imports identify by path: a manifest may use one file for many songs."""
    return str(song.item.audio_path) if song.item.album_directory else None


@dataclass(frozen=True, slots=True)
class MatchedSong:
    """A prepared song with its catalogue row and identity. A new song's row has only an id."""

    prepared: PreparedSong
    song: Song
    record: ImportedSong
    is_new: bool


class SongMatcher:
    """Spans one import, so that no two of its items resolve to the same song."""

    def __init__(self) -> None:
        self._labels_by_content: dict[tuple[str, str], str] = {}
        self._claimed_song_ids: set[UUID] = set()

    def find_earlier_copy(self, song: PreparedSong) -> str | None:
        """Register `song`, and return the label of an earlier item with the same identity."""
        content = (song.name_key, song.file_state.audio_hash)
        first_label = self._labels_by_content.setdefault(content, song.item.label)
        is_copy = first_label != song.item.label and song.item.external_id is None
        return first_label if is_copy else None

    def match_songs(self, db: Session, songs: Sequence[PreparedSong]) -> list[MatchedSong]:
        records = self._find_records(db, songs)
        unmatched = [song for song, record in zip(songs, records, strict=True) if record is None]
        imported_files = ImportedFileIndex(db, unmatched)
        records = [
            record or self._claim_first(imported_files.find_records(song))
            for song, record in zip(songs, records, strict=True)
        ]
        rows_by_id = lock_items(db, Song, (record.song_id for record in records if record))
        matches = []
        for song, record in zip(songs, records, strict=True):
            if record:
                matches.append(MatchedSong(song, rows_by_id[record.song_id], record, is_new=False))
            else:
                row = Song(id=uuid4(), edited_fields=[])
                self._claimed_song_ids.add(row.id)
                matches.append(MatchedSong(song, row, ImportedSong(song_id=row.id), is_new=True))
        return matches

    def _find_records(
        self, db: Session, songs: Sequence[PreparedSong]
    ) -> list[ImportedSong | None]:
        statement = select(ImportedSong).where(
            or_(
                build_any_filter(ImportedSong.external_id, [s.item.external_id for s in songs]),
                build_any_filter(ImportedSong.name_key, [s.name_key for s in songs]),
                build_any_filter(ImportedSong.source_path, [get_source_path(s) for s in songs]),
            )
        )
        by_external_id = {}
        by_content = defaultdict(list)
        by_path = defaultdict(list)
        order = (ImportedSong.external_id.nulls_first(), ImportedSong.song_id)
        for record in db.scalars(statement.order_by(*order)):
            by_external_id[record.external_id] = record
            by_content[record.name_key, record.audio_hash].append(record)
            by_path[record.source_path].append(record)

        records: list[ImportedSong | None] = []
        for song in songs:
            external_id, audio_hash = song.item.external_id, song.file_state.audio_hash
            candidates = by_content[song.name_key, audio_hash]
            if external_id is not None and external_id in by_external_id:
                self._claimed_song_ids.add(by_external_id[external_id].song_id)
                records.append(by_external_id[external_id])
                continue
            if external_id is not None:
                # A manifest that gains an id column keeps the songs that it imported without one.
                candidates = [record for record in candidates if record.external_id is None]
            elif source_path := get_source_path(song):
                # A file whose audio and titles have both changed is another song at a reused path.
                candidates = candidates + [
                    record
                    for record in by_path[source_path]
                    if record.audio_hash == audio_hash or record.name_key == song.name_key
                ]
            records.append(self._claim_first(candidates))
        return records

    def _claim_first(self, candidates: list[ImportedSong]) -> ImportedSong | None:
        for record in candidates:
            if record.song_id not in self._claimed_song_ids:
                self._claimed_song_ids.add(record.song_id)
                return record
        return None
