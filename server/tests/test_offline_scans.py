"""Scans that a device decided by itself and uploads later."""

import pytest

from tests.support.client import get_error
from tests.support.factories import count_rows, create_account, create_booking, create_trip, reload
from tests.support.trip_requests import (
    build_offline_scan,
    build_scan,
    cancel_trip,
    get_time,
    list_conflict_reasons,
    list_notification_data,
    patch_trip,
    scan_ticket,
    send_batch,
    send_scan,
)
from waybill.clock import format_time
from waybill.models import Validation, db


@pytest.fixture
def booking(trip):
    return create_booking(trip, passenger_name="Ana Silva", seat=5)


@pytest.fixture
def relief_captain(company, operator_client, trip):
    """Takes over the trip from `captain`."""
    relief_captain = create_account(company)
    assert patch_trip(operator_client, trip, captain_id=relief_captain.id).status_code == 200
    return relief_captain


def test_an_agreeing_scan_boards_with_its_own_time(captain_client, captain, trip, booking):
    at = get_time(minutes=-20)

    outcome = send_scan(captain_client, trip, build_offline_scan(booking, at=at)).json

    assert (outcome["result"], outcome["conflict_reason"]) == ("valid", None)
    assert reload(booking).validated_at == at
    assert list_conflict_reasons(captain) == []


def test_the_first_of_two_phones_wins(
    captain_client, operator_client, captain, operator, trip, booking
):
    first_time = get_time(minutes=-2)
    send_scan(operator_client, trip, build_offline_scan(booking, at=first_time))
    second_scan = build_offline_scan(booking, at=get_time(minutes=-9))

    outcome = send_scan(captain_client, trip, second_scan).json

    assert (outcome["result"], reload(booking).validated_by) == ("already_used", operator.id)
    assert count_rows(Validation) == 2
    expected_conflict = {
        "reason": "boarded_but_rejected",
        "at": format_time(second_scan["at"]),
        "actor_name": captain.name,
        "passenger_name": "Ana Silva",
        "seat": 5,
        "booking_code": booking.booking_code,
        "server_result": "already_used",
        "first_scanned_at": format_time(first_time),
    }
    assert list_notification_data(captain, "conflict") == [expected_conflict]
    assert list_notification_data(operator, "conflict") == [expected_conflict]


def test_a_cancelled_ticket_whose_seat_was_resold_stays_cancelled(
    captain_client, captain, operator, trip
):
    old_booking = create_booking(trip, seat=5, state="cancelled")
    new_booking = create_booking(trip, seat=5)
    scan = build_offline_scan(old_booking)

    send_scan(captain_client, trip, scan)

    assert (reload(old_booking).state, reload(new_booking).state) == ("cancelled", "unchecked")
    validation = db.session.get(Validation, scan["id"])
    assert (validation.result, validation.device_result) == ("cancelled", "valid")
    assert list_conflict_reasons(captain) == ["boarded_but_rejected"]
    assert list_conflict_reasons(operator) == ["boarded_but_rejected"]


def test_a_ticket_that_the_device_rejected_stays_unchecked(
    captain_client, captain, operator, trip, booking
):
    outcome = send_scan(captain_client, trip, build_offline_scan(booking, "unknown")).json

    assert (outcome["result"], outcome["is_undone"]) == ("valid", True)
    assert (reload(booking).state, booking.validation_id) == ("unchecked", None)
    assert list_conflict_reasons(captain) == ["rejected_but_valid"]
    assert list_conflict_reasons(operator) == []


def test_a_rejected_ticket_can_be_scanned_again_in_the_same_batch(captain_client, trip, booking):
    scans = [build_offline_scan(booking, "unknown"), build_offline_scan(booking)]
    send_batch(captain_client, trip, scans)
    assert reload(booking).validation_id == scans[1]["id"]


def test_two_different_rejections_are_no_conflict(captain_client, captain, trip):
    cancelled_booking = create_booking(trip, state="cancelled")
    send_scan(captain_client, trip, build_offline_scan(cancelled_booking, "unknown"))
    assert list_conflict_reasons(captain) == []


def test_a_conflict_names_no_passenger_of_another_trip(captain_client, captain, company, trip):
    other_booking = create_booking(create_trip(company))

    send_scan(captain_client, trip, build_offline_scan(other_booking))

    [conflict] = list_notification_data(captain, "conflict")
    assert conflict.keys() == {"reason", "at", "actor_name", "server_result"}


def test_a_replayed_conflict_is_notified_once(captain_client, captain, trip):
    scan = build_offline_scan(create_booking(trip, state="cancelled"))
    send_batch(captain_client, trip, [scan, scan])

    outcome = send_scan(captain_client, trip, scan).json

    assert outcome["conflict_reason"] == "boarded_but_rejected"
    assert list_conflict_reasons(captain) == ["boarded_but_rejected"]


