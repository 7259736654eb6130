"""Checks of what a trip is planned with: its times, route, bus and captain."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto
from functools import partial
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, or_, select, true

from waybill.models import OPEN_TRIP_STATUSES, Account, AccountStatus, Bus, Role, Route, Trip, db
from waybill.services.access import Actor
from waybill.services.errors import NotFoundError, RuleError
from waybill.services.fleet.archiving import get_active_row

# Also bounds the index range that a search for the trips of a period has to read.
MAX_TRIP_DURATION = timedelta(days=7)

Resource = TypeVar("Resource", Bus, Route)


class ResourceKind(StrEnum):
    BUS = auto()
    CAPTAIN = auto()


@dataclass(frozen=True)
class Period:
    depart_at: datetime
    arrive_at: datetime

    def intersects(self, other: "Period") -> bool:
        return self.depart_at < other.arrive_at and other.depart_at < self.arrive_at


@dataclass(frozen=True)
class Overlap(Period):
    """Another trip of the same bus or captain. `trip_id` is None for one that is only planned."""

    trip_id: UUID | None
    route_name: str
    resource: ResourceKind


def check_period(period: Period) -> None:
    if period.arrive_at <= period.depart_at:
        raise RuleError(
            "arrival_not_after_departure", "arrive_at must be after depart_at", "arrive_at"
        )
    if period.arrive_at - period.depart_at > MAX_TRIP_DURATION:
        raise RuleError(
            "trip_too_long",
            f"arrive_at must be at most {MAX_TRIP_DURATION.days} days after depart_at",
            "arrive_at",
            {"max_days": MAX_TRIP_DURATION.days},
        )


def lock_resource(
    actor: Actor, model: type[Resource], row_id: UUID, company_id: UUID | None
) -> Resource:
    """Lock a bus or route, so that it is not edited or deleted while a trip takes it up."""
    not_found = NotFoundError(
        f"{model.__name__} {row_id} not found", f"{model.__name__.lower()}_id"
    )
    try:
        row = get_active_row(actor, model, row_id, lock=True)
    except NotFoundError:
        raise not_found from None
    if company_id not in (None, row.company_id):
        raise not_found
    return row


def get_captain(company_id: UUID, captain_id: UUID | None) -> Account | None:
    if captain_id is None:
        return None
    account = db.session.get(Account, captain_id)
    if account is None or account.company_id != company_id:
        raise NotFoundError(f"Account {captain_id} not found", "captain_id")
    if account.role != Role.CAPTAIN or account.status != AccountStatus.APPROVED:
        raise RuleError(
            "captain_not_available", "captain_id must name an approved captain", "captain_id"
        )
    return account


def build_period_filter(start: datetime | None, end: datetime | None) -> ColumnElement[bool]:
    """Match the trips that are under way at some time from `start` until just before `end`."""
    conditions = []
    if start is not None:
        conditions += [Trip.arrive_at > start, Trip.depart_at >= start - MAX_TRIP_DURATION]
    if end is not None:
        conditions.append(Trip.depart_at < end)
    return and_(true(), *conditions)


def find_overlaps(
    period: Period, bus_id: UUID | None, captain_id: UUID | None, own_trip_id: UUID | None = None
) -> list[Overlap]:
    """Return the open trips during `period` of the bus and of the captain, if given."""
    uses_captain = false() if captain_id is None else Trip.captain_id == captain_id
    rows = db.session.execute(
        select(Trip.id, Trip.depart_at, Trip.arrive_at, Trip.bus_id, Trip.captain_id, Route.name)
        .join(Trip.route)
        .where(
            or_(Trip.bus_id == bus_id, uses_captain),
            build_period_filter(period.depart_at, period.arrive_at),
            Trip.status.in_(OPEN_TRIP_STATUSES),
            Trip.id != own_trip_id,
        )
        .order_by(Trip.depart_at)
    )
    overlaps = []
    for row in rows:
        overlap = partial(Overlap, row.depart_at, row.arrive_at, row.id, row.name)
        if row.bus_id == bus_id:
            overlaps.append(overlap(ResourceKind.BUS))
        if captain_id is not None and row.captain_id == captain_id:
            overlaps.append(overlap(ResourceKind.CAPTAIN))
    return overlaps


def reject_overlaps(overlaps: Sequence[Overlap]) -> None:
    if overlaps:
        raise RuleError(
            "trip_overlap",
            "The bus or captain has another trip at that time; accept_overlap saves it anyway",
            details={"overlaps": [asdict(overlap) for overlap in overlaps]},
        )
