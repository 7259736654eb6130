from datetime import datetime, time, timedelta

import pytest

from tests.support.import_files import build_workbook
from waybill.services.imports.stop_file import read_stop_file
from waybill.services.imports.tables import ImportOptions

CLEAN_FILE = "name,time,lat,lon\nSão Bento,6:00,41.14,-8.61\nEstação Sul,6:45,41.1,-8.5\n"
EXPECTED_STOPS = [("São Bento", 0, 41.14, -8.61), ("Estação Sul", 45, 41.1, -8.5)]


def read_file(content, **options):
    content = content.encode() if isinstance(content, str) else content
    return read_stop_file(content, ImportOptions(**options))


def get_stops(preview):
    return [(stop.name, stop.offset_min, stop.lat, stop.lon) for stop in preview.stops]


def get_offsets(preview):
    return [stop.offset_min for stop in preview.stops]


def get_errors(preview):
    return [(error.row, error.code) for error in preview.errors]


def build_time_file(times, header="time"):
    return f"name;{header}\n" + "".join(
        f"Stop {index};{time}\n" for index, time in enumerate(times)
    )


SAVED_FORMS = {
    "clean": CLEAN_FILE,
    "semicolons and decimal commas": CLEAN_FILE.replace(",", ";").replace(".", ","),
    "tabs": CLEAN_FILE.replace(",", "\t"),
    "pipes": CLEAN_FILE.replace(",", "|"),
    "Windows line ends": CLEAN_FILE.replace("\n", "\r\n"),
    "Mac line ends": CLEAN_FILE.replace("\n", "\r"),
    "no final line end": CLEAN_FILE.rstrip(),
    "byte order mark": CLEAN_FILE.encode("utf-8-sig"),
    "Windows code page": CLEAN_FILE.encode("cp1252"),
    "UTF-16": CLEAN_FILE.encode("utf-16"),
    "title rows": "Porto timetable, winter\nValid from 3 May\n\n" + CLEAN_FILE,
    "separator hint": "sep=;\n" + CLEAN_FILE.replace(",", ";"),
    "empty rows": CLEAN_FILE.replace("\n", "\n\n,,,\n"),
    "stray spaces": CLEAN_FILE.replace(",", " ,\u00a0 ").replace("São ", "São   "),
    "other headers": CLEAN_FILE.replace("name,time,lat,lon", "STOP NAME,Arrival (hh:mm),Lat.,LNG"),
    "repeated header": CLEAN_FILE.replace("Estação", "name,time,lat,lon\nEstação"),
    "compass letters": CLEAN_FILE.replace("41.14,-8.61", "41.14° N,8.61° W"),
    "workbook": build_workbook(
        {
            "Stops": [
                ["Porto timetable"],
                [],
                [None, "Name", "Time", "Lat", "Lon"],
                [None, "São Bento", time(6), 41.14, -8.61],
                [None, "Estação Sul", time(6, 45), 41.1, -8.5],
            ],
            "Empty": [],
        }
    ),
}


@pytest.mark.parametrize("content", SAVED_FORMS.values(), ids=SAVED_FORMS)
def test_saved_form_gives_the_stops_of_the_clean_file(content):
    preview = read_file(content)

    assert get_stops(preview) == EXPECTED_STOPS
    assert preview.errors == []


@pytest.mark.parametrize(
    ("names", "encoding"),
    [
        (["কলকাতা", "দীঘা"], "utf_8"),
        (["Москва", "Великий Новгород"], "cp1251"),
        (["帯広駅", "鈴蘭公園入口"], "cp932"),
    ],
)
def test_non_latin_names_are_decoded(names, encoding):
    preview = read_file(f"name,time\n{names[0]},0\n{names[1]},10\n".encode(encoding))

    assert [stop.name for stop in preview.stops] == names
    assert preview.layout.encoding == encoding


def test_chosen_encoding_replaces_the_detected_one():
    preview = read_file("name,time\nPlzeň,0\nPřerov,9\n".encode("cp1250"), encoding="cp1250")

    assert [stop.name for stop in preview.stops] == ["Plzeň", "Přerov"]


@pytest.mark.parametrize(
    ("times", "expected_offsets"),
    [
        (["0", "15", "15", "130"], [0, 15, 15, 130]),
        (["5", "20"], [0, 15]),
        (["0 min", "+45 min", "1h30", "2 h"], [0, 45, 90, 120]),
        (["0,00", "5,00", "12,00"], [0, 5, 12]),
        (["23:30", "00:10", "6:00"], [0, 40, 390]),
        (["23:30:00", "24:10:00", "49:00:00"], [0, 40, 1530]),
        (["6:00:00", "6:04:29", "6:09:30"], [0, 4, 10]),
        (["11:50 AM", "12:10 PM", "1 p.m.", "12:05am"], [0, 20, 70, 735]),
        (["0.17", "0.5", "1.02"], [0, 33, 45]),
        (["0850", "0905", "1310"], [0, 15, 260]),
        (["8h50", "9h05", "9:20"], [0, 15, 30]),
        (["31/12/2030 23:50", "2031-01-01T00:20:00"], [0, 30]),
        (["22:00", "05:30 (+1)"], [0, 450]),
    ],
)
def test_times_become_minutes_after_the_first_stop(times, expected_offsets):
    preview = read_file(build_time_file(times))

    assert get_offsets(preview) == expected_offsets
    assert preview.errors == []


