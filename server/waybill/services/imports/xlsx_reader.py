"""Reads one worksheet of a workbook."""

import io
from datetime import timedelta

from python_calamine import (
    CalamineSheet,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from waybill.services.imports.tables import (
    ImportOptions,
    Source,
    Table,
    choose_source_id,
    collect_rows,
)


def read_xlsx(content: bytes, options: ImportOptions) -> Table:
    with CalamineWorkbook.from_filelike(io.BytesIO(content)) as workbook:
        sheets = _load_visible_sheets(workbook)
    source_id = choose_source_id(list(sheets), options.source_id)
    rows = []
    if source_id is not None:
        rows = collect_rows(
            [_format_cell(value) for value in values]
            for values in sheets[source_id].iter_rows(preserve_errors=True)
        )
    return Table(
        format="xlsx",
        rows=rows,
        source_id=source_id,
        available_sources=[Source(name, name, sheet.height) for name, sheet in sheets.items()],
        source_count=len(sheets),
    )


def _load_visible_sheets(workbook: CalamineWorkbook) -> dict[str, CalamineSheet]:
    sheets = (
        workbook.get_sheet_by_name(metadata.name, load_merged_cells=False)
        for metadata in workbook.sheets_metadata
        if metadata.typ == SheetTypeEnum.WorkSheet and metadata.visible == SheetVisibleEnum.Visible
    )
    return {sheet.name: sheet for sheet in sheets if sheet.height > 0}


def _format_cell(value: object) -> str:
    """Return the text that a CSV export of the cell would hold."""
    if isinstance(value, float):
        return f"{value:.15g}"
    if isinstance(value, timedelta):
        minutes, seconds = divmod(round(value.total_seconds()), 60)
        return f"{minutes // 60}:{minutes % 60:02}:{seconds:02}"
    if isinstance(value, CellError):
        return value.value
    return str(value)
