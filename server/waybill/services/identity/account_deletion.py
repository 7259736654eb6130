"""Erases an account's personal data. Trips, scans and notes keep referring to the emptied row."""

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import joinedload

from waybill.clock import get_current_time
from waybill.models import (
    RUNNING_TRIP_STATUSES,
    Account,
    AccountStatus,
    Conversation,
    Notification,
    PasswordResetCode,
    PendingMail,
    Trip,
    TripStatus,
    db,
)
from waybill.services.access import Actor
from waybill.services.errors import RuleError
from waybill.services.events import disconnect_account, publish_trip_updated
from waybill.services.identity.accounts import require_another_agent
from waybill.services.identity.profile import confirm_password
from waybill.services.identity.sessions import revoke_account_sessions
from waybill.services.messaging.notification_text import compose_notification_text
from waybill.services.scheduling.trip_lock import lock_trips

DELETED_ACCOUNT_NAME = "Deleted account"
NOTIFICATION_NAME_KEYS = ("actor_name", "author_name", "sender_name")


def delete_own_account(actor: Actor, password: str) -> None:
    account = confirm_password(actor, password, "password")
    require_another_agent(account)
    _unassign_trips(account)

    revoke_account_sessions(account.id)
    for model in (PasswordResetCode, PendingMail, Notification, Conversation):
        db.session.execute(delete(model).where(model.account_id == account.id))
    _remove_name_from_notifications(account)
    account.name = DELETED_ACCOUNT_NAME
    account.email = account.password_hash = account.push_token = None
    account.time_zone = "UTC"
    account.status = AccountStatus.SUSPENDED
    account.deleted_at = get_current_time()
    disconnect_account(account.id)


def _unassign_trips(account: Account) -> None:
    is_assigned = Trip.captain_id == account.id
    scheduled_trips = lock_trips(is_assigned, Trip.status == TripStatus.SCHEDULED)
    is_running = exists().where(is_assigned, Trip.status.in_(RUNNING_TRIP_STATUSES))
    if db.session.scalar(select(is_running)):
        raise RuleError("captain_has_running_trip", "The account is the captain of a running trip")
    for trip in scheduled_trips:
        trip.captain_id = None
        trip.version += 1
        publish_trip_updated(trip)


def _remove_name_from_notifications(account: Account) -> None:
    statement = (
        select(Notification)
        .options(joinedload(Notification.trip).joinedload(Trip.route))
        .where(Notification.actor_id == account.id)
    )
    for notification in db.session.scalars(statement):
        notification.data = {
            key: DELETED_ACCOUNT_NAME if key in NOTIFICATION_NAME_KEYS else value
            for key, value in notification.data.items()
        }
        route_name = notification.trip.route.name if notification.trip else None
        notification.title, notification.body = compose_notification_text(
            notification.kind, notification.data, route_name
        )
