"""Socket.IO client managers: they hold the rooms of one process and deliver events to them."""

import json
import logging
import time
from collections.abc import Iterator
from functools import partial
from typing import Any

import socketio
from redis import Redis, RedisError

from waybill.gateways.background_sender import BackgroundSender

NAMESPACE = "/"
SESSION_ENDED_EVENT = "session:ended"
ROOM_REVOKED_EVENT = "room:revoked"
EVENTS_RESUMED_EVENT = "events:resumed"

REDIS_TIMEOUT_SECONDS = 5
RESUBSCRIBE_DELAY_SECONDS = 0.5

logger = logging.getLogger(__name__)


class LocalClientManager(socketio.Manager):
    """Delivers events to this process's clients and enforces the two that revoke access.

    Only the process that holds a socket knows its sid, so a revocation travels as an event to the
    account's room. It is therefore ordered before every event published after it.
    """

    def emit(self, event: str, data: Any, namespace: str, room: Any = None, **options: Any) -> None:
        super().emit(event, data, namespace, room=room, **options)
        if event == SESSION_ENDED_EVENT:
            for sid, _ in self.get_participants(namespace, room):
                self.server.disconnect(sid, namespace, ignore_queue=True)
        elif event == ROOM_REVOKED_EVENT:
            for sid, _ in self.get_participants(namespace, room):
                self.leave_room(sid, namespace, data["room"])


class RedisClientManager(socketio.PubSubManager, LocalClientManager):
    """Shares events between processes; each one delivers them through `LocalClientManager`.

    `socketio.RedisManager` does not fit: it publishes inside the request, which an unresponsive
    Redis then blocks, and its listener waits up to 60 s before it resubscribes.
    """

    name = "redis"

    def __init__(self, redis_url: str) -> None:
        connect = partial(Redis.from_url, redis_url, socket_connect_timeout=REDIS_TIMEOUT_SECONDS)
        self._publisher = connect(socket_timeout=REDIS_TIMEOUT_SECONDS)
        # A read timeout would drop the subscription whenever the channel is idle.
        self._subscriber = connect(socket_timeout=None, socket_keepalive=True)
        self._sender = BackgroundSender("events")
        # Redis channels span all databases; the suffix separates deployments that share a server.
        database_index = self._publisher.get_connection_kwargs().get("db", 0)
        super().__init__(channel=f"waybill-events-{database_index}")

    def _publish(self, data: dict[str, Any]) -> None:
        self._sender.submit(partial(self._publisher.publish, self.channel, json.dumps(data)))

    def _listen(self) -> Iterator[bytes]:
        is_interrupted = False
        while True:
            try:
                with self._subscriber.pubsub() as subscription:
                    subscription.subscribe(self.channel)
                    for message in subscription.listen():
                        if message["type"] == "message":
                            yield message["data"]
                        elif is_interrupted:
                            is_interrupted = False
                            self.emit(EVENTS_RESUMED_EVENT, {}, NAMESPACE, ignore_queue=True)
            except RedisError as error:
                if not is_interrupted:
                    logger.warning("Lost the subscription to %s: %s", self.channel, error)
                is_interrupted = True
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)
