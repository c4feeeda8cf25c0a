"""The uvicorn configuration."""

import logging
import os
from copy import deepcopy
from typing import Any

import uvicorn
from uvicorn.config import LOGGING_CONFIG

# Longer than the pauses between a listener's taps, since a new connection costs round trips.
KEEP_ALIVE_TIMEOUT_SEC = 75
# Open audio streams would otherwise delay a restart until their songs end.
SHUTDOWN_TIMEOUT_SEC = 5
# The only message that a client sends holds its access token.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


class QueryStringFilter(logging.Filter):
    """Removes query strings, which hold stream and reset tokens, from uvicorn's log lines."""

    def filter(self, record: logging.LogRecord) -> bool:
        if isinstance(record.args, tuple):
            record.args = tuple(
                argument.partition("?")[0] if isinstance(argument, str) else argument
                for argument in record.args
            )
        return True


def build_log_config() -> dict[str, Any]:
    log_config = deepcopy(LOGGING_CONFIG)
    log_config["filters"] = {"query_string": {"()": QueryStringFilter}}
    for handler in log_config["handlers"].values():
        handler["filters"] = ["query_string"]
    log_config["loggers"]["manjira"] = {"handlers": ["default"], "level": "INFO"}
    return log_config


def run_http_server(app_factory_path: str, **uvicorn_options: Any) -> None:  # noqa: ANN401
    # With an arena for each thread, glibc's heap fragments and grows while audio is streamed. glibc
    # reads this at start-up, so it reaches the worker processes but not this one.
    os.environ.setdefault("MALLOC_ARENA_MAX", "1")
    uvicorn.run(
        app_factory_path,
        factory=True,
        log_config=build_log_config(),
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SEC,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SEC,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        **uvicorn_options,
    )
