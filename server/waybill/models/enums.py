from enum import StrEnum, auto


class Role(StrEnum):
    CAPTAIN = auto()
    OPERATOR = auto()
    AGENT = auto()


class AccountStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    SUSPENDED = auto()


class TripStatus(StrEnum):
    SCHEDULED = auto()
    DEPARTED = auto()
    IN_PROGRESS = auto()
    ARRIVED = auto()
    CANCELLED = auto()


RUNNING_TRIP_STATUSES = (TripStatus.DEPARTED, TripStatus.IN_PROGRESS)
OPEN_TRIP_STATUSES = (TripStatus.SCHEDULED, *RUNNING_TRIP_STATUSES)


class TripActionKind(StrEnum):
    STATUS_CHANGE = auto()
    NO_SHOW = auto()


class NoteCategory(StrEnum):
    DELAY = auto()
    INCIDENT = auto()
    MECHANICAL = auto()
    PASSENGER = auto()
    OTHER = auto()


class BookingState(StrEnum):
    UNCHECKED = auto()
    BOARDED = auto()
    NO_SHOW = auto()
    CANCELLED = auto()


class ValidationResult(StrEnum):
    VALID = auto()
    ALREADY_USED = auto()
    WRONG_TRIP = auto()
    CANCELLED = auto()
    UNKNOWN = auto()


class ConflictReason(StrEnum):
    BOARDED_BUT_REJECTED = auto()
    REJECTED_BUT_VALID = auto()
    SCANNED_AFTER_REASSIGNMENT = auto()
    SCANNED_AFTER_CANCELLATION = auto()
    MOVED_AFTER_CANCELLATION = auto()


class NotificationKind(StrEnum):
    ASSIGNMENT = auto()
    SCHEDULE_CHANGE = auto()
    CANCELLATION = auto()
    INSTRUCTION = auto()
    NOTE = auto()
    STATUS_CHANGE = auto()
    CONFLICT = auto()


class ConversationKind(StrEnum):
    TRIP = auto()
    SUPPORT = auto()


class MailKind(StrEnum):
    APPROVAL = auto()
    REJECTION = auto()
    PASSWORD_RESET = auto()
    UNREAD_NOTICE = auto()
