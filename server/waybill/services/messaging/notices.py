"""Instructions to captains, and whether a captain has seen a notice."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from waybill.models import Account, AccountStatus, Notification, NotificationKind, Role, Trip, db
from waybill.services.access import (
    Actor,
    can_access_company,
    get_company_row,
    get_trip,
    require_staff,
)
from waybill.services.errors import NotFoundError, RuleError
from waybill.services.events import publish_trip_updated
from waybill.services.messaging.notifications import NOTICE_KINDS, create_notification
from waybill.services.pagination import Page, paginate


def create_instruction(
    actor: Actor,
    instruction_id: UUID | None,
    text: str,
    trip_id: UUID | None,
    captain_id: UUID | None,
) -> Notification:
    """Send `text` to the captain of `trip_id` or, without a trip, to `captain_id`."""
    require_staff(actor)
    trip = get_trip(actor, trip_id) if trip_id else None
    if replayed_instruction := _find_replayed_instruction(actor, instruction_id):
        return replayed_instruction

    captain = _get_recipient(actor, trip, captain_id)
    data = {"text": text, "sender_name": actor.name}
    instruction = create_notification(
        captain, NotificationKind.INSTRUCTION, trip, data, actor.account_id, instruction_id
    )
    if trip:
        publish_trip_updated(trip)
    return instruction


def list_notices(
    actor: Actor, trip_id: UUID | None, captain_id: UUID | None, cursor: str | None, limit: int
) -> Page[Notification]:
    """List the notices about `trip_id` or to `captain_id`, newest first."""
    require_staff(actor)
    statement = (
        select(Notification)
        .join(Notification.account)
        .where(Notification.kind.in_(NOTICE_KINDS), Account.role == Role.CAPTAIN)
        .options(contains_eager(Notification.account))
    )
    if trip_id:
        statement = statement.where(Notification.trip_id == get_trip(actor, trip_id).id)
    if captain_id:
        captain = get_company_row(actor, Account, captain_id)
        statement = statement.where(Notification.account_id == captain.id)
    return paginate(statement, (Notification.at, Notification.id), cursor, limit, descending=True)


def _find_replayed_instruction(actor: Actor, instruction_id: UUID | None) -> Notification | None:
    notification = db.session.get(Notification, instruction_id) if instruction_id else None
    if notification and not (
        notification.kind == NotificationKind.INSTRUCTION
        and can_access_company(actor, notification.account.company_id)
    ):
        raise NotFoundError(f"Instruction {instruction_id} not found", field="id")
    return notification


def _get_recipient(actor: Actor, trip: Trip | None, captain_id: UUID | None) -> Account:
    recipient_id = trip.captain_id if trip else captain_id
    field = "trip_id" if trip else "captain_id"
    if recipient_id is None:
        raise RuleError("trip_has_no_captain", "The trip has no captain", field)
    captain = get_company_row(actor, Account, recipient_id)
    if captain.role != Role.CAPTAIN or captain.status != AccountStatus.APPROVED:
        raise RuleError("captain_not_available", "The recipient is not an approved captain", field)
    return captain
