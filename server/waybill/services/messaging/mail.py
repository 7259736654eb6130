"""The mail outbox.

A mail is a row, written in the transaction that causes it. The job that sends due rows is enqueued
at once and also runs on a schedule, so a lost job or an SMTP outage only delays the mail.
"""

from uuid import UUID

from waybill.clock import get_current_time
from waybill.models import MailKind, PendingMail, db
from waybill.services.transaction import enqueue_job

SEND_DUE_MAIL_JOB = "send_due_mail"


def queue_mail(account_id: UUID, kind: MailKind) -> None:
    db.session.add(PendingMail(account_id=account_id, kind=kind, due_at=get_current_time()))
    enqueue_job(SEND_DUE_MAIL_JOB)
