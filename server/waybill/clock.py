from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def format_time(time: datetime) -> str:
    """Return `time` as UTC ISO 8601 with milliseconds, the format of every API timestamp."""
    return time.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def clamp_to_now(time: datetime | None) -> datetime:
    """Return the time of a queued action: `time`, or now if it is missing or in the future."""
    now = get_current_time()
    return min(time, now) if time else now
