"""A valid request for each operation that needs more than its path, built from `SampleData`."""

from dataclasses import dataclass, field
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from tests.support.factories import PASSWORD, create_account
from tests.support.photos import encode_image
from waybill.models import Role
from waybill.openapi import build_openapi_document
from waybill.services.identity.sessions import create_session
from waybill.services.transaction import run_in_transaction

STOP_FILE = b"name,offset_min\nCentral,0\nHarbour,30\n"
BOOKING_FILE = b"external_reference,name,seat,from,to\nR1,Ana Silva,9,Central,Harbour\n"


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def takes_api_key(self):
        return self.definition.get("security") == [{"apiKey": []}]


OPENAPI_DOCUMENT = build_openapi_document()
OPERATIONS = {
    definition["operationId"]: Operation(method.upper(), path, definition)
    for path, path_item in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in path_item.items()
    if method != "parameters"
}
LIST_OPERATIONS = [
    *(name for name in OPERATIONS if name.startswith("list")),
    *("getDashboard", "getManifest", "getTrip"),
]


@dataclass
class SampleRequest:
    """`values` is the query of a GET, the form beside a `file`, and otherwise the JSON body."""

    values: dict = field(default_factory=dict)
    path_values: dict = field(default_factory=dict)
    file: bytes | None = None


def _get_path_values(data):
    return {
        "account_id": data.applicant.id,
        "api_key_id": data.api_key.api_key.id,
        "booking_id": data.booking.id,
        "bus_id": data.unused_bus.id,
        "conversation_id": data.conversation_id,
        "external_reference": "R1",
        "route_id": data.unused_route.id,
        "trip_id": data.trip.id,
        "upload_id": data.upload_id,
        "validation_id": data.validation.id,
    }


def build_request(operation_id, data):
    request = _build_requests(data).get(operation_id, SampleRequest())
    request.path_values = {**_get_path_values(data), **request.path_values}
    return request


def build_list_request(operation_id, data):
    """Build the request of a list without its optional company and trip filters."""
    request = build_request(operation_id, data)
    request.values = {
        name: value
        for name, value in request.values.items()
        if name not in ("company_id", "trip_id")
    }
    return request


def create_token(operation_id, data):
    """Return the bearer token of a caller who may use the operation."""
    if OPERATIONS[operation_id].takes_api_key:
        return data.api_key.key
    needs_agent = operation_id in ("createCompany", "updateAccount")
    account = create_account(None, Role.AGENT) if needs_agent else data.operator
    return run_in_transaction(lambda: create_session(account)).access_token


def send_request(client, operation_id, request):
    operation = OPERATIONS[operation_id]
    if operation.method == "GET":
        options = {"query_string": request.values}
    elif request.file:
        options = {"data": {**request.values, "file": (BytesIO(request.file), "file")}}
    else:
        options = {"json": request.values}
    path = operation.path.format(**request.path_values)
    return client.open(path, method=operation.method, **options)


def _build_requests(data):
    trip = data.trip
    new_id = {"id": uuid4()}
    company = {"company_id": data.company.id}
    period = {
        "from": (trip.depart_at - timedelta(days=2)).isoformat(),
        "to": (trip.depart_at + timedelta(days=2)).isoformat(),
    }
    crew = {"route_id": trip.route_id, "bus_id": trip.bus_id, "captain_id": data.captain.id}
    depart_at = trip.depart_at + timedelta(days=10)
    times = {"depart_at": depart_at, "arrive_at": depart_at + timedelta(hours=2)}
    repetition = {
        "weekdays": [1],
        "until": str(depart_at.date() + timedelta(8)),
        "time_zone": "UTC",
    }
    stops = {"board_stop_id": trip.stops[0].id, "alight_stop_id": trip.stops[1].id}
    booking = {"trip_id": trip.id, "passenger_name": "Ana Silva", "seat": 9, **stops}
    route_stops = [{"name": "Central", "offset_min": 0}, {"name": "Harbour", "offset_min": 30}]
    scan = {**new_id, "scanned_value": data.booking.booking_code}
    applicant = {"name": "Ana Silva", "email": "ana@example.com", "password": PASSWORD}
    empty_trip = {"trip_id": data.empty_trip.id}

    return {
        "register": SampleRequest(
            {**applicant, "role": "captain", "company_code": data.company.code}
        ),
        "login": SampleRequest({"email": data.captain.email, "password": PASSWORD}),
        "requestPasswordReset": SampleRequest({"email": data.captain.email}),
        "deleteMe": SampleRequest({"password": PASSWORD}),
        "changePassword": SampleRequest({"current_password": PASSWORD, "new_password": PASSWORD}),
        "createCompany": SampleRequest({"name": "Coastline", "code": uuid4().hex[:8]}),
        "listAccounts": SampleRequest(company),
        "updateAccount": SampleRequest({"status": "approved"}),
        "listBuses": SampleRequest(company),
        "createBus": SampleRequest({**new_id, **company, "plate": "A", "model": "B", "seats": 9}),
        "updateBus": SampleRequest({"seats": 9}),
        "listRoutes": SampleRequest(company),
        "createRoute": SampleRequest({**new_id, **company, "name": "Coast", "stops": route_stops}),
        "updateRoute": SampleRequest({"stops": route_stops}),
        "previewStopImport": SampleRequest(file=STOP_FILE),
        "getDashboard": SampleRequest({**company, **period}),
        "listTrips": SampleRequest({**company, **period}),
        "createTrip": SampleRequest({**new_id, **company, **crew, **times}),
        "createTripBatch": SampleRequest({**new_id, **company, **crew, **times, **repetition}),
        "updateTrip": SampleRequest({"version": 1, **crew, **times}, empty_trip),
        "deleteTrip": SampleRequest(path_values=empty_trip),
        "listBookings": SampleRequest({**company, "trip_id": trip.id}),
        "createBooking": SampleRequest({**new_id, **booking}),
        "updateBooking": SampleRequest(stops),
        "markNoShow": SampleRequest(new_id, {"booking_id": data.departed_booking.id}),
        "previewBookingImport": SampleRequest(file=BOOKING_FILE),
        "importBookings": SampleRequest(file=BOOKING_FILE),
        "createValidation": SampleRequest(scan),
        "createValidationBatch": SampleRequest({"items": [scan]}),
        "createNote": SampleRequest({**new_id, "category": "delay", "text": "Traffic"}),
        "createInstruction": SampleRequest({**new_id, "trip_id": trip.id, "text": "Wait"}),
        "listNotices": SampleRequest({"captain_id": data.captain.id}),
        "markNotificationsRead": SampleRequest({"all": True}),
        "markConversationRead": SampleRequest({"sequence": 1}),
        "createMessage": SampleRequest({**new_id, "text": "Hello"}),
        "createUpload": SampleRequest(
            {**new_id, "conversation_id": data.conversation_id}, file=encode_image()
        ),
        "createApiKey": SampleRequest({"name": "Marketplace"}),
        "listMarketplaceTrips": SampleRequest(period),
        "putMarketplaceBooking": SampleRequest(booking),
    }
