from datetime import timedelta
from typing import Any

from marshmallow import Schema, ValidationError, fields, validates_schema

from waybill.api.schemas.bookings import BookingSchema
from waybill.api.schemas.common import CompanySearchQuerySchema, PageSchema, ResponseSchema
from waybill.api.schemas.fields import (
    Boolean,
    BoundedList,
    Choice,
    Integer,
    Text,
    TimeZone,
    UtcDateTime,
    Uuid,
)
from waybill.api.schemas.notes import NoteSchema
from waybill.api.schemas.routes import StopSchema
from waybill.models import TripStatus
from waybill.services.scheduling.trip_attention import AttentionReason
from waybill.services.scheduling.trip_schedule import ResourceKind

MAX_CANCEL_REASON_LENGTH = 500
MAX_DASHBOARD_PERIOD = timedelta(days=31)
STATUS_CHANGE_FIELDS = {"status", "cancel_reason", "action_id", "at"}


class TripBusSchema(ResponseSchema):
    id = fields.UUID()
    plate = fields.String()
    model = fields.String()
    seats = fields.Integer()


class TripSchema(ResponseSchema):
    id = fields.UUID()
    company_id = fields.UUID()
    route_id = fields.UUID()
    route_name = fields.String()
    stop_count = fields.Integer()
    bus_id = fields.UUID()
    bus = fields.Nested(TripBusSchema)
    captain_id = fields.UUID(allow_none=True)
    captain_name = fields.String(allow_none=True)
    depart_at = UtcDateTime()
    arrive_at = UtcDateTime()
    status = Choice(TripStatus)
    cancel_reason = fields.String(allow_none=True)
    status_changed_at = UtcDateTime()
    version = fields.Integer()
    revision = fields.Integer()
    booked_count = fields.Integer()
    validated_count = fields.Integer()
    remaining_capacity = fields.Integer()
    latest_note = fields.Nested(NoteSchema, allow_none=True)
    attention = fields.List(Choice(AttentionReason))


class TripDetailSchema(TripSchema):
    stops = fields.List(fields.Nested(StopSchema))
    notes = fields.List(fields.Nested(NoteSchema))


class TripPageSchema(PageSchema):
    items = fields.List(fields.Nested(TripSchema))


class ManifestSchema(ResponseSchema):
    trip = fields.Nested(TripDetailSchema)
    bookings = fields.List(fields.Nested(BookingSchema))


class TripQuerySchema(CompanySearchQuerySchema):
    start = UtcDateTime(data_key="from", load_default=None)
    end = UtcDateTime(data_key="to", load_default=None)
    include_open = fields.Boolean(load_default=False)


class TripCreateSchema(Schema):
    id = Uuid(load_default=None)
    company_id = Uuid(load_default=None)
    route_id = Uuid(required=True)
    bus_id = Uuid(required=True)
    captain_id = Uuid(load_default=None)
    depart_at = UtcDateTime(required=True)
    arrive_at = UtcDateTime(required=True)
    accept_overlap = Boolean(load_default=False)


class TripUpdateSchema(Schema):
    """Either an edit or a status change."""

    version = Integer(required=True)
    route_id = Uuid()
    bus_id = Uuid()
    captain_id = Uuid(allow_none=True)
    depart_at = UtcDateTime()
    arrive_at = UtcDateTime()
    accept_overlap = Boolean()
    status = Choice(TripStatus)
    cancel_reason = Text(MAX_CANCEL_REASON_LENGTH)
    action_id = Uuid()
    at = UtcDateTime()

    @validates_schema
    def validate_status_change(self, body: dict[str, Any], **_options: Any) -> None:
        if not body.keys() & STATUS_CHANGE_FIELDS:
            return
        if "status" not in body:
            raise ValidationError("Required with cancel_reason, action_id or at.", "status")
        if edited_fields := body.keys() - STATUS_CHANGE_FIELDS - {"version"}:
            raise ValidationError("Not allowed together with status.", min(edited_fields))
        if (body["status"] == TripStatus.CANCELLED) != ("cancel_reason" in body):
            raise ValidationError("Required if and only if status is cancelled.", "cancel_reason")


class TripBatchCreateSchema(TripCreateSchema):
    weekdays = BoundedList(
        Integer(1, 7), 1, 7, required=True, metadata={"description": "1 = Monday"}
    )
    until = fields.Date(required=True)
    time_zone = TimeZone(required=True)
    dry_run = Boolean(load_default=False)


class TripOverlapSchema(ResponseSchema):
    resource = Choice(ResourceKind)
    trip_id = fields.UUID(allow_none=True)
    route_name = fields.String()
    depart_at = UtcDateTime()
    arrive_at = UtcDateTime()


class TripOccurrenceSchema(ResponseSchema):
    depart_at = UtcDateTime()
    arrive_at = UtcDateTime()
    overlaps = fields.List(fields.Nested(TripOverlapSchema))


class TripBatchSchema(ResponseSchema):
    items = fields.List(fields.Nested(TripOccurrenceSchema))
    created_count = fields.Integer()


class DashboardQuerySchema(Schema):
    start = UtcDateTime(data_key="from", required=True)
    end = UtcDateTime(data_key="to", required=True)
    company_id = Uuid(load_default=None)

    @validates_schema
    def validate_period(self, query: dict[str, Any], **_options: Any) -> None:
        if query["end"] - query["start"] > MAX_DASHBOARD_PERIOD:
            message = f"Must be at most {MAX_DASHBOARD_PERIOD.days} days after from."
            raise ValidationError(message, "to")


class DashboardSchema(ResponseSchema):
    trip_count = fields.Integer()
    running_count = fields.Integer()
    attention_count = fields.Integer()
    attention_trips = fields.List(fields.Nested(TripSchema))
    has_buses = fields.Boolean()
    has_routes = fields.Boolean()
    has_trips = fields.Boolean()
