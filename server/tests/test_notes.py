from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.factories import count_rows, create_account, create_trip, save
from waybill.clock import format_time, get_current_time
from waybill.models import AccountStatus, Notification, Role, TripNote, TripStatus


def post_note(client, trip, **values):
    body = {"category": "delay", "text": "Queue at the bridge", **values}
    return client.post(f"/trips/{trip.id}/notes", json=body)


def test_note_notifies_each_approved_operator_of_the_company(
    captain_client, trip, operator, company, other_company, gateways
):
    create_account(company, Role.OPERATOR, status=AccountStatus.PENDING)
    create_account(other_company, Role.OPERATOR)

    post_note(captain_client, trip)

    [push] = gateways.push.sent
    assert push.data["account_id"] == str(operator.id)
    assert push.title == f"Delay note from {trip.captain.name}"
    assert push.body == f"{trip.route.name}: Queue at the bridge"


def test_author_is_not_notified(operator_client, trip):
    assert post_note(operator_client, trip).status_code == 201
    assert count_rows(Notification) == 0


def test_note_advances_the_revision_and_not_the_version(captain_client, trip, gateways):
    note = post_note(captain_client, trip).json

    detail = captain_client.get(f"/trips/{trip.id}").json
    assert (detail["version"], detail["revision"]) == (trip.version, note["trip_revision"])
    assert detail["latest_note"]["id"] == note["id"]
    assert gateways.events.get_payloads("trip:updated") == [
        {"trip_id": str(trip.id), "revision": trip.revision + 1}
    ]


def test_simultaneous_replays_store_and_notify_once(captain_client, trip, operator):
    note_id = uuid4()

    responses = run_concurrently(*[lambda: post_note(captain_client, trip, id=note_id)] * 5)

    assert {response.json["id"] for response in responses} == {str(note_id)}
    assert (count_rows(TripNote), count_rows(Notification)) == (1, 1)


def test_replay_succeeds_after_reassignment(captain_client, trip):
    first_response = post_note(captain_client, trip, id=uuid4())
    trip.captain = None
    save(trip)

    assert post_note(captain_client, trip, id=first_response.json["id"]).json == first_response.json
    assert get_error(post_note(captain_client, trip)) == (404, "not_found")


def test_id_of_another_authors_note_reveals_nothing(captain_client, operator_client, trip):
    note_id = post_note(operator_client, trip).json["id"]

    assert get_error(post_note(captain_client, trip, id=note_id)) == (404, "not_found")


def test_queued_note_keeps_its_time_after_the_trip_ended(captain_client, company, captain):
    trip = create_trip(company, captain, status=TripStatus.CANCELLED)
    written_at = get_current_time() - timedelta(hours=7)

    assert post_note(captain_client, trip, at=written_at).json["at"] == format_time(written_at)


def test_future_time_is_clamped(captain_client, trip):
    note = post_note(captain_client, trip, at=get_current_time() + timedelta(hours=3)).json

    assert datetime.fromisoformat(note["at"]) <= get_current_time()


@pytest.mark.parametrize(
    ("field", "value"), [("text", "  "), ("text", "x" * 501), ("text", "\0"), ("category", "news")]
)
def test_invalid_note_names_the_field(captain_client, trip, field, value):
    assert list(post_note(captain_client, trip, **{field: value}).json["errors"]) == [field]
