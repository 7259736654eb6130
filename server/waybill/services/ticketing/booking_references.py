"""Matches bookings by `external_reference`, for file imports and the marketplace."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from waybill.models import Booking, BookingState, db
from waybill.services.errors import RuleError


def find_bookings_by_reference(company_id: UUID, references: Sequence[str]) -> dict[str, Booking]:
    rows = db.session.execute(
        select(Booking.external_reference, Booking).where(
            Booking.company_id == company_id, Booking.external_reference.in_(references)
        ),
        execution_options={"populate_existing": True},
    )
    return {str(reference): booking for reference, booking in rows}


def check_booking_trip(booking: Booking, trip_id: UUID) -> None:
    if booking.trip_id != trip_id:
        raise RuleError(
            "reference_on_other_trip",
            f"external_reference belongs to a booking on trip {booking.trip_id}",
            "external_reference",
            {"trip_id": booking.trip_id},
        )


def check_booking_is_active(booking: Booking) -> None:
    """Refuse to confirm a cancelled booking, even with unchanged values: its ticket is void."""
    if booking.state == BookingState.CANCELLED:
        raise RuleError(
            "booking_cancelled",
            "external_reference belongs to a cancelled booking; use a new one",
            "external_reference",
        )
