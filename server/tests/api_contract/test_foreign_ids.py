"""Replaces one id at a time, in an otherwise valid request, with an id outside the caller's scope."""

import pytest

from tests.api_contract.example import INVALID, NOT_FOUND, OK, ORGANISATION_WIDE_IDS, Id, NewId
from tests.api_contract.locations import format_location, replace_value, walk_values
from tests.api_contract.operations import OPERATIONS
from tests.api_contract.responses import extract_text, get_outcome

# The outcome is NOT_FOUND except in these cases.
EXPECTED_OUTCOMES = {
    # A filter that matches nothing.
    ("POST /exports", Id.STARTED_WORK_ORDER): OK,
    ("POST /exports", Id.SITE): OK,
    ("POST /exports", Id.OPERATOR): OK,
    ("POST /exports", Id.PART): OK,
    # An idempotent mutation that ignores an id which its parent does not have.
    ("notification.mark_read", Id.NOTIFICATION): OK,
    ("asset_document.remove", Id.DOCUMENT): OK,
    ("attachment.delete", Id.PHOTO): OK,
    # The run does not match the template's assets or items.
    ("inspection_run.submit", Id.ASSET): INVALID,
    ("inspection_run.submit", Id.INSPECTION_ITEM): "inspection_incomplete",
}


def list_cases(is_included):
    return [
        pytest.param(operation, location, value, id=f"{operation}-{format_location(location)}")
        for operation in OPERATIONS
        for location, value in walk_values(operation.example.inputs)
        if is_included(operation, value)
    ]


def is_site_scoped(operation, value):
    return (
        isinstance(value, Id)
        and value not in ORGANISATION_WIDE_IDS - {Id.SITE}
        and operation.permitted_caller != "admin"
    )


def send_with_id(api, operation, location, record_id):
    inputs = replace_value(operation.example.inputs, location, record_id)
    return api.send_example(operation, operation.permitted_caller, inputs)


def count_changes(api, caller):
    page = api.pull_changes(caller).json()
    return len(page["deletions"]) + sum(map(len, page["records"].values()))


@pytest.mark.parametrize(
    ("operation", "location", "placeholder"), list_cases(lambda _, value: isinstance(value, Id))
)
def test_id_of_another_organisation_is_treated_as_unknown(api, operation, location, placeholder):
    response = send_with_id(api, operation, location, api.other_organisation_site.values[placeholder])

    assert get_outcome(response) == EXPECTED_OUTCOMES.get((operation.name, placeholder), NOT_FOUND)
    assert api.other_organisation_site.private_text not in extract_text(response)
    assert count_changes(api, "other_organisation_admin") == 0


@pytest.mark.parametrize(("operation", "location", "placeholder"), list_cases(is_site_scoped))
def test_id_of_another_site_is_treated_as_unknown(api, operation, location, placeholder):
    response = send_with_id(api, operation, location, api.other_site.values[placeholder])

    assert get_outcome(response) == EXPECTED_OUTCOMES.get((operation.name, placeholder), NOT_FOUND)
    assert api.other_site.private_text not in extract_text(response)


@pytest.mark.parametrize(
    ("operation", "location", "placeholder"), list_cases(lambda _, value: isinstance(value, NewId))
)
def test_new_record_cannot_take_an_id_of_another_organisation(api, operation, location, placeholder):
    record_id = api.other_organisation_site.values[placeholder.existing_id]

    response = send_with_id(api, operation, location, record_id)

    assert get_outcome(response) in (NOT_FOUND, INVALID)
