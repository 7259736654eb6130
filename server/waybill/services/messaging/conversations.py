"""Who may use a conversation, and how far each account has read it."""

from uuid import UUID

from waybill.gateways import rooms
from waybill.models import Account, Company, Conversation, ConversationKind, ConversationRead, db
from waybill.services.access import Actor, get_trip
from waybill.services.errors import NotFoundError
from waybill.services.events import get_trip_reader_rooms
from waybill.services.transaction import publish_event


def get_conversation(actor: Actor, conversation_id: str) -> Conversation:
    """Return the conversation. One that has no row yet is returned unsaved and empty."""
    empty_conversation = _build_conversation(actor, conversation_id)
    return db.session.get(Conversation, conversation_id) or empty_conversation


def lock_conversation(actor: Actor, conversation_id: str) -> Conversation:
    """Return the conversation, saved, with its row locked until the transaction ends."""
    conversation = get_conversation(actor, conversation_id)
    db.session.add(conversation)
    db.session.flush()
    db.session.refresh(conversation, with_for_update={"key_share": True})
    return conversation


def get_reader_rooms(conversation: Conversation) -> list[str]:
    if conversation.trip:
        return get_trip_reader_rooms(conversation.trip)
    return [conversation.id, rooms.AGENTS_ROOM]


def mark_conversation_read(actor: Actor, conversation_id: str, sequence: int) -> None:
    """Move the actor's read marker forward to `sequence`, at most to the last message."""
    read_sequence = min(sequence, get_conversation(actor, conversation_id).last_sequence)
    marker = db.session.get(
        ConversationRead, (conversation_id, actor.account_id), with_for_update=True
    )
    if read_sequence <= (marker.sequence if marker else 0):
        return
    marker = marker or ConversationRead(
        conversation_id=conversation_id, account_id=actor.account_id
    )
    marker.sequence = read_sequence
    db.session.add(marker)
    payload = {"conversation_id": conversation_id}
    publish_event(rooms.get_account_room(actor.account_id), "conversation:read", payload)


def _build_conversation(actor: Actor, conversation_id: str) -> Conversation:
    """Check the actor's access and return the conversation as it is before its first message."""
    kind, subject_id = _parse_conversation_id(conversation_id)
    conversation = Conversation(id=conversation_id, kind=kind, last_sequence=0)
    if kind == ConversationKind.TRIP:
        conversation.trip = trip = get_trip(actor, subject_id)
        conversation.company = db.session.get(Company, trip.company_id)
        return conversation

    is_reader = actor.is_agent or subject_id == actor.account_id
    account = db.session.get(Account, subject_id) if is_reader else None
    if account is None or account.deleted_at:
        raise NotFoundError("Conversation not found")
    conversation.account = account
    conversation.company = account.company
    return conversation


def _parse_conversation_id(conversation_id: str) -> tuple[ConversationKind, UUID]:
    prefix, _, suffix = conversation_id.partition("_")
    try:
        kind, subject_id = ConversationKind(prefix), UUID(suffix)
    except ValueError:
        raise NotFoundError("Conversation not found") from None
    # `UUID` also accepts other spellings, each of which would start a separate conversation.
    if suffix != str(subject_id):
        raise NotFoundError("Conversation not found")
    return kind, subject_id
