"""Socket.IO handlers. Each client event is acknowledged with `{ok}` and, on failure, an error."""

import logging
from collections.abc import Callable, Iterable
from functools import partial
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, current_app, request
from flask_socketio import ConnectionRefusedError, SocketIO, join_room, leave_room
from marshmallow import Schema, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from waybill.api.errors import flatten_field_errors, serialize_error
from waybill.api.schemas.conversations import MessageSchema, SocketMessageSchema
from waybill.api.schemas.fields import Text
from waybill.api.socket_monitor import SocketConnection, SocketMonitor
from waybill.gateways import Gateways
from waybill.gateways.threads import is_gevent_active
from waybill.services.errors import ServiceError, ServiceUnavailableError, UnauthorizedError
from waybill.services.identity.sessions import authenticate_access_token
from waybill.services.messaging import messages
from waybill.services.messaging.socket_access import authorize_room, get_automatic_rooms
from waybill.services.transaction import run_in_transaction

MAX_PACKET_BYTES = 64 * 1024

Acknowledgement = dict[str, Any]
Handler = Callable[[SocketConnection, Any], Acknowledgement]

logger = logging.getLogger(__name__)


class RoomSchema(Schema):
    room = Text(required=True)


def init_sockets(app: Flask, gateways: Gateways) -> None:
    socketio = SocketIO(
        app,
        client_manager=gateways.events.client_manager,
        async_mode="gevent" if is_gevent_active() else "threading",
        # Websockets alone need no sticky routing between workers.
        transports=["websocket"],
        # No cookie authenticates a socket, so another origin has no ambient authority to abuse.
        cors_allowed_origins=[],
        # A client's events are handled in the order in which it sent them.
        async_handlers=False,
        manage_session=False,
        max_http_buffer_size=MAX_PACKET_BYTES,
    )
    app.wsgi_app = _decline_compression(app.wsgi_app)  # type: ignore[assignment, method-assign]
    app.extensions["socket_monitor"] = SocketMonitor(app, socketio)
    socketio.on_event("connect", accept_connection)
    socketio.on_event("disconnect", remove_connection)
    handlers = {
        "room:join": join_requested_room,
        "room:leave": leave_requested_room,
        "message:send": send_message,
    }
    for event, handler in handlers.items():
        socketio.on_event(event, partial(_handle_event, handler))


def accept_connection(auth: Any = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        if not isinstance(token, str):
            raise UnauthorizedError("missing_token", "auth must hold an access token as `token`")
        actor, expires_at = _run_operation(lambda: authenticate_access_token(token))
    except ServiceError as error:
        raise ConnectionRefusedError(error.code, serialize_error(error)) from None
    for room in get_automatic_rooms(actor):
        join_room(room)
    _get_monitor().add_connection(_get_sid(), SocketConnection(actor, token, expires_at))


def remove_connection(_reason: str) -> None:
    _get_monitor().connections.pop(_get_sid(), None)


def join_requested_room(connection: SocketConnection, payload: Any) -> Acknowledgement:
    room = RoomSchema().load(payload)["room"]
    if trip_id := authorize_room(connection.actor, room):
        connection.trip_ids.add(trip_id)
    join_room(room)
    return {}


def leave_requested_room(connection: SocketConnection, payload: Any) -> Acknowledgement:
    room = RoomSchema().load(payload)["room"]
    # Revocations arrive through the automatic rooms, so a socket stays in them.
    if room not in (*get_automatic_rooms(connection.actor), _get_sid()):
        leave_room(room)
    return {}


def send_message(connection: SocketConnection, payload: Any) -> Acknowledgement:
    message = messages.create_message(connection.actor, **SocketMessageSchema().load(payload))
    return {"message": MessageSchema().dump(message)}


def _decline_compression(application: WSGIApplication) -> WSGIApplication:
    """Ignore a client's offer of permessage-deflate, which nearly triples a socket's memory."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return application(environ, start_response)

    return handle_request


def _handle_event(handler: Handler, payload: Any = None, *_ignored: Any) -> Acknowledgement:
    connection = _get_monitor().connections[_get_sid()]

    def run_handler() -> Acknowledgement:
        authenticate_access_token(connection.token)
        return handler(connection, payload)

    try:
        return {"ok": True, **_run_operation(run_handler)}
    except ServiceError as error:
        return {"ok": False, **serialize_error(error)}
    except ValidationError as error:
        return {
            "ok": False,
            "code": "invalid_input",
            "message": "The payload is invalid",
            "errors": flatten_field_errors(error.messages_dict),
        }


def _run_operation(operation: Callable[[], Any]) -> Any:
    """Run `operation` in a transaction, with a database session of its own."""
    try:
        with current_app.app_context():
            return run_in_transaction(operation)
    except SQLAlchemyError as error:
        logger.exception("A socket operation failed")
        raise ServiceUnavailableError("The database is unavailable") from error


def _get_monitor() -> SocketMonitor:
    monitor: SocketMonitor = current_app.extensions["socket_monitor"]
    return monitor


def _get_sid() -> str:
    sid: str = request.sid  # type: ignore[attr-defined]
    return sid
