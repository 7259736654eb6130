"""No list takes more SQL statements when it has more rows."""

from uuid import uuid4

import pytest

from tests.support.client import create_bearer_client
from tests.support.factories import create_account, create_booking, create_company, get_actor
from tests.support.sample_data import create_sample_data
from tests.support.sample_requests import LIST_OPERATIONS, build_list_request, send_request
from waybill.models import NoteCategory, Role
from waybill.services.messaging import messages, notes
from waybill.services.transaction import commit_transaction

# An operator sees one company, and nothing notifies an agent.
CONSTANT_LISTS = {"operator": {"listCompanies"}, "agent": {"listNotifications"}}


def add_rows(data, create_client):
    """Lengthen every list with rows whose related rows all differ, which exposes lazy loading."""
    create_account(create_company())
    other_data = create_sample_data(company=data.company)
    create_sample_data(company=data.company, captain=data.captain)
    author = create_account(data.company, Role.OPERATOR)
    scan = {"id": uuid4(), "scanned_value": create_booking(data.trip).booking_code}
    create_client(author).post(f"/trips/{data.trip.id}/validations", json=scan)
    create_client(other_data.operator).post(f"/validations/{scan['id']}/undo", json={})

    actor = get_actor(author)
    for conversation_id in (data.conversation_id, f"support_{author.id}"):
        messages.create_message(actor, conversation_id, uuid4(), "Hello", None, None)
    notes.create_note(actor, data.trip.id, uuid4(), NoteCategory.OTHER, "Hello", None)
    commit_transaction()


@pytest.mark.parametrize("role", ["captain", "operator", "agent", "api_key"])
def test_statement_count_is_independent_of_length(
    role, app, agent, create_client, count_statements
):
    data = create_sample_data()
    if role == "api_key":
        client = create_bearer_client(app, data.api_key.key)
    else:
        client = create_client(agent if role == "agent" else getattr(data, role))

    def measure_lists():
        statement_counts, lengths = {}, {}
        for operation_id in LIST_OPERATIONS:
            request = build_list_request(operation_id, data)
            with count_statements() as statements:
                response = send_request(client, operation_id, request)
            if response.status_code == 200:
                statement_counts[operation_id] = len(statements)
                lengths[operation_id] = len(response.data)
        return statement_counts, lengths

    add_rows(data, create_client)
    measure_lists()  # The first use of an API key writes its time.
    short_counts, short_lengths = measure_lists()
    for _ in range(2):
        add_rows(data, create_client)
    long_counts, long_lengths = measure_lists()

    assert long_counts == short_counts
    unchanged_lists = {name for name in long_lengths if long_lengths[name] <= short_lengths[name]}
    assert unchanged_lists == CONSTANT_LISTS.get(role, set())
