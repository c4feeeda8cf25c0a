"""The layout of MEDIA_DIRECTORY. Files are addressed by content hash and never change."""

from enum import IntEnum, StrEnum
from pathlib import Path

from manjira.config import get_settings


class Bitrate(IntEnum):
    LOW = 64
    HIGH = 128


class ArtworkSize(StrEnum):
    LIST = "list"
    CARD = "card"
    PLAYER = "player"


ARTWORK_PIXELS = {ArtworkSize.LIST: 160, ArtworkSize.CARD: 480, ArtworkSize.PLAYER: 960}


def get_audio_directory(audio_hash: str) -> Path:
    return get_stream_path(audio_hash, Bitrate.HIGH).parent


def get_stream_path(audio_hash: str, bitrate: Bitrate) -> Path:
    return get_settings().media_directory / get_relative_stream_path(audio_hash, bitrate)


def get_relative_stream_path(audio_hash: str, bitrate: Bitrate) -> str:
    return f"audio/{audio_hash[:2]}/{audio_hash}/{bitrate.value}.mp3"


def get_artwork_directory(artwork_hash: str) -> Path:
    return get_settings().media_directory.joinpath("artwork", artwork_hash[:2], artwork_hash)


def get_artwork_path(artwork_hash: str, size: ArtworkSize) -> Path:
    return get_artwork_directory(artwork_hash) / f"{size.value}.webp"
