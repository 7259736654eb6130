"""What a company's API key can do: list its trips, and put bookings by external reference."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from waybill.clock import get_current_time
from waybill.models import Booking, BookingState, Trip, db
from waybill.services.errors import NotFoundError
from waybill.services.pagination import Page, paginate
from waybill.services.scheduling.trip_lock import lock_trips
from waybill.services.scheduling.trip_schedule import build_period_filter
from waybill.services.ticketing.booking_references import (
    check_booking_is_active,
    check_booking_trip,
    find_bookings_by_reference,
)
from waybill.services.ticketing.booking_rules import IS_ACTIVE, BookingChange
from waybill.services.ticketing.bookings import apply_booking_changes


@dataclass(frozen=True)
class TripAvailability:
    trip: Trip
    free_seats: list[int]
    remaining_capacity: int


def list_trips(
    company_id: UUID, start: datetime | None, end: datetime | None, cursor: str | None, limit: int
) -> Page[TripAvailability]:
    """List the trips under way between `start` (now by default) and `end`, by departure."""
    statement = (
        select(Trip)
        .where(Trip.company_id == company_id, build_period_filter(start or get_current_time(), end))
        .options(joinedload(Trip.route), joinedload(Trip.bus), selectinload(Trip.stops))
    )
    page = paginate(statement, [Trip.depart_at, Trip.id], cursor, limit)
    ticket_counts = _get_ticket_counts_by_seat([trip.id for trip in page.items])
    items = [_build_availability(trip, ticket_counts[trip.id]) for trip in page.items]
    return Page(items, page.next_cursor)


def confirm_booking(company_id: UUID, reference: str, trip_id: UUID, **values: Any) -> Booking:
    """Create the booking, or give the existing one these values. Stops default to the ends."""
    trip = _lock_company_trip(company_id, trip_id)
    booking = _find_booking(company_id, reference)
    if booking is not None:
        check_booking_trip(booking, trip_id)
        check_booking_is_active(booking)
    defaults = {
        "external_reference": reference,
        "passenger_phone": None,
        "ticket_count": 1,
        "board_stop_id": trip.stops[0].id,
        "alight_stop_id": trip.stops[-1].id,
    }
    return apply_booking_changes(trip, [BookingChange(booking, defaults | values)])[0]


def cancel_booking(company_id: UUID, reference: str, trip_id: UUID | None) -> Booking:
    booking = _find_booking(company_id, reference)
    if booking is None:
        raise NotFoundError("No booking has this external_reference", "external_reference")
    trip = _lock_company_trip(company_id, trip_id or booking.trip_id)
    check_booking_trip(booking, trip.id)
    db.session.refresh(booking)
    change = BookingChange(booking, {"state": BookingState.CANCELLED})
    return apply_booking_changes(trip, [change])[0]


def _find_booking(company_id: UUID, reference: str) -> Booking | None:
    return find_bookings_by_reference(company_id, [reference]).get(reference)


def _lock_company_trip(company_id: UUID, trip_id: UUID) -> Trip:
    trips = lock_trips(Trip.id == trip_id, Trip.company_id == company_id)
    if not trips:
        raise NotFoundError(f"Trip {trip_id} not found", "trip_id")
    return trips[0]


def _get_ticket_counts_by_seat(trip_ids: list[UUID]) -> dict[UUID, dict[int, int]]:
    ticket_counts: dict[UUID, dict[int, int]] = defaultdict(dict)
    statement = select(Booking.trip_id, Booking.seat, Booking.ticket_count).where(
        Booking.trip_id.in_(trip_ids), IS_ACTIVE
    )
    for trip_id, seat, ticket_count in db.session.execute(statement):
        ticket_counts[trip_id][seat] = ticket_count
    return ticket_counts


def _build_availability(trip: Trip, ticket_counts: dict[int, int]) -> TripAvailability:
    return TripAvailability(
        trip,
        free_seats=[seat for seat in range(1, trip.bus.seats + 1) if seat not in ticket_counts],
        remaining_capacity=max(trip.bus.seats - sum(ticket_counts.values()), 0),
    )
