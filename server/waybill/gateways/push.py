"""Delivers notifications to an account's devices."""

from collections.abc import Mapping
from typing import Any, Protocol

from waybill.gateways.events import EventPublisher
from waybill.gateways.rooms import get_account_room


class PushGateway(Protocol):
    def send(self, token: str | None, title: str, body: str, data: Mapping[str, Any]) -> None:
        """Deliver the notification row `data`. `token` is the recipient's `push_token`."""


class SocketPushGateway:
    """Delivers to every connected device of the recipient as `notification:new`.

    The room comes from the notification row and never from `token`, which the client chooses.
    """

    def __init__(self, events: EventPublisher) -> None:
        self._events = events

    def send(self, token: str | None, title: str, body: str, data: Mapping[str, Any]) -> None:
        room = get_account_room(data["account_id"])
        self._events.publish(room, "notification:new", {**data, "title": title, "body": body})
