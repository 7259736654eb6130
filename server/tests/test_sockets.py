from uuid import uuid4

import pytest

from tests.support.factories import PASSWORD, count_rows, create_account, save
from waybill.clock import get_current_time
from waybill.models import AccountStatus, Message, Role


@pytest.fixture
def connect(app, create_client):
    """Return a function that opens a socket for an account, or with explicit `auth`."""
    sockets = []

    def connect_socket(account=None, auth=None):
        auth = {"token": create_client(account).session.access_token} if account else auth
        sockets.append(app.extensions["socketio"].test_client(app, auth=auth))
        return sockets[-1]

    yield connect_socket
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()


@pytest.fixture
def monitor(app):
    return app.extensions["socket_monitor"]


def call(socket, event, payload):
    return socket.emit(event, payload, callback=True)


def get_event_names(socket):
    """Return the events received since the last call, also from a disconnected socket."""
    names = [packet["name"] for packet in socket.queue]
    socket.queue.clear()
    return names


def post_message(client, conversation_id):
    client.post(f"/conversations/{conversation_id}/messages", json={"text": "Hello"})


@pytest.mark.parametrize("auth", [None, "text", {}, {"token": 5}, {"token": "not a token"}])
def test_connection_needs_an_access_token(connect, auth):
    assert not connect(auth=auth).is_connected()


@pytest.mark.parametrize("status", [AccountStatus.PENDING, AccountStatus.SUSPENDED])
def test_connection_needs_an_approved_account(connect, company, status):
    assert not connect(create_account(company, status=status)).is_connected()


def test_trip_events_reach_each_reader_once_and_nobody_else(
    connect, operator_client, trip, operator, agent, company, other_company
):
    readers = [connect(account) for account in (trip.captain, operator, agent)]
    others = [connect(create_account(company)), connect(create_account(other_company, "operator"))]
    for socket in readers + others:
        call(socket, "room:join", {"room": f"trip_{trip.id}"})

    operator_client.post(f"/trips/{trip.id}/notes", json={"category": "other", "text": "Fog"})
    post_message(operator_client, f"trip_{trip.id}")

    assert [get_event_names(socket) for socket in readers] == [["trip:updated", "message:new"]] * 3
    assert [get_event_names(socket) for socket in others] == [[], []]


def test_support_message_reaches_its_account_and_agents(
    connect, captain_client, captain, agent, operator
):
    sockets = [connect(account) for account in (captain, agent, operator)]

    post_message(captain_client, f"support_{captain.id}")

    assert [get_event_names(socket) for socket in sockets] == [["message:new"], ["message:new"], []]


def test_rooms_of_others_cannot_be_joined(connect, trip, captain, other_company):
    socket = connect(create_account(other_company, Role.OPERATOR))
    rooms = [f"trip_{trip.id}", f"company_{trip.company_id}", "agents"]
    rooms += [f"account_{captain.id}", f"support_{captain.id}"]

    assert {call(socket, "room:join", {"room": room})["code"] for room in rooms} == {"not_found"}


def test_captain_cannot_join_the_company_room(connect, captain):
    assert not call(connect(captain), "room:join", {"room": f"company_{captain.company_id}"})["ok"]


@pytest.mark.parametrize("event", ["room:join", "room:leave", "message:send"])
@pytest.mark.parametrize("payload", [None, "text", [], {"room": 5}])
def test_malformed_payload_is_acknowledged_with_an_error(connect, captain, event, payload):
    assert call(connect(captain), event, payload)["code"] == "invalid_input"


def test_push_reaches_every_device_whatever_the_token(connect, operator_client, captain, company):
    other_captain = create_account(company)
    captain.push_token = f"account_{other_captain.id}"
    sockets = [connect(account) for account in (save(captain), captain, other_captain)]

    operator_client.post("/instructions", json={"captain_id": captain.id, "text": "Use bay 4"})

    assert [get_event_names(socket) for socket in sockets] == [["notification:new"]] * 2 + [[]]


def test_reading_a_notice_tells_operators(connect, operator_client, captain_client, trip, operator):
    operator_client.post("/instructions", json={"trip_id": trip.id, "text": "Use bay 4"})
    socket = connect(operator)

    captain_client.post("/notifications/read", json={"all": True})

    assert get_event_names(socket) == ["trip:updated", "notification:read"]


def test_message_sent_twice_over_the_socket_is_stored_once(connect, trip):
    socket = connect(trip.captain)
    payload = {"id": str(uuid4()), "conversation_id": f"trip_{trip.id}", "text": "Hello"}

    first, second = (call(socket, "message:send", payload) for _ in range(2))

    assert first == second == {"ok": True, "message": first["message"]}
    assert (count_rows(Message), get_event_names(socket)) == (1, ["message:new"])


def test_sign_out_disconnects_only_that_device(connect, captain_client, captain):
    signed_out_socket = connect(auth={"token": captain_client.session.access_token})
    other_socket = connect(captain)

    captain_client.post(
        "/auth/logout", json={"refresh_token": captain_client.session.refresh_token}
    )

    assert (signed_out_socket.is_connected(), other_socket.is_connected()) == (False, True)


def test_leaving_rooms_does_not_escape_revocation(connect, captain_client, captain):
    socket = connect(captain)
    call(socket, "room:leave", {"room": f"account_{captain.id}"})

    captain_client.delete("/me", json={"password": PASSWORD})

    assert not socket.is_connected()


def test_expired_token_is_disconnected(connect, captain, monitor):
    socket = connect(captain)
    [connection] = monitor.connections.values()
    connection.expires_at = get_current_time()

    monitor.disconnect_expired_sockets()

    assert socket.queue[0]["args"] == [{"code": "token_expired"}]
    assert (socket.is_connected(), monitor.connections) == (False, {})


def test_recheck_catches_a_suspension_whose_event_was_lost(connect, captain, operator, monitor):
    sockets = [connect(captain), connect(operator)]
    captain.status = AccountStatus.SUSPENDED
    save(captain)

    monitor.revoke_lapsed_access()

    assert [socket.is_connected() for socket in sockets] == [False, True]


def test_recheck_catches_a_reassignment_whose_event_was_lost(
    connect, operator_client, trip, monitor
):
    socket = connect(trip.captain)
    call(socket, "room:join", {"room": f"trip_{trip.id}"})
    trip.captain = None
    save(trip)

    monitor.revoke_lapsed_access()
    post_message(operator_client, f"trip_{trip.id}")

    assert get_event_names(socket) == ["room:revoked"]
