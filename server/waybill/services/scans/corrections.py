"""Undoes a boarding and marks a no-show. Both can be queued offline and replayed."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from waybill.clock import clamp_to_now
from waybill.models import (
    Booking,
    BookingState,
    Trip,
    TripActionKind,
    Validation,
    ValidationResult,
    db,
)
from waybill.services.access import Actor, can_access_company, can_access_trip
from waybill.services.errors import NotFoundError, RuleError
from waybill.services.events import publish_trip_updated
from waybill.services.scheduling.trip_actions import is_action_applied, record_action
from waybill.services.scheduling.trip_lock import lock_trip
from waybill.services.ticketing.bookings import clear_boarding, lock_booking
from waybill.services.ticketing.ticket_rules import check_no_show, check_undo_window


@dataclass(frozen=True)
class Correction:
    """`booking` is None when the actor may not read it."""

    booking: Booking | None
    trip_revision: int


def undo_validation(actor: Actor, validation_id: UUID, at: datetime | None) -> Correction:
    """A captain who was taken off the trip can still undo their own scans."""
    not_found = NotFoundError(f"Validation {validation_id} not found")
    validation = db.session.get(Validation, validation_id)
    trip = db.session.get(Trip, validation.trip_id) if validation else None
    if validation is None or trip is None or not can_access_company(actor, trip.company_id):
        raise not_found
    lock_trip(trip)
    can_read_trip = can_access_trip(actor, trip.company_id, trip.captain_id)
    if not can_read_trip and validation.by != actor.account_id:
        raise not_found

    db.session.refresh(validation)
    booking = validation.booking
    if validation.undone_at is None:
        _apply_undo(actor, validation, clamp_to_now(at))
        publish_trip_updated(trip)
    is_readable = can_read_trip and booking is not None and booking.trip_id == trip.id
    return Correction(booking if is_readable else None, trip.revision)


def mark_no_show(
    actor: Actor, booking_id: UUID, action_id: UUID | None, at: datetime | None
) -> Correction:
    trip, booking = lock_booking(actor, booking_id)
    if not is_action_applied(actor, trip, action_id, TripActionKind.NO_SHOW):
        if booking.state != BookingState.NO_SHOW:
            check_no_show(trip.status, booking.state)
            booking.state = BookingState.NO_SHOW
            publish_trip_updated(trip)
        record_action(actor, trip, action_id, TripActionKind.NO_SHOW, clamp_to_now(at))
    return Correction(booking, trip.revision)


def _apply_undo(actor: Actor, validation: Validation, at: datetime) -> None:
    if ValidationResult.VALID not in (validation.result, validation.device_result):
        raise RuleError(
            "validation_not_undoable",
            f"A validation with result {validation.result} boarded no one",
        )
    check_undo_window(actor.role, validation.at, at)
    validation.undone_at = max(at, validation.at)
    validation.undone_by = actor.account_id
    # A booking that another scan boarded, or that was cancelled since, keeps its state.
    if validation.booking is not None and validation.booking.validation_id == validation.id:
        clear_boarding(validation.booking, BookingState.UNCHECKED)
