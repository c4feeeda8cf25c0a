"""Generates the audio, covers and clips into MEDIA_DIRECTORY, on all cores.

Generation is deterministic and the server stores media by content hash, so nothing that is
already stored is encoded again.
"""

import io
import os
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.seed.covers import COVERS, Cover, render_cover
from dev.seed.synthesis import Piece, read_pieces, write_piece
from dev.seed.videos import CLIPS, store_clip
from manjira.media.artwork import store_artwork
from manjira.media.audio import StoredAudio, store_audio
from manjira.media.paths import Bitrate, get_stream_path


@dataclass(frozen=True)
class SeedMedia:
    recordings: list[StoredAudio]
    artwork_hashes: dict[Cover, str]


def store_media() -> SeedMedia:
    with ThreadPoolExecutor(os.cpu_count()) as executor:
        recordings = list(executor.map(store_piece, read_pieces()))
        audio_paths = [get_stream_path(audio.hash, Bitrate.HIGH) for audio in recordings]
        clip_results = executor.map(store_clip, CLIPS, audio_paths)
        artwork_hashes = dict(zip(COVERS, executor.map(store_cover, COVERS), strict=True))
        # Consuming the results raises any error from the clips.
        list(clip_results)
    return SeedMedia(recordings, artwork_hashes)


def store_piece(piece: Piece) -> StoredAudio:
    with TemporaryDirectory() as directory:
        path = Path(directory) / "piece.wav"
        write_piece(piece, path)
        return store_audio(path)


def store_cover(cover: Cover) -> str:
    buffer = io.BytesIO()
    render_cover(cover).save(buffer, "BMP")
    return store_artwork(buffer.getvalue())
