from typing import Any

from waybill.api.blueprint import Blueprint, authenticate
from waybill.api.schemas.common import PageQuerySchema
from waybill.api.schemas.notifications import (
    InstructionCreateSchema,
    NoticePageSchema,
    NoticeQuerySchema,
    NoticeSchema,
    NotificationPageSchema,
    NotificationSelectionSchema,
    UnreadCountSchema,
)
from waybill.models import Notification
from waybill.services.access import Actor
from waybill.services.messaging import inbox, notices
from waybill.services.pagination import Page

blueprint = Blueprint("notifications", __name__)


@blueprint.get("/notifications")
@authenticate
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, NotificationPageSchema)
def list_notifications(actor: Actor, query: dict[str, Any]) -> dict[str, Any]:
    """List the account's inbox, newest first."""
    return inbox.list_notifications(actor, **query)


@blueprint.post("/notifications/read")
@authenticate
@blueprint.arguments(NotificationSelectionSchema)
@blueprint.response(200, UnreadCountSchema)
def mark_notifications_read(actor: Actor, body: dict[str, Any]) -> dict[str, int]:
    """Mark the notifications with `ids`, those of `trip_id`, or `all` as read."""
    inbox.mark_notifications_read(actor, body["ids"], body["trip_id"])
    return {"unread_count": inbox.count_unread_notifications(actor)}


@blueprint.post("/instructions")
@authenticate
@blueprint.arguments(InstructionCreateSchema)
@blueprint.response(201, NoticeSchema)
def create_instruction(actor: Actor, body: dict[str, Any]) -> Notification:
    """Send an instruction to the captain of `trip_id`, or to `captain_id`."""
    return notices.create_instruction(actor, **body)


@blueprint.get("/notices")
@authenticate
@blueprint.arguments(NoticeQuerySchema, location="query")
@blueprint.response(200, NoticePageSchema)
def list_notices(actor: Actor, query: dict[str, Any]) -> Page[Notification]:
    """List the instructions, changes and cancellations sent to captains, and when each was read."""
    return notices.list_notices(actor, **query)
