from typing import Any

from marshmallow import Schema, ValidationError, fields, validates_schema

from waybill.api.schemas.common import PageQuerySchema, PageSchema, ResponseSchema
from waybill.api.schemas.fields import Choice, Integer, Text, UtcDateTime, Uuid
from waybill.api.schemas.notifications import UnreadCountSchema
from waybill.models import ConversationKind, Role, TripStatus

MAX_MESSAGE_LENGTH = 2000


class MessageSchema(ResponseSchema):
    id = Uuid()
    conversation_id = fields.String()
    sequence = fields.Integer()
    author_id = Uuid()
    author_name = fields.String()
    text = fields.String(allow_none=True)
    photo_url = fields.String(allow_none=True)
    at = UtcDateTime()


class MessagePageSchema(PageSchema):
    items = fields.List(fields.Nested(MessageSchema))


class MessageQuerySchema(PageQuerySchema):
    after = Integer(strict=False, load_default=None)


class MessageCreateSchema(Schema):
    message_id = Uuid(data_key="id", load_default=None)
    text = Text(MAX_MESSAGE_LENGTH, min_length=0, load_default=None)
    photo_url = Text(load_default=None)
    at = UtcDateTime(load_default=None)

    @validates_schema
    def validate_content(self, values: dict[str, Any], **_: Any) -> None:
        if not values["text"] and not values["photo_url"]:
            raise ValidationError("text or photo_url is required.", "text")


class SocketMessageSchema(MessageCreateSchema):
    conversation_id = Text(required=True)


class ConversationTripSchema(ResponseSchema):
    id = Uuid()
    route_name = fields.String(attribute="route.name")
    depart_at = UtcDateTime()
    status = Choice(TripStatus)
    captain_name = fields.String(attribute="captain.name", allow_none=True, dump_default=None)


class ConversationAccountSchema(ResponseSchema):
    id = Uuid()
    name = fields.String()
    role = Choice(Role)


class ConversationSchema(UnreadCountSchema):
    id = fields.String()
    kind = Choice(ConversationKind)
    company_id = Uuid(allow_none=True)
    company_name = fields.String(allow_none=True)
    trip = fields.Nested(ConversationTripSchema, allow_none=True)
    account = fields.Nested(ConversationAccountSchema, allow_none=True)
    last_message = fields.Nested(MessageSchema, allow_none=True)


class ConversationPageSchema(PageSchema, UnreadCountSchema):
    items = fields.List(fields.Nested(ConversationSchema))


class ConversationQuerySchema(PageQuerySchema):
    kind = Choice(ConversationKind, load_default=None)


class ReadMarkerSchema(Schema):
    sequence = Integer(required=True)
