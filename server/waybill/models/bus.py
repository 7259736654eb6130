import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from waybill.models.base import Base, CreatedAt, UuidPrimaryKey, create_partial_index
from waybill.models.search_text import Searchable

MAX_SEAT_COUNT = 90


class Bus(UuidPrimaryKey, CreatedAt, Searchable, Base):
    __tablename__ = "buses"
    __table_args__ = (
        CheckConstraint(f"seats BETWEEN 1 AND {MAX_SEAT_COUNT}", name="seats_in_range"),
        create_partial_index(
            "uq_buses_active_plate", "company_id", "plate", where="archived_at IS NULL", unique=True
        ),
        Index(None, "company_id", "search_text", "id"),
        Index(None, "search_text", "id"),
    )
    searched_attributes = ("plate", "model")

    company_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("companies.id"))
    plate: Mapped[str]
    model: Mapped[str]
    seats: Mapped[int]
    archived_at: Mapped[datetime | None]
