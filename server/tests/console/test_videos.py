import pytest

from manjira.catalogue.models import Video
from manjira.catalogue.video_links import InvalidLinkError, VideoLink, parse_video_link
from tests.ingest.support import fetch_one
from tests.support.factories import count_rows, create_test_movie, create_test_song

EMBED_URL = "https://www.youtube.com/embed/abcDEF_12-3"
THUMBNAIL_URL = "https://i.ytimg.com/vi/abcDEF_12-3/hqdefault.jpg"


@pytest.fixture
def movie():
    return create_test_movie()


def add_video(console, movie, link="https://youtu.be/abcDEF_12-3", **values):
    return console.edit(f"/movies/{movie.id}/videos", link=link, title="Trailer", **values)


@pytest.mark.parametrize(
    "link",
    [
        "https://www.youtube.com/watch?v=abcDEF_12-3",
        "https://m.youtube.com/watch?app=desktop&v=abcDEF_12-3&list=PL1",
        "https://music.youtube.com/watch?v=abcDEF_12-3",
        "HTTPS://YOUTU.BE/abcDEF_12-3?si=tracking",
        "https://youtube.com/shorts/abcDEF_12-3?feature=share",
        "https://www.youtube.com/live/abcDEF_12-3",
        "https://www.youtube-nocookie.com/embed/abcDEF_12-3",
    ],
)
def test_youtube_link_becomes_an_embed_url_with_a_thumbnail(link):
    assert parse_video_link(link) == VideoLink(EMBED_URL, THUMBNAIL_URL)


@pytest.mark.parametrize("start_time", ["90", "90s", "1m30s"])
def test_youtube_start_time_is_kept(start_time):
    link = parse_video_link(f"https://youtu.be/abcDEF_12-3?t={start_time}")

    assert link.embed_url == f"{EMBED_URL}?start=90"


@pytest.mark.parametrize(
    "link", ["https://videos.example/embed/1", "https://youtube.com.example/watch?v=abcDEF_12-3"]
)
def test_other_https_link_is_kept(link):
    assert parse_video_link(link) == VideoLink(link, None)


@pytest.mark.parametrize(
    "link",
    [
        "http://youtu.be/abcDEF_12-3",
        "javascript:void(0)",
        "youtu.be/abcDEF_12-3",
        "https://",
        "https://name:secret@videos.example/1",
        "https://www.youtube.com/playlist?list=PL1",
        "https://www.youtube.com/embed/videoseries?list=PL1",
        "https://www.youtube.com/watch?v=short",
        f"https://videos.example/{'a' * 3000}",
    ],
    ids=lambda link: link[:50],
)
def test_unusable_link_is_refused(link):
    with pytest.raises(InvalidLinkError):
        parse_video_link(link)


def test_added_video_is_related_to_the_movies_songs(console, api, movie):
    song = create_test_song(movie_id=movie.id)

    add_video(console, movie)

    [video] = api.get(f"/songs/{song.id}/videos").json()["items"]
    assert (video["embedUrl"], video["thumbnailUrl"]) == (EMBED_URL, THUMBNAIL_URL)


@pytest.mark.parametrize("field_name", ["link", "thumbnail_url"])
def test_http_link_is_explained_and_kept_in_the_form(console, movie, field_name):
    page = add_video(console, movie, **{field_name: "http://videos.example/1"})

    assert "Only links that start with https://" in page.text
    assert page.find_form("link").values[field_name] == "http://videos.example/1"


def test_same_video_is_not_added_twice(console, movie):
    add_video(console, movie)

    page = add_video(console, movie, EMBED_URL)

    assert (page.response.status_code, count_rows(Video)) == (422, 1)


def test_video_can_be_removed(console, movie):
    add_video(console, movie)

    console.post(f"/movies/{movie.id}/videos/{fetch_one(Video).id}/delete")

    assert count_rows(Video) == 0
