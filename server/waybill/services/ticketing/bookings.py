"""Creates, edits and cancels bookings, for the editor, file imports and the marketplace."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select

from waybill.models import Booking, BookingState, Trip, db
from waybill.services.access import Actor, find_replayed_row, get_company_row, require_staff
from waybill.services.events import publish_trip_updated
from waybill.services.scheduling.trip_lock import lock_accessible_trip
from waybill.services.ticketing.booking_rules import BookingChange, check_booking_changes
from waybill.services.ticketing.ticket_rules import generate_booking_code


def list_trip_bookings(trip_id: UUID) -> list[Booking]:
    """Return every booking of the trip by seat, the cancelled ones included."""
    statement = select(Booking).filter_by(trip_id=trip_id).order_by(Booking.seat, Booking.id)
    return list(db.session.scalars(statement, execution_options={"populate_existing": True}))


def get_booking(actor: Actor, booking_id: UUID) -> Booking:
    require_staff(actor)
    return get_company_row(actor, Booking, booking_id)


def create_booking(actor: Actor, trip_id: UUID, **values: Any) -> Booking:
    require_staff(actor)
    trip = lock_accessible_trip(actor, trip_id)
    if replayed_booking := find_replayed_row(actor, Booking, values.get("id")):
        return replayed_booking
    return apply_booking_changes(trip, [BookingChange(None, values)])[0]


def update_booking(actor: Actor, booking_id: UUID, values: Mapping[str, Any]) -> Booking:
    require_staff(actor)
    trip, booking = lock_booking(actor, booking_id)
    return apply_booking_changes(trip, [BookingChange(booking, values)])[0]


def lock_booking(actor: Actor, booking_id: UUID) -> tuple[Trip, Booking]:
    """Lock the booking's trip and return both as they are under the lock."""
    booking = get_company_row(actor, Booking, booking_id)
    trip = lock_accessible_trip(actor, booking.trip_id)
    db.session.refresh(booking)
    return trip, booking


def apply_booking_changes(trip: Trip, changes: Sequence[BookingChange]) -> list[Booking]:
    """Apply all of `changes` to a locked trip, or raise the first rule that one breaks."""
    for error in check_booking_changes(trip, changes):
        if error is not None:
            raise error

    _release_seats(changes)
    bookings = [_apply_change(trip, change) for change in changes]
    db.session.flush()
    if any(change.changed_values for change in changes):
        publish_trip_updated(trip)
    return bookings


def clear_boarding(booking: Booking, state: BookingState) -> None:
    booking.state = state
    booking.validated_at = booking.validated_by = booking.validation_id = None


def _release_seats(changes: Sequence[BookingChange]) -> None:
    """Take moving bookings out of the unique seat index, which is checked row by row.

    Without this, two bookings could not swap seats, nor one take the seat that another leaves.
    """
    states = {
        change.booking: change.booking.state
        for change in changes
        if change.booking is not None and change.releases_seat
    }
    for booking in states:
        booking.state = BookingState.CANCELLED
    db.session.flush()
    for booking, state in states.items():
        booking.state = state


def _apply_change(trip: Trip, change: BookingChange) -> Booking:
    booking = change.booking
    if booking is None:
        booking = Booking(
            company_id=trip.company_id, trip=trip, booking_code=generate_booking_code()
        )
        db.session.add(booking)
    for name, value in change.changed_values.items():
        setattr(booking, name, value)
    if change.is_cancellation:
        clear_boarding(booking, BookingState.CANCELLED)
    return booking
