"""Replaces one value of a valid request at a time, which random generation rarely achieves."""

from dataclasses import replace

import pytest

from tests.support.client import create_bearer_client
from tests.support.sample_data import create_sample_data
from tests.support.sample_requests import (
    OPENAPI_DOCUMENT,
    OPERATIONS,
    build_request,
    create_token,
    send_request,
)
from waybill.api.rate_limits import limiter

BOUNDARY_VALUES = {
    "string": ["", " ", "\0", "\ud800", "%_\\", "ß" * 100, "\ufdfa" * 100, "\u0301", 1, {}],
    "integer": [-1, 0, 1, 2**31 - 1, 2**63, 1.5, "1"],
    "number": [1e308, float("nan"), "1"],
    "boolean": [True, False, "true", []],
    "array": [[], [None], [{}], [[]], "text"],
    "date": ["0001-01-01", "9999-12-31", "2030-02-30", 1],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-23:59",
        "1970-01-01T00:00:00+23:59",
        "2200-12-31T23:59:59Z",
        "2030-01-01T00:00:00",
        1,
    ],
    "uuid": ["00000000-0000-0000-0000-000000000000", "\0", 1, []],
    "binary": [],
}


def get_input_schemas(definition):
    """Return the schema of each query parameter and top-level body field, by name."""
    schemas = {
        parameter["name"]: parameter["schema"]
        for parameter in definition.get("parameters", [])
        if isinstance(parameter, dict) and parameter.get("in") == "query"
    }
    for content in definition.get("requestBody", {}).get("content", {}).values():
        body = content["schema"]
        if "$ref" in body:
            body = OPENAPI_DOCUMENT["components"]["schemas"][body["$ref"].rpartition("/")[2]]
        schemas.update(body["properties"])
    return schemas


def list_boundary_values(schema, is_json):
    values = BOUNDARY_VALUES.get(schema.get("format"), BOUNDARY_VALUES[schema["type"]])
    if is_json:
        return [*values, None]
    # A query or form holds only text, and UTF-8 cannot encode a surrogate.
    return [str(value) for value in values if value != "\ud800"]


@pytest.mark.usefixtures("discard_request_writes")
@pytest.mark.parametrize(
    "operation_id",
    [name for name, operation in OPERATIONS.items() if get_input_schemas(operation.definition)],
)
def test_no_value_causes_a_server_error(operation_id, app):
    data = create_sample_data()
    client = create_bearer_client(app, create_token(operation_id, data))
    operation = OPERATIONS[operation_id]
    request = build_request(operation_id, data)
    is_json = operation.method != "GET" and request.file is None

    schemas = get_input_schemas(operation.definition)
    # An import starts a process for each request, and its column fields share one declaration.
    for name in [name for name in schemas if name.endswith("_column")][1:]:
        del schemas[name]

    for name, schema in schemas.items():
        for value in list_boundary_values(schema, is_json):
            limiter.reset()
            changed_request = replace(request, values={**request.values, name: value})

            response = send_request(client, operation_id, changed_request)

            assert response.status_code < 500, f"{name}={value!r}"
