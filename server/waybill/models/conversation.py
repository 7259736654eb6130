import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waybill.clock import get_current_time
from waybill.models.account import Account, Company
from waybill.models.base import Base, CreatedAt, UuidPrimaryKey, create_partial_index
from waybill.models.enums import ConversationKind
from waybill.models.trip import Trip


class Conversation(Base):
    """The chat of a trip (`trip_<trip id>`) or of an account (`support_<account id>`)."""

    __tablename__ = "conversations"
    __table_args__ = (
        CheckConstraint("(kind = 'trip') = (trip_id IS NOT NULL)", name="trip_matches_kind"),
        CheckConstraint(
            "(kind = 'support') = (account_id IS NOT NULL)", name="account_matches_kind"
        ),
        Index(None, "company_id", "last_message_at", "id"),
        Index(None, "kind", "last_message_at", "id"),
        Index(None, "last_message_at", "id"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[ConversationKind]
    company_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("companies.id"))
    trip_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), unique=True
    )
    account_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("accounts.id"), unique=True)
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[datetime | None]

    company: Mapped[Company | None] = relationship()
    trip: Mapped[Trip | None] = relationship()
    account: Mapped[Account | None] = relationship()


class Upload(UuidPrimaryKey, CreatedAt, Base):
    """A photo. The row outlives its conversation so that the clean-up job can delete the file."""

    __tablename__ = "uploads"
    __table_args__ = (
        create_partial_index("ix_uploads_unattached", "created_at", where="attached_at IS NULL"),
    )

    conversation_id: Mapped[str | None] = mapped_column(
        ForeignKey("conversations.id", ondelete="SET NULL"), index=True
    )
    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    attached_at: Mapped[datetime | None]


class Message(UuidPrimaryKey, Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        CheckConstraint("text IS NOT NULL OR upload_id IS NOT NULL", name="text_or_photo"),
        create_partial_index("ix_messages_upload_id", "upload_id", where="upload_id IS NOT NULL"),
    )

    conversation_id: Mapped[str] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"))
    # Gapless within the conversation, from 1.
    sequence: Mapped[int]
    author_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"))
    text: Mapped[str | None]
    upload_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("uploads.id"))
    at: Mapped[datetime] = mapped_column(default=get_current_time)

    author: Mapped[Account] = relationship()


class ConversationRead(Base):
    """The sequence of the last message that an account has read in a conversation."""

    __tablename__ = "conversation_reads"

    conversation_id: Mapped[str] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    account_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("accounts.id"), primary_key=True)
    sequence: Mapped[int] = mapped_column(default=0)
