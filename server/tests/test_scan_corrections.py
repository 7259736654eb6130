"""Undo, no-show and the scan history."""

from uuid import uuid4

import pytest

from tests.support.client import get_error
from tests.support.factories import create_booking, create_trip, reload
from tests.support.trip_requests import build_offline_scan, get_time, scan_ticket, send_scan


@pytest.fixture
def trip(company, captain):
    return create_trip(company, captain, status="departed", depart_at=get_time(minutes=-10))


@pytest.fixture
def booking(trip):
    return create_booking(trip)


def undo_scan(client, scan_response, **values):
    path = f"/validations/{scan_response.json['id']}/undo"
    return client.post(path, json={"id": uuid4(), **values})


def mark_no_show(client, booking, action_id=None):
    return client.post(f"/bookings/{booking.id}/no-show", json={"id": action_id or uuid4()})


def list_history(client, trip):
    return client.get(f"/trips/{trip.id}/validations").json["items"]


def test_undo_makes_the_ticket_valid_again(captain_client, trip, booking):
    response = undo_scan(captain_client, scan_ticket(captain_client, trip, booking))

    assert response.json["booking"]["state"] == "unchecked"
    assert response.json["trip_revision"] == reload(trip).revision
    assert scan_ticket(captain_client, trip, booking).json["result"] == "valid"


def test_after_15_minutes_only_staff_can_undo(captain_client, operator_client, trip, booking):
    scan = scan_ticket(captain_client, trip, booking, at=get_time(minutes=-16))

    assert get_error(undo_scan(captain_client, scan)) == (422, "undo_window_closed")
    assert undo_scan(operator_client, scan).status_code == 200


def test_a_queued_undo_is_judged_by_its_own_time(captain_client, trip, booking):
    scan = scan_ticket(captain_client, trip, booking, at=get_time(minutes=-60))
    assert undo_scan(captain_client, scan, at=get_time(minutes=-59)).status_code == 200


def test_a_replayed_undo_keeps_a_later_boarding(captain_client, trip, booking):
    scan = scan_ticket(captain_client, trip, booking)
    undo_scan(captain_client, scan)
    scan_ticket(captain_client, trip, booking)

    assert undo_scan(captain_client, scan).json["booking"]["state"] == "boarded"


def test_a_replayed_scan_stays_undone(captain_client, trip, booking):
    scan = scan_ticket(captain_client, trip, booking)
    undo_scan(captain_client, scan)

    outcome = scan_ticket(captain_client, trip, booking, id=scan.json["id"]).json

    assert (outcome["is_undone"], outcome["booking"]["state"]) == (True, "unchecked")


def test_a_rejected_scan_cannot_be_undone(captain_client, trip, booking):
    scan_ticket(captain_client, trip, booking)
    repeat_scan = scan_ticket(captain_client, trip, booking)
    assert get_error(undo_scan(captain_client, repeat_scan)) == (422, "validation_not_undoable")


def test_undoing_a_losing_offline_scan_keeps_the_winner(
    captain_client, operator_client, trip, booking
):
    scan_ticket(operator_client, trip, booking)
    losing_scan = send_scan(captain_client, trip, build_offline_scan(booking))

    assert undo_scan(captain_client, losing_scan).json["booking"]["state"] == "boarded"


def test_undo_does_not_restore_a_cancelled_booking(operator_client, trip, booking):
    scan = scan_ticket(operator_client, trip, booking)
    operator_client.patch(f"/bookings/{booking.id}", json={"state": "cancelled"})

    assert undo_scan(operator_client, scan).json["booking"]["state"] == "cancelled"


def test_a_no_show_is_marked_and_published(captain_client, gateways, booking):
    assert mark_no_show(captain_client, booking).json["booking"]["state"] == "no_show"
    assert len(gateways.events.get_payloads("trip:updated")) == 1


def test_a_second_no_show_succeeds(captain_client, operator_client, booking):
    mark_no_show(operator_client, booking)
    assert mark_no_show(captain_client, booking).status_code == 200


def test_a_no_show_needs_a_departed_trip(captain_client, company, captain):
    booking = create_booking(create_trip(company, captain))
    assert get_error(mark_no_show(captain_client, booking)) == (422, "trip_not_departed")


def test_a_queued_no_show_leaves_a_passenger_boarded(
    captain_client, operator_client, trip, booking
):
    scan_ticket(operator_client, trip, booking)

    assert get_error(mark_no_show(captain_client, booking)) == (422, "booking_not_unchecked")
    assert reload(booking).state == "boarded"


def test_a_replayed_no_show_is_not_applied_twice(captain_client, trip, booking):
    action_id = uuid4()
    mark_no_show(captain_client, booking, action_id)
    undo_scan(captain_client, scan_ticket(captain_client, trip, booking))

    assert mark_no_show(captain_client, booking, action_id).json["booking"]["state"] == "unchecked"


def test_the_history_shows_who_scanned_and_who_undid(
    captain_client, operator_client, captain, operator, trip, booking
):
    scan = build_offline_scan(booking, at=get_time(minutes=-5))
    undo_scan(operator_client, send_scan(captain_client, trip, scan))
    scan_ticket(operator_client, trip, "hello")

    newest, oldest = list_history(operator_client, trip)

    assert (newest["result"], newest["booking"], newest["undone_by_name"]) == (
        "unknown",
        None,
        None,
    )
    assert (oldest["by_name"], oldest["undone_by_name"]) == (captain.name, operator.name)
    assert (oldest["is_offline"], oldest["booking"]["seat"]) == (True, booking.seat)


def test_the_history_names_no_passenger_of_another_trip(captain_client, company, trip):
    scan_ticket(captain_client, trip, create_booking(create_trip(company)))

    [item] = list_history(captain_client, trip)

    assert (item["result"], item["booking"]) == ("wrong_trip", None)
