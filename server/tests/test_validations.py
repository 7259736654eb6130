from uuid import uuid4

import pytest

from tests.support.client import get_error
from tests.support.factories import count_rows, create_booking, create_trip, reload
from tests.support.trip_requests import (
    build_scan,
    cancel_trip,
    get_time,
    list_conflict_reasons,
    scan_ticket,
    send_batch,
    send_scan,
)
from waybill.clock import format_time, get_current_time
from waybill.models import Validation, db


@pytest.fixture
def booking(trip):
    return create_booking(trip, passenger_name="Ana Silva", seat=5)


def test_a_valid_ticket_boards_its_booking(captain_client, captain, trip, booking):
    outcome = scan_ticket(captain_client, trip, booking).json

    assert outcome["result"] == "valid"
    assert (outcome["booking"]["passenger_name"], outcome["booking"]["seat"]) == ("Ana Silva", 5)
    assert outcome["booking"]["validation_id"] == outcome["id"]
    assert (reload(booking).state, booking.validated_by) == ("boarded", captain.id)


def test_a_typed_code_boards_its_booking(captain_client, trip):
    create_booking(trip, booking_code="K7M2X9QA")
    assert scan_ticket(captain_client, trip, " k7m2-x9qa ").json["result"] == "valid"


def test_a_repeat_scan_reports_the_time_of_the_first(captain_client, trip, booking):
    first_time = get_time(minutes=-3)
    scan_ticket(captain_client, trip, booking, at=first_time)

    outcome = scan_ticket(captain_client, trip, booking).json

    assert outcome["result"] == "already_used"
    assert outcome["first_scanned_at"] == format_time(first_time)


def test_another_trips_ticket_shows_its_date_and_no_passenger(captain_client, company, trip):
    other_trip = create_trip(company, depart_at=get_time(days=2))
    other_booking = create_booking(other_trip)

    outcome = scan_ticket(captain_client, trip, other_booking).json

    assert (outcome["result"], outcome["booking"]) == ("wrong_trip", None)
    assert outcome["booking_trip_depart_at"] == format_time(other_trip.depart_at)
    assert reload(other_booking).state == "unchecked"


@pytest.mark.parametrize("client_name", ["captain_client", "agent_client"])
def test_another_companys_ticket_is_unknown(request, client_name, other_company, trip):
    foreign_booking = create_booking(create_trip(other_company))

    outcome = scan_ticket(request.getfixturevalue(client_name), trip, foreign_booking).json

    assert outcome["result"] == "unknown"
    assert (outcome["booking"], outcome["booking_trip_depart_at"]) == (None, None)


@pytest.mark.parametrize(
    ("state", "result", "final_state"),
    [("cancelled", "cancelled", "cancelled"), ("no_show", "valid", "boarded")],
)
def test_the_result_follows_the_booking_state(captain_client, trip, state, result, final_state):
    booking = create_booking(trip, state=state)

    assert scan_ticket(captain_client, trip, booking).json["result"] == result
    assert reload(booking).state == final_state


@pytest.mark.parametrize(
    "text",
    ["hello", "", "https://example.com/?a=1", "x" * 3072, "\0", "\ud800"],
    ids=["word", "empty", "url", "3 KB", "nul", "surrogate"],
)
def test_other_text_is_unknown_and_the_next_ticket_is_valid(captain_client, trip, booking, text):
    assert scan_ticket(captain_client, trip, text).json["result"] == "unknown"
    assert scan_ticket(captain_client, trip, booking).json["result"] == "valid"


def test_cutting_long_text_does_not_make_it_a_ticket(captain_client, trip, booking):
    text = booking.booking_code + " " * 1000 + "x"
    assert scan_ticket(captain_client, trip, text).json["result"] == "unknown"


def test_a_retry_after_a_lost_response_returns_the_original(captain_client, captain, trip, booking):
    scan = build_scan(booking)
    send_scan(captain_client, trip, scan)

    assert send_scan(captain_client, trip, scan).json["result"] == "valid"
    assert count_rows(Validation) == 1
    assert list_conflict_reasons(captain) == []


def test_a_replay_ignores_a_different_scanned_value(captain_client, trip, booking):
    scan = build_scan("hello")
    send_scan(captain_client, trip, scan)

    outcome = send_scan(captain_client, trip, build_scan(booking, id=scan["id"])).json

    assert (outcome["result"], outcome["booking"]) == ("unknown", None)
    assert reload(booking).state == "unchecked"


