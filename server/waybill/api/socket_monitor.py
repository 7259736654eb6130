"""Ends the access of this process's sockets when it lapses."""

import logging
from dataclasses import dataclass, field
from datetime import datetime
from itertools import count
from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO
from sqlalchemy.exc import SQLAlchemyError

from waybill.clock import get_current_time
from waybill.gateways.client_managers import ROOM_REVOKED_EVENT, SESSION_ENDED_EVENT
from waybill.gateways.rooms import get_trip_room
from waybill.services.access import Actor
from waybill.services.messaging.socket_access import find_active_session_ids, get_captain_ids

EXPIRY_CHECK_SECONDS = 0.5
EXPIRY_CHECKS_PER_ACCESS_CHECK = 10

logger = logging.getLogger(__name__)


@dataclass
class SocketConnection:
    actor: Actor
    token: str
    expires_at: datetime
    trip_ids: set[UUID] = field(default_factory=set)


class SocketMonitor:
    """Disconnects expired tokens and rechecks every socket against the database.

    Revocations normally arrive at once, as events. The recheck catches those that Redis lost.
    """

    def __init__(self, app: Flask, socketio: SocketIO) -> None:
        self.connections: dict[str, SocketConnection] = {}
        self._app = app
        self._socketio = socketio
        self._is_running = False

    def add_connection(self, sid: str, connection: SocketConnection) -> None:
        self.connections[sid] = connection
        if not self._is_running:
            self._is_running = True
            self._socketio.start_background_task(self._run_checks)

    def disconnect_expired_sockets(self) -> None:
        now = get_current_time()
        for sid, connection in list(self.connections.items()):
            if connection.expires_at <= now:
                self._send_event(sid, SESSION_ENDED_EVENT, {"code": "token_expired"})

    def revoke_lapsed_access(self) -> None:
        connections = dict(self.connections)
        captain_rooms = [
            (sid, trip_id)
            for sid, connection in connections.items()
            if not connection.actor.is_staff
            for trip_id in connection.trip_ids
        ]
        with self._app.app_context():
            active_session_ids = find_active_session_ids(
                {connection.actor.session_id for connection in connections.values()}
            )
            captain_ids = get_captain_ids({trip_id for _, trip_id in captain_rooms})

        for sid, trip_id in captain_rooms:
            if captain_ids.get(trip_id) != connections[sid].actor.account_id:
                connections[sid].trip_ids.discard(trip_id)
                self._send_event(sid, ROOM_REVOKED_EVENT, {"room": get_trip_room(trip_id)})
        for sid, connection in connections.items():
            if connection.actor.session_id not in active_session_ids:
                self._send_event(sid, SESSION_ENDED_EVENT, {"code": "session_ended"})

    def _run_checks(self) -> None:
        try:
            for check_number in count(1):
                self._socketio.sleep(EXPIRY_CHECK_SECONDS)
                if not self.connections:
                    return
                self.disconnect_expired_sockets()
                if check_number % EXPIRY_CHECKS_PER_ACCESS_CHECK == 0:
                    try:
                        self.revoke_lapsed_access()
                    except SQLAlchemyError:
                        logger.warning("Skipped the socket access check: database unavailable")
        finally:
            self._is_running = False

    def _send_event(self, sid: str, event: str, payload: dict[str, str]) -> None:
        self._socketio.emit(event, payload, to=sid, ignore_queue=True)
