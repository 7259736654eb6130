"""The rows of the scan path and its prebuilt statements, which bypass the ORM for speed."""

import json
from collections.abc import Collection
from dataclasses import dataclass, fields
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    Connection,
    Row,
    Text,
    bindparam,
    cast,
    column,
    func,
    insert,
    select,
    update,
)

from waybill.models import Base, BookingState, ConflictReason, ValidationResult
from waybill.services.scans.keyed_statement import KeyedStatement

TripRecord = Row[Any]


@dataclass
class BookingRecord:
    id: UUID
    booking_code: str
    trip_id: UUID
    passenger_name: str
    passenger_phone: str | None
    external_reference: str | None
    seat: int
    board_stop_id: UUID
    alight_stop_id: UUID
    ticket_count: int
    state: BookingState
    validated_at: datetime | None
    validated_by: UUID | None
    validation_id: UUID | None
    trip_depart_at: datetime


@dataclass
class ValidationRecord:
    id: UUID
    trip_id: UUID
    scanned_value: str
    booking_id: UUID | None
    result: ValidationResult
    at: datetime
    by: UUID
    device_at: datetime | None
    first_scanned_at: datetime | None
    is_offline: bool = False
    device_result: ValidationResult | None = None
    conflict_reason: ConflictReason | None = None
    undone_at: datetime | None = None


_trips = Base.metadata.tables["trips"]
_bookings = Base.metadata.tables["bookings"]
_validations = Base.metadata.tables["validations"]
_booking_columns = {**_bookings.c, "trip_depart_at": _trips.c.depart_at}
_validation_columns = [_validations.c[field.name] for field in fields(ValidationRecord)]

OFFLINE_COLUMNS = (
    "is_offline",
    "device_result",
    "device_at",
    "conflict_reason",
    "undone_at",
)

# The lock of `trip_lock`, returning only what a scan needs.
LOCK_TRIP = (
    update(_trips)
    .where(_trips.c.id == bindparam("trip_id"))
    .values(revision=_trips.c.revision + 1)
    .returning(
        *_trips.c["id", "company_id", "captain_id", "revision"],
        *_trips.c["depart_at", "earliest_depart_at", "status", "status_changed_at"],
    )
)
SELECT_VALIDATIONS = KeyedStatement(select(*_validation_columns), _validations.c.id)
SELECT_BOOKINGS = KeyedStatement(
    select(*(_booking_columns[field.name] for field in fields(BookingRecord)))
    .join_from(_bookings, _trips)
    .where(_trips.c.company_id == bindparam("company_id")),
    _bookings.c.booking_code,
)
INSERT_VALIDATION = insert(_validations)
# PostgreSQL only. One JSON parameter costs psycopg far less than one parameter for each value.
INSERT_VALIDATIONS_FROM_JSON = insert(_validations).from_select(
    _validation_columns,
    func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
    .table_valued(*(column(item.name, item.type) for item in _validation_columns))
    .render_derived(with_types=True)
    .select(),
)
UPDATE_VALIDATION = update(_validations).where(_validations.c.id == bindparam("row_id"))
BOARD_BOOKINGS = KeyedStatement(
    update(_bookings)
    .where(_bookings.c.id == _validations.c.booking_id)
    .values(
        state=BookingState.BOARDED,
        validated_at=_validations.c.at,
        validated_by=_validations.c.by,
        validation_id=_validations.c.id,
    ),
    _validations.c.id,
)
UNCHECK_BOOKINGS = KeyedStatement(
    update(_bookings).values(
        state=BookingState.UNCHECKED, validated_at=None, validated_by=None, validation_id=None
    ),
    _bookings.c.id,
)


def lock_trip_record(connection: Connection, trip_id: UUID) -> TripRecord | None:
    return connection.execute(LOCK_TRIP, {"trip_id": trip_id}).first()


def load_validations(connection: Connection, ids: list[UUID]) -> dict[UUID, ValidationRecord]:
    rows = SELECT_VALIDATIONS.execute(connection, ids).all()
    return {row.id: ValidationRecord(*row) for row in rows}


def load_bookings(
    connection: Connection, company_id: UUID, codes: list[str]
) -> dict[str, BookingRecord]:
    """Return the company's bookings that have one of `codes`, by code."""
    if not codes:
        return {}
    rows = SELECT_BOOKINGS.execute(connection, codes, company_id=company_id).all()
    return {row.booking_code: BookingRecord(*row) for row in rows}


def insert_validations(connection: Connection, validations: Collection[ValidationRecord]) -> None:
    rows = [vars(item) for item in validations]
    if len(rows) > 1 and connection.dialect.name == "postgresql":
        rows_json = json.dumps(rows, default=str, ensure_ascii=False)
        connection.execute(INSERT_VALIDATIONS_FROM_JSON, {"rows": rows_json})
    elif rows:
        connection.execute(INSERT_VALIDATION, rows)


def update_validations(connection: Connection, validations: Collection[ValidationRecord]) -> None:
    rows = [
        {"row_id": item.id, **{name: getattr(item, name) for name in OFFLINE_COLUMNS}}
        for item in validations
    ]
    if rows:
        connection.execute(UPDATE_VALIDATION, rows)


def update_bookings(connection: Connection, bookings: Collection[BookingRecord]) -> None:
    """Board each booking from its stored validation, or uncheck it if it has none."""
    if validation_ids := [item.validation_id for item in bookings if item.validation_id]:
        BOARD_BOOKINGS.execute(connection, validation_ids)
    if booking_ids := [item.id for item in bookings if not item.validation_id]:
        UNCHECK_BOOKINGS.execute(connection, booking_ids)
