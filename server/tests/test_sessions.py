from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select, update

from tests.support.client import get_error, run_concurrently
from tests.support.factories import PASSWORD, create_account
from waybill.clock import get_current_time
from waybill.models import AccountStatus, RefreshToken, db
from waybill.services.identity.sessions import authenticate_access_token


@pytest.fixture
def refresh(app):
    return lambda token: app.test_client().post("/auth/refresh", json={"refresh_token": token})


@pytest.fixture
def refresh_token(captain_client):
    return captain_client.session.refresh_token


def get_me(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


def test_sign_in_returns_a_working_session(client, captain):
    body = {"email": f" {captain.email.upper()} ", "password": PASSWORD}

    session = client.post("/auth/login", json=body).json

    assert get_me(client, session["access_token"]).json == session["account"]


def test_wrong_password_and_unknown_email_get_the_same_response(client, captain):
    wrong_password = client.post("/auth/login", json={"email": captain.email, "password": "wrong"})
    unknown_email = client.post("/auth/login", json={"email": "a@example.com", "password": "wrong"})

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json == wrong_password.json


def test_suspended_account_cannot_sign_in(client, company):
    account = create_account(company, status=AccountStatus.SUSPENDED)

    response = client.post("/auth/login", json={"email": account.email, "password": PASSWORD})

    assert get_error(response) == (401, "account_suspended")


def test_authentication_takes_one_statement(captain_client, count_statements):
    with count_statements() as statements:
        authenticate_access_token(captain_client.session.access_token)

    assert len(statements) == 1


def test_access_token_in_use_expires_after_15_minutes(captain_client, monkeypatch):
    assert captain_client.get("/me").status_code == 200
    expiry_time = get_current_time() + timedelta(minutes=15)
    monkeypatch.setattr("waybill.services.identity.tokens.get_current_time", lambda: expiry_time)

    assert get_error(captain_client.get("/me")) == (401, "token_expired")


def test_unsigned_access_token_is_refused(client, captain_client):
    claims = jwt.decode(captain_client.session.access_token, options={"verify_signature": False})

    response = get_me(client, jwt.encode(claims, None, algorithm="none"))

    assert get_error(response) == (401, "invalid_token")


def test_refresh_token_is_not_an_access_token(client, refresh_token):
    assert get_error(get_me(client, refresh_token)) == (401, "invalid_token")


def test_access_token_is_not_a_refresh_token(refresh, captain_client):
    assert get_error(refresh(captain_client.session.access_token)) == (401, "invalid_token")


def test_refresh_token_is_stored_hashed(refresh_token):
    stored_values = db.session.execute(select(RefreshToken.__table__)).one()

    assert refresh_token not in str(stored_values)


def test_refresh_rotates_the_token(client, refresh, refresh_token):
    session = refresh(refresh_token).json

    assert session["refresh_token"] != refresh_token
    assert get_me(client, session["access_token"]).status_code == 200


def test_retry_after_a_lost_response_returns_the_same_token(refresh, refresh_token):
    lost_token = refresh(refresh_token).json["refresh_token"]

    assert refresh(refresh_token).json["refresh_token"] == lost_token


def test_concurrent_refreshes_agree_on_one_valid_token(refresh, refresh_token):
    responses = run_concurrently(*[lambda: refresh(refresh_token)] * 5)

    [new_token] = {response.json["refresh_token"] for response in responses}
    assert refresh(new_token).status_code == 200


def test_token_is_refused_once_its_successor_was_used(refresh, refresh_token):
    refresh(refresh(refresh_token).json["refresh_token"])

    assert get_error(refresh(refresh_token)) == (401, "session_ended")


def test_idle_session_expires(refresh, refresh_token):
    db.session.execute(update(RefreshToken).values(expires_at=get_current_time() - timedelta(1)))
    db.session.commit()

    assert get_error(refresh(refresh_token)) == (401, "session_ended")


def test_sign_out_revokes_both_tokens(client, captain_client, refresh, refresh_token):
    assert client.post("/auth/logout", json={"refresh_token": refresh_token}).status_code == 204

    assert get_error(refresh(refresh_token)) == (401, "session_ended")
    assert get_error(captain_client.get("/me")) == (401, "session_ended")


def test_sign_out_leaves_other_devices_signed_in(client, create_client, captain, refresh_token):
    other_device = create_client(captain)

    client.post("/auth/logout", json={"refresh_token": refresh_token})

    assert other_device.get("/me").status_code == 200


def test_sign_out_with_an_invalid_token_succeeds(client):
    assert client.post("/auth/logout", json={"refresh_token": "invalid"}).status_code == 204
