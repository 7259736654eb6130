"""Requests about trips, bookings and scans, and the notifications that they cause."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from waybill.clock import get_current_time
from waybill.models import Notification, db
from waybill.services.ticketing.ticket_rules import format_qr_payload


def get_time(**offset):
    """Return now plus a `timedelta`'s arguments, in whole seconds."""
    return get_current_time().replace(microsecond=0) + timedelta(**offset)


def build_scan(ticket, **values):
    """`ticket` is a booking, whose QR payload is scanned, or the scanned text."""
    if not isinstance(ticket, str):
        ticket = format_qr_payload(ticket.booking_code, ticket.trip_id)
    return {"id": uuid4(), "scanned_value": ticket, **values}


def build_offline_scan(ticket, device_result="valid", **values):
    return build_scan(ticket, is_offline=True, device_result=device_result, **values)


def send_scan(client, trip, scan):
    return client.post(f"/trips/{trip.id}/validations", json=scan)


def scan_ticket(client, trip, ticket, **values):
    return send_scan(client, trip, build_scan(ticket, **values))


def send_batch(client, trip, scans):
    return client.post(f"/trips/{trip.id}/validations/batch", json={"items": scans})


def patch_trip(client, trip, version=1, **values):
    return client.patch(f"/trips/{trip.id}", json={"version": version, **values})


def cancel_trip(client, trip):
    return patch_trip(client, trip, status="cancelled", cancel_reason="Road closed")


def list_notification_data(account, kind):
    """Return the `data` of the account's notifications of one kind, oldest first."""
    statement = select(Notification.data).filter_by(account_id=account.id, kind=kind)
    return list(db.session.scalars(statement.order_by(Notification.at)))


def list_conflict_reasons(account):
    return [data["reason"] for data in list_notification_data(account, "conflict")]


def build_booking_body(trip, **values):
    return {
        "trip_id": trip.id,
        "passenger_name": "Ana Silva",
        "seat": 5,
        "board_stop_id": trip.stops[0].id,
        "alight_stop_id": trip.stops[-1].id,
        **values,
    }
