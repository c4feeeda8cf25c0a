from random import Random

from sqlalchemy import func, select

from manjira.accounts.models import User
from manjira.catalogue.models import Album, Song
from manjira.database import open_reader
from manjira.library.models import Favourite, IdempotencyRecord, Playlist
from manjira.ratings.models import TARGET_MODELS, Rating, Reaction, ReactionValue
from tests.support.factories import (
    count_rows,
    create_test_album,
    create_test_listener,
    create_test_movie,
    create_test_song,
    fetch_row,
)
from tests.support.library import create_playlist_url, create_song_ids, run_concurrently


def fetch_counters_and_recounts():
    """Return `(counter, recount)` for every counter of every song, album and movie."""
    own_ratings = select().where(Rating.song_id == Song.id)
    comparisons = [
        (Song.rating_count, own_ratings.add_columns(func.count())),
        (Song.rating_sum, own_ratings.add_columns(func.coalesce(func.sum(Rating.stars), 0))),
        *(
            (
                getattr(model, f"{value}_count"),
                select(func.count()).where(Reaction.target_id == model.id, Reaction.value == value),
            )
            for model in TARGET_MODELS.values()
            for value in ReactionValue
        ),
    ]
    with open_reader() as db:
        return [
            tuple(row)
            for counter, recount in comparisons
            for row in db.execute(select(counter, recount.scalar_subquery()))
        ]


def test_account_deletion_subtracts_the_users_feedback(api):
    song = create_test_song(rating_sum=5, rating_count=1, like_count=2)
    album = create_test_album(like_count=1, dislike_count=1)
    api.put(f"/me/ratings/{song.id}", json={"stars": 3})
    api.put(f"/me/reactions/song/{song.id}", json={"value": "like"})
    api.put(f"/me/reactions/album/{album.id}", json={"value": "dislike"})

    api.delete("/me").raise_for_status()

    song, album = fetch_row(Song, song.id), fetch_row(Album, album.id)
    assert (song.rating_sum, song.rating_count, song.like_count) == (5, 1, 2)
    assert (album.like_count, album.dislike_count) == (1, 1)


def test_account_deletion_removes_the_library(api):
    song_ids = create_song_ids(1)
    create_playlist_url(api, song_ids=song_ids)
    api.put(f"/me/favourites/{song_ids[0]}", headers={"Idempotency-Key": "change-1"})

    api.delete("/me").raise_for_status()

    assert [count_rows(model) for model in (Playlist, Favourite, IdempotencyRecord)] == [0, 0, 0]


def test_counters_equal_a_recount_after_50_users_rate_react_and_delete_accounts(client):
    song_ids = create_song_ids(5)
    targets = [f"song/{song_id}" for song_id in song_ids]
    targets += [f"album/{create_test_album().id}", f"movie/{create_test_movie().id}"]
    listeners = [create_test_listener() for _ in range(50)]

    def run_device(device_index):
        """Each user has two devices, so that a deletion races with that user's own writes."""
        random = Random(device_index)
        requests = []
        for _ in range(4):
            reaction_url = f"/me/reactions/{random.choice(targets)}"
            requests += [
                ("PUT", f"/me/ratings/{random.choice(song_ids)}", {"stars": random.randint(1, 5)}),
                ("PUT", reaction_url, {"value": random.choice(["like", "dislike"])}),
            ]
        requests.append(("DELETE", reaction_url, None))
        if device_index < 25:
            requests.insert(random.randint(4, 8), ("DELETE", "/me", None))
        headers = listeners[device_index % 50].headers
        return {
            client.request(method, url, json=body, headers=headers).status_code
            for method, url, body in requests
        }

    status_codes = set().union(*run_concurrently(run_device, range(100)))

    counters, recounts = zip(*fetch_counters_and_recounts(), strict=True)
    assert status_codes == {200, 204, 401}
    assert count_rows(User) == 25
    assert counters == recounts
    assert sum(counters) > 0


def test_concurrent_account_deletions_do_not_deadlock(client):
    song_ids = create_song_ids(12)
    listeners = [create_test_listener() for _ in range(8)]
    for index, listener in enumerate(listeners):
        # One user's rated songs are the next user's liked songs.
        for song_id in song_ids[index % 2 :: 2]:
            client.put(f"/me/ratings/{song_id}", json={"stars": 4}, headers=listener.headers)
        for song_id in song_ids[(index + 1) % 2 :: 2]:
            url = f"/me/reactions/song/{song_id}"
            client.put(url, json={"value": "like"}, headers=listener.headers)

    responses = run_concurrently(lambda each: client.delete("/me", headers=each.headers), listeners)

    assert [response.status_code for response in responses] == [204] * 8
    assert set(fetch_counters_and_recounts()) == {(0, 0)}
