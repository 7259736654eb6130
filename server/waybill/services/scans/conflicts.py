"""Finds and reports the differences between an offline device's view and the server's."""

from datetime import datetime
from typing import Any

from sqlalchemy import exists, select

from waybill.models import (
    ConflictReason,
    NotificationKind,
    TripStatus,
    Validation,
    ValidationResult,
    db,
)
from waybill.services.access import Actor
from waybill.services.messaging.notifications import notify_accounts, notify_operators
from waybill.services.scans.records import BookingRecord, TripRecord, ValidationRecord


def is_rejected_but_valid(validation: ValidationRecord) -> bool:
    is_rejected = validation.device_result not in (None, ValidationResult.VALID)
    return is_rejected and validation.result == ValidationResult.VALID


class ConflictReporter:
    """`unassigned_at` is set when the actor is no longer the trip's captain."""

    def __init__(self, actor: Actor, trip: TripRecord, unassigned_at: datetime | None) -> None:
        self._actor = actor
        self._trip = trip
        # Scans after one of these events raise one conflict together, not one each.
        self._event_times: dict[ConflictReason, datetime] = {}
        if trip.status == TripStatus.CANCELLED:
            self._event_times[ConflictReason.SCANNED_AFTER_CANCELLATION] = trip.status_changed_at
        if unassigned_at is not None:
            self._event_times[ConflictReason.SCANNED_AFTER_REASSIGNMENT] = unassigned_at
        self._reported_events: set[ConflictReason] = set()

    def report_conflict(
        self, validation: ValidationRecord, booking: BookingRecord | None
    ) -> ConflictReason | None:
        """Notify of the conflict that an offline scan has, if any, and return its reason."""
        reason = self._find_reason(validation)
        if reason is None:
            return None
        data = {"reason": reason, "at": validation.at, "actor_name": self._actor.name}
        if reason not in self._event_times:
            self._send_notifications(reason, {**data, **self._describe_ticket(validation, booking)})
        elif reason not in self._reported_events:
            self._reported_events.add(reason)
            if not self._was_event_reported(reason):
                self._send_notifications(reason, data)
        return reason

    def _find_reason(self, validation: ValidationRecord) -> ConflictReason | None:
        if validation.device_result == ValidationResult.VALID != validation.result:
            return ConflictReason.BOARDED_BUT_REJECTED
        for reason, event_time in self._event_times.items():
            if validation.at >= event_time:
                return reason
        return ConflictReason.REJECTED_BUT_VALID if is_rejected_but_valid(validation) else None

    def _describe_ticket(
        self, validation: ValidationRecord, booking: BookingRecord | None
    ) -> dict[str, Any]:
        data: dict[str, Any] = {"server_result": validation.result}
        if validation.first_scanned_at is not None:
            data["first_scanned_at"] = validation.first_scanned_at
        if booking is not None and booking.trip_id == self._trip.id:
            data["passenger_name"] = booking.passenger_name
            data["seat"] = booking.seat
            data["booking_code"] = booking.booking_code
        return data

    def _was_event_reported(self, reason: ConflictReason) -> bool:
        earlier_scan = exists().where(
            Validation.trip_id == self._trip.id,
            Validation.by == self._actor.account_id,
            Validation.conflict_reason == reason,
            Validation.at >= self._event_times[reason],
        )
        return bool(db.session.scalar(select(earlier_scan)))

    def _send_notifications(self, reason: ConflictReason, data: dict[str, Any]) -> None:
        account_id = self._actor.account_id
        notify_accounts([account_id], NotificationKind.CONFLICT, self._trip, data, account_id)
        # Only the person at the door can act on a ticket that has to be scanned again.
        if reason != ConflictReason.REJECTED_BUT_VALID:
            notify_operators(self._trip, NotificationKind.CONFLICT, data, account_id)
