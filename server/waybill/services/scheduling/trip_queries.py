"""Finds the trips that an account sees."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, true, union

from waybill.clock import get_current_time
from waybill.models import RUNNING_TRIP_STATUSES, Account, Bus, Route, Trip, TripStatus, db
from waybill.models.search_text import normalize_search_text
from waybill.services.access import Actor, build_company_filter, build_trip_filter, get_trip
from waybill.services.pagination import Page, paginate
from waybill.services.scheduling.trip_schedule import build_period_filter
from waybill.services.scheduling.trip_summaries import TripSummary, describe_trip, summarize_trips
from waybill.services.search import build_search_filter
from waybill.services.ticketing.bookings import list_trip_bookings

MAX_SEARCH_WORD_COUNT = 5

SearchedRow = TypeVar("SearchedRow", Account, Bus, Route)


@dataclass(frozen=True)
class TripQuery:
    """`include_open` adds the running trips and the overdue scheduled ones to the period's."""

    start: datetime | None
    end: datetime | None
    company_id: UUID | None
    include_open: bool = False
    search: str | None = None


def list_trips(actor: Actor, query: TripQuery, cursor: str | None, limit: int) -> Page[TripSummary]:
    statement = select(Trip.id).where(build_query_filter(actor, query))
    page = paginate(statement, (Trip.depart_at, Trip.id), cursor, limit)
    return Page(summarize_trips(actor, page.items), page.next_cursor)


def get_trip_detail(actor: Actor, trip_id: UUID) -> TripSummary:
    return describe_trip(actor, get_trip(actor, trip_id).id)


def get_manifest(actor: Actor, trip_id: UUID) -> dict[str, Any]:
    # The trip is read first, so the bookings are at least as new as the revision it reports.
    trip = get_trip_detail(actor, trip_id)
    return {"trip": trip, "bookings": list_trip_bookings(trip_id)}


def build_query_filter(actor: Actor, query: TripQuery) -> ColumnElement[bool]:
    scope = and_(
        build_trip_filter(actor, query.company_id), _build_trip_search_filter(actor, query)
    )
    in_period = build_period_filter(query.start, query.end)
    if not query.include_open:
        return and_(scope, in_period)

    is_overdue = and_(Trip.status == TripStatus.SCHEDULED, Trip.depart_at < get_current_time())
    conditions = (in_period, Trip.status.in_(RUNNING_TRIP_STATUSES), is_overdue)
    # With OR instead of UNION, the planner reads the whole history in order of departure.
    return Trip.id.in_(
        union(*(select(Trip.id).where(scope, item).correlate(None) for item in conditions))
    )


def _build_trip_search_filter(actor: Actor, query: TripQuery) -> ColumnElement[bool]:
    """Require each word in the route's name, the bus's plate or model, or the captain's name."""
    words = normalize_search_text(query.search).split()[:MAX_SEARCH_WORD_COUNT]
    return and_(true(), *(_build_word_filter(actor, query.company_id, word) for word in words))


def _build_word_filter(actor: Actor, company_id: UUID | None, word: str) -> ColumnElement[bool]:
    """The matching ids are fetched first, so that the planner knows how many trips they select."""

    def find_rows(model: type[SearchedRow]) -> Sequence[SearchedRow]:
        in_company = build_company_filter(actor, model, company_id)
        has_word = build_search_filter(word, model.search_text)
        return db.session.scalars(select(model).where(in_company, has_word)).all()

    # An account's `search_text` also holds its email address, which a trip does not show.
    captain_ids = [row.id for row in find_rows(Account) if word in normalize_search_text(row.name)]
    return or_(
        Trip.route_id.in_([route.id for route in find_rows(Route)]),
        Trip.bus_id.in_([bus.id for bus in find_rows(Bus)]),
        Trip.captain_id.in_(captain_ids),
    )