def test_minutes_header_keeps_decimals_from_being_read_as_clock_times():
    preview = read_file(build_time_file(["0", "2.25", "10.50"], header="Offset (min)"))

    assert (preview.time_format, get_offsets(preview)) == ("minutes", [0, 2, 11])


def test_chosen_time_format_replaces_the_detected_one():
    preview = read_file(build_time_file(["100", "230"]), time_format="minutes")

    assert get_offsets(preview) == [0, 130]


def test_workbook_times_past_midnight_are_read():
    times = [time(23, 30), timedelta(hours=24, minutes=15), datetime(1900, 1, 1, 2)]  # noqa: DTZ001
    rows = [["name", "time"], *([f"Stop {value}", value] for value in times)]

    assert get_offsets(read_file(build_workbook({"Stops": rows}))) == [0, 45, 150]


@pytest.mark.parametrize(
    ("times", "expected_offsets", "expected_error"),
    [
        (["6:00", "", "7:00"], [0, None, 60], (3, "missing_time")),
        (["6:00", "on request", "7:00"], [0, None, 60], (3, "invalid_time")),
        (["0", "1,270", "1300"], [0, None, 1300], (3, "invalid_time")),
        (["6:12", "6:05", "7:00"], [0, -7, 48], (3, "decreasing_time")),
        (["", "6:05", "7:00"], [0, None, None], (2, "missing_first_time")),
    ],
)
def test_faulty_time_is_reported_on_its_row(times, expected_offsets, expected_error):
    preview = read_file(build_time_file(times))

    assert get_offsets(preview) == expected_offsets
    assert get_errors(preview) == [expected_error]


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        (",5,1,2", "missing_name"),
        ("Total,5,,", "total_row"),
        ("Airport,5,91,2", "invalid_coordinates"),
        ("Airport,5,1,", "invalid_coordinates"),
        ("Airport,5,1,2,3", "extra_cells"),
    ],
)
def test_faulty_cell_is_reported_on_its_row(row, expected_code):
    preview = read_file(f"name,time,lat,lon\n\nCentral,0,,\n{row}\n")

    assert get_errors(preview) == [(4, expected_code)]


def test_file_without_times_leaves_the_offsets_open():
    preview = read_file("Stop\nCentral\nAirport\n")

    assert (preview.time_format, get_offsets(preview)) == (None, [0, None])


def test_departure_time_stands_in_for_a_blank_arrival():
    preview = read_file("stop,arrival,departure\nA,,6:00\nB,6:20,6:25\nC,7:00,\n")

    assert get_offsets(preview) == [0, 20, 60]


def test_sequence_column_orders_the_stops():
    preview = read_file("seq,name,offset\n10,C,9\n1,A,0\n2,B,4\n")

    assert [stop.name for stop in preview.stops] == ["A", "B", "C"]


def test_unknown_header_asks_for_the_columns():
    preview = read_file("pysäkki;aika\nKamppi;6.05\nPasila;6.20\n")

    assert (preview.stops, preview.missing_columns) == ([], ["name"])
    assert [(column.header, column.samples) for column in preview.layout.available_columns] == [
        ("pysäkki", ["Kamppi", "Pasila"]),
        ("aika", ["6.05", "6.20"]),
    ]


def test_chosen_columns_read_a_timetable_without_a_header():
    content = ",Weekdays,\nStation,6.50,7.20\nMarket,7.05,7.32\n"

    preview = read_file(content, columns={"name": 0, "time": 2})

    assert get_stops(preview) == [("Station", 0, None, None), ("Market", 12, None, None)]


def test_chosen_first_row_skips_the_rows_above():
    preview = read_file("Line,7\nCentral,0\nAirport,5\n", columns={"name": 0}, first_row=2)

    assert [stop.name for stop in preview.stops] == ["Central", "Airport"]


def test_workbook_with_several_sheets_waits_for_a_choice():
    content = build_workbook({"Out": [["name"], ["A"], ["B"]], "Back": [["name"], ["B"], ["A"]]})

    undecided = read_file(content)

    assert undecided.stops == []
    assert [source.id for source in undecided.layout.available_sources] == ["Out", "Back"]
    assert [stop.name for stop in read_file(content, source_id="Back").stops] == ["B", "A"]
