"""Sessions: one `RefreshToken` row for each signed-in device, and the tokens that refer to it."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import and_, bindparam, delete, select

from waybill.clock import get_current_time
from waybill.models import Account, AccountStatus, RefreshToken, db
from waybill.services.access import Actor
from waybill.services.errors import UnauthorizedError
from waybill.services.identity.tokens import TokenKind, decode_token, encode_token, hash_token

SESSION_IDLE_TIMEOUT = timedelta(days=60)

_accounts = Account.__table__
_refresh_tokens = RefreshToken.__table__
SELECT_ACTOR = (
    select(
        *_accounts.c["company_id", "role", "name", "status", "deleted_at"],
        _refresh_tokens.c.id.label("session_id"),
    )
    .outerjoin_from(
        _accounts,
        _refresh_tokens,
        and_(
            _refresh_tokens.c.id == bindparam("session_id"),
            _refresh_tokens.c.account_id == _accounts.c.id,
        ),
    )
    .where(_accounts.c.id == bindparam("account_id"))
)


@dataclass(frozen=True)
class Session:
    access_token: str
    refresh_token: str
    account: Account


def authenticate_access_token(token: str) -> tuple[Actor, datetime]:
    """Return the token's actor and expiry time, with one SQL statement."""
    claims = decode_token(TokenKind.ACCESS, token)
    account_id, session_id = UUID(claims["sub"]), UUID(claims["sid"])
    row = (
        db.session.connection()
        .execute(SELECT_ACTOR, {"account_id": account_id, "session_id": session_id})
        .first()
    )
    if row is None:
        raise _build_revoked_error()
    _require_approved(row.status, row.deleted_at)
    if row.session_id is None:
        raise _build_revoked_error()
    actor = Actor(account_id, row.company_id, row.role, row.name, session_id)
    return actor, datetime.fromtimestamp(claims["exp"], UTC)


def create_session(account: Account, session_id: UUID | None = None) -> Session:
    row = RefreshToken(id=session_id or uuid4(), account_id=account.id)
    session = _issue_tokens(account, row, _encode_refresh_token(row, secrets.token_hex()))
    db.session.add(row)
    return session


def refresh_session(refresh_token: str) -> Session:
    """Exchange `refresh_token` for its successor.

    The successor is derived from the token, so a retry after a lost response receives the same
    one, in whatever order the attempts arrive. A token is invalid once its successor is used.
    """
    claims = decode_token(TokenKind.REFRESH, refresh_token)
    account = db.session.get(Account, UUID(claims["sub"]))
    if account is None:
        raise _build_revoked_error()
    _require_approved(account.status, account.deleted_at)

    row = db.session.get(RefreshToken, UUID(claims["sid"]), with_for_update=True)
    if row is None or row.expires_at <= get_current_time():
        raise _build_revoked_error()
    successor = _encode_refresh_token(row, hash_token(claims["jti"]))
    if not any(
        hmac.compare_digest(row.token_hash, hash_token(token))
        for token in (refresh_token, successor)
    ):
        raise _build_revoked_error()
    return _issue_tokens(account, row, successor)


def revoke_session(refresh_token: str) -> UUID:
    """Delete the session of `refresh_token` and return its id."""
    session_id = UUID(decode_token(TokenKind.REFRESH, refresh_token)["sid"])
    db.session.execute(delete(RefreshToken).where(RefreshToken.id == session_id))
    return session_id


def revoke_account_sessions(account_id: UUID) -> list[UUID]:
    """Delete every session of the account and return their ids."""
    statement = delete(RefreshToken).where(RefreshToken.account_id == account_id)
    return list(db.session.scalars(statement.returning(RefreshToken.id)))


def _issue_tokens(account: Account, row: RefreshToken, refresh_token: str) -> Session:
    now = get_current_time()
    row.token_hash = hash_token(refresh_token)
    row.expires_at = now + SESSION_IDLE_TIMEOUT
    access_token = encode_token(
        TokenKind.ACCESS,
        sub=str(account.id),
        sid=str(row.id),
        exp=now + timedelta(seconds=current_app.config["ACCESS_TOKEN_SECONDS"]),
    )
    return Session(access_token, refresh_token, account)


def _encode_refresh_token(row: RefreshToken, token_id: str) -> str:
    return encode_token(TokenKind.REFRESH, sub=str(row.account_id), sid=str(row.id), jti=token_id)


def _require_approved(status: AccountStatus, deleted_at: datetime | None) -> None:
    if status == AccountStatus.SUSPENDED and deleted_at is None:
        raise UnauthorizedError("account_suspended", "The account is suspended")
    if status != AccountStatus.APPROVED:
        raise _build_revoked_error()


def _build_revoked_error() -> UnauthorizedError:
    return UnauthorizedError("session_ended", "The session has expired or was revoked")
