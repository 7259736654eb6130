import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.factories import count_rows, create_booking, create_trip, reload
from tests.support.import_files import build_workbook, post_file
from waybill.models import Booking, BookingState
from waybill.services.ticketing.bookings import list_trip_bookings

HEADER = "reference,name,seat,status\n"
TWO_NEW_BOOKINGS = HEADER + "A1,Asha Rao,4,confirmed\nA2,Li Na,5,\n"


def preview_file(client, trip, content, **form):
    return post_file(client, f"/trips/{trip.id}/bookings/import-preview", content, **form)


def import_file(client, trip, content, **form):
    return post_file(client, f"/trips/{trip.id}/bookings/import", content, **form)


def get_actions(response):
    return [row["action"] for row in response.json["rows"]]


def get_seats(trip):
    return {booking.external_reference: booking.seat for booking in list_trip_bookings(trip.id)}


def test_preview_shows_each_action_and_writes_nothing(operator_client, trip):
    for reference in ("same", "moved", "gone"):
        create_booking(trip, external_reference=reference, passenger_name="Tom")
    content = HEADER + "same,Tom,1,\nmoved,Tom,9,\ngone,Tom,3,Cancelled\nnew,Ana,2,\nbad,Bo,1,\n"

    response = preview_file(operator_client, trip, content)

    assert get_actions(response) == ["unchanged", "update", "cancel", "create", "refuse"]
    assert response.json["rows"][1]["changes"] == [
        {"field": "seat", "previous_value": "2", "value": "9"}
    ]
    assert get_seats(trip) == {"same": 1, "moved": 2, "gone": 3}


def test_import_creates_the_bookings_and_publishes_one_event(operator_client, trip, gateways):
    response = import_file(operator_client, trip, TWO_NEW_BOOKINGS)

    assert get_actions(response) == ["create", "create"]
    assert get_seats(trip) == {"A1": 4, "A2": 5}
    assert len(gateways.events.get_payloads("trip:updated")) == 1


def test_importing_a_file_twice_changes_nothing(operator_client, trip, gateways):
    digest = preview_file(operator_client, trip, TWO_NEW_BOOKINGS).json["digest"]
    import_file(operator_client, trip, TWO_NEW_BOOKINGS, digest=digest)

    response = import_file(operator_client, trip, TWO_NEW_BOOKINGS, digest=digest)

    assert get_actions(response) == ["unchanged", "unchanged"]
    assert count_rows(Booking) == 2
    assert len(gateways.events.get_payloads("trip:updated")) == 1


def test_simultaneous_imports_create_each_booking_once(create_client, operator, trip):
    clients = [create_client(operator), create_client(operator)]

    responses = run_concurrently(
        *(lambda client=client: import_file(client, trip, TWO_NEW_BOOKINGS) for client in clients)
    )

    assert sorted(get_actions(response)[0] for response in responses) == ["create", "unchanged"]
    assert count_rows(Booking) == 2


def test_one_refused_row_keeps_the_whole_file_out(operator_client, trip):
    response = import_file(operator_client, trip, TWO_NEW_BOOKINGS + "A3,Bo,5,\n")

    assert get_error(response) == (422, "import_rows_refused")
    assert response.json["details"] == {"rows": [{"row": 4, "code": "seat_already_booked"}]}
    assert count_rows(Booking) == 0


def test_only_an_explicit_status_cancels(operator_client, trip):
    absent = create_booking(trip, external_reference="absent")
    listed = create_booking(trip, external_reference="listed")

    import_file(operator_client, trip, "reference,status\nlisted,canceled\n")

    assert reload(absent).state == BookingState.UNCHECKED
    assert reload(listed).state == BookingState.CANCELLED


def test_two_bookings_can_swap_seats(operator_client, trip):
    create_booking(trip, external_reference="A1", seat=5)
    create_booking(trip, external_reference="A2", seat=4)

    import_file(operator_client, trip, TWO_NEW_BOOKINGS)

    assert get_seats(trip) == {"A1": 4, "A2": 5}


def test_import_is_refused_when_the_previewed_plan_is_outdated(operator_client, trip):
    digest = preview_file(operator_client, trip, TWO_NEW_BOOKINGS).json["digest"]
    create_booking(trip, external_reference="A1", seat=9)

    response = import_file(operator_client, trip, TWO_NEW_BOOKINGS, digest=digest)

    assert get_error(response) == (422, "import_preview_outdated")
    assert get_seats(trip) == {"A1": 9}


def test_another_company_can_use_the_same_reference(operator_client, trip, other_company):
    create_booking(create_trip(other_company), external_reference="A1")

    assert get_actions(import_file(operator_client, trip, TWO_NEW_BOOKINGS)) == ["create", "create"]


@pytest.mark.parametrize(
    ("content", "expected_columns"),
    [
        ("code,name,seat\nA1,Asha,4\n", ["external_reference"]),
        ("reference,who,where\nA1,Asha,4\n", ["passenger_name", "seat"]),
    ],
)
def test_import_without_a_needed_column_names_it(operator_client, trip, content, expected_columns):
    response = import_file(operator_client, trip, content)

    assert get_error(response) == (422, "import_missing_columns")
    assert response.json["details"] == {"columns": expected_columns}


def test_workbook_numbers_are_read_as_written(operator_client, trip):
    rows = [
        ["PNR", "First name", "Surname", "Seat no.", "Mobile"],
        [88001, "Li", "Na", 7, 919830012345],
    ]

    import_file(operator_client, trip, build_workbook({"Sales": rows}))

    (booking,) = list_trip_bookings(trip.id)
    assert (booking.external_reference, booking.passenger_name) == ("88001", "Li Na")
    assert (booking.seat, booking.passenger_phone) == (7, "919830012345")


def test_import_of_a_workbook_with_several_sheets_needs_a_choice(operator_client, trip):
    content = build_workbook({"Monday": [["reference"]], "Tuesday": [["reference"]]})

    assert list(import_file(operator_client, trip, content).json["errors"]) == ["source_id"]
