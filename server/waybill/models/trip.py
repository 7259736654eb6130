import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waybill.clock import get_current_time
from waybill.models.account import Account
from waybill.models.base import Base, CreatedAt, UuidPrimaryKey, create_partial_index
from waybill.models.bus import Bus
from waybill.models.enums import NoteCategory, TripActionKind, TripStatus
from waybill.models.route import Route, Stop


class Trip(UuidPrimaryKey, CreatedAt, Base):
    __tablename__ = "trips"
    __table_args__ = (
        CheckConstraint("arrive_at > depart_at", name="arrival_after_departure"),
        CheckConstraint(
            "(status = 'cancelled') = (cancel_reason IS NOT NULL)", name="reason_when_cancelled"
        ),
        Index(None, "depart_at", "id"),
        Index(None, "company_id", "depart_at", "id"),
        Index(None, "captain_id", "depart_at", "id"),
        Index(None, "bus_id", "depart_at"),
        Index(None, "route_id", "status", "route_revision"),
        Index(None, "status", "company_id", "depart_at"),
        create_partial_index("ix_trips_batch_id", "batch_id", where="batch_id IS NOT NULL"),
    )

    company_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("companies.id"))
    route_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("routes.id"))
    route_revision: Mapped[int]
    bus_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("buses.id"))
    captain_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("accounts.id"))
    depart_at: Mapped[datetime]
    arrive_at: Mapped[datetime]
    # The earliest departure before a postponement, which an offline device may still rely on.
    earliest_depart_at: Mapped[datetime | None]
    status: Mapped[TripStatus] = mapped_column(default=TripStatus.SCHEDULED)
    cancel_reason: Mapped[str | None]
    status_changed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Increments on an edit or a status change; clients send it back for optimistic locking.
    version: Mapped[int] = mapped_column(default=1)
    # Increments on any change to the trip, its bookings, validations or notes.
    revision: Mapped[int] = mapped_column(default=1)
    # The id of the request that created a repeated series, by which a replay finds it.
    batch_id: Mapped[uuid.UUID | None]

    route: Mapped[Route] = relationship()
    bus: Mapped[Bus] = relationship()
    captain: Mapped[Account | None] = relationship()
    stops: Mapped[list[Stop]] = relationship(
        primaryjoin="and_(Trip.route_id == foreign(Stop.route_id),"
        " Trip.route_revision == foreign(Stop.route_revision))",
        order_by=Stop.seq,
        viewonly=True,
    )


class FormerCaptain(Base):
    """A captain who was taken off a trip and may still upload its offline scans."""

    __tablename__ = "former_captains"

    trip_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), primary_key=True
    )
    captain_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"), primary_key=True)
    unassigned_at: Mapped[datetime]


class TripAction(UuidPrimaryKey, Base):
    """An action, stored under the client's id so that a replay has no second effect."""

    __tablename__ = "trip_actions"

    trip_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), index=True
    )
    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    kind: Mapped[TripActionKind]
    at: Mapped[datetime]
    is_applied: Mapped[bool] = mapped_column(default=True)


class TripNote(UuidPrimaryKey, CreatedAt, Base):
    __tablename__ = "trip_notes"
    __table_args__ = (Index(None, "trip_id", "at", "id"),)

    trip_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("trips.id", ondelete="CASCADE"))
    author_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    category: Mapped[NoteCategory]
    text: Mapped[str]
    at: Mapped[datetime] = mapped_column(default=get_current_time)

    author: Mapped[Account] = relationship()
