"""A minimal Socket.IO client for running servers.

python-socketio's client handles each packet on a thread of its own, which loses their order and
does not scale to the thousands of sockets that the benchmark opens.
"""

import json
from contextlib import suppress
from threading import Thread

import websocket

from tests.support.processes import wait_until

PING, PONG = "2", "3"
CONNECT, DISCONNECT, EVENT, ACKNOWLEDGEMENT = "40", "41", "42", "43"
CONNECT_TIMEOUT_SECONDS = 30


def open_socket(url, token, **options):
    """Return a websocket on which the Socket.IO handshake has succeeded."""
    connection = websocket.create_connection(
        f"{url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket",
        timeout=CONNECT_TIMEOUT_SECONDS,
        **options,
    )
    connection.recv()
    connection.send(CONNECT + json.dumps({"token": token}))
    reply = connection.recv()
    if not reply.startswith(CONNECT):
        connection.shutdown()
        raise ConnectionRefusedError(reply)
    connection.settimeout(None)
    return connection


class RecordingSocket:
    def __init__(self, url, token):
        self.events = []
        self.is_connected = True
        self._acknowledgements = []
        self._connection = open_socket(url, token)
        Thread(target=self._read_packets, daemon=True).start()

    def call(self, event, payload):
        self._connection.send(f"{EVENT}0{json.dumps([event, payload])}")
        return wait_until(lambda: self._acknowledgements).pop()

    def get_payloads(self, event):
        return [payload for name, payload in self.events if name == event]

    def wait_for(self, event, count=1):
        """Return the payloads of `event` once there are at least `count`."""
        wait_until(lambda: len(self.get_payloads(event)) >= count)
        return self.get_payloads(event)

    def close(self):
        with suppress(OSError):
            self._connection.abort()
        self._connection.shutdown()

    def _read_packets(self):
        with suppress(websocket.WebSocketException, OSError):
            while packet := self._connection.recv():
                if packet == PING:
                    self._connection.send(PONG)
                elif packet.startswith(DISCONNECT):
                    self.is_connected = False
                elif packet.startswith(EVENT):
                    self.events.append(json.loads(packet.removeprefix(EVENT)))
                elif packet.startswith(ACKNOWLEDGEMENT):
                    self._acknowledgements += json.loads(packet.removeprefix(f"{ACKNOWLEDGEMENT}0"))
        self.is_connected = False
