"""Pure trip status rules. The app has the same ones; test/rule-cases.json keeps the two equal."""

from datetime import datetime, timedelta

from waybill.models import OPEN_TRIP_STATUSES, Role, TripStatus
from waybill.services.errors import ForbiddenError, RuleError

CAPTAIN_DEPARTURE_LEAD_TIME = timedelta(minutes=60)

NEXT_STATUSES = {
    TripStatus.SCHEDULED: TripStatus.DEPARTED,
    TripStatus.DEPARTED: TripStatus.IN_PROGRESS,
    TripStatus.IN_PROGRESS: TripStatus.ARRIVED,
}


def get_next_status(status: TripStatus) -> TripStatus | None:
    return NEXT_STATUSES.get(status)


def check_status_change(
    status: TripStatus, requested_status: TripStatus, role: Role, depart_at: datetime, at: datetime
) -> None:
    if requested_status == TripStatus.CANCELLED and role == Role.CAPTAIN:
        raise ForbiddenError("A captain cannot cancel a trip")

    is_cancellation = (status, requested_status) == (TripStatus.SCHEDULED, TripStatus.CANCELLED)
    if not is_cancellation and requested_status != get_next_status(status):
        raise RuleError(
            "invalid_status_transition",
            f"status cannot change from {status} to {requested_status}",
            "status",
            {"status": status, "requested_status": requested_status},
        )

    allowed_from = depart_at - CAPTAIN_DEPARTURE_LEAD_TIME
    if requested_status == TripStatus.DEPARTED and role == Role.CAPTAIN and at < allowed_from:
        raise RuleError(
            "departure_too_early",
            f"A captain can set departed from {allowed_from.isoformat()}",
            "status",
            {"allowed_from": allowed_from},
        )


def check_trip_is_open(status: TripStatus) -> None:
    if status not in OPEN_TRIP_STATUSES:
        raise RuleError("trip_closed", f"The trip is {status}", details={"status": status})
