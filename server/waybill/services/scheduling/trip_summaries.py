"""Describes trips with their names, counts and latest note, in a fixed number of statements."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, ScalarSelect, func, select
from sqlalchemy.orm import joinedload

from waybill.models import Account, Booking, BookingState, Bus, Route, Stop, Trip, TripNote, db
from waybill.services.access import Actor
from waybill.services.errors import NotFoundError
from waybill.services.scheduling.trip_attention import AttentionReason, build_attention_filters
from waybill.services.ticketing.booking_rules import IS_ACTIVE

TripSummary = dict[str, Any]
NEWEST_NOTE_FIRST = (TripNote.at.desc(), TripNote.id.desc())


def _sum_tickets(condition: ColumnElement[bool]) -> ScalarSelect[Any]:
    ticket_count = func.coalesce(func.sum(Booking.ticket_count), 0)
    return select(ticket_count).where(Booking.trip_id == Trip.id, condition).scalar_subquery()


BOOKED_COUNT = _sum_tickets(IS_ACTIVE)
VALIDATED_COUNT = _sum_tickets(Booking.state == BookingState.BOARDED)
STOP_COUNT = (
    select(func.count())
    .where(Stop.route_id == Trip.route_id, Stop.route_revision == Trip.route_revision)
    .scalar_subquery()
)
LATEST_NOTE_ID = (
    select(TripNote.id)
    .where(TripNote.trip_id == Trip.id)
    .order_by(*NEWEST_NOTE_FIRST)
    .limit(1)
    .scalar_subquery()
)
SELECT_SUMMARIES = (
    select(
        Trip.__table__,
        Route.name.label("route_name"),
        Account.name.label("captain_name"),
        Bus.plate,
        Bus.model,
        Bus.seats,
        BOOKED_COUNT.label("booked_count"),
        VALIDATED_COUNT.label("validated_count"),
        STOP_COUNT.label("stop_count"),
        LATEST_NOTE_ID.label("latest_note_id"),
    )
    .join_from(Trip, Route, Trip.route)
    .join(Trip.bus)
    .outerjoin(Trip.captain)
    .order_by(Trip.depart_at, Trip.id)
)


def summarize_trips(actor: Actor, trip_ids: Sequence[UUID]) -> list[TripSummary]:
    """Describe trips whose access the caller has checked, in order of departure."""
    attention_filters = build_attention_filters(actor)
    rows = db.session.execute(
        SELECT_SUMMARIES.where(Trip.id.in_(trip_ids)).add_columns(
            *(condition.label(reason) for reason, condition in attention_filters.items())
        )
    ).all()
    note_ids = [row.latest_note_id for row in rows if row.latest_note_id]
    notes = _load_notes(TripNote.id.in_(note_ids)) if note_ids else {}
    return [_build_summary(row, notes.get(row.latest_note_id)) for row in rows]


def describe_trip(actor: Actor, trip_id: UUID) -> TripSummary:
    """Return the summary of one trip with its stops and notes."""
    summaries = summarize_trips(actor, [trip_id])
    if not summaries:
        raise NotFoundError(f"Trip {trip_id} not found")
    summary = summaries[0]
    stops = db.session.scalars(
        select(Stop)
        .filter_by(route_id=summary["route_id"], route_revision=summary["route_revision"])
        .order_by(Stop.seq)
    ).all()
    notes = _load_notes(TripNote.trip_id == trip_id) if summary["latest_note"] else {}
    return {**summary, "stops": stops, "notes": list(notes.values())}


def _load_notes(condition: ColumnElement[bool]) -> dict[UUID, TripNote]:
    notes = db.session.scalars(
        select(TripNote)
        .where(condition)
        .options(joinedload(TripNote.author))
        .order_by(*NEWEST_NOTE_FIRST)
    )
    return {note.id: note for note in notes}


def _build_summary(row: Row[Any], latest_note: TripNote | None) -> TripSummary:
    values = row._asdict()
    return {
        **values,
        "bus": {"id": row.bus_id, "plate": row.plate, "model": row.model, "seats": row.seats},
        "remaining_capacity": max(row.seats - row.booked_count, 0),
        "latest_note": latest_note,
        "attention": [reason for reason in AttentionReason if values.get(reason)],
    }
