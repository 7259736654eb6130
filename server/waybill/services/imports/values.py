"""Parses numbers and times as people and spreadsheets write them. None means unreadable."""

import re
import unicodedata

NUMBER = re.compile(r"[+-]?(\d{1,12}([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?")
THOUSANDS_OR_DECIMALS = re.compile(r"[1-9][.,]\d{3}")
COORDINATE = re.compile(r"(?P<prefix>[nsew])? ?(?P<number>.+?) ?°? ?(?P<suffix>[nsew])?")
DURATION = re.compile(
    r"\+? ?((?P<hours>[\d.,]+) ?(h|hrs?|hours?) ?)?"
    r"((?P<minutes>[^a-z]+?) ?(m|mins?\.?|minutes?|')?)?"
)
CLOCK_TIME = re.compile(
    r"""
    (?:.*\d,?[ t])??                               # a date, in any spelling
    (?P<hours>\d{1,2})
    (?:[:h]?(?P<minutes>[0-5]\d)(?::(?P<seconds>[0-5]\d)(?:\.\d+)?)? | [.,](?P<decimals>[0-5]\d?))?
    \ ?(?:(?P<period>[ap])\.?\ ?m\.?|h|hrs|uhr|z)?
    (?:\ ?\(?\+\d\)?)?                             # the next-day mark of timetables
    """,
    re.VERBOSE,
)


def _normalize_value(text: str) -> str:
    return unicodedata.normalize("NFKC", text).replace("\N{MINUS SIGN}", "-").strip().lower()


def parse_number(text: str) -> float | None:
    """Parse a number with a decimal point or a decimal comma."""
    text = _normalize_value(text)
    return float(text.replace(",", ".")) if NUMBER.fullmatch(text) else None


def parse_integer(text: str) -> int | None:
    number = parse_number(text)
    return int(number) if number is not None and number.is_integer() else None


def parse_coordinate(text: str, max_degrees: int) -> float | None:
    """Parse decimal degrees, signed or with a compass letter."""
    match = COORDINATE.fullmatch(_normalize_value(text))
    degrees = parse_number(match["number"]) if match else None
    if match is None or degrees is None or abs(degrees) > max_degrees:
        return None
    return -abs(degrees) if (match["prefix"] or match["suffix"]) in ("s", "w") else degrees


def parse_duration_seconds(text: str) -> float | None:
    """Parse minutes, such as `90`, `90 min` or `1 h 30`. `1,270` is ambiguous and unreadable."""
    if THOUSANDS_OR_DECIMALS.fullmatch(text):
        return None
    if (bare_minutes := parse_number(text)) is not None:
        return bare_minutes * 60
    match = DURATION.fullmatch(_normalize_value(text))
    if match is None or not (match["hours"] or match["minutes"]):
        return None
    hours = parse_number(match["hours"] or "0")
    minutes = parse_number(match["minutes"] or "0")
    if hours is None or minutes is None:
        return None
    return (hours * 60 + minutes) * 60


def parse_clock_seconds(text: str) -> float | None:
    """Parse a time of day, such as `6:05`, `25:10:00`, `6.05`, `0605` or `6:05 PM`."""
    match = CLOCK_TIME.fullmatch(_normalize_value(text))
    if match is None:
        return None
    hours = int(match["hours"])
    if match["period"]:
        if hours > 12:
            return None
        hours = hours % 12 + (12 if match["period"] == "p" else 0)
    # A spreadsheet stores 6.30 as the number 6.3.
    minutes = int(match["minutes"] or (match["decimals"] or "").ljust(2, "0"))
    return (hours * 60 + minutes) * 60 + int(match["seconds"] or 0)
