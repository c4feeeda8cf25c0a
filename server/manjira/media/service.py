from uuid import UUID

from sqlalchemy import bindparam

from manjira.accounts.dependencies import SELECT_SESSION, Listener
from manjira.catalogue.models import ReplacedAudio, Song, SongStatus
from manjira.database import open_reader
from manjira.errors import GoneError, NotFoundError

_SELECT_AUDIO = SELECT_SESSION.add_columns(
    Song.status, Song.audio_version, Song.audio_hash
).outerjoin(Song, Song.id == bindparam("song_id"))


def get_playable_audio_hash(listener: Listener, song_id: UUID, audio_version: int | None) -> str:
    """Return the hash of the given version of a song's audio, or of the current one for None."""
    song = listener.fetch_session_row(_SELECT_AUDIO, song_id=song_id)
    if song.status is None:
        raise NotFoundError("Song", song_id)
    if song.status is SongStatus.WITHDRAWN:
        raise GoneError("song_withdrawn", f"Song {song_id} has been withdrawn")
    if audio_version in (None, song.audio_version):
        return str(song.audio_hash)

    with open_reader() as db:
        replaced_audio = db.get(ReplacedAudio, (song_id, audio_version))
    if replaced_audio is None:
        raise NotFoundError(f"Audio version {audio_version} of song", song_id)
    return replaced_audio.audio_hash
