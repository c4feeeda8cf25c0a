"""The operator console, a server-rendered application that the API mounts."""

from pathlib import Path

from fastapi import Depends, FastAPI
from starlette.middleware.sessions import SessionMiddleware
from starlette.staticfiles import StaticFiles

from manjira.config import get_settings
from manjira.console.error_pages import add_error_pages
from manjira.console.operators import SESSION_LIFETIME
from manjira.console.pages import CONSOLE_PATH
from manjira.console.routers import (
    collections,
    deities,
    featured,
    overview,
    reports,
    sign_in,
    songs,
    tracks,
    uploads,
    videos,
)
from manjira.console.security import read_operator_form

SESSION_COOKIE_NAME = "manjira_console"

# The last three begin with a path parameter, which would also match the others' paths.
_GUARDED_MODULES = (
    overview,
    songs,
    uploads,
    reports,
    deities,
    featured,
    collections,
    tracks,
    videos,
)


def create_console() -> FastAPI:
    settings = get_settings()
    console = FastAPI(openapi_url=None)
    console.add_middleware(
        SessionMiddleware,
        secret_key=settings.secret_key.get_secret_value(),
        session_cookie=SESSION_COOKIE_NAME,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        path=CONSOLE_PATH,
        same_site="lax",
        https_only=settings.public_url.startswith("https://"),
    )
    add_error_pages(console)
    console.mount("/static", StaticFiles(directory=Path(__file__).parent / "static"))
    console.include_router(sign_in.router)
    for module in _GUARDED_MODULES:
        console.include_router(module.router, dependencies=[Depends(read_operator_form)])
    return console
