import contextlib
import sys
from datetime import timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.import_files import GTFS_FILES, build_feed, build_workbook, build_zip, read_zip
from waybill.services.errors import RuleError
from waybill.services.imports.booking_file import read_booking_file
from waybill.services.imports.child_process import run_reader
from waybill.services.imports.decoding import ENCODINGS
from waybill.services.imports.limits import MAX_COLUMN_COUNT, MAX_ROW_COUNT, MAX_UNPACKED_BYTES
from waybill.services.imports.stop_file import read_stop_file
from waybill.services.imports.tables import ImportOptions

WORKBOOK = build_workbook({"Stops": [["name", "time"], ["Central", 0], ["Airport", 25]]})
ZIP_DIRECTORY_SIGNATURE = b"PK\x01\x02"


def patch_zip_directory(content, offset, replacement):
    """Overwrite bytes of the first entry of the zip's central directory."""
    start = content.index(ZIP_DIRECTORY_SIGNATURE) + offset
    return content[:start] + replacement + content[start + len(replacement) :]


def get_refusal(content, **options):
    with pytest.raises(RuleError) as raised:
        read_stop_file(content, ImportOptions(**options))
    return raised.value


REFUSED_FILES = {
    "no bytes": (b"", "import_empty"),
    "only separators": (b" ,,\n\n,,\n", "import_empty"),
    "empty workbook": (build_workbook({"Stops": []}), "import_empty"),
    "PDF": (b"%PDF-1.7\n1 0 obj", "import_not_a_table"),
    "web page": (b"<!DOCTYPE html><p>Sign in</p>", "import_not_a_table"),
    "JSON": (b'[{"name": "Central"}]', "import_not_a_table"),
    "photo": (b"\xff\xd8\xff\xe0\x00\x10JFIF", "import_not_a_table"),
    "program": (b"\x7fELF\x02\x01" + bytes(10) + b"\x03\x00>\x00", "import_not_a_table"),
    "truncated workbook": (WORKBOOK[:900], "import_damaged_file"),
    "encrypted zip": (patch_zip_directory(build_feed(), 8, b"\x01"), "import_password_protected"),
    "zip of other files": (build_zip({"notes.txt": "hello"}), "import_incomplete_feed"),
    "too many rows": (b"Stop,1\n" * (MAX_ROW_COUNT + 1), "import_too_many_rows"),
    "too many columns": (b"a," * MAX_COLUMN_COUNT + b"a", "import_too_many_columns"),
    "too large unpacked": (
        patch_zip_directory(build_feed(), 24, MAX_UNPACKED_BYTES.to_bytes(4, "little")),
        "import_unpacked_too_large",
    ),
}


@pytest.mark.parametrize(("content", "expected_code"), REFUSED_FILES.values(), ids=REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(content, expected_code):
    assert get_refusal(content).code == expected_code


def test_duration_that_python_cannot_hold_is_refused():
    members = read_zip(build_workbook({"Stops": [["Central", timedelta(days=2)]]}))
    sheet_name = "xl/worksheets/sheet1.xml"
    members[sheet_name] = members[sheet_name].replace(b"<v>2</v>", b"<v>1e308</v>")

    assert get_refusal(build_zip(members)).code == "import_damaged_file"


def test_unclosed_quote_names_its_row():
    error = get_refusal(b'name,time\nCentral,0\n"Airport,5\nHarbour,9\n')

    assert (error.code, error.details) == ("import_unclosed_quote", {"row": 3})


def test_incomplete_feed_names_the_missing_column():
    error = get_refusal(build_feed(stops="stop_id,stop_lat\nA,1\n"))

    assert error.details == {"file_name": "stops.txt", "column": "stop_name"}


def test_unknown_source_is_refused():
    assert get_refusal(build_feed(), source_id="noon").code == "import_unknown_source"


def test_encoding_that_cannot_decode_the_file_is_refused():
    assert get_refusal("Köln,0".encode("cp1252"), encoding="utf_8").code == "import_wrong_encoding"


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces the memory limit")
@pytest.mark.parametrize("address", ["XFD1048576", "XFD3000"])
def test_sparse_workbook_is_refused_instead_of_exhausting_memory(address):
    content = build_workbook({"Stops": {"A1": "name", address: "stray"}})

    with pytest.raises(RuleError) as raised:
        run_reader(read_stop_file, content, ImportOptions())

    assert raised.value.code == "import_too_complex"


CELLS = st.one_of(
    st.sampled_from(["name", "time", "lat", "lon", "seq", "departure", "reference", "seat", ""]),
    st.text('0123456789:.,-+ehm apT/°N"', max_size=12),
    st.text(max_size=8),
)
TABLE_TEXTS = st.builds(
    lambda rows, delimiter: "\n".join(delimiter.join(row) for row in rows),
    st.lists(st.lists(CELLS, max_size=6), max_size=8),
    st.sampled_from(",;\t"),
)
OPTIONS = st.builds(
    ImportOptions,
    encoding=st.none() | st.none() | st.sampled_from(ENCODINGS),
    first_row=st.none() | st.integers(1, 9),
    time_format=st.sampled_from([None, "clock", "minutes"]),
    columns=st.dictionaries(
        st.sampled_from(["name", "time", "lat"]), st.none() | st.integers(0, 7)
    ),
)


def check_result_or_refusal(content, options):
    """Any error but a RuleError fails the test, and so does a stop that cannot be stored."""
    with contextlib.suppress(RuleError):
        read_booking_file(content, options)
    with contextlib.suppress(RuleError):
        for stop in read_stop_file(content, options).stops:
            assert b"\0" not in stop.name.encode()
            assert (stop.lat is None) == (stop.lon is None)
            assert stop.lat is None or (abs(stop.lat) <= 90 and abs(stop.lon) <= 180)


@settings(max_examples=200)
@given(st.binary(max_size=200) | TABLE_TEXTS.map(str.encode), OPTIONS)
def test_arbitrary_text_is_read_or_refused(content, options):
    check_result_or_refusal(content, options)


@given(st.sampled_from(list(GTFS_FILES)), TABLE_TEXTS)
def test_feed_with_arbitrary_records_is_read_or_refused(file_name, records):
    content = build_zip(GTFS_FILES | {file_name: GTFS_FILES[file_name] + records})

    check_result_or_refusal(content, ImportOptions(source_id="morning"))


@settings(max_examples=200)
@given(
    st.sampled_from([WORKBOOK, build_feed()]),
    st.integers(4, 10_000),
    st.binary(min_size=1, max_size=4),
)
def test_corrupted_archive_is_read_or_refused(content, position, replacement):
    start = position % len(content)
    corrupted = content[:start] + replacement + content[start + len(replacement) :]

    check_result_or_refusal(corrupted, ImportOptions())
