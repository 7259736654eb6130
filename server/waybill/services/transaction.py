"""One commit for each operation, followed by the side effects that the operation requested."""

import logging
import sqlite3
from collections.abc import Callable, Mapping, Sequence
from typing import Any, TypeVar

from psycopg.errors import DeadlockDetected, ForeignKeyViolation, UniqueViolation
from sqlalchemy.exc import DBAPIError

from waybill.gateways import get_gateways
from waybill.models import db

MAX_ATTEMPT_COUNT = 3
CALLBACKS_KEY = "after_commit_callbacks"
CONCURRENCY_ERRORS = (
    DeadlockDetected,
    ForeignKeyViolation,
    UniqueViolation,
    sqlite3.IntegrityError,
)

Result = TypeVar("Result")
logger = logging.getLogger(__name__)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the transaction has committed. A rollback discards it."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def publish_event(room: str | Sequence[str], event: str, payload: Mapping[str, Any]) -> None:
    run_after_commit(lambda: get_gateways().events.publish(room, event, payload))


def enqueue_job(name: str) -> None:
    run_after_commit(lambda: get_gateways().jobs.enqueue(name))


def commit_transaction() -> None:
    db.session.commit()
    for callback in db.session.info.pop(CALLBACKS_KEY, []):
        try:
            callback()
        except Exception:
            # The write is durable, so a failed side effect must not turn it into an error.
            logger.exception("An after-commit callback failed")


def rollback_transaction() -> None:
    db.session.info.pop(CALLBACKS_KEY, None)
    db.session.rollback()


def release_connection() -> None:
    """Return the connection to the pool before slow work. The operation must not have written."""
    db.session.rollback()


def run_in_transaction(operation: Callable[[], Result]) -> Result:
    """Run `operation` and commit, or roll back if it raises.

    The operation runs again when it loses a race to a concurrent transaction, so that its own
    checks see the winner's rows, and when its pooled connection turns out to be closed. A failed
    COMMIT is not repeated, because its outcome is unknown.
    """
    attempt_count = 0
    while True:
        attempt_count += 1
        try:
            result = operation()
            db.session.flush()
        except Exception as error:
            rollback_transaction()
            if attempt_count == MAX_ATTEMPT_COUNT or not _is_retryable(error):
                raise
        else:
            commit_transaction()
            return result


def _is_retryable(error: Exception) -> bool:
    return isinstance(error, DBAPIError) and (
        error.connection_invalidated or isinstance(error.orig, CONCURRENCY_ERRORS)
    )
