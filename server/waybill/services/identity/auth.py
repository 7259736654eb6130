"""Registration, sign-in and the approval gate."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from waybill.clock import get_current_time
from waybill.models import Account, AccountStatus, Company, Role, db
from waybill.services.errors import RuleError, UnauthorizedError
from waybill.services.events import disconnect_session
from waybill.services.identity.passwords import hash_password, verify_password
from waybill.services.identity.sessions import Session, create_session, revoke_session
from waybill.services.identity.tokens import TokenKind, decode_token, encode_token, hash_token
from waybill.services.transaction import release_connection

APPROVAL_TOKEN_LIFETIME = timedelta(days=30)
# How long an approval token outlives the first sign-in, so that a lost response can be retried.
APPROVAL_RETRY_PERIOD = timedelta(minutes=15)


@dataclass(frozen=True)
class ApprovalRequest:
    """What a pending or rejected account receives in place of a session."""

    account: Account
    approval_token: str


def register_account(
    name: str, email: str, password: str, role: Role, company_code: str
) -> ApprovalRequest:
    password_hash = hash_password(password)
    company = db.session.scalar(select(Company).where(Company.code == company_code))
    if company is None:
        raise RuleError("unknown_company_code", "company_code matches no company", "company_code")
    account = Account(
        name=name, email=email, password_hash=password_hash, role=role, company=company
    )
    return _create_approval_request(_add_account(account))


def create_agent(name: str, email: str, password: str) -> Account:
    return _add_account(
        Account(
            name=name,
            email=email,
            password_hash=hash_password(password),
            role=Role.AGENT,
            status=AccountStatus.APPROVED,
        )
    )


def sign_in(email: str, password: str) -> Session | ApprovalRequest:
    account = lock_account_with_password(Account.email == email, password)
    if account is None:
        raise UnauthorizedError("invalid_credentials", "email or password is incorrect")
    return _create_sign_in_result(account)


def exchange_approval_token(approval_token: str) -> Session | ApprovalRequest:
    claims = decode_token(TokenKind.APPROVAL, approval_token)
    account = db.session.get(Account, UUID(claims["sub"]), with_for_update={"key_share": True})
    if account is None or claims["credential"] != _get_credential_fingerprint(account):
        raise UnauthorizedError("invalid_token", "The approval token was revoked")
    signed_in_at = account.first_signed_in_at
    if signed_in_at and signed_in_at + APPROVAL_RETRY_PERIOD < get_current_time():
        raise UnauthorizedError("invalid_token", "The approval token was already used")
    return _create_sign_in_result(account)


def sign_out(refresh_token: str) -> None:
    """End the token's session. An invalid token has none, which is not an error."""
    try:
        session_id = revoke_session(refresh_token)
    except UnauthorizedError:
        return
    disconnect_session(session_id)


def lock_account_with_password(condition: ColumnElement[bool], password: str) -> Account | None:
    """Return the account that matches `condition`, locked, if `password` is its password.

    No connection is held during the check, so the hash is compared again under the lock.
    """
    password_hash = db.session.scalar(select(Account.password_hash).where(condition))
    release_connection()
    if not verify_password(password, password_hash):
        return None
    return db.session.scalar(
        select(Account)
        .where(condition, Account.password_hash == password_hash)
        .with_for_update(key_share=True)
    )


def _add_account(account: Account) -> Account:
    if db.session.scalar(select(Account.id).where(Account.email == account.email)):
        raise RuleError("email_taken", "email belongs to another account", "email")
    db.session.add(account)
    db.session.flush()
    return account


def _create_sign_in_result(account: Account) -> Session | ApprovalRequest:
    if account.status == AccountStatus.SUSPENDED:
        raise UnauthorizedError("account_suspended", "The account is suspended")
    if account.status != AccountStatus.APPROVED:
        return _create_approval_request(account)
    account.first_signed_in_at = account.first_signed_in_at or get_current_time()
    return create_session(account)


def _create_approval_request(account: Account) -> ApprovalRequest:
    approval_token = encode_token(
        TokenKind.APPROVAL,
        sub=str(account.id),
        credential=_get_credential_fingerprint(account),
        exp=get_current_time() + APPROVAL_TOKEN_LIFETIME,
    )
    return ApprovalRequest(account, approval_token)


def _get_credential_fingerprint(account: Account) -> str:
    """Return a value that changes with the password and reveals nothing about it."""
    return hash_token(account.password_hash or "")
