"""Creating and deleting trips."""

from uuid import uuid4

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.factories import (
    count_rows,
    create_account,
    create_booking,
    create_bus,
    create_route,
    create_trip,
    reload,
)
from tests.support.trip_requests import get_time, list_notification_data, scan_ticket
from waybill.models import Trip


@pytest.fixture
def body(company, captain):
    return {
        "id": uuid4(),
        "route_id": create_route(company).id,
        "bus_id": create_bus(company, plate="WB 1").id,
        "captain_id": captain.id,
        "depart_at": get_time(days=1),
        "arrive_at": get_time(days=1, hours=2),
    }


def test_a_new_trip_is_pushed_to_its_captain(operator_client, gateways, captain, body):
    trip = operator_client.post("/trips", json=body).json

    assert (trip["status"], trip["version"], trip["remaining_capacity"]) == ("scheduled", 1, 40)
    assert [stop["name"] for stop in trip["stops"]] == ["Central", "Airport", "Harbour"]
    assert list_notification_data(captain, "assignment") == [
        {"change": "assigned", "depart_at": trip["depart_at"], "bus_plate": "WB 1", "trip_count": 1}
    ]
    assert len(gateways.push.sent) == 1


def test_the_id_and_the_captain_are_optional(operator_client, body):
    del body["id"], body["captain_id"]
    assert operator_client.post("/trips", json=body).json["attention"] == ["no_captain"]


def test_saving_twice_at_once_creates_one_trip(operator_client, captain, body):
    responses = run_concurrently(*[lambda: operator_client.post("/trips", json=body)] * 2)

    assert [response.status_code for response in responses] == [201, 201]
    assert count_rows(Trip) == 1
    assert len(list_notification_data(captain, "assignment")) == 1


def test_an_agent_creates_a_trip_in_the_chosen_company(agent_client, company, other_company, body):
    refused = agent_client.post("/trips", json={**body, "company_id": other_company.id})
    created = agent_client.post("/trips", json={**body, "company_id": company.id})

    assert get_error(refused) == (404, "not_found")
    assert created.json["company_id"] == str(company.id)


@pytest.mark.parametrize(
    ("field", "create_row"),
    [("route_id", create_route), ("bus_id", create_bus), ("captain_id", create_account)],
)
def test_another_companys_resource_is_not_found(
    operator_client, other_company, body, field, create_row
):
    response = operator_client.post("/trips", json={**body, field: create_row(other_company).id})
    assert (response.status_code, list(response.json["errors"])) == (404, [field])


def test_an_archived_bus_is_not_found(operator_client, company, body):
    body["bus_id"] = create_bus(company, archived_at=get_time()).id
    assert get_error(operator_client.post("/trips", json=body)) == (404, "not_found")


@pytest.mark.parametrize("columns", [{"role": "operator"}, {"status": "pending"}])
def test_only_an_approved_captain_can_be_assigned(operator_client, company, body, columns):
    body["captain_id"] = create_account(company, **columns).id
    assert get_error(operator_client.post("/trips", json=body)) == (422, "captain_not_available")


@pytest.mark.parametrize(
    ("days", "code"), [(0.5, "arrival_not_after_departure"), (9, "trip_too_long")]
)
def test_the_arrival_time_is_checked(operator_client, body, days, code):
    response = operator_client.post("/trips", json={**body, "arrive_at": get_time(days=days)})
    assert (response.json["code"], list(response.json["errors"])) == (code, ["arrive_at"])


def test_an_overlap_is_a_warning_that_can_be_accepted(operator_client, body):
    operator_client.post("/trips", json=body)
    second_body = {**body, "id": uuid4()}

    overlaps = operator_client.post("/trips", json=second_body).json["details"]["overlaps"]
    accepted = operator_client.post("/trips", json={**second_body, "accept_overlap": True})

    assert [(item["resource"], item["trip_id"]) for item in overlaps] == [
        ("bus", str(body["id"])),
        ("captain", str(body["id"])),
    ]
    assert accepted.status_code == 201


def test_adjacent_and_cancelled_trips_do_not_overlap(operator_client, company, captain, body):
    create_trip(company, captain, depart_at=body["arrive_at"])
    create_trip(company, captain, depart_at=body["depart_at"], status="cancelled")
    assert operator_client.post("/trips", json=body).status_code == 201


def test_trips_without_a_captain_do_not_overlap(operator_client, company, body):
    create_trip(company, depart_at=body["depart_at"])
    assert operator_client.post("/trips", json={**body, "captain_id": None}).status_code == 201


def test_deleting_a_trip_tells_its_captain(operator_client, captain_client, captain, trip):
    scan_ticket(captain_client, trip, "hello")

    assert operator_client.delete(f"/trips/{trip.id}").status_code == 204
    assert reload(trip) is None
    assert list_notification_data(captain, "assignment")[0]["change"] == "unassigned"


def test_a_trip_with_bookings_cannot_be_deleted(operator_client, trip):
    create_booking(trip)
    assert get_error(operator_client.delete(f"/trips/{trip.id}")) == (422, "trip_not_deletable")


def test_a_departed_trip_cannot_be_deleted(operator_client, company):
    trip = create_trip(company, status="departed")
    assert get_error(operator_client.delete(f"/trips/{trip.id}")) == (422, "trip_not_deletable")
