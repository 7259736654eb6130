import re
from datetime import timedelta

import pytest
from sqlalchemy import update

from tests.support.client import get_error
from tests.support.factories import PASSWORD, count_rows, create_account
from waybill.clock import get_current_time
from waybill.models import PasswordResetCode, RefreshToken, db
from waybill.services.identity.password_reset import MAX_CODE_ATTEMPT_COUNT
from waybill.services.messaging.mail import SEND_DUE_MAIL_JOB
from waybill.tasks import run_job

NEW_PASSWORD = "a new password"
INVALID_CODE_ERROR = (422, "invalid_reset_code")


@pytest.fixture
def request_code(app, client, gateways):
    def request_mailed_code(account):
        client.post("/auth/password-reset", json={"email": f" {account.email.upper()} "})
        run_job(app, SEND_DUE_MAIL_JOB)
        return re.search(r"code is (\d{6})", gateways.mail.sent[-1].body)[1]

    return request_mailed_code


def confirm_code(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


def expire_rows(model):
    db.session.execute(update(model).values(expires_at=get_current_time() - timedelta(seconds=1)))
    db.session.commit()


def test_code_replaces_the_password(client, captain, request_code):
    assert confirm_code(client, captain.email, request_code(captain)).status_code == 204

    statuses = [
        client.post("/auth/login", json={"email": captain.email, "password": password}).status_code
        for password in (PASSWORD, NEW_PASSWORD)
    ]
    assert statuses == [401, 200]


def test_reset_ends_every_session(client, captain, captain_client, request_code, gateways):
    confirm_code(client, captain.email, request_code(captain))

    assert get_error(captain_client.get("/me")) == (401, "session_ended")
    assert gateways.events.get_payloads("session:ended") == [{"code": "session_ended"}]


def test_code_works_once(client, captain, request_code):
    code = request_code(captain)
    confirm_code(client, captain.email, code)

    assert get_error(confirm_code(client, captain.email, code)) == INVALID_CODE_ERROR


def test_code_works_only_for_its_account(client, captain, operator, request_code):
    response = confirm_code(client, operator.email, request_code(captain))

    assert get_error(response) == INVALID_CODE_ERROR


def test_code_expires(client, captain, request_code):
    code = request_code(captain)
    expire_rows(PasswordResetCode)

    assert get_error(confirm_code(client, captain.email, code)) == INVALID_CODE_ERROR


def test_wrong_guesses_disable_the_code_until_a_new_one_is_sent(client, captain, request_code):
    code = request_code(captain)
    for _ in range(MAX_CODE_ATTEMPT_COUNT):
        confirm_code(client, captain.email, "wrong")

    assert get_error(confirm_code(client, captain.email, code)) == INVALID_CODE_ERROR
    assert confirm_code(client, captain.email, request_code(captain)).status_code == 204


def test_unknown_address_gets_the_same_responses(client, captain):
    def collect_responses(email):
        responses = [client.post("/auth/password-reset", json={"email": email}) for _ in range(4)]
        responses.append(confirm_code(client, email, "wrong"))
        return [(response.status_code, response.data) for response in responses]

    known_responses = collect_responses(captain.email)

    assert [status for status, _ in known_responses] == [204, 204, 204, 429, 422]
    assert collect_responses("nobody@example.com") == known_responses


def test_clean_up_deletes_only_expired_credentials(app, company, create_client, request_code):
    def create_credentials():
        account = create_account(company)
        create_client(account)
        request_code(account)

    create_credentials()
    expire_rows(PasswordResetCode)
    expire_rows(RefreshToken)
    create_credentials()

    run_job(app, "delete_expired_credentials")

    assert (count_rows(PasswordResetCode), count_rows(RefreshToken)) == (1, 1)
