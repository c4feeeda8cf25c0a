from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from sqlalchemy import func, update

from manjira.accounts import tasks
from manjira.accounts.models import AuthSession, RefreshToken
from manjira.database import open_transaction
from tests.support.factories import count_rows, create_test_session, fetch_row


def refresh(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def rotate_token(client, refresh_token):
    return refresh(client, refresh_token).json()["refreshToken"]


def log_out(client, listener):
    client.post("/auth/logout", json={"refreshToken": listener.refresh_token})


def set_age(column, age):
    with open_transaction() as db:
        db.execute(update(column.class_).values({column: func.now() - age}))


def test_refresh_returns_a_different_token(client, listener):
    assert rotate_token(client, listener.refresh_token) != listener.refresh_token


def test_refresh_token_is_not_stored_in_plain_text(listener):
    assert count_rows(RefreshToken) == 1
    assert fetch_row(RefreshToken, listener.refresh_token) is None


def test_token_stays_valid_when_its_response_was_lost(client, listener):
    refresh(client, listener.refresh_token)

    successor = rotate_token(client, listener.refresh_token)

    assert refresh(client, successor).status_code == 200


def test_concurrent_refreshes_with_one_token_all_succeed(client, listener):
    with ThreadPoolExecutor(10) as executor:
        responses = executor.map(lambda _: refresh(client, listener.refresh_token), range(10))

    assert {response.status_code for response in responses} == {200}


def test_reuse_after_a_successor_was_used_revokes_the_session(client, listener):
    newest_token = rotate_token(client, rotate_token(client, listener.refresh_token))

    reuse = refresh(client, listener.refresh_token)

    assert (reuse.status_code, reuse.json()["code"]) == (401, "invalid_refresh_token")
    assert refresh(client, newest_token).status_code == 401


def test_logout_revokes_the_refresh_token(client, listener):
    log_out(client, listener)

    assert refresh(client, listener.refresh_token).status_code == 401


def test_logout_leaves_other_devices_signed_in(client, listener):
    other_device = create_test_session(listener.id)

    log_out(client, listener)

    assert client.get("/me", headers=other_device.headers).status_code == 200


def test_session_expires_after_a_year_without_use(client, listener):
    set_age(AuthSession.refreshed_at, timedelta(days=366))

    assert refresh(client, listener.refresh_token).status_code == 401


def test_cleanup_deletes_only_superseded_tokens(client, listener):
    newest_token = rotate_token(client, rotate_token(client, listener.refresh_token))
    set_age(RefreshToken.created_at, timedelta(days=31))

    tasks.delete_expired_credentials()

    assert count_rows(RefreshToken) == 2
    assert refresh(client, newest_token).status_code == 200
