from uuid import uuid4

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.factories import count_rows, create_booking, create_route, create_trip, reload
from tests.support.trip_requests import build_booking_body, scan_ticket
from waybill.models import Booking
from waybill.services.ticketing.ticket_rules import parse_ticket


def post_booking(client, trip, **values):
    return client.post("/bookings", json=build_booking_body(trip, **values))


def patch_booking(client, booking, **values):
    return client.patch(f"/bookings/{booking.id}", json=values)


def test_a_new_booking_can_be_scanned(operator_client, captain_client, trip):
    booking = post_booking(operator_client, trip, booking_code="k7m2x9qa").json

    assert (booking["booking_code"], booking["ticket_count"]) == ("K7M2X9QA", 1)
    assert booking["trip"]["route_name"] == trip.route.name
    assert scan_ticket(captain_client, trip, booking["qr_payload"]).json["result"] == "valid"


def test_a_missing_code_is_generated(operator_client, trip):
    assert parse_ticket(post_booking(operator_client, trip).json["booking_code"])


def test_a_booking_publishes_a_revision_and_keeps_the_version(operator_client, gateways, trip):
    post_booking(operator_client, trip)

    assert (reload(trip).version, trip.revision) == (1, 2)
    assert gateways.events.get_payloads("trip:updated")[0]["revision"] == 2


def test_saving_twice_at_once_creates_one_booking(operator_client, trip):
    body = build_booking_body(trip, id=uuid4())

    first, second = run_concurrently(*[lambda: operator_client.post("/bookings", json=body)] * 2)

    assert (first.json, count_rows(Booking)) == (second.json, 1)


def test_a_booked_seat_is_refused(operator_client, trip):
    create_booking(trip, seat=5)

    response = post_booking(operator_client, trip, seat=5)

    assert get_error(response) == (422, "seat_already_booked")
    assert response.json["errors"] == {"seat": ["Seat 5 already booked"]}


def test_a_seat_that_the_bus_lacks_is_refused(operator_client, trip):
    assert get_error(post_booking(operator_client, trip, seat=41)) == (422, "seat_out_of_range")


def test_tickets_cannot_exceed_the_capacity(operator_client, trip):
    create_booking(trip, ticket_count=38)

    refused = post_booking(operator_client, trip, ticket_count=3)

    assert refused.json["details"] == {"remaining_capacity": 2}
    assert post_booking(operator_client, trip, ticket_count=2).status_code == 201


@pytest.mark.parametrize(("board_seq", "alight_seq"), [(1, 1), (2, 0)])
def test_boarding_must_precede_alighting(operator_client, trip, board_seq, alight_seq):
    stops = {"board_stop_id": trip.stops[board_seq].id, "alight_stop_id": trip.stops[alight_seq].id}
    assert get_error(post_booking(operator_client, trip, **stops)) == (422, "invalid_stop_order")


def test_a_stop_of_another_route_is_refused(operator_client, company, trip):
    response = post_booking(operator_client, trip, board_stop_id=create_route(company).stops[0].id)
    assert get_error(response) == (422, "stop_not_on_route")


def test_a_code_is_unique_across_companies(operator_client, other_company, trip):
    code = create_booking(create_trip(other_company)).booking_code
    response = post_booking(operator_client, trip, booking_code=code)
    assert get_error(response) == (422, "booking_code_taken")


def test_an_external_reference_is_unique_within_the_company(
    operator_client, company, other_company, trip
):
    create_booking(create_trip(company), external_reference="OWN")
    create_booking(create_trip(other_company), external_reference="FOREIGN")

    refused = post_booking(operator_client, trip, external_reference="OWN")

    assert get_error(refused) == (422, "external_reference_taken")
    assert post_booking(operator_client, trip, external_reference="FOREIGN").status_code == 201


def test_blank_optional_text_is_stored_as_null(operator_client, trip):
    booking = post_booking(operator_client, trip, passenger_phone=" ", external_reference="").json
    assert (booking["passenger_phone"], booking["external_reference"]) == (None, None)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("passenger_name", " "),
        ("passenger_name", "A\0"),
        ("seat", "5"),
        ("seat", 0),
        ("ticket_count", 1.5),
        ("booking_code", "K7M2-X9Q"),
        ("booking_code", "K7M2X9Q\n"),
        ("state", "boarded"),
    ],
)
def test_bad_input_names_its_field(operator_client, trip, field, value):
    response = post_booking(operator_client, trip, **{field: value})
    assert (response.status_code, list(response.json["errors"])) == (422, [field])


@pytest.mark.parametrize(
    ("status", "code"),
    [("in_progress", None), ("arrived", "trip_closed"), ("cancelled", "trip_closed")],
)
def test_only_an_open_trip_takes_bookings(operator_client, company, status, code):
    trip = create_trip(company, status=status)
    assert post_booking(operator_client, trip).json.get("code") == code


def test_a_boarded_passenger_can_move_seat(operator_client, trip):
    booking = create_booking(trip, state="boarded")
    body = patch_booking(operator_client, booking, seat=9).json
    assert (body["seat"], body["state"], reload(booking).state) == (9, "boarded", "boarded")


def test_an_edit_cannot_take_another_bookings_seat(operator_client, trip):
    booking, other_booking = create_booking(trip), create_booking(trip)
    response = patch_booking(operator_client, booking, seat=other_booking.seat)
    assert get_error(response) == (422, "seat_already_booked")


def test_an_edit_counts_the_tickets_that_the_booking_holds(operator_client, trip):
    booking = create_booking(trip, ticket_count=30)

    refused = patch_booking(operator_client, booking, ticket_count=41)

    assert refused.json["details"] == {"remaining_capacity": 40}
    assert patch_booking(operator_client, booking, ticket_count=40).status_code == 200


def test_cancelling_frees_the_seat_and_the_capacity(operator_client, trip):
    booking = create_booking(trip, seat=5, ticket_count=40)
    patch_booking(operator_client, booking, state="cancelled")
    assert post_booking(operator_client, trip, seat=5).status_code == 201


def test_a_booking_of_a_cancelled_trip_can_be_cancelled(operator_client, company):
    booking = create_booking(create_trip(company, status="cancelled"))
    assert patch_booking(operator_client, booking, state="cancelled").json["state"] == "cancelled"


def test_a_cancelled_booking_only_accepts_another_cancellation(operator_client, trip):
    booking = create_booking(trip, state="cancelled")

    assert patch_booking(operator_client, booking, state="cancelled").status_code == 200
    assert get_error(patch_booking(operator_client, booking, seat=9)) == (422, "booking_cancelled")
