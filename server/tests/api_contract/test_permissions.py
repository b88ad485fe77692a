import pytest

from tests.api_contract.example import OK
from tests.api_contract.operations import OPERATIONS
from tests.api_contract.responses import get_outcome

CASES = [
    (operation, caller, expected_outcome)
    for operation in OPERATIONS
    for caller, expected_outcome in operation.example.access._asdict().items()
]


@pytest.mark.parametrize(("operation", "caller", "expected_outcome"), CASES, ids=str)
def test_caller_gets_the_expected_outcome(api, operation, caller, expected_outcome):
    response = api.send_example(operation, caller)

    assert get_outcome(response) == expected_outcome, response.text[:500]


def test_every_example_is_expected_to_succeed_for_some_caller():
    assert [operation.name for operation in OPERATIONS if OK not in operation.example.access] == []
