"""Creates notifications: a row for the inbox, a push and, for a notice, a reminder mail."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import timedelta
from functools import partial
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select

from waybill.clock import get_current_time
from waybill.gateways import get_gateways
from waybill.gateways.events import convert_to_json
from waybill.models import (
    Account,
    AccountStatus,
    MailKind,
    Notification,
    NotificationKind,
    PendingMail,
    Role,
    Trip,
    db,
)
from waybill.services.events import TripReference
from waybill.services.messaging.notification_text import compose_notification_text
from waybill.services.transaction import run_after_commit

# A notice is a notification to a captain whose reading operations can follow.
NOTICE_KINDS = (
    NotificationKind.INSTRUCTION,
    NotificationKind.SCHEDULE_CHANGE,
    NotificationKind.CANCELLATION,
)
REMINDER_DELAY = timedelta(minutes=5)


def notify_accounts(
    account_ids: Iterable[UUID | None],
    kind: NotificationKind,
    trip: TripReference | None,
    data: Mapping[str, Any],
    actor_id: UUID | None = None,
) -> None:
    """Notify each approved account among `account_ids` once."""
    for account in _list_recipients(Account.id.in_(list(filter(None, account_ids)))):
        create_notification(account, kind, trip, data, actor_id)


def notify_operators(
    trip: TripReference,
    kind: NotificationKind,
    data: Mapping[str, Any],
    actor_id: UUID | None = None,
) -> None:
    """Notify the approved operators of the trip's company, except the one who acted."""
    operators = _list_recipients(
        Account.company_id == trip.company_id, Account.role == Role.OPERATOR
    )
    for operator in operators:
        if operator.id != actor_id:
            create_notification(operator, kind, trip, data, actor_id)


def create_notification(
    account: Account,
    kind: NotificationKind,
    trip: TripReference | None,
    data: Mapping[str, Any],
    actor_id: UUID | None,
    notification_id: UUID | None = None,
) -> Notification:
    """`actor_id` is the account that `data` names. Deleting that account erases the name."""
    stored_trip = db.session.get_one(Trip, trip.id) if trip else None
    stored_data = convert_to_json(data)
    title, body = compose_notification_text(
        kind, stored_data, stored_trip.route.name if stored_trip else None
    )
    notification = Notification(
        id=notification_id or uuid4(),
        account_id=account.id,
        account=account,
        actor_id=actor_id,
        kind=kind,
        trip_id=trip.id if trip else None,
        trip=stored_trip,
        title=title,
        body=body,
        data=stored_data,
        at=get_current_time(),
    )
    db.session.add(notification)
    if kind in NOTICE_KINDS and account.role == Role.CAPTAIN:
        _schedule_reminder(notification)
    row = describe_notification(notification)
    run_after_commit(partial(get_gateways().push.send, account.push_token, title, body, row))
    return notification


def describe_notification(notification: Notification) -> dict[str, Any]:
    """Return the representation that the inbox and the push share."""
    trip = notification.trip
    return {
        "id": notification.id,
        "account_id": notification.account_id,
        "kind": notification.kind,
        "trip_id": notification.trip_id,
        "trip": {"route_name": trip.route.name, "depart_at": trip.depart_at} if trip else None,
        "title": notification.title,
        "body": notification.body,
        "data": notification.data,
        "read": notification.read,
        "at": notification.at,
    }


def _list_recipients(*conditions: ColumnElement[bool]) -> Sequence[Account]:
    statement = select(Account).where(Account.status == AccountStatus.APPROVED, *conditions)
    return db.session.scalars(statement).all()


def _schedule_reminder(notification: Notification) -> None:
    db.session.add(
        PendingMail(
            account_id=notification.account_id,
            kind=MailKind.UNREAD_NOTICE,
            notification=notification,
            due_at=notification.at + REMINDER_DELAY,
        )
    )
