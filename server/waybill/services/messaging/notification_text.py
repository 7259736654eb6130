"""The title and body of a notification. They hold no times, which each reader formats."""

from collections.abc import Mapping
from typing import Any

from waybill.models import ConflictReason, NotificationKind, TripStatus

CHANGED_FIELD_LABELS = {
    "depart_at": "departure time",
    "arrive_at": "arrival time",
    "bus": "bus",
    "route": "route",
    "stops": "stops",
}
STATUS_TITLES = {
    TripStatus.DEPARTED: "Trip departed",
    TripStatus.IN_PROGRESS: "Trip in progress",
    TripStatus.ARRIVED: "Trip arrived",
    TripStatus.CANCELLED: "Trip cancelled",
}
CONFLICT_DESCRIPTIONS = {
    ConflictReason.BOARDED_BUT_REJECTED: "was boarded offline, but the ticket was not accepted",
    ConflictReason.REJECTED_BUT_VALID: "has a valid ticket. Scan it again",
    ConflictReason.SCANNED_AFTER_REASSIGNMENT: "scanned tickets after the trip was reassigned",
    ConflictReason.SCANNED_AFTER_CANCELLATION: "scanned tickets after the trip was cancelled",
    ConflictReason.MOVED_AFTER_CANCELLATION: "may be driving this cancelled trip",
}
PASSENGER_CONFLICTS = (ConflictReason.BOARDED_BUT_REJECTED, ConflictReason.REJECTED_BUT_VALID)

NotificationData = Mapping[str, Any]


def compose_notification_text(
    kind: NotificationKind, data: NotificationData, route_name: str | None
) -> tuple[str, str]:
    """Return `(title, body)`."""
    title, detail = _describe_event(kind, data)
    return title, f"{route_name}: {detail}" if route_name else detail


def _describe_event(kind: NotificationKind, data: NotificationData) -> tuple[str, str]:
    match kind:
        case NotificationKind.ASSIGNMENT:
            return _describe_assignment(data)
        case NotificationKind.SCHEDULE_CHANGE:
            labels = [CHANGED_FIELD_LABELS[change["field"]] for change in data["changes"]]
            return "Trip changed", f"New {', '.join(labels)}"
        case NotificationKind.CANCELLATION:
            return "Trip cancelled", data["reason"]
        case NotificationKind.INSTRUCTION:
            return f"Instruction from {data['sender_name']}", data["text"]
        case NotificationKind.NOTE:
            return f"{data['category'].capitalize()} note from {data['author_name']}", data["text"]
        case NotificationKind.STATUS_CHANGE:
            return STATUS_TITLES[data["status"]], f"Updated by {data['actor_name']}"
        case NotificationKind.CONFLICT:
            return "Check this trip", _describe_conflict(data)


def _describe_assignment(data: NotificationData) -> tuple[str, str]:
    if data["change"] == "unassigned":
        return "Trip reassigned", "You are no longer the captain"
    trip_count = data["trip_count"]
    title = "New trip assigned" if trip_count == 1 else f"{trip_count} new trips assigned"
    return title, f"Bus {data['bus_plate']}"


def _describe_conflict(data: NotificationData) -> str:
    if data["reason"] not in PASSENGER_CONFLICTS:
        subject = data["actor_name"]
    elif data.get("passenger_name"):
        subject = f"{data['passenger_name']} (seat {data['seat']})"
    else:
        subject = "A passenger"
    return f"{subject} {CONFLICT_DESCRIPTIONS[data['reason']]}"
