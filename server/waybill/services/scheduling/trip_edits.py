"""Changes the route, bus, captain or times of a trip."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from waybill.models import Bus, Route, Trip, TripStatus, db
from waybill.services.access import Actor, get_trip, require_staff
from waybill.services.errors import RuleError, VersionConflictError
from waybill.services.events import publish_trip_updated
from waybill.services.scheduling.status_rules import check_trip_is_open
from waybill.services.scheduling.trip_assignments import assign_captain
from waybill.services.scheduling.trip_lock import lock_trip
from waybill.services.scheduling.trip_notifications import notify_schedule_change
from waybill.services.scheduling.trip_schedule import (
    Period,
    check_period,
    find_overlaps,
    get_captain,
    lock_resource,
    reject_overlaps,
)
from waybill.services.ticketing.booking_rules import check_bookings_fit, has_bookings

FIELDS_FIXED_AT_DEPARTURE = ("route_id", "depart_at")


def edit_trip(
    actor: Actor, trip_id: UUID, version: int, accept_overlap: bool = False, **values: Any
) -> Trip:
    """Apply those of route_id, bus_id, captain_id, depart_at and arrive_at that differ."""
    require_staff(actor)
    trip = get_trip(actor, trip_id)
    _check_version(trip, version)
    changes = {name: value for name, value in values.items() if getattr(trip, name) != value}
    if not changes:
        return trip

    route, bus = trip.route, trip.bus
    if "route_id" in changes:
        route = lock_resource(actor, Route, changes["route_id"], trip.company_id)
    if "bus_id" in changes:
        bus = lock_resource(actor, Bus, changes["bus_id"], trip.company_id)
    _check_version(lock_trip(trip), version)

    new_captain = get_captain(trip.company_id, changes.get("captain_id"))
    period = Period(
        changes.get("depart_at", trip.depart_at), changes.get("arrive_at", trip.arrive_at)
    )
    _check_changes(trip, changes, period, bus)
    if not accept_overlap:
        _check_new_overlaps(trip, changes, period)

    if "captain_id" in changes:
        assign_captain(trip, None)
        _apply_schedule(trip, route, bus, period)
        assign_captain(trip, new_captain)
    else:
        notify_schedule_change(trip, _apply_schedule(trip, route, bus, period))
    trip.version += 1
    publish_trip_updated(trip)
    return trip


def _check_version(trip: Trip, version: int) -> None:
    if trip.version != version:
        raise VersionConflictError()


def _check_changes(trip: Trip, changes: Mapping[str, Any], period: Period, bus: Bus) -> None:
    check_trip_is_open(trip.status)
    for field in FIELDS_FIXED_AT_DEPARTURE:
        if field in changes and trip.status != TripStatus.SCHEDULED:
            raise RuleError(
                "trip_already_departed", f"{field} cannot change after departure", field
            )
    check_period(period)
    if "route_id" in changes and has_bookings(trip):
        raise RuleError(
            "route_change_with_bookings",
            "route_id cannot change on a trip with bookings",
            "route_id",
        )
    if "bus_id" in changes:
        check_bookings_fit([trip.id], bus.seats, field="bus_id")


def _check_new_overlaps(trip: Trip, changes: Mapping[str, Any], period: Period) -> None:
    """An overlap that this edit does not touch was accepted earlier, and is not raised again."""
    kept_resources = {}
    if period != Period(trip.depart_at, trip.arrive_at):
        kept_resources = {"bus_id": trip.bus_id, "captain_id": trip.captain_id}
    resources = {**kept_resources, **changes}
    reject_overlaps(
        find_overlaps(period, resources.get("bus_id"), resources.get("captain_id"), trip.id)
    )


def _apply_schedule(trip: Trip, route: Route, bus: Bus, period: Period) -> list[dict[str, Any]]:
    """Set the values on `trip` and return what changed, as `{field, from, to}`."""
    candidates = [
        ("depart_at", trip.depart_at != period.depart_at, trip.depart_at, period.depart_at),
        ("arrive_at", trip.arrive_at != period.arrive_at, trip.arrive_at, period.arrive_at),
        ("bus", trip.bus_id != bus.id, trip.bus.plate, bus.plate),
        ("route", trip.route_id != route.id, trip.route.name, route.name),
    ]
    if period.depart_at > trip.depart_at:
        trip.earliest_depart_at = min(trip.depart_at, trip.earliest_depart_at or trip.depart_at)
    if trip.route_id != route.id:
        trip.route, trip.route_revision = route, route.revision
    trip.bus, trip.depart_at, trip.arrive_at = bus, period.depart_at, period.arrive_at
    db.session.flush()
    return [
        {"field": field, "from": old_value, "to": new_value}
        for field, is_changed, old_value, new_value in candidates
        if is_changed
    ]
