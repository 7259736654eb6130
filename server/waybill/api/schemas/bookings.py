from marshmallow import Schema, fields, validate

from waybill.api.schemas.common import CompanySearchQuerySchema, PageSchema, ResponseSchema
from waybill.api.schemas.fields import (
    MAX_NAME_LENGTH,
    Choice,
    Integer,
    Text,
    UpperCaseText,
    UtcDateTime,
    Uuid,
)
from waybill.models import BookingState, TripStatus
from waybill.models.booking import BOOKING_CODE_LENGTH, MAX_PHONE_LENGTH
from waybill.models.bus import MAX_SEAT_COUNT
from waybill.services.ticketing.ticket_rules import BOOKING_CODE_PATTERN, format_qr_payload


class OptionalText(Text):
    """Text in which null and a blank value both mean that there is none."""

    def __init__(self, max_length: int = MAX_NAME_LENGTH) -> None:
        super().__init__(max_length, min_length=0, allow_none=True, post_load=self._drop_blank)

    @staticmethod
    def _drop_blank(text: str | None) -> str | None:
        return text or None


class BookingSchema(ResponseSchema):
    id = fields.UUID()
    booking_code = fields.String()
    qr_payload = fields.Function(
        lambda booking: format_qr_payload(booking.booking_code, booking.trip_id),
        metadata={"type": "string"},
    )
    trip_id = fields.UUID()
    passenger_name = fields.String()
    passenger_phone = fields.String(allow_none=True)
    external_reference = fields.String(allow_none=True)
    seat = fields.Integer()
    board_stop_id = fields.UUID()
    alight_stop_id = fields.UUID()
    ticket_count = fields.Integer()
    state = Choice(BookingState)
    validated_at = UtcDateTime(allow_none=True)
    validated_by = fields.UUID(allow_none=True)
    validation_id = fields.UUID(allow_none=True)


class BookingTripSchema(ResponseSchema):
    id = fields.UUID()
    company_id = fields.UUID()
    route_name = fields.String(attribute="route.name")
    depart_at = UtcDateTime()
    status = Choice(TripStatus)


class BookingDetailSchema(BookingSchema):
    trip = fields.Nested(BookingTripSchema)


class BookingPageSchema(PageSchema):
    items = fields.List(fields.Nested(BookingDetailSchema))


class BookingQuerySchema(CompanySearchQuerySchema):
    trip_id = Uuid(load_default=None)


class BookingValuesSchema(Schema):
    passenger_name = Text(required=True)
    passenger_phone = OptionalText(MAX_PHONE_LENGTH)
    external_reference = OptionalText()
    seat = Integer(1, MAX_SEAT_COUNT, required=True)
    board_stop_id = Uuid(required=True)
    alight_stop_id = Uuid(required=True)
    ticket_count = Integer(1, MAX_SEAT_COUNT)


class BookingCreateSchema(BookingValuesSchema):
    id = Uuid()
    trip_id = Uuid(required=True)
    booking_code = UpperCaseText(
        BOOKING_CODE_LENGTH,
        BOOKING_CODE_LENGTH,
        validate=validate.Regexp(f"^{BOOKING_CODE_PATTERN.pattern}$"),
        metadata={"description": "The server generates one if it is missing"},
    )


class BookingUpdateSchema(BookingValuesSchema):
    state = fields.String(validate=validate.OneOf([BookingState.CANCELLED.value]))
