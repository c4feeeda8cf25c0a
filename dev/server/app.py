"""The real application, plus what only development needs."""

from pathlib import Path

from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware
from starlette.staticfiles import StaticFiles

from manjira.app import create_app
from manjira.config import get_settings

PREVIEW_DIRECTORY = Path(__file__).parents[2] / "dist" / "preview"


def create_development_app() -> FastAPI:
    app = create_app()
    for path, directory in (
        ("/dev-videos", get_settings().media_directory / "dev-videos"),
        ("/preview", PREVIEW_DIRECTORY),
    ):
        directory.mkdir(parents=True, exist_ok=True)
        app.mount(path, StaticFiles(directory=directory, html=True))
    # Metro serves the browser preview from another port. Phones need no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://[^/]+:8081",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
