import pytest

from tests.support.client import get_error
from tests.support.factories import create_account
from waybill.models import ApiKey, Role, db


@pytest.fixture
def created_key(operator_client):
    return operator_client.post("/api-keys", json={"name": "SeatFinder"}).json


def get_with_key(client, path, key):
    return client.get(path, headers={"Authorization": f"Bearer {key}"})


def test_key_is_neither_stored_nor_listed(operator_client, created_key):
    stored_row = db.session.execute(ApiKey.__table__.select()).one()
    response = operator_client.get("/api-keys")

    assert created_key["key"] not in str(stored_row) + response.text
    assert created_key["key"].startswith(response.json["items"][0]["key_prefix"])


def test_list_shows_when_a_key_was_last_used(client, operator_client, created_key):
    assert operator_client.get("/api-keys").json["items"][0]["last_used_at"] is None

    get_with_key(client, "/marketplace/trips", created_key["key"])

    assert operator_client.get("/api-keys").json["items"][0]["last_used_at"] is not None


def test_revoked_key_stops_working(client, operator_client, created_key):
    assert operator_client.delete(f"/api-keys/{created_key['id']}").status_code == 204

    response = get_with_key(client, "/marketplace/trips", created_key["key"])

    assert get_error(response) == (401, "invalid_api_key")


def test_another_company_neither_sees_nor_revokes_the_key(
    create_client, other_company, created_key
):
    other_client = create_client(create_account(other_company, Role.OPERATOR))

    assert other_client.get("/api-keys").json["items"] == []
    assert other_client.delete(f"/api-keys/{created_key['id']}").status_code == 404


@pytest.mark.parametrize("path", ["/trips", "/bookings", "/api-keys", "/me"])
def test_key_opens_no_other_route(client, created_key, path):
    assert get_with_key(client, path, created_key["key"]).status_code == 401
