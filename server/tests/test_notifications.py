from uuid import uuid4

import pytest

from tests.support.client import get_error
from tests.support.factories import count_rows, create_account, create_trip, save
from waybill.models import AccountStatus, ConflictReason, Notification, NotificationKind
from waybill.services.messaging import inbox
from waybill.services.messaging.notification_text import compose_notification_text


@pytest.fixture
def send_instruction(operator_client):
    def send(**values):
        return operator_client.post("/instructions", json={"text": "Use bay 4", **values})

    return send


def list_inbox(client, **query):
    return client.get("/notifications", query_string=query).json


def test_push_carries_the_inbox_row(send_instruction, captain_client, captain, trip, gateways):
    captain.push_token = "device-token"
    save(captain)

    send_instruction(trip_id=trip.id)

    [push] = gateways.push.sent
    assert push.token == "device-token"
    assert [push.data] == list_inbox(captain_client)["items"]
    assert gateways.events.get_payloads("notification:new") == [push.data]


def test_failed_push_leaves_the_row(send_instruction, captain_client, trip, gateways, monkeypatch):
    def fail_to_send(*_arguments):
        raise ConnectionError

    monkeypatch.setattr(gateways.push, "send", fail_to_send)

    assert send_instruction(trip_id=trip.id).status_code == 201
    assert list_inbox(captain_client)["unread_count"] == 1


def test_replayed_instruction_notifies_once(send_instruction, captain, gateways):
    values = {"id": uuid4(), "captain_id": captain.id}

    assert send_instruction(**values).json == send_instruction(**values).json
    assert (count_rows(Notification), len(gateways.push.sent)) == (1, 1)


def test_instruction_needs_a_captain_on_the_trip(send_instruction, company):
    response = send_instruction(trip_id=create_trip(company).id)

    assert get_error(response) == (422, "trip_has_no_captain")


def test_instruction_needs_an_approved_captain(send_instruction, company, operator):
    pending_captain = create_account(company, status=AccountStatus.PENDING)

    for account in (pending_captain, operator):
        assert get_error(send_instruction(captain_id=account.id)) == (422, "captain_not_available")


def test_instruction_needs_exactly_one_target(send_instruction, trip):
    for targets in ({}, {"trip_id": trip.id, "captain_id": trip.captain_id}):
        assert get_error(send_instruction(**targets)) == (422, "invalid_input")


def test_captain_of_another_company_is_not_found(send_instruction, other_company):
    assert send_instruction(captain_id=create_account(other_company).id).status_code == 404


def test_inbox_pages_newest_first(send_instruction, captain_client, captain):
    for text in "abc":
        send_instruction(captain_id=captain.id, text=text)

    first_page = list_inbox(captain_client, limit=2)
    second_page = list_inbox(captain_client, limit=2, cursor=first_page["next_cursor"])

    assert [item["body"] for item in first_page["items"] + second_page["items"]] == ["c", "b", "a"]
    assert (first_page["unread_count"], second_page["next_cursor"]) == (3, None)


def test_unread_count_stops_at_its_maximum(send_instruction, captain_client, captain, monkeypatch):
    monkeypatch.setattr(inbox, "MAX_UNREAD_COUNT", 2)
    for _ in range(3):
        send_instruction(captain_id=captain.id)

    assert list_inbox(captain_client)["unread_count"] == 2


def test_inbox_statements_do_not_depend_on_its_length(
    send_instruction, captain_client, captain, company, count_statements
):
    statement_counts = []
    for _ in range(3):
        send_instruction(trip_id=create_trip(company, captain).id)
        with count_statements() as statements:
            list_inbox(captain_client)
        statement_counts.append(len(statements))

    assert len(set(statement_counts)) == 1


def test_each_selection_marks_only_its_rows(send_instruction, captain_client, captain, trip):
    first_id = send_instruction(captain_id=captain.id).json["id"]
    send_instruction(captain_id=captain.id)
    send_instruction(trip_id=trip.id)

    unread_counts = [
        captain_client.post("/notifications/read", json=selection).json["unread_count"]
        for selection in ({"ids": []}, {"ids": [first_id]}, {"trip_id": trip.id}, {"all": True})
    ]

    assert unread_counts == [3, 2, 1, 0]


def test_another_account_cannot_mark_a_notice_read(
    send_instruction, operator_client, captain_client, trip
):
    notice_id = send_instruction(trip_id=trip.id).json["id"]

    operator_client.post("/notifications/read", json={"ids": [notice_id]})

    assert list_inbox(captain_client)["unread_count"] == 1


def test_notice_keeps_the_time_of_its_first_reading(
    send_instruction, operator_client, captain_client, trip
):
    send_instruction(trip_id=trip.id)
    read_times = []
    for _ in range(3):
        [notice] = operator_client.get(f"/notices?trip_id={trip.id}").json["items"]
        read_times.append(notice["read_at"])
        captain_client.post("/notifications/read", json={"all": True})

    assert read_times[0] is None
    assert read_times[1] == read_times[2] is not None


def test_reading_a_conflict_refreshes_its_trip(operator_client, operator, trip, gateways):
    kind = NotificationKind.CONFLICT
    save(Notification(account=operator, kind=kind, trip=trip, title="Check", body="Seat 5"))

    operator_client.post("/notifications/read", json={"trip_id": trip.id})

    assert [item["trip_id"] for item in gateways.events.get_payloads("trip:updated")] == [
        str(trip.id)
    ]


def test_notices_include_cancellations_and_no_notes(operator_client, captain_client, trip):
    captain_client.post(f"/trips/{trip.id}/notes", json={"category": "other", "text": "Fog"})
    cancellation = {"version": 1, "status": "cancelled", "cancel_reason": "Road closed"}
    operator_client.patch(f"/trips/{trip.id}", json=cancellation)

    notices = operator_client.get(f"/notices?captain_id={trip.captain_id}").json["items"]

    assert [(notice["kind"], notice["data"]["reason"]) for notice in notices] == [
        ("cancellation", "Road closed")
    ]


@pytest.mark.parametrize("reason", ConflictReason)
def test_conflict_text_names_the_passenger_or_the_captain(reason):
    data = {"reason": reason, "actor_name": "Ana", "passenger_name": "Li Wei", "seat": 5}

    _title, body = compose_notification_text(NotificationKind.CONFLICT, data, "Coast")

    assert body.startswith(("Coast: Li Wei (seat 5) ", "Coast: Ana "))
