"""Enqueues background jobs."""

from functools import partial
from typing import Protocol

from celery import Celery

from waybill.gateways.background_sender import BackgroundSender

BROKER_TIMEOUT_SECONDS = 5


class JobQueue(Protocol):
    def enqueue(self, name: str) -> None:
        """Request a run of the job `name`, without blocking. The request may be lost."""


class CeleryJobQueue:
    def __init__(self, redis_url: str) -> None:
        self._celery = create_celery_client(redis_url)
        self._sender = BackgroundSender("jobs")

    def enqueue(self, name: str) -> None:
        self._sender.submit(partial(self._celery.send_task, name, retry=False))


def create_celery_client(redis_url: str) -> Celery:
    """Return a Celery application with the broker settings and no tasks."""
    celery = Celery("waybill", broker=redis_url, set_as_current=False)
    celery.conf.update(
        task_default_queue="waybill",
        task_ignore_result=True,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
    )
    return celery
