"""Finds a table's header, its first data row and the column of each field."""

import re
import unicodedata
from dataclasses import dataclass

from waybill.services.imports.tables import ImportOptions, Row, Source, Table
from waybill.services.imports.values import parse_clock_seconds, parse_number

LEADING_ROW_COUNT = 30
SAMPLE_COUNT = 3
PARENTHESIZED_TEXT = re.compile(r"\(.*?\)|\[.*?\]")

# The header names of each field, normalized, with the preferred name first.
HeaderNames = dict[str, list[str]]


@dataclass(frozen=True)
class Column:
    index: int
    header: str | None
    samples: list[str]


@dataclass(frozen=True)
class Layout:
    """How the file was read, and what the user can choose instead."""

    format: str
    encoding: str | None
    source_id: str | None
    available_sources: list[Source]
    source_count: int
    first_row: int | None
    leading_rows: list[Row]
    columns: dict[str, int | None]
    available_columns: list[Column]

    def get_header(self, field_name: str) -> str:
        """Return the normalized header of the column that holds `field_name`."""
        for column in self.available_columns:
            if column.index == self.columns[field_name]:
                return normalize_name(column.header or "")
        return ""


@dataclass(frozen=True)
class Record:
    """The cells of a data row by field name; a field without a column is an empty string."""

    row: int
    values: dict[str, str]
    has_extra_cells: bool


def normalize_name(text: str) -> str:
    """Reduce `text` to its letters and digits, without case or Latin accents."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in decomposed if character.isalnum())


def map_table(
    table: Table, header_names: HeaderNames, options: ImportOptions
) -> tuple[Layout, list[Record]]:
    is_gtfs = table.format == "gtfs"
    header, rows = _split_rows(table.rows, header_names, None if is_gtfs else options.first_row)
    columns = _match_columns(header, header_names) | ({} if is_gtfs else options.columns)
    layout = Layout(
        format=table.format,
        encoding=table.encoding,
        source_id=table.source_id,
        available_sources=table.available_sources,
        source_count=table.source_count,
        first_row=rows[0].number if rows else None,
        leading_rows=[Row(row.number, row.cells[:8]) for row in table.rows[:LEADING_ROW_COUNT]],
        columns=columns,
        available_columns=_describe_columns(header, rows),
    )
    # In delimited text, a row wider than the header has an unquoted delimiter inside a value.
    max_width = len(header.cells) if header and table.format == "csv" else None
    records = [
        Record(
            row=row.number,
            values={name: row.get_cell(index) for name, index in columns.items()},
            has_extra_cells=max_width is not None and len(row.cells) > max_width,
        )
        for row in rows
    ]
    return layout, [record for record in records if any(record.values.values())]


def _split_rows(
    rows: list[Row], header_names: HeaderNames, first_row: int | None
) -> tuple[Row | None, list[Row]]:
    """Return the header, if the table has one, and the data rows without repeats of it."""
    if first_row is None:
        first_row = _detect_first_row(rows[:LEADING_ROW_COUNT], header_names)
    preceding_rows = [row for row in rows if row.number < first_row][-LEADING_ROW_COUNT:]
    data_rows = rows[sum(row.number < first_row for row in rows) :]
    header = _find_known_header(preceding_rows, header_names)
    if header is None and preceding_rows and data_rows:
        is_as_full_as_data = preceding_rows[-1].count_values() >= data_rows[0].count_values()
        header = preceding_rows[-1] if is_as_full_as_data else None
    return header, [row for row in data_rows if header is None or row.cells != header.cells]


def _detect_first_row(rows: list[Row], header_names: HeaderNames) -> int:
    """Data starts below a known header, or else at the first row with a number or a time."""
    header = _find_known_header(rows, header_names)
    if header is not None:
        return header.number + 1
    return next((row.number for row in rows if row.count_values() > 1 and _has_number(row)), 0)


def _has_number(row: Row) -> bool:
    return any(
        parse_number(cell) is not None or parse_clock_seconds(cell) is not None
        for cell in row.cells
    )


def _find_known_header(rows: list[Row], header_names: HeaderNames) -> Row | None:
    """Return the row that names the most fields.

    One name is not enough beside a number: that is a stop called "Station" and its time.
    """
    best_row, best_count = None, 0
    for row in rows:
        count = sum(index is not None for index in _match_columns(row, header_names).values())
        if count > best_count and (count > 1 or not _has_number(row)):
            best_row, best_count = row, count
    return best_row


def _match_columns(header: Row | None, header_names: HeaderNames) -> dict[str, int | None]:
    cells = header.cells if header else ()
    names = [normalize_name(PARENTHESIZED_TEXT.sub("", cell)) for cell in cells]
    return {
        field_name: next((names.index(name) for name in known_names if name in names), None)
        for field_name, known_names in header_names.items()
    }


def _describe_columns(header: Row | None, rows: list[Row]) -> list[Column]:
    width = max((len(row.cells) for row in [*rows, header] if row), default=0)
    columns = []
    for index in range(width):
        samples = [cell for row in rows if (cell := row.get_cell(index))][:SAMPLE_COUNT]
        name = header.get_cell(index) if header else ""
        if name or samples:
            columns.append(Column(index, name or None, samples))
    return columns
