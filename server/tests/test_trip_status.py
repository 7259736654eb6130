from uuid import uuid4

import pytest

from tests.support.client import get_error
from tests.support.factories import PASSWORD, create_account, create_booking, create_trip, reload
from tests.support.trip_requests import (
    build_offline_scan,
    cancel_trip,
    get_time,
    list_conflict_reasons,
    list_notification_data,
    patch_trip,
    send_scan,
)
from waybill.clock import format_time, get_current_time

RUN_STATUSES = ("departed", "in_progress", "arrived")


def send_queued_change(client, trip, status, version=1, **values):
    return patch_trip(client, trip, version, status=status, **{"action_id": uuid4(), **values})


def test_a_status_change_increments_the_version_and_notifies_operators(
    captain_client, captain, operator, trip
):
    body = patch_trip(captain_client, trip, status="departed").json

    assert (body["status"], body["version"]) == ("departed", 2)
    assert list_notification_data(operator, "status_change") == [
        {"status": "departed", "at": body["status_changed_at"], "actor_name": captain.name}
    ]


def test_an_operator_is_not_notified_of_their_own_change(operator_client, company, operator, trip):
    colleague = create_account(company, "operator")

    patch_trip(operator_client, trip, status="departed")

    assert list_notification_data(operator, "status_change") == []
    assert len(list_notification_data(colleague, "status_change")) == 1


def test_only_staff_depart_more_than_an_hour_early(
    captain_client, operator_client, company, captain
):
    trip = create_trip(company, captain, depart_at=get_time(minutes=65))

    response = patch_trip(captain_client, trip, status="departed")

    assert get_error(response) == (422, "departure_too_early")
    assert patch_trip(operator_client, trip, status="departed").status_code == 200


def test_a_stale_version_changes_nothing(captain_client, trip):
    response = patch_trip(captain_client, trip, version=7, status="departed")

    assert get_error(response) == (409, "version_conflict")
    assert (reload(trip).status, trip.revision) == ("scheduled", 1)


def test_cancellation_notifies_the_captain_with_the_reason(
    operator_client, gateways, captain, trip
):
    assert cancel_trip(operator_client, trip).json["cancel_reason"] == "Road closed"
    assert list_notification_data(captain, "cancellation") == [
        {"depart_at": format_time(trip.depart_at), "reason": "Road closed"}
    ]
    assert len(gateways.push.sent) == 1


def test_a_captain_cannot_cancel(captain_client, trip):
    assert get_error(cancel_trip(captain_client, trip)) == (403, "forbidden")


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"status": "cancelled"}, "cancel_reason"),
        ({"status": "cancelled", "cancel_reason": " "}, "cancel_reason"),
        ({"status": "departed", "cancel_reason": "Rain"}, "cancel_reason"),
        ({"cancel_reason": "Rain"}, "status"),
        ({"status": "departed", "captain_id": None}, "captain_id"),
        ({"status": "flying"}, "status"),
    ],
)
def test_a_malformed_change_names_its_field(operator_client, trip, values, field):
    assert list(patch_trip(operator_client, trip, **values).json["errors"]) == [field]


def test_queued_changes_apply_with_their_own_times(captain_client, company, captain, operator):
    trip = create_trip(company, captain, depart_at=get_time(hours=-7))
    times = [get_time(hours=hours) for hours in (-7, -6, -2)]

    version = trip.version
    for status, at in zip(RUN_STATUSES, times, strict=True):
        version = send_queued_change(captain_client, trip, status, version, at=at).json["version"]

    assert (reload(trip).status, trip.status_changed_at) == ("arrived", times[-1])
    notified_times = [data["at"] for data in list_notification_data(operator, "status_change")]
    assert notified_times == [format_time(at) for at in times]


def test_a_queued_departure_is_judged_by_its_own_time(captain_client, trip):
    response = send_queued_change(captain_client, trip, "departed", at=get_time(hours=-1))
    assert get_error(response) == (422, "departure_too_early")


def test_a_future_time_is_clamped(captain_client, trip):
    send_queued_change(captain_client, trip, "departed", at=get_time(hours=3))
    assert reload(trip).status_changed_at <= get_current_time()


def test_a_replay_succeeds_without_a_second_effect(captain_client, operator, trip):
    action_id = uuid4()
    send_queued_change(captain_client, trip, "departed", action_id=action_id)

    response = send_queued_change(captain_client, trip, "departed", action_id=action_id)

    assert (response.status_code, response.json["version"]) == (200, 2)
    assert len(list_notification_data(operator, "status_change")) == 1


def test_a_change_refused_after_an_edit_can_be_applied_again(captain_client, operator_client, trip):
    patch_trip(operator_client, trip, arrive_at=get_time(hours=5))
    change = {"action_id": uuid4(), "at": get_time(minutes=-5)}

    assert send_queued_change(captain_client, trip, "departed", **change).status_code == 409
    assert send_queued_change(captain_client, trip, "departed", 2, **change).status_code == 200
    assert reload(trip).status_changed_at == change["at"]


def test_a_cancellation_stands_and_operators_learn_once_that_the_bus_moved(
    captain_client, operator_client, gateways, operator, trip
):
    cancel_trip(operator_client, trip)

    responses = [send_queued_change(captain_client, trip, status) for status in RUN_STATUSES]

    assert [response.status_code for response in responses] == [409] * 3
    assert reload(trip).status == "cancelled"
    assert list_conflict_reasons(operator) == ["moved_after_cancellation"]
    assert gateways.push.sent[-1].data["kind"] == "conflict"


def test_a_replay_of_a_refused_change_is_still_refused(captain_client, operator_client, trip):
    cancel_trip(operator_client, trip)
    action_id = uuid4()
    send_queued_change(captain_client, trip, "departed", action_id=action_id)

    response = send_queued_change(captain_client, trip, "departed", action_id=action_id)

    assert get_error(response) == (409, "version_conflict")


def test_a_reassigned_captain_cannot_change_the_status(captain_client, operator_client, trip):
    patch_trip(operator_client, trip, captain_id=None)
    assert get_error(send_queued_change(captain_client, trip, "departed", 2)) == (404, "not_found")


def test_deleting_an_account_removes_its_name_from_conflicts(
    captain_client, operator_client, captain, operator, trip
):
    cancel_trip(operator_client, trip)
    send_queued_change(captain_client, trip, "departed")
    send_scan(captain_client, trip, build_offline_scan(create_booking(trip)))

    captain_client.delete("/me", json={"password": PASSWORD})

    names = [data["actor_name"] for data in list_notification_data(operator, "conflict")]
    assert len(names) == 2
    assert captain.name not in names
