import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waybill.models.base import Base, CreatedAt, UuidPrimaryKey
from waybill.models.search_text import Searchable

MIN_STOP_COUNT = 2
MAX_STOP_COUNT = 200


class Stop(UuidPrimaryKey, Base):
    """A stop in one revision of a route. `seq` counts from 0."""

    __tablename__ = "stops"
    __table_args__ = (
        UniqueConstraint("route_id", "route_revision", "seq"),
        CheckConstraint("offset_min >= 0", name="offset_not_negative"),
        CheckConstraint("lat BETWEEN -90 AND 90", name="lat_in_range"),
        CheckConstraint("lon BETWEEN -180 AND 180", name="lon_in_range"),
        CheckConstraint("(lat IS NULL) = (lon IS NULL)", name="coordinates_paired"),
    )

    route_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("routes.id", ondelete="CASCADE"))
    route_revision: Mapped[int] = mapped_column(default=1)
    seq: Mapped[int]
    name: Mapped[str]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    offset_min: Mapped[int]


class Route(UuidPrimaryKey, CreatedAt, Searchable, Base):
    """Scheduled trips follow the current `revision`; other trips keep the one they ran with."""

    __tablename__ = "routes"
    __table_args__ = (
        Index(None, "company_id", "search_text", "id"),
        Index(None, "search_text", "id"),
    )
    searched_attributes = ("name",)

    company_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("companies.id"))
    name: Mapped[str]
    revision: Mapped[int] = mapped_column(default=1)
    archived_at: Mapped[datetime | None]

    stops: Mapped[list[Stop]] = relationship(
        primaryjoin="and_(Route.id == foreign(Stop.route_id),"
        " Route.revision == foreign(Stop.route_revision))",
        order_by=Stop.seq,
        viewonly=True,
    )
