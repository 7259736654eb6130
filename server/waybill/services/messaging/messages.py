"""Chat messages."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from waybill.clock import clamp_to_now, get_current_time
from waybill.models import Message, db
from waybill.services.access import Actor
from waybill.services.messaging.conversations import (
    get_conversation,
    get_reader_rooms,
    lock_conversation,
)
from waybill.services.messaging.uploads import attach_upload, get_upload_url
from waybill.services.pagination import Page, paginate
from waybill.services.replays import find_row_by_client_id
from waybill.services.transaction import publish_event


def create_message(
    actor: Actor,
    conversation_id: str,
    message_id: UUID | None,
    text: str | None,
    photo_url: str | None,
    at: datetime | None,
) -> dict[str, Any]:
    """Append a message. The row lock makes sequences commit in order, so `after` skips none."""
    replayed_message = find_row_by_client_id(
        Message, message_id, author_id=actor.account_id, conversation_id=conversation_id
    )
    if replayed_message:
        return describe_message(replayed_message)

    conversation = lock_conversation(actor, conversation_id)
    upload_id = attach_upload(conversation_id, photo_url).id if photo_url else None
    conversation.last_sequence += 1
    conversation.last_message_at = get_current_time()
    message = Message(
        id=message_id,
        conversation_id=conversation_id,
        sequence=conversation.last_sequence,
        author_id=actor.account_id,
        text=text or None,
        upload_id=upload_id,
        at=clamp_to_now(at),
    )
    db.session.add(message)
    db.session.flush()
    row = describe_message(message)
    publish_event(get_reader_rooms(conversation), "message:new", row)
    return row


def list_messages(
    actor: Actor, conversation_id: str, after: int | None, cursor: str | None, limit: int
) -> Page[dict[str, Any]]:
    """List newest first or, with `after`, the messages after that sequence, oldest first."""
    statement = (
        select(Message)
        .where(Message.conversation_id == get_conversation(actor, conversation_id).id)
        .options(joinedload(Message.author))
    )
    if after is not None:
        statement = statement.where(Message.sequence > after)
    page = paginate(statement, (Message.sequence,), cursor, limit, descending=after is None)
    return Page([describe_message(message) for message in page.items], page.next_cursor)


def describe_message(message: Message) -> dict[str, Any]:
    """Return the representation that HTTP responses and `message:new` share."""
    return {
        "id": message.id,
        "conversation_id": message.conversation_id,
        "sequence": message.sequence,
        "author_id": message.author_id,
        "author_name": message.author.name,
        "text": message.text,
        "photo_url": get_upload_url(message.upload_id) if message.upload_id else None,
        "at": message.at,
    }
