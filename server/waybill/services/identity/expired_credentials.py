from sqlalchemy import delete

from waybill.clock import get_current_time
from waybill.models import PasswordResetCode, RefreshToken, db


def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(RefreshToken).where(RefreshToken.expires_at <= now))
    db.session.execute(delete(PasswordResetCode).where(PasswordResetCode.expires_at <= now))
