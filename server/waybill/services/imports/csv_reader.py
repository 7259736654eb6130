"""Reads delimited text."""

import csv
import io
import re
from collections.abc import Iterator
from itertools import chain

from waybill.services.errors import RuleError
from waybill.services.imports.decoding import decode_text
from waybill.services.imports.tables import ImportOptions, Table, collect_rows

# The comma is last, so that it loses a tie: it also occurs in names and in decimal numbers.
DELIMITERS = "\t;|,"
SAMPLE_LENGTH = 64 * 1024
CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1f]")
MAX_CONTROL_SHARE = 0.05
# How PDF, XML, HTML, JSON, RTF, PNG, JPEG, GIF, HEIC and gzip files begin.
OTHER_FORMAT_SIGNATURE = re.compile(
    rb"""\s*(%PDF|<[?!a-zA-Z]|\{\s*["\\]|\[\s*[\[{"])|\x89PNG|\xff\xd8\xff|GIF8|....ftyp|\x1f\x8b"""
)


def read_csv(content: bytes, options: ImportOptions) -> Table:
    if OTHER_FORMAT_SIGNATURE.match(content):
        raise RuleError("import_not_a_table", "file is a document or an image", field="file")
    text, encoding = decode_text(content, options.encoding)
    sample = text[:SAMPLE_LENGTH]
    if len(CONTROL_CHARACTER.findall(sample)) > MAX_CONTROL_SHARE * len(sample):
        raise RuleError("import_not_a_table", "file holds binary data", field="file")
    records = _parse_records(text, detect_delimiter(sample))
    return Table(format="csv", rows=collect_rows(records), encoding=encoding)


def detect_delimiter(sample: str) -> str:
    """Return the delimiter that splits the most rows of `sample`.

    `csv.Sniffer` expects the same cell count in every row, which title rows break.
    """

    def count_split_rows(delimiter: str) -> int:
        reader = csv.reader(
            io.StringIO(sample, newline=""), delimiter=delimiter, skipinitialspace=True
        )
        return sum(1 for record in reader if len(record) > 1)

    return max(DELIMITERS, key=count_split_rows)


def _parse_records(text: str, delimiter: str) -> Iterator[list[str]]:
    # The appended empty line parses as an empty record unless an unclosed quote consumes it.
    # Strict mode would notice that too, but it also rejects a space after a closing quote.
    lines = chain(io.StringIO(text, newline=""), ["\n"])
    record: list[str] = []
    row_number = 0
    try:
        for record in csv.reader(lines, delimiter=delimiter, skipinitialspace=True):
            row_number += 1
            yield record
    except csv.Error as error:
        raise _build_quote_error(row_number + 1) from error
    if record:
        raise _build_quote_error(row_number)


def _build_quote_error(row_number: int) -> RuleError:
    return RuleError(
        "import_unclosed_quote",
        f"row {row_number} has an unclosed quote or an oversized cell",
        field="file",
        details={"row": row_number},
    )
