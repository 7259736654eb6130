"""Demo trips, with their notes, notifications and chat."""

from datetime import datetime, timedelta
from typing import Any

from dev.server.demo.bookings import add_bookings
from dev.server.demo.messages import add_conversation, add_notification
from dev.server.demo.rows import get_past_time, save
from waybill.models import (
    Account,
    AccountStatus,
    Bus,
    NoteCategory,
    NotificationKind,
    Role,
    Route,
    Trip,
    TripNote,
    TripStatus,
)

TIMETABLE_STEP_MINUTES = 5
PLANNED_MINUTES_AGO = 7 * 24 * 60
CANCELLED_MINUTES_AGO = 190
INSTRUCTED_MINUTES_AGO = 9


def add_trip(fields: dict[str, Any], route: Route, bus: Bus, accounts: dict[str, Account]) -> None:
    depart_at = _round_to_timetable(get_past_time(-fields["departs_in_minutes"]))
    arrive_at = depart_at + timedelta(minutes=route.stops[-1].offset_min)
    status = TripStatus(fields.get("status", "scheduled"))
    status_times = {
        TripStatus.SCHEDULED: get_past_time(PLANNED_MINUTES_AGO),
        TripStatus.CANCELLED: get_past_time(CANCELLED_MINUTES_AGO),
        TripStatus.ARRIVED: arrive_at,
    }
    trip = save(
        Trip(
            company_id=route.company_id,
            route=route,
            route_revision=route.revision,
            bus=bus,
            captain=accounts.get(fields.get("captain")),
            depart_at=depart_at,
            arrive_at=arrive_at,
            status=status,
            status_changed_at=status_times.get(status, depart_at),
            cancel_reason=fields.get("cancel_reason"),
        )
    )
    add_bookings(trip, fields["booking_count"], fields.get("boarded_count", 0))

    operators = [
        account
        for account in accounts.values()
        if account.role == Role.OPERATOR and account.status == AccountStatus.APPROVED
    ]
    for note in fields.get("notes", []):
        _add_note(trip, note, operators)
    if trip.captain:
        _notify_captain(trip, fields.get("instruction"), operators[0])
    if messages := fields.get("messages"):
        add_conversation(trip, messages, accounts)


def _round_to_timetable(time: datetime) -> datetime:
    minute = time.minute - time.minute % TIMETABLE_STEP_MINUTES
    return time.replace(minute=minute, second=0, microsecond=0)


def _add_note(trip: Trip, fields: dict[str, Any], operators: list[Account]) -> None:
    at = get_past_time(fields["minutes_ago"])
    content = {"category": NoteCategory(fields["category"]), "text": fields["text"]}
    save(TripNote(trip_id=trip.id, author_id=trip.captain_id, at=at, created_at=at, **content))
    data = content | {"author_name": trip.captain.name}
    for operator in operators:
        add_notification(operator, NotificationKind.NOTE, trip, data, at)


def _notify_captain(trip: Trip, instruction: str | None, sender: Account) -> None:
    def notify(kind: NotificationKind, at: datetime, **data: Any) -> None:
        add_notification(trip.captain, kind, trip, data, at)

    if trip.status == TripStatus.SCHEDULED:
        notify(
            NotificationKind.ASSIGNMENT,
            trip.depart_at - timedelta(minutes=PLANNED_MINUTES_AGO),
            change="assigned",
            depart_at=trip.depart_at,
            bus_plate=trip.bus.plate,
            trip_count=1,
        )
    if trip.status == TripStatus.CANCELLED:
        notify(
            NotificationKind.CANCELLATION,
            trip.status_changed_at,
            depart_at=trip.depart_at,
            reason=trip.cancel_reason,
        )
    if instruction:
        notify(
            NotificationKind.INSTRUCTION,
            get_past_time(INSTRUCTED_MINUTES_AGO),
            text=instruction,
            sender_name=sender.name,
        )
