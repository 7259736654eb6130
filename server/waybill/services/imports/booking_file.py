"""Reads the rows of a booking file."""

from dataclasses import dataclass

from waybill.services.errors import RuleError
from waybill.services.imports.file_reader import read_table
from waybill.services.imports.header_names import BOOKING_HEADER_NAMES
from waybill.services.imports.layout import Layout, Record, map_table
from waybill.services.imports.tables import ImportOptions


@dataclass(frozen=True)
class BookingFile:
    layout: Layout
    missing_columns: list[str]
    records: list[Record]


def read_booking_file(content: bytes, options: ImportOptions) -> BookingFile:
    """Return the file's rows, or none while the user has to choose a sheet or a column."""
    table = read_table(content, options)
    if table.format == "gtfs":
        raise RuleError("import_not_a_table", "a GTFS feed holds no bookings", field="file")
    layout, records = map_table(table, BOOKING_HEADER_NAMES, options)
    if table.rows and layout.columns["external_reference"] is None:
        return BookingFile(layout, ["external_reference"], [])
    return BookingFile(layout, [], records)
