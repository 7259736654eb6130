"""Names of the Socket.IO rooms."""

from uuid import UUID

AGENTS_ROOM = "agents"


def get_account_room(account_id: UUID) -> str:
    return f"account_{account_id}"


def get_company_room(company_id: UUID) -> str:
    return f"company_{company_id}"


def get_support_room(account_id: UUID) -> str:
    """Return the room name, which is also the id of the account's support conversation."""
    return f"support_{account_id}"


def get_trip_room(trip_id: UUID) -> str:
    """Return the room name, which is also the id of the trip's conversation."""
    return f"trip_{trip_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session_{session_id}"
