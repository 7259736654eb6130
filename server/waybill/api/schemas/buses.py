from marshmallow import Schema, fields

from waybill.api.schemas.common import PageSchema, ResponseSchema
from waybill.api.schemas.fields import Integer, Text, UpperCaseText, Uuid
from waybill.models.bus import MAX_SEAT_COUNT

MAX_PLATE_LENGTH = 20


class BusSchema(ResponseSchema):
    id = fields.UUID()
    company_id = fields.UUID()
    plate = fields.String()
    model = fields.String()
    seats = fields.Integer()


class BusPageSchema(PageSchema):
    items = fields.List(fields.Nested(BusSchema))


class BusUpdateSchema(Schema):
    plate = UpperCaseText(MAX_PLATE_LENGTH, required=True)
    model = Text(required=True)
    seats = Integer(1, MAX_SEAT_COUNT, required=True)


class BusCreateSchema(BusUpdateSchema):
    id = Uuid(load_default=None)
    company_id = Uuid(load_default=None)
