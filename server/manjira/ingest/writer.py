"""Writes prepared songs to the catalogue in batches. Every kind of import ends here."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, insert, select
from sqlalchemy.orm import Session

from manjira.catalogue.audio_versions import replace_song_audio
from manjira.catalogue.models import Deity, Song
from manjira.ingest.catalogue_values import apply_values
from manjira.ingest.fields import fold_name
from manjira.ingest.grouping import IMPORTED_ALBUMS, IMPORTED_MOVIES, CollectionResolver
from manjira.ingest.identity import MatchedSong, SongMatcher, get_source_path
from manjira.ingest.models import ImportOutcome
from manjira.ingest.preparation import PreparedSong
from manjira.search.indexing import reindex_songs
from manjira.search.sort_keys import build_sort_key

AUDIO_COLUMN_NAME = "audio_hash"

_WRITE_LOCK_NAME = "manjira.ingest.writer"
_SONG_COLUMNS_BY_FIELD = {
    "title": "title",
    "native_title": "native_title",
    "singer": "singer",
    "language": "language",
    "disc": "disc_number",
    "track": "track_number",
    "lyrics": "lyrics",
}
_IMPORTED_COLUMN_NAMES = (
    *_SONG_COLUMNS_BY_FIELD.values(),
    *("album_id", "movie_id", "deity_id", "artwork_hash"),
)


@dataclass(frozen=True, slots=True)
class WriteResult:
    label: str
    outcome: ImportOutcome
    song_id: UUID | None
    warnings: list[str]


class SongWriter:
    """Spans one import. Each batch may use its own transaction."""

    def __init__(self, *, overwrites_collections: bool = True) -> None:
        self._matcher = SongMatcher()
        self._resolvers = [
            CollectionResolver(kind, overwrites_values=overwrites_collections)
            for kind in (IMPORTED_ALBUMS, IMPORTED_MOVIES)
        ]

    def write_songs(self, db: Session, songs: Sequence[PreparedSong]) -> list[WriteResult]:
        # Concurrent imports take turns, so each sees the songs and albums that the others added.
        db.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(_WRITE_LOCK_NAME, 0))))
        results = []
        distinct_songs = []
        for song in songs:
            if first_label := self._matcher.find_earlier_copy(song):
                warning = f"skipped: same album, title and audio as {first_label}"
                results.append(
                    WriteResult(song.item.label, ImportOutcome.DUPLICATE, None, [warning])
                )
            else:
                distinct_songs.append(song)
        return results + self._write_matches(db, self._matcher.match_songs(db, distinct_songs))

    def _write_matches(self, db: Session, matches: list[MatchedSong]) -> list[WriteResult]:
        deity_ids_by_name = _fetch_deity_ids_by_name(db)
        collection_ids = {
            resolver.kind.column_name: resolver.resolve_collections(db, matches)
            for resolver in self._resolvers
        }
        affected_ids: dict[str, set[UUID | None]] = {name: set() for name in collection_ids}
        new_rows = []
        changed_song_ids = []
        results = []
        for match in matches:
            song = match.song
            warnings = list(match.prepared.warnings)
            values = _build_song_values(match.prepared, deity_ids_by_name, warnings)
            for column_name, ids_by_song_id in collection_ids.items():
                if song.id in ids_by_song_id:
                    values[column_name] = ids_by_song_id[song.id]
                affected_ids[column_name] |= {
                    getattr(song, column_name),
                    ids_by_song_id.get(song.id),
                }
            if match.is_new:
                new_rows.append(_build_new_row(match, values))
                outcome = ImportOutcome.ADDED
            else:
                if _has_new_identity(match):
                    warnings.append(
                        f'id "{match.record.external_id}" was the song "{song.title}", whose title '
                        "and audio this row replaces; ids must be unique across all manifests"
                    )
                outcome = _update_song(db, match, values)
            _update_identity(match)
            if outcome is not ImportOutcome.UNCHANGED:
                changed_song_ids.append(song.id)
            results.append(WriteResult(match.prepared.item.label, outcome, song.id, warnings))

        if new_rows:
            # A plain INSERT is much faster than the unit of work, which fetches generated columns.
            db.connection().execute(insert(Song), new_rows)
        db.add_all(match.record for match in matches)
        db.flush()
        if changed_song_ids:
            reindex_songs(db, changed_song_ids)
            for resolver in self._resolvers:
                resolver.refresh_collections(db, affected_ids[resolver.kind.column_name])
        return results


def _build_new_row(match: MatchedSong, values: dict[str, object]) -> dict[str, object]:
    audio = match.prepared.file_state
    return {
        **dict.fromkeys(_IMPORTED_COLUMN_NAMES),
        **values,
        "id": match.song.id,
        "sort_key": build_sort_key(match.prepared.values["title"]),
        "audio_hash": audio.audio_hash,
        "duration_sec": audio.duration_sec,
    }


def _update_song(db: Session, match: MatchedSong, values: dict[str, object]) -> ImportOutcome:
    song, audio = match.song, match.prepared.file_state
    has_new_audio = (
        song.audio_hash != audio.audio_hash and AUDIO_COLUMN_NAME not in song.edited_fields
    )
    if has_new_audio:
        replace_song_audio(db, song.id, audio.audio_hash, audio.duration_sec)
    has_new_values = apply_values(song, values)
    return ImportOutcome.UPDATED if has_new_audio or has_new_values else ImportOutcome.UNCHANGED


def _has_new_identity(match: MatchedSong) -> bool:
    """Only a manifest id matches a song whose titles and audio have both changed."""
    record, prepared = match.record, match.prepared
    return (
        record.name_key != prepared.name_key and record.audio_hash != prepared.file_state.audio_hash
    )


def _update_identity(match: MatchedSong) -> None:
    record, prepared = match.record, match.prepared
    record.name_key, record.audio_hash = prepared.name_key, prepared.file_state.audio_hash
    record.external_id = prepared.item.external_id or record.external_id
    record.source_path = get_source_path(prepared) or record.source_path


def _build_song_values(
    song: PreparedSong, deity_ids_by_name: dict[str, UUID], warnings: list[str]
) -> dict[str, object]:
    values = {
        column_name: song.values[field_name]
        for field_name, column_name in _SONG_COLUMNS_BY_FIELD.items()
        if field_name in song.values
    }
    if song.artwork_hash:
        values["artwork_hash"] = song.artwork_hash
    deity_name = song.values.get("deity")
    if deity_id := song.item.reference_ids.get("deity") or deity_ids_by_name.get(
        fold_name(deity_name or "")
    ):
        values["deity_id"] = deity_id
    elif deity_name:
        warnings.append(
            f'deity "{deity_name}" is not in the deity list and is ignored; '
            "add it in the console and import again"
        )
    elif "deity" in song.values:
        values["deity_id"] = None
    return values


def _fetch_deity_ids_by_name(db: Session) -> dict[str, UUID]:
    deities = db.scalars(select(Deity).order_by(Deity.name)).all()
    ids_by_alternative_name = {
        fold_name(name): deity.id
        for deity in deities
        for name in (deity.native_name, *deity.alternative_names)
        if name
    }
    return ids_by_alternative_name | {fold_name(deity.name): deity.id for deity in deities}
