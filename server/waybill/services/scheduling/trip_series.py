"""Repeats a trip on chosen weekdays, creating all of the trips or none."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from waybill.clock import get_current_time
from waybill.models import Trip, TripStatus, db
from waybill.services.access import Actor
from waybill.services.errors import RuleError
from waybill.services.events import publish_trip_updated
from waybill.services.scheduling.trip_notifications import notify_assignment
from waybill.services.scheduling.trip_schedule import (
    Overlap,
    Period,
    ResourceKind,
    find_overlaps,
    reject_overlaps,
)
from waybill.services.scheduling.trips import TripPlan, TripResources, add_trip, lock_plan_resources

MAX_DAYS_AHEAD = 90


@dataclass(frozen=True, kw_only=True)
class SeriesPlan(TripPlan):
    """`depart_at` gives the first possible date and the local time of every departure."""

    weekdays: Collection[int]
    until: date
    time_zone: str
    dry_run: bool


@dataclass(frozen=True)
class Occurrence(Period):
    overlaps: list[Overlap]


@dataclass(frozen=True)
class Series:
    items: list[Occurrence]
    created_count: int


def create_series(actor: Actor, plan: SeriesPlan) -> Series:
    resources = lock_plan_resources(actor, plan)
    if plan.id and not plan.dry_run and (replayed_series := _find_series(plan, resources)):
        return replayed_series

    periods = _drop_existing_trips(plan, list_periods(plan, get_current_time()))
    if not periods:
        raise RuleError(
            "repeat_has_no_dates", "weekdays and until select no new future departure", "until"
        )
    occurrences = _attach_overlaps(plan, periods, resources.route.name)
    if plan.dry_run:
        return Series(occurrences, created_count=0)
    if not plan.accept_overlap:
        reject_overlaps([overlap for item in occurrences for overlap in item.overlaps])

    trips = [add_trip(resources, period, batch_id=plan.id) for period in periods]
    db.session.flush()
    notify_assignment(trips[0], "assigned", trip_count=len(trips))
    # One event is enough: clients refetch their trip lists on any of them.
    publish_trip_updated(trips[0])
    return Series(occurrences, created_count=len(trips))


def list_periods(plan: SeriesPlan, now: datetime) -> list[Period]:
    """Return the future departures, each at the same local time and with the same duration.

    A local time that a daylight-saving change skips moves forward by the length of the gap, and
    one that occurs twice takes the first.
    """
    time_zone = ZoneInfo(plan.time_zone)
    today = now.astimezone(time_zone).date()
    if (plan.until - today).days > MAX_DAYS_AHEAD:
        raise RuleError(
            "repeat_until_too_far",
            f"until must be at most {MAX_DAYS_AHEAD} days ahead",
            "until",
            {"max_days": MAX_DAYS_AHEAD},
        )

    local_departure = plan.depart_at.astimezone(time_zone).replace(fold=0)
    first_day = max(local_departure.date(), today)
    days = (first_day + timedelta(index) for index in range((plan.until - first_day).days + 1))
    departures = (
        datetime.combine(day, local_departure.timetz()).astimezone(UTC)
        for day in days
        if day.isoweekday() in plan.weekdays
    )
    duration = plan.arrive_at - plan.depart_at
    return [Period(depart_at, depart_at + duration) for depart_at in departures if depart_at > now]


def _find_series(plan: SeriesPlan, resources: TripResources) -> Series | None:
    rows = db.session.execute(
        select(Trip.depart_at, Trip.arrive_at)
        .where(Trip.batch_id == plan.id, Trip.company_id == resources.route.company_id)
        .order_by(Trip.depart_at)
    )
    occurrences = [Occurrence(row.depart_at, row.arrive_at, []) for row in rows]
    return Series(occurrences, len(occurrences)) if occurrences else None


def _drop_existing_trips(plan: SeriesPlan, periods: list[Period]) -> list[Period]:
    """Leave out the departures that the bus already has on the route, such as the original."""
    existing_departures = set(
        db.session.scalars(
            select(Trip.depart_at).where(
                Trip.bus_id == plan.bus_id,
                Trip.route_id == plan.route_id,
                Trip.depart_at.in_([period.depart_at for period in periods]),
                Trip.status != TripStatus.CANCELLED,
            )
        )
    )
    return [period for period in periods if period.depart_at not in existing_departures]


def _attach_overlaps(plan: SeriesPlan, periods: list[Period], route_name: str) -> list[Occurrence]:
    whole_period = Period(periods[0].depart_at, periods[-1].arrive_at)
    other_trips = find_overlaps(whole_period, plan.bus_id, plan.captain_id)
    occurrences = []
    for period in periods:
        overlaps = [other_trip for other_trip in other_trips if period.intersects(other_trip)]
        occurrences.append(Occurrence(period.depart_at, period.arrive_at, overlaps))
        # A trip that lasts longer than a day can overlap the next one of its own series.
        other_trips.append(
            Overlap(period.depart_at, period.arrive_at, None, route_name, ResourceKind.BUS)
        )
    return occurrences
