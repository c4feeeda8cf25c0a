"""Parsing of the video links that operators paste. No link is ever fetched."""

import re
from dataclasses import dataclass

from pydantic import HttpUrl, ValidationError

_YOUTUBE_HOST = re.compile(
    r"(?:(?:www|m|music)\.)?(?:youtube\.com|youtube-nocookie\.com|youtu\.be)"
)
_YOUTUBE_PATH = re.compile(r"(?:/(?:embed|shorts|live|v))?/([^/]+)/?")
# "videoseries" has the shape of a video id, but names a playlist.
_YOUTUBE_VIDEO_ID = re.compile(r"(?!videoseries)[A-Za-z0-9_-]{11}")
_START_TIME = re.compile(r"(?:(\d{1,2})h)?(?:(\d{1,4})m)?(?:(\d{1,6})s?)?", re.ASCII)


class InvalidLinkError(ValueError):
    """Operators read the message."""


@dataclass(frozen=True)
class VideoLink:
    embed_url: str
    thumbnail_url: str | None


def parse_https_url(text: str) -> HttpUrl:
    """Parse `text` as a browser would, so that the stored URL means the same to the app."""
    try:
        url = HttpUrl(text)
    except ValidationError as error:
        raise InvalidLinkError("Paste a full link that starts with https://.") from error
    if url.scheme != "https":
        raise InvalidLinkError("Only links that start with https:// can be used.")
    if url.username or url.password:
        raise InvalidLinkError("Links with a user name or password can't be used.")
    return url


def parse_video_link(text: str) -> VideoLink:
    """Turn a YouTube link into its embed URL, and take any other https link as one."""
    url = parse_https_url(text)
    if not _YOUTUBE_HOST.fullmatch(url.host or ""):
        return VideoLink(str(url), None)

    parameters = dict(url.query_params())
    path_match = _YOUTUBE_PATH.fullmatch(url.path or "")
    video_id = parameters.get("v") or (path_match[1] if path_match else "")
    if not _YOUTUBE_VIDEO_ID.fullmatch(video_id):
        raise InvalidLinkError("This YouTube link isn't for one video. Copy the video's own link.")
    start_sec = _parse_start_sec(parameters.get("t") or parameters.get("start") or "")
    query = f"?start={start_sec}" if start_sec else ""
    return VideoLink(
        f"https://www.youtube.com/embed/{video_id}{query}",
        f"https://i.ytimg.com/vi/{video_id}/hqdefault.jpg",
    )


def _parse_start_sec(text: str) -> int:
    match = _START_TIME.fullmatch(text)
    hours, minutes, seconds = map(int, match.groups("0")) if match else (0, 0, 0)
    return hours * 3600 + minutes * 60 + seconds
