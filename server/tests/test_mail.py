from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from tests.support.client import run_concurrently
from tests.support.factories import count_rows, create_account, create_trip, save
from tests.support.mail import advance_mail_schedule
from tests.support.trip_requests import get_time, patch_trip
from waybill.models import AccountStatus, PasswordResetCode, PendingMail
from waybill.services.messaging.mail import SEND_DUE_MAIL_JOB
from waybill.services.messaging.mail_delivery import (
    FIRST_RETRY_DELAY,
    MAX_ATTEMPT_COUNT,
    MAX_RETRY_DELAY,
)
from waybill.services.messaging.notifications import REMINDER_DELAY
from waybill.tasks import run_job


@pytest.fixture
def send_due_mail(app):
    return partial(run_job, app, SEND_DUE_MAIL_JOB)


@pytest.fixture
def review_account(agent_client, company):
    def review_new_account(status):
        account = create_account(company, status=AccountStatus.PENDING)
        agent_client.patch(f"/accounts/{account.id}", json={"status": status})
        return account

    return review_new_account


def refuse_mail(*_arguments):
    raise ConnectionRefusedError


@pytest.mark.parametrize(
    ("status", "expected_subject"),
    [
        ("approved", "Your Waybill account is approved"),
        ("rejected", "Your Waybill account was not approved"),
    ],
)
def test_review_is_mailed(review_account, send_due_mail, gateways, status, expected_subject):
    account = review_account(status)

    send_due_mail()

    assert gateways.jobs.enqueued == [SEND_DUE_MAIL_JOB]
    assert [(mail.recipient, mail.subject) for mail in gateways.mail.sent] == [
        (account.email, expected_subject)
    ]


def test_superseded_rejection_is_not_mailed(review_account, agent_client, send_due_mail, gateways):
    account = review_account("rejected")
    agent_client.patch(f"/accounts/{account.id}", json={"status": "approved"})

    send_due_mail()

    assert [mail.subject for mail in gateways.mail.sent] == ["Your Waybill account is approved"]


def test_concurrent_jobs_send_each_mail_once(review_account, send_due_mail, gateways):
    emails = [review_account("approved").email for _ in range(5)]

    run_concurrently(*[send_due_mail] * 4)

    assert sorted(mail.recipient for mail in gateways.mail.sent) == sorted(emails)


def test_failed_mail_is_retried_after_a_delay(review_account, send_due_mail, gateways, monkeypatch):
    review_account("approved")
    with monkeypatch.context() as patch:
        patch.setattr(gateways.mail, "send", refuse_mail)
        send_due_mail()

    send_due_mail()
    assert gateways.mail.sent == []

    advance_mail_schedule(FIRST_RETRY_DELAY)
    send_due_mail()
    assert len(gateways.mail.sent) == 1


def test_undeliverable_mail_is_finally_dropped(
    review_account, send_due_mail, gateways, monkeypatch
):
    review_account("approved")
    monkeypatch.setattr(gateways.mail, "send", refuse_mail)

    for _ in range(MAX_ATTEMPT_COUNT):
        assert count_rows(PendingMail) == 1
        send_due_mail()
        advance_mail_schedule(MAX_RETRY_DELAY)

    assert count_rows(PendingMail) == 0


def test_unread_change_is_mailed_late_and_in_local_time(
    operator_client, company, captain, send_due_mail, gateways
):
    captain.time_zone = "Asia/Kolkata"
    trip = create_trip(company, save(captain), depart_at=datetime(2099, 3, 2, 10, tzinfo=UTC))
    change = {"version": 1, "depart_at": trip.depart_at + timedelta(hours=1)}
    operator_client.patch(f"/trips/{trip.id}", json=change)

    send_due_mail()
    assert gateways.mail.sent == []

    advance_mail_schedule(REMINDER_DELAY)
    send_due_mail()
    [mail] = gateways.mail.sent
    assert "Was: Mon 02 Mar 2099, 15:30 (Asia/Kolkata)\nNow: Mon 02 Mar 2099, 16:30" in mail.body


def test_notice_read_in_time_is_not_mailed(
    operator_client, captain_client, trip, send_due_mail, gateways
):
    operator_client.post("/instructions", json={"trip_id": trip.id, "text": "Use bay 4"})
    captain_client.post("/notifications/read", json={"all": True})

    advance_mail_schedule(REMINDER_DELAY)
    send_due_mail()

    assert (gateways.mail.sent, count_rows(PendingMail)) == ([], 0)


def test_changed_stop_time_is_mailed_with_both_values(
    operator_client, trip, send_due_mail, gateways
):
    stops = [{"id": stop.id, "name": stop.name, "offset_min": stop.seq * 45} for stop in trip.stops]
    operator_client.patch(f"/routes/{trip.route_id}", json={"stops": stops})

    advance_mail_schedule(REMINDER_DELAY)
    send_due_mail()

    [mail] = gateways.mail.sent
    assert "Was: Central (+0 min), Airport (+60 min), Harbour (+120 min)" in mail.body
    assert "Now: Central (+0 min), Airport (+45 min), Harbour (+90 min)" in mail.body


def test_change_is_not_mailed_to_a_former_captain(operator_client, trip, send_due_mail, gateways):
    patch_trip(operator_client, trip, arrive_at=get_time(hours=5))
    patch_trip(operator_client, trip, 2, captain_id=None)

    advance_mail_schedule(REMINDER_DELAY)
    send_due_mail()

    assert gateways.mail.sent == []


def test_change_of_a_deleted_trip_is_not_mailed(operator_client, trip, send_due_mail, gateways):
    patch_trip(operator_client, trip, arrive_at=get_time(hours=5))
    operator_client.delete(f"/trips/{trip.id}")

    advance_mail_schedule(REMINDER_DELAY)
    send_due_mail()

    assert gateways.mail.sent == []


def test_mail_that_cannot_be_composed_does_not_block_the_next(
    operator_client, company, send_due_mail, gateways
):
    captains = [create_account(company, time_zone=name) for name in ("Removed/Zone", "UTC")]
    for captain in captains:
        operator_client.post("/instructions", json={"captain_id": captain.id, "text": "Use bay 4"})

    advance_mail_schedule(REMINDER_DELAY)
    send_due_mail()

    assert [mail.recipient for mail in gateways.mail.sent] == [captains[1].email]


def test_failed_reset_mail_stores_no_code(client, captain, send_due_mail, gateways, monkeypatch):
    client.post("/auth/password-reset", json={"email": captain.email})
    monkeypatch.setattr(gateways.mail, "send", refuse_mail)

    send_due_mail()

    assert (count_rows(PasswordResetCode), count_rows(PendingMail)) == (0, 1)
