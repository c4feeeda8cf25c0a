from typing import Annotated

from fastapi import Depends, Query

from manjira.pagination import PageRequest

MAX_PAGE_SIZE = 500


async def parse_page_request(
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
    cursor: str | None = None,
) -> PageRequest:
    """Default to the largest page, because a device keeps a copy of the whole library."""
    return PageRequest(limit, cursor)


LibraryPage = Annotated[PageRequest, Depends(parse_page_request)]
