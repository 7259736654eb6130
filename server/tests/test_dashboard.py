import pytest
from sqlalchemy import update

from tests.support.factories import create_account, create_booking, create_bus, create_trip, save
from tests.support.trip_requests import (
    build_offline_scan,
    cancel_trip,
    get_time,
    patch_trip,
    send_scan,
)
from waybill.clock import format_time
from waybill.models import Notification, TripNote, db


def get_dashboard(client, start_hours=-12, end_hours=12, **query):
    query["from"] = format_time(get_time(hours=start_hours))
    query["to"] = format_time(get_time(hours=end_hours))
    return client.get("/dashboard", query_string=query).json


def list_reasons(client):
    return [trip["attention"] for trip in get_dashboard(client)["attention_trips"]]


def mark_all_read(account):
    db.session.execute(
        update(Notification).filter_by(account_id=account.id).values(read_at=get_time())
    )
    db.session.commit()


def test_a_new_company_is_told_what_it_has(operator_client, company, other_company):
    create_trip(other_company)
    create_bus(company)

    assert get_dashboard(operator_client) == {
        "trip_count": 0,
        "running_count": 0,
        "attention_count": 0,
        "attention_trips": [],
        "has_buses": True,
        "has_routes": False,
        "has_trips": False,
    }


def test_only_the_current_period_counts_older_running_trips(
    operator_client, company, captain, trip
):
    create_trip(company, captain, depart_at=get_time(days=-3), status="in_progress")
    create_trip(company, captain, depart_at=get_time(hours=20))

    today, tomorrow = get_dashboard(operator_client), get_dashboard(operator_client, 12, 36)

    assert (today["trip_count"], today["running_count"]) == (2, 1)
    assert (tomorrow["trip_count"], tomorrow["running_count"]) == (1, 0)


def test_an_agent_sees_every_company_or_one(agent_client, company, other_company, trip):
    create_trip(other_company)

    assert get_dashboard(agent_client)["trip_count"] == 2
    assert get_dashboard(agent_client, company_id=company.id)["trip_count"] == 1


def test_a_period_is_at_most_a_month(operator_client):
    assert list(get_dashboard(operator_client, 0, 32 * 24)["errors"]) == ["to"]


def test_a_trip_in_order_needs_no_action(operator_client, trip):
    assert list_reasons(operator_client) == []


def test_a_late_trip_without_a_captain_has_both_reasons(operator_client, company):
    create_trip(company, depart_at=get_time(days=-2))
    assert list_reasons(operator_client) == [["no_captain", "late_departure"]]


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("scheduled", [["captain_suspended"]]),
        ("in_progress", [["captain_suspended"]]),
        ("arrived", []),
    ],
)
def test_an_open_trip_of_a_suspended_captain_needs_action(
    operator_client, company, status, expected
):
    create_trip(company, create_account(company, status="suspended"), status=status)
    assert list_reasons(operator_client) == expected


def test_a_trip_just_after_midnight_needs_action_today(operator_client, company):
    create_trip(company, depart_at=get_time(hours=2))
    assert get_dashboard(operator_client, -23, 1)["attention_count"] == 1


@pytest.mark.parametrize(
    ("category", "hours", "expected"),
    [("incident", -1, [["recent_note"]]), ("incident", -3, []), ("passenger", -1, [])],
)
def test_a_recent_urgent_note_needs_action(
    operator_client, captain, trip, category, hours, expected
):
    columns = {"category": category, "text": "Note", "created_at": get_time(hours=hours)}
    save(TripNote(trip_id=trip.id, author=captain, **columns))
    assert list_reasons(operator_client) == expected


def test_a_cancellation_needs_action_until_the_captain_sees_it(operator_client, captain, trip):
    cancel_trip(operator_client, trip)
    assert list_reasons(operator_client) == [["unseen_notice"]]

    mark_all_read(captain)
    assert list_reasons(operator_client) == []


def test_a_former_captains_unseen_notice_needs_no_action(operator_client, company, trip):
    patch_trip(operator_client, trip, arrive_at=get_time(hours=5))
    patch_trip(operator_client, trip, 2, captain_id=create_account(company).id)
    assert list_reasons(operator_client) == []


def test_a_conflict_needs_action_until_the_operator_reads_it(
    captain_client, operator_client, agent_client, operator, trip
):
    send_scan(captain_client, trip, build_offline_scan(create_booking(trip, state="cancelled")))
    assert list_reasons(operator_client) == list_reasons(agent_client) == [["scan_conflict"]]

    mark_all_read(operator)
    assert list_reasons(operator_client) == list_reasons(agent_client) == []


def test_a_suspended_operator_keeps_no_conflict_open(captain_client, agent_client, operator, trip):
    send_scan(captain_client, trip, build_offline_scan(create_booking(trip, state="cancelled")))
    agent_client.patch(f"/accounts/{operator.id}", json={"status": "suspended"})
    assert list_reasons(agent_client) == []


def test_a_captain_sees_no_reasons(captain_client, company, captain):
    trip = create_trip(company, captain, depart_at=get_time(hours=-1))
    assert captain_client.get(f"/trips/{trip.id}").json["attention"] == []
