"""Publishes Socket.IO events to the clients of every worker."""

import json
from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from waybill.clock import format_time
from waybill.gateways.client_managers import NAMESPACE, LocalClientManager, RedisClientManager


class EventPublisher:
    """Without `redis_url`, events reach only the clients of this process."""

    def __init__(self, redis_url: str | None = None) -> None:
        self.client_manager = RedisClientManager(redis_url) if redis_url else LocalClientManager()

    def publish(self, room: str | Sequence[str], event: str, payload: Mapping[str, Any]) -> None:
        """Send `event` once to each client in `room` (one name or several), without blocking."""
        rooms = [room] if isinstance(room, str) else list(room)
        self.client_manager.emit(event, convert_to_json(payload), namespace=NAMESPACE, room=rooms)


def convert_to_json(payload: Mapping[str, Any]) -> dict[str, Any]:
    """Return a copy of `payload` with UUIDs and datetimes in their HTTP representation."""
    converted: dict[str, Any] = json.loads(json.dumps(payload, default=_encode_value))
    return converted


def _encode_value(value: object) -> str:
    if isinstance(value, datetime):
        return format_time(value)
    if isinstance(value, UUID):
        return str(value)
    raise TypeError(f"{type(value).__name__} is not JSON serializable")
