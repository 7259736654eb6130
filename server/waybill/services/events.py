"""Decides who receives which Socket.IO event. Every event leaves after the commit."""

from typing import Protocol
from uuid import UUID

from waybill.gateways import rooms
from waybill.gateways.client_managers import ROOM_REVOKED_EVENT, SESSION_ENDED_EVENT
from waybill.services.transaction import publish_event


class TripReference(Protocol):
    """A `Trip`, or a result row with these of its columns."""

    id: UUID
    company_id: UUID
    captain_id: UUID | None
    revision: int


def get_trip_reader_rooms(trip: TripReference) -> list[str]:
    reader_rooms = [rooms.get_trip_room(trip.id), *get_staff_rooms(trip.company_id)]
    if trip.captain_id:
        reader_rooms.append(rooms.get_account_room(trip.captain_id))
    return reader_rooms


def get_staff_rooms(company_id: UUID | None) -> list[str]:
    if company_id is None:
        return [rooms.AGENTS_ROOM]
    return [rooms.get_company_room(company_id), rooms.AGENTS_ROOM]


def publish_trip_updated(trip: TripReference) -> None:
    payload = {"trip_id": trip.id, "revision": trip.revision}
    publish_event(get_trip_reader_rooms(trip), "trip:updated", payload)


def revoke_trip_access(trip_id: UUID, account_id: UUID) -> None:
    """Remove the account's sockets from the trip's room. Call it before publishing the change."""
    payload = {"room": rooms.get_trip_room(trip_id)}
    publish_event(rooms.get_account_room(account_id), ROOM_REVOKED_EVENT, payload)


def disconnect_account(account_id: UUID, code: str = "session_ended") -> None:
    publish_event(rooms.get_account_room(account_id), SESSION_ENDED_EVENT, {"code": code})


def disconnect_session(session_id: UUID) -> None:
    publish_event(
        rooms.get_session_room(session_id), SESSION_ENDED_EVENT, {"code": "session_ended"}
    )
