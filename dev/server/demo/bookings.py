"""Demo passengers. The generator is seeded, so every run gives the same names and booking IDs."""

from datetime import timedelta
from random import Random

from dev.server.demo.rows import get_past_time, save
from waybill.models import Booking, BookingState, Trip, TripStatus, Validation, ValidationResult
from waybill.models.booking import BOOKING_CODE_LENGTH
from waybill.services.ticketing.ticket_rules import BOOKING_CODE_ALPHABET, format_qr_payload

PASSENGER_NAMES = """
    Aarav Kulkarni, Divya Menon, Farhan Siddiqui, Grace Pinto, Harini Subramanian, Irfan Pasha,
    Jyothi Naik, Karthik Reddy, Leela Bhat, Mohan Poojary, Nisha Thomas, Omkar Patil,
    Pooja Acharya, Rakesh Shenoy, Sana Fathima, Tenzin Dolma, Uma Krishnan, Varun Kamath,
    Wilma Fernandes, Yusuf Beary, Zoya Merchant, Anil D'Costa, Bhavana Rai, Chetan Gowda,
    Deepa Nayak, Élodie Marchand, Ganesh Prabhu, Hema Malagi, Ishita Banerjee, Jacob Mathew,
    Kavya Shetty, Lokesh Murthy, Meghana Joshi, Naveen Lobo, Padma Iyengar, Rohan Sequeira,
    Shruthi Pai, Tejas Desai, Gurpreet Kaur, Vinay Hebbar, Asha Kotian, Jürgen Weiß,
    Lakshmi Narayanan, Siddharth Alva, Rukmini Devi, Abdul Rahim, Priyanka Das, Suresh Babu
"""
CANCELLED_BOOKING_COUNT = 1
PAIR_BOOKING_INTERVAL = 9
FIRST_STOP_SHARE = 0.65

generator = Random(1)


def add_bookings(trip: Trip, booking_count: int, boarded_count: int) -> None:
    """Passengers board in the order of their stops. On a finished trip the rest are no-shows."""
    total_count = booking_count + CANCELLED_BOOKING_COUNT
    names = generator.sample([name.strip() for name in PASSENGER_NAMES.split(",")], total_count)
    seats = generator.sample(range(1, trip.bus.seats + 1), total_count)
    bookings = [
        _add_booking(trip, name, seat, 2 if number % PAIR_BOOKING_INTERVAL == 0 else 1)
        for number, (name, seat) in enumerate(zip(names, seats, strict=True), start=1)
    ]
    for booking in bookings[booking_count:]:
        booking.state = BookingState.CANCELLED

    offsets = {stop.id: stop.offset_min for stop in trip.stops}
    passengers = sorted(bookings[:booking_count], key=lambda row: offsets[row.board_stop_id])
    for booking in passengers[:boarded_count]:
        _board_booking(booking, offsets[booking.board_stop_id])
    if trip.status == TripStatus.ARRIVED:
        for booking in passengers[boarded_count:]:
            booking.state = BookingState.NO_SHOW


def _add_booking(trip: Trip, name: str, seat: int, ticket_count: int) -> Booking:
    is_from_first_stop = generator.random() < FIRST_STOP_SHARE
    board_stop = trip.stops[0] if is_from_first_stop else generator.choice(trip.stops[1:-1])
    later_stops = trip.stops[board_stop.seq + 1 :]
    return save(
        Booking(
            booking_code="".join(generator.choices(BOOKING_CODE_ALPHABET, k=BOOKING_CODE_LENGTH)),
            company_id=trip.company_id,
            trip=trip,
            passenger_name=name,
            # No Indian mobile number starts with 0, so Call reaches nobody.
            passenger_phone=f"+91 00000 {generator.randrange(10_000, 100_000)}",
            seat=seat,
            board_stop_id=board_stop.id,
            alight_stop_id=generator.choice([*later_stops, *[later_stops[-1]] * 4]).id,
            ticket_count=ticket_count,
        )
    )


def _board_booking(booking: Booking, stop_offset_minutes: int) -> None:
    trip = booking.trip
    latest_time = min(trip.depart_at + timedelta(minutes=stop_offset_minutes), get_past_time(1))
    validation = save(
        Validation(
            trip_id=trip.id,
            booking_id=booking.id,
            scanned_value=format_qr_payload(booking.booking_code, trip.id),
            result=ValidationResult.VALID,
            at=latest_time - timedelta(minutes=generator.uniform(0, 18)),
            by=trip.captain_id,
        )
    )
    booking.state = BookingState.BOARDED
    booking.validated_at = validation.at
    booking.validated_by = validation.by
    booking.validation_id = validation.id
