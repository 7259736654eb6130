import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.factories import (
    create_account,
    create_booking,
    create_bus,
    create_route,
    create_trip,
    reload,
)
from tests.support.trip_requests import get_time, list_notification_data, patch_trip
from waybill.clock import format_time


def list_assignment_changes(account):
    return [data["change"] for data in list_notification_data(account, "assignment")]


def test_an_edit_tells_the_captain_what_changed(operator_client, company, captain, trip):
    depart_at = get_time(hours=1)
    bus = create_bus(company)

    response = patch_trip(operator_client, trip, depart_at=depart_at, bus_id=bus.id)

    assert (response.json["version"], response.json["bus"]["plate"]) == (2, bus.plate)
    [notification] = list_notification_data(captain, "schedule_change")
    assert notification["changes"] == [
        {"field": "depart_at", "from": format_time(trip.depart_at), "to": format_time(depart_at)},
        {"field": "bus", "from": trip.bus.plate, "to": bus.plate},
    ]


def test_unchanged_values_notify_no_one(operator_client, gateways, captain, trip):
    response = patch_trip(operator_client, trip, captain_id=captain.id, depart_at=trip.depart_at)
    assert (response.json["version"], gateways.push.sent) == (1, [])


def test_one_of_two_simultaneous_edits_is_stale(operator_client, trip):
    responses = run_concurrently(
        lambda: patch_trip(operator_client, trip, arrive_at=get_time(hours=5)),
        lambda: patch_trip(operator_client, trip, arrive_at=get_time(hours=6)),
    )
    assert sorted(response.status_code for response in responses) == [200, 409]


def test_a_captain_cannot_edit(captain_client, trip):
    response = patch_trip(captain_client, trip, arrive_at=get_time(hours=5))
    assert get_error(response) == (403, "forbidden")


def test_reassignment_notifies_both_captains_once(
    operator_client, gateways, company, captain, trip
):
    relief_captain = create_account(company)

    patch_trip(operator_client, trip, captain_id=relief_captain.id, arrive_at=get_time(hours=5))

    assert list_assignment_changes(captain) == ["unassigned"]
    assert list_assignment_changes(relief_captain) == ["assigned"]
    assert len(gateways.push.sent) == 2


def test_reassignment_revokes_the_room_before_publishing(operator_client, gateways, trip):
    patch_trip(operator_client, trip, captain_id=None)

    events = [item.event for item in gateways.events.published]
    assert events.index("room:revoked") < events.index("trip:updated")


def test_a_captain_can_be_taken_off_a_trip_twice(operator_client, captain, trip):
    for version, captain_id in enumerate([None, captain.id, None], start=1):
        patch_trip(operator_client, trip, version, captain_id=captain_id)
    assert list_assignment_changes(captain) == ["unassigned", "assigned", "unassigned"]


def test_a_running_trip_takes_a_new_bus_captain_and_arrival(operator_client, company, captain):
    trip = create_trip(company, captain, status="in_progress")
    values = {
        "bus_id": create_bus(company).id,
        "captain_id": create_account(company).id,
        "arrive_at": get_time(hours=9),
    }

    patch_trip(operator_client, trip, **values)

    assert {name: getattr(reload(trip), name) for name in values} == values


def test_a_running_trip_keeps_its_route_and_departure(operator_client, company):
    trip = create_trip(company, status="departed")
    for values in ({"route_id": create_route(company).id}, {"depart_at": get_time()}):
        response = patch_trip(operator_client, trip, **values)
        assert get_error(response) == (422, "trip_already_departed")


@pytest.mark.parametrize("status", ["arrived", "cancelled"])
def test_a_finished_trip_cannot_be_edited(operator_client, company, status):
    trip = create_trip(company, status=status)
    response = patch_trip(operator_client, trip, arrive_at=get_time(hours=9))
    assert get_error(response) == (422, "trip_closed")


def test_a_departure_after_the_stored_arrival_is_refused(operator_client, trip):
    response = patch_trip(operator_client, trip, depart_at=get_time(hours=9))
    assert get_error(response) == (422, "arrival_not_after_departure")


def test_a_new_route_brings_its_stops(operator_client, company, trip):
    route = create_route(company, stop_names=("North", "South"))
    stops = patch_trip(operator_client, trip, route_id=route.id).json["stops"]
    assert [stop["name"] for stop in stops] == ["North", "South"]


def test_a_trip_with_bookings_keeps_its_route(operator_client, company, trip):
    create_booking(trip)
    response = patch_trip(operator_client, trip, route_id=create_route(company).id)
    assert get_error(response) == (422, "route_change_with_bookings")


def test_a_smaller_bus_is_refused_with_the_stranded_seats(operator_client, company, trip):
    for seat in (3, 31, 25):
        create_booking(trip, seat=seat)
    create_booking(trip, seat=40, state="cancelled")

    response = patch_trip(operator_client, trip, bus_id=create_bus(company, seats=20).id)

    assert (response.json["code"], response.json["details"]["seats"]) == (
        "seats_stranded",
        [25, 31],
    )


def test_a_bus_with_fewer_seats_than_tickets_is_refused(operator_client, company, trip):
    create_booking(trip, ticket_count=21)
    response = patch_trip(operator_client, trip, bus_id=create_bus(company, seats=20).id)
    assert response.json["details"] == {"seats": [], "booked_count": 21, "seat_count": 20}


def test_moving_a_trip_onto_another_warns(operator_client, company, captain, trip):
    create_trip(company, captain, depart_at=get_time(hours=5))
    arrive_at = get_time(hours=6)

    refused = patch_trip(operator_client, trip, arrive_at=arrive_at)
    accepted = patch_trip(operator_client, trip, arrive_at=arrive_at, accept_overlap=True)

    assert (refused.json["code"], accepted.status_code) == ("trip_overlap", 200)


def test_an_overlap_that_the_edit_does_not_touch_is_ignored(
    operator_client, company, captain, trip
):
    create_trip(company, captain)
    assert patch_trip(operator_client, trip, bus_id=create_bus(company).id).status_code == 200


def test_a_time_sent_back_as_received_is_unchanged(operator_client, trip):
    arrive_at = get_time(hours=5).replace(microsecond=123_456).isoformat()
    edited_trip = patch_trip(operator_client, trip, arrive_at=arrive_at).json

    response = patch_trip(operator_client, trip, 2, arrive_at=edited_trip["arrive_at"])

    assert response.json["version"] == 2
