"""Two production servers that share the test database and a Redis of their own."""

from contextlib import ExitStack, contextmanager
from dataclasses import dataclass

import requests

from tests.support.processes import GunicornProcess, RedisProcess, build_production_settings
from waybill.gateways.events import convert_to_json

REQUEST_TIMEOUT_SECONDS = 30


@dataclass
class Cluster:
    settings: dict
    redis: RedisProcess
    servers: list[GunicornProcess]

    def send(self, server_index, client, method, path, json=None):
        """Send a request with the token of `client`, a signed-in test client, or with none."""
        headers = {"Authorization": f"Bearer {client.session.access_token}"} if client else {}
        return requests.request(
            method,
            self.servers[server_index].url + path,
            json=convert_to_json(json) if json else None,
            headers=headers,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )


@contextmanager
def run_cluster(server_settings):
    with ExitStack() as stack:
        redis = stack.enter_context(RedisProcess())
        settings = build_production_settings(server_settings, redis.url)
        servers = [stack.enter_context(GunicornProcess(settings)) for _ in range(2)]
        yield Cluster(settings, redis, servers)
