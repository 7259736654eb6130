"""The reasons for which a trip needs a dispatcher's action, each as a SQL condition."""

from datetime import timedelta
from enum import StrEnum, auto

from sqlalchemy import ColumnElement, and_, exists, select

from waybill.clock import get_current_time
from waybill.models import (
    OPEN_TRIP_STATUSES,
    Account,
    AccountStatus,
    NoteCategory,
    Notification,
    NotificationKind,
    Role,
    Trip,
    TripNote,
    TripStatus,
)
from waybill.services.access import Actor
from waybill.services.messaging.notifications import NOTICE_KINDS

RECENT_NOTE_AGE = timedelta(hours=2)
URGENT_NOTE_CATEGORIES = (NoteCategory.INCIDENT, NoteCategory.MECHANICAL, NoteCategory.DELAY)


class AttentionReason(StrEnum):
    NO_CAPTAIN = auto()
    CAPTAIN_SUSPENDED = auto()
    LATE_DEPARTURE = auto()
    RECENT_NOTE = auto()
    UNSEEN_NOTICE = auto()
    SCAN_CONFLICT = auto()


def build_attention_filters(actor: Actor) -> dict[AttentionReason, ColumnElement[bool]]:
    """Return a condition on `Trip` for each reason, and none for a captain."""
    if not actor.is_staff:
        return {}
    now = get_current_time()
    is_open = Trip.status.in_(OPEN_TRIP_STATUSES)
    return {
        AttentionReason.NO_CAPTAIN: and_(is_open, Trip.captain_id.is_(None)),
        # A suspended captain stays assigned, so that reinstatement restores the trips.
        AttentionReason.CAPTAIN_SUSPENDED: and_(
            is_open,
            _build_exists_filter(
                Account.id == Trip.captain_id, Account.status == AccountStatus.SUSPENDED
            ),
        ),
        AttentionReason.LATE_DEPARTURE: and_(
            Trip.status == TripStatus.SCHEDULED, Trip.depart_at < now
        ),
        # The age counts from the upload, because an offline note is news when it arrives.
        AttentionReason.RECENT_NOTE: _build_exists_filter(
            TripNote.trip_id == Trip.id,
            TripNote.category.in_(URGENT_NOTE_CATEGORIES),
            TripNote.created_at > now - RECENT_NOTE_AGE,
        ),
        AttentionReason.UNSEEN_NOTICE: and_(
            Trip.status != TripStatus.ARRIVED,
            _build_unread_filter(
                Notification.kind.in_(NOTICE_KINDS), Notification.account_id == Trip.captain_id
            ),
        ),
        AttentionReason.SCAN_CONFLICT: _build_unread_filter(
            Notification.kind == NotificationKind.CONFLICT, _build_dispatcher_filter(actor)
        ),
    }


def _build_dispatcher_filter(actor: Actor) -> ColumnElement[bool]:
    """An operator clears a conflict by reading it. An agent sees it until every operator has."""
    if actor.is_agent:
        return Notification.account.has(role=Role.OPERATOR, status=AccountStatus.APPROVED)
    return Notification.account_id == actor.account_id


def _build_unread_filter(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return _build_exists_filter(
        Notification.trip_id == Trip.id, Notification.read_at.is_(None), *conditions
    )


def _build_exists_filter(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    # OFFSET 0 keeps PostgreSQL from hashing the whole table instead of probing it for each trip.
    return exists(select(1).where(*conditions).correlate(Trip).offset(0))
