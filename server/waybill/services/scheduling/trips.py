"""Creates and deletes trips."""

from dataclasses import dataclass
from uuid import UUID

from waybill.models import Account, Bus, Route, Trip, TripStatus, db
from waybill.services.access import Actor, find_replayed_row, require_staff
from waybill.services.errors import RuleError
from waybill.services.events import publish_trip_updated
from waybill.services.scheduling.trip_assignments import assign_captain
from waybill.services.scheduling.trip_lock import lock_accessible_trip
from waybill.services.scheduling.trip_notifications import notify_assignment
from waybill.services.scheduling.trip_schedule import (
    Period,
    check_period,
    find_overlaps,
    get_captain,
    lock_resource,
    reject_overlaps,
)
from waybill.services.ticketing.booking_rules import has_bookings


@dataclass(frozen=True, kw_only=True)
class TripPlan(Period):
    id: UUID | None
    company_id: UUID | None
    route_id: UUID
    bus_id: UUID
    captain_id: UUID | None
    accept_overlap: bool


@dataclass(frozen=True)
class TripResources:
    route: Route
    bus: Bus
    captain: Account | None


def create_trip(actor: Actor, plan: TripPlan) -> Trip:
    resources = lock_plan_resources(actor, plan)
    if replayed_trip := find_replayed_row(actor, Trip, plan.id):
        return replayed_trip
    if not plan.accept_overlap:
        reject_overlaps(find_overlaps(plan, plan.bus_id, plan.captain_id))

    trip = add_trip(resources, plan, id=plan.id)
    db.session.flush()
    notify_assignment(trip, "assigned")
    publish_trip_updated(trip)
    return trip


def delete_trip(actor: Actor, trip_id: UUID) -> None:
    require_staff(actor)
    trip = lock_accessible_trip(actor, trip_id)
    is_booked = has_bookings(trip)
    if trip.status != TripStatus.SCHEDULED or is_booked:
        raise RuleError(
            "trip_not_deletable",
            "Only a scheduled trip without bookings can be deleted",
            details={"status": trip.status, "has_bookings": is_booked},
        )
    assign_captain(trip, None)
    publish_trip_updated(trip)
    db.session.delete(trip)


def lock_plan_resources(actor: Actor, plan: TripPlan) -> TripResources:
    """Check `plan` and lock its route and bus, which also makes a concurrent replay wait."""
    require_staff(actor)
    route = lock_resource(actor, Route, plan.route_id, plan.company_id)
    bus = lock_resource(actor, Bus, plan.bus_id, route.company_id)
    captain = get_captain(route.company_id, plan.captain_id)
    check_period(plan)
    return TripResources(route, bus, captain)


def add_trip(resources: TripResources, period: Period, **ids: UUID | None) -> Trip:
    trip = Trip(
        company_id=resources.route.company_id,
        route=resources.route,
        route_revision=resources.route.revision,
        bus=resources.bus,
        captain=resources.captain,
        depart_at=period.depart_at,
        arrive_at=period.arrive_at,
        **ids,
    )
    db.session.add(trip)
    return trip
