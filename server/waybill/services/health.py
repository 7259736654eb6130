from functools import cache

from flask import current_app
from redis import Redis, RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from waybill.config import REDIS_TIMEOUT_SECONDS
from waybill.models import db
from waybill.services.transaction import run_in_transaction


def is_database_available() -> bool:
    try:
        run_in_transaction(lambda: db.session.execute(select(1)))
    except SQLAlchemyError:
        return False
    return True


def is_redis_available() -> bool | None:
    """Return None when the server runs without Redis."""
    if not (redis_url := current_app.config["REDIS_URL"]):
        return None
    try:
        return bool(_get_redis_client(redis_url).ping())
    except RedisError:
        return False


@cache
def _get_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(
        redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
