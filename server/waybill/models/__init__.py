"""Tables and constraints."""

from waybill.models.account import Account, Company
from waybill.models.base import Base, db
from waybill.models.booking import Booking
from waybill.models.booking_search_term import BookingSearchTerm
from waybill.models.bus import Bus
from waybill.models.conversation import Conversation, ConversationRead, Message, Upload
from waybill.models.credential import ApiKey, PasswordResetCode, RefreshToken
from waybill.models.enums import (
    OPEN_TRIP_STATUSES,
    RUNNING_TRIP_STATUSES,
    AccountStatus,
    BookingState,
    ConflictReason,
    ConversationKind,
    MailKind,
    NoteCategory,
    NotificationKind,
    Role,
    TripActionKind,
    TripStatus,
    ValidationResult,
)
from waybill.models.notification import Notification, PendingMail
from waybill.models.route import Route, Stop
from waybill.models.trip import FormerCaptain, Trip, TripAction, TripNote
from waybill.models.validation import Validation

__all__ = [
    "OPEN_TRIP_STATUSES",
    "RUNNING_TRIP_STATUSES",
    "Account",
    "AccountStatus",
    "ApiKey",
    "Base",
    "Booking",
    "BookingSearchTerm",
    "BookingState",
    "Bus",
    "Company",
    "ConflictReason",
    "Conversation",
    "ConversationKind",
    "ConversationRead",
    "FormerCaptain",
    "MailKind",
    "Message",
    "NoteCategory",
    "Notification",
    "NotificationKind",
    "PasswordResetCode",
    "PendingMail",
    "RefreshToken",
    "Role",
    "Route",
    "Stop",
    "Trip",
    "TripAction",
    "TripActionKind",
    "TripNote",
    "TripStatus",
    "Upload",
    "Validation",
    "ValidationResult",
    "db",
]
