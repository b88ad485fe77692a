"""Searches successful responses, and the pulls that follow them, for values that the reader may not see."""

import pytest

from tests.api_contract.example import OK, ORGANISATION_WIDE_IDS, PUBLIC, Credential, Id
from tests.api_contract.operations import MUTATIONS, OPERATIONS, get_operation
from tests.api_contract.responses import extract_text
from tests.api_contract.seed import HOURLY_RATE, UNIT_COST

COSTS = {str(UNIT_COST), str(HOURLY_RATE)}
FULL_PULL = get_operation("GET /sync/pull")
READERS = ("operator", "other_site_manager", "other_organisation_admin")
# A part is shared by all sites and lists the ids, but no other field, of the assets that used it.
SITE_PRIVATE_PLACEHOLDERS = {*Id, *Credential} - ORGANISATION_WIDE_IDS - {Id.ASSET, Credential.OPERATOR_EMAIL}
PERMITTED_CASES = [
    (operation, reader)
    for operation in OPERATIONS
    for reader in READERS
    if operation.example.access != PUBLIC and getattr(operation.example.access, reader) == OK
]


@pytest.fixture
def hidden_values(api):
    site = api.site
    return {
        "operator": {*COSTS, api.other_site.private_text},
        "other_site_manager": {site.private_text, *map(site.values.get, SITE_PRIVATE_PLACEHOLDERS)},
        "other_organisation_admin": {site.private_text, *site.values.values()},
    }


def find_values(response, values):
    text = extract_text(response)
    return {value for value in values if value in text}


def test_manager_pull_contains_the_values_that_others_may_not_see(api):
    expected_values = {*COSTS, api.site.private_text, api.site.values[Id.STARTED_WORK_ORDER]}

    assert find_values(api.send_example(FULL_PULL, "manager"), expected_values) == expected_values


@pytest.mark.parametrize(("operation", "reader"), PERMITTED_CASES, ids=str)
def test_response_contains_no_hidden_value(api, hidden_values, operation, reader):
    assert find_values(api.send_example(operation, reader), hidden_values[reader]) == set()


@pytest.mark.parametrize("operation", MUTATIONS, ids=str)
def test_pull_after_a_mutation_contains_no_hidden_value(api, hidden_values, operation):
    api.send_example(operation, operation.permitted_caller)

    found_values = {
        reader: find_values(api.pull_changes(reader), hidden_values[reader]) for reader in READERS
    }

    assert found_values == {reader: set() for reader in READERS}
