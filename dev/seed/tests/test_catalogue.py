# ruff: noqa: ANN001, ANN201
import unicodedata
from collections import Counter
from datetime import UTC, datetime
from itertools import pairwise
from uuid import UUID

import pytest

from dev.seed.artwork import generate_displayed_lists, get_top_rated_key, set_collection_artwork
from dev.seed.catalogue import LANGUAGES, MIN_SONG_COUNT, CatalogueBuilder
from dev.seed.covers import COVERS
from dev.seed.data_files import read_table
from dev.seed.feedback import FeedbackBuilder
from dev.seed.synthesis import read_pieces
from manjira.catalogue.lyrics import parse_lyrics
from manjira.media.audio import StoredAudio

NOW = datetime(2027, 1, 1, tzinfo=UTC)
DEITY_IDS = {row["deity"]: UUID(int=i) for i, row in enumerate(read_table("deity_names.tsv"))}
SCRIPTS = {
    "hi": "DEVANAGARI",
    "mr": "DEVANAGARI",
    "gu": "GUJARATI",
    "pa": "GURMUKHI",
    "ta": "TAMIL",
    "te": "TELUGU",
    "bn": "BENGALI",
}


def build_catalogue(song_count):
    recordings = [StoredAudio(piece.raga, piece.duration_sec) for piece in read_pieces()]
    return CatalogueBuilder(DEITY_IDS, recordings).build(song_count, NOW)


@pytest.fixture(scope="module", params=[MIN_SONG_COUNT, 10_500])
def song_count(request):
    return request.param


@pytest.fixture(scope="module")
def catalogue(song_count):
    return build_catalogue(song_count)


@pytest.fixture(scope="module", autouse=True)
def feedback(catalogue):
    builder = FeedbackBuilder([UUID(int=index) for index in range(200)], NOW)
    builder.add_catalogue_feedback(catalogue)
    return builder


def test_catalogue_has_the_requested_song_count(catalogue, song_count):
    assert len(catalogue.songs) == song_count


def test_same_song_count_gives_the_same_songs(catalogue, song_count):
    rebuilt_songs = build_catalogue(song_count).songs

    assert [(s.id, s.title) for s in rebuilt_songs] == [(s.id, s.title) for s in catalogue.songs]


def test_albums_have_5_to_14_tracks(catalogue):
    track_counts = Counter(song.album_id for song in catalogue.songs)

    assert all(5 <= track_counts[album.id] <= 14 for album in catalogue.albums)


def test_native_titles_use_the_script_of_their_language(catalogue):
    for item in (*catalogue.songs, *catalogue.albums, *catalogue.movies):
        letters = [c for c in item.native_title if unicodedata.category(c)[0] in "LM"]

        assert {unicodedata.name(c).split()[0] for c in letters} == {SCRIPTS[item.language]}


def test_gurbani_shares_no_collection_or_singer_with_other_songs(catalogue):
    keys_by_is_gurbani = {True: set(), False: set()}
    for song in catalogue.songs:
        keys = keys_by_is_gurbani[song.deity_id == DEITY_IDS["Gurbani"]]
        keys.update((song.album_id or song.movie_id, song.singer))

    assert keys_by_is_gurbani[True].isdisjoint(keys_by_is_gurbani[False])


@pytest.mark.parametrize("languages", [LANGUAGES, *([code] for code in LANGUAGES)], ids="-".join)
def test_first_pages_repeat_no_title(catalogue, languages):
    songs = [song for song in catalogue.songs if song.language in languages]
    rated_songs = [song for song in songs if song.rating_count >= 5]

    for page in (songs[:20], sorted(rated_songs, key=get_top_rated_key, reverse=True)[:50]):
        assert len({song.title for song in page}) == len(page)


def test_no_collection_is_a_numbered_volume(catalogue):
    assert not [
        each.title for each in (*catalogue.albums, *catalogue.movies) if "Vol." in each.title
    ]


def test_adjacent_collections_have_different_covers(catalogue):
    set_collection_artwork(catalogue, {cover: str(cover) for cover in COVERS})

    for collections in generate_displayed_lists(catalogue):
        for first, second in pairwise(collections):
            assert first is second or first.artwork_hash != second.artwork_hash


def test_rating_counters_equal_a_recount(catalogue, feedback):
    stars_by_song_id = {song.id: [] for song in catalogue.songs}
    for row in feedback.rating_rows:
        stars_by_song_id[row["song_id"]].append(row["stars"])

    for song in catalogue.songs:
        stars = stars_by_song_id[song.id]
        assert (song.rating_sum, song.rating_count) == (sum(stars), len(stars))


def test_reaction_counters_equal_a_recount(catalogue, feedback):
    counts = Counter((row["target_id"], row["value"]) for row in feedback.reaction_rows)

    for item in (*catalogue.songs, *catalogue.albums, *catalogue.movies):
        assert item.like_count == counts[item.id, "like"]
        assert item.dislike_count == counts[item.id, "dislike"]


def test_one_named_song_has_four_ratings_of_five(catalogue):
    song = catalogue.find_song("Raat Rahe")

    assert (song.rating_count, song.rating_sum) == (4, 20)


def test_timed_lyrics_start_before_the_audio_ends(catalogue):
    remaining_durations_sec = [
        song.duration_sec - line.start_sec
        for song in catalogue.songs
        for line in parse_lyrics(song.lyrics or "")
        if line.start_sec is not None
    ]

    assert min(remaining_durations_sec) > 0
