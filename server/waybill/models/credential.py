import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waybill.models.account import Account
from waybill.models.base import Base, CreatedAt, UuidPrimaryKey


class RefreshToken(UuidPrimaryKey, CreatedAt, Base):
    """The session of one signed-in device. Deleting the row also revokes its access tokens."""

    __tablename__ = "refresh_tokens"

    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    token_hash: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class PasswordResetCode(CreatedAt, Base):
    __tablename__ = "password_reset_codes"

    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"), primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class ApiKey(UuidPrimaryKey, CreatedAt, Base):
    __tablename__ = "api_keys"
    __table_args__ = (Index(None, "company_id", "created_at", "id"),)

    company_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("companies.id"))
    name: Mapped[str]
    # The first characters of the key, which identify it in the list.
    key_prefix: Mapped[str]
    key_hash: Mapped[str] = mapped_column(unique=True)
    created_by: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    last_used_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]

    creator: Mapped[Account] = relationship()
