from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from waybill.api.schemas.bookings import BookingSchema, BookingValuesSchema
from waybill.api.schemas.common import PageQuerySchema, PageSchema, ResponseSchema
from waybill.api.schemas.fields import Choice, Text, UtcDateTime, Uuid
from waybill.api.schemas.routes import StopSchema
from waybill.models import TripStatus

CONFIRMED = "confirmed"
CANCELLED = "cancelled"
REQUIRED_TO_CONFIRM = ("trip_id", "passenger_name", "seat")


class MarketplaceTripQuerySchema(PageQuerySchema):
    start = UtcDateTime(data_key="from", load_default=None)
    end = UtcDateTime(data_key="to", load_default=None)


class MarketplaceTripSchema(ResponseSchema):
    id = fields.UUID(attribute="trip.id")
    route_name = fields.String(attribute="trip.route.name")
    depart_at = UtcDateTime(attribute="trip.depart_at")
    arrive_at = UtcDateTime(attribute="trip.arrive_at")
    status = Choice(TripStatus, attribute="trip.status")
    stops = fields.List(fields.Nested(StopSchema), attribute="trip.stops")
    bus_model = fields.String(attribute="trip.bus.model")
    seat_count = fields.Integer(attribute="trip.bus.seats")
    free_seats = fields.List(fields.Integer())
    remaining_capacity = fields.Integer()


class MarketplaceTripPageSchema(PageSchema):
    items = fields.List(fields.Nested(MarketplaceTripSchema))


class MarketplaceBookingPathSchema(Schema):
    external_reference = Text(required=True)


class MarketplaceBookingPutSchema(BookingValuesSchema):
    """The editor's fields, all optional, because a cancellation needs only `status`."""

    trip_id = Uuid()
    status = fields.String(validate=validate.OneOf([CONFIRMED, CANCELLED]), load_default=CONFIRMED)

    class Meta:
        exclude = ("external_reference",)

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.required = False

    @validates_schema
    def validate_required_fields(self, body: dict[str, Any], **_options: Any) -> None:
        missing_names = [name for name in REQUIRED_TO_CONFIRM if name not in body]
        if missing_names and body["status"] == CONFIRMED:
            raise ValidationError(
                {name: [f"Required unless status is {CANCELLED}."] for name in missing_names}
            )


class MarketplaceBookingSchema(BookingSchema):
    class Meta:
        exclude = ("validated_by", "validation_id")
