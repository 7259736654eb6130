from uuid import uuid4

import pytest

from tests.support.client import get_error
from tests.support.factories import count_rows, create_route, create_trip
from waybill.models import Route, Stop, TripStatus


def build_stops(*offsets):
    return [{"name": "Market", "offset_min": offset} for offset in offsets]


def post_route(client, stops, **fields):
    return client.post("/routes", json={"name": "Coast line", "stops": stops, **fields})


def test_route_keeps_the_order_of_its_stops(operator_client):
    stops = [
        {"name": "Porto", "offset_min": 0, "lat": 41.15, "lon": -8.61},
        {"name": "Aveiro", "offset_min": 55, "lat": None, "lon": None},
    ]

    route = post_route(operator_client, stops).json

    assert route["stops"] == [
        {**stop, "seq": seq, "id": route["stops"][seq]["id"]} for seq, stop in enumerate(stops)
    ]


def test_equal_offsets_and_repeated_names_are_valid(operator_client):
    assert post_route(operator_client, build_stops(0, 0, 5, 5)).status_code == 201


def test_route_may_have_200_stops(operator_client):
    assert len(post_route(operator_client, build_stops(*range(200))).json["stops"]) == 200


@pytest.mark.parametrize(
    ("stops", "code", "field"),
    [
        (build_stops(0), "invalid_input", "stops"),
        (build_stops(*range(201)), "invalid_input", "stops"),
        (build_stops(5, 10), "first_offset_not_zero", "stops.0.offset_min"),
        (build_stops(0, 10, 9), "offset_decreases", "stops.2.offset_min"),
        ([*build_stops(0), {"name": "", "offset_min": 1}], "invalid_input", "stops.1.name"),
        ([*build_stops(0), "Market"], "invalid_input", "stops.1"),
        (
            [*build_stops(0), {"name": "A", "offset_min": 1, "lat": 1}],
            "invalid_input",
            "stops.1.lon",
        ),
        (
            [*build_stops(0), {"name": "A", "offset_min": 1, "lat": 91, "lon": 0}],
            "invalid_input",
            "stops.1.lat",
        ),
    ],
)
def test_invalid_stops_name_the_field_and_save_nothing(operator_client, stops, code, field):
    response = post_route(operator_client, stops)

    assert get_error(response) == (422, code)
    assert list(response.json["errors"]) == [field]
    assert count_rows(Route) == 0


def test_replayed_creation_returns_the_first_route(operator_client):
    route_id = uuid4()

    responses = [post_route(operator_client, build_stops(0, 5), id=route_id) for _ in range(2)]

    assert responses[0].json == responses[1].json


def test_unused_route_is_deleted_with_its_stops(operator_client, company):
    response = operator_client.delete(f"/routes/{create_route(company).id}")

    assert response.status_code == 204
    assert (count_rows(Route), count_rows(Stop)) == (0, 0)


def test_route_of_a_future_trip_cannot_be_deleted(operator_client, trip):
    assert get_error(operator_client.delete(f"/routes/{trip.route_id}")) == (422, "route_in_use")


def test_route_of_past_trips_is_archived(operator_client, company):
    trip = create_trip(company, status=TripStatus.ARRIVED)

    operator_client.delete(f"/routes/{trip.route_id}")

    assert operator_client.get("/routes").json["items"] == []
    assert len(operator_client.get(f"/trips/{trip.id}").json["stops"]) == 3
