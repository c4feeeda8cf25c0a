"""Every route in the OpenAPI document is either listed as public or refuses each bad token."""

import re
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from manjira.accounts.sessions import revoke_user_sessions
from manjira.accounts.tokens import TokenPurpose, decode_token, encode_token
from manjira.app import create_api
from manjira.database import open_transaction

PUBLIC_PATHS = {
    "/artwork/{artwork_hash}",
    "/auth/forgot",
    "/auth/login",
    "/auth/logout",
    "/auth/refresh",
    "/auth/register",
    "/health",
}
PRIVATE_ROUTES = [
    (method, path)
    for path, operations in create_api().openapi()["paths"].items()
    if path not in PUBLIC_PATHS
    for method in operations
]

# A revoked session is detected after validation, so these satisfy every route's schemas.
VALID_QUERY = {"q": "64", "date": "2026-01-06"}
VALID_BODY = {
    "id": str(uuid4()),
    "index": 0,
    "name": "Morning",
    "songId": str(uuid4()),
    "songIds": [str(uuid4())],
    "stars": 4,
    "streamQuality": "low",
    "type": "play",
    "value": "like",
    "version": 1,
}


def build_missing_token(purpose, claims):
    return None


def build_expired_token(purpose, claims):
    with time_machine.travel(datetime.now(UTC) - timedelta(hours=25)):
        return encode_token(purpose, claims.user_id, claims.session_id)


def build_wrong_purpose_token(purpose, claims):
    (other_purpose,) = set(TokenPurpose) - {purpose}
    return encode_token(other_purpose, claims.user_id, claims.session_id)


def build_revoked_token(purpose, claims):
    with open_transaction() as db:
        revoke_user_sessions(db, claims.user_id)
    return encode_token(purpose, claims.user_id, claims.session_id)


@pytest.mark.parametrize(
    "build_token",
    [build_missing_token, build_expired_token, build_wrong_purpose_token, build_revoked_token],
)
@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_private_route_refuses_bad_token(client, listener, method, path, build_token):
    purpose = TokenPurpose.STREAM if path.endswith("/stream") else TokenPurpose.ACCESS
    token = build_token(purpose, decode_token(TokenPurpose.ACCESS, listener.access_token))
    url = re.sub(r"\{\w+\}", str(uuid4()), path.replace("{target_type}", "song"))

    response = client.request(
        method,
        url,
        params=VALID_QUERY | ({"token": token} if token else {}),
        headers={"Authorization": f"Bearer {token}"} if token else {},
        json=VALID_BODY,
    )

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


def test_token_that_was_accepted_is_refused_after_it_expires(api):
    api.get("/me").raise_for_status()

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=16)):
        response = api.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")
