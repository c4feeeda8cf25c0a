from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from manjira.database import open_reader
from manjira.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.head("/health", include_in_schema=False)
@router.get("/health")
def check_health() -> Health:
    """Answers 503 without PostgreSQL. Listening works without Redis, so it is not checked."""
    with open_reader() as db:
        db.execute(select(1))
    return Health(status="ok")
