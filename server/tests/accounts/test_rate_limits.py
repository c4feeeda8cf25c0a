import pytest
from fastapi.testclient import TestClient

from manjira.accounts.router import FORGOT_LIMIT, LOGIN_LIMIT, REGISTER_LIMIT
from tests.support.factories import TEST_PASSWORD, create_test_listener


def log_in(client, email, password=TEST_PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def fail_logins(client, email, attempt_count):
    for _ in range(attempt_count):
        log_in(client, email, "wrong1234")


@pytest.mark.parametrize(
    ("path", "limit"),
    [
        ("/auth/login", LOGIN_LIMIT),
        ("/auth/register", REGISTER_LIMIT),
        ("/auth/forgot", FORGOT_LIMIT),
    ],
)
def test_attempt_past_the_limit_gets_429(client, listener, path, limit):
    body = {"displayName": "Meera", "email": listener.email, "password": "wrong1234"}
    allowed_statuses = {client.post(path, json=body).status_code for _ in range(limit.per_pair)}

    response = client.post(path, json=body)

    assert 429 not in allowed_statuses
    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 601


def test_other_address_cannot_lock_out_a_known_email(app, client, listener):
    other_client = TestClient(app, client=("192.0.2.7", 50000))
    fail_logins(other_client, listener.email, LOGIN_LIMIT.per_account + 1)

    assert log_in(client, listener.email).status_code == 200


def test_limited_account_does_not_block_others_at_its_address(client, listener):
    fail_logins(client, listener.email, LOGIN_LIMIT.per_pair + 1)

    assert log_in(client, create_test_listener().email).status_code == 200


def test_successful_login_clears_earlier_failures(client, listener):
    fail_logins(client, listener.email, LOGIN_LIMIT.per_pair - 1)

    log_in(client, listener.email)

    assert log_in(client, listener.email).status_code == 200


def test_login_works_without_redis(client, listener, stopped_redis):
    assert log_in(client, listener.email).status_code == 200
