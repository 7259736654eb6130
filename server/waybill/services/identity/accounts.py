"""Listing accounts, and the agent's decisions on them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from waybill.models import Account, AccountStatus, MailKind, Role, Trip, db
from waybill.services.access import (
    Actor,
    build_company_filter,
    get_company_row,
    require_role,
    require_staff,
)
from waybill.services.errors import NotFoundError, RuleError
from waybill.services.events import disconnect_account
from waybill.services.identity.sessions import revoke_account_sessions
from waybill.services.messaging.mail import queue_mail
from waybill.services.pagination import Page, paginate
from waybill.services.scheduling.trip_lock import touch_open_trips
from waybill.services.search import build_search_filter

NEXT_STATUSES = {
    AccountStatus.PENDING: (AccountStatus.APPROVED, AccountStatus.REJECTED),
    AccountStatus.REJECTED: (AccountStatus.APPROVED,),
    AccountStatus.APPROVED: (AccountStatus.SUSPENDED,),
    AccountStatus.SUSPENDED: (AccountStatus.APPROVED,),
}


def list_accounts(
    actor: Actor,
    *,
    company_id: UUID | None,
    role: Role | None,
    status: AccountStatus | None,
    search: str | None,
    cursor: str | None,
    limit: int,
) -> Page[Account]:
    require_staff(actor)
    statement = (
        select(Account)
        .options(joinedload(Account.company))
        .where(
            build_company_filter(actor, Account, company_id),
            build_search_filter(search, Account.search_text),
            Account.deleted_at.is_(None),
        )
    )
    if role:
        statement = statement.where(Account.role == role)
    if status:
        statement = statement.where(Account.status == status)
    return paginate(statement, [Account.search_text, Account.id], cursor, limit)


def get_account(actor: Actor, account_id: UUID, *, lock: bool = False) -> Account:
    require_staff(actor)
    account = get_company_row(actor, Account, account_id, lock=lock)
    if account.deleted_at:
        raise NotFoundError(f"Account {account_id} not found")
    return account


def change_account_status(actor: Actor, account_id: UUID, status: AccountStatus) -> Account:
    account = get_account(actor, account_id, lock=True)
    require_role(actor, Role.AGENT)
    if status == account.status:
        return account
    if status not in NEXT_STATUSES[account.status]:
        raise RuleError(
            "invalid_account_status_change",
            f"status cannot change from {account.status} to {status}",
            "status",
            {"status": account.status, "requested_status": status},
        )

    if status == AccountStatus.SUSPENDED:
        require_another_agent(account)
        revoke_account_sessions(account.id)
        disconnect_account(account.id, "account_suspended")
    elif status == AccountStatus.REJECTED:
        queue_mail(account.id, MailKind.REJECTION)
    else:
        queue_mail(account.id, MailKind.APPROVAL)
    account.status = status
    touch_open_trips(Trip.captain_id == account.id)
    return account


def require_another_agent(account: Account) -> None:
    """Refuse to deactivate the last approved agent, and lock one who remains."""
    if account.role != Role.AGENT:
        return
    remaining_agent = (
        select(Account.id)
        .where(
            Account.role == Role.AGENT,
            Account.status == AccountStatus.APPROVED,
            Account.id != account.id,
        )
        .limit(1)
        .with_for_update(read=True)
    )
    if db.session.scalar(remaining_agent) is None:
        raise RuleError("last_agent", "The last approved agent cannot be suspended or deleted")
