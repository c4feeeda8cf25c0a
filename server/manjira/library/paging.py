from typing import Annotated

from fastapi import Depends

from manjira.pagination import PageRequest
from manjira.parameters import MAX_PAGE_SIZE, PageCursor, PageLimit


async def parse_page_request(
    limit: PageLimit = MAX_PAGE_SIZE, cursor: PageCursor = None
) -> PageRequest:
    """Default to the largest page, because a device keeps a copy of the whole library."""
    return PageRequest(limit, cursor)


LibraryPage = Annotated[PageRequest, Depends(parse_page_request)]
