from uuid import uuid4

import pytest

from tests.support.client import get_error
from tests.support.factories import count_rows
from waybill.models import Company


def test_company_code_is_stored_in_upper_case(agent_client):
    response = agent_client.post("/companies", json={"name": "Coastline", "code": " coast-1 "})

    assert (response.status_code, response.json["code"]) == (201, "COAST-1")


def test_company_code_is_unique_in_any_case(agent_client, company):
    response = agent_client.post("/companies", json={"name": "Copy", "code": company.code.lower()})

    assert get_error(response) == (422, "company_code_taken")


@pytest.mark.parametrize("code", ["AB", "A B C", "ÁBC", "A" * 21])
def test_invalid_company_code_is_refused(agent_client, code):
    response = agent_client.post("/companies", json={"name": "Coastline", "code": code})

    assert list(response.json["errors"]) == ["code"]


def test_replayed_creation_returns_the_first_company(agent_client):
    body = {"id": uuid4(), "name": "Coastline", "code": "COAST"}

    responses = [agent_client.post("/companies", json=body) for _ in range(2)]

    assert responses[0].json == responses[1].json
    assert count_rows(Company) == 1


def test_operator_sees_only_their_company(operator_client, company, other_company):
    items = operator_client.get("/companies").json["items"]

    assert [item["code"] for item in items] == [company.code]
