from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from waybill.models import Account, Booking, Validation
from waybill.services.access import Actor, get_trip
from waybill.services.pagination import Page, paginate


def list_validations(actor: Actor, trip_id: UUID, cursor: str | None, limit: int) -> Page[Any]:
    """List a trip's scans, newest first. A ticket of another trip shows no passenger."""
    trip = get_trip(actor, trip_id)
    statement = (
        select(Validation)
        .where(Validation.trip_id == trip.id)
        .options(
            joinedload(Validation.booking.and_(Booking.trip_id == trip.id)),
            joinedload(Validation.by_account).load_only(Account.name),
            joinedload(Validation.undone_by_account).load_only(Account.name),
        )
    )
    return paginate(statement, (Validation.at, Validation.id), cursor, limit, descending=True)
