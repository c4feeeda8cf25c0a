from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from manjira.catalogue.models import ReplacedAudio, Song, SongStatus
from manjira.errors import GoneError, NotFoundError

_SELECT_AUDIO = select(Song.status, Song.audio_version, Song.audio_hash).where(
    Song.id == bindparam("song_id")
)


def get_playable_audio_hash(db: Session, song_id: UUID, audio_version: int | None) -> str:
    """Return the hash of the given version of a song's audio, or of the current one for None."""
    song = db.connection().execute(_SELECT_AUDIO, {"song_id": song_id}).first()
    if song is None:
        raise NotFoundError("Song", song_id)
    status, current_version, current_hash = song
    if status is SongStatus.WITHDRAWN:
        raise GoneError("song_withdrawn", f"Song {song_id} has been withdrawn")
    if audio_version in (None, current_version):
        return current_hash

    replaced_audio = db.get(ReplacedAudio, (song_id, audio_version))
    if replaced_audio is None:
        raise NotFoundError(f"Audio version {audio_version} of song", song_id)
    return replaced_audio.audio_hash
