"""Moves a trip to its next status or cancels it."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select

from waybill.clock import clamp_to_now
from waybill.models import (
    ConflictReason,
    NotificationKind,
    Trip,
    TripAction,
    TripActionKind,
    TripStatus,
    db,
)
from waybill.services.access import Actor
from waybill.services.errors import VersionConflictError
from waybill.services.events import publish_trip_updated
from waybill.services.messaging.notifications import notify_operators
from waybill.services.scheduling.status_rules import NEXT_STATUSES, check_status_change
from waybill.services.scheduling.trip_actions import is_action_applied, record_action
from waybill.services.scheduling.trip_lock import lock_accessible_trip
from waybill.services.scheduling.trip_notifications import notify_status_change

ACTION_KIND = TripActionKind.STATUS_CHANGE


@dataclass(frozen=True)
class StatusChange:
    """A queued change carries `action_id`, which makes it idempotent, and its own time."""

    version: int
    status: TripStatus
    cancel_reason: str | None = None
    action_id: UUID | None = None
    at: datetime | None = None


class ReportedConflictError(VersionConflictError):
    """A refusal whose transaction holds a notification, and so must still be committed."""


def change_status(actor: Actor, trip_id: UUID, change: StatusChange) -> Trip:
    trip = lock_accessible_trip(actor, trip_id)
    if is_action_applied(actor, trip, change.action_id, ACTION_KIND):
        return trip

    at = clamp_to_now(change.at)
    if trip.version != change.version:
        if change.action_id and _is_first_move_after_cancellation(actor, trip, change.status):
            _report_move_after_cancellation(actor, trip, change.action_id, at)
            raise ReportedConflictError()
        raise VersionConflictError()
    check_status_change(trip.status, change.status, actor.role, trip.depart_at, at)

    trip.status = change.status
    trip.status_changed_at = at
    trip.cancel_reason = change.cancel_reason
    trip.version += 1
    record_action(actor, trip, change.action_id, ACTION_KIND, at)
    notify_status_change(actor, trip)
    publish_trip_updated(trip)
    return trip


def _is_first_move_after_cancellation(actor: Actor, trip: Trip, status: TripStatus) -> bool:
    if actor.is_staff or trip.status != TripStatus.CANCELLED:
        return False
    was_reported = exists().where(TripAction.trip_id == trip.id, ~TripAction.is_applied)
    return status in NEXT_STATUSES.values() and not db.session.scalar(select(was_reported))


def _report_move_after_cancellation(
    actor: Actor, trip: Trip, action_id: UUID, at: datetime
) -> None:
    record_action(actor, trip, action_id, ACTION_KIND, at, is_applied=False)
    data = {"reason": ConflictReason.MOVED_AFTER_CANCELLATION, "at": at, "actor_name": actor.name}
    notify_operators(trip, NotificationKind.CONFLICT, data, actor.account_id)
    publish_trip_updated(trip)
