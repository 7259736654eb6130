"""Previews the stops in a file. The route editor saves them."""

from waybill.models.route import MAX_STOP_COUNT
from waybill.services.access import Actor, require_staff
from waybill.services.errors import RuleError
from waybill.services.imports.child_process import run_reader
from waybill.services.imports.stop_file import StopPreview, read_stop_file
from waybill.services.imports.tables import ImportOptions
from waybill.services.transaction import release_connection


def preview_stop_import(actor: Actor, content: bytes, options: ImportOptions) -> StopPreview:
    require_staff(actor)
    release_connection()
    preview = run_reader(read_stop_file, content, options)
    if len(preview.stops) > MAX_STOP_COUNT:
        raise RuleError(
            "import_too_many_stops",
            f"file has {len(preview.stops)} stops; the limit is {MAX_STOP_COUNT}",
            field="file",
            details={"count": len(preview.stops), "limit": MAX_STOP_COUNT},
        )
    return preview
