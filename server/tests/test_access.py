"""Calls every operation of the OpenAPI document as every kind of caller."""

from typing import NamedTuple

import pytest

from tests.support.client import create_bearer_client
from tests.support.database import read_all_rows
from tests.support.factories import create_account
from tests.support.sample_data import PRIVATE_TEXT, create_sample_data
from tests.support.sample_requests import OPERATIONS, SampleRequest, build_request, send_request
from waybill.models import AccountStatus, Role, db

OK = "2xx"


class Statuses(NamedTuple):
    """The status that each caller gets. `captain` drives the trip that the request names."""

    captain: int | str
    other_captain: int | str
    operator: int | str
    other_company_operator: int | str
    agent: int | str
    api_key: int | str = 401
    anonymous: int = 401
    pending: int = 401
    suspended: int = 401


PUBLIC = None
ANY_ACCOUNT = Statuses(OK, OK, OK, OK, OK)
COMPANY_MEMBERS = Statuses(OK, OK, OK, 404, OK)
TRIP_READERS = Statuses(OK, 404, OK, 404, OK)
ANY_STAFF = Statuses(403, 403, OK, OK, OK)
COMPANY_STAFF = Statuses(403, 403, OK, 404, OK)
ANY_OPERATOR = Statuses(403, 403, OK, OK, 403)
COMPANY_OPERATOR = Statuses(403, 403, OK, 404, 403)
AGENTS = Statuses(403, 403, 403, 403, OK)
ACCOUNT_REVIEWERS = Statuses(403, 403, 403, 404, OK)
MARKETPLACE = Statuses(401, 401, 401, 401, 401, api_key=OK)

ACCESS_TABLE = {
    "getHealth": PUBLIC,
    "register": PUBLIC,
    "login": PUBLIC,
    "exchangeApprovalToken": PUBLIC,
    "refreshSession": PUBLIC,
    "logout": PUBLIC,
    "requestPasswordReset": PUBLIC,
    "confirmPasswordReset": PUBLIC,
    "getMe": ANY_ACCOUNT,
    "updateMe": ANY_ACCOUNT,
    "deleteMe": ANY_ACCOUNT,
    "changePassword": ANY_ACCOUNT,
    "listCompanies": ANY_STAFF,
    "createCompany": AGENTS,
    "listAccounts": COMPANY_STAFF,
    "getAccount": COMPANY_STAFF,
    "updateAccount": ACCOUNT_REVIEWERS,
    "listBuses": COMPANY_STAFF,
    "createBus": COMPANY_STAFF,
    "getBus": COMPANY_STAFF,
    "updateBus": COMPANY_STAFF,
    "deleteBus": COMPANY_STAFF,
    "listRoutes": COMPANY_STAFF,
    "createRoute": COMPANY_STAFF,
    "getRoute": COMPANY_STAFF,
    "updateRoute": COMPANY_STAFF,
    "deleteRoute": COMPANY_STAFF,
    "previewStopImport": ANY_STAFF,
    "getDashboard": COMPANY_STAFF,
    "listTrips": COMPANY_MEMBERS,
    "createTrip": COMPANY_STAFF,
    "createTripBatch": COMPANY_STAFF,
    "getTrip": TRIP_READERS,
    "updateTrip": COMPANY_STAFF,
    "deleteTrip": COMPANY_STAFF,
    "getManifest": TRIP_READERS,
    "listBookings": COMPANY_STAFF,
    "createBooking": COMPANY_STAFF,
    "getBooking": COMPANY_STAFF,
    "updateBooking": COMPANY_STAFF,
    "markNoShow": TRIP_READERS,
    "previewBookingImport": COMPANY_STAFF,
    "importBookings": COMPANY_STAFF,
    "listValidations": TRIP_READERS,
    "createValidation": TRIP_READERS,
    "createValidationBatch": TRIP_READERS,
    "undoValidation": TRIP_READERS,
    "createNote": TRIP_READERS,
    "createInstruction": COMPANY_STAFF,
    "listNotices": COMPANY_STAFF,
    "listNotifications": ANY_ACCOUNT,
    "markNotificationsRead": ANY_ACCOUNT,
    "listConversations": ANY_ACCOUNT,
    "getConversation": TRIP_READERS,
    "markConversationRead": TRIP_READERS,
    "listMessages": TRIP_READERS,
    "createMessage": TRIP_READERS,
    "createUpload": TRIP_READERS,
    "getUpload": TRIP_READERS,
    "listApiKeys": ANY_OPERATOR,
    "createApiKey": ANY_OPERATOR,
    "revokeApiKey": COMPANY_OPERATOR,
    "listMarketplaceTrips": MARKETPLACE,
    "putMarketplaceBooking": MARKETPLACE,
}
PROTECTED_OPERATIONS = [name for name, row in ACCESS_TABLE.items() if row is not PUBLIC]
OUTSIDERS = ("other_captain", "other_company_operator")


