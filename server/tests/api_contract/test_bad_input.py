"""Seeded property tests. For a long run, set PROPERTY_EXAMPLE_COUNT to 100."""

import logging
import os
from base64 import urlsafe_b64encode

import pytest
from hypothesis import HealthCheck, Phase, given, seed, settings
from structlog.testing import capture_logs

from tappet.app import API_PREFIX
from tests.api_contract.encoding import MULTIPART_CONTENT_TYPE, encode_request
from tests.api_contract.example import INVALID, OK, UNAUTHORIZED
from tests.api_contract.locations import replace_value
from tests.api_contract.operations import OPERATIONS, PAGES, ROUTES, get_operation
from tests.api_contract.responses import get_outcome
from tests.api_contract.strategies import alter_inputs, corrupt_request

PROPERTY_SETTINGS = settings(
    max_examples=int(os.environ.get("PROPERTY_EXAMPLE_COUNT", "5")),
    derandomize=True,
    deadline=None,
    # An input differs from a valid one in at most two values, which leaves little to shrink.
    phases=[Phase.generate],
    suppress_health_check=[HealthCheck.too_slow, HealthCheck.function_scoped_fixture],
)
PAYLOAD_LOCATION = ("json", "mutations", 0, "payload")
OPERATIONS_WITH_INPUTS = [operation for operation in OPERATIONS if operation.example.inputs]
ROUTES_WITH_BODY = [route for route in (*ROUTES, *PAGES) if route.example.json or route.example.form]


@pytest.fixture
def assert_handled(api, caplog):
    """Assert that a request causes no 5xx, logs no error such as mutation_failed, and breaks no pull."""

    def assert_request_handled(operation, request):
        caplog.clear()
        with capture_logs() as log_entries:
            response = api.send_request(operation.permitted_caller, request)
            if api.has_changes:
                api.pull_changes("admin")
        assert response.status_code < 500, response.text
        assert [entry for entry in log_entries if entry["log_level"] == "error"] == []
        assert [record.exc_info for record in caplog.records if record.levelno >= logging.ERROR] == []
        return response

    return assert_request_handled


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUTS, ids=str)
def test_altered_values_cause_no_server_error(api, assert_handled, operation):
    @seed(operation.name)
    @PROPERTY_SETTINGS
    @given(alter_inputs(operation))
    def check_inputs(inputs):
        assert_handled(operation, encode_request(operation, api.site.resolve_placeholders(inputs)))

    check_inputs()


@pytest.mark.parametrize(
    ("operation_name", "location", "value", "expected_outcome"),
    [
        ("work_order.start", (*PAYLOAD_LOCATION, "id"), "\x00", INVALID),
        ("work_order.start", (*PAYLOAD_LOCATION, "\x00"), 1, INVALID),
        ("stock.adjust", (*PAYLOAD_LOCATION, "delta"), "1e-999999999", INVALID),
        ("PATCH /organisation", ("json", "hourlyRate"), "1e-999999999", INVALID),
        ("POST /schedules", ("json", "firstDueAt"), "1900-01-01T00:00:00+23:59", INVALID),
        ("POST /work-requests/{request_id}/approve", ("json", "dueAt"), "2200-12-31T23:59:59-23:59", INVALID),
        ("POST /schedules", ("json", "meterInterval"), 999_999_999, OK),
        ("stock.adjust", (*PAYLOAD_LOCATION, "delta"), 999_999_999, OK),
    ],
)
def test_rarely_generated_value_gets_the_expected_outcome(
    api, assert_handled, operation_name, location, value, expected_outcome
):
    operation = get_operation(operation_name)
    inputs = api.site.resolve_placeholders(replace_value(operation.example.inputs, location, value))

    response = assert_handled(operation, encode_request(operation, inputs))

    assert get_outcome(response) == expected_outcome


@pytest.mark.parametrize("operation", ROUTES_WITH_BODY, ids=str)
def test_corrupt_body_causes_no_server_error(api, assert_handled, operation):
    valid_request = encode_request(operation, api.site.resolve_placeholders(operation.example.inputs))

    @seed(operation.name)
    @PROPERTY_SETTINGS
    @given(corrupt_request(valid_request))
    def check_request(request):
        assert_handled(operation, request)

    check_request()


def test_request_page_rejects_a_charset_that_cannot_decode_the_form(api):
    operation = get_operation("POST /request/{token}")
    request = encode_request(operation, api.site.resolve_placeholders(operation.example.inputs))
    request["headers"]["Content-Type"] = f"{MULTIPART_CONTENT_TYPE}; charset=undefined"

    assert get_outcome(api.send_request("anonymous", request)) == INVALID


@pytest.mark.parametrize(
    "token_header",
    [b"", b"\xff", b'{"alg":"none"}', b'{"alg":[]}', pytest.param(b"[" * 5000, id="deep nesting")],
)
def test_malformed_token_is_unauthorized(http_client, token_header):
    token = f"{urlsafe_b64encode(token_header).decode()}.e30."

    response = http_client.get(f"{API_PREFIX}/sync/pull", headers={"Authorization": f"Bearer {token}"})

    assert get_outcome(response) == UNAUTHORIZED
