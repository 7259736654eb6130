from uuid import uuid4

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.factories import PASSWORD, count_rows, create_account, create_trip, reload
from waybill.models import Account, Message, Role, TripStatus

NEW_PASSWORD = " a new password "


def change_password(client, current_password=PASSWORD):
    body = {"current_password": current_password, "new_password": NEW_PASSWORD}
    return client.post("/me/password", json=body)


def delete_account(client, password=PASSWORD):
    return client.delete("/me", json={"password": password})


def test_device_reports_its_push_token_and_time_zone(captain_client, captain):
    captain_client.patch("/me", json={"push_token": "token", "time_zone": "Europe/Lisbon"})

    assert (reload(captain).push_token, captain.time_zone) == ("token", "Europe/Lisbon")


@pytest.mark.parametrize(("field", "value"), [("time_zone", "../UTC"), ("role", "agent")])
def test_other_profile_values_are_refused(captain_client, field, value):
    assert field in captain_client.patch("/me", json={field: value}).json["errors"]


@pytest.mark.parametrize(
    ("password", "expected_status"),
    [(NEW_PASSWORD, 200), (NEW_PASSWORD.strip(), 401), (PASSWORD, 401)],
)
def test_only_the_exact_new_password_signs_in(
    client, captain_client, captain, password, expected_status
):
    change_password(captain_client)

    response = client.post("/auth/login", json={"email": captain.email, "password": password})

    assert response.status_code == expected_status


def test_password_change_needs_the_current_password(captain_client):
    response = change_password(captain_client, "wrong")

    assert get_error(response) == (422, "incorrect_password")
    assert "current_password" in response.json["errors"]


def test_password_change_signs_out_only_the_other_devices(captain_client, create_client, captain):
    other_device = create_client(captain)

    change_password(captain_client)

    assert get_error(other_device.get("/me")) == (401, "session_ended")
    assert captain_client.get("/me").status_code == 200


def test_password_change_replaces_the_refresh_token(client, captain_client):
    tokens = [
        captain_client.session.refresh_token,
        change_password(captain_client).json["refresh_token"],
    ]

    responses = [client.post("/auth/refresh", json={"refresh_token": token}) for token in tokens]

    assert [response.status_code for response in responses] == [401, 200]


def test_deletion_needs_the_password(captain_client, captain):
    assert get_error(delete_account(captain_client, "wrong")) == (422, "incorrect_password")
    assert reload(captain).deleted_at is None


def test_deletion_erases_personal_data(captain_client, captain):
    assert delete_account(captain_client).status_code == 204

    reload(captain)
    assert (captain.name, captain.search_text) == ("Deleted account", "deleted account")
    assert (captain.email, captain.password_hash) == (None, None)


def test_deletion_removes_the_name_from_notifications_to_others(
    captain_client, captain, operator_client, trip
):
    scan = {"id": uuid4(), "scanned_value": "hello", "is_offline": True, "device_result": "valid"}
    captain_client.post(f"/trips/{trip.id}/validations", json=scan)
    captain_client.post(f"/trips/{trip.id}/notes", json={"category": "delay", "text": "Traffic"})
    for version, status in enumerate(["departed", "in_progress", "arrived"], start=1):
        captain_client.patch(f"/trips/{trip.id}", json={"version": version, "status": status})

    delete_account(captain_client)

    inbox = operator_client.get("/notifications")
    assert {item["kind"] for item in inbox.json["items"]} == {"conflict", "note", "status_change"}
    assert captain.name not in inbox.text


def test_deletion_keeps_the_name_of_a_namesake(
    operator_client, operator, captain_client, create_client, trip
):
    namesake = create_account(operator.company, Role.OPERATOR, name=operator.name)
    for client in (operator_client, create_client(namesake)):
        client.post("/instructions", json={"trip_id": trip.id, "text": "Use bay 4"})

    delete_account(operator_client)

    assert {item["title"] for item in captain_client.get("/notifications").json["items"]} == {
        "Instruction from Deleted account",
        f"Instruction from {namesake.name}",
    }


def test_deletion_removes_the_support_conversation(captain_client, captain):
    captain_client.post(f"/conversations/support_{captain.id}/messages", json={"text": "Hello"})
    assert count_rows(Message) == 1

    delete_account(captain_client)

    assert count_rows(Message) == 0


def test_deletion_ends_the_session(captain_client):
    delete_account(captain_client)

    assert get_error(captain_client.get("/me")) == (401, "session_ended")


def test_deletion_keeps_past_trips_and_unassigns_scheduled_ones(captain_client, captain, trip):
    past_trip = create_trip(captain.company, captain, status=TripStatus.ARRIVED)

    delete_account(captain_client)

    assert reload(past_trip).captain_id == captain.id
    assert (reload(trip).captain_id, trip.version) == (None, 2)


def test_captain_of_a_running_trip_cannot_delete_the_account(captain_client, captain):
    create_trip(captain.company, captain, status=TripStatus.DEPARTED)

    assert get_error(delete_account(captain_client)) == (422, "captain_has_running_trip")


def test_deleted_account_cannot_be_listed_or_reinstated(captain_client, captain, agent_client):
    delete_account(captain_client)

    assert agent_client.get("/accounts?role=captain").json["items"] == []
    response = agent_client.patch(f"/accounts/{captain.id}", json={"status": "approved"})
    assert response.status_code == 404


def test_last_agent_cannot_delete_the_account(agent_client):
    assert get_error(delete_account(agent_client)) == (422, "last_agent")


def test_one_of_two_agents_remains_when_both_delete_at_once(agent_client, create_client):
    other_client = create_client(create_account(None, Role.AGENT))

    responses = run_concurrently(
        lambda: delete_account(agent_client), lambda: delete_account(other_client)
    )

    assert sorted(response.status_code for response in responses) == [204, 422]
    assert count_rows(Account, Account.deleted_at.is_(None)) == 1
