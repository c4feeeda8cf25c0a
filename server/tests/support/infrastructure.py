"""Private PostgreSQL databases, Redis servers and Manjira processes."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parents[2]
# Only the server and the role are taken from it; its database is never opened.
POSTGRES_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://"))


def wait_until(condition, timeout_sec=30):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + timeout_sec
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Condition not met within timeout_sec={timeout_sec}")
        time.sleep(0.02)
    return result


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]


def is_port_open(port):
    with socket.socket() as client_socket:
        return client_socket.connect_ex(("127.0.0.1", port)) == 0


def list_process_tree(pid):
    """Return `pid` and its descendants, each parent before its children. Linux only."""
    child_pids = Path(f"/proc/{pid}/task/{pid}/children").read_text().split()
    return [pid, *(each for child_pid in child_pids for each in list_process_tree(int(child_pid)))]


def _build_database_url(database_name):
    return POSTGRES_URL.set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database in the C locale, where Indic text has no ctype support."""
    name = f"manjira_test_{uuid4().hex[:12]}"
    with psycopg.connect(_build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING UTF8 LOCALE 'C'")
        connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        try:
            yield _build_database_url(name)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


class RedisServer:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}/0"
        self._process = None

    def start(self):
        if self._process is None:
            self._process = subprocess.Popen(
                ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""],
                cwd=self.directory,
                stdout=subprocess.DEVNULL,
            )
            wait_until(lambda: is_port_open(self.port))

    def stop(self):
        if self._process is not None:
            self._process.kill()
            self._process.wait()
            self._process = None

    @contextmanager
    def pause(self):
        """Keep the server's connections open, but let it answer nothing until the block ends."""
        self._process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self._process.send_signal(signal.SIGCONT)


@contextmanager
def start_command(*arguments, **popen_options):
    """Run `python -m manjira` with the test's environment until the block ends."""
    process = subprocess.Popen(
        [sys.executable, "-m", "manjira", *arguments], cwd=SERVER_DIRECTORY, **popen_options
    )
    try:
        yield process
    finally:
        process.terminate()
        process.wait()


@contextmanager
def start_http_server(**popen_options):
    """Yield the base URL of a real server process."""
    port = find_free_port()
    with start_command("serve", "--port", str(port), **popen_options):
        wait_until(lambda: is_port_open(port))
        yield f"http://127.0.0.1:{port}"
