from collections.abc import Mapping
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from waybill.api.schemas.common import PageQuerySchema, PageSchema, ResponseSchema
from waybill.api.schemas.fields import Boolean, BoundedList, Choice, Text, UtcDateTime, Uuid
from waybill.models import NotificationKind

MAX_INSTRUCTION_LENGTH = 500
MAX_MARKED_ID_COUNT = 1000


def require_exactly_one(values: Mapping[str, Any], *names: str) -> None:
    if sum(values[name] is not None for name in names) != 1:
        raise ValidationError(f"Exactly one of {', '.join(names)} is required.", names[0])


class NotificationTripSchema(ResponseSchema):
    route_name = fields.String()
    depart_at = UtcDateTime()


class NotificationSchema(ResponseSchema):
    id = Uuid()
    account_id = Uuid()
    kind = Choice(NotificationKind)
    trip_id = Uuid(allow_none=True)
    trip = fields.Nested(NotificationTripSchema, allow_none=True)
    title = fields.String()
    body = fields.String()
    data = fields.Dict()
    read = fields.Boolean()
    at = UtcDateTime()


class UnreadCountSchema(ResponseSchema):
    unread_count = fields.Integer()


class NotificationPageSchema(PageSchema, UnreadCountSchema):
    items = fields.List(fields.Nested(NotificationSchema))


class NotificationSelectionSchema(Schema):
    ids = BoundedList(Uuid(), 0, MAX_MARKED_ID_COUNT, load_default=None)
    trip_id = Uuid(load_default=None)
    all = Boolean(validate=validate.OneOf([True]), load_default=None)

    @validates_schema
    def validate_selection(self, values: dict[str, Any], **_: Any) -> None:
        require_exactly_one(values, "ids", "trip_id", "all")


class NoticeSchema(ResponseSchema):
    id = Uuid()
    kind = Choice(NotificationKind)
    trip_id = Uuid(allow_none=True)
    data = fields.Dict()
    at = UtcDateTime()
    recipient_name = fields.String(attribute="account.name")
    read_at = UtcDateTime(allow_none=True)


class NoticePageSchema(PageSchema):
    items = fields.List(fields.Nested(NoticeSchema))


class NoticeTargetSchema(Schema):
    trip_id = Uuid(load_default=None)
    captain_id = Uuid(load_default=None)

    @validates_schema
    def validate_target(self, values: dict[str, Any], **_: Any) -> None:
        require_exactly_one(values, "trip_id", "captain_id")


class NoticeQuerySchema(NoticeTargetSchema, PageQuerySchema):
    pass


class InstructionCreateSchema(NoticeTargetSchema):
    instruction_id = Uuid(data_key="id", load_default=None)
    text = Text(MAX_INSTRUCTION_LENGTH, required=True)
