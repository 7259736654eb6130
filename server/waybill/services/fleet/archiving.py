"""Deleting a bus or a route without breaking the trips that use it."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select

from waybill.clock import get_current_time
from waybill.models import RUNNING_TRIP_STATUSES, Bus, Route, Trip, TripStatus, db
from waybill.services.access import Actor, get_company_row, require_staff
from waybill.services.errors import NotFoundError, RuleError

Archivable = TypeVar("Archivable", Bus, Route)


def get_active_row(
    actor: Actor, model: type[Archivable], row_id: UUID, *, lock: bool = False
) -> Archivable:
    require_staff(actor)
    row = get_company_row(actor, model, row_id, lock=lock)
    if row.archived_at:
        raise NotFoundError(f"{model.__name__} {row_id} not found")
    return row


def delete_or_archive(row: Bus | Route, uses_row: ColumnElement[bool], in_use_code: str) -> None:
    """Delete the locked `row`, or archive it if past trips match `uses_row`."""
    now = get_current_time()
    is_unfinished = or_(
        Trip.status.in_(RUNNING_TRIP_STATUSES),
        and_(Trip.status == TripStatus.SCHEDULED, Trip.arrive_at > now),
    )
    if trip_count := db.session.scalar(select(func.count()).where(uses_row, is_unfinished)):
        raise RuleError(
            in_use_code,
            f"{type(row).__name__} {row.id} is used by {trip_count} running or future trips",
            details={"trip_count": trip_count},
        )
    if db.session.scalar(select(exists().where(uses_row))):
        row.archived_at = now
    else:
        db.session.delete(row)
