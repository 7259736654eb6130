from sqlalchemy import select

from waybill.models import PendingMail, db


def advance_mail_schedule(duration):
    """Move every pending mail closer by `duration`, as if that time had passed."""
    for mail in db.session.scalars(select(PendingMail).execution_options(populate_existing=True)):
        mail.due_at -= duration
    db.session.commit()
