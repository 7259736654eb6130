"""Records scans. One scan and a batch take the same path and the same five statements."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection

from waybill.clock import clamp_to_now
from waybill.models import BookingState, ConflictReason, TripStatus, ValidationResult, db
from waybill.services.access import Actor, can_access_trip
from waybill.services.errors import NotFoundError, ServiceError
from waybill.services.events import publish_trip_updated
from waybill.services.scans import records
from waybill.services.scans.conflicts import ConflictReporter, is_rejected_but_valid
from waybill.services.scans.records import BookingRecord, TripRecord, ValidationRecord
from waybill.services.scheduling.trip_assignments import find_unassignment_time
from waybill.services.ticketing.ticket_rules import (
    check_validation_window,
    decide_validation_result,
    parse_ticket,
)


@dataclass(frozen=True)
class Scan:
    """With `is_offline`, the device showed its own `device_result` instead of the server's."""

    id: UUID
    scanned_value: str
    at: datetime | None = None
    device_at: datetime | None = None
    is_offline: bool = False
    device_result: ValidationResult | None = None


@dataclass(frozen=True)
class ScanOutcome:
    id: UUID
    result: ValidationResult
    booking: BookingRecord | None
    first_scanned_at: datetime | None
    booking_trip_depart_at: datetime | None
    is_undone: bool
    conflict_reason: ConflictReason | None
    trip_revision: int


def record_scan(actor: Actor, trip_id: UUID, scan: Scan) -> ScanOutcome:
    outcome = record_scans(actor, trip_id, [scan])[0]
    if isinstance(outcome, ServiceError):
        raise outcome
    return outcome


def record_scans(
    actor: Actor, trip_id: UUID, scans: Sequence[Scan]
) -> list[ScanOutcome | ServiceError]:
    """Decide the scans in order under the trip's lock. A refused one does not affect the rest."""
    connection = db.session.connection()
    trip = records.lock_trip_record(connection, trip_id)
    if trip is None:
        raise NotFoundError(f"Trip {trip_id} not found")
    unassigned_at = None
    if not can_access_trip(actor, trip.company_id, trip.captain_id):
        unassigned_at = find_unassignment_time(actor, trip_id)
        if unassigned_at is None:
            raise NotFoundError(f"Trip {trip_id} not found")

    recorder = ScanRecorder(connection, actor, trip, unassigned_at, scans)
    outcomes: list[ScanOutcome | ServiceError] = []
    for scan in scans:
        try:
            outcomes.append(recorder.record_scan(scan))
        except ServiceError as error:
            outcomes.append(error)
    recorder.save_changes()
    return outcomes


