from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from tests.support.client import get_error, run_concurrently
from tests.support.factories import count_rows, create_account, create_trip, save
from waybill.clock import get_current_time
from waybill.models import Conversation, Message, Role


@pytest.fixture
def conversation_id(trip):
    return f"trip_{trip.id}"


def post_message(client, conversation_id, text="On my way", **values):
    return client.post(f"/conversations/{conversation_id}/messages", json={"text": text, **values})


def list_messages(client, conversation_id, **query):
    return client.get(f"/conversations/{conversation_id}/messages", query_string=query).json


def get_texts(page):
    return [message["text"] for message in page["items"]]


def test_event_carries_the_stored_message(captain_client, conversation_id, gateways):
    message = post_message(captain_client, conversation_id).json

    assert gateways.events.get_payloads("message:new") == [message]
    assert list_messages(captain_client, conversation_id)["items"] == [message]


def test_history_pages_newest_first(captain_client, conversation_id):
    for text in "abc":
        post_message(captain_client, conversation_id, text)

    first_page = list_messages(captain_client, conversation_id, limit=2)
    second_page = list_messages(captain_client, conversation_id, cursor=first_page["next_cursor"])

    assert (get_texts(first_page), get_texts(second_page)) == (["c", "b"], ["a"])


def test_catch_up_returns_later_messages_oldest_first(captain_client, conversation_id):
    for text in "abc":
        post_message(captain_client, conversation_id, text)

    assert get_texts(list_messages(captain_client, conversation_id, after=1)) == ["b", "c"]


def test_catch_up_skips_nothing_while_others_write(
    captain_client, operator_client, conversation_id
):
    sequences = []

    def catch_up():
        page = list_messages(operator_client, conversation_id, after=max(sequences, default=0))
        sequences.extend(message["sequence"] for message in page["items"])

    def write_messages():
        return [post_message(captain_client, conversation_id).status_code for _ in range(4)]

    _, *statuses = run_concurrently(lambda: [catch_up() for _ in range(20)], *[write_messages] * 6)
    catch_up()

    assert statuses == [[201] * 4] * 6
    assert sequences == list(range(1, 25))


def test_simultaneous_replays_store_one_message(captain_client, conversation_id, gateways):
    send = partial(post_message, captain_client, conversation_id, id=uuid4())

    responses = run_concurrently(*[send] * 5)

    assert [response.json["sequence"] for response in responses] == [1] * 5
    assert len(gateways.events.get_payloads("message:new")) == 1
    assert post_message(captain_client, conversation_id).json["sequence"] == 2


@pytest.mark.parametrize("text", [None, " ", "x" * 2001])
def test_invalid_text_is_refused(captain_client, conversation_id, text):
    assert list(post_message(captain_client, conversation_id, text).json["errors"]) == ["text"]
    assert count_rows(Message) == 0


def test_reassignment_moves_the_conversation_to_the_new_captain(
    captain_client, create_client, company, trip, conversation_id
):
    post_message(captain_client, conversation_id)
    trip.captain = create_account(company)
    save(trip)

    assert list_messages(captain_client, conversation_id)["code"] == "not_found"
    assert len(captain_client.get("/conversations").json["items"]) == 1
    assert get_texts(list_messages(create_client(trip.captain), conversation_id)) == ["On my way"]


def test_support_conversation_is_closed_to_operators(
    captain_client, operator_client, agent_client, captain
):
    support_id = f"support_{captain.id}"
    post_message(captain_client, support_id)

    assert get_texts(list_messages(agent_client, support_id)) == ["On my way"]
    assert list_messages(operator_client, support_id)["code"] == "not_found"
    assert support_id not in operator_client.get("/conversations").text


def test_malformed_conversation_id_is_not_found(agent_client, trip):
    for name in ("agents", "trip_%00", f"trip_{trip.id.hex}", f"support_{uuid4()}"):
        assert get_error(post_message(agent_client, name)) == (404, "not_found")


def test_conversation_can_be_read_before_its_first_message(operator_client, company):
    trip = create_trip(company)

    conversation = operator_client.get(f"/conversations/trip_{trip.id}").json
    operator_client.post(f"/conversations/trip_{trip.id}/read", json={"sequence": 5})

    assert conversation["trip"]["captain_name"] is None
    assert (conversation["last_message"], conversation["unread_count"]) == (None, 0)
    assert count_rows(Conversation) == 0


def test_list_has_support_first_and_then_the_latest(
    operator_client, operator, company, other_company, create_client, conversation_id
):
    later_id = f"trip_{create_trip(company).id}"
    post_message(operator_client, conversation_id)
    post_message(operator_client, later_id, "Latest")
    other_client = create_client(create_account(other_company, Role.OPERATOR))
    post_message(other_client, f"trip_{create_trip(other_company).id}")

    items = operator_client.get("/conversations").json["items"]

    assert [item["id"] for item in items] == [f"support_{operator.id}", later_id, conversation_id]
    assert items[1]["last_message"]["text"] == "Latest"


def test_captains_list_leaves_out_old_trips(captain_client, company, captain, conversation_id):
    old_trip = create_trip(company, captain, depart_at=get_current_time() - timedelta(days=31))
    assert post_message(captain_client, f"trip_{old_trip.id}").status_code == 201
    post_message(captain_client, conversation_id)

    items = captain_client.get("/conversations?kind=trip").json["items"]

    assert [item["id"] for item in items] == [conversation_id]


def test_unread_count_excludes_own_and_read_messages(
    captain_client, operator_client, conversation_id
):
    for client in (operator_client, operator_client, operator_client, captain_client):
        post_message(client, conversation_id)
    for sequence in (2, 1):
        captain_client.post(f"/conversations/{conversation_id}/read", json={"sequence": sequence})

    page = captain_client.get("/conversations").json

    assert (page["items"][1]["unread_count"], page["unread_count"]) == (1, 1)


def test_marker_past_the_end_does_not_hide_later_messages(
    captain_client, operator_client, conversation_id
):
    post_message(operator_client, conversation_id)
    captain_client.post(f"/conversations/{conversation_id}/read", json={"sequence": 99})
    post_message(operator_client, conversation_id)

    assert captain_client.get("/conversations").json["unread_count"] == 1


def test_agents_badge_counts_support_only(captain_client, agent_client, captain, conversation_id):
    post_message(captain_client, conversation_id)
    post_message(captain_client, f"support_{captain.id}")

    page = agent_client.get("/conversations?kind=support").json

    assert [item["account"]["name"] for item in page["items"]] == [captain.name]
    assert page["unread_count"] == 1


def test_list_statements_do_not_depend_on_its_length(operator_client, company, count_statements):
    statement_counts = []
    for _ in range(3):
        post_message(operator_client, f"trip_{create_trip(company, create_account(company)).id}")
        with count_statements() as statements:
            operator_client.get("/conversations")
        statement_counts.append(len(statements))

    assert len(set(statement_counts)) == 1
