import pytest

from tests.support.import_files import GTFS_FILES, build_feed, build_zip
from waybill.services.imports.limits import MAX_LISTED_SOURCE_COUNT
from waybill.services.imports.stop_file import read_stop_file
from waybill.services.imports.tables import ImportOptions, Source

STOP_TIMES_HEADER = "trip_id,arrival_time,departure_time,stop_id,stop_sequence\n"


def read_feed(content, **options):
    return read_stop_file(content, ImportOptions(**options))


def get_stops(preview):
    return [(stop.name, stop.offset_min) for stop in preview.stops]


def rewrite_feed(rewrite_content=str, rewrite_name=str):
    return build_zip(
        {rewrite_name(name): rewrite_content(text) for name, text in GTFS_FILES.items()}
    )


def test_feed_lists_its_trips_and_waits_for_a_choice():
    preview = read_feed(build_feed())

    assert preview.stops == []
    assert preview.layout.available_sources == [
        Source("morning", "7 Coast Line", 3, destination="Harbour", departure_time="06:00"),
        Source("night", "9 Hill Line", 2, destination="Central", departure_time="23:30"),
    ]


SAVED_FORMS = {
    "clean": build_feed(),
    "zipped directory": rewrite_feed(rewrite_name=lambda name: f"feed/{name.upper()}"),
    "byte order mark": rewrite_feed(lambda text: text.encode("utf-8-sig")),
    "UTF-16": rewrite_feed(lambda text: text.encode("utf-16")),
    "semicolons": rewrite_feed(lambda text: text.replace(",", ";")),
    "empty rows and spaces": rewrite_feed(
        lambda text: "\r\n" + text.replace("\n", "\r\n\r\n").replace(",", " , ")
    ),
}


@pytest.mark.parametrize("content", SAVED_FORMS.values(), ids=SAVED_FORMS)
def test_trip_gives_its_stops_in_sequence_with_arrivals_after_the_first_departure(content):
    preview = read_feed(content, source_id="morning")

    assert get_stops(preview) == [("Central", 0), ("Airport", 25), ("Harbour", 71)]
    assert (preview.stops[1].lat, preview.stops[1].lon) == (22.65, 88.44)


def test_times_past_24_hours_continue_the_trip():
    preview = read_feed(build_feed(), source_id="night")

    assert get_stops(preview) == [("Harbour", 0), ("Central", 95)]


def test_only_trip_needs_no_choice():
    preview = read_feed(build_feed(trips="route_id,trip_id\nR2,night\n"))

    assert (preview.layout.source_id, len(preview.stops)) == ("night", 2)


def test_blank_time_and_unknown_stop_are_reported_by_position():
    stop_times = STOP_TIMES_HEADER + "night,6:00:00,6:00:00,A,0\nnight,,,B,5\nnight,7:00:00,,Z,9\n"

    preview = read_feed(build_feed(stop_times=stop_times), source_id="night")

    assert get_stops(preview) == [("Central", 0), ("Airport", None), ("", 60)]
    assert [(error.row, error.code) for error in preview.errors] == [
        (2, "missing_time"),
        (3, "missing_name"),
    ]


def test_search_reaches_a_trip_beyond_the_listed_ones():
    filler = "".join(f"R1,filler{number}\n" for number in range(MAX_LISTED_SOURCE_COUNT))
    content = build_feed(trips=f"route_id,trip_id\n{filler}R2,night\n")

    unfiltered = read_feed(content).layout
    filtered = read_feed(content, source_search="HILL").layout

    assert len(unfiltered.available_sources) == unfiltered.source_count - 1
    assert [source.id for source in filtered.available_sources] == ["night"]
