"""An account's own notifications."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import joinedload

from waybill.clock import get_current_time
from waybill.gateways.rooms import get_account_room
from waybill.models import Notification, NotificationKind, Trip, db
from waybill.services.access import Actor
from waybill.services.events import get_staff_rooms, publish_trip_updated
from waybill.services.messaging.notifications import NOTICE_KINDS, describe_notification
from waybill.services.pagination import paginate
from waybill.services.transaction import publish_event

MAX_UNREAD_COUNT = 1000
# While unread, these kinds mark their trip as needing action.
ATTENTION_KINDS = (*NOTICE_KINDS, NotificationKind.CONFLICT)


def list_notifications(actor: Actor, cursor: str | None, limit: int) -> dict[str, Any]:
    statement = (
        select(Notification)
        .where(Notification.account_id == actor.account_id)
        .options(joinedload(Notification.trip).joinedload(Trip.route))
    )
    page = paginate(statement, (Notification.at, Notification.id), cursor, limit, descending=True)
    return {
        "items": [describe_notification(notification) for notification in page.items],
        "next_cursor": page.next_cursor,
        "unread_count": count_unread_notifications(actor),
    }


def count_unread_notifications(actor: Actor) -> int:
    """Stop at `MAX_UNREAD_COUNT`, so that the cost does not grow with the unread rows."""
    unread_rows = (
        select(Notification.account_id)
        .where(Notification.account_id == actor.account_id, Notification.read_at.is_(None))
        .limit(MAX_UNREAD_COUNT)
    )
    return db.session.execute(select(func.count()).select_from(unread_rows.subquery())).scalar_one()


def mark_notifications_read(
    actor: Actor, ids: Sequence[UUID] | None = None, trip_id: UUID | None = None
) -> None:
    """Mark the actor's notifications with `ids`, those of `trip_id`, or all if neither is given."""
    statement = update(Notification).where(
        Notification.account_id == actor.account_id, Notification.read_at.is_(None)
    )
    if ids is not None:
        statement = statement.where(Notification.id.in_(ids))
    if trip_id is not None:
        statement = statement.where(Notification.trip_id == trip_id)
    rows = db.session.execute(
        statement.values(read_at=get_current_time()).returning(
            Notification.kind, Notification.trip_id
        )
    ).all()
    if not rows:
        return

    rooms = [get_account_room(actor.account_id)]
    if trip_ids := {row.trip_id for row in rows if row.kind in ATTENTION_KINDS}:
        rooms += get_staff_rooms(actor.company_id)
        for trip in db.session.scalars(select(Trip).where(Trip.id.in_(trip_ids))):
            publish_trip_updated(trip)
    publish_event(rooms, "notification:read", {"account_id": actor.account_id})
