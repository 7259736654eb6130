"""Notes on a trip."""

from datetime import datetime
from uuid import UUID

from waybill.clock import clamp_to_now
from waybill.models import NoteCategory, NotificationKind, Trip, TripNote, db
from waybill.services.access import Actor, get_trip
from waybill.services.events import publish_trip_updated
from waybill.services.messaging.notifications import notify_operators
from waybill.services.replays import find_row_by_client_id
from waybill.services.scheduling.trip_lock import lock_trip


def create_note(
    actor: Actor,
    trip_id: UUID,
    note_id: UUID | None,
    category: NoteCategory,
    text: str,
    at: datetime | None,
) -> tuple[TripNote, int]:
    """Return the note and the trip revision that includes it.

    A trip accepts notes in every status, because a queued one can arrive after the trip has ended.
    """
    replayed_note = find_row_by_client_id(
        TripNote, note_id, author_id=actor.account_id, trip_id=trip_id
    )
    if replayed_note:
        return replayed_note, db.session.get_one(Trip, trip_id).revision

    trip = lock_trip(get_trip(actor, trip_id))
    note = TripNote(
        id=note_id,
        trip_id=trip.id,
        author_id=actor.account_id,
        category=category,
        text=text,
        at=clamp_to_now(at),
    )
    db.session.add(note)
    db.session.flush()
    data = {"category": category, "text": text, "author_name": actor.name}
    notify_operators(trip, NotificationKind.NOTE, data, actor.account_id)
    publish_trip_updated(trip)
    return note, trip.revision
