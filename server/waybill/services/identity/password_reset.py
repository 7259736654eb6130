"""Sets a forgotten password with a one-time code. No outcome reveals which addresses exist."""

import hmac
import secrets
from datetime import timedelta

from flask import current_app
from sqlalchemy import select

from waybill.clock import get_current_time
from waybill.models import Account, MailKind, PasswordResetCode, db
from waybill.services.identity.passwords import hash_password
from waybill.services.identity.profile import replace_password
from waybill.services.messaging.mail import queue_mail

RESET_CODE_LENGTH = 6
RESET_CODE_MINUTES = 15
MAX_CODE_ATTEMPT_COUNT = 5


def request_password_reset(email: str) -> None:
    if account_id := db.session.scalar(select(Account.id).where(Account.email == email)):
        queue_mail(account_id, MailKind.PASSWORD_RESET)


def issue_reset_code(account: Account) -> str:
    """Replace the account's code. The mail job calls this, so the code is never stored as text."""
    code = f"{secrets.randbelow(10**RESET_CODE_LENGTH):0{RESET_CODE_LENGTH}}"
    db.session.merge(
        PasswordResetCode(
            account_id=account.id,
            code_hash=_hash_code(code),
            attempt_count=0,
            expires_at=get_current_time() + timedelta(minutes=RESET_CODE_MINUTES),
        )
    )
    return code


def confirm_password_reset(email: str, code: str, password: str) -> bool:
    """Return whether `code` was right. A wrong one is counted, so the caller must still commit."""
    password_hash = hash_password(password)
    stored_code = db.session.scalar(
        select(PasswordResetCode)
        .where(
            PasswordResetCode.account_id.in_(select(Account.id).where(Account.email == email)),
            PasswordResetCode.expires_at > get_current_time(),
            PasswordResetCode.attempt_count < MAX_CODE_ATTEMPT_COUNT,
        )
        .with_for_update()
    )
    if stored_code is None:
        return False
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(code)):
        stored_code.attempt_count += 1
        return False

    replace_password(db.session.get_one(Account, stored_code.account_id), password_hash)
    return True


def _hash_code(code: str) -> str:
    """Use a keyed hash: a plain hash of so few digits could be reversed from a backup."""
    return hmac.digest(current_app.config["SECRET_KEY"].encode(), code.encode(), "sha256").hex()
