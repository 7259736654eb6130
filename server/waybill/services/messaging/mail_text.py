"""The wording of each mail. It is composed when it is sent, from the state at that time."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from waybill.models import (
    Account,
    AccountStatus,
    MailKind,
    Notification,
    NotificationKind,
    PendingMail,
)
from waybill.services.identity.password_reset import RESET_CODE_MINUTES, issue_reset_code
from waybill.services.messaging.notification_text import CHANGED_FIELD_LABELS

TIME_FIELDS = ("depart_at", "arrive_at")


@dataclass(frozen=True)
class MailContent:
    subject: str
    body: str


def compose_mail(mail: PendingMail, account: Account) -> MailContent | None:
    """Return None if the mail no longer applies, such as a reminder of a notice already read."""
    notice = mail.notification
    match mail.kind, account.status:
        case MailKind.APPROVAL, AccountStatus.APPROVED:
            subject = "Your Waybill account is approved"
            paragraphs = ["Your account is approved. Open Waybill and sign in to get started."]
        case MailKind.REJECTION, AccountStatus.REJECTED:
            subject = "Your Waybill account was not approved"
            paragraphs = ["Your account was not approved. Your company can tell you more."]
        case MailKind.PASSWORD_RESET, _:
            subject = "Your Waybill password reset code"
            paragraphs = [
                f"Your code is {issue_reset_code(account)}.",
                f"Enter it in Waybill within {RESET_CODE_MINUTES} minutes to set a new password.",
                "If you did not ask for it, ignore this email. Your password stays the same.",
            ]
        case MailKind.UNREAD_NOTICE, AccountStatus.APPROVED if notice and _needs_reminder(notice):
            subject = f"Waybill: {notice.title}"
            paragraphs = _describe_notice(notice, ZoneInfo(account.time_zone))
        case _:
            return None
    return MailContent(subject, "\n\n".join([f"Hello {account.name},", *paragraphs]) + "\n")


def _needs_reminder(notice: Notification) -> bool:
    """A notice about a trip lapses when the trip is deleted or gets another captain."""
    if notice.read:
        return False
    if notice.trip is None:
        return notice.kind == NotificationKind.INSTRUCTION
    return notice.trip.captain_id == notice.account_id


def _describe_notice(notice: Notification, time_zone: ZoneInfo) -> list[str]:
    paragraphs = [notice.body]
    paragraphs += [_describe_change(change, time_zone) for change in notice.data.get("changes", [])]
    if notice.trip:
        paragraphs.append(f"Trip departure: {_format_local_time(notice.trip.depart_at, time_zone)}")
    return [*paragraphs, "Open Waybill so that operations can see that you have read this."]


def _describe_change(change: Mapping[str, Any], time_zone: ZoneInfo) -> str:
    def format_value(value: Any) -> str:
        if change["field"] in TIME_FIELDS:
            return _format_local_time(datetime.fromisoformat(value), time_zone)
        return ", ".join(value) if isinstance(value, list) else str(value)

    label = CHANGED_FIELD_LABELS[change["field"]].capitalize()
    return f"{label}\nWas: {format_value(change['from'])}\nNow: {format_value(change['to'])}"


def _format_local_time(time: datetime, time_zone: ZoneInfo) -> str:
    return f"{time.astimezone(time_zone):%a %d %b %Y, %H:%M} ({time_zone.key})"
