"""One company with a row of every kind, for the tests that visit every route."""

from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4

from tests.support import factories
from tests.support.photos import encode_image
from waybill.gateways.rooms import get_trip_room
from waybill.models import (
    Account,
    AccountStatus,
    Booking,
    Bus,
    Company,
    NoteCategory,
    Role,
    Route,
    Trip,
    TripStatus,
    Validation,
    ValidationResult,
)
from waybill.services.identity import api_keys
from waybill.services.messaging import messages, notes, notices, uploads
from waybill.services.transaction import commit_transaction

# Occurs in every name and text that only the company's staff and the trip's captain may read.
PRIVATE_TEXT = "Confidential"


@dataclass
class SampleData:
    company: Company
    captain: Account
    operator: Account
    applicant: Account
    trip: Trip
    empty_trip: Trip
    unused_bus: Bus
    unused_route: Route
    booking: Booking
    departed_booking: Booking
    validation: Validation
    conversation_id: str
    upload_id: UUID
    api_key: api_keys.CreatedApiKey


def create_sample_data(text=PRIVATE_TEXT, company=None, captain=None):
    company = company or factories.create_company()
    captain = captain or factories.create_account(company)
    operator = factories.create_account(company, Role.OPERATOR, name=text)
    route = factories.create_route(company, name=text)
    trip = factories.create_trip(company, captain, route, factories.create_bus(company, model=text))
    past_time, future_time = (trip.depart_at + timedelta(days=days) for days in (-1, 1))
    departed_trip = factories.create_trip(
        company, captain, route, trip.bus, status=TripStatus.ARRIVED, depart_at=past_time
    )
    data = SampleData(
        company=company,
        captain=captain,
        operator=operator,
        applicant=factories.create_account(company, name=text, status=AccountStatus.PENDING),
        trip=trip,
        empty_trip=factories.create_trip(company, captain, route, trip.bus, depart_at=future_time),
        unused_bus=factories.create_bus(company, model=text),
        unused_route=factories.create_route(company, name=text),
        booking=factories.create_booking(trip, passenger_name=text),
        departed_booking=factories.create_booking(departed_trip, passenger_name=text),
        validation=_create_boarding(factories.create_booking(trip, passenger_name=text), captain),
        conversation_id=get_trip_room(trip.id),
        upload_id=uuid4(),
        api_key=api_keys.create_api_key(factories.get_actor(operator), text),
    )
    commit_transaction()
    _create_communication(data, text)
    return data


def _create_boarding(booking, captain):
    validation = Validation(
        id=uuid4(),
        trip_id=booking.trip_id,
        scanned_value=booking.booking_code,
        booking=booking,
        result=ValidationResult.VALID,
        at=booking.created_at,
        by=captain.id,
    )
    booking.state, booking.validation_id = "boarded", validation.id
    booking.validated_at, booking.validated_by = validation.at, captain.id
    return factories.save(validation)


def _create_communication(data, text):
    captain, operator = factories.get_actor(data.captain), factories.get_actor(data.operator)
    uploads.create_upload(captain, data.upload_id, data.conversation_id, BytesIO(encode_image()))
    photo_url = uploads.get_upload_url(data.upload_id)
    messages.create_message(operator, data.conversation_id, uuid4(), text, photo_url, None)
    notes.create_note(captain, data.trip.id, uuid4(), NoteCategory.DELAY, text, None)
    notices.create_instruction(operator, uuid4(), text, data.trip.id, None)
    commit_transaction()
