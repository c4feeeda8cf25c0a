"""Keyset pagination. A cursor holds the sort values of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Label, Select, SQLColumnExpression, bindparam, tuple_
from sqlalchemy.orm import Session

from manjira.database import fetch_rows
from manjira.errors import InvalidInputError

_CURSOR_VALUE_TYPES: dict[type, Any] = {
    datetime: AwareDatetime,
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    str: Annotated[str, Field(pattern=r"^[^\x00]*$")],
    UUID: UUID,
}


@dataclass(frozen=True)
class PageRequest:
    limit: int
    cursor: str | None = None


class KeysetQuery:
    """A statement paged in the order of `sort_columns`, which are non-null and jointly unique.

    Create one per statement and reuse it: SQLAlchemy then computes its cache key only once.
    """

    def __init__(
        self,
        statement: Select[*tuple[Any, ...]],
        sort_columns: Sequence[SQLColumnExpression[Any]],
        *,
        is_descending: bool = False,
    ) -> None:
        keys: list[Label[Any]] = [
            column.label(f"cursor_{index}") for index, column in enumerate(sort_columns)
        ]
        self._key_names = [key.name for key in keys]
        value_types = tuple(_CURSOR_VALUE_TYPES[key.type.python_type] for key in keys)
        self._cursor_adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(tuple[value_types])  # type: ignore[valid-type]

        self._first_page = (
            statement.add_columns(*keys)
            .order_by(*(key.desc() if is_descending else key for key in keys))
            .limit(bindparam("row_limit"))
        )
        row_key = tuple_(*sort_columns)
        cursor_key = tuple_(*(bindparam(key.name, type_=key.type) for key in keys))
        self._later_page = self._first_page.where(
            row_key < cursor_key if is_descending else row_key > cursor_key
        )

    def fetch_page(self, db: Session, page: PageRequest, **parameters: object) -> dict[str, Any]:
        """Return the fields of a `Page`, with the rows as its items."""
        statement = self._first_page
        if page.cursor is not None:
            statement = self._later_page
            parameters |= self._decode_cursor(page.cursor)
        rows = fetch_rows(db, statement, {**parameters, "row_limit": page.limit + 1})
        has_more = len(rows) > page.limit
        return {
            "items": rows[: page.limit],
            "next_cursor": self._encode_cursor(rows[page.limit - 1]) if has_more else None,
        }

    def _encode_cursor(self, row: dict[str, Any]) -> str:
        values = tuple(row[name] for name in self._key_names)
        return urlsafe_b64encode(self._cursor_adapter.dump_json(values)).decode()

    def _decode_cursor(self, cursor: str) -> dict[str, object]:
        try:
            values = self._cursor_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidInputError("cursor must be a nextCursor value of this list") from error
        return dict(zip(self._key_names, values, strict=True))
