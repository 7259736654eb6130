from typing import Any

from marshmallow import Schema, ValidationError, fields, post_load, validates_schema

from waybill.api.schemas.common import PageSchema, ResponseSchema
from waybill.api.schemas.fields import BoundedList, Integer, Number, Text, Uuid
from waybill.models.route import MAX_STOP_COUNT, MIN_STOP_COUNT
from waybill.services.fleet.route_stops import StopInput

MAX_OFFSET_MINUTES = 7 * 24 * 60


class StopSchema(ResponseSchema):
    id = fields.UUID()
    seq = fields.Integer()
    name = fields.String()
    lat = fields.Float(allow_none=True)
    lon = fields.Float(allow_none=True)
    offset_min = fields.Integer()


class RouteSchema(ResponseSchema):
    id = fields.UUID()
    company_id = fields.UUID()
    name = fields.String()
    stops = fields.List(fields.Nested(StopSchema))


class RoutePageSchema(PageSchema):
    items = fields.List(fields.Nested(RouteSchema))


class StopInputSchema(Schema):
    id = Uuid(load_default=None, metadata={"description": "The current stop that this one keeps"})
    name = Text(required=True)
    lat = Number(-90, 90, load_default=None)
    lon = Number(-180, 180, load_default=None)
    offset_min = Integer(0, MAX_OFFSET_MINUTES, required=True)

    @validates_schema
    def validate_coordinates(self, stop: dict[str, Any], **_options: Any) -> None:
        if (stop["lat"] is None) != (stop["lon"] is None):
            missing_field = "lat" if stop["lat"] is None else "lon"
            raise ValidationError("lat and lon must be given together.", missing_field)

    @post_load
    def create_stop_input(self, stop: dict[str, Any], **_options: Any) -> StopInput:
        return StopInput(**stop)


class RouteUpdateSchema(Schema):
    name = Text()
    stops = BoundedList(fields.Nested(StopInputSchema), MIN_STOP_COUNT, MAX_STOP_COUNT)


class RouteCreateSchema(Schema):
    id = Uuid(load_default=None)
    company_id = Uuid(load_default=None)
    name = Text(required=True)
    stops = BoundedList(
        fields.Nested(StopInputSchema), MIN_STOP_COUNT, MAX_STOP_COUNT, required=True
    )
