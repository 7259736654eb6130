import pytest

from tests.support.factories import PASSWORD, count_rows
from waybill.models import Account


@pytest.fixture
def run_create_agent(app):
    def run_command(email="ada@example.com", password=PASSWORD):
        arguments = ["create-agent", "--name", "Ada", "--email", email]
        return app.test_cli_runner().invoke(args=arguments, input=f"{password}\n{password}\n")

    return run_command


def test_created_agent_can_sign_in(run_create_agent, client):
    assert run_create_agent().exit_code == 0

    response = client.post("/auth/login", json={"email": "ada@example.com", "password": PASSWORD})
    assert response.json["account"]["role"] == "agent"


def test_short_password_is_refused(run_create_agent):
    result = run_create_agent(password="short")

    assert "Error: password: Length must be between 8 and 128" in result.output
    assert count_rows(Account) == 0


def test_email_of_another_account_is_refused(run_create_agent, captain):
    result = run_create_agent(email=captain.email)

    assert (result.exit_code, count_rows(Account)) == (1, 1)
    assert "email belongs to another account" in result.output
