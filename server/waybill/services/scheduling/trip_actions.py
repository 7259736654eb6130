"""The log of status changes and no-shows, by which a replay has no second effect."""

from datetime import datetime
from uuid import UUID

from waybill.models import Trip, TripAction, TripActionKind, db
from waybill.services.access import Actor
from waybill.services.replays import find_row_by_client_id


def is_action_applied(
    actor: Actor, trip: Trip, action_id: UUID | None, kind: TripActionKind
) -> bool:
    action = find_row_by_client_id(
        TripAction, action_id, trip_id=trip.id, account_id=actor.account_id, kind=kind
    )
    return action is not None and action.is_applied


def record_action(
    actor: Actor,
    trip: Trip,
    action_id: UUID | None,
    kind: TripActionKind,
    at: datetime,
    *,
    is_applied: bool = True,
) -> None:
    db.session.add(
        TripAction(
            id=action_id,
            trip_id=trip.id,
            account_id=actor.account_id,
            kind=kind,
            at=at,
            is_applied=is_applied,
        )
    )
