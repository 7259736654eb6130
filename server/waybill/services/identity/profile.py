"""An account's own settings and password."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import delete

from waybill.models import (
    Account,
    PasswordResetCode,
    db,
)
from waybill.services.access import Actor
from waybill.services.errors import RuleError
from waybill.services.events import disconnect_session
from waybill.services.identity.auth import lock_account_with_password
from waybill.services.identity.passwords import hash_password
from waybill.services.identity.sessions import Session, create_session, revoke_account_sessions
from waybill.services.transaction import release_connection


def get_own_account(actor: Actor) -> Account:
    return db.session.get_one(Account, actor.account_id)


def update_own_account(actor: Actor, values: Mapping[str, Any]) -> Account:
    account = get_own_account(actor)
    for name, value in values.items():
        setattr(account, name, value)
    return account


def change_password(actor: Actor, current_password: str, new_password: str) -> Session:
    """End the other sessions. The caller's keeps its id and receives a new refresh token."""
    release_connection()
    password_hash = hash_password(new_password)
    account = confirm_password(actor, current_password, "current_password")
    replace_password(account, password_hash, connected_session_id=actor.session_id)
    return create_session(account, actor.session_id)


def replace_password(
    account: Account, password_hash: str, connected_session_id: UUID | None = None
) -> None:
    """Revoke every session, and disconnect the sockets of all but `connected_session_id`."""
    account.password_hash = password_hash
    db.session.execute(delete(PasswordResetCode).where(PasswordResetCode.account_id == account.id))
    for session_id in revoke_account_sessions(account.id):
        if session_id != connected_session_id:
            disconnect_session(session_id)


def confirm_password(actor: Actor, password: str, field: str) -> Account:
    account = lock_account_with_password(Account.id == actor.account_id, password)
    if account is None:
        raise RuleError("incorrect_password", f"{field} is incorrect", field)
    return account
