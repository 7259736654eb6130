"""Conversations as the list shows them: with their last message and unread count."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, and_, func, select, true, tuple_
from sqlalchemy.orm import joinedload

from waybill.clock import get_current_time
from waybill.gateways.rooms import get_support_room
from waybill.models import Conversation, ConversationKind, ConversationRead, Message, Trip, db
from waybill.services.access import Actor, build_trip_filter
from waybill.services.messaging.conversations import get_conversation
from waybill.services.messaging.messages import describe_message
from waybill.services.pagination import paginate

# The total covers only the latest conversations, so its cost does not grow with the history.
UNREAD_TOTAL_CONVERSATION_COUNT = 100
# A captain's list leaves out the conversations of older trips.
CAPTAIN_HISTORY = timedelta(days=30)
RECENCY_ORDER = (Conversation.last_message_at, Conversation.id)


def list_conversations(
    actor: Actor, kind: ConversationKind | None, cursor: str | None, limit: int
) -> dict[str, Any]:
    """List conversations that have messages, latest first.

    The first page starts with a non-agent's support conversation, in addition to `limit`.
    """
    list_filter = _build_list_filter(actor)
    statement = (
        select(Conversation)
        .where(list_filter, Conversation.kind == kind if kind else true())
        .options(
            joinedload(Conversation.company),
            joinedload(Conversation.account),
            joinedload(Conversation.trip).options(joinedload(Trip.route), joinedload(Trip.captain)),
        )
    )
    page = paginate(statement, RECENCY_ORDER, cursor, limit, descending=True)
    conversations = page.items
    if not actor.is_agent and not cursor and kind != ConversationKind.TRIP:
        conversations = [get_conversation(actor, get_support_room(actor.account_id)), *page.items]
    return {
        "items": _describe_conversations(actor, conversations),
        "next_cursor": page.next_cursor,
        "unread_count": _count_all_unread_messages(actor, list_filter),
    }


def get_conversation_summary(actor: Actor, conversation_id: str) -> dict[str, Any]:
    return _describe_conversations(actor, [get_conversation(actor, conversation_id)])[0]


def _build_list_filter(actor: Actor) -> ColumnElement[bool]:
    has_messages = Conversation.last_message_at.is_not(None)
    if actor.is_agent:
        return has_messages
    if actor.is_staff:
        is_in_company = Conversation.company_id == actor.company_id
        return and_(has_messages, is_in_company, Conversation.kind == ConversationKind.TRIP)
    # As a subquery, the few trips would be matched against all of the company's conversations.
    trip_ids = db.session.scalars(
        select(Trip.id).where(
            build_trip_filter(actor), Trip.depart_at >= get_current_time() - CAPTAIN_HISTORY
        )
    ).all()
    return and_(has_messages, Conversation.trip_id.in_(trip_ids))


def _count_all_unread_messages(actor: Actor, list_filter: ColumnElement[bool]) -> int:
    """Count for the badge. An agent's badge covers support conversations only."""
    statement = select(Conversation.id).where(list_filter)
    if actor.is_agent:
        statement = statement.where(Conversation.kind == ConversationKind.SUPPORT)
    latest_ids = db.session.scalars(
        statement.order_by(*(column.desc() for column in RECENCY_ORDER)).limit(
            UNREAD_TOTAL_CONVERSATION_COUNT
        )
    )
    conversation_ids = [*latest_ids, get_support_room(actor.account_id)]
    return sum(_count_unread_messages(actor, conversation_ids).values())


def _count_unread_messages(actor: Actor, conversation_ids: Sequence[str]) -> dict[str, int]:
    unread_count = (
        select(func.count())
        .where(
            Message.conversation_id == Conversation.id,
            Message.sequence > func.coalesce(ConversationRead.sequence, 0),
            Message.author_id != actor.account_id,
        )
        .correlate(Conversation, ConversationRead)
        .scalar_subquery()
    )
    is_own_marker = and_(
        ConversationRead.conversation_id == Conversation.id,
        ConversationRead.account_id == actor.account_id,
    )
    rows = db.session.execute(
        select(Conversation.id, unread_count.label("unread_count"))
        .outerjoin(ConversationRead, is_own_marker)
        .where(Conversation.id.in_(conversation_ids))
    )
    return {row.id: row.unread_count for row in rows}


def _describe_conversations(
    actor: Actor, conversations: Sequence[Conversation]
) -> list[dict[str, Any]]:
    conversation_ids = [conversation.id for conversation in conversations]
    last_message_keys = select(Conversation.id, Conversation.last_sequence).where(
        Conversation.id.in_(conversation_ids)
    )
    last_messages = {
        message.conversation_id: describe_message(message)
        for message in db.session.scalars(
            select(Message)
            .where(tuple_(Message.conversation_id, Message.sequence).in_(last_message_keys))
            .options(joinedload(Message.author))
        )
    }
    unread_counts = _count_unread_messages(actor, conversation_ids)
    return [
        {
            "id": conversation.id,
            "kind": conversation.kind,
            "company_id": conversation.company.id if conversation.company else None,
            "company_name": conversation.company.name if conversation.company else None,
            "trip": conversation.trip,
            "account": conversation.account,
            "last_message": last_messages.get(conversation.id),
            "unread_count": unread_counts.get(conversation.id, 0),
        }
        for conversation in conversations
    ]
