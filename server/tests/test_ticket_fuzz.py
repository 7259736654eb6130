import string

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.trip_requests import scan_ticket
from waybill.services.ticketing.ticket_rules import (
    Ticket,
    format_qr_payload,
    generate_booking_code,
    parse_ticket,
)

CODE_CHARACTERS = string.ascii_uppercase + string.digits

booking_codes = st.text(CODE_CHARACTERS, min_size=8, max_size=8)
any_characters = st.characters(exclude_categories=())


@st.composite
def mutated_payloads(draw):
    payload = format_qr_payload(draw(booking_codes), draw(st.uuids()))
    start = draw(st.integers(0, len(payload)))
    end = start + draw(st.integers(0, 3))
    return payload[:start] + draw(st.text(any_characters, max_size=3)) + payload[end:]


@given(booking_codes, st.uuids())
def test_a_payload_parses_to_its_code_and_trip(code, trip_id):
    assert parse_ticket(format_qr_payload(code, trip_id)) == Ticket(code, trip_id)


@given(booking_codes, st.lists(st.text(" -\t", max_size=2), min_size=8, max_size=8))
def test_a_typed_code_ignores_case_and_separators(code, separators):
    typed_code = "".join(map(str.__add__, code.lower(), separators))
    assert parse_ticket(typed_code) == Ticket(code, None)


@settings(max_examples=500)
@given(st.text(any_characters) | mutated_payloads())
def test_text_parses_only_to_the_ticket_that_it_spells(text):
    ticket = parse_ticket(text)
    if ticket is None:
        return
    compact_text = "".join(text.split())
    assert compact_text.isascii()
    if ticket.trip_id:
        expected = format_qr_payload(ticket.booking_code, ticket.trip_id)
        assert compact_text.upper() == expected.upper()
    else:
        assert compact_text.upper().replace("-", "") == ticket.booking_code


@settings(max_examples=40)
@given(text=st.text(any_characters, max_size=400) | mutated_payloads())
def test_any_text_without_a_booking_scans_as_unknown(captain_client, trip, text):
    assert scan_ticket(captain_client, trip, text).json["result"] == "unknown"


def test_generated_codes_parse_and_have_no_look_alike_characters():
    codes = [generate_booking_code() for _ in range(200)]
    assert [parse_ticket(code).booking_code for code in codes] == codes
    assert not set("".join(codes)) & set("0O1IL")
