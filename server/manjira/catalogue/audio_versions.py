"""Replacement of a song's audio without changing the bytes behind any stream URL."""

from uuid import UUID

from sqlalchemy.orm import Session

from manjira.catalogue.models import ReplacedAudio, Song


def replace_song_audio(db: Session, song_id: UUID, audio_hash: str, duration_sec: int) -> None:
    song = db.get_one(Song, song_id, with_for_update={"key_share": True}, populate_existing=True)
    if song.audio_hash == audio_hash:
        return
    db.add(
        ReplacedAudio(song_id=song.id, audio_version=song.audio_version, audio_hash=song.audio_hash)
    )
    song.audio_hash = audio_hash
    song.audio_version += 1
    song.duration_sec = duration_sec
    db.flush()
