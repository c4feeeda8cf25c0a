"""Short clips with their thumbnails and embed pages, and the rows that link to them."""

import random
import subprocess
from datetime import timedelta
from pathlib import Path
from string import Template

from dev.seed.catalogue import HIGHLIGHTS, Catalogue, Collection, create_uuid
from dev.seed.covers import parse_cover, render_cover
from dev.seed.data_files import Row, read_table, read_text
from manjira.catalogue.models import Movie, Video
from manjira.config import get_settings

# Both the directory in MEDIA_DIRECTORY and the URL path at which the development API serves it.
VIDEO_DIRECTORY_NAME = "dev-videos"
CLIPS = read_table("videos.tsv")
CLIP_DURATION_SEC = 12
FRAME_RATE = 24
FRAME_WIDTH_PX = 640
FRAME_HEIGHT_PX = 360
# The audio's waveform moves along the bottom edge of the still image.
FILTER_GRAPH = (
    f"[0:v]format=yuv420p,loop=-1:1[still];[1:a]afade=out:st={CLIP_DURATION_SEC - 2}:d=2,"
    f"asplit[audio][meter];[meter]aformat=channel_layouts=mono,showwaves=s={FRAME_WIDTH_PX}x72"
    f":mode=cline:draw=full:rate={FRAME_RATE}:colors=0xfff3d0a0[waveform];"
    "[still][waveform]overlay=y=H-h[video]"
)


def store_clip(clip: Row, audio_path: Path) -> None:
    """Write the clip's .mp4, .jpg and .html, unless they exist."""
    directory = get_settings().media_directory / VIDEO_DIRECTORY_NAME
    page_path = directory / f"{clip['name']}.html"
    if page_path.exists():
        return
    directory.mkdir(parents=True, exist_ok=True)
    thumbnail_path = page_path.with_suffix(".jpg")
    image = render_cover(parse_cover(clip["cover"]), FRAME_WIDTH_PX / FRAME_HEIGHT_PX)
    image.resize((FRAME_WIDTH_PX, FRAME_HEIGHT_PX)).save(thumbnail_path, quality=92)
    subprocess.run(
        [
            *("ffmpeg", "-nostdin", "-v", "error", "-y"),
            *("-framerate", str(FRAME_RATE), "-i", thumbnail_path, "-i", audio_path),
            *("-filter_complex", FILTER_GRAPH, "-map", "[video]", "-map", "[audio]"),
            *("-t", str(CLIP_DURATION_SEC)),
            *("-c:v", "libx264", "-preset", "superfast", "-crf", "28", "-pix_fmt", "yuv420p"),
            *("-c:a", "aac", "-b:a", "64k", "-movflags", "+faststart"),
            page_path.with_suffix(".mp4"),
        ],
        check=True,
    )
    # Written last: the page's existence marks the clip as complete.
    page = Template(read_text("video_page.html")).substitute(name=clip["name"])
    page_path.write_text(page, encoding="utf-8")


def build_videos(catalogue: Catalogue) -> list[Video]:
    rng = random.Random("videos")
    albums = [album for album in catalogue.albums if album.title in HIGHLIGHTS["albumsWithVideos"]]
    collections: list[Collection] = [*catalogue.movies, *albums]
    videos = []
    for collection in collections:
        is_movie = isinstance(collection, Movie)
        title_column = "movie_title" if is_movie else "album_title"
        for index, clip in enumerate(CLIPS):
            url_stem = f"/{VIDEO_DIRECTORY_NAME}/{clip['name']}"
            videos.append(
                Video(
                    id=create_uuid(rng),
                    movie_id=collection.id if is_movie else None,
                    album_id=None if is_movie else collection.id,
                    title=f"{collection.title}: {clip[title_column]}",
                    thumbnail_url=f"{url_stem}.jpg",
                    embed_url=f"{url_stem}.html",
                    added_at=collection.added_at + timedelta(minutes=index),
                )
            )
    return videos
