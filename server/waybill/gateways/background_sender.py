"""Moves writes to Redis out of the request."""

import logging
from collections.abc import Callable
from contextlib import suppress
from queue import Full, Queue
from threading import Lock, Thread

MAX_BACKLOG = 10_000

logger = logging.getLogger(__name__)


class BackgroundSender:
    """Runs best-effort calls in order on one thread (a greenlet under gevent).

    A call that fails, or that finds the backlog full, is dropped. Callers keep whatever must not
    be lost in the database.
    """

    def __init__(self, name: str) -> None:
        self._name = name
        self._backlog: Queue[Callable[[], object]] = Queue(MAX_BACKLOG)
        self._start_lock = Lock()
        self._is_started = False

    def submit(self, send: Callable[[], object]) -> None:
        # The thread starts on first use because a thread does not survive a fork.
        with self._start_lock:
            if not self._is_started:
                Thread(target=self._drain_backlog, name=self._name, daemon=True).start()
                self._is_started = True
        with suppress(Full):
            self._backlog.put_nowait(send)

    def _drain_backlog(self) -> None:
        is_failing = False
        while True:
            send = self._backlog.get()
            try:
                send()
                is_failing = False
            except Exception as error:
                if not is_failing:
                    logger.warning("Dropping %s until Redis responds: %s", self._name, error)
                is_failing = True
