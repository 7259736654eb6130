"""Background jobs. Each works from the database alone, so it can run any number of times."""

from collections.abc import Callable
from dataclasses import dataclass

from celery import Celery, Task
from flask import Flask
from sqlalchemy.exc import SQLAlchemyError

from waybill.gateways.jobs import create_celery_client
from waybill.services.identity.expired_credentials import delete_expired_credentials
from waybill.services.messaging.mail import SEND_DUE_MAIL_JOB
from waybill.services.messaging.mail_delivery import send_next_due_mail
from waybill.services.messaging.uploads import delete_unused_uploads
from waybill.services.transaction import run_in_transaction

HOUR_SECONDS = 3600


@dataclass(frozen=True)
class Job:
    # One transaction. It is repeated for as long as it returns True.
    step: Callable[[], bool | None]
    interval_seconds: int


JOBS = {
    SEND_DUE_MAIL_JOB: Job(send_next_due_mail, interval_seconds=15),
    "delete_expired_credentials": Job(delete_expired_credentials, HOUR_SECONDS),
    "delete_unused_uploads": Job(delete_unused_uploads, HOUR_SECONDS),
}


def run_job(app: Flask, name: str) -> None:
    with app.app_context():
        while run_in_transaction(JOBS[name].step):
            pass


def create_celery(app: Flask) -> Celery:
    """Return the Celery application for `celery worker` and `celery beat`."""
    celery = create_celery_client(app.config["REDIS_URL"])
    celery.conf.update(task_acks_late=True, worker_hijack_root_logger=False)

    def run_task(task: Task) -> None:
        run_job(app, task.name)

    for name, job in JOBS.items():
        task = celery.task(
            run_task,
            name=name,
            bind=True,
            shared=False,
            autoretry_for=(SQLAlchemyError, OSError),
            retry_backoff=True,
        )
        # A run that is still waiting when the next one is due has become redundant.
        celery.add_periodic_task(
            job.interval_seconds, task.s(), name=name, expires=job.interval_seconds
        )
    return celery
