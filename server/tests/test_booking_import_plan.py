import pytest

from tests.support.factories import create_booking, create_route, create_trip
from waybill.models import BookingState, TripStatus
from waybill.services.imports.booking_file import read_booking_file
from waybill.services.imports.booking_import_plan import plan_booking_import
from waybill.services.imports.tables import ImportOptions

HEADER = "reference,name,seat,from,to,tickets,phone,status\n"


def plan_rows(trip, *lines):
    content = (HEADER + "\n".join(lines)).encode()
    return plan_booking_import(trip, read_booking_file(content, ImportOptions()).records)


@pytest.fixture
def loop_trip(company):
    return create_trip(
        company, route=create_route(company, ["Depot", "Mall", "Zoo", "Mall", "Depot"])
    )


@pytest.mark.parametrize(
    ("line", "expected_code"),
    [
        (",Asha,4", "missing_value"),
        ("A1,,4", "missing_value"),
        ("A1,Asha,", "missing_value"),
        ("A1,Asha,4A", "invalid_value"),
        ("A1,Asha,4.5", "invalid_value"),
        ("A1,Asha,4,,,0", "invalid_value"),
        (f"A1,{'x' * 101},4", "invalid_value"),
        ("1.23E+11,Asha,4", "damaged_value"),
        ("A1,#N/A,4", "damaged_value"),
        ("A1,Asha,41", "seat_out_of_range"),
        ("A1,Asha,4,,,41", "capacity_exceeded"),
        ("A1,Asha,4,Moon", "unknown_stop"),
        ("A1,Asha,4,Harbour,Central", "invalid_stop_order"),
        ("A1,Asha,4,,,,,pending", "unknown_status"),
        ("A1,Rao,Asha,4,Central,Harbour,1,555,confirmed", "extra_cells"),
    ],
)
def test_faulty_row_is_refused_with_its_cause(trip, line, expected_code):
    (row,) = plan_rows(trip, line)

    assert (row.action, row.error.code) == ("refuse", expected_code)


def test_repeated_reference_names_its_first_row(trip):
    _first, second = plan_rows(trip, "A1,Asha,4", "A1,Asha,5")

    assert (second.error.code, second.error.details) == ("duplicate_reference", {"first_row": 2})


@pytest.mark.parametrize("status", ["confirmed", "cancelled"])
def test_reference_of_another_trip_is_refused(trip, company, status):
    create_booking(create_trip(company), external_reference="A1")

    (row,) = plan_rows(trip, f"A1,Asha,4,,,,,{status}")

    assert row.error.code == "reference_on_other_trip"


def test_cancelled_booking_is_not_confirmed_again(trip):
    create_booking(trip, external_reference="A1", state=BookingState.CANCELLED)

    assert plan_rows(trip, "A1")[0].error.code == "booking_cancelled"


def test_cancelling_an_unknown_or_cancelled_booking_changes_nothing(trip):
    create_booking(trip, external_reference="A1", state=BookingState.CANCELLED)

    rows = plan_rows(trip, "A1,,,,,,,cancelled", "A2,,,,,,,cancelled")

    assert [row.action for row in rows] == ["unchanged", "unchanged"]


def test_arrived_trip_takes_no_new_booking(company):
    trip = create_trip(company, status=TripStatus.ARRIVED)

    assert plan_rows(trip, "A1,Asha,4")[0].error.code == "trip_closed"


def test_blank_cells_keep_the_values_of_an_existing_booking(trip):
    create_booking(
        trip,
        external_reference="A1",
        ticket_count=2,
        passenger_phone="555",
        board_stop_id=trip.stops[1].id,
    )

    assert plan_rows(trip, "A1")[0].action == "unchanged"


@pytest.mark.parametrize(
    ("stops", "expected_names"),
    [
        (",", ("Central", "Harbour")),
        ("AÍRPORT,", ("Airport", "Harbour")),
        ("1,2", ("Central", "Airport")),
    ],
)
def test_stops_default_to_the_ends_and_match_by_name_or_position(trip, stops, expected_names):
    (row,) = plan_rows(trip, f"A1,Asha,4,{stops}")

    assert (row.board_stop, row.alight_stop) == expected_names


def test_repeated_stop_name_is_accepted_when_one_journey_fits(loop_trip):
    (row,) = plan_rows(loop_trip, "A1,Asha,4,Zoo,Mall")

    assert row.booking_change.values["alight_stop_id"] == loop_trip.stops[3].id


def test_repeated_stop_name_is_refused_when_two_journeys_fit(loop_trip):
    (row,) = plan_rows(loop_trip, "A1,Asha,4,Depot,Mall")

    assert (row.error.code, row.error.field) == ("ambiguous_stop", "alight_stop")
