"""The Celery application.

PostgreSQL records all pending work and a periodic task in each domain picks it up, so a message
in Redis only makes a job start sooner. Tasks must therefore be safe to run twice.
"""

import logging
import signal
import sys
import time
from collections.abc import Callable
from multiprocessing import Process

from celery import Celery, Task
from kombu.exceptions import OperationalError

from manjira.config import get_settings
from manjira.redis_client import REDIS_TIMEOUT_SEC

logger = logging.getLogger(__name__)

# An encode can take minutes, so it has its own queue and processes, and mail never waits for it.
ENCODING_QUEUE = "encoding"
DEFAULT_QUEUE = "celery"
DEFAULT_QUEUE_CONCURRENCY = 2
CONSUMER_POLL_INTERVAL_SEC = 1

celery_app = Celery(
    "manjira", include=["manjira.accounts.tasks", "manjira.ingest.tasks", "manjira.library.tasks"]
)
celery_app.add_defaults(
    lambda: {
        "broker_url": get_settings().redis_url,
        "broker_connection_max_retries": None,
        "broker_transport_options": {
            "socket_connect_timeout": REDIS_TIMEOUT_SEC,
            # Without it, each message to an unresponsive Redis blocks a request thread for good.
            "socket_timeout": REDIS_TIMEOUT_SEC,
            "max_retries": 0,
        },
        "beat_scheduler": "celery.beat:Scheduler",
        "task_ignore_result": True,
        "task_publish_retry": False,
        "worker_enable_remote_control": False,
        "worker_prefetch_multiplier": 1,
    }
)


def register_periodic_task(interval_sec: float) -> Callable[[Callable[[], None]], Task]:
    """Return a decorator that makes a function a task, which every worker's scheduler repeats."""

    def register_task(function: Callable[[], None]) -> Task:
        task = celery_app.task(function)
        # Touching the task reads the settings, which importing this module must not need.
        celery_app.on_after_finalize.connect(
            lambda **_: celery_app.add_periodic_task(interval_sec, task.s(), expires=interval_sec),
            weak=False,
        )
        return task

    return register_task


def enqueue_task(task: Task, *arguments: str) -> None:
    """Ask a worker to run `task` now. Call it after the commit that records the work."""
    try:
        task.delay(*arguments)
    except OperationalError as error:
        logger.warning("Task %s deferred to its periodic run: %s", task.name, error)


def run_worker(encoding_concurrency: int | None) -> None:
    """Consume both queues. If either consumer ends, exit so that the supervisor restarts both."""
    consumers = [
        Process(target=_consume_queue, args=(DEFAULT_QUEUE, DEFAULT_QUEUE_CONCURRENCY)),
        Process(target=_consume_queue, args=(ENCODING_QUEUE, encoding_concurrency)),
    ]
    for consumer in consumers:
        consumer.start()
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    try:
        # Pool processes inherit their consumer's sentinel, so waiting on it would miss a kill.
        while all(consumer.is_alive() for consumer in consumers):
            time.sleep(CONSUMER_POLL_INTERVAL_SEC)
        sys.exit("A queue consumer exited")
    finally:
        # A second signal would otherwise abandon the consumers in the middle of their shutdown.
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, signal.SIG_IGN)
        for consumer in consumers:
            consumer.terminate()
        for consumer in consumers:
            consumer.join()


def _consume_queue(queue_name: str, concurrency: int | None) -> None:
    celery_app.Worker(
        queues=[queue_name],
        beat=queue_name == DEFAULT_QUEUE,
        concurrency=concurrency,
        loglevel="WARNING",
        quiet=True,
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
    ).start()
