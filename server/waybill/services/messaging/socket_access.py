"""Decides which Socket.IO rooms an account may be in."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from waybill.gateways import rooms
from waybill.models import Account, AccountStatus, RefreshToken, Role, Trip, db
from waybill.services.access import Actor
from waybill.services.messaging.conversations import get_conversation


def get_automatic_rooms(actor: Actor) -> list[str]:
    """Return the rooms that a socket joins at connect. They carry every event it may read."""
    room_names = [
        rooms.get_account_room(actor.account_id),
        rooms.get_support_room(actor.account_id),
    ]
    if actor.session_id:
        room_names.append(rooms.get_session_room(actor.session_id))
    if actor.is_agent:
        room_names.append(rooms.AGENTS_ROOM)
    elif actor.role == Role.OPERATOR and actor.company_id:
        room_names.append(rooms.get_company_room(actor.company_id))
    return room_names


def authorize_room(actor: Actor, room: str) -> UUID | None:
    """Raise unless the actor may join `room`. Return its trip's id if it is a trip room."""
    if room in get_automatic_rooms(actor):
        return None
    trip = get_conversation(actor, room).trip
    return trip.id if trip else None


def find_active_session_ids(session_ids: Collection[UUID | None]) -> set[UUID]:
    statement = (
        select(RefreshToken.id)
        .join(Account)
        .where(RefreshToken.id.in_(session_ids), Account.status == AccountStatus.APPROVED)
    )
    return set(db.session.scalars(statement))


def get_captain_ids(trip_ids: Collection[UUID]) -> dict[UUID, UUID | None]:
    rows = db.session.execute(select(Trip.id, Trip.captain_id).where(Trip.id.in_(trip_ids)))
    return {row.id: row.captain_id for row in rows}