@pytest.fixture
def create_caller(app, create_client, other_company, agent):
    """The `agent` fixture keeps a calling agent from being the last one."""

    def create_caller_client(caller, data):
        if caller == "anonymous":
            return app.test_client()
        if caller == "api_key":
            return create_bearer_client(app, data.api_key.key)
        account_factories = {
            "pending": lambda: create_account(data.company, status=AccountStatus.PENDING),
            "suspended": lambda: create_account(data.company, status=AccountStatus.SUSPENDED),
            "captain": lambda: data.captain,
            "other_captain": lambda: create_account(data.company),
            "operator": lambda: data.operator,
            "other_company_operator": lambda: create_account(other_company, Role.OPERATOR),
            "agent": lambda: create_account(None, Role.AGENT),
        }
        return create_client(account_factories[caller]())

    return create_caller_client


def test_every_operation_has_a_row():
    assert set(ACCESS_TABLE) == set(OPERATIONS)


def test_every_route_is_in_the_openapi_document(app):
    assert len(list(app.url_map.iter_rules())) == len(OPERATIONS)


@pytest.mark.parametrize("operation_id", PROTECTED_OPERATIONS)
def test_refused_callers_read_and_change_nothing(operation_id, create_caller):
    data = create_sample_data()
    expected_statuses = {
        caller: status
        for caller, status in ACCESS_TABLE[operation_id]._asdict().items()
        if status != OK
    }
    clients = {caller: create_caller(caller, data) for caller in expected_statuses}
    rows_before = read_all_rows(db.engine)

    request = build_request(operation_id, data)
    responses = {
        caller: send_request(client, operation_id, request) for caller, client in clients.items()
    }

    statuses = {caller: response.status_code for caller, response in responses.items()}
    assert statuses == expected_statuses
    assert not any(PRIVATE_TEXT in response.text for response in responses.values())
    assert read_all_rows(db.engine) == rows_before


@pytest.mark.parametrize("operation_id", PROTECTED_OPERATIONS)
def test_permitted_callers_succeed(operation_id, create_caller):
    data = None
    for caller, status in ACCESS_TABLE[operation_id]._asdict().items():
        if status != OK:
            continue
        if data is None or OPERATIONS[operation_id].method != "GET":
            data = create_sample_data()

        request = build_request(operation_id, data)
        response = send_request(create_caller(caller, data), operation_id, request)

        assert response.status_code in (200, 201, 204), f"{caller}: {response.text}"
        assert caller not in OUTSIDERS or PRIVATE_TEXT not in response.text, caller


@pytest.mark.parametrize(("caller", "expected_status"), TRIP_READERS._asdict().items())
def test_status_change_is_open_to_the_readers_of_the_trip(caller, expected_status, create_caller):
    data = create_sample_data()

    body = {"version": 1, "status": "departed"}
    response = create_caller(caller, data).patch(f"/trips/{data.trip.id}", json=body)

    assert response.status_code == (200 if expected_status == OK else expected_status)


@pytest.mark.parametrize(
    "operation_id", [name for name, row in ACCESS_TABLE.items() if row is PUBLIC]
)
def test_public_operation_asks_for_no_token(operation_id, client):
    assert "security" not in OPERATIONS[operation_id].definition
    assert send_request(client, operation_id, SampleRequest()).status_code in (200, 422)
