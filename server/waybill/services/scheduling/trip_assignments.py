"""Puts a captain on a trip and takes one off it."""

from datetime import datetime
from uuid import UUID

from waybill.clock import get_current_time
from waybill.models import Account, FormerCaptain, Trip, db
from waybill.services.access import Actor
from waybill.services.events import revoke_trip_access
from waybill.services.scheduling.trip_notifications import notify_assignment


def assign_captain(trip: Trip, captain: Account | None) -> None:
    """Replace the captain of a locked trip, and notify the previous one and the new one."""
    if trip.captain_id is not None:
        notify_assignment(trip, "unassigned")
        revoke_trip_access(trip.id, trip.captain_id)
        db.session.merge(
            FormerCaptain(
                trip_id=trip.id, captain_id=trip.captain_id, unassigned_at=get_current_time()
            )
        )
    trip.captain = captain
    db.session.flush()
    if captain is not None:
        notify_assignment(trip, "assigned")


def find_unassignment_time(actor: Actor, trip_id: UUID) -> datetime | None:
    """Return when the actor was last taken off the trip, or None if that never happened."""
    former_captain = db.session.get(FormerCaptain, (trip_id, actor.account_id))
    return former_captain.unassigned_at if former_captain else None
