from typing import Any

from waybill.api.blueprint import Blueprint, authenticate
from waybill.api.schemas.conversations import (
    ConversationPageSchema,
    ConversationQuerySchema,
    ConversationSchema,
    MessageCreateSchema,
    MessagePageSchema,
    MessageQuerySchema,
    MessageSchema,
    ReadMarkerSchema,
)
from waybill.services.access import Actor
from waybill.services.messaging import conversation_list, conversations, messages
from waybill.services.pagination import Page

blueprint = Blueprint("conversations", __name__)


@blueprint.get("/conversations")
@authenticate
@blueprint.arguments(ConversationQuerySchema, location="query")
@blueprint.response(200, ConversationPageSchema)
def list_conversations(actor: Actor, query: dict[str, Any]) -> dict[str, Any]:
    """List conversations by latest message, after the account's own support conversation."""
    return conversation_list.list_conversations(actor, **query)


@blueprint.get("/conversations/<conversation_id>")
@authenticate
@blueprint.response(200, ConversationSchema)
def get_conversation(actor: Actor, conversation_id: str) -> dict[str, Any]:
    """Get `trip_<trip id>` or `support_<account id>`, also before its first message."""
    return conversation_list.get_conversation_summary(actor, conversation_id)


@blueprint.post("/conversations/<conversation_id>/read")
@authenticate
@blueprint.arguments(ReadMarkerSchema)
@blueprint.response(204)
def mark_conversation_read(actor: Actor, body: dict[str, Any], conversation_id: str) -> None:
    """Mark the messages up to `sequence` as read."""
    conversations.mark_conversation_read(actor, conversation_id, **body)


@blueprint.get("/conversations/<conversation_id>/messages")
@authenticate
@blueprint.arguments(MessageQuerySchema, location="query")
@blueprint.response(200, MessagePageSchema)
def list_messages(
    actor: Actor, query: dict[str, Any], conversation_id: str
) -> Page[dict[str, Any]]:
    """List messages newest first or, with `after`, those after that sequence, oldest first."""
    return messages.list_messages(actor, conversation_id, **query)


@blueprint.post("/conversations/<conversation_id>/messages")
@authenticate
@blueprint.arguments(MessageCreateSchema)
@blueprint.response(201, MessageSchema)
def create_message(actor: Actor, body: dict[str, Any], conversation_id: str) -> dict[str, Any]:
    """Send text, an uploaded photo or both."""
    return messages.create_message(actor, conversation_id, **body)
