import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waybill.models.base import Base, CreatedAt, UuidPrimaryKey
from waybill.models.enums import AccountStatus, Role
from waybill.models.search_text import Searchable


class Company(UuidPrimaryKey, CreatedAt, Searchable, Base):
    __tablename__ = "companies"
    __table_args__ = (Index(None, "search_text", "id"),)
    searched_attributes = ("name", "code")

    name: Mapped[str]
    # Stored in upper case.
    code: Mapped[str] = mapped_column(unique=True)


class Account(UuidPrimaryKey, CreatedAt, Searchable, Base):
    """A user. Deletion erases the personal data and keeps the row for the trip history."""

    __tablename__ = "accounts"
    __table_args__ = (
        CheckConstraint("(role = 'agent') = (company_id IS NULL)", name="company_unless_agent"),
        CheckConstraint("(email IS NULL) = (deleted_at IS NOT NULL)", name="email_unless_deleted"),
        Index(None, "company_id", "search_text", "id"),
        Index(None, "search_text", "id"),
        Index(None, "status", "role"),
    )
    searched_attributes = ("name", "email")

    company_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("companies.id"))
    role: Mapped[Role]
    name: Mapped[str]
    # Stored in lower case.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    status: Mapped[AccountStatus] = mapped_column(default=AccountStatus.PENDING)
    push_token: Mapped[str | None]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    first_signed_in_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    company: Mapped[Company | None] = relationship()
