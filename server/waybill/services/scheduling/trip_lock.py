"""The row lock that serialises every change to a trip, its bookings, validations and notes.

Taking the lock increments `revision`. Rows are locked in the order route, bus, trips by id.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from waybill.models import OPEN_TRIP_STATUSES, Trip, db
from waybill.services.access import Actor, build_trip_filter
from waybill.services.errors import NotFoundError
from waybill.services.events import publish_trip_updated


def lock_trip(trip: Trip) -> Trip:
    """Lock and reload a trip whose access the caller has checked."""
    return _lock_one_trip(trip.id)


def lock_accessible_trip(actor: Actor, trip_id: UUID) -> Trip:
    """Lock a trip, judging the actor's access by the trip's state under the lock."""
    return _lock_one_trip(trip_id, build_trip_filter(actor))


def lock_trips(*conditions: ColumnElement[bool]) -> list[Trip]:
    trip_ids = db.session.scalars(
        select(Trip.id).where(*conditions).order_by(Trip.id).with_for_update(key_share=True)
    ).all()
    return _increment_revisions(Trip.id.in_(trip_ids))


def touch_open_trips(condition: ColumnElement[bool]) -> list[Trip]:
    """Lock the open trips of a bus, route or captain that changes, and publish them as updated."""
    trips = lock_trips(condition, Trip.status.in_(OPEN_TRIP_STATUSES))
    for trip in trips:
        publish_trip_updated(trip)
    return trips


def _lock_one_trip(trip_id: UUID, *conditions: ColumnElement[bool]) -> Trip:
    trips = _increment_revisions(Trip.id == trip_id, *conditions)
    if not trips:
        raise NotFoundError(f"Trip {trip_id} not found")
    return trips[0]


def _increment_revisions(*conditions: ColumnElement[bool]) -> list[Trip]:
    statement = update(Trip).where(*conditions).values(revision=Trip.revision + 1).returning(Trip)
    options = {"populate_existing": True, "synchronize_session": False}
    return list(db.session.scalars(statement, execution_options=options))
