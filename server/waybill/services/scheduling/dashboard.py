"""The counts and the trips that need action, for the top of the operations screen."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, or_, select

from waybill.clock import get_current_time
from waybill.models import RUNNING_TRIP_STATUSES, Bus, Route, Trip, db
from waybill.services.access import Actor, build_company_filter, build_trip_filter, require_staff
from waybill.services.scheduling.trip_attention import build_attention_filters
from waybill.services.scheduling.trip_queries import TripQuery, build_query_filter
from waybill.services.scheduling.trip_summaries import TripSummary, summarize_trips

MAX_ATTENTION_TRIP_COUNT = 50
# Last night's scans upload this morning, and tonight's trip needs its captain before midnight.
ATTENTION_MARGIN = timedelta(hours=12)


@dataclass(frozen=True)
class Dashboard:
    trip_count: int
    running_count: int
    attention_count: int
    attention_trips: list[TripSummary]
    has_buses: bool
    has_routes: bool
    has_trips: bool


def get_dashboard(
    actor: Actor, start: datetime, end: datetime, company_id: UUID | None
) -> Dashboard:
    """A period that contains the present also counts the running and overdue trips."""
    require_staff(actor)
    now = get_current_time()
    is_current = start <= now < end
    period_query = TripQuery(start, end, company_id, include_open=is_current)
    attention_query = period_query
    if is_current:
        attention_query = TripQuery(
            min(start, now - ATTENTION_MARGIN),
            max(end, now + ATTENTION_MARGIN),
            company_id,
            include_open=True,
        )

    attention_ids = db.session.scalars(
        select(Trip.id)
        .where(
            build_query_filter(actor, attention_query),
            or_(*build_attention_filters(actor).values()),
        )
        .order_by(Trip.depart_at, Trip.id)
    ).all()
    trip_count, running_count = db.session.execute(
        select(func.count(), func.count().filter(Trip.status.in_(RUNNING_TRIP_STATUSES))).where(
            build_query_filter(actor, period_query)
        )
    ).one()
    has_buses, has_routes, has_trips = db.session.execute(
        select(
            exists().where(build_company_filter(actor, Bus, company_id), Bus.archived_at.is_(None)),
            exists().where(
                build_company_filter(actor, Route, company_id), Route.archived_at.is_(None)
            ),
            select(Trip.id).where(build_trip_filter(actor, company_id)).exists(),
        )
    ).one()
    return Dashboard(
        trip_count=trip_count,
        running_count=running_count,
        attention_count=len(attention_ids),
        attention_trips=summarize_trips(actor, attention_ids[:MAX_ATTENTION_TRIP_COUNT]),
        has_buses=has_buses,
        has_routes=has_routes,
        has_trips=has_trips,
    )
