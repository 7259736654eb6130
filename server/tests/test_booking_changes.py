"""Several booking changes that apply together or not at all."""

import pytest

from tests.support.factories import count_rows, create_booking, reload
from tests.support.trip_requests import build_booking_body
from waybill.models import Booking, db
from waybill.services.errors import RuleError
from waybill.services.scheduling.trip_lock import lock_trip
from waybill.services.ticketing.booking_rules import BookingChange, check_booking_changes
from waybill.services.ticketing.bookings import apply_booking_changes


def build_creation(trip, **values):
    return BookingChange(None, build_booking_body(trip, **values))


def list_error_codes(trip, changes):
    return [error and error.code for error in check_booking_changes(trip, changes)]


def test_two_bookings_can_swap_seats(trip):
    first, second = create_booking(trip, seat=1), create_booking(trip, seat=2, state="boarded")
    changes = [BookingChange(first, {"seat": 2}), BookingChange(second, {"seat": 1})]

    apply_booking_changes(lock_trip(trip), changes)

    assert (reload(first).seat, first.state) == (2, "unchecked")
    assert (reload(second).seat, second.state) == (1, "boarded")


def test_a_new_booking_can_take_what_a_later_change_frees(trip):
    booking = create_booking(trip, seat=5, ticket_count=40)
    changes = [build_creation(trip, seat=5), BookingChange(booking, {"state": "cancelled"})]

    apply_booking_changes(lock_trip(trip), changes)

    assert count_rows(Booking, Booking.state == "unchecked") == 1
    assert reload(booking).state == "cancelled"


def test_the_error_falls_on_the_change_that_takes_the_seat(trip):
    booking = create_booking(trip, seat=5)
    changes = [build_creation(trip, seat=5), BookingChange(booking, {"passenger_name": "Bo"})]
    assert list_error_codes(trip, changes) == ["seat_already_booked", None]


def test_changes_are_checked_against_each_other(trip):
    changes = [
        build_creation(trip, seat=1, ticket_count=38, external_reference="A"),
        build_creation(trip, seat=1),
        build_creation(trip, seat=2, ticket_count=3),
        build_creation(trip, seat=3, external_reference="A"),
    ]
    expected = [None, "seat_already_booked", "capacity_exceeded", "external_reference_taken"]
    assert list_error_codes(trip, changes) == expected


def test_one_refused_change_writes_none(trip):
    changes = [build_creation(trip, seat=1), build_creation(trip, seat=41)]

    with pytest.raises(RuleError):
        apply_booking_changes(lock_trip(trip), changes)

    db.session.flush()
    assert count_rows(Booking) == 0
