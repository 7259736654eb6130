"""Reads one trip of a GTFS feed as a table of stops."""

import csv
import io
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain
from pathlib import PurePosixPath
from typing import NamedTuple
from zipfile import ZipFile

from waybill.services.errors import RuleError
from waybill.services.imports.csv_reader import SAMPLE_LENGTH, detect_delimiter
from waybill.services.imports.decoding import decode_text
from waybill.services.imports.limits import MAX_LISTED_SOURCE_COUNT
from waybill.services.imports.tables import (
    ImportOptions,
    Row,
    Source,
    Table,
    check_table_size,
    choose_source_id,
    clean_cell,
)
from waybill.services.imports.values import parse_integer

HEADER = ("stop_name", "stop_lat", "stop_lon", "arrival_time", "departure_time")
UNKNOWN_STOP = ("", "", "")


class StopTime(NamedTuple):
    sequence: int
    stop_id: str
    arrival_time: str
    departure_time: str


@dataclass(frozen=True)
class Feed:
    archive: ZipFile
    encoding: str

    def iterate_records(
        self, file_name: str, required: list[str], optional: list[str]
    ) -> Iterator[list[str]]:
        """Stream the `required` and then the `optional` columns of each record of `file_name`."""
        with self.archive.open(_find_member(self.archive, file_name)) as member:
            lines = io.TextIOWrapper(member, self.encoding, errors="replace", newline="")
            header_line = next(filter(None, map(str.strip, lines)), "").lstrip("\ufeff")
            delimiter = detect_delimiter(header_line[:SAMPLE_LENGTH])
            reader = csv.reader(chain([header_line], lines), delimiter=delimiter)
            header = [clean_cell(cell).lower() for cell in next(reader)]
            for column in required:
                if column not in header:
                    raise _build_incomplete_error(file_name, column)
            # An absent optional column reads the padding that is appended to every record.
            indexes = [header.index(name) if name in header else -1 for name in required + optional]
            padding = [""] * len(header)
            for record in reader:
                record += padding
                if record[indexes[0]].strip():
                    yield [record[index].strip() for index in indexes]


def read_gtfs(archive: ZipFile, options: ImportOptions) -> Table:
    """List the feed's trips and read the chosen one, in one streaming pass over each file."""
    stops_content = archive.read(_find_member(archive, "stops.txt"))
    feed = Feed(archive, decode_text(stops_content, options.encoding).encoding)
    trip_names = _read_trip_names(feed)
    trip_id = choose_source_id(list(trip_names), options.source_id)
    listed_ids = _search_trips(trip_names, options.source_search)
    if trip_id is not None and trip_id not in listed_ids:
        listed_ids.append(trip_id)

    stop_times = _read_stop_times(feed, listed_ids)
    stops = _read_stops(feed, {time.stop_id for times in stop_times.values() for time in times})
    sources = [
        _build_source(listed_id, trip_names[listed_id], times, stops)
        for listed_id, times in stop_times.items()
    ]
    return Table(
        format="gtfs",
        rows=[] if trip_id is None else _build_rows(stop_times[trip_id], stops),
        encoding=feed.encoding,
        source_id=trip_id,
        available_sources=sorted(sources, key=lambda item: (item.name, item.departure_time or "")),
        source_count=len(trip_names),
    )


def _find_member(archive: ZipFile, file_name: str) -> str:
    """Find `file_name` in any letter case, also when a directory was zipped around the feed."""
    for member_name in sorted(archive.namelist(), key=len):
        if PurePosixPath(member_name).name.lower() == file_name:
            return member_name
    raise _build_incomplete_error(file_name, None)


def _build_incomplete_error(file_name: str, column: str | None) -> RuleError:
    return RuleError(
        "import_incomplete_feed",
        f"{file_name} has no column {column}" if column else f"zip has no {file_name}",
        field="file",
        details={"file_name": file_name, "column": column},
    )


def _read_trip_names(feed: Feed) -> dict[str, str]:
    routes = feed.iterate_records(
        "routes.txt", ["route_id"], ["route_short_name", "route_long_name"]
    )
    route_names = {route_id: clean_cell(" ".join(names)) for route_id, *names in routes}
    trips = feed.iterate_records("trips.txt", ["trip_id", "route_id"], [])
    return {trip_id: route_names.get(route_id) or route_id for trip_id, route_id in trips}


def _search_trips(trip_names: dict[str, str], search: str) -> list[str]:
    words = search.casefold().split()
    matching_ids = [
        trip_id
        for trip_id, name in trip_names.items()
        if all(word in f"{name} {trip_id}".casefold() for word in words)
    ]
    return matching_ids[:MAX_LISTED_SOURCE_COUNT]


def _read_stop_times(feed: Feed, trip_ids: list[str]) -> dict[str, list[StopTime]]:
    stop_times: dict[str, list[StopTime]] = {trip_id: [] for trip_id in trip_ids}
    records = feed.iterate_records(
        "stop_times.txt",
        ["trip_id", "stop_sequence", "stop_id"],
        ["arrival_time", "departure_time"],
    )
    for trip_id, sequence_text, stop_id, arrival_time, departure_time in records:
        times = stop_times.get(trip_id)
        if times is None:
            continue
        sequence = parse_integer(sequence_text)
        if sequence is None:
            raise _build_incomplete_error("stop_times.txt", "stop_sequence")
        times.append(StopTime(sequence, stop_id, arrival_time, departure_time))
        check_table_size(len(times), len(HEADER))
    return {trip_id: sorted(times) for trip_id, times in stop_times.items()}


def _read_stops(feed: Feed, stop_ids: set[str]) -> dict[str, tuple[str, ...]]:
    records = feed.iterate_records("stops.txt", ["stop_id", "stop_name"], ["stop_lat", "stop_lon"])
    return {
        stop_id: tuple(map(clean_cell, values))
        for stop_id, *values in records
        if stop_id in stop_ids
    }


def _build_source(
    trip_id: str, name: str, times: list[StopTime], stops: dict[str, tuple[str, ...]]
) -> Source:
    if not times:
        return Source(trip_id, name, row_count=0)
    departure_time = clean_cell(times[0].departure_time or times[0].arrival_time)
    return Source(
        trip_id,
        name,
        row_count=len(times),
        destination=stops.get(times[-1].stop_id, UNKNOWN_STOP)[0] or None,
        departure_time=departure_time.zfill(8)[:5] if departure_time else None,
    )


def _build_rows(times: list[StopTime], stops: dict[str, tuple[str, ...]]) -> list[Row]:
    """Return a header row numbered 0, then one row a stop, numbered by its position in the trip."""
    rows = [Row(0, HEADER)]
    for number, time in enumerate(times, start=1):
        stop = stops.get(time.stop_id, UNKNOWN_STOP)
        rows.append(
            Row(number, (*stop, clean_cell(time.arrival_time), clean_cell(time.departure_time)))
        )
    return rows
