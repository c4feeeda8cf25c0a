import pytest
from sqlalchemy import delete, text

from manjira.catalogue.models import Album, Deity, Movie, Song
from manjira.database import open_reader, open_transaction
from manjira.search import indexing
from manjira.search.models import SearchWord, SongSearchDocument
from manjira.search.service import search_album_ids, search_movie_ids, search_song_ids
from tests.support.factories import (
    build_test_song,
    count_rows,
    create_test_album,
    create_test_deity,
    create_test_movie,
    create_test_song,
)


def reindex_catalogue():
    with open_transaction() as db:
        indexing.reindex_catalogue(db)


def find_ids(query, search_ids=search_song_ids):
    with open_reader() as db:
        return search_ids(db, query, 10)


def test_unflushed_song_is_indexed():
    song = build_test_song("Madhurashtakam")

    with open_transaction() as db:
        db.add(song)
        indexing.reindex_songs(db, [song.id])

    assert find_ids("madhurashtakam") == [song.id]


def test_renamed_song_is_found_only_by_its_new_title():
    song = create_test_song("Madhurashtakam")
    reindex_catalogue()

    with open_transaction() as db:
        db.get_one(Song, song.id).title = "Suprabhatam"
        indexing.reindex_songs(db, [song.id])

    assert (find_ids("madhurashtakam"), find_ids("suprabhatam")) == ([], [song.id])


@pytest.mark.parametrize(
    ("create_row", "model", "name_column", "song_column", "reindex"),
    [
        (create_test_album, Album, "title", "album_id", indexing.reindex_albums),
        (create_test_movie, Movie, "title", "movie_id", indexing.reindex_movies),
        (create_test_deity, Deity, "name", "deity_id", indexing.reindex_deity),
    ],
)
def test_renaming_a_parent_reindexes_its_songs(
    create_row, model, name_column, song_column, reindex
):
    parent = create_row()
    song = create_test_song(**{song_column: parent.id})
    reindex_catalogue()

    with open_transaction() as db:
        setattr(db.get_one(model, parent.id), name_column, "Venkateswara")
        reindex(db, [parent.id])

    assert find_ids("venkateswara") == [song.id]


@pytest.mark.parametrize(
    ("create_collection", "search_ids"),
    [(create_test_album, search_album_ids), (create_test_movie, search_movie_ids)],
)
def test_console_search_finds_a_collection_without_songs(create_collection, search_ids):
    collection = create_collection("Sandhya Vandan")
    reindex_catalogue()

    assert find_ids("sandhya", search_ids) == [collection.id]


def test_deleting_a_song_deletes_its_document():
    create_test_song()
    reindex_catalogue()

    with open_transaction() as db:
        db.execute(delete(Song))

    assert count_rows(SongSearchDocument) == 0


def test_every_batch_is_indexed(monkeypatch):
    monkeypatch.setattr(indexing, "BATCH_SIZE", 2)
    for number in range(5):
        create_test_song(f"Dhun {number}")

    reindex_catalogue()

    assert count_rows(SongSearchDocument) == 5


def test_reindexing_unchanged_text_writes_nothing():
    def fetch_state():
        with open_reader() as db:
            return db.scalar(text("SELECT xmin FROM song_search_documents")), count_rows(SearchWord)

    create_test_song()
    reindex_catalogue()
    state_before = fetch_state()

    reindex_catalogue()

    assert fetch_state() == state_before


def test_title_without_letters_is_found_by_its_singer():
    song = create_test_song("🙏", singer="Meera")
    reindex_catalogue()

    assert find_ids("meera") == [song.id]
