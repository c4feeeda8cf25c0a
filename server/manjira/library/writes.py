"""The steps that every library write shares: lock, deduplicate, commit, then publish."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from typing import Annotated, Concatenate, ParamSpec
from uuid import UUID

from fastapi import Depends, Header, Request
from pydantic import BaseModel, JsonValue
from pydantic_core import to_jsonable_python
from sqlalchemy import bindparam, delete, func, update
from sqlalchemy.orm import Session

from manjira.accounts.dependencies import CurrentListener, Listener
from manjira.accounts.models import User
from manjira.errors import InvalidInputError
from manjira.events.publisher import publish_library_changed
from manjira.events.schemas import LibraryResource
from manjira.library.models import IdempotencyRecord

IDEMPOTENCY_RECORD_LIFETIME = timedelta(days=30)

ParametersT = ParamSpec("ParametersT")

_RECORD_CHANGE_TIME = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(library_changed_at=func.clock_timestamp())
    .execution_options(synchronize_session=False)
)


@dataclass(frozen=True)
class LibraryWrite:
    listener: Listener
    idempotency_key: str | None
    request_hash: str

    def execute(
        self,
        resource: LibraryResource,
        operation: Callable[Concatenate[Session, UUID, ParametersT], BaseModel | None],
        *args: ParametersT.args,
        **kwargs: ParametersT.kwargs,
    ) -> JsonValue:
        """Return `operation(db, user_id, *args)` as JSON, or this key's earlier response.

        A refused write changes nothing and is not recorded, so its retry is evaluated again.
        """
        user_id = self.listener.user_id
        with self.listener.open_transaction() as db:
            if record := self._find_record(db):
                return record.response
            response: JsonValue = to_jsonable_python(operation(db, user_id, *args, **kwargs))
            self._save_record(db, response)
            db.execute(_RECORD_CHANGE_TIME, {"user_id": user_id})
        publish_library_changed(user_id, resource, self.idempotency_key)
        return response

    def _find_record(self, db: Session) -> IdempotencyRecord | None:
        if self.idempotency_key is None:
            return None
        record = db.get(IdempotencyRecord, (self.listener.user_id, self.idempotency_key))
        if record and record.request_hash != self.request_hash:
            raise InvalidInputError(
                f"Idempotency-Key {self.idempotency_key} was used for a different request"
            )
        return record

    def _save_record(self, db: Session, response: JsonValue) -> None:
        if self.idempotency_key is not None:
            db.add(
                IdempotencyRecord(
                    user_id=self.listener.user_id,
                    key=self.idempotency_key,
                    request_hash=self.request_hash,
                    response=response,
                )
            )


async def prepare_write(
    request: Request,
    listener: CurrentListener,
    idempotency_key: Annotated[
        str | None, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,128}$")
    ] = None,
) -> LibraryWrite:
    request_line = f"{request.method} {request.url.path}?{request.url.query}\n"
    request_hash = sha256(request_line.encode() + await request.body()).hexdigest()
    return LibraryWrite(listener, idempotency_key, request_hash)


CurrentWrite = Annotated[LibraryWrite, Depends(prepare_write)]


def delete_expired_records(db: Session) -> None:
    oldest_retained = func.now() - IDEMPOTENCY_RECORD_LIFETIME
    db.execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at < oldest_retained))
