import pytest

from tests.support.client import get_error
from tests.support.factories import count_rows
from tests.support.import_files import build_feed, post_file
from waybill.models import Route
from waybill.models.route import MAX_STOP_COUNT
from waybill.services.imports.limits import MAX_FILE_BYTES, MEGABYTE

PATH = "/routes/import-preview"


def test_preview_returns_stops_and_row_errors_and_saves_nothing(operator_client):
    response = post_file(operator_client, PATH, "Stop;Time\nCentral;6:12\nAirport;6:05\n")

    assert response.json["stops"] == [
        {"row": 2, "name": "Central", "lat": None, "lon": None, "offset_min": 0},
        {"row": 3, "name": "Airport", "lat": None, "lon": None, "offset_min": -7},
    ]
    assert response.json["errors"] == [
        {"row": 3, "code": "decreasing_time", "details": {"value": "6:05"}}
    ]
    assert count_rows(Route) == 0


def test_form_chooses_the_trip_of_a_feed(operator_client):
    response = post_file(operator_client, PATH, build_feed(), source_id="night")

    assert [stop["name"] for stop in response.json["stops"]] == ["Harbour", "Central"]


def test_form_chooses_and_drops_columns(operator_client):
    content = "name,time,label\nx,1,Central\ny,2,Airport\n"

    response = post_file(operator_client, PATH, content, name_column=2, time_column=-1)

    assert [stop["name"] for stop in response.json["stops"]] == ["Central", "Airport"]
    assert response.json["columns"]["time"] is None


def test_reader_refusal_keeps_its_details(operator_client):
    response = post_file(operator_client, PATH, 'name\n"Central\n')

    assert get_error(response) == (422, "import_unclosed_quote")
    assert response.json["details"] == {"row": 2}


@pytest.mark.parametrize(
    ("stop_count", "expected"),
    [(MAX_STOP_COUNT, (200, None)), (MAX_STOP_COUNT + 1, (422, "import_too_many_stops"))],
)
def test_stop_count_is_limited(operator_client, stop_count, expected):
    response = post_file(operator_client, PATH, "name,time\n" + "Halt,0\n" * stop_count)

    assert get_error(response) == expected


@pytest.mark.parametrize(
    ("byte_count", "expected"),
    [
        (MAX_FILE_BYTES, (422, "import_not_a_table")),
        (MAX_FILE_BYTES + MEGABYTE, (413, "payload_too_large")),
    ],
)
def test_file_size_is_limited(operator_client, byte_count, expected):
    assert get_error(post_file(operator_client, PATH, b"%PDF".ljust(byte_count))) == expected


def test_request_without_a_file_names_the_field(operator_client):
    response = operator_client.post(PATH, data={})

    assert (response.status_code, list(response.json["errors"])) == (422, ["file"])
