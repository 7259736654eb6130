"""The in-memory server runs the same routes on SQLite."""

import pytest

from tests.support.client import create_bearer_client, run_concurrently
from tests.support.factories import count_rows
from tests.support.sample_data import create_sample_data
from tests.support.sample_requests import OPERATIONS, build_request, create_token, send_request
from waybill.models import Bus, db


@pytest.fixture
def sqlite_app(create_other_app):
    app = create_other_app(DATABASE_URL="sqlite://")
    with app.app_context():
        db.create_all()
        yield app


def test_every_authenticated_operation_succeeds(sqlite_app):
    data = create_sample_data()
    for operation_id, operation in OPERATIONS.items():
        if "security" not in operation.definition:
            continue
        client = create_bearer_client(sqlite_app, create_token(operation_id, data))
        request = build_request(operation_id, data)
        db.session.commit()  # Releases the only connection.

        response = send_request(client, operation_id, request)

        assert response.status_code < 300, f"{operation_id}: {response.text}"
        if operation.method != "GET":
            data = create_sample_data()


def test_concurrent_requests_take_turns_on_the_connection(sqlite_app):
    data = create_sample_data()
    client = create_bearer_client(sqlite_app, create_token("createBus", data))
    request = build_request("createBus", data)
    db.session.commit()

    responses = run_concurrently(*[lambda: send_request(client, "createBus", request)] * 5)

    assert {response.status_code for response in responses} == {201}
    assert count_rows(Bus, Bus.id == request.values["id"]) == 1
