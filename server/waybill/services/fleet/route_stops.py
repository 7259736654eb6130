"""A route's stops. Each edit makes a revision, to which only scheduled trips move."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import pairwise
from uuid import UUID, uuid4

from sqlalchemy import case, exists, literal, select, update

from waybill.clock import get_current_time
from waybill.models import Booking, Route, Stop, Trip, TripStatus, db
from waybill.services.access import require_company_stop
from waybill.services.errors import RuleError
from waybill.services.scheduling.trip_notifications import notify_schedule_change
from waybill.services.ticketing.booking_rules import IS_ACTIVE

MAX_REPORTED_BOOKING_COUNT = 20


@dataclass(frozen=True)
class StopInput:
    """`id` names the current stop that this one continues, whose bookings it takes over."""

    name: str
    offset_min: int
    lat: float | None = None
    lon: float | None = None
    id: UUID | None = None


def add_stops(route: Route, stops: Sequence[StopInput]) -> None:
    _check_offsets(stops)
    _write_stops(route, stops, reusable_stops={})


def has_stop_changes(route: Route, stops: Sequence[StopInput]) -> bool:
    return list(stops) != [
        StopInput(stop.name, stop.offset_min, stop.lat, stop.lon, stop.id) for stop in route.stops
    ]


def replace_stops(
    route: Route, stops: Sequence[StopInput], scheduled_trips: Sequence[Trip]
) -> None:
    """Make `stops` the next revision. `route` and its `scheduled_trips` must be locked."""
    current_stops = {stop.id: stop for stop in route.stops}
    previous_labels = _format_stops(route.stops)
    _check_offsets(stops)
    _check_stop_ids(route, stops)
    _check_bookings(stops, scheduled_trips)

    # Stops keep their ids unless a departed or cancelled trip still needs the rows.
    is_frozen = _is_revision_frozen(route)
    route.revision += 1
    rows = _write_stops(route, stops, reusable_stops={} if is_frozen else current_stops)
    if is_frozen:
        new_ids = {stop.id: row.id for stop, row in zip(stops, rows, strict=True) if stop.id}
        _move_bookings(scheduled_trips, new_ids)

    for trip in scheduled_trips:
        trip.route_revision = route.revision
        trip.version += 1
    change = {"field": "stops", "from": previous_labels, "to": _format_stops(rows)}
    for trip in _get_next_trip_of_each_captain(scheduled_trips):
        notify_schedule_change(trip, [change])


def _format_stops(stops: Sequence[Stop]) -> list[str]:
    return [f"{stop.name} (+{stop.offset_min} min)" for stop in stops]


def _check_offsets(stops: Sequence[StopInput]) -> None:
    if stops[0].offset_min != 0:
        raise RuleError(
            "first_offset_not_zero",
            f"offset_min of the first stop must be 0, got {stops[0].offset_min}",
            "stops.0.offset_min",
        )
    for index, (previous, stop) in enumerate(pairwise(stops), start=1):
        if stop.offset_min < previous.offset_min:
            raise RuleError(
                "offset_decreases",
                f"offset_min must be at least {previous.offset_min}, got {stop.offset_min}",
                f"stops.{index}.offset_min",
            )


def _check_stop_ids(route: Route, stops: Sequence[StopInput]) -> None:
    current_ids = {stop.id for stop in route.stops}
    seen_ids = set()
    for index, stop in enumerate(stops):
        if stop.id is None:
            continue
        field = f"stops.{index}.id"
        if stop.id not in current_ids:
            require_company_stop(route.company_id, stop.id, field)
            raise RuleError("stop_not_on_route", f"Stop {stop.id} is not on the route", field)
        if stop.id in seen_ids:
            raise RuleError("invalid_input", f"Stop {stop.id} occurs twice", field)
        seen_ids.add(stop.id)


def _check_bookings(stops: Sequence[StopInput], scheduled_trips: Sequence[Trip]) -> None:
    """Refuse to remove a booked stop, or to put an alighting stop before its boarding stop."""
    indexes = {stop.id: index for index, stop in enumerate(stops)}
    bookings = db.session.execute(
        select(
            *Booking.__table__.c["id", "booking_code", "passenger_name", "seat", "trip_id"],
            Trip.depart_at,
            Booking.board_stop_id,
            Booking.alight_stop_id,
        )
        .join(Trip)
        .where(
            Trip.id.in_([trip.id for trip in scheduled_trips]),
            IS_ACTIVE,
        )
        .order_by(Trip.depart_at, Booking.seat)
    ).mappings()
    invalid_bookings = [
        dict(booking)
        for booking in bookings
        if booking["board_stop_id"] not in indexes
        or booking["alight_stop_id"] not in indexes
        or indexes[booking["board_stop_id"]] > indexes[booking["alight_stop_id"]]
    ]
    if invalid_bookings:
        raise RuleError(
            "bookings_invalidated",
            f"stops would invalidate {len(invalid_bookings)} bookings on scheduled trips",
            "stops",
            {
                "booking_count": len(invalid_bookings),
                "bookings": invalid_bookings[:MAX_REPORTED_BOOKING_COUNT],
            },
        )


def _is_revision_frozen(route: Route) -> bool:
    frozen_trip_exists = exists().where(
        Trip.route_id == route.id,
        Trip.route_revision == route.revision,
        Trip.status != TripStatus.SCHEDULED,
    )
    return bool(db.session.scalar(select(frozen_trip_exists)))


def _write_stops(
    route: Route, stops: Sequence[StopInput], reusable_stops: Mapping[UUID, Stop]
) -> list[Stop]:
    rows = []
    for seq, stop in enumerate(stops):
        row = reusable_stops.get(stop.id) if stop.id else None
        row = row or Stop(id=uuid4(), route_id=route.id)
        row.route_revision, row.seq = route.revision, seq
        row.name, row.offset_min, row.lat, row.lon = stop.name, stop.offset_min, stop.lat, stop.lon
        rows.append(row)
    db.session.add_all(rows)
    db.session.flush()
    db.session.expire(route, ["stops"])
    return rows


def _move_bookings(trips: Sequence[Trip], new_stop_ids: Mapping[UUID, UUID]) -> None:
    if not new_stop_ids:
        return
    values = {
        column: case(
            *((column == old_id, literal(new_id)) for old_id, new_id in new_stop_ids.items()),
            else_=column,
        )
        for column in (Booking.board_stop_id, Booking.alight_stop_id)
    }
    db.session.execute(
        update(Booking).where(Booking.trip_id.in_([trip.id for trip in trips])).values(values),
        execution_options={"synchronize_session": False},
    )


def _get_next_trip_of_each_captain(trips: Sequence[Trip]) -> list[Trip]:
    """Pick one trip for each captain, so that a timetable of trips gives one notification."""
    now = get_current_time()
    next_trips: dict[UUID, Trip] = {}
    for trip in sorted(trips, key=lambda trip: (trip.arrive_at < now, trip.depart_at)):
        if trip.captain_id:
            next_trips.setdefault(trip.captain_id, trip)
    return list(next_trips.values())
