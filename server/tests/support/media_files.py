"""Tiny real audio files and images."""

import io
import subprocess
import tempfile
from functools import cache
from pathlib import Path

from mutagen.easyid3 import EasyID3
from PIL import Image


def generate_audio(path, *output_arguments, source="sine=frequency=440:duration=1"):
    """Encode an ffmpeg lavfi `source` in the format that `path`'s extension names."""
    path.parent.mkdir(parents=True, exist_ok=True)
    command = ["ffmpeg", "-nostdin", "-v", "error", "-y", "-f", "lavfi", "-i", source]
    subprocess.run([*command, *output_arguments, f"file:{path}"], check=True)
    return path


@cache
def build_mp3_bytes(frequency_hz=440, duration_sec=1):
    with tempfile.TemporaryDirectory() as directory:
        source = f"sine=frequency={frequency_hz}:duration={duration_sec}"
        path = generate_audio(Path(directory, "tone.mp3"), "-id3v2_version", "0", source=source)
        return path.read_bytes()


def write_audio(path, *, frequency_hz=440, duration_sec=1, **tags):
    """Write an MP3 tone. `tags` are EasyID3 keys: title, artist, album, date, language..."""
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(build_mp3_bytes(frequency_hz, duration_sec))
    if tags:
        id3_tags = EasyID3()
        id3_tags.update(tags)
        id3_tags.save(path)
    return path


def build_image_bytes(color="orange", size=(32, 32), image_format="JPEG", mode="RGB", **options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()
