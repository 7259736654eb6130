"""Turns a column of times into minutes after the first stop."""

import math
import re
from typing import NamedTuple

from waybill.services.imports.values import (
    parse_clock_seconds,
    parse_duration_seconds,
    parse_number,
)

TIME_FORMATS = ["clock", "minutes"]
DAY_SECONDS = 24 * 60 * 60
DOTTED_TIME = re.compile(r"\d{1,2}[.,](?!00)[0-5]\d")
COMPACT_TIME = re.compile(r"\d{1,2}[0-5]\d")


class Offset(NamedTuple):
    minutes: int | None
    error_code: str | None = None


def detect_time_format(times: list[str], has_minutes_header: bool) -> str:
    """Tell clock times from minutes. Bare numbers, such as 6.05 and 605, can be either."""
    times = [time for time in times if time]
    if any(
        parse_clock_seconds(time) is not None and parse_duration_seconds(time) is None
        for time in times
    ):
        return "clock"
    if has_minutes_header or not times:
        return "minutes"
    starts_after_zero = bool(parse_number(times[0]))
    is_clock = (
        any(DOTTED_TIME.fullmatch(time) for time in times)
        or all(COMPACT_TIME.fullmatch(time) for time in times)
        or (starts_after_zero and any(re.search(r"[.,]", time) for time in times))
    )
    return "clock" if is_clock else "minutes"


def compute_offsets(times: list[str], time_format: str) -> list[Offset]:
    """Return one offset for each of `times` (not empty), rounded to the nearest minute."""
    if time_format == "clock":
        seconds = _unwrap_midnight([parse_clock_seconds(time) for time in times])
        if seconds[0] is None:
            return [Offset(0, "missing_first_time"), *[Offset(None)] * (len(times) - 1)]
    else:
        seconds = [parse_duration_seconds(time) for time in times]

    offsets = []
    start = previous = seconds[0] or 0.0
    for time, value in zip(times, seconds, strict=True):
        if value is None:
            offsets.append(Offset(None, "invalid_time" if time else "missing_time"))
            continue
        minutes = math.floor((value - start) / 60 + 0.5)
        offsets.append(Offset(minutes, "decreasing_time" if value < previous else None))
        previous = value
    return offsets


def _unwrap_midnight(seconds: list[float | None]) -> list[float | None]:
    """Move a time to the next day when it is at least 12 hours before the previous one."""
    unwrapped: list[float | None] = []
    previous = 0.0
    for value in seconds:
        if value is not None:
            while previous - value >= DAY_SECONDS / 2:
                value += DAY_SECONDS
            previous = value
        unwrapped.append(value)
    return unwrapped
