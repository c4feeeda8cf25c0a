from collections.abc import Iterable
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY


def build_any_filter(
    column: SQLColumnExpression[Any], values: Iterable[object]
) -> ColumnElement[bool]:
    """Return `column = ANY(values)`, which has one parameter however many values there are."""
    return column == any_(literal(list(set(values) - {None}), ARRAY(column.label(None).type)))
