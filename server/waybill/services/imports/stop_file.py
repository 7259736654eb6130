"""Reads the stops of a route from a file."""

from dataclasses import dataclass, field

from waybill.services.imports.file_reader import read_table
from waybill.services.imports.header_names import MINUTES_HEADER_NAMES, STOP_HEADER_NAMES
from waybill.services.imports.layout import Layout, Record, map_table, normalize_name
from waybill.services.imports.offsets import Offset, compute_offsets, detect_time_format
from waybill.services.imports.tables import ImportOptions
from waybill.services.imports.values import parse_coordinate, parse_number

TOTAL_LABELS = {"total", "totals", "grandtotal", "sum"}


@dataclass(frozen=True)
class ImportedStop:
    row: int
    name: str
    lat: float | None
    lon: float | None
    offset_min: int | None


@dataclass(frozen=True)
class StopError:
    """A fault in one row, which the user corrects in the route editor."""

    row: int
    code: str
    details: dict[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class StopPreview:
    layout: Layout
    missing_columns: list[str] = field(default_factory=list)
    time_format: str | None = None
    stops: list[ImportedStop] = field(default_factory=list)
    errors: list[StopError] = field(default_factory=list)


def read_stop_file(content: bytes, options: ImportOptions) -> StopPreview:
    """Return the file's stops, or none while the user has to choose a source or a column."""
    table = read_table(content, options)
    layout, records = map_table(table, STOP_HEADER_NAMES, options)
    if not table.rows:
        return StopPreview(layout)
    if layout.columns["name"] is None:
        return StopPreview(layout, missing_columns=["name"])

    records = _sort_records(records)
    times = [_get_time(record, is_first=index == 0) for index, record in enumerate(records)]
    time_format = None
    offsets = [Offset(0 if index == 0 else None) for index in range(len(records))]
    if any(times):
        header = layout.get_header("time")
        has_minutes_header = header in MINUTES_HEADER_NAMES or header.endswith(("min", "minutes"))
        time_format = options.time_format or detect_time_format(times, has_minutes_header)
        offsets = compute_offsets(times, time_format)

    preview = StopPreview(layout, time_format=time_format)
    for record, time, offset in zip(records, times, offsets, strict=True):
        stop = _build_stop(record, offset)
        preview.stops.append(stop)
        preview.errors.extend(_find_errors(record, stop))
        if offset.error_code:
            preview.errors.append(StopError(record.row, offset.error_code, {"value": time}))
    return preview


def _sort_records(records: list[Record]) -> list[Record]:
    """Order by the sequence column when every row has a number of its own in it."""
    by_sequence = {
        sequence: record
        for record in records
        if (sequence := parse_number(record.values["sequence"])) is not None
    }
    if len(by_sequence) < len(records):
        return records
    return [by_sequence[sequence] for sequence in sorted(by_sequence)]


def _get_time(record: Record, is_first: bool) -> str:
    """Offsets run from the departure at the first stop to the arrival at each later one."""
    arrival, departure = record.values["time"], record.values["departure_time"]
    if is_first and ":" in arrival:
        return departure or arrival
    return arrival or departure


def _build_stop(record: Record, offset: Offset) -> ImportedStop:
    lat = parse_coordinate(record.values["lat"], max_degrees=90)
    lon = parse_coordinate(record.values["lon"], max_degrees=180)
    if lat is None or lon is None:
        lat = lon = None
    return ImportedStop(record.row, record.values["name"], lat, lon, offset.minutes)


def _find_errors(record: Record, stop: ImportedStop) -> list[StopError]:
    errors = []
    if record.has_extra_cells:
        errors.append(StopError(record.row, "extra_cells"))
    if not stop.name:
        errors.append(StopError(record.row, "missing_name"))
    if normalize_name(stop.name) in TOTAL_LABELS:
        errors.append(StopError(record.row, "total_row"))
    coordinates = " / ".join(filter(None, [record.values["lat"], record.values["lon"]]))
    if coordinates and stop.lat is None:
        errors.append(StopError(record.row, "invalid_coordinates", {"value": coordinates}))
    return errors
