import pytest

from tests.support.client import get_error
from tests.support.factories import create_bus, create_route
from waybill.services.pagination import encode_cursor

UUID_TEXT = "00000000-0000-0000-0000-000000000000"


def test_pages_hold_every_row_once_when_sort_keys_tie(operator_client, company):
    route_ids = sorted(str(create_route(company, name="Same name").id) for _ in range(5))

    pages = [operator_client.get("/routes?limit=2").json]
    while cursor := pages[-1]["next_cursor"]:
        pages.append(operator_client.get(f"/routes?limit=2&cursor={cursor}").json)

    assert [item["id"] for page in pages for item in page["items"]] == route_ids
    assert len(pages) == 3


def test_full_last_page_has_no_cursor(operator_client, company):
    create_bus(company)

    assert operator_client.get("/buses?limit=1").json["next_cursor"] is None


def test_cursor_of_the_longest_sort_key_is_accepted(operator_client, company):
    for _ in range(2):
        create_route(company, name="\ufdfa" * 100)

    cursor = operator_client.get("/routes?limit=1").json["next_cursor"]

    assert len(operator_client.get(f"/routes?cursor={cursor}").json["items"]) == 1


@pytest.mark.parametrize(
    "cursor",
    [
        "not base64",
        "é",
        encode_cursor(["too few values"]),
        encode_cursor(["plate", "not a UUID"]),
        encode_cursor(["\0", UUID_TEXT]),
    ],
)
def test_invalid_cursor_is_refused(operator_client, cursor):
    response = operator_client.get("/buses", query_string={"cursor": cursor})

    assert get_error(response) == (422, "invalid_input")
    assert list(response.json["errors"]) == ["cursor"]


@pytest.mark.parametrize("limit", [0, 201, "all"])
def test_invalid_limit_is_refused(operator_client, limit):
    assert list(operator_client.get(f"/buses?limit={limit}").json["errors"]) == ["limit"]
