"""Seat, capacity, stop and uniqueness rules for bookings. The checks write no booking."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import exists, func, select

from waybill.models import Booking, BookingState, Bus, Trip, db
from waybill.services.access import require_company_stop
from waybill.services.errors import RuleError
from waybill.services.scheduling.status_rules import check_trip_is_open

IS_ACTIVE = Booking.state != BookingState.CANCELLED
NEW_BOOKING_DEFAULTS = {"ticket_count": 1, "state": BookingState.UNCHECKED}


@dataclass(frozen=True)
class BookingChange:
    """Column values for `booking`, or for a new one if it is None. `state` can only cancel."""

    booking: Booking | None
    values: Mapping[str, Any]

    @cached_property
    def changed_values(self) -> dict[str, Any]:
        if self.booking is None:
            return {**NEW_BOOKING_DEFAULTS, **self.values}
        return {
            name: value
            for name, value in self.values.items()
            if value != getattr(self.booking, name)
        }

    @property
    def is_cancellation(self) -> bool:
        return self.changed_values.get("state") == BookingState.CANCELLED

    @property
    def releases_seat(self) -> bool:
        return self.is_cancellation or "seat" in self.changed_values

    def get_value(self, name: str) -> Any:
        """Return the value that the column has once the change is applied."""
        if name in self.changed_values:
            return self.changed_values[name]
        return getattr(self.booking, name)


class Occupancy:
    """A trip's seats and tickets after `changes` have released what they give up."""

    def __init__(self, trip: Trip, changes: Sequence[BookingChange]) -> None:
        self.seat_count = db.session.scalars(select(Bus.seats).filter_by(id=trip.bus_id)).one()
        rows = db.session.execute(
            select(Booking.seat, Booking.ticket_count).where(Booking.trip_id == trip.id, IS_ACTIVE)
        ).all()
        self.taken_seats = {row.seat for row in rows}
        self.remaining_capacity = self.seat_count - sum(row.ticket_count for row in rows)
        for change in changes:
            if change.booking is not None and change.booking.state != BookingState.CANCELLED:
                self._release_tickets(change, change.booking)

    def reserve_tickets(self, change: BookingChange) -> None:
        seat = change.get_value("seat")
        if "seat" in change.changed_values:
            self._check_seat(seat)
        held_count = change.booking.ticket_count if change.booking else 0
        added_count = max(change.get_value("ticket_count") - held_count, 0)
        if added_count > self.remaining_capacity:
            max_count = self.remaining_capacity + held_count
            raise RuleError(
                "capacity_exceeded",
                f"ticket_count must be at most {max_count}, the remaining capacity",
                "ticket_count",
                {"remaining_capacity": max_count},
            )
        self.taken_seats.add(seat)
        self.remaining_capacity -= added_count

    def _release_tickets(self, change: BookingChange, booking: Booking) -> None:
        kept_count = 0 if change.is_cancellation else change.get_value("ticket_count")
        self.remaining_capacity += max(booking.ticket_count - kept_count, 0)
        if change.releases_seat:
            self.taken_seats.discard(booking.seat)

    def _check_seat(self, seat: int) -> None:
        if not 1 <= seat <= self.seat_count:
            raise RuleError(
                "seat_out_of_range",
                f"seat must be between 1 and {self.seat_count}, got {seat}",
                "seat",
                {"seat": seat, "seat_count": self.seat_count},
            )
        if seat in self.taken_seats:
            raise RuleError(
                "seat_already_booked", f"Seat {seat} already booked", "seat", {"seat": seat}
            )


def check_booking_changes(trip: Trip, changes: Sequence[BookingChange]) -> list[RuleError | None]:
    """Return the first rule that each change breaks, judging the state after all of them."""
    occupancy = Occupancy(trip, changes)
    stop_ids = [stop.id for stop in trip.stops]
    taken_values = _find_taken_values(trip, changes)
    errors: list[RuleError | None] = []
    for change in changes:
        try:
            _check_change(trip, change, stop_ids, occupancy)
            _claim_unique_values(change, taken_values)
        except RuleError as error:
            errors.append(error)
        else:
            errors.append(None)
    return errors


def has_bookings(trip: Trip) -> bool:
    """Cancelled bookings count, because their tickets and stops still refer to the trip."""
    return bool(db.session.scalar(select(exists().where(Booking.trip_id == trip.id))))


def check_bookings_fit(trip_ids: Sequence[UUID], seat_count: int, field: str) -> None:
    on_trips = (Booking.trip_id.in_(trip_ids), IS_ACTIVE)
    out_of_range_seats = sorted(
        set(db.session.scalars(select(Booking.seat).where(*on_trips, Booking.seat > seat_count)))
    )
    ticket_totals = select(func.sum(Booking.ticket_count)).where(*on_trips)
    booked_count = max(db.session.scalars(ticket_totals.group_by(Booking.trip_id)), default=0)
    if out_of_range_seats or booked_count > seat_count:
        raise RuleError(
            "seats_stranded",
            f"{seat_count} seats cannot hold {booked_count} tickets and seats {out_of_range_seats}",
            field,
            {"seats": out_of_range_seats, "booked_count": booked_count, "seat_count": seat_count},
        )


def _check_change(
    trip: Trip, change: BookingChange, stop_ids: list[UUID], occupancy: Occupancy
) -> None:
    if not change.changed_values:
        return
    if change.booking is not None and change.booking.state == BookingState.CANCELLED:
        raise RuleError("booking_cancelled", "A cancelled booking cannot change")
    if change.changed_values.keys() != {"state"}:
        check_trip_is_open(trip.status)
        _check_stops(trip, change, stop_ids)
    if not change.is_cancellation:
        occupancy.reserve_tickets(change)


def _check_stops(trip: Trip, change: BookingChange, stop_ids: list[UUID]) -> None:
    for field in ("board_stop_id", "alight_stop_id"):
        if change.get_value(field) not in stop_ids:
            require_company_stop(trip.company_id, change.get_value(field), field)
            raise RuleError("stop_not_on_route", f"{field} is not a stop of the trip", field)
    board_index = stop_ids.index(change.get_value("board_stop_id"))
    if stop_ids.index(change.get_value("alight_stop_id")) <= board_index:
        raise RuleError(
            "invalid_stop_order", "alight_stop_id must come after board_stop_id", "alight_stop_id"
        )


def _find_taken_values(trip: Trip, changes: Sequence[BookingChange]) -> dict[str, set[str]]:
    """Return, for each unique column, which of the requested values other bookings have."""
    scopes = {"booking_code": (), "external_reference": (Booking.company_id == trip.company_id,)}
    taken_values: dict[str, set[str]] = {}
    for name, scope in scopes.items():
        column = getattr(Booking, name)
        values = [value for change in changes if (value := change.changed_values.get(name))]
        statement = select(column).where(column.in_(values), *scope)
        taken_values[name] = set(db.session.scalars(statement)) if values else set()
    return taken_values


def _claim_unique_values(change: BookingChange, taken_values: dict[str, set[str]]) -> None:
    for name, values in taken_values.items():
        if value := change.changed_values.get(name):
            if value in values:
                raise RuleError(f"{name}_taken", f"{name} belongs to another booking", name)
            values.add(value)
