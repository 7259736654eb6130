"""Sends the due rows of the mail outbox."""

import logging
from datetime import timedelta

from sqlalchemy import select

from waybill.clock import get_current_time
from waybill.gateways import get_gateways
from waybill.models import Account, PendingMail, db
from waybill.services.messaging.mail_text import compose_mail

FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=1)
# With these delays, the attempts span about two days.
MAX_ATTEMPT_COUNT = 54

logger = logging.getLogger(__name__)


def send_next_due_mail() -> bool:
    """Attempt the mail that is due first and return whether there was one.

    The row stays locked until the transaction ends, so concurrent jobs never send the same mail.
    """
    mail = db.session.scalar(
        select(PendingMail)
        .where(PendingMail.due_at <= get_current_time())
        .order_by(PendingMail.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if mail is None:
        return False

    try:
        # A failure rolls back to the savepoint, which discards a reset code that was not sent.
        with db.session.begin_nested():
            _send_mail(mail)
    except Exception:
        # An error in one mail must not block the rows that are due after it.
        logger.exception("Could not send %s mail %s", mail.kind, mail.id)
        _schedule_retry(mail)
    else:
        db.session.delete(mail)
    return True


def _send_mail(mail: PendingMail) -> None:
    account = db.session.get_one(Account, mail.account_id)
    if account.email and (content := compose_mail(mail, account)):
        get_gateways().mail.send(account.email, content.subject, content.body)


def _schedule_retry(mail: PendingMail) -> None:
    delay_factor = min(2**mail.attempt_count, MAX_RETRY_DELAY / FIRST_RETRY_DELAY)
    mail.due_at = get_current_time() + FIRST_RETRY_DELAY * delay_factor
    mail.attempt_count += 1
    if mail.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("Dropped %s mail %s after %d attempts", mail.kind, mail.id, mail.attempt_count)
        db.session.delete(mail)
