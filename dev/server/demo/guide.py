"""The logins and booking IDs that the launcher prints."""

from sqlalchemy import select

from dev.server.demo.accounts import DEMO_ACCOUNTS
from waybill.models import OPEN_TRIP_STATUSES, Account, Booking, BookingState, Trip, db

SAMPLE_BOOKING_COUNT = 4


def format_demo_guide() -> str:
    """Describe the demo records that the database holds, which may be none."""
    return "\n".join(["", *_format_logins(), *_format_sample_bookings()])


def _format_logins() -> list[str]:
    lines = []
    for login in DEMO_ACCOUNTS:
        account = db.session.scalar(select(Account).filter_by(email=login["email"]))
        if account:
            company = account.company.name if account.company else "all companies"
            lines.append(
                f"  {login['email']:<24}{login['password']:<15}"
                f"{account.status} {account.role}, {company}"
            )
    return ["Demo logins", *lines, ""] if lines else []


def _format_sample_bookings() -> list[str]:
    captain_email = next(login["email"] for login in DEMO_ACCOUNTS if login["role"] == "captain")
    bookings = db.session.scalars(
        select(Booking)
        .join(Booking.trip)
        .join(Trip.captain)
        .where(
            Account.email == captain_email,
            Trip.status.in_(OPEN_TRIP_STATUSES),
            Booking.state == BookingState.UNCHECKED,
        )
        .order_by(Trip.depart_at, Booking.seat)
        .limit(SAMPLE_BOOKING_COUNT)
    )
    lines = [
        f"  {booking.booking_code}  {booking.trip.route.name}, seat {booking.seat},"
        f" {booking.passenger_name}"
        for booking in bookings
    ]
    return [f"Booking IDs to enter as {captain_email}", *lines, ""] if lines else []
