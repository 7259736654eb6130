from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select

from waybill.models import Bus, Trip, db
from waybill.services.access import (
    Actor,
    build_company_filter,
    find_replayed_row,
    require_staff,
    resolve_company_id,
)
from waybill.services.errors import RuleError
from waybill.services.fleet.archiving import delete_or_archive, get_active_row
from waybill.services.pagination import Page, paginate
from waybill.services.scheduling.trip_lock import touch_open_trips
from waybill.services.search import build_search_filter
from waybill.services.ticketing.booking_rules import check_bookings_fit


def list_buses(
    actor: Actor, *, company_id: UUID | None, search: str | None, cursor: str | None, limit: int
) -> Page[Bus]:
    require_staff(actor)
    statement = select(Bus).where(
        build_company_filter(actor, Bus, company_id),
        build_search_filter(search, Bus.search_text),
        Bus.archived_at.is_(None),
    )
    return paginate(statement, [Bus.search_text, Bus.id], cursor, limit)


def get_bus(actor: Actor, bus_id: UUID) -> Bus:
    return get_active_row(actor, Bus, bus_id)


def create_bus(
    actor: Actor, *, id: UUID | None, company_id: UUID | None, plate: str, model: str, seats: int
) -> Bus:
    require_staff(actor)
    company_id = resolve_company_id(actor, company_id)
    if replayed_bus := find_replayed_row(actor, Bus, id):
        return replayed_bus
    bus = Bus(id=id, company_id=company_id, plate=plate, model=model, seats=seats)
    _require_unused_plate(bus, plate)
    db.session.add(bus)
    db.session.flush()
    return bus


def update_bus(actor: Actor, bus_id: UUID, values: Mapping[str, Any]) -> Bus:
    bus = get_active_row(actor, Bus, bus_id, lock=True)
    _require_unused_plate(bus, values.get("plate", bus.plate))
    trip_ids = [trip.id for trip in touch_open_trips(Trip.bus_id == bus.id)]
    check_bookings_fit(trip_ids, values.get("seats", bus.seats), field="seats")
    for name, value in values.items():
        setattr(bus, name, value)
    return bus


def delete_bus(actor: Actor, bus_id: UUID) -> None:
    bus = get_active_row(actor, Bus, bus_id, lock=True)
    delete_or_archive(bus, Trip.bus_id == bus.id, "bus_in_use")


def _require_unused_plate(bus: Bus, plate: str) -> None:
    other_bus = select(Bus.id).where(
        Bus.company_id == bus.company_id,
        Bus.plate == plate,
        Bus.archived_at.is_(None),
        Bus.id != bus.id,
    )
    if db.session.scalar(other_bus):
        raise RuleError("plate_taken", f"plate {plate} belongs to another bus", "plate")
