"""The table that every file format is read into."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field

from waybill.services.errors import RuleError
from waybill.services.imports.limits import MAX_CELL_LENGTH, MAX_COLUMN_COUNT, MAX_ROW_COUNT

# Control characters, the byte order mark, zero-width spaces and direction marks. The zero-width
# joiners (U+200C, U+200D) stay, because Persian and Indic names are spelled with them.
INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\ufeff]")


@dataclass(frozen=True)
class ImportOptions:
    """The user's choices in the preview. Whatever is None or absent is detected."""

    source_id: str | None = None
    source_search: str = ""
    encoding: str | None = None
    first_row: int | None = None
    time_format: str | None = None
    columns: dict[str, int | None] = field(default_factory=dict)


@dataclass(frozen=True)
class Source:
    """One table of a file that holds several: a worksheet or a GTFS trip."""

    id: str
    name: str
    row_count: int
    destination: str | None = None
    departure_time: str | None = None


@dataclass(frozen=True)
class Row:
    """A non-empty row. `number` is its one-based position in the file."""

    number: int
    cells: tuple[str, ...]

    def get_cell(self, index: int | None) -> str:
        return self.cells[index] if index is not None and index < len(self.cells) else ""

    def count_values(self) -> int:
        return sum(1 for cell in self.cells if cell)


@dataclass(frozen=True)
class Table:
    """The rows of the chosen source; none while the user still has to choose a source."""

    format: str
    rows: list[Row]
    encoding: str | None = None
    source_id: str | None = None
    available_sources: list[Source] = field(default_factory=list)
    source_count: int = 0


def clean_cell(text: str) -> str:
    """Drop invisible characters and stray whitespace, and cut `text` to MAX_CELL_LENGTH."""
    words = INVISIBLE_CHARACTERS.sub("", text).split()
    return unicodedata.normalize("NFC", " ".join(words)[:MAX_CELL_LENGTH])


def collect_rows(records: Iterable[Sequence[str]]) -> list[Row]:
    """Clean and number `records`, leaving out empty rows and trailing empty cells."""
    rows: list[Row] = []
    for number, record in enumerate(records, start=1):
        if not any(record):
            continue
        cells = [clean_cell(cell) for cell in record]
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            rows.append(Row(number, tuple(cells)))
        check_table_size(len(rows), len(cells))
    if not rows:
        raise RuleError("import_empty", "file has no rows", field="file")
    return rows


def check_table_size(row_count: int, column_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise RuleError(
            "import_too_many_rows",
            f"table has more than {MAX_ROW_COUNT} rows",
            field="file",
            details={"limit": MAX_ROW_COUNT},
        )
    if column_count > MAX_COLUMN_COUNT:
        raise RuleError(
            "import_too_many_columns",
            f"table has more than {MAX_COLUMN_COUNT} columns",
            field="file",
            details={"limit": MAX_COLUMN_COUNT},
        )


def choose_source_id(source_ids: Sequence[str], requested_id: str | None) -> str | None:
    """Return `requested_id`, or the only source, or None when the user has to choose."""
    if not source_ids:
        raise RuleError("import_empty", "file has no rows", field="file")
    if requested_id is None:
        return source_ids[0] if len(source_ids) == 1 else None
    if requested_id not in source_ids:
        raise RuleError(
            "import_unknown_source",
            f"file has no sheet or trip {requested_id!r}",
            field="source_id",
        )
    return requested_id
