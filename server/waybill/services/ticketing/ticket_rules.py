"""Pure ticket rules. The app has the same ones; test/rule-cases.json keeps the two equal."""

import re
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol
from uuid import UUID

from waybill.models import (
    OPEN_TRIP_STATUSES,
    RUNNING_TRIP_STATUSES,
    BookingState,
    Role,
    TripStatus,
    ValidationResult,
)
from waybill.models.booking import BOOKING_CODE_LENGTH
from waybill.services.errors import RuleError

VALIDATION_LEAD_TIME = timedelta(minutes=120)
CAPTAIN_UNDO_WINDOW = timedelta(minutes=15)

# Generated codes leave out the look-alike characters 0, O, 1, I and L.
BOOKING_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
BOOKING_CODE_PATTERN = re.compile(f"[A-Za-z0-9]{{{BOOKING_CODE_LENGTH}}}")
QR_PAYLOAD_PATTERN = re.compile(
    rf"BK:({BOOKING_CODE_PATTERN.pattern}):([0-9a-f]{{8}}(?:-[0-9a-f]{{4}}){{3}}-[0-9a-f]{{12}})",
    re.ASCII | re.IGNORECASE,
)

RESULTS_BY_BOOKING_STATE = {
    BookingState.UNCHECKED: ValidationResult.VALID,
    BookingState.NO_SHOW: ValidationResult.VALID,
    BookingState.BOARDED: ValidationResult.ALREADY_USED,
    BookingState.CANCELLED: ValidationResult.CANCELLED,
}


@dataclass(frozen=True)
class Ticket:
    """`trip_id` is None for a typed booking code."""

    booking_code: str
    trip_id: UUID | None


class TicketBooking(Protocol):
    trip_id: UUID
    state: BookingState


def generate_booking_code() -> str:
    return "".join(secrets.choice(BOOKING_CODE_ALPHABET) for _ in range(BOOKING_CODE_LENGTH))


def format_qr_payload(booking_code: str, trip_id: UUID) -> str:
    return f"BK:{booking_code}:{trip_id}"


def parse_ticket(scanned_value: str) -> Ticket | None:
    """Parse a QR payload or a booking code, ignoring letter case, whitespace and code hyphens."""
    text = "".join(scanned_value.split())
    if payload := QR_PAYLOAD_PATTERN.fullmatch(text):
        return Ticket(payload[1].upper(), UUID(payload[2]))
    code = text.replace("-", "")
    return Ticket(code.upper(), None) if BOOKING_CODE_PATTERN.fullmatch(code) else None


def decide_validation_result(
    trip_id: UUID, ticket: Ticket | None, booking: TicketBooking | None
) -> ValidationResult:
    """`booking` is the company's booking that has the ticket's code."""
    if ticket is None or booking is None:
        return ValidationResult.UNKNOWN
    if booking.trip_id != trip_id or ticket.trip_id not in (None, trip_id):
        return ValidationResult.WRONG_TRIP
    return RESULTS_BY_BOOKING_STATE[booking.state]


def check_validation_window(
    status: TripStatus, depart_at: datetime, status_changed_at: datetime, at: datetime
) -> None:
    """Require that a scan made `at` that time falls before the trip's arrival or cancellation."""
    if status not in OPEN_TRIP_STATUSES and at >= status_changed_at:
        raise RuleError(
            "validation_window_closed",
            f"at must precede the time at which the trip became {status}",
            details={"status": status, "closed_at": status_changed_at},
        )
    opens_at = depart_at - VALIDATION_LEAD_TIME
    if at < opens_at:
        raise RuleError(
            "validation_window_not_open",
            f"at must not precede {opens_at.isoformat()}",
            details={"opens_at": opens_at},
        )


def check_undo_window(role: Role, validated_at: datetime, at: datetime) -> None:
    if role == Role.CAPTAIN and at - validated_at > CAPTAIN_UNDO_WINDOW:
        raise RuleError(
            "undo_window_closed", f"A captain can undo a validation for {CAPTAIN_UNDO_WINDOW}"
        )


def check_no_show(trip_status: TripStatus, booking_state: BookingState) -> None:
    if trip_status not in (*RUNNING_TRIP_STATUSES, TripStatus.ARRIVED):
        raise RuleError("trip_not_departed", f"A no-show needs a departed trip, got {trip_status}")
    if booking_state != BookingState.UNCHECKED:
        raise RuleError(
            "booking_not_unchecked",
            f"A no-show needs an unchecked booking, got {booking_state}",
            details={"state": booking_state},
        )
