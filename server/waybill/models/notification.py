import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waybill.clock import get_current_time
from waybill.models.account import Account
from waybill.models.base import Base, UuidPrimaryKey, create_partial_index
from waybill.models.enums import MailKind, NotificationKind
from waybill.models.trip import Trip


class Notification(UuidPrimaryKey, Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "account_id", "at", "id"),
        Index(None, "trip_id", "at", "id"),
        create_partial_index("ix_notifications_unread", "account_id", where="read_at IS NULL"),
        create_partial_index("ix_notifications_actor_id", "actor_id", where="actor_id IS NOT NULL"),
    )

    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    # The account whose name `data` quotes, so that deleting the account can erase the name.
    actor_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("accounts.id"))
    kind: Mapped[NotificationKind]
    trip_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("trips.id", ondelete="SET NULL"))
    title: Mapped[str]
    body: Mapped[str]
    data: Mapped[dict[str, Any]] = mapped_column(JSON, default=dict)
    at: Mapped[datetime] = mapped_column(default=get_current_time)
    read_at: Mapped[datetime | None]

    account: Mapped[Account] = relationship(foreign_keys=[account_id])
    trip: Mapped[Trip | None] = relationship()

    @property
    def read(self) -> bool:
        return self.read_at is not None


class PendingMail(UuidPrimaryKey, Base):
    """A mail that has yet to be sent. The row is deleted once it has been."""

    __tablename__ = "pending_mails"

    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    kind: Mapped[MailKind]
    notification_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), index=True
    )
    due_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)

    notification: Mapped[Notification | None] = relationship()
