"""Turns the cells of one row of a booking file into booking values. A blank cell sets nothing."""

import re
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from waybill.models import Booking, BookingState, Stop
from waybill.models.base import MAX_NAME_LENGTH
from waybill.models.booking import MAX_PHONE_LENGTH
from waybill.models.bus import MAX_SEAT_COUNT
from waybill.models.search_text import normalize_search_text
from waybill.services.errors import RuleError
from waybill.services.imports.values import parse_integer

CANCELLED_STATUSES = {"cancelled", "canceled", "cancel", "refunded", "void", "voided"}
CONFIRMED_STATUSES = {"", "confirmed", "booked", "active", "paid", "valid", "ok", "unchecked"}
REQUIRED_FOR_NEW_BOOKING = ("passenger_name", "seat")
# What a spreadsheet leaves of a long number (9.19E+11) or of a failed formula (#N/A).
SPREADSHEET_DAMAGE = re.compile(r"\d([.,]\d+)?[eE]\+\d+|#N/A|#[A-Z/0]+[!?]")

Cells = dict[str, str]


class StopIndex:
    """A trip's stops by name and by one-based position."""

    def __init__(self, stops: Sequence[Stop]) -> None:
        self.end_ids = (stops[0].id, stops[-1].id)
        self.by_id = {stop.id: [stop] for stop in stops}
        self._by_position: dict[int | None, list[Stop]] = {stop.seq + 1: [stop] for stop in stops}
        self._by_name: dict[str, list[Stop]] = {}
        for stop in stops:
            self._by_name.setdefault(normalize_search_text(stop.name), []).append(stop)

    def find_stops(self, text: str) -> list[Stop]:
        named_stops = self._by_name.get(normalize_search_text(text))
        return named_stops or self._by_position.get(parse_integer(text), [])


def check_reference(reference: str) -> None:
    if _parse_text("external_reference", reference, MAX_NAME_LENGTH) is None:
        raise _build_cell_error("missing_value", "external_reference", reference)


def is_cancellation(cells: Cells) -> bool:
    return cells["status"].casefold() in CANCELLED_STATUSES


def get_passenger_name(cells: Cells) -> str:
    return " ".join(filter(None, [cells["passenger_name"], cells["last_name"]]))


def parse_booking_values(cells: Cells, stops: StopIndex, booking: Booking | None) -> dict[str, Any]:
    """Return the values that the row gives `booking`, or a new booking if it is None."""
    if is_cancellation(cells):
        return {"state": BookingState.CANCELLED}
    if cells["status"].casefold() not in CONFIRMED_STATUSES:
        raise _build_cell_error("unknown_status", "status", cells["status"])

    values = {
        "external_reference": cells["external_reference"],
        "passenger_name": _parse_text("passenger_name", get_passenger_name(cells), MAX_NAME_LENGTH),
        "passenger_phone": _parse_text(
            "passenger_phone", cells["passenger_phone"], MAX_PHONE_LENGTH
        ),
        "seat": _parse_count("seat", cells["seat"]),
        "ticket_count": _parse_count("ticket_count", cells["ticket_count"]),
        **_resolve_stop_ids(cells, stops, booking),
    }
    for field in REQUIRED_FOR_NEW_BOOKING:
        if booking is None and values[field] is None:
            raise _build_cell_error("missing_value", field, "")
    return {field: value for field, value in values.items() if value is not None}


def _parse_text(field: str, text: str, max_length: int) -> str | None:
    if len(text) > max_length:
        raise _build_cell_error("invalid_value", field, text)
    if SPREADSHEET_DAMAGE.fullmatch(text):
        raise _build_cell_error("damaged_value", field, text)
    return text or None


def _parse_count(field: str, text: str) -> int | None:
    count = parse_integer(text)
    if text and (count is None or not 1 <= count <= MAX_SEAT_COUNT):
        raise _build_cell_error("invalid_value", field, text)
    return count


def _resolve_stop_ids(cells: Cells, stops: StopIndex, booking: Booking | None) -> dict[str, Any]:
    """Find the one journey that the stop cells can mean, on a route that may repeat a name."""
    current_ids = (booking.board_stop_id, booking.alight_stop_id) if booking else stops.end_ids
    board_stops = _find_stops("board_stop", cells, stops, current_ids[0])
    alight_stops = _find_stops("alight_stop", cells, stops, current_ids[1])
    journeys = [
        (board.id, alight.id)
        for board in board_stops
        for alight in alight_stops
        if board.seq < alight.seq
    ]
    if not journeys:
        raise RuleError("invalid_stop_order", "alight_stop must come after board_stop")
    if booking and current_ids in journeys:
        return {}
    if len(journeys) > 1:
        field = "board_stop" if journeys[0][0] != journeys[-1][0] else "alight_stop"
        raise _build_cell_error("ambiguous_stop", field, cells[field])
    return {"board_stop_id": journeys[0][0], "alight_stop_id": journeys[0][1]}


def _find_stops(field: str, cells: Cells, stops: StopIndex, default_id: UUID) -> list[Stop]:
    text = cells[field]
    matches = stops.find_stops(text) if text else stops.by_id.get(default_id)
    if not matches:
        raise _build_cell_error("unknown_stop", field, text)
    return matches


def _build_cell_error(code: str, field: str, value: str) -> RuleError:
    return RuleError(code, f"{field} cannot be {value!r}", field, {"field": field, "value": value})
