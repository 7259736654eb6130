from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.factories import (
    count_rows,
    create_booking,
    create_bus,
    create_trip,
    reload,
)
from waybill.clock import get_current_time
from waybill.models import Booking, BookingState

PATH = "/marketplace/bookings/MK-1"
CANCELLATION = {"status": "cancelled"}


@pytest.fixture
def marketplace_client(client, operator_client):
    key = operator_client.post("/api-keys", json={"name": "SeatFinder"}).json["key"]
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {key}"
    return client


@pytest.fixture
def body(trip):
    return {"trip_id": trip.id, "passenger_name": "Asha Rao", "seat": 4}


def test_trips_show_free_seats_and_remaining_capacity(marketplace_client, company):
    trip = create_trip(company, bus=create_bus(company, seats=4))
    create_booking(trip, seat=2, ticket_count=3)
    create_booking(trip, seat=3, state=BookingState.CANCELLED)

    (item,) = marketplace_client.get("/marketplace/trips").json["items"]

    assert (item["free_seats"], item["remaining_capacity"]) == ([1, 3, 4], 1)


def test_trips_leave_out_past_ones_and_other_companies(
    marketplace_client, trip, company, other_company
):
    create_trip(company, depart_at=get_current_time() - timedelta(days=1))
    create_trip(other_company)

    items = marketplace_client.get("/marketplace/trips").json["items"]

    assert [item["id"] for item in items] == [str(trip.id)]


def test_statement_count_does_not_grow_with_the_trips(
    marketplace_client, trip, company, count_statements
):
    marketplace_client.get("/marketplace/trips")
    with count_statements() as one_trip_statements:
        marketplace_client.get("/marketplace/trips")
    for _ in range(3):
        create_booking(create_trip(company))

    with count_statements() as four_trip_statements:
        marketplace_client.get("/marketplace/trips")

    assert len(four_trip_statements) == len(one_trip_statements)


def test_booking_gets_a_ticket_that_the_captain_can_scan(
    marketplace_client, captain_client, trip, body
):
    booking = marketplace_client.put(PATH, json=body).json

    response = captain_client.post(
        f"/trips/{trip.id}/validations",
        json={"id": uuid4(), "scanned_value": booking["qr_payload"]},
    )

    assert response.json["result"] == "valid"


def test_repeated_request_gives_the_same_booking_and_no_event(marketplace_client, body, gateways):
    first = marketplace_client.put(PATH, json=body)
    second = marketplace_client.put(PATH, json=body)

    assert (second.status_code, second.json) == (200, first.json)
    assert len(gateways.events.get_payloads("trip:updated")) == 1


def test_simultaneous_requests_create_one_booking(marketplace_client, body):
    responses = run_concurrently(*[lambda: marketplace_client.put(PATH, json=body)] * 4)

    assert len({response.json["booking_code"] for response in responses}) == 1
    assert count_rows(Booking) == 1


def test_update_keeps_the_ticket(marketplace_client, body):
    created = marketplace_client.put(PATH, json=body).json

    updated = marketplace_client.put(PATH, json={**body, "seat": 9}).json

    assert updated == {**created, "seat": 9}


def test_cancellation_needs_only_the_status_and_can_be_repeated(marketplace_client, trip):
    create_booking(trip, external_reference="MK-1")

    states = [marketplace_client.put(PATH, json=CANCELLATION).json["state"] for _ in range(2)]

    assert states == ["cancelled", "cancelled"]


def test_late_retry_does_not_restore_a_cancelled_booking(marketplace_client, body):
    marketplace_client.put(PATH, json=body)
    marketplace_client.put(PATH, json=CANCELLATION)

    assert get_error(marketplace_client.put(PATH, json=body)) == (422, "booking_cancelled")


def test_seat_rules_apply(marketplace_client, trip, body):
    create_booking(trip, seat=4)

    assert get_error(marketplace_client.put(PATH, json=body)) == (422, "seat_already_booked")


def test_reference_of_another_trip_is_refused(marketplace_client, company, body):
    create_booking(create_trip(company), external_reference="MK-1")

    assert get_error(marketplace_client.put(PATH, json=body)) == (422, "reference_on_other_trip")


def test_another_companys_trip_and_booking_are_not_found(marketplace_client, other_company, body):
    other_trip = create_trip(other_company)
    other_booking = create_booking(other_trip, external_reference="MK-1")

    assert marketplace_client.put(PATH, json={**body, "trip_id": other_trip.id}).status_code == 404
    assert marketplace_client.put(PATH, json=CANCELLATION).status_code == 404
    assert reload(other_booking).state == BookingState.UNCHECKED


def test_confirmation_names_its_missing_fields(marketplace_client):
    response = marketplace_client.put(PATH, json={"seat": 4})

    assert set(response.json["errors"]) == {"trip_id", "passenger_name"}


def test_reference_may_hold_slashes_and_spaces(marketplace_client, body):
    response = marketplace_client.put("/marketplace/bookings/MK%2F2030%2F7%20b", json=body)

    assert response.json["external_reference"] == "MK/2030/7 b"


@pytest.mark.parametrize("reference", ["x" * 101, "%20", "a%00b"])
def test_unusable_reference_is_refused(marketplace_client, body, reference):
    response = marketplace_client.put(f"/marketplace/bookings/{reference}", json=body)

    assert get_error(response) == (422, "invalid_input")
