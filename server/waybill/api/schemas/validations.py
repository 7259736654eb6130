import re
from typing import Any

from marshmallow import Schema, fields, post_load

from waybill.api.schemas.bookings import BookingSchema
from waybill.api.schemas.common import ErrorSchema, PageSchema, ResponseSchema
from waybill.api.schemas.fields import Boolean, BoundedList, Choice, UtcDateTime, Uuid
from waybill.models import ConflictReason, ValidationResult
from waybill.services.scans.recording import Scan

MAX_BATCH_SIZE = 500
MAX_STORED_VALUE_LENGTH = 256
UNSTORABLE_CHARACTERS = re.compile("[\0\ud800-\udfff]")


class ScannedText(fields.String):
    """Whatever a camera read. Text that cannot be stored is altered, and then matches no ticket."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs).strip()
        if len(text) > MAX_STORED_VALUE_LENGTH:
            text = text[: MAX_STORED_VALUE_LENGTH - 1] + "\N{HORIZONTAL ELLIPSIS}"
        return UNSTORABLE_CHARACTERS.sub("\N{REPLACEMENT CHARACTER}", text)


class ValidationCreateSchema(Schema):
    id = Uuid(required=True)
    scanned_value = ScannedText(required=True)
    at = UtcDateTime(allow_none=True, metadata={"description": "By the corrected device clock"})
    device_at = UtcDateTime(allow_none=True, metadata={"description": "By the uncorrected clock"})
    is_offline = Boolean()
    device_result = Choice(
        ValidationResult,
        allow_none=True,
        metadata={"description": "The result that the device showed; read only with is_offline"},
    )

    @post_load
    def create_scan(self, body: dict[str, Any], **_options: Any) -> Scan:
        return Scan(**body)


class ValidationBatchCreateSchema(Schema):
    items = BoundedList(fields.Nested(ValidationCreateSchema), 1, MAX_BATCH_SIZE, required=True)


class ValidationOutcomeSchema(ResponseSchema):
    id = fields.UUID()
    result = Choice(ValidationResult)
    booking = fields.Nested(BookingSchema, allow_none=True)
    first_scanned_at = UtcDateTime(allow_none=True)
    booking_trip_depart_at = UtcDateTime(allow_none=True)
    is_undone = fields.Boolean()
    conflict_reason = Choice(ConflictReason, allow_none=True)
    trip_revision = fields.Integer()


class ValidationBatchItemSchema(ResponseSchema):
    id = fields.UUID()
    outcome = fields.Nested(ValidationOutcomeSchema, allow_none=True)
    error = fields.Nested(ErrorSchema, allow_none=True)


class ValidationBatchSchema(ResponseSchema):
    items = fields.List(fields.Nested(ValidationBatchItemSchema))


class ValidatedBookingSchema(ResponseSchema):
    id = fields.UUID()
    passenger_name = fields.String()
    seat = fields.Integer()
    booking_code = fields.String()


class ValidationSchema(ResponseSchema):
    id = fields.UUID()
    scanned_value = fields.String()
    result = Choice(ValidationResult)
    device_result = Choice(ValidationResult, allow_none=True)
    is_offline = fields.Boolean()
    at = UtcDateTime()
    by_name = fields.String(attribute="by_account.name")
    undone_at = UtcDateTime(allow_none=True)
    undone_by_name = fields.String(
        attribute="undone_by_account.name", dump_default=None, allow_none=True
    )
    conflict_reason = Choice(ConflictReason, allow_none=True)
    booking = fields.Nested(ValidatedBookingSchema, allow_none=True)


class ValidationPageSchema(PageSchema):
    items = fields.List(fields.Nested(ValidationSchema))


class ActionSchema(Schema):
    id = Uuid(load_default=None, metadata={"description": "Makes a replay have no second effect"})
    at = UtcDateTime(load_default=None)


class CorrectionSchema(ResponseSchema):
    booking = fields.Nested(BookingSchema, allow_none=True)
    trip_revision = fields.Integer()