def test_another_accounts_scan_id_is_refused(captain_client, operator_client, trip, booking):
    scan = build_scan(booking)
    send_scan(captain_client, trip, scan)
    assert get_error(send_scan(operator_client, trip, scan)) == (404, "not_found")


def test_a_scan_before_the_window_changes_nothing(captain_client, company, captain):
    trip = create_trip(company, captain, depart_at=get_time(minutes=125))
    booking = create_booking(trip)

    response = scan_ticket(captain_client, trip, booking)

    assert get_error(response) == (422, "validation_window_not_open")
    assert (reload(booking).state, reload(trip).revision) == ("unchecked", 1)
    assert count_rows(Validation) == 0


def test_a_late_bus_keeps_scanning(captain_client, company, captain):
    trip = create_trip(company, captain, depart_at=get_time(hours=-9), status="in_progress")
    assert scan_ticket(captain_client, trip, create_booking(trip)).json["result"] == "valid"


def test_cancellation_closes_the_window(captain_client, operator_client, trip, booking):
    cancel_trip(operator_client, trip)
    response = scan_ticket(captain_client, trip, booking)
    assert get_error(response) == (422, "validation_window_closed")


def test_a_future_time_is_clamped_and_the_device_time_is_kept(captain_client, trip, booking):
    wrong_time = get_time(hours=3)

    scan_ticket(captain_client, trip, booking, at=wrong_time, device_at=wrong_time)

    validation = db.session.get(Validation, reload(booking).validation_id)
    assert validation.at <= get_current_time()
    assert validation.device_at == wrong_time


def test_a_future_time_cannot_open_the_window(captain_client, company, captain):
    trip = create_trip(company, captain, depart_at=get_time(hours=4))
    response = scan_ticket(captain_client, trip, create_booking(trip), at=get_time(hours=3))
    assert get_error(response) == (422, "validation_window_not_open")


def test_a_scan_publishes_a_new_revision_and_keeps_the_version(
    captain_client, gateways, trip, booking
):
    outcome = scan_ticket(captain_client, trip, booking).json

    assert (reload(trip).version, trip.revision, outcome["trip_revision"]) == (1, 2, 2)
    assert gateways.events.get_payloads("trip:updated") == [
        {"trip_id": str(trip.id), "revision": 2}
    ]


def test_a_scan_takes_at_most_six_statements(captain_client, count_statements, trip, booking):
    with count_statements() as statements:
        response = scan_ticket(captain_client, trip, booking)

    assert response.json["result"] == "valid"
    assert len(statements) <= 6


def test_a_batch_takes_at_most_six_statements(captain_client, count_statements, trip):
    scans = [build_scan(create_booking(trip)) for _ in range(10)]

    with count_statements() as statements:
        items = send_batch(captain_client, trip, scans).json["items"]

    assert [item["outcome"]["result"] for item in items] == ["valid"] * 10
    assert len(statements) <= 6


def test_a_batch_is_decided_in_order(captain_client, trip, booking):
    first_scan = build_scan(booking)
    scans = [first_scan, build_scan("hello"), build_scan(booking), first_scan]

    items = send_batch(captain_client, trip, scans).json["items"]

    assert [item["id"] for item in items] == [str(scan["id"]) for scan in scans]
    results = [item["outcome"]["result"] for item in items]
    assert results == ["valid", "unknown", "already_used", "valid"]
    assert count_rows(Validation) == 3


def test_a_refused_item_does_not_block_the_next(captain_client, trip, booking):
    scans = [build_scan(booking, at=get_time(hours=-5)), build_scan(booking)]

    refused, accepted = send_batch(captain_client, trip, scans).json["items"]

    assert (refused["outcome"], refused["error"]["code"]) == (None, "validation_window_not_open")
    assert (accepted["outcome"]["result"], accepted["error"]) == ("valid", None)


@pytest.mark.parametrize(("size", "status"), [(500, 201), (501, 422), (0, 422)])
def test_a_batch_holds_1_to_500_scans(captain_client, trip, size, status):
    scans = [build_scan("hello") for _ in range(size)]
    assert send_batch(captain_client, trip, scans).status_code == status


def test_a_missing_trip_is_not_found(captain_client):
    response = captain_client.post(f"/trips/{uuid4()}/validations", json=build_scan("hello"))
    assert get_error(response) == (404, "not_found")
