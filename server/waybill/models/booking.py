import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waybill.models.base import Base, CreatedAt, UuidPrimaryKey, create_partial_index
from waybill.models.bus import MAX_SEAT_COUNT
from waybill.models.enums import BookingState
from waybill.models.trip import Trip

BOOKING_CODE_LENGTH = 8
MAX_PHONE_LENGTH = 30


class Booking(UuidPrimaryKey, CreatedAt, Base):
    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint(f"length(booking_code) = {BOOKING_CODE_LENGTH}", name="code_length"),
        CheckConstraint(f"seat BETWEEN 1 AND {MAX_SEAT_COUNT}", name="seat_in_range"),
        CheckConstraint(
            f"ticket_count BETWEEN 1 AND {MAX_SEAT_COUNT}", name="ticket_count_in_range"
        ),
        CheckConstraint("board_stop_id <> alight_stop_id", name="stops_differ"),
        create_partial_index(
            "uq_bookings_active_seat", "trip_id", "seat", where="state <> 'cancelled'", unique=True
        ),
        create_partial_index(
            "uq_bookings_external_reference",
            "company_id",
            "external_reference",
            where="external_reference IS NOT NULL",
            unique=True,
        ),
        Index(None, "company_id", "created_at", "id"),
        Index(None, "created_at", "id"),
    )

    booking_code: Mapped[str] = mapped_column(unique=True)
    company_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("companies.id"))
    trip_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("trips.id"), index=True)
    passenger_name: Mapped[str]
    passenger_phone: Mapped[str | None]
    external_reference: Mapped[str | None]
    seat: Mapped[int]
    board_stop_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("stops.id"), index=True)
    alight_stop_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("stops.id"), index=True)
    ticket_count: Mapped[int] = mapped_column(default=1)
    state: Mapped[BookingState] = mapped_column(default=BookingState.UNCHECKED)
    validated_at: Mapped[datetime | None]
    validated_by: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("accounts.id"))
    # The scan that boarded the booking. A foreign key would form a cycle with `validations`.
    validation_id: Mapped[uuid.UUID | None]

    trip: Mapped[Trip] = relationship()
