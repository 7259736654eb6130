from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from waybill.models import Route, Trip, TripStatus, db
from waybill.services.access import (
    Actor,
    build_company_filter,
    find_replayed_row,
    require_staff,
    resolve_company_id,
)
from waybill.services.fleet.archiving import delete_or_archive, get_active_row
from waybill.services.fleet.route_stops import StopInput, add_stops, has_stop_changes, replace_stops
from waybill.services.pagination import Page, paginate
from waybill.services.scheduling.trip_lock import touch_open_trips
from waybill.services.search import build_search_filter


def list_routes(
    actor: Actor, *, company_id: UUID | None, search: str | None, cursor: str | None, limit: int
) -> Page[Route]:
    require_staff(actor)
    statement = (
        select(Route)
        .options(selectinload(Route.stops))
        .where(
            build_company_filter(actor, Route, company_id),
            build_search_filter(search, Route.search_text),
            Route.archived_at.is_(None),
        )
    )
    return paginate(statement, [Route.search_text, Route.id], cursor, limit)


def get_route(actor: Actor, route_id: UUID) -> Route:
    return get_active_row(actor, Route, route_id)


def create_route(
    actor: Actor,
    *,
    id: UUID | None,
    company_id: UUID | None,
    name: str,
    stops: Sequence[StopInput],
) -> Route:
    require_staff(actor)
    company_id = resolve_company_id(actor, company_id)
    if replayed_route := find_replayed_row(actor, Route, id):
        return replayed_route
    route = Route(id=id, company_id=company_id, name=name)
    db.session.add(route)
    db.session.flush()
    add_stops(route, stops)
    return route


def update_route(
    actor: Actor,
    route_id: UUID,
    *,
    name: str | None = None,
    stops: Sequence[StopInput] | None = None,
) -> Route:
    route = get_active_row(actor, Route, route_id, lock=True)
    open_trips = touch_open_trips(Trip.route_id == route.id)
    if name is not None:
        route.name = name
    if stops is not None and has_stop_changes(route, stops):
        scheduled_trips = [trip for trip in open_trips if trip.status == TripStatus.SCHEDULED]
        replace_stops(route, stops, scheduled_trips)
    return route


def delete_route(actor: Actor, route_id: UUID) -> None:
    route = get_active_row(actor, Route, route_id, lock=True)
    delete_or_archive(route, Trip.route_id == route.id, "route_in_use")
