"""Events between two server processes. Sockets are on server 0 and requests go to server 1."""

from contextlib import ExitStack, closing
from uuid import uuid4

import pytest
from redis import Redis

from tests.support.factories import PASSWORD, count_rows
from tests.support.processes import GunicornProcess, wait_until
from tests.support.sockets import RecordingSocket, open_socket
from waybill.models import Notification

EVENT_CHANNEL = "waybill-events-0"


@pytest.fixture
def connect(cluster):
    with ExitStack() as stack:

        def connect_socket(client, server_index=0):
            url = cluster.servers[server_index].url
            return stack.enter_context(closing(RecordingSocket(url, client.session.access_token)))

        # A server subscribes at its first socket, and again shortly after an outage.
        for server in cluster.servers:
            with pytest.raises(ConnectionRefusedError):
                open_socket(server.url, "not a token")
        redis = stack.enter_context(Redis.from_url(cluster.redis.url))
        wait_until(lambda: redis.pubsub_numsub(EVENT_CHANNEL)[0][1] == len(cluster.servers))
        yield connect_socket


@pytest.fixture
def send_message(cluster, operator_client, trip):
    def send(text="Hello"):
        path = f"/conversations/trip_{trip.id}/messages"
        return cluster.send(1, operator_client, "POST", path, {"text": text})

    return send


@pytest.fixture
def send_instruction(cluster, operator_client, captain):
    def send(text="Use bay 4"):
        body = {"captain_id": captain.id, "text": text}
        return cluster.send(1, operator_client, "POST", "/instructions", body)

    return send


def test_events_arrive_once_and_in_order(connect, captain_client, send_message):
    sockets = [connect(captain_client, server_index) for server_index in (0, 1)]

    messages = [send_message(text).json() for text in "abc"]

    assert [socket.wait_for("message:new", 3) for socket in sockets] == [messages, messages]


def test_no_event_follows_a_suspension(
    cluster, connect, captain, captain_client, agent_client, send_message
):
    socket, agent_socket = connect(captain_client), connect(agent_client)

    cluster.send(1, agent_client, "PATCH", f"/accounts/{captain.id}", {"status": "suspended"})
    send_message()

    agent_socket.wait_for("message:new")
    wait_until(lambda: not socket.is_connected)
    assert socket.events == [["session:ended", {"code": "account_suspended"}]]
    assert cluster.send(0, captain_client, "GET", "/me").status_code == 401


def test_no_trip_event_follows_a_reassignment(
    cluster, connect, trip, captain_client, operator_client, send_message, send_instruction
):
    socket = connect(captain_client)
    assert socket.call("room:join", {"room": f"trip_{trip.id}"}) == {"ok": True}

    change = {"version": 1, "captain_id": None}
    cluster.send(1, operator_client, "PATCH", f"/trips/{trip.id}", change)
    send_message()
    send_instruction()

    socket.wait_for("notification:new", 2)
    assert {name for name, _ in socket.events} == {"room:revoked", "notification:new"}
    assert cluster.send(0, captain_client, "GET", f"/trips/{trip.id}").status_code == 404


def test_messages_sent_during_a_reconnect_are_caught_up(
    cluster, connect, trip, captain_client, send_message
):
    socket = connect(captain_client)
    send_message("before")
    [last_message] = socket.wait_for("message:new")
    socket.close()
    for text in "abc":
        send_message(text)

    path = f"/conversations/trip_{trip.id}/messages?after={last_message['sequence']}"
    missed_messages = cluster.send(0, captain_client, "GET", path).json()["items"]

    assert [message["text"] for message in missed_messages] == ["a", "b", "c"]


def test_expired_socket_reconnects_with_a_refreshed_token_after_a_restart(
    cluster, app, monkeypatch, create_client, captain, send_message
):
    with GunicornProcess(cluster.settings) as server:
        with monkeypatch.context() as patch:
            patch.setitem(app.config, "ACCESS_TOKEN_SECONDS", 4)
            session = create_client(captain).session
        with closing(RecordingSocket(server.url, session.access_token)) as socket:
            assert socket.wait_for("session:ended") == [{"code": "token_expired"}]
        server.stop()
        server.start()
        with pytest.raises(ConnectionRefusedError, match="token_expired"):
            RecordingSocket(server.url, session.access_token)

        body = {"refresh_token": session.refresh_token}
        token = cluster.send(1, None, "POST", "/auth/refresh", body).json()["access_token"]
        with closing(RecordingSocket(server.url, token)) as socket:
            assert [send_message().json()] == socket.wait_for("message:new")


@pytest.mark.parametrize("outage", ["stopped", "suspended"])
def test_requests_succeed_without_redis(
    cluster, connect, captain, captain_client, send_instruction, outage
):
    local_socket = connect(captain_client, server_index=1)
    credentials = {"email": captain.email, "password": PASSWORD}

    with getattr(cluster.redis, outage)():
        assert send_instruction().status_code == 201
        assert cluster.send(1, None, "POST", "/auth/login", credentials).status_code == 200
        assert cluster.send(1, None, "GET", "/health").json()["status"] == "degraded"
        local_socket.wait_for("notification:new")

    assert count_rows(Notification) == 1


def test_clients_are_told_when_events_resume(cluster, connect, captain_client, send_instruction):
    socket = connect(captain_client)

    cluster.redis.stop()
    cluster.redis.start()
    socket.wait_for("events:resumed")
    send_instruction("after")

    assert [item["body"] for item in socket.wait_for("notification:new")] == ["after"]


def test_suspension_disconnects_without_redis(
    cluster, connect, operator, operator_client, agent_client
):
    socket = connect(operator_client)

    with cluster.redis.stopped():
        cluster.send(1, agent_client, "PATCH", f"/accounts/{operator.id}", {"status": "suspended"})
        wait_until(lambda: not socket.is_connected)

    assert socket.get_payloads("session:ended") == [{"code": "session_ended"}]


def test_logs_hold_no_token_or_message_text(cluster, connect, captain_client, trip):
    payload = {"id": str(uuid4()), "conversation_id": f"trip_{trip.id}", "text": "Private words"}
    assert connect(captain_client).call("message:send", payload)["ok"]

    log = cluster.servers[0].read_log()

    assert captain_client.session.access_token not in log
    assert "Private words" not in log
