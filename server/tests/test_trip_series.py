from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.factories import count_rows, create_trip
from tests.support.trip_requests import get_time, list_notification_data
from waybill.models import Trip
from waybill.services.scheduling.trip_series import SeriesPlan, list_periods

EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]


def list_berlin_periods(depart_at, until, weekdays=EVERY_DAY):
    depart_at = datetime.fromisoformat(depart_at)
    plan = SeriesPlan(
        depart_at,
        depart_at + timedelta(hours=8),
        **dict.fromkeys(["id", "company_id", "route_id", "bus_id", "captain_id"]),
        accept_overlap=False,
        weekdays=weekdays,
        until=date.fromisoformat(until),
        time_zone="Europe/Berlin",
        dry_run=True,
    )
    return list_periods(plan, now=depart_at - timedelta(minutes=1))


def format_departures(periods):
    return [period.depart_at.astimezone(UTC).strftime("%d %H:%M") for period in periods]


@pytest.mark.parametrize(
    ("depart_at", "until", "expected"),
    [
        ("2027-03-27T07:00Z", "2027-03-29", ["27 07:00", "28 06:00", "29 06:00"]),
        ("2027-10-30T06:00Z", "2027-10-31", ["30 06:00", "31 07:00"]),
        ("2027-03-27T01:30Z", "2027-03-29", ["27 01:30", "28 01:30", "29 00:30"]),
        ("2027-10-30T00:30Z", "2027-11-01", ["30 00:30", "31 00:30", "01 01:30"]),
    ],
    ids=["spring", "autumn", "a skipped time", "a repeated time"],
)
def test_the_local_time_holds_across_a_daylight_saving_change(depart_at, until, expected):
    assert format_departures(list_berlin_periods(depart_at, until)) == expected


def test_a_night_trip_keeps_its_duration_across_a_change():
    periods = list_berlin_periods("2027-03-26T21:00Z", "2027-03-28")
    assert {period.arrive_at - period.depart_at for period in periods} == {timedelta(hours=8)}


def test_weekdays_are_those_of_the_time_zone():
    periods = list_berlin_periods("2027-01-03T23:30Z", "2027-01-12", weekdays=[1])
    assert format_departures(periods) == ["03 23:30", "10 23:30"]


@pytest.fixture
def body(trip):
    """Repeats `trip` on each of the next 6 days."""
    names = ("route_id", "bus_id", "captain_id", "depart_at", "arrive_at")
    return {
        **{name: getattr(trip, name) for name in names},
        "id": uuid4(),
        "weekdays": EVERY_DAY,
        "until": (trip.depart_at + timedelta(days=6)).date().isoformat(),
        "time_zone": "UTC",
    }


def test_a_series_omits_the_original_and_notifies_once(operator_client, captain, body):
    response = operator_client.post("/trips/batch", json=body)

    assert (response.json["created_count"], count_rows(Trip)) == (6, 7)
    assert [data["trip_count"] for data in list_notification_data(captain, "assignment")] == [6]


def test_a_preview_shows_overlaps_and_creates_nothing(operator_client, company, captain, body):
    create_trip(company, captain, depart_at=body["depart_at"] + timedelta(days=2))

    items = operator_client.post("/trips/batch", json={**body, "dry_run": True}).json["items"]

    assert [len(item["overlaps"]) for item in items] == [0, 1, 0, 0, 0, 0]
    assert count_rows(Trip) == 2


def test_one_overlap_refuses_all_until_accepted(operator_client, company, captain, body):
    create_trip(company, captain, depart_at=body["depart_at"] + timedelta(days=2))

    refused = operator_client.post("/trips/batch", json=body)
    assert (refused.json["code"], count_rows(Trip)) == ("trip_overlap", 2)

    operator_client.post("/trips/batch", json={**body, "accept_overlap": True})
    assert count_rows(Trip) == 8


def test_long_trips_overlap_within_their_series(operator_client, body):
    body["arrive_at"] = body["depart_at"] + timedelta(hours=30)
    assert get_error(operator_client.post("/trips/batch", json=body)) == (422, "trip_overlap")


def test_saving_twice_at_once_creates_one_series(operator_client, body):
    first, second = run_concurrently(*[lambda: operator_client.post("/trips/batch", json=body)] * 2)
    assert (first.json, count_rows(Trip)) == (second.json, 7)


def test_past_departures_are_left_out(operator_client, body):
    body["depart_at"] -= timedelta(days=30)
    body["arrive_at"] -= timedelta(days=30)
    assert operator_client.post("/trips/batch", json=body).json["created_count"] == 6


@pytest.mark.parametrize(
    ("days", "code"), [(90, None), (91, "repeat_until_too_far"), (-1, "repeat_has_no_dates")]
)
def test_until_is_at_most_90_days_ahead(operator_client, body, days, code):
    body["until"] = get_time(days=days).date().isoformat()
    assert operator_client.post("/trips/batch", json=body).json.get("code") == code
