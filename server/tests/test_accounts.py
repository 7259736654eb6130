import pytest

from tests.support.client import get_error
from tests.support.factories import create_account, create_trip
from waybill.models import AccountStatus, Role


def set_status(client, account, status):
    return client.patch(f"/accounts/{account.id}", json={"status": status})


def list_names(client, **query):
    return [item["name"] for item in client.get("/accounts", query_string=query).json["items"]]


def test_operator_lists_only_their_company(operator_client, operator, other_company, agent):
    create_account(other_company)

    assert list_names(operator_client) == [operator.name]


def test_agent_lists_pending_accounts_across_companies(agent_client, company, other_company):
    create_account(company, name="Zoe", status=AccountStatus.PENDING)
    create_account(other_company, name="adam", status=AccountStatus.PENDING)

    assert list_names(agent_client, status="pending") == ["adam", "Zoe"]


def test_agent_filters_by_company_and_role(agent_client, captain, operator, other_company):
    create_account(other_company)

    assert list_names(agent_client, company_id=captain.company_id, role="captain") == [captain.name]


@pytest.mark.parametrize("search", ["JOSE", "łukasz josé", "lukasz", "jl@example"])
def test_search_ignores_case_accents_and_word_order(operator_client, company, search):
    create_account(company, name="José Łukasz", email="jl@example.com")

    assert list_names(operator_client, search=search) == ["José Łukasz"]


@pytest.mark.parametrize("search", ["%", "_", "\\"])
def test_search_treats_wildcards_as_text(operator_client, search):
    assert list_names(operator_client, search=search) == []


@pytest.mark.parametrize(
    ("status", "new_status"),
    [
        ("pending", "approved"),
        ("pending", "rejected"),
        ("rejected", "approved"),
        ("approved", "suspended"),
        ("suspended", "approved"),
        ("approved", "approved"),
    ],
)
def test_agent_changes_the_status(agent_client, company, status, new_status):
    account = create_account(company, status=status)

    assert set_status(agent_client, account, new_status).json["status"] == new_status


@pytest.mark.parametrize(
    ("status", "new_status"),
    [("approved", "pending"), ("approved", "rejected"), ("pending", "suspended")],
)
def test_other_status_changes_are_refused(agent_client, company, status, new_status):
    response = set_status(agent_client, create_account(company, status=status), new_status)

    assert get_error(response) == (422, "invalid_account_status_change")


def test_suspension_takes_effect_at_the_next_request(agent_client, captain_client, captain):
    set_status(agent_client, captain, "suspended")

    body = {"refresh_token": captain_client.session.refresh_token}
    assert get_error(captain_client.get("/me")) == (401, "account_suspended")
    assert get_error(captain_client.post("/auth/refresh", json=body)) == (401, "account_suspended")


def test_reinstatement_does_not_restore_old_sessions(agent_client, captain_client, captain):
    set_status(agent_client, captain, "suspended")
    set_status(agent_client, captain, "approved")

    assert get_error(captain_client.get("/me")) == (401, "session_ended")


@pytest.mark.parametrize(
    ("status", "new_status"), [("approved", "suspended"), ("suspended", "approved")]
)
def test_status_change_publishes_the_captains_open_trips(
    agent_client, company, gateways, status, new_status
):
    captain = create_account(company, status=status)
    open_trip = create_trip(company, captain)
    create_trip(company, captain, status="arrived")

    set_status(agent_client, captain, new_status)

    assert gateways.events.get_payloads("trip:updated") == [
        {"trip_id": str(open_trip.id), "revision": 2}
    ]


def test_last_agent_cannot_be_suspended(agent_client, agent):
    create_account(None, Role.AGENT, status=AccountStatus.SUSPENDED)

    assert get_error(set_status(agent_client, agent, "suspended")) == (422, "last_agent")


def test_agent_suspends_another_agent(agent_client):
    response = set_status(agent_client, create_account(None, Role.AGENT), "suspended")

    assert response.json["status"] == "suspended"
