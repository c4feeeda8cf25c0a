import unicodedata

import pytest

from manjira.accounts.models import User
from tests.support.factories import count_rows, fetch_row

DEVANAGARI_PASSWORD = "क" * 63 + "७"


def register(client, **fields):
    body = {"displayName": "Meera", "email": "meera@example.com", "password": "raga1234"}
    return client.post("/auth/register", json=body | fields)


def log_in(client, email="meera@example.com", password="raga1234"):
    return client.post("/auth/login", json={"email": email, "password": password})


def test_registration_returns_a_working_access_token(client):
    access_token = register(client).json()["accessToken"]

    response = client.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json()["displayName"] == "Meera"


@pytest.mark.parametrize("email", ["meera@staging.test", "meera@temple.local"])
def test_email_may_be_on_a_private_domain(client, email):
    assert register(client, email=email).status_code == 201


def test_password_is_stored_as_a_bcrypt_hash(client):
    user_id = register(client).json()["user"]["id"]

    assert fetch_row(User, user_id).password_hash.startswith("$2b$")


def test_email_is_taken_regardless_of_case_and_spaces(client):
    register(client)

    response = register(client, email="  Meera@Example.COM ")

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    "fields",
    [
        {"password": "raga123"},
        {"password": "a" * 64 + "1"},
        {"password": "onlyletters"},
        {"password": "1234567890"},
        {"email": "meera"},
        {"displayName": "   "},
        {"displayName": "a" * 61},
        {"displayName": "a\x00b"},
    ],
)
def test_invalid_field_creates_no_account(client, fields):
    response = register(client, **fields)

    assert (response.status_code, count_rows(User)) == (422, 0)


def test_validation_error_does_not_repeat_the_password(client):
    assert "onlyletters" not in register(client, password="onlyletters").text


def test_login_ignores_email_case_and_spaces(client):
    register(client)

    assert log_in(client, email=" MEERA@example.com ").status_code == 200


def test_password_of_64_devanagari_characters_logs_in(client):
    register(client, password=DEVANAGARI_PASSWORD)

    assert log_in(client, password=DEVANAGARI_PASSWORD).status_code == 200


def test_last_character_of_a_long_password_counts(client):
    register(client, password=DEVANAGARI_PASSWORD)

    assert log_in(client, password=DEVANAGARI_PASSWORD[:-1] + "८").status_code == 401


def test_password_matches_in_either_unicode_form(client):
    register(client, password=unicodedata.normalize("NFC", "கொலுசு2024"))

    assert log_in(client, password=unicodedata.normalize("NFD", "கொலுசு2024")).status_code == 200


def test_unknown_email_and_wrong_password_get_the_same_error(client):
    register(client)

    wrong_password = log_in(client, password="wrong1234")
    unknown_email = log_in(client, email="unknown@example.com")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()
