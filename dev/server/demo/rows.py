from datetime import datetime, timedelta
from typing import TypeVar

from waybill.clock import get_current_time
from waybill.models import Base, db

Row = TypeVar("Row", bound=Base)


def save(row: Row) -> Row:
    db.session.add(row)
    db.session.flush()
    return row


def get_past_time(minutes_ago: float) -> datetime:
    return get_current_time() - timedelta(minutes=minutes_ago)
