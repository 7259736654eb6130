"""Demo chat messages and notifications. They are backdated, so no push or mail is sent."""

from datetime import datetime
from typing import Any

from dev.server.demo.rows import get_past_time, save
from waybill.gateways.events import convert_to_json
from waybill.models import (
    Account,
    Conversation,
    ConversationKind,
    ConversationRead,
    Message,
    Notification,
    NotificationKind,
    Trip,
)
from waybill.services.messaging.notification_text import compose_notification_text

READ_AFTER_MINUTES = 60


def add_conversation(
    subject: Trip | Account, messages: list[dict[str, Any]], accounts: dict[str, Account]
) -> None:
    """Add the chat of a trip, or the support chat of an account."""
    is_trip = isinstance(subject, Trip)
    kind = ConversationKind.TRIP if is_trip else ConversationKind.SUPPORT
    conversation = save(
        Conversation(
            id=f"{kind}_{subject.id}",
            kind=kind,
            company_id=subject.company_id,
            trip_id=subject.id if is_trip else None,
            account_id=None if is_trip else subject.id,
        )
    )
    read_sequences = {}
    for fields in messages:
        conversation.last_sequence += 1
        conversation.last_message_at = get_past_time(fields["minutes_ago"])
        author_id = accounts[fields["author"]].id
        read_sequences[author_id] = conversation.last_sequence
        save(
            Message(
                conversation_id=conversation.id,
                sequence=conversation.last_sequence,
                author_id=author_id,
                text=fields["text"],
                at=conversation.last_message_at,
            )
        )
    for account_id, sequence in read_sequences.items():
        save(
            ConversationRead(
                conversation_id=conversation.id, account_id=account_id, sequence=sequence
            )
        )


def add_notification(
    recipient: Account, kind: NotificationKind, trip: Trip, data: dict[str, Any], at: datetime
) -> None:
    stored_data = convert_to_json(data)
    title, body = compose_notification_text(kind, stored_data, trip.route.name)
    save(
        Notification(
            account_id=recipient.id,
            kind=kind,
            trip_id=trip.id,
            title=title,
            body=body,
            data=stored_data,
            at=at,
            read_at=at if at < get_past_time(READ_AFTER_MINUTES) else None,
        )
    )
