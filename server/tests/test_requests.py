"""What holds for every request: error format, body limits, headers and the log."""

import io
import logging
from datetime import datetime, timedelta

import pytest

from tests.support.client import get_error
from tests.support.factories import PASSWORD
from waybill.clock import get_current_time
from waybill.config import MAX_JSON_BODY_BYTES
from waybill.logs import LogFormatter
from waybill.models import db
from waybill.services.fleet import buses
from waybill.services.messaging import conversation_list

BUS = {"plate": "AB 123", "model": "Volvo 9700", "seats": 40}


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(LogFormatter())
    return caplog


def test_unknown_path_gets_the_error_format(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_lists_the_allowed_ones(client):
    response = client.put("/health")

    assert get_error(response) == (405, "method_not_allowed")
    assert "GET" in response.headers["Allow"]


@pytest.mark.parametrize(
    "body", [b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"1" * 5000], ids=lambda body: repr(body[:3])
)
def test_malformed_json_is_refused(client, body):
    response = client.post("/auth/login", data=body, content_type="application/json")

    assert get_error(response) == (400, "bad_request")


@pytest.mark.parametrize("body", ["null", "[]", '"text"', "1"])
def test_body_that_is_not_an_object_is_refused(operator_client, body):
    response = operator_client.post("/buses", data=body, content_type="application/json")

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("model", ["a\0b", "\ud800", "x" * 101, 5, ["Volvo"]], ids=ascii)
def test_text_that_cannot_be_stored_names_its_field(operator_client, model):
    response = operator_client.post("/buses", json={**BUS, "model": model})

    assert list(response.json["errors"]) == ["model"]


@pytest.mark.parametrize("path", ["/auth/login", "/buses"])
def test_json_body_above_the_limit_is_refused(operator_client, path):
    response = operator_client.post(path, json={"email": "x" * MAX_JSON_BODY_BYTES})

    assert get_error(response) == (413, "payload_too_large")
    assert response.json["details"] == {"max_bytes": MAX_JSON_BODY_BYTES}


def test_chunked_body_above_the_limit_is_refused(operator_client):
    response = operator_client.post(
        "/buses",
        input_stream=io.BytesIO(b'{"model": "%s"}' % (b"x" * MAX_JSON_BODY_BYTES)),
        content_type="application/json",
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("path", "content_type", "body"),
    [
        ("/buses", "application/json", b"{}"),
        ("/uploads", "multipart/form-data; boundary=x", b"--x--\r\n"),
    ],
)
def test_no_connection_is_held_while_a_body_arrives(operator_client, path, content_type, body):
    connection_counts = []

    class RecordingStream(io.BytesIO):
        def readinto(self, buffer):
            connection_counts.append(db.engine.pool.checkedout())
            return super().readinto(buffer)

    operator_client.post(path, input_stream=RecordingStream(body), content_type=content_type)

    assert set(connection_counts) == {0}


def test_error_response_carries_the_server_time(client):
    server_time = datetime.fromisoformat(client.get("/me").headers["X-Server-Time"])

    assert abs(server_time - get_current_time()) < timedelta(minutes=1)


def test_log_line_carries_the_request_id(client, log):
    request_id = client.get("/health").headers["X-Request-Id"]

    assert f"request_id={request_id} GET /health 200" in log.text


@pytest.mark.parametrize(("request_id", "is_kept"), [("proxy-id-1234", True), ("a b c d e", False)])
def test_well_formed_request_id_of_the_proxy_is_kept(client, request_id, is_kept):
    response = client.get("/health", headers={"X-Request-Id": request_id})

    assert (response.headers["X-Request-Id"] == request_id) is is_kept


def test_log_holds_no_credentials_or_passenger_data(operator_client, operator, log):
    operator_client.post("/auth/login", json={"email": operator.email, "password": PASSWORD})
    operator_client.get("/buses?search=Silva")
    operator_client.get("/Silva")

    assert len(log.records) == 3
    for secret in (operator.email, PASSWORD, operator_client.session.access_token, "Silva"):
        assert secret not in log.text


def test_unexpected_error_is_logged_without_its_message(app, operator_client, log, monkeypatch):
    def raise_error(_actor, **query):
        raise ValueError(query["search"])

    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr(buses, "list_buses", raise_error)

    response = operator_client.get("/buses?search=Silva")

    assert get_error(response) == (500, "internal_error")
    assert "ValueError" in log.text
    assert "in raise_error" in log.text
    assert "Silva" not in log.text + response.text


def test_unexpected_error_is_logged_without_the_path(app, operator_client, log, monkeypatch):
    def raise_error(_actor, _conversation_id):
        raise ValueError

    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr(conversation_list, "get_conversation_summary", raise_error)

    operator_client.get("/conversations/Silva")

    assert "ValueError" in log.text
    assert "Silva" not in log.text


def test_body_of_another_content_type_is_refused(operator_client, trip):
    response = operator_client.patch(
        f"/buses/{trip.bus_id}", data='{"seats": 20}', content_type="text/plain"
    )

    assert get_error(response) == (400, "bad_request")
