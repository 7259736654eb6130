"""Creates committed rows with valid defaults. Keyword arguments override columns."""

import itertools
from datetime import timedelta

from passlib.hash import argon2
from sqlalchemy import func, select

from waybill.clock import get_current_time
from waybill.models import (
    Account,
    AccountStatus,
    Booking,
    Bus,
    Company,
    Role,
    Route,
    Stop,
    Trip,
    TripStatus,
    db,
)
from waybill.services.access import Actor

PASSWORD = "correct horse battery"
PASSWORD_HASH = argon2.using(rounds=1, memory_cost=8, parallelism=1).hash(PASSWORD)

_numbers = itertools.count(1)


def save(row):
    db.session.add(row)
    db.session.commit()
    return row


def reload(row):
    """Return the stored state of `row`, or None if it was deleted."""
    primary_key = db.inspect(row).identity
    return db.session.get(type(row), primary_key, populate_existing=True)


def count_rows(model, *conditions):
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))


def get_actor(account):
    return Actor(account.id, account.company_id, account.role, account.name)


def create_company(**columns):
    number = next(_numbers)
    return save(Company(**{"name": f"Company {number}", "code": f"CO{number:04}", **columns}))


def create_account(company, role=Role.CAPTAIN, **columns):
    """`company` is None for an agent."""
    number = next(_numbers)
    defaults = {
        "name": f"{role.capitalize()} {number}",
        "email": f"{role}{number}@example.com",
        "password_hash": PASSWORD_HASH,
        "status": AccountStatus.APPROVED,
    }
    return save(Account(company=company, role=Role(role), **{**defaults, **columns}))


def create_bus(company, **columns):
    defaults = {"plate": f"WB {next(_numbers):04}", "model": "Volvo 9700", "seats": 40}
    return save(Bus(company_id=company.id, **{**defaults, **columns}))


def create_route(company, stop_names=("Central", "Airport", "Harbour"), **columns):
    route = save(Route(company_id=company.id, **{"name": f"Route {next(_numbers)}", **columns}))
    db.session.add_all(
        Stop(route_id=route.id, seq=seq, name=name, offset_min=seq * 60)
        for seq, name in enumerate(stop_names)
    )
    db.session.commit()
    return route


def create_trip(company, captain=None, route=None, bus=None, **columns):
    """By default the trip departs in 30 minutes, so it can be scanned, and takes 2 hours."""
    route = route or create_route(company)
    depart_at = columns.get("depart_at") or (
        get_current_time().replace(microsecond=0) + timedelta(minutes=30)
    )
    defaults = {"depart_at": depart_at, "arrive_at": depart_at + timedelta(hours=2)}
    if columns.get("status") == TripStatus.CANCELLED:
        defaults["cancel_reason"] = "Road closed"
    return save(
        Trip(
            company_id=company.id,
            captain=captain,
            route=route,
            route_revision=route.revision,
            bus=bus or create_bus(company),
            **{**defaults, **columns},
        )
    )


def create_booking(trip, **columns):
    """By default the booking takes the next seat, from the first stop to the last."""
    number = next(_numbers)
    last_seat = db.session.scalar(select(func.max(Booking.seat)).where(Booking.trip_id == trip.id))
    defaults = {
        "booking_code": f"T{number:07}",
        "passenger_name": f"Passenger {number}",
        "seat": (last_seat or 0) + 1,
        "board_stop_id": trip.stops[0].id,
        "alight_stop_id": trip.stops[-1].id,
    }
    return save(Booking(company_id=trip.company_id, trip=trip, **{**defaults, **columns}))
