from datetime import timedelta

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.factories import PASSWORD, count_rows, reload, save
from waybill.models import Account, AccountStatus, db
from waybill.services.identity.passwords import hash_password


@pytest.fixture
def register(app, company):
    def post_registration(**overrides):
        body = {
            "name": "Ana Silva",
            "email": "ana@example.com",
            "password": PASSWORD,
            "role": "captain",
            "company_code": company.code,
        }
        return app.test_client().post("/auth/register", json={**body, **overrides})

    return post_registration


@pytest.fixture
def registration(register):
    return register().json


@pytest.fixture
def account(registration):
    return db.session.get(Account, registration["account"]["id"])


@pytest.fixture
def exchange_token(client, registration):
    body = {"approval_token": registration["approval_token"]}
    return lambda: client.post("/auth/approval", json=body)


def set_columns(account, **columns):
    for name, value in columns.items():
        setattr(account, name, value)
    save(account)


def test_registration_creates_a_pending_account(register, company):
    response = register()

    assert response.status_code == 201
    assert response.json["account"]["status"] == "pending"
    assert response.json["account"]["company"]["name"] == company.name


def test_password_is_stored_as_an_argon2id_hash(account):
    assert account.password_hash.startswith("$argon2id$")


def test_email_and_company_code_ignore_case_and_spaces(register, company):
    response = register(email=" Ana@Example.COM ", company_code=f" {company.code.lower()} ")

    assert response.json["account"]["email"] == "ana@example.com"


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("role", "agent", "invalid_input"),
        ("password", "7 chars", "invalid_input"),
        ("password", "x" * 129, "invalid_input"),
        ("name", "   ", "invalid_input"),
        ("email", "ana", "invalid_input"),
        ("company_code", "NOPE", "unknown_company_code"),
    ],
)
def test_invalid_registration_names_the_field(register, field, value, code):
    response = register(**{field: value})

    assert get_error(response) == (422, code)
    assert list(response.json["errors"]) == [field]
    assert count_rows(Account) == 0


def test_concurrent_registrations_of_one_email_create_one_account(register):
    responses = run_concurrently(*[register] * 4)

    assert sorted(map(get_error, responses)) == [(201, None)] + [(422, "email_taken")] * 3


@pytest.mark.parametrize("status", [AccountStatus.PENDING, AccountStatus.REJECTED])
def test_sign_in_before_approval_returns_an_approval_token(client, account, status):
    set_columns(account, status=status)

    response = client.post("/auth/login", json={"email": account.email, "password": PASSWORD})

    assert get_error(response) == (403, f"account_{status}")
    assert response.json["details"]["account"]["status"] == status
    assert response.json["details"]["approval_token"]


def test_approval_token_opens_no_data_even_after_approval(client, registration, account):
    set_columns(account, status=AccountStatus.APPROVED)

    headers = {"Authorization": f"Bearer {registration['approval_token']}"}

    assert get_error(client.get("/me", headers=headers)) == (401, "invalid_token")


def test_approval_token_gives_no_session_while_pending(exchange_token):
    assert get_error(exchange_token()) == (403, "account_pending")


def test_approval_token_gives_a_session_after_approval(client, account, exchange_token):
    set_columns(account, status=AccountStatus.APPROVED)

    headers = {"Authorization": f"Bearer {exchange_token().json['access_token']}"}

    assert client.get("/me", headers=headers).json["id"] == str(account.id)


def test_exchange_can_be_retried_after_a_lost_response(account, exchange_token):
    set_columns(account, status=AccountStatus.APPROVED)
    exchange_token()

    assert exchange_token().status_code == 200


def test_approval_token_expires_soon_after_the_first_sign_in(account, exchange_token):
    set_columns(account, status=AccountStatus.APPROVED)
    exchange_token()
    set_columns(account, first_signed_in_at=reload(account).first_signed_in_at - timedelta(hours=1))

    assert get_error(exchange_token()) == (401, "invalid_token")


def test_new_password_revokes_the_approval_token(account, exchange_token):
    set_columns(account, status=AccountStatus.APPROVED, password_hash=hash_password("another one"))

    assert get_error(exchange_token()) == (401, "invalid_token")
