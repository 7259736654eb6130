"""Mail through a real Celery worker, Celery beat and an SMTP server."""

import pytest

from tests.support.factories import count_rows, create_account
from tests.support.processes import CeleryProcess, wait_until
from tests.support.smtp import run_smtp_server
from waybill.models import AccountStatus, PendingMail

SCHEDULE_TIMEOUT_SECONDS = 60


@pytest.fixture(scope="module")
def worker(cluster):
    with CeleryProcess(cluster.settings, "worker", "--concurrency", "1") as process:
        yield process


@pytest.fixture
def received_mail(cluster, worker):
    with run_smtp_server(int(cluster.settings["MAIL_PORT"])) as messages:
        yield messages


@pytest.fixture
def approve_account(cluster, agent_client, company):
    def approve_new_account():
        account = create_account(company, status=AccountStatus.PENDING)
        path = f"/accounts/{account.id}"
        assert cluster.send(0, agent_client, "PATCH", path, {"status": "approved"}).ok
        return account

    return approve_new_account


def wait_until_outbox_is_empty():
    wait_until(lambda: count_rows(PendingMail) == 0, SCHEDULE_TIMEOUT_SECONDS)


def test_worker_sends_the_approval_mail(approve_account, received_mail):
    account = approve_account()

    wait_until_outbox_is_empty()

    [message] = received_mail
    assert (message["To"], message["From"]) == (account.email, "Waybill <waybill@example.com>")
    assert f"Hello {account.name}" in message.get_content()


def test_mail_that_could_not_be_enqueued_goes_out_on_schedule(
    cluster, approve_account, received_mail, tmp_path
):
    with cluster.redis.stopped():
        account = approve_account()
        wait_until(lambda: "Dropping jobs" in cluster.servers[0].read_log())

    with CeleryProcess(cluster.settings, "beat", "--schedule", tmp_path / "schedule"):
        wait_until_outbox_is_empty()

    assert [message["To"] for message in received_mail] == [account.email]
