from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support.client import get_error, run_concurrently
from tests.support.factories import create_booking, create_route, create_trip, reload
from waybill.models import BookingState, Notification, TripStatus, db


@pytest.fixture
def edit_stops(operator_client, trip):
    """Replace the stops of the trip's route (Central, Airport, Harbour), keeping them by name."""
    stop_ids = {stop.name: stop.id for stop in trip.stops}

    def patch_route(*names):
        stops = [
            {"id": stop_ids.get(name), "name": name, "offset_min": index * 60}
            for index, name in enumerate(names)
        ]
        return operator_client.patch(f"/routes/{trip.route_id}", json={"stops": stops})

    return patch_route


@pytest.fixture
def get_manifest(operator_client):
    return lambda trip: operator_client.get(f"/trips/{trip.id}/manifest").json


def get_stop_names(manifest):
    return [stop["name"] for stop in manifest["trip"]["stops"]]


def get_booked_stop_names(manifest):
    names = {stop["id"]: stop["name"] for stop in manifest["trip"]["stops"]}
    return [
        (names[booking["board_stop_id"]], names[booking["alight_stop_id"]])
        for booking in manifest["bookings"]
    ]


def test_scheduled_trip_follows_the_edit(edit_stops, get_manifest, trip):
    edit_stops("Airport", "Central", "Museum")

    manifest = get_manifest(trip)
    assert get_stop_names(manifest) == ["Airport", "Central", "Museum"]
    assert manifest["trip"]["version"] == 2


def test_kept_stops_keep_their_ids(edit_stops, trip):
    stops = edit_stops("Museum", "Central", "Harbour").json["stops"]

    assert [stop["id"] for stop in stops[1:]] == [str(trip.stops[0].id), str(trip.stops[2].id)]


@pytest.mark.parametrize("status", [TripStatus.DEPARTED, TripStatus.ARRIVED, TripStatus.CANCELLED])
def test_other_trips_keep_their_stops_and_bookings(edit_stops, get_manifest, trip, company, status):
    earlier_trip = create_trip(company, route=trip.route, status=status)
    create_booking(earlier_trip)

    edit_stops("Museum", "Central")

    manifest = get_manifest(earlier_trip)
    assert get_stop_names(manifest) == ["Central", "Airport", "Harbour"]
    assert get_booked_stop_names(manifest) == [("Central", "Harbour")]


def test_bookings_follow_stops_that_a_departed_trip_shares(edit_stops, get_manifest, trip, company):
    create_trip(company, route=trip.route, status=TripStatus.DEPARTED)
    create_booking(trip)

    edit_stops("Museum", "Central", "Harbour")

    assert get_booked_stop_names(get_manifest(trip)) == [("Central", "Harbour")]


@pytest.mark.parametrize("names", [("Central", "Airport"), ("Harbour", "Airport", "Central")])
def test_edit_that_invalidates_a_booking_is_refused(edit_stops, get_manifest, trip, names):
    booking = create_booking(trip)

    response = edit_stops(*names)

    assert get_error(response) == (422, "bookings_invalidated")
    [reported_booking] = response.json["details"]["bookings"]
    assert reported_booking["booking_code"] == booking.booking_code
    assert get_stop_names(get_manifest(trip)) == ["Central", "Airport", "Harbour"]


def test_cancelled_booking_does_not_block_an_edit(edit_stops, trip):
    create_booking(trip, state=BookingState.CANCELLED)

    assert edit_stops("Central", "Airport").status_code == 200


def test_booking_and_removal_of_its_stop_cannot_both_succeed(edit_stops, operator_client, trip):
    booking = {
        "trip_id": trip.id,
        "booking_code": "ABCD2345",
        "passenger_name": "Ana Silva",
        "seat": 1,
        "ticket_count": 1,
        "board_stop_id": trip.stops[0].id,
        "alight_stop_id": trip.stops[2].id,
    }

    responses = run_concurrently(
        lambda: edit_stops("Central", "Airport"),
        lambda: operator_client.post("/bookings", json=booking),
    )

    assert [get_error(response) for response in responses] in (
        [(200, None), (422, "stop_not_on_route")],
        [(422, "bookings_invalidated"), (201, None)],
    )


def test_captain_is_notified_once_about_their_next_trip(edit_stops, trip, company, captain):
    create_trip(company, captain, route=trip.route, depart_at=trip.depart_at + timedelta(days=1))

    edit_stops("Central", "Harbour")

    notification = db.session.scalars(select(Notification)).one()
    assert (notification.account_id, notification.trip_id) == (captain.id, trip.id)
    assert notification.data["changes"][0]["field"] == "stops"


def test_saving_unchanged_stops_leaves_the_trips_alone(edit_stops, trip, gateways):
    edit_stops("Central", "Airport", "Harbour")

    assert reload(trip).version == 1
    assert gateways.push.sent == []


def test_stop_cannot_be_kept_twice(edit_stops):
    assert list(edit_stops("Central", "Central").json["errors"]) == ["stops.1.id"]


@pytest.mark.parametrize(
    ("owner", "expected_error"),
    [("company", (422, "stop_not_on_route")), ("other_company", (404, "not_found"))],
)
def test_stop_of_another_route_is_refused(operator_client, company, request, owner, expected_error):
    route, other_route = create_route(company), create_route(request.getfixturevalue(owner))
    stops = [{"id": stop.id, "name": stop.name, "offset_min": 0} for stop in other_route.stops]

    response = operator_client.patch(f"/routes/{route.id}", json={"stops": stops})

    assert get_error(response) == expected_error
