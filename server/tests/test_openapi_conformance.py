"""Schemathesis: no input causes a server error, and every response matches the document."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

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
from waybill.gateways.events import convert_to_json

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "15"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
for_each_operation = pytest.mark.parametrize("operation_id", OPERATIONS)


@pytest.fixture
def sample_data(app):
    return create_sample_data()


@pytest.fixture
def token(operation_id, sample_data):
    return create_token(operation_id, sample_data)


def mix_in_valid_values(case, request, random):
    """Replace most generated values with valid ones, so that requests get past the lookups."""
    generated_values = case.query if case.method == "GET" else case.body
    for target, valid_values in (
        (case.path_parameters, request.path_values),
        (generated_values, request.values),
    ):
        if isinstance(target, dict):
            for name, value in convert_to_json(valid_values).items():
                if name in target and random.random() < (0.9 if name.endswith("_id") else 0.5):
                    target[name] = value


def test_document_is_valid_openapi():
    schema.validate()

    assert len(list(schema.get_all_operations())) == len(OPERATIONS)


@for_each_operation
def test_response_to_a_valid_request_conforms(operation_id, app, sample_data, token):
    request = build_request(operation_id, sample_data)

    response = send_request(create_bearer_client(app, token), operation_id, request)

    schema.find_operation_by_id(operation_id).validate_response(response)
    assert response.status_code < 500


@for_each_operation
@pytest.mark.usefixtures("discard_request_writes")
def test_responses_to_generated_requests_conform(operation_id, app, sample_data, token):
    operation = schema.find_operation_by_id(operation_id)
    cases = st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)

    @settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    @given(cases, st.randoms(use_true_random=True))
    def check_case(case, random):
        mix_in_valid_values(case, build_request(operation_id, sample_data), random)
        limiter.reset()
        with app.app_context():
            response = case.call(app=app, headers={"Authorization": f"Bearer {token}"})
        case.validate_response(response, checks=CHECKS)

    check_case()
