from datetime import UTC, datetime, timedelta

import pytest

from manjira.library import tasks, writes
from manjira.library.models import IdempotencyRecord, Playlist
from manjira.worker import celery_app
from tests.support.factories import count_rows, create_test_listener, fetch_row, insert_row
from tests.support.library import (
    create_playlist_url,
    create_song_ids,
    fetch_all_items,
    get_error,
    run_concurrently,
)

KEY_HEADER = {"Idempotency-Key": "change-1"}


def test_replayed_rename_returns_its_first_response(api):
    url = create_playlist_url(api)
    body = {"name": "Renamed", "version": 1}
    first = api.patch(url, json=body, headers=KEY_HEADER)

    second = api.patch(url, json=body, headers=KEY_HEADER)

    assert (second.status_code, second.json()) == (200, first.json())


def test_replayed_delete_succeeds(api):
    url = create_playlist_url(api)
    api.delete(url, headers=KEY_HEADER)

    assert api.delete(url, headers=KEY_HEADER).status_code == 204


def test_replay_does_not_undo_a_later_change(api):
    url = f"/me/favourites/{create_song_ids(1)[0]}"
    api.put(url, headers=KEY_HEADER)
    api.delete(url)

    api.put(url, headers=KEY_HEADER)

    assert fetch_all_items(api, "/me/favourites") == []


def test_concurrent_replays_all_get_the_one_result(api):
    url = create_playlist_url(api)
    body = {"songIds": create_song_ids(2)}

    responses = run_concurrently(
        lambda _: api.post(f"{url}/songs", json=body, headers=KEY_HEADER), range(8)
    )

    assert [response.json()["addedCount"] for response in responses] == [2] * 8


def test_key_cannot_be_reused_for_a_different_request(api):
    api.post("/me/playlists", json={"name": "First"}, headers=KEY_HEADER)

    response = api.post("/me/playlists", json={"name": "Second"}, headers=KEY_HEADER)

    assert get_error(response) == (422, "validation_error")


def test_keys_are_scoped_to_their_user(api):
    body = {"name": "Aarti"}
    first = api.post("/me/playlists", json=body, headers=KEY_HEADER)

    other_headers = KEY_HEADER | create_test_listener().headers
    second = api.post("/me/playlists", json=body, headers=other_headers)

    assert second.json()["id"] != first.json()["id"]


def test_change_rolls_back_if_its_record_cannot_be_saved(api, monkeypatch):
    def fail_to_save_record(*_):
        raise RuntimeError("record not saved")

    monkeypatch.setattr(writes.LibraryWrite, "_save_record", fail_to_save_record)

    with pytest.raises(RuntimeError, match="record not saved"):
        api.post("/me/playlists", json={"name": "Aarti"}, headers=KEY_HEADER)

    assert count_rows(Playlist) == 0


def test_pruning_removes_only_expired_records(listener):
    expiry = datetime.now(UTC) - writes.IDEMPOTENCY_RECORD_LIFETIME
    for key, offset_hours in [("expired", -1), ("current", 1)]:
        created_at = expiry + timedelta(hours=offset_hours)
        insert_row(
            IdempotencyRecord(
                user_id=listener.id, key=key, request_hash="", response={}, created_at=created_at
            )
        )

    tasks.prune_idempotency_records()

    assert fetch_row(IdempotencyRecord, (listener.id, "expired")) is None
    assert fetch_row(IdempotencyRecord, (listener.id, "current")) is not None


def test_pruning_is_scheduled():
    celery_app.finalize()

    scheduled_tasks = [entry["task"] for entry in celery_app.conf.beat_schedule.values()]

    assert tasks.prune_idempotency_records.name in scheduled_tasks
