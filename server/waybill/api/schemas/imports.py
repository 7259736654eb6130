from typing import Any

from flask_smorest.fields import Upload
from marshmallow import Schema, fields, post_load, validate

from waybill.api.schemas.common import ResponseSchema
from waybill.api.schemas.fields import Choice, Integer, Text
from waybill.services.imports.booking_import_plan import ImportAction
from waybill.services.imports.decoding import ENCODINGS
from waybill.services.imports.header_names import BOOKING_HEADER_NAMES, STOP_HEADER_NAMES
from waybill.services.imports.layout import HeaderNames
from waybill.services.imports.limits import MAX_CELL_LENGTH, MAX_COLUMN_COUNT
from waybill.services.imports.offsets import TIME_FORMATS
from waybill.services.imports.tables import ImportOptions

NO_COLUMN = -1
COLUMN_SUFFIX = "_column"


class SourceId(Text):
    trims_whitespace = False  # A sheet's name can end in a space.


class ImportFileSchema(Schema):
    file = Upload(required=True)


class ImportFormSchema(Schema):
    """The choices of the preview. Loads as `{options: ImportOptions}`, plus any `digest`."""

    source_id = SourceId(MAX_CELL_LENGTH, metadata={"description": "A GTFS trip id or sheet name"})
    encoding = fields.String(validate=validate.OneOf(ENCODINGS))
    first_row = Integer(1, strict=False, metadata={"description": "The first row of data"})

    @post_load
    def build_options(self, form: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        arguments = {"digest": form.pop("digest")} if "digest" in form else {}
        columns = {}
        for name in [name for name in form if name.endswith(COLUMN_SUFFIX)]:
            index = form.pop(name)
            columns[name.removesuffix(COLUMN_SUFFIX)] = None if index == NO_COLUMN else index
        return {**arguments, "options": ImportOptions(**form, columns=columns)}


def _build_column_fields(header_names: HeaderNames) -> dict[str, fields.Field[Any]]:
    metadata = {"description": f"A zero-based column index, or {NO_COLUMN} for none"}
    return {
        name + COLUMN_SUFFIX: Integer(NO_COLUMN, MAX_COLUMN_COUNT, strict=False, metadata=metadata)
        for name in header_names
    }


class StopImportFormSchema(ImportFormSchema):
    source_search = Text(min_length=0, metadata={"description": "Narrows the listed GTFS trips"})
    time_format = fields.String(validate=validate.OneOf(TIME_FORMATS))

    class Meta:
        include = _build_column_fields(STOP_HEADER_NAMES)


class BookingImportPreviewFormSchema(ImportFormSchema):
    class Meta:
        include = _build_column_fields(BOOKING_HEADER_NAMES)


class BookingImportFormSchema(BookingImportPreviewFormSchema):
    digest = Text(metadata={"description": "Refuses the import unless it matches this preview"})


class ImportSourceSchema(ResponseSchema):
    id = fields.String()
    name = fields.String()
    row_count = fields.Integer()
    destination = fields.String(allow_none=True)
    departure_time = fields.String(allow_none=True)


class ImportColumnSchema(ResponseSchema):
    index = fields.Integer()
    header = fields.String(allow_none=True)
    samples = fields.List(fields.String())


class ImportTableRowSchema(ResponseSchema):
    number = fields.Integer()
    cells = fields.List(fields.String())


class ImportLayoutSchema(ResponseSchema):
    """How the file was read, and what the user can choose instead."""

    format = fields.String(
        attribute="layout.format", validate=validate.OneOf(["csv", "xlsx", "gtfs"])
    )
    encoding = fields.String(attribute="layout.encoding", allow_none=True)
    available_encodings = fields.List(fields.String(), dump_default=ENCODINGS)
    source_id = fields.String(attribute="layout.source_id", allow_none=True)
    source_count = fields.Integer(attribute="layout.source_count")
    available_sources = fields.List(
        fields.Nested(ImportSourceSchema), attribute="layout.available_sources"
    )
    first_row = fields.Integer(attribute="layout.first_row", allow_none=True)
    leading_rows = fields.List(fields.Nested(ImportTableRowSchema), attribute="layout.leading_rows")
    columns = fields.Dict(
        fields.String(), fields.Integer(allow_none=True), attribute="layout.columns"
    )
    available_columns = fields.List(
        fields.Nested(ImportColumnSchema), attribute="layout.available_columns"
    )
    missing_columns = fields.List(fields.String())


class ImportedStopSchema(ResponseSchema):
    row = fields.Integer()
    name = fields.String()
    lat = fields.Float(allow_none=True)
    lon = fields.Float(allow_none=True)
    offset_min = fields.Integer(allow_none=True)


class ImportRowErrorSchema(ResponseSchema):
    code = fields.String()
    details = fields.Dict(allow_none=True)


class ImportedStopErrorSchema(ImportRowErrorSchema):
    row = fields.Integer()


class StopImportPreviewSchema(ImportLayoutSchema):
    time_format = fields.String(allow_none=True)
    stops = fields.List(fields.Nested(ImportedStopSchema))
    errors = fields.List(fields.Nested(ImportedStopErrorSchema))


class BookingFieldChangeSchema(ResponseSchema):
    field = fields.String()
    previous_value = fields.String(allow_none=True)
    value = fields.String()


class BookingImportRowSchema(ResponseSchema):
    row = fields.Integer()
    action = Choice(ImportAction)
    external_reference = fields.String()
    passenger_name = fields.String(allow_none=True)
    seat = fields.Integer(allow_none=True)
    ticket_count = fields.Integer(allow_none=True)
    board_stop = fields.String(allow_none=True)
    alight_stop = fields.String(allow_none=True)
    changes = fields.List(fields.Nested(BookingFieldChangeSchema))
    error = fields.Nested(ImportRowErrorSchema, allow_none=True)


class BookingImportResultSchema(ResponseSchema):
    rows = fields.List(fields.Nested(BookingImportRowSchema))


class BookingImportPreviewSchema(ImportLayoutSchema, BookingImportResultSchema):
    digest = fields.String()