class ScanRecorder:
    """Applies scans to rows held in memory, then writes the changed rows together."""

    def __init__(
        self,
        connection: Connection,
        actor: Actor,
        trip: TripRecord,
        unassigned_at: datetime | None,
        scans: Sequence[Scan],
    ) -> None:
        self._connection = connection
        self._actor = actor
        self._trip = trip
        self._is_former_captain = unassigned_at is not None
        self._conflict_reporter = ConflictReporter(actor, trip, unassigned_at)

        self._validations = records.load_validations(connection, [scan.id for scan in scans])
        values = {scan.scanned_value for scan in scans}
        values |= {validation.scanned_value for validation in self._validations.values()}
        self._tickets = {value: parse_ticket(value) for value in values}
        codes = [ticket.booking_code for ticket in self._tickets.values() if ticket]
        self._bookings = records.load_bookings(connection, trip.company_id, codes)

        self._new_validations: dict[UUID, ValidationRecord] = {}
        self._changed_validations: list[ValidationRecord] = []
        self._changed_bookings: dict[UUID, BookingRecord] = {}

    def record_scan(self, scan: Scan) -> ScanOutcome:
        validation = self._validations.get(scan.id) or self._add_validation(scan)
        if (validation.trip_id, validation.by) != (self._trip.id, self._actor.account_id):
            raise NotFoundError(f"Validation {scan.id} not found", "id")
        if scan.is_offline and not validation.is_offline:
            self._apply_device_result(validation, scan)
        return self._build_outcome(validation)

    def save_changes(self) -> None:
        records.insert_validations(self._connection, self._new_validations.values())
        records.update_validations(self._connection, self._changed_validations)
        records.update_bookings(self._connection, self._changed_bookings.values())
        if self._new_validations or self._changed_validations:
            publish_trip_updated(self._trip)

    def _add_validation(self, scan: Scan) -> ValidationRecord:
        if self._is_former_captain and not scan.is_offline:
            raise NotFoundError(f"Trip {self._trip.id} not found")
        at = clamp_to_now(scan.at)
        self._check_window(scan, at)

        booking = self._get_booking(scan.scanned_value)
        result = decide_validation_result(self._trip.id, self._tickets[scan.scanned_value], booking)
        is_repeat = result == ValidationResult.ALREADY_USED
        validation = ValidationRecord(
            id=scan.id,
            trip_id=self._trip.id,
            scanned_value=scan.scanned_value,
            booking_id=booking.id if booking else None,
            result=result,
            at=at,
            by=self._actor.account_id,
            device_at=scan.device_at,
            first_scanned_at=booking.validated_at if booking and is_repeat else None,
        )
        self._validations[scan.id] = self._new_validations[scan.id] = validation
        if booking and result == ValidationResult.VALID:
            self._set_boarding(booking, validation)
        return validation

    def _check_window(self, scan: Scan, at: datetime) -> None:
        status, depart_at = self._trip.status, self._trip.depart_at
        if scan.is_offline:
            # The device could not know of a postponement or a cancellation.
            depart_at = min(depart_at, self._trip.earliest_depart_at or depart_at)
            status = TripStatus.SCHEDULED if status == TripStatus.CANCELLED else status
        check_validation_window(status, depart_at, self._trip.status_changed_at, at)

    def _apply_device_result(self, validation: ValidationRecord, scan: Scan) -> None:
        """Also runs on a replay, whose first attempt arrived after the device stopped waiting."""
        validation.is_offline = True
        validation.device_result = scan.device_result
        validation.device_at = validation.device_at or scan.device_at
        booking = self._get_booking(validation.scanned_value)
        if is_rejected_but_valid(validation) and validation.undone_at is None:
            # The passenger was turned away at the door, so the booking must not stay boarded.
            validation.undone_at = validation.at
            if booking and booking.validation_id == validation.id:
                self._set_boarding(booking, None)
        validation.conflict_reason = self._conflict_reporter.report_conflict(validation, booking)
        if validation.id not in self._new_validations:
            self._changed_validations.append(validation)

    def _set_boarding(self, booking: BookingRecord, validation: ValidationRecord | None) -> None:
        booking.state = BookingState.BOARDED if validation else BookingState.UNCHECKED
        booking.validated_at = validation.at if validation else None
        booking.validated_by = validation.by if validation else None
        booking.validation_id = validation.id if validation else None
        self._changed_bookings[booking.id] = booking

    def _get_booking(self, scanned_value: str) -> BookingRecord | None:
        ticket = self._tickets[scanned_value]
        return self._bookings.get(ticket.booking_code) if ticket else None

    def _build_outcome(self, validation: ValidationRecord) -> ScanOutcome:
        booking = self._get_booking(validation.scanned_value) if validation.booking_id else None
        is_wrong_trip = validation.result == ValidationResult.WRONG_TRIP
        return ScanOutcome(
            id=validation.id,
            result=validation.result,
            booking=None if is_wrong_trip or self._is_former_captain else booking,
            first_scanned_at=validation.first_scanned_at,
            booking_trip_depart_at=booking.trip_depart_at if booking and is_wrong_trip else None,
            is_undone=validation.undone_at is not None,
            conflict_reason=validation.conflict_reason,
            trip_revision=self._trip.revision,
        )
