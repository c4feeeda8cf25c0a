"""Query parameters that several routers share."""

from typing import Annotated

from fastapi import Query
from pydantic import BeforeValidator

from manjira.schemas import LanguageCode

MAX_PAGE_SIZE = 500
DEFAULT_PAGE_SIZE = 50

# `?lang=&cursor=` means the same as leaving both out.
_EmptyAsNone = BeforeValidator(lambda value: value or None)

PageLimit = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]
PageCursor = Annotated[str | None, Query(max_length=8000), _EmptyAsNone]
LanguageFilter = Annotated[LanguageCode | None, Query(), _EmptyAsNone]
