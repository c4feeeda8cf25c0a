import re
from datetime import timedelta

import pytest
from sqlalchemy import func, update

from manjira.accounts import tasks
from manjira.accounts.models import PasswordResetRequest, PasswordResetToken, User
from manjira.accounts.password_reset import create_reset_token
from manjira.database import open_transaction
from tests.support.factories import count_rows, fetch_row, insert_row
from tests.support.infrastructure import find_free_port, start_command, wait_until
from tests.support.smtp_server import start_smtp_server

NEW_PASSWORD = "bhairavi9"


@pytest.fixture
def inbox(set_environment):
    with start_smtp_server() as server:
        set_environment(SMTP_URL=f"smtp://127.0.0.1:{server.port}")
        yield server


@pytest.fixture
def reset_token(listener):
    with open_transaction() as db:
        return create_reset_token(db, listener.email)


def request_reset(client, email):
    return client.post("/auth/forgot", json={"email": email})


def submit_form(client, token, password=NEW_PASSWORD, confirmation=NEW_PASSWORD):
    return client.post(
        "/reset-password", data={"token": token, "password": password, "confirmation": confirmation}
    )


def test_acceptance_check_2_password_reset(client, listener):
    known = request_reset(client, listener.email)
    unknown = request_reset(client, "unknown@example.com")

    assert known.status_code == unknown.status_code == 202
    assert known.content == unknown.content


def test_mailed_link_sets_the_new_password(client, listener, inbox):
    request_reset(client, listener.email)
    tasks.send_reset_mails()
    text = inbox.messages[0].get_body("plain").get_content()
    token = re.search(r"https://manjira\.example/reset-password\?token=(\S+)", text).group(1)

    submit_form(client, token)

    login = client.post("/auth/login", json={"email": listener.email, "password": NEW_PASSWORD})
    assert login.status_code == 200


def test_unknown_email_gets_no_mail(client, inbox):
    request_reset(client, "unknown@example.com")

    tasks.send_reset_mails()

    assert (inbox.messages, count_rows(PasswordResetRequest)) == ([], 0)


@pytest.mark.parametrize("email", ["=?utf-8?q??=@example.com", "राम@example.com"])
def test_undeliverable_address_does_not_delay_other_mail(client, listener, inbox, email):
    insert_row(User(email=email, display_name="Ram", password_hash="unused"))
    request_reset(client, email)
    request_reset(client, listener.email)

    tasks.send_reset_mails()

    assert [message["To"] for message in inbox.messages] == [listener.email]


def test_mail_is_sent_once_smtp_returns(client, listener, inbox, set_environment):
    request_reset(client, listener.email)
    set_environment(SMTP_URL=f"smtp://127.0.0.1:{find_free_port()}")
    tasks.send_reset_mails()
    set_environment(SMTP_URL=f"smtp://127.0.0.1:{inbox.port}")
    with open_transaction() as db:
        db.execute(update(PasswordResetRequest).values(next_attempt_at=func.now()))

    tasks.send_reset_mails()

    assert [message["To"] for message in inbox.messages] == [listener.email]


def test_worker_sends_mail_requested_while_redis_was_down(client, listener, inbox, stopped_redis):
    with start_command("run-worker", "--concurrency", "1"):
        request_reset(client, listener.email)

        stopped_redis.start()

        messages = wait_until(lambda: inbox.messages, timeout_sec=90)
    assert [message["To"] for message in messages] == [listener.email]


def test_token_is_not_stored_in_plain_text(reset_token):
    assert count_rows(PasswordResetToken) == 1
    assert fetch_row(PasswordResetToken, reset_token) is None


def test_opening_the_link_does_not_use_up_the_token(client, reset_token):
    client.get("/reset-password", params={"token": reset_token})

    assert submit_form(client, reset_token).status_code == 200


def test_token_works_once(client, reset_token):
    submit_form(client, reset_token)

    assert submit_form(client, reset_token).status_code == 410


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(59, 200), (61, 410)])
def test_token_expires_after_an_hour(client, reset_token, age_minutes, expected_status):
    expires_at = PasswordResetToken.expires_at - timedelta(minutes=age_minutes)
    with open_transaction() as db:
        db.execute(update(PasswordResetToken).values(expires_at=expires_at))

    assert submit_form(client, reset_token).status_code == expected_status


@pytest.mark.parametrize(
    ("password", "confirmation", "expected_error"),
    [("short1", "short1", "needs 8 to 64"), (NEW_PASSWORD, "different1", "two passwords")],
)
def test_invalid_form_shows_its_error(client, reset_token, password, confirmation, expected_error):
    response = submit_form(client, reset_token, password, confirmation)

    assert response.status_code == 422
    assert expected_error in response.text


def test_reset_signs_out_every_device(client, listener, reset_token):
    submit_form(client, reset_token)

    response = client.post("/auth/refresh", json={"refreshToken": listener.refresh_token})
    assert response.status_code == 401
