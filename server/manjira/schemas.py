"""The base classes and field types of every request and response body."""

from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from manjira.text import normalise_text

ItemT = TypeVar("ItemT")

# Place it after length constraints in `Annotated`, so that they measure the normalised text.
NormaliseText = BeforeValidator(
    lambda value: normalise_text(value) if isinstance(value, str) else value
)

LanguageCode = Annotated[str, Field(pattern=r"^[a-z]{2}$")]


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ErrorResponse(Schema):
    code: str
    message: str
