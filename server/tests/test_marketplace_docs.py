import json
import os
import re
import subprocess
from pathlib import Path
from threading import Thread

import pytest
from werkzeug.serving import make_server

from tests.support.factories import create_bus, create_route, create_trip

DOCUMENT_PATH = Path(__file__).parents[2] / "docs" / "marketplace-api.md"
EXAMPLE_PATTERN = re.compile(r"```sh\n(curl .*?)```\s+```json\n(.*?)```", re.DOTALL)


@pytest.fixture
def server_url(app):
    server = make_server("127.0.0.1", 0, app)
    thread = Thread(target=server.serve_forever)
    thread.start()
    yield f"http://127.0.0.1:{server.server_port}"
    server.shutdown()
    thread.join()
    server.server_close()


def select_documented_fields(actual, documented):
    if isinstance(documented, dict):
        return {
            name: select_documented_fields(actual[name], documented[name]) for name in documented
        }
    if isinstance(documented, list):
        return [select_documented_fields(*pair) for pair in zip(actual, documented, strict=True)]
    return actual


def test_every_curl_example_gives_its_documented_response(server_url, operator_client, company):
    route = create_route(company, ["Esplanade", "Digha"], name="Kolkata – Digha")
    trip = create_trip(company, route=route, bus=create_bus(company, seats=6))
    environment = {
        "PATH": os.environ["PATH"],
        "WAYBILL_URL": server_url,
        "WAYBILL_KEY": operator_client.post("/api-keys", json={"name": "Docs"}).json["key"],
        "TRIP_ID": str(trip.id),
    }
    document = DOCUMENT_PATH.read_text(encoding="utf-8")
    examples = EXAMPLE_PATTERN.findall(document)
    assert len(examples) == document.count("```sh") > 0

    for command, documented_text in examples:
        output = subprocess.run(
            ["sh", "-c", command], env=environment, capture_output=True, check=True
        )
        documented = json.loads(documented_text)
        assert select_documented_fields(json.loads(output.stdout), documented) == documented
