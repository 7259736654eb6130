from typing import Any
from uuid import UUID

from waybill.api.blueprint import Blueprint, authenticate
from waybill.api.schemas.bookings import (
    BookingCreateSchema,
    BookingDetailSchema,
    BookingPageSchema,
    BookingQuerySchema,
    BookingUpdateSchema,
)
from waybill.api.schemas.validations import ActionSchema, CorrectionSchema
from waybill.models import Booking
from waybill.services.access import Actor
from waybill.services.pagination import Page
from waybill.services.scans import corrections
from waybill.services.ticketing import booking_search, bookings

blueprint = Blueprint("bookings", __name__)


@blueprint.get("/bookings")
@authenticate
@blueprint.arguments(BookingQuerySchema, location="query")
@blueprint.response(200, BookingPageSchema)
def list_bookings(actor: Actor, query: dict[str, Any]) -> Page[Booking]:
    """List the newest bookings, or search by the start of a name, code or external reference."""
    return booking_search.list_bookings(actor, **query)


@blueprint.post("/bookings")
@authenticate
@blueprint.arguments(BookingCreateSchema)
@blueprint.response(201, BookingDetailSchema)
def create_booking(actor: Actor, body: dict[str, Any]) -> Booking:
    """Book a seat."""
    return bookings.create_booking(actor, **body)


@blueprint.get("/bookings/<uuid:booking_id>")
@authenticate
@blueprint.response(200, BookingDetailSchema)
def get_booking(actor: Actor, booking_id: UUID) -> Booking:
    """Get a booking."""
    return bookings.get_booking(actor, booking_id)


@blueprint.patch("/bookings/<uuid:booking_id>")
@authenticate
@blueprint.arguments(BookingUpdateSchema(partial=True))
@blueprint.response(200, BookingDetailSchema)
def update_booking(actor: Actor, body: dict[str, Any], booking_id: UUID) -> Booking:
    """Edit a booking, or cancel it and free its seat."""
    return bookings.update_booking(actor, booking_id, body)


@blueprint.post("/bookings/<uuid:booking_id>/no-show")
@authenticate
@blueprint.arguments(ActionSchema)
@blueprint.response(200, CorrectionSchema)
def mark_no_show(actor: Actor, body: dict[str, Any], booking_id: UUID) -> corrections.Correction:
    """Mark an unchecked booking of a departed trip as a no-show."""
    return corrections.mark_no_show(actor, booking_id, body["id"], body["at"])
