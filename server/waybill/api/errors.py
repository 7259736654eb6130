"""Turns every exception into the `{code, message, errors?, details?}` response."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from flask import Flask, request
from flask.typing import ResponseReturnValue
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, UnprocessableEntity

from waybill.gateways.events import convert_to_json
from waybill.services import errors

SERVICE_ERROR_STATUSES = {
    errors.UnauthorizedError: HTTPStatus.UNAUTHORIZED,
    errors.ForbiddenError: HTTPStatus.FORBIDDEN,
    errors.NotFoundError: HTTPStatus.NOT_FOUND,
    errors.VersionConflictError: HTTPStatus.CONFLICT,
    errors.RuleError: HTTPStatus.UNPROCESSABLE_ENTITY,
    errors.ServiceUnavailableError: HTTPStatus.SERVICE_UNAVAILABLE,
}
HTTP_ERROR_CODES: dict[int | None, str] = {
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.TOO_MANY_REQUESTS: "rate_limited",
    HTTPStatus.INTERNAL_SERVER_ERROR: "internal_error",
}

logger = logging.getLogger(__name__)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(errors.ServiceError, _handle_service_error)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(UnprocessableEntity, _handle_invalid_input)
    app.register_error_handler(RequestEntityTooLarge, _handle_large_payload)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(PoolTimeoutError, _handle_database_outage)


def serialize_error(error: errors.ServiceError) -> dict[str, Any]:
    body: dict[str, Any] = {"code": error.code, "message": error.message}
    if error.field:
        body["errors"] = {error.field: [error.message]}
    if error.details:
        body["details"] = convert_to_json(error.details)
    return body


def flatten_field_errors(messages: Mapping[Any, Any], prefix: str = "") -> dict[str, list[str]]:
    """Turn marshmallow's nested messages into dotted field names, such as `stops.2.name`."""
    field_errors: dict[str, list[str]] = {}
    for key, value in messages.items():
        field = prefix if key == "_schema" and prefix else f"{prefix}.{key}".lstrip(".")
        if isinstance(value, Mapping):
            field_errors.update(flatten_field_errors(value, field))
        else:
            field_errors[field] = [str(message) for message in value]
    return field_errors


def _handle_service_error(error: errors.ServiceError) -> ResponseReturnValue:
    status = next(
        status for kind, status in SERVICE_ERROR_STATUSES.items() if isinstance(error, kind)
    )
    headers = {"WWW-Authenticate": "Bearer"} if status == HTTPStatus.UNAUTHORIZED else {}
    return serialize_error(error), status, headers


def _handle_http_error(error: HTTPException) -> ResponseReturnValue:
    body = {"code": HTTP_ERROR_CODES.get(error.code, "bad_request"), "message": error.description}
    headers = [header for header in error.get_headers() if header[0] != "Content-Type"]
    return body, error.code or HTTPStatus.BAD_REQUEST, headers


def _handle_invalid_input(error: UnprocessableEntity) -> ResponseReturnValue:
    field_errors: dict[str, list[str]] = {}
    for location_messages in getattr(error, "data", {}).get("messages", {}).values():
        field_errors.update(flatten_field_errors(location_messages))
    body = {"code": "invalid_input", "message": "The request is invalid", "errors": field_errors}
    return body, HTTPStatus.UNPROCESSABLE_ENTITY


def _handle_large_payload(_error: RequestEntityTooLarge) -> ResponseReturnValue:
    max_bytes = request.max_content_length
    body = {
        "code": "payload_too_large",
        "message": f"The body must be at most {max_bytes} bytes",
        "details": {"max_bytes": max_bytes},
    }
    return body, HTTPStatus.REQUEST_ENTITY_TOO_LARGE


def _handle_database_outage(error: Exception) -> ResponseReturnValue:
    logger.error("The database is unavailable", exc_info=error)
    return _handle_service_error(errors.ServiceUnavailableError("The database is unavailable"))
