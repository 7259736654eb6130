"""Runs the cases that the app's rules also run."""

import json
from datetime import datetime
from pathlib import Path
from types import SimpleNamespace
from uuid import UUID

import pytest

from waybill.services.errors import ServiceError
from waybill.services.scheduling import status_rules
from waybill.services.ticketing import ticket_rules

CASES = json.loads((Path(__file__).parents[2] / "test" / "rule-cases.json").read_text())
parse_time = datetime.fromisoformat


def parametrize_cases(section):
    return pytest.mark.parametrize("case", CASES[section], ids=lambda case: case.get("name"))


def get_error_code(check, *arguments):
    try:
        check(*arguments)
    except ServiceError as error:
        return error.code
    return None


@parametrize_cases("ticket_parsing")
def test_ticket_parsing(case):
    ticket = ticket_rules.parse_ticket(case["scanned_value"])
    actual = ticket and {
        "booking_code": ticket.booking_code,
        "trip_id": ticket.trip_id and str(ticket.trip_id),
    }
    assert actual == case["expected"]


@parametrize_cases("validation_results")
def test_validation_result(case):
    ticket = ticket_rules.parse_ticket(case["scanned_value"])
    booking = case["booking"] and SimpleNamespace(
        trip_id=UUID(case["booking"]["trip_id"]), state=case["booking"]["state"]
    )
    result = ticket_rules.decide_validation_result(UUID(case["trip_id"]), ticket, booking)
    assert result == case["expected"]


@parametrize_cases("validation_windows")
def test_validation_window(case):
    trip = case["trip"]
    times = map(parse_time, (trip["depart_at"], trip["status_changed_at"], case["at"]))
    code = get_error_code(ticket_rules.check_validation_window, trip["status"], *times)
    assert code == case["expected"]


@parametrize_cases("next_statuses")
def test_next_status(case):
    assert status_rules.get_next_status(case["status"]) == case["expected"]


@parametrize_cases("status_changes")
def test_status_change(case):
    statuses = (case["trip"]["status"], case["status"])
    times = map(parse_time, (case["trip"]["depart_at"], case["at"]))
    code = get_error_code(status_rules.check_status_change, *statuses, case["role"], *times)
    assert code == case["expected"]


@parametrize_cases("undo_windows")
def test_undo_window(case):
    times = map(parse_time, (case["validated_at"], case["at"]))
    assert get_error_code(ticket_rules.check_undo_window, case["role"], *times) == case["expected"]


@parametrize_cases("no_shows")
def test_no_show(case):
    code = get_error_code(ticket_rules.check_no_show, case["trip_status"], case["booking_state"])
    assert code == case["expected"]
