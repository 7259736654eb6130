"""Simultaneous requests to two server processes."""

from collections import Counter
from functools import partial

import pytest
from sqlalchemy import select

from tests.support.client import run_concurrently
from tests.support.factories import count_rows, create_booking, create_bus, create_trip, reload
from tests.support.trip_requests import build_booking_body, build_scan
from waybill.models import Booking, Bus, Validation, db

RACE_COUNT = 8


def send_at_once(cluster, client, requests):
    """Send each `(method, path, body)`, alternating between the servers."""
    return run_concurrently(
        *(partial(cluster.send, index % 2, client, *item) for index, item in enumerate(requests))
    )


def test_50_scans_of_one_ticket_board_it_once(cluster, captain_client, trip):
    booking = create_booking(trip)
    requests = [("POST", f"/trips/{trip.id}/validations", build_scan(booking)) for _ in range(50)]

    outcomes = [response.json() for response in send_at_once(cluster, captain_client, requests)]

    assert Counter(outcome["result"] for outcome in outcomes) == {"valid": 1, "already_used": 49}
    [valid_id] = [outcome["id"] for outcome in outcomes if outcome["result"] == "valid"]
    assert str(reload(booking).validation_id) == valid_id


def test_simultaneous_retries_of_one_scan_store_one_row(cluster, captain_client, trip):
    request = ("POST", f"/trips/{trip.id}/validations", build_scan(create_booking(trip)))

    responses = send_at_once(cluster, captain_client, [request] * 10)

    assert {response.json()["result"] for response in responses} == {"valid"}
    assert count_rows(Validation) == 1


def test_simultaneous_bookings_stay_within_the_capacity(cluster, operator_client, trip):
    bodies = [build_booking_body(trip, seat=seat, ticket_count=3) for seat in range(1, 21)]

    responses = send_at_once(cluster, operator_client, [("POST", "/bookings", b) for b in bodies])

    codes = Counter(response.json().get("code") for response in responses)
    assert codes == {None: 13, "capacity_exceeded": 7}


@pytest.mark.parametrize("shrinks_by", ["bus_swap", "seat_count_edit"])
def test_two_bookings_of_a_seat_race_a_smaller_bus(cluster, operator_client, company, shrinks_by):
    for race_index in range(RACE_COUNT):
        trip = create_trip(company)
        swap = {"version": 1, "bus_id": create_bus(company, seats=4).id}
        shrink_request = {
            "bus_swap": ("PATCH", f"/trips/{trip.id}", swap),
            "seat_count_edit": ("PATCH", f"/buses/{trip.bus_id}", {"seats": 4}),
        }[shrinks_by]
        requests = [("POST", "/bookings", build_booking_body(trip, seat=5))] * 2
        requests.insert(race_index % 3, shrink_request)

        responses = send_at_once(cluster, operator_client, requests)

        assert sorted(response.status_code for response in responses)[1:] == [422, 422]
        seat_count = db.session.scalar(select(Bus.seats).filter_by(id=reload(trip).bus_id))
        booking_count = count_rows(Booking, Booking.trip_id == trip.id)
        assert (seat_count, booking_count) in [(4, 0), (40, 1)]


def test_a_bus_cannot_shrink_while_a_booked_trip_takes_it(cluster, operator_client, company):
    for _ in range(RACE_COUNT):
        trip, bus = create_trip(company), create_bus(company)
        create_booking(trip, seat=5)
        requests = [
            ("PATCH", f"/trips/{trip.id}", {"version": 1, "bus_id": bus.id}),
            ("PATCH", f"/buses/{bus.id}", {"seats": 4}),
        ]

        responses = send_at_once(cluster, operator_client, requests)

        assert sorted(response.status_code for response in responses) == [200, 422]