@pytest.mark.parametrize(
    ("state", "device_result", "final_state", "reasons"),
    [
        ("unchecked", "valid", "boarded", []),
        ("unchecked", "unknown", "unchecked", ["rejected_but_valid"]),
        ("cancelled", "valid", "cancelled", ["boarded_but_rejected"]),
    ],
)
def test_a_replay_adds_the_device_result(
    captain_client, captain, trip, state, device_result, final_state, reasons
):
    booking = create_booking(trip, state=state)
    scan = build_scan(booking)
    send_scan(captain_client, trip, scan)

    send_scan(captain_client, trip, build_offline_scan(booking, device_result, id=scan["id"]))

    validation = db.session.get(Validation, scan["id"])
    assert (validation.is_offline, validation.device_result) == (True, device_result)
    assert reload(booking).state == final_state
    assert list_conflict_reasons(captain) == reasons


def test_a_first_attempt_that_arrives_last_changes_nothing(captain_client, trip, booking):
    scan = build_offline_scan(booking, "unknown")
    send_scan(captain_client, trip, scan)

    outcome = scan_ticket(captain_client, trip, booking, id=scan["id"]).json

    assert outcome["is_undone"]
    assert reload(booking).state == "unchecked"


def test_a_rejecting_replay_keeps_a_later_boarding(captain_client, operator_client, trip, booking):
    first_id = scan_ticket(captain_client, trip, booking).json["id"]
    operator_client.post(f"/validations/{first_id}/undo", json={})
    scan_ticket(operator_client, trip, booking)

    send_scan(captain_client, trip, build_offline_scan(booking, "unknown", id=first_id))

    assert reload(booking).state == "boarded"


@pytest.mark.parametrize(("hours_ago", "status"), [(7, 201), (1, 422)])
def test_an_upload_after_arrival_is_judged_by_the_scan_time(
    captain_client, company, captain, hours_ago, status
):
    times = {"depart_at": get_time(hours=-6), "status_changed_at": get_time(hours=-2)}
    trip = create_trip(company, captain, status="arrived", **times)
    booking = create_booking(trip)
    at = get_time(hours=-hours_ago)

    response = send_scan(captain_client, trip, build_offline_scan(booking, at=at))

    assert response.status_code == status
    assert reload(booking).validated_at == (at if status == 201 else None)


def test_a_postponement_refuses_only_online_scans(captain_client, operator_client, trip, booking):
    patch_trip(operator_client, trip, depart_at=get_time(hours=6), arrive_at=get_time(hours=8))

    assert scan_ticket(captain_client, trip, booking).status_code == 422
    assert send_scan(captain_client, trip, build_offline_scan(booking)).json["result"] == "valid"


def test_scans_after_a_cancellation_are_recorded_with_one_conflict(
    captain_client, operator_client, captain, operator, trip
):
    scans = [build_offline_scan(create_booking(trip)) for _ in range(3)]
    cancel_trip(operator_client, trip)

    send_batch(captain_client, trip, scans[:2])
    send_scan(captain_client, trip, scans[2])

    assert count_rows(Validation, Validation.result == "valid") == 3
    assert list_conflict_reasons(captain) == ["scanned_after_cancellation"]
    assert list_conflict_reasons(operator) == ["scanned_after_cancellation"]


def test_a_scan_before_a_cancellation_is_no_conflict(
    captain_client, operator_client, trip, booking
):
    cancel_trip(operator_client, trip)
    outcome = send_scan(captain_client, trip, build_offline_scan(booking, at=get_time(minutes=-1)))
    assert (outcome.json["result"], outcome.json["conflict_reason"]) == ("valid", None)


@pytest.mark.usefixtures("relief_captain")
class TestAfterReassignment:
    def test_an_earlier_scan_uploads_without_passenger_data(self, captain_client, trip, booking):
        scan = build_offline_scan(booking, at=get_time(minutes=-1))

        outcome = send_scan(captain_client, trip, scan).json

        assert (outcome["booking"], outcome["conflict_reason"]) == (None, None)
        assert reload(booking).state == "boarded"

    def test_later_scans_raise_one_conflict(self, captain_client, captain, operator, trip):
        for _ in range(2):
            send_batch(captain_client, trip, [build_offline_scan(create_booking(trip))])

        assert count_rows(Validation) == 2
        assert list_conflict_reasons(captain) == ["scanned_after_reassignment"]
        assert list_conflict_reasons(operator) == ["scanned_after_reassignment"]

    def test_an_online_scan_is_not_found(self, captain_client, trip, booking):
        assert get_error(scan_ticket(captain_client, trip, booking)) == (404, "not_found")

    @pytest.mark.parametrize("path", ["", "/manifest", "/validations"])
    def test_the_trip_cannot_be_read(self, captain_client, trip, path):
        assert captain_client.get(f"/trips/{trip.id}{path}").status_code == 404

    def test_an_own_scan_can_be_undone(self, captain_client, trip, booking):
        scan_id = send_scan(captain_client, trip, build_offline_scan(booking)).json["id"]

        response = captain_client.post(f"/validations/{scan_id}/undo", json={})

        assert (response.json["booking"], reload(booking).state) == (None, "unchecked")

    def test_another_scan_cannot_be_undone(self, captain_client, operator_client, trip, booking):
        scan_id = scan_ticket(operator_client, trip, booking).json["id"]
        assert captain_client.post(f"/validations/{scan_id}/undo", json={}).status_code == 404


def test_a_captain_who_never_had_the_trip_cannot_upload(create_client, company, trip, booking):
    client = create_client(create_account(company))
    assert get_error(send_scan(client, trip, build_offline_scan(booking))) == (404, "not_found")
