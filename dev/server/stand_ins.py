"""Gateways that need no mail server and no Redis."""

from collections.abc import Mapping
from typing import Any

import gevent
from flask import Flask, current_app

from waybill.gateways.push import SocketPushGateway
from waybill.tasks import JOBS, run_job


class LoggingPushGateway(SocketPushGateway):
    def send(self, token: str | None, title: str, body: str, data: Mapping[str, Any]) -> None:
        print(f"Push to {token or 'an account without a token'}: {title}: {body}", flush=True)
        super().send(token, title, body, data)


class ConsoleMailGateway:
    def send(self, recipient: str, subject: str, body: str) -> None:
        print(f"Mail to {recipient}: {subject}\n{body}\n", flush=True)


class InProcessJobQueue:
    """Runs each job in a greenlet, in place of a Celery worker."""

    def enqueue(self, name: str) -> None:
        gevent.spawn(run_job, current_app._get_current_object(), name)


def schedule_periodic_jobs(app: Flask) -> None:
    """Run every job at its interval, in place of Celery beat."""

    def repeat_job(name: str, interval_seconds: float) -> None:
        while True:
            gevent.sleep(interval_seconds)
            gevent.spawn(run_job, app, name)

    for name, job in JOBS.items():
        gevent.spawn(repeat_job, name, job.interval_seconds)
