"""Decides what each row of a booking file would do to a trip. It writes nothing."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import StrEnum, auto
from typing import Any

from waybill.models import Booking, Trip
from waybill.services.errors import RuleError
from waybill.services.imports.booking_import_values import (
    StopIndex,
    check_reference,
    get_passenger_name,
    is_cancellation,
    parse_booking_values,
)
from waybill.services.imports.layout import Record
from waybill.services.imports.values import parse_integer
from waybill.services.ticketing.booking_references import (
    check_booking_is_active,
    check_booking_trip,
    find_bookings_by_reference,
)
from waybill.services.ticketing.booking_rules import BookingChange, check_booking_changes


class ImportAction(StrEnum):
    CREATE = auto()
    UPDATE = auto()
    CANCEL = auto()
    UNCHANGED = auto()
    REFUSE = auto()


@dataclass(frozen=True)
class FieldChange:
    field: str
    previous_value: str | None
    value: str


@dataclass
class PlannedRow:
    """A row's action, and the booking as it will be. A refused row shows its own cells."""

    row: int
    external_reference: str
    passenger_name: str | None
    seat: int | None
    action: ImportAction = ImportAction.UNCHANGED
    ticket_count: int | None = None
    board_stop: str | None = None
    alight_stop: str | None = None
    changes: list[FieldChange] = field(default_factory=list)
    error: RuleError | None = None
    booking_change: BookingChange | None = field(default=None, repr=False)

    def refuse(self, error: RuleError) -> None:
        self.action, self.error, self.booking_change = ImportAction.REFUSE, error, None


def plan_booking_import(trip: Trip, records: Sequence[Record]) -> list[PlannedRow]:
    references = [record.values["external_reference"] for record in records]
    bookings = find_bookings_by_reference(trip.company_id, references)
    stops = StopIndex(trip.stops)
    first_rows: dict[str, int] = {}
    rows = []
    for reference, record in zip(references, records, strict=True):
        name, seat = get_passenger_name(record.values), parse_integer(record.values["seat"])
        row = PlannedRow(record.row, reference, name or None, seat)
        try:
            _check_record(record, first_rows.setdefault(reference, record.row))
            row.booking_change = _build_change(trip, stops, record, bookings.get(reference))
        except RuleError as error:
            row.refuse(error)
        rows.append(row)

    pairs = [(row, row.booking_change) for row in rows if row.booking_change]
    rule_errors = check_booking_changes(trip, [change for _row, change in pairs])
    for (row, change), rule_error in zip(pairs, rule_errors, strict=True):
        if rule_error:
            row.refuse(rule_error)
        else:
            _describe_change(row, change, trip)
    return rows


def _check_record(record: Record, first_row: int) -> None:
    if record.has_extra_cells:
        raise RuleError("extra_cells", "row has more cells than the header")
    check_reference(record.values["external_reference"])
    if first_row != record.row:
        raise RuleError(
            "duplicate_reference",
            f"external_reference is also on row {first_row}",
            details={"first_row": first_row},
        )


def _build_change(
    trip: Trip, stops: StopIndex, record: Record, booking: Booking | None
) -> BookingChange | None:
    if booking is None and is_cancellation(record.values):
        return None
    if booking is not None:
        check_booking_trip(booking, trip.id)
        if not is_cancellation(record.values):
            check_booking_is_active(booking)
    return BookingChange(booking, parse_booking_values(record.values, stops, booking))


def _describe_change(row: PlannedRow, change: BookingChange, trip: Trip) -> None:
    stop_names = {stop.id: stop.name for stop in trip.stops}
    row.passenger_name = change.get_value("passenger_name")
    row.seat = change.get_value("seat")
    row.ticket_count = change.get_value("ticket_count")
    row.board_stop = stop_names.get(change.get_value("board_stop_id"))
    row.alight_stop = stop_names.get(change.get_value("alight_stop_id"))

    def format_value(value: Any) -> str:
        return stop_names.get(value) or str(value)

    if change.booking is None:
        row.action = ImportAction.CREATE
    elif change.is_cancellation:
        row.action = ImportAction.CANCEL
    elif change.changed_values:
        row.action = ImportAction.UPDATE
        for name, value in change.changed_values.items():
            previous_value = getattr(change.booking, name)
            previous_text = None if previous_value is None else format_value(previous_value)
            row.changes.append(
                FieldChange(name.removesuffix("_id"), previous_text, format_value(value))
            )
