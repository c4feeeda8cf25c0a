"""Authentication of API requests.

The dependencies do no I/O, so they run on the event loop. The session lookup happens when the
endpoint opens the database through its `Listener`, on the one thread and connection that it uses.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import APIKeyQuery, HTTPBearer
from sqlalchemy import Connection, Executable, Row, bindparam, select
from sqlalchemy.orm import Session

from manjira import database
from manjira.accounts.models import AuthSession, User
from manjira.accounts.tokens import TokenPurpose, decode_token
from manjira.errors import UnauthorizedError

AnyRow = Row[*tuple[Any, ...]]

SELECT_SESSION = select(AuthSession.user_id).where(AuthSession.id == bindparam("session_id"))
_LOCK_USER = SELECT_SESSION.join(User).with_for_update(of=User, key_share=True)


@dataclass(frozen=True)
class Listener:
    user_id: UUID
    session_id: UUID

    @contextmanager
    def open_reader(self) -> Iterator[Session]:
        with database.open_reader() as db:
            self._require_session(db.connection(), SELECT_SESSION)
            yield db

    @contextmanager
    def open_transaction(self) -> Iterator[Session]:
        """Yield a transaction that holds the user's row lock, so one user's writes are serial."""
        with database.open_transaction() as db:
            self._require_session(db.connection(), _LOCK_USER)
            yield db

    def fetch_session_row(self, statement: Executable, **parameters: object) -> AnyRow:
        """Check the session and read in one round trip. `statement` extends `SELECT_SESSION`."""
        with database.get_reader_engine().connect() as connection:
            return self._require_session(connection, statement, **parameters)

    def _require_session(
        self, connection: Connection, statement: Executable, **parameters: object
    ) -> AnyRow:
        row = connection.execute(statement, {"session_id": self.session_id, **parameters}).first()
        if row is None:
            raise UnauthorizedError("invalid_token", "The token's session has been revoked")
        return row


# FastAPI resolves each level of dependencies anew for every request, so the security schemes
# return the listener themselves instead of passing a token to a second dependency.
class AccessTokenScheme(HTTPBearer):
    async def __call__(self, request: Request) -> Listener:  # type: ignore[override]
        credentials = await super().__call__(request)
        return _authenticate(TokenPurpose.ACCESS, credentials.credentials if credentials else None)


class StreamTokenScheme(APIKeyQuery):
    async def __call__(self, request: Request) -> Listener:  # type: ignore[override]
        return _authenticate(TokenPurpose.STREAM, await super().__call__(request))


def _authenticate(purpose: TokenPurpose, token: str | None) -> Listener:
    claims = decode_token(purpose, token)
    return Listener(claims.user_id, claims.session_id)


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


CurrentListener = Annotated[
    Listener, Depends(AccessTokenScheme(scheme_name="HTTPBearer", auto_error=False))
]
StreamListener = Annotated[
    Listener, Depends(StreamTokenScheme(name="token", scheme_name="APIKeyQuery", auto_error=False))
]
ClientAddress = Annotated[str, Depends(get_client_address)]
