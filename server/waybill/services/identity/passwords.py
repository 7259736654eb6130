"""Password hashing, bounded so that a burst of sign-ins cannot starve other requests."""

import secrets
import threading
from collections.abc import Callable
from functools import cache
from typing import TypeVar

from passlib.context import CryptContext

from waybill.gateways.threads import run_in_thread
from waybill.services.errors import ServiceUnavailableError

QUEUE_TIMEOUT_SECONDS = 10

Result = TypeVar("Result")

# Argon2id with 19 MiB and 2 passes, on one lane so that a hash occupies one core.
_context = CryptContext(
    ["argon2"],
    argon2__type="ID",
    argon2__memory_cost=19 * 1024,
    argon2__rounds=2,
    argon2__parallelism=1,
)
_hashing_lock = threading.Lock()


def hash_password(password: str) -> str:
    return _run_exclusively(lambda: _context.hash(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Without `password_hash`, take the time of a real check and return False."""
    compared_hash = password_hash or _get_dummy_hash()
    return _run_exclusively(lambda: _context.verify(password, compared_hash))


@cache
def _get_dummy_hash() -> str:
    return hash_password(secrets.token_hex())


def _run_exclusively(function: Callable[[], Result]) -> Result:
    if not _hashing_lock.acquire(timeout=QUEUE_TIMEOUT_SECONDS):
        raise ServiceUnavailableError("Too many password checks are waiting")
    try:
        return run_in_thread(function)
    finally:
        _hashing_lock.release()
