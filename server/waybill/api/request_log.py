"""Gives each request an id, the common response headers and one log line."""

import logging
import re
import time
import uuid

from flask import Flask, Response, g, request

from waybill.clock import format_time, get_current_time

REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")

logger = logging.getLogger("waybill.requests")


def init_request_log(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_finish_request)


def _start_request() -> None:
    received_id = request.headers.get("X-Request-Id", "")
    g.request_id = received_id if REQUEST_ID_PATTERN.fullmatch(received_id) else uuid.uuid4().hex
    g.request_started_at = time.perf_counter()


def _finish_request(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    response.headers["X-Server-Time"] = format_time(get_current_time())
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    # The URL rule stands in for the URL, whose path and query can hold passenger data.
    logger.info(
        "%s %s %d %.1fms",
        request.method,
        request.url_rule or "(no route)",
        response.status_code,
        (time.perf_counter() - g.request_started_at) * 1000,
    )
    return response
