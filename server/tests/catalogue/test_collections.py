from uuid import uuid4

import pytest

from manjira.catalogue.models import SongStatus
from tests.support.factories import create_test_album, create_test_movie, create_test_song
from tests.support.pages import list_all_titles, list_titles


@pytest.fixture(params=["album", "movie"])
def noun(request):
    return request.param


def create_collection(noun, title="Collection", songs=({},), **columns):
    create = {"album": create_test_album, "movie": create_test_movie}[noun]
    collection = create(title, **columns)
    for song_columns in songs:
        create_test_song(**{f"{noun}_id": collection.id}, **song_columns)
    return collection


def test_a_to_z_interleaves_scripts_across_pages(api, noun):
    for title in ["Shiv Stuti", "भजन माला", "aarti sangrah", "முருகன்", "Gita Saar"]:
        create_collection(noun, title)

    titles = list_all_titles(api, f"/{noun}s", limit=2)

    assert titles == ["aarti sangrah", "भजन माला", "Gita Saar", "முருகன்", "Shiv Stuti"]


def test_added_sort_lists_newest_first(api, noun):
    create_collection(noun, "A older")
    create_collection(noun, "B newer")

    assert list_titles(api, f"/{noun}s", sort="added") == ["B newer", "A older"]


def test_collections_filter_by_language(api, noun):
    create_collection(noun, "Hindi", language="hi")
    create_collection(noun, "Tamil", language="ta")

    assert list_titles(api, f"/{noun}s", lang="ta") == ["Tamil"]


def test_collection_without_an_active_song_is_not_listed(api, noun):
    create_collection(noun, songs=[{"status": SongStatus.WITHDRAWN}])

    assert list_titles(api, f"/{noun}s") == []


def test_collection_is_readable_by_id(api, noun):
    collection = create_collection(noun, year=2018, like_count=3)

    body = api.get(f"/{noun}s/{collection.id}").json()

    assert (body["year"], body["likeCount"]) == (2018, 3)


def test_songs_are_ordered_by_disc_then_track_across_pages(api, noun):
    collection = create_collection(
        noun,
        songs=[
            {"title": "2-1", "disc_number": 2, "track_number": 1},
            {"title": "1-none"},
            {"title": "1-10", "disc_number": 1, "track_number": 10},
            {"title": "1-2", "track_number": 2},
        ],
    )

    titles = list_all_titles(api, f"/{noun}s/{collection.id}/songs", limit=1)

    assert titles == ["1-2", "1-10", "1-none", "2-1"]


def test_songs_include_withdrawn_ones(api, noun):
    collection = create_collection(noun, songs=[{"title": "A", "status": SongStatus.WITHDRAWN}])

    assert list_titles(api, f"/{noun}s/{collection.id}/songs") == ["A"]


@pytest.mark.parametrize("suffix", ["", "/songs"])
def test_unknown_collection_is_404(api, noun, suffix):
    assert api.get(f"/{noun}s/{uuid4()}{suffix}").status_code == 404
