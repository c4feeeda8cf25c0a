"""The ASGI application."""

import gc

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware
from starlette.staticfiles import StaticFiles

from manjira import health
from manjira.accounts import password_reset_pages
from manjira.accounts import router as accounts
from manjira.body_limit import BodyLimitMiddleware
from manjira.catalogue import collection_router, deity_router, share_page, song_router
from manjira.console.app import create_console
from manjira.console.pages import CONSOLE_PATH
from manjira.error_handlers import add_error_handlers
from manjira.events import router as events
from manjira.library import router as library
from manjira.media import router as media
from manjira.ratings import router as ratings
from manjira.reports import router as reports
from manjira.schemas import ErrorResponse
from manjira.search import router as search
from manjira.web.pages import STATIC_DIRECTORY

# Routes are matched in order, so the busiest come first.
_ROUTE_MODULES = (
    media,
    collection_router,
    song_router,
    search,
    deity_router,
    library,
    ratings,
    accounts,
    reports,
    events,
    health,
    share_page,
    password_reset_pages,
)


def create_api() -> FastAPI:
    """Return the routes that openapi.json describes. Building them needs no settings."""
    api = FastAPI(
        title="Manjira API",
        version="0.1.0",
        # The documentation pages load scripts from other hosts.
        docs_url=None,
        redoc_url=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    add_error_handlers(api)
    for module in _ROUTE_MODULES:
        api.include_router(module.router)
    return api


def create_app() -> FastAPI:
    app = create_api()
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    app.mount(CONSOLE_PATH, create_console())
    app.add_middleware(GZipMiddleware, compresslevel=4)
    # The console accepts uploads and sets its own limits.
    app.add_middleware(BodyLimitMiddleware, exempt_path_prefix=f"{CONSOLE_PATH}/")
    # Traversing the start-up objects would pause every request for 100 ms at each full collection.
    gc.freeze()
    return app
