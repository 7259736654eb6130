"""The trip list and the manifest."""

import pytest

from tests.support.factories import (
    create_account,
    create_booking,
    create_bus,
    create_route,
    create_trip,
    save,
)
from tests.support.trip_requests import get_time, scan_ticket
from waybill.clock import format_time
from waybill.models import TripNote


def list_trip_ids(client, **query):
    return [item["id"] for item in client.get("/trips", query_string=query).json["items"]]


def get_ids(*trips):
    return [str(trip.id) for trip in trips]


def build_period(start_hours, end_hours):
    return {
        "from": format_time(get_time(hours=start_hours)),
        "to": format_time(get_time(hours=end_hours)),
    }


def add_note(trip, text, **columns):
    save(TripNote(trip_id=trip.id, author=trip.captain, category="other", text=text, **columns))


def test_each_role_sees_its_own_scope(
    captain_client, operator_client, agent_client, company, other_company, trip
):
    unassigned_trip = create_trip(company, depart_at=get_time(hours=2))
    foreign_trip = create_trip(other_company, depart_at=get_time(hours=3))

    assert list_trip_ids(captain_client, include_open=True) == get_ids(trip)
    assert list_trip_ids(operator_client, include_open=True) == get_ids(trip, unassigned_trip)
    assert list_trip_ids(agent_client) == get_ids(trip, unassigned_trip, foreign_trip)
    assert list_trip_ids(agent_client, company_id=other_company.id) == get_ids(foreign_trip)


def test_a_period_holds_the_trips_that_overlap_it(operator_client, company):
    _before, across_start, across_end, _after = (
        create_trip(company, depart_at=get_time(hours=hours)) for hours in (1, 9, 19, 21)
    )
    trip_ids = list_trip_ids(operator_client, **build_period(10, 20))
    assert trip_ids == get_ids(across_start, across_end)


def test_include_open_adds_running_and_overdue_trips(captain_client, company, captain, trip):
    running, overdue, _arrived = (
        create_trip(company, captain, depart_at=get_time(days=days), status=status)
        for days, status in [(-40, "in_progress"), (-30, "scheduled"), (-20, "arrived")]
    )
    create_trip(company, captain, depart_at=get_time(days=5))

    trip_ids = list_trip_ids(captain_client, **build_period(-1, 24), include_open=True)

    assert trip_ids == get_ids(running, overdue, trip)


def test_pages_hold_each_trip_once(operator_client, company):
    depart_at = get_time(hours=1)
    trips = [create_trip(company, depart_at=depart_at) for _ in range(3)]

    page = operator_client.get("/trips", query_string={"limit": 2}).json
    last_ids = list_trip_ids(operator_client, limit=2, cursor=page["next_cursor"])

    assert [item["id"] for item in page["items"]] + last_ids == sorted(get_ids(*trips))


@pytest.mark.parametrize(
    ("search", "is_found"),
    [("malmo", True), ("xk 77", True), ("ZOE", True), ("zoe malmö", True), ("%", False)],
)
def test_search_covers_route_plate_and_captain(operator_client, company, search, is_found):
    captain = create_account(company, name="Zoë Park")
    route, bus = create_route(company, name="Malmö Express"), create_bus(company, plate="XK 77")
    trip = create_trip(company, captain, route, bus)
    create_trip(company)

    assert list_trip_ids(operator_client, search=search) == (get_ids(trip) if is_found else [])


def test_search_ignores_the_captains_email(operator_client, company):
    create_trip(company, create_account(company, name="Zoë Park", email="zoe@mail.example"))
    trip = create_trip(company, route=create_route(company, name="Chiang Mai"))

    assert list_trip_ids(operator_client, search="mai") == get_ids(trip)


def test_counts_are_sums_of_tickets(captain_client, trip):
    create_booking(trip, ticket_count=3, state="boarded")
    create_booking(trip, ticket_count=2, state="no_show")
    create_booking(trip, ticket_count=7, state="cancelled")

    [item] = captain_client.get("/trips").json["items"]

    assert (item["booked_count"], item["validated_count"], item["remaining_capacity"]) == (5, 3, 35)


def test_notes_come_newest_first(captain_client, captain, trip):
    add_note(trip, "Newer")
    add_note(trip, "Older", at=get_time(hours=-1))

    detail = captain_client.get(f"/trips/{trip.id}").json

    assert [note["text"] for note in detail["notes"]] == ["Newer", "Older"]
    assert detail["latest_note"] == detail["notes"][0]
    assert detail["latest_note"]["author_name"] == captain.name


def test_the_manifest_lists_every_booking_by_seat(captain_client, trip):
    booking = create_booking(trip, seat=9)
    create_booking(trip, seat=2, state="cancelled")

    manifest = captain_client.get(f"/trips/{trip.id}/manifest").json

    assert [item["seat"] for item in manifest["bookings"]] == [2, 9]
    assert manifest["bookings"][1]["qr_payload"] == f"BK:{booking.booking_code}:{trip.id}"
    assert manifest["trip"]["stop_count"] == len(manifest["trip"]["stops"]) == 3


def test_the_manifest_is_not_modified_until_it_changes(captain_client, trip):
    booking = create_booking(trip)
    path = f"/trips/{trip.id}/manifest"
    headers = {"If-None-Match": captain_client.get(path).headers["ETag"]}

    assert captain_client.get(path, headers=headers).status_code == 304
    scan_ticket(captain_client, trip, booking)
    assert captain_client.get(path, headers=headers).status_code == 200


@pytest.mark.parametrize(
    "path",
    [
        "/trips",
        "/trips/{trip_id}/manifest",
        "/trips/{trip_id}/validations",
        "/bookings",
        "/bookings?search=passenger",
        "/dashboard?from={from}&to={to}",
    ],
)
def test_the_statement_count_does_not_depend_on_the_length(
    operator_client, create_client, count_statements, company, trip, path
):
    def add_rows_and_count_statements(row_count):
        for _ in range(row_count):
            late_trip = create_trip(company, create_account(company), depart_at=get_time(hours=-1))
            add_note(late_trip, "Late")
            add_note(trip, "Waiting")
            create_booking(late_trip)
            scanning_client = create_client(create_account(company, "operator"))
            scan_ticket(scanning_client, trip, create_booking(trip))
        with count_statements() as statements:
            response = operator_client.get(path.format(trip_id=trip.id, **build_period(-5, 5)))
        assert response.status_code == 200
        return len(statements)

    assert add_rows_and_count_statements(1) == add_rows_and_count_statements(3)
