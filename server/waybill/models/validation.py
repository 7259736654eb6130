import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waybill.clock import get_current_time
from waybill.models.account import Account
from waybill.models.base import Base, UuidPrimaryKey, create_enum_type, create_partial_index
from waybill.models.booking import Booking
from waybill.models.enums import ConflictReason, ValidationResult


class Validation(UuidPrimaryKey, Base):
    """One scan, stored under the id that the device generated."""

    __tablename__ = "validations"
    __table_args__ = (
        Index(None, "trip_id", "at", "id"),
        create_partial_index(
            "ix_validations_conflicts", "trip_id", where="conflict_reason IS NOT NULL"
        ),
    )

    trip_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("trips.id", ondelete="CASCADE"))
    scanned_value: Mapped[str]
    booking_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("bookings.id"))
    result: Mapped[ValidationResult]
    # The time of the scan by the corrected clock, and as the device's own clock reported it.
    at: Mapped[datetime]
    device_at: Mapped[datetime | None]
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)
    by: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    # False only in a device's queue.
    synced: Mapped[bool] = mapped_column(default=True)
    is_offline: Mapped[bool] = mapped_column(default=False)
    device_result: Mapped[ValidationResult | None] = mapped_column(
        create_enum_type(ValidationResult, name="device_result")
    )
    conflict_reason: Mapped[ConflictReason | None]
    # For `already_used`: when the booking was boarded, so that a replay returns the same time.
    first_scanned_at: Mapped[datetime | None]
    undone_at: Mapped[datetime | None]
    undone_by: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("accounts.id"))

    booking: Mapped[Booking | None] = relationship()
    by_account: Mapped[Account] = relationship(foreign_keys=[by])
    undone_by_account: Mapped[Account | None] = relationship(foreign_keys=[undone_by])
