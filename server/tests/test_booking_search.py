import pytest

from tests.support.factories import create_booking, create_trip
from tests.support.trip_requests import get_time


def get_page(client, **query):
    return client.get("/bookings", query_string=query).json


def list_names(client, **query):
    return [item["passenger_name"] for item in get_page(client, **query)["items"]]


@pytest.mark.parametrize(
    ("name", "search"),
    [
        ("José María Núñez", "JOSE"),
        ("José María Núñez", "maria nun"),
        ("José María Núñez", "nunez jose"),
        ("José María Núñez", "jose nunez"),
        ("Siobhán O'Brien", "obrien"),
        ("Siobhán O'Brien", "brien"),
        ("Łukasz Søren", "soren luk"),
        ("Анна Петрова", "петр"),
        ("王小明", "小明"),
        ("प्रिया शर्मा", "शर्मा"),
    ],
)
def test_a_name_is_found_from_any_word(operator_client, trip, name, search):
    create_booking(trip, passenger_name=name)
    create_booking(trip, passenger_name="Bo Berg")
    assert list_names(operator_client, search=search) == [name]


@pytest.mark.parametrize("search", ["k7m2", "K7M2-X9QA", "BK:K7M2X9QA:{trip_id}", "mk-100"])
def test_a_booking_is_found_by_code_payload_or_reference(operator_client, trip, search):
    create_booking(
        trip, passenger_name="Ana", booking_code="K7M2X9QA", external_reference="MK-1007"
    )
    create_booking(trip)
    assert list_names(operator_client, search=search.format(trip_id=trip.id)) == ["Ana"]


@pytest.mark.parametrize("search", ["%", "_", "' OR 1=1 --"])
def test_pattern_characters_match_nothing(operator_client, trip, search):
    create_booking(trip)
    assert list_names(operator_client, search=search) == []


def test_a_name_without_letters_can_be_booked(operator_client, trip):
    booking = create_booking(trip, passenger_name="???")
    assert list_names(operator_client, search=booking.booking_code) == ["???"]


def test_a_booking_that_matches_twice_is_listed_once(operator_client, trip):
    for name in ("Ana Anders", "Anne Berg"):
        create_booking(trip, passenger_name=name)

    first_page = get_page(operator_client, search="an", limit=1)
    last_page = get_page(operator_client, search="an", limit=1, cursor=first_page["next_cursor"])

    names = [page["items"][0]["passenger_name"] for page in (first_page, last_page)]
    assert (names, last_page["next_cursor"]) == (["Ana Anders", "Anne Berg"], None)


@pytest.mark.parametrize("query", [{}, {"search": "ana"}])
def test_the_newest_booking_of_a_passenger_comes_first(operator_client, trip, query):
    for seat, days in [(1, -3), (2, -1), (3, -2)]:
        create_booking(trip, passenger_name="Ana", seat=seat, created_at=get_time(days=days))
    assert [item["seat"] for item in get_page(operator_client, **query)["items"]] == [2, 3, 1]


def test_search_follows_a_renamed_passenger(operator_client, trip):
    booking = create_booking(trip, passenger_name="Ana Silva")

    operator_client.patch(f"/bookings/{booking.id}", json={"passenger_name": "Ana Costa"})

    assert list_names(operator_client, search="silva") == []
    assert list_names(operator_client, search="costa") == ["Ana Costa"]


@pytest.mark.parametrize("query", [{}, {"search": "ana"}])
def test_the_list_is_scoped(operator_client, agent_client, company, other_company, trip, query):
    create_booking(trip, passenger_name="Ana A")
    create_booking(create_trip(company), passenger_name="Ana B")
    create_booking(create_trip(other_company), passenger_name="Ana C")

    assert sorted(list_names(operator_client, **query)) == ["Ana A", "Ana B"]
    assert list_names(operator_client, trip_id=trip.id, **query) == ["Ana A"]
    assert len(list_names(agent_client, **query)) == 3
    assert list_names(agent_client, company_id=other_company.id, **query) == ["Ana C"]
