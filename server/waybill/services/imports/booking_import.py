"""Previews a booking file against a trip, and applies all of it or none."""

import hashlib
from dataclasses import dataclass
from uuid import UUID

from waybill.models import Trip
from waybill.services.access import Actor, get_trip, require_staff
from waybill.services.errors import RuleError
from waybill.services.imports.booking_file import BookingFile, read_booking_file
from waybill.services.imports.booking_import_plan import (
    ImportAction,
    PlannedRow,
    plan_booking_import,
)
from waybill.services.imports.booking_import_values import REQUIRED_FOR_NEW_BOOKING
from waybill.services.imports.child_process import run_reader
from waybill.services.imports.layout import Layout
from waybill.services.imports.tables import ImportOptions
from waybill.services.scheduling.trip_lock import lock_accessible_trip
from waybill.services.ticketing.bookings import apply_booking_changes
from waybill.services.transaction import release_connection


@dataclass(frozen=True)
class BookingImport:
    layout: Layout
    missing_columns: list[str]
    rows: list[PlannedRow]

    @property
    def digest(self) -> str:
        """Identifies the plan, so that an import can require the one that the user saw."""
        return hashlib.sha256(repr(self.rows).encode()).hexdigest()


def preview_booking_import(
    actor: Actor, trip_id: UUID, content: bytes, options: ImportOptions
) -> BookingImport:
    booking_file = _read_file(actor, trip_id, content, options)
    return _plan_import(get_trip(actor, trip_id), booking_file)


def import_bookings(
    actor: Actor, trip_id: UUID, content: bytes, options: ImportOptions, digest: str | None = None
) -> BookingImport:
    booking_file = _read_file(actor, trip_id, content, options)
    trip = lock_accessible_trip(actor, trip_id)
    plan = _plan_import(trip, booking_file)
    # A retry after a lost response finds nothing left to do, which is a success.
    is_applied = all(row.action == ImportAction.UNCHANGED for row in plan.rows)
    if digest is not None and digest != plan.digest and not is_applied:
        raise RuleError("import_preview_outdated", "digest differs from the current plan's")
    _check_plan(plan)
    apply_booking_changes(trip, [row.booking_change for row in plan.rows if row.booking_change])
    return plan


def _read_file(actor: Actor, trip_id: UUID, content: bytes, options: ImportOptions) -> BookingFile:
    require_staff(actor)
    get_trip(actor, trip_id)
    release_connection()
    return run_reader(read_booking_file, content, options)


def _plan_import(trip: Trip, booking_file: BookingFile) -> BookingImport:
    layout = booking_file.layout
    rows = plan_booking_import(trip, booking_file.records)
    # A file that only changes or cancels bookings needs no column but the reference.
    needs_all_columns = bool(booking_file.missing_columns) or any(
        row.error and row.error.code == "missing_value" and row.external_reference for row in rows
    )
    missing_columns = booking_file.missing_columns + [
        name
        for name in REQUIRED_FOR_NEW_BOOKING
        if needs_all_columns and layout.columns[name] is None
    ]
    return BookingImport(layout, missing_columns, [] if missing_columns else rows)


def _check_plan(plan: BookingImport) -> None:
    if plan.missing_columns:
        raise RuleError(
            "import_missing_columns",
            f"file has no column for {', '.join(plan.missing_columns)}",
            "file",
            {"columns": plan.missing_columns},
        )
    if not plan.rows and plan.layout.source_id is None and plan.layout.source_count > 1:
        raise RuleError(
            "invalid_input", "source_id is required: file has several sheets", "source_id"
        )
    refusals = [{"row": row.row, "code": row.error.code} for row in plan.rows if row.error]
    if refusals:
        raise RuleError(
            "import_rows_refused",
            f"{len(refusals)} of {len(plan.rows)} rows are refused, so none was applied",
            "file",
            {"rows": refusals},
        )
