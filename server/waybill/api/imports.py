from typing import Any
from uuid import UUID

from werkzeug.datastructures import FileStorage

from waybill.api.blueprint import Blueprint, authenticate, limit_body
from waybill.api.schemas.imports import (
    BookingImportFormSchema,
    BookingImportPreviewFormSchema,
    BookingImportPreviewSchema,
    BookingImportResultSchema,
    ImportFileSchema,
    StopImportFormSchema,
    StopImportPreviewSchema,
)
from waybill.services.access import Actor
from waybill.services.imports import booking_import, stop_import
from waybill.services.imports.limits import MAX_FILE_BYTES
from waybill.services.imports.stop_file import StopPreview

blueprint = Blueprint("imports", __name__)


@blueprint.post("/routes/import-preview")
@authenticate
@limit_body(MAX_FILE_BYTES)
@blueprint.arguments(ImportFileSchema, location="files")
@blueprint.arguments(StopImportFormSchema, location="form")
@blueprint.response(200, StopImportPreviewSchema)
def preview_stop_import(
    actor: Actor, files: dict[str, FileStorage], form: dict[str, Any]
) -> StopPreview:
    """Read stops from a CSV, XLSX or GTFS zip file. Saves nothing."""
    return stop_import.preview_stop_import(actor, files["file"].read(), **form)


@blueprint.post("/trips/<uuid:trip_id>/bookings/import-preview")
@authenticate
@limit_body(MAX_FILE_BYTES)
@blueprint.arguments(ImportFileSchema, location="files")
@blueprint.arguments(BookingImportPreviewFormSchema, location="form")
@blueprint.response(200, BookingImportPreviewSchema)
def preview_booking_import(
    actor: Actor, files: dict[str, FileStorage], form: dict[str, Any], trip_id: UUID
) -> booking_import.BookingImport:
    """Show what importing a CSV or XLSX file would do to the trip's bookings. Saves nothing."""
    return booking_import.preview_booking_import(actor, trip_id, files["file"].read(), **form)


@blueprint.post("/trips/<uuid:trip_id>/bookings/import")
@authenticate
@limit_body(MAX_FILE_BYTES)
@blueprint.arguments(ImportFileSchema, location="files")
@blueprint.arguments(BookingImportFormSchema, location="form")
@blueprint.response(200, BookingImportResultSchema)
def import_bookings(
    actor: Actor, files: dict[str, FileStorage], form: dict[str, Any], trip_id: UUID
) -> booking_import.BookingImport:
    """Apply every row of a CSV or XLSX file to the trip, or none if a row is refused."""
    return booking_import.import_bookings(actor, trip_id, files["file"].read(), **form)
