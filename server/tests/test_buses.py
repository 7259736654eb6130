from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.factories import count_rows, create_booking, create_bus, create_trip, reload
from waybill.clock import get_current_time
from waybill.models import Bus, TripStatus

BUS = {"plate": "AB 123", "model": "Volvo 9700", "seats": 40}


def test_operator_creates_a_bus_in_their_company(operator_client, company):
    response = operator_client.post("/buses", json={**BUS, "plate": " ab 123 "})

    assert response.status_code == 201
    assert response.json == {**BUS, "id": response.json["id"], "company_id": str(company.id)}


def test_agent_must_name_the_company(agent_client):
    assert list(agent_client.post("/buses", json=BUS).json["errors"]) == ["company_id"]


def test_agent_cannot_name_an_unknown_company(agent_client):
    assert agent_client.post("/buses", json={**BUS, "company_id": uuid4()}).status_code == 404


@pytest.mark.parametrize("seats", [0, 91, 1.9, "3", True, None])
def test_seats_must_be_an_integer_from_1_to_90(operator_client, seats):
    response = operator_client.post("/buses", json={**BUS, "seats": seats})

    assert list(response.json["errors"]) == ["seats"]


def test_concurrent_replays_create_one_bus(operator_client):
    body = {**BUS, "id": uuid4()}

    responses = run_concurrently(*[lambda: operator_client.post("/buses", json=body)] * 5)

    assert {response.status_code for response in responses} == {201}
    assert count_rows(Bus) == 1


def test_plate_is_unique_within_the_company(operator_client, company):
    create_bus(company, plate=BUS["plate"])

    response = operator_client.patch(f"/buses/{create_bus(company).id}", json={"plate": "ab 123"})

    assert get_error(response) == (422, "plate_taken")


def test_plate_of_an_archived_bus_can_be_reused(operator_client, company):
    create_bus(company, plate=BUS["plate"], archived_at=get_current_time())

    assert operator_client.post("/buses", json=BUS).status_code == 201


def test_edit_updates_search(operator_client, company):
    operator_client.patch(f"/buses/{create_bus(company).id}", json={"model": "Škoda"})

    [bus] = operator_client.get("/buses?search=skoda").json["items"]
    assert bus["model"] == "Škoda"


def test_edit_refreshes_the_open_trips(operator_client, trip, gateways):
    operator_client.patch(f"/buses/{trip.bus_id}", json={"plate": "NEW 1"})

    assert gateways.events.get_payloads("trip:updated") == [
        {"trip_id": str(trip.id), "revision": 2}
    ]


def test_seat_count_that_strands_a_booking_is_refused(operator_client, trip):
    create_booking(trip, seat=35)

    response = operator_client.patch(f"/buses/{trip.bus_id}", json={"seats": 30})

    assert get_error(response) == (422, "seats_stranded")
    assert response.json["details"]["seats"] == [35]
    assert reload(trip.bus).seats == 40


def test_unused_bus_is_deleted(operator_client, company):
    bus = create_bus(company)

    assert operator_client.delete(f"/buses/{bus.id}").status_code == 204
    assert count_rows(Bus) == 0


@pytest.mark.parametrize(
    ("status", "departure_days"), [(TripStatus.SCHEDULED, 1), (TripStatus.IN_PROGRESS, -1)]
)
def test_bus_of_a_future_or_running_trip_cannot_be_deleted(
    operator_client, company, status, departure_days
):
    depart_at = get_current_time() + timedelta(days=departure_days)
    trip = create_trip(company, status=status, depart_at=depart_at)

    response = operator_client.delete(f"/buses/{trip.bus_id}")

    assert get_error(response) == (422, "bus_in_use")
    assert response.json["details"] == {"trip_count": 1}


def test_bus_of_past_trips_is_archived(operator_client, company):
    trip = create_trip(company, status=TripStatus.ARRIVED)

    operator_client.delete(f"/buses/{trip.bus_id}")

    assert operator_client.get("/buses").json["items"] == []
    assert operator_client.get(f"/buses/{trip.bus_id}").status_code == 404
    assert operator_client.get(f"/trips/{trip.id}").json["bus"]["plate"] == trip.bus.plate
