from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def format_time(time: datetime) -> str:
    """Return `time` as UTC ISO 8601 with milliseconds, the format of every API timestamp."""
    return time.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
