"""Decides who hears of a change to a trip, and with which values."""

from collections.abc import Mapping, Sequence
from typing import Any, Literal

from waybill.models import NotificationKind, Trip, TripStatus
from waybill.services.access import Actor
from waybill.services.messaging.notifications import notify_accounts, notify_operators


def notify_assignment(
    trip: Trip, change: Literal["assigned", "unassigned"], trip_count: int = 1
) -> None:
    """Notify the trip's captain. With a `trip_count` above 1, `trip` is the first of a series."""
    data = {
        "change": change,
        "depart_at": trip.depart_at,
        "bus_plate": trip.bus.plate,
        "trip_count": trip_count,
    }
    notify_accounts([trip.captain_id], NotificationKind.ASSIGNMENT, trip, data)


def notify_schedule_change(trip: Trip, changes: Sequence[Mapping[str, Any]]) -> None:
    """Each of `changes` is `{field, from, to}`."""
    notify_accounts([trip.captain_id], NotificationKind.SCHEDULE_CHANGE, trip, {"changes": changes})


def notify_status_change(actor: Actor, trip: Trip) -> None:
    data = {"status": trip.status, "at": trip.status_changed_at, "actor_name": actor.name}
    notify_operators(trip, NotificationKind.STATUS_CHANGE, data, actor.account_id)
    if trip.status == TripStatus.CANCELLED:
        data = {"depart_at": trip.depart_at, "reason": trip.cancel_reason}
        notify_accounts([trip.captain_id], NotificationKind.CANCELLATION, trip, data)
