"""An operator or API key of one company sends the ids of another."""

import pytest

from tests.support.client import create_bearer_client, get_error
from tests.support.sample_data import PRIVATE_TEXT, create_sample_data
from tests.support.sample_requests import (
    LIST_OPERATIONS,
    OPERATIONS,
    build_list_request,
    build_request,
    create_token,
    send_request,
)


@pytest.fixture
def own_data(app):
    return create_sample_data(text="Own")


@pytest.fixture
def foreign_data(app):
    return create_sample_data()


@pytest.fixture
def send_as(app):
    def send_as_company(data, operation_id, request):
        client = create_bearer_client(app, create_token(operation_id, data))
        return send_request(client, operation_id, request)

    return send_as_company


def test_foreign_id_in_a_body_or_query_is_not_found(own_data, foreign_data, send_as):
    errors = {}
    for operation_id in OPERATIONS:
        for name, foreign_id in build_request(operation_id, foreign_data).values.items():
            if name.endswith("_id"):
                request = build_request(operation_id, own_data)
                request.values = {**request.values, name: foreign_id}
                errors[operation_id, name] = get_error(send_as(own_data, operation_id, request))

    assert ("createTrip", "bus_id") in errors
    assert errors == dict.fromkeys(errors, (404, "not_found"))


@pytest.mark.parametrize(
    "operation_id",
    [
        "createBus",
        "createRoute",
        "createTrip",
        "createBooking",
        "createValidation",
        "createNote",
        "createInstruction",
        "createMessage",
        "createUpload",
        "markNoShow",
    ],
)
def test_replay_of_a_foreign_request_id_is_not_found(operation_id, own_data, foreign_data, send_as):
    foreign_request = build_request(operation_id, foreign_data)
    assert send_as(foreign_data, operation_id, foreign_request).status_code in (200, 201)
    request = build_request(operation_id, own_data)
    request.values = {**request.values, "id": foreign_request.values["id"]}

    assert get_error(send_as(own_data, operation_id, request)) == (404, "not_found")


def test_unfiltered_lists_hold_no_foreign_rows(own_data, foreign_data, send_as):
    for operation_id in LIST_OPERATIONS:
        response = send_as(own_data, operation_id, build_list_request(operation_id, own_data))

        assert response.status_code == 200, operation_id
        assert PRIVATE_TEXT not in response.text, operation_id
        assert str(foreign_data.company.id) not in response.text, operation_id
