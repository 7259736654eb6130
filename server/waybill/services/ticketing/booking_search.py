"""Lists and searches a company's bookings."""

import sys
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import aliased, joinedload

from waybill.models import Booking, BookingSearchTerm, Route, Trip
from waybill.models.booking_search_term import convert_to_term
from waybill.services.access import Actor, build_company_filter, get_trip, require_staff
from waybill.services.pagination import Page, paginate
from waybill.services.ticketing.ticket_rules import parse_ticket

LAST_CHARACTER = chr(sys.maxunicode)
SELECT_BOOKINGS = select(Booking).options(
    joinedload(Booking.trip)
    .load_only(Trip.company_id, Trip.depart_at, Trip.status)
    .joinedload(Trip.route)
    .load_only(Route.name)
)


def list_bookings(
    actor: Actor,
    search: str | None,
    trip_id: UUID | None,
    company_id: UUID | None,
    cursor: str | None,
    limit: int,
) -> Page[Any]:
    """List the newest bookings first, or the matches of `search` in alphabetical order.

    `search` is the start of a booking code, of an external reference, or of a name read from any
    of its words. A QR payload stands for its code.
    """
    require_staff(actor)
    statement = SELECT_BOOKINGS.where(build_company_filter(actor, Booking, company_id))
    if trip_id is not None:
        statement = statement.where(Booking.trip_id == get_trip(actor, trip_id).id)
    if not search:
        return paginate(statement, (Booking.created_at, Booking.id), cursor, limit, descending=True)

    ticket = parse_ticket(search)
    prefix = convert_to_term(ticket.booking_code if ticket else search)
    if not prefix:
        return Page([], None)
    statement = statement.join(BookingSearchTerm).where(*_build_term_filters(prefix))
    if scoped_company_id := company_id or actor.company_id:
        statement = statement.where(BookingSearchTerm.company_id == scoped_company_id)
    order = (BookingSearchTerm.term, BookingSearchTerm.sort_key, BookingSearchTerm.booking_id)
    return paginate(statement, order, cursor, limit)


def _build_term_filters(prefix: str) -> list[ColumnElement[bool]]:
    """Match the first term of each booking that starts with `prefix`, so that it is listed once."""
    earlier = aliased(BookingSearchTerm)
    has_earlier_match = exists().where(
        earlier.booking_id == BookingSearchTerm.booking_id,
        earlier.term >= prefix,
        earlier.term < BookingSearchTerm.term,
    )
    return [
        BookingSearchTerm.term >= prefix,
        BookingSearchTerm.term < prefix + LAST_CHARACTER,
        ~has_earlier_match,
    ]
