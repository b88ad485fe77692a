from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.api_client import build_mutation, generate_id
from tests.factories import build_work_order_payload, create_work_order


def build_create_mutation(site_id, **fields):
    return build_mutation("work_order.create", build_work_order_payload(site_id, **fields))


def list_error_codes(response):
    return [result["error"] and result["error"]["code"] for result in response["results"]]


def test_replay_returns_the_same_response(manager, site_id):
    mutations = [build_create_mutation(site_id), build_create_mutation(site_id, title="")]
    first_response = manager.push_mutations(mutations)

    assert manager.push_mutations(mutations) == first_response


def test_mutation_repeated_in_one_push_is_applied_once(manager, work_order):
    mutation = build_mutation("work_order.start", {"id": work_order["id"]})

    response = manager.push_mutations([mutation, mutation])

    assert [entry["kind"] for entry in response["records"]["workOrders"][0]["activity"]] == [
        "created",
        "started",
    ]


@pytest.mark.parametrize(
    "invalid_mutation",
    [
        build_mutation("work_order.explode", {}),
        build_mutation("work_order.start", {"id": "not a uuid"}),
        build_mutation("work_order.create", {"id": generate_id(), "siteId": generate_id(), "title": "a\x00"}),
        {"id": generate_id(), "type": "work_order.start"},
        "text",
    ],
    ids=["unknown type", "invalid payload", "NUL in text", "incomplete envelope", "not an object"],
)
def test_invalid_mutation_is_rejected_alone(manager, site_id, invalid_mutation):
    response = manager.push_mutations(
        [build_create_mutation(site_id), invalid_mutation, build_create_mutation(site_id)]
    )

    assert list_error_codes(response) == [None, "validation_error", None]


def test_constraint_violation_is_rejected_without_using_a_number(manager, site_id, work_order):
    response = manager.push_mutations(
        [build_create_mutation(site_id, id=work_order["id"]), build_create_mutation(site_id)]
    )

    assert [record["number"] for record in response["records"]["workOrders"]] == [2]


def test_rejection_rolls_back_the_mutation(manager, work_order):
    fields = {"title": "Changed", "assetId": generate_id()}

    manager.try_mutation("work_order.update", {"id": work_order["id"], "fields": fields})

    assert manager.get_record("workOrders", work_order["id"]) == work_order


def test_mutation_is_rejected_with_its_dependency(manager, site_id, work_order):
    rejected_mutation = build_create_mutation(site_id, title="")
    dependent_mutation = build_mutation(
        "work_order.start", {"id": work_order["id"]}, dependsOn=[rejected_mutation["id"]]
    )

    response = manager.push_mutations([rejected_mutation, dependent_mutation])

    assert list_error_codes(response) == ["validation_error", "dependency_rejected"]


def test_mutation_is_rejected_with_a_dependency_from_an_earlier_push(manager, site_id, work_order):
    rejected_mutation = build_create_mutation(site_id, title="")
    manager.push_mutations([rejected_mutation])

    code = manager.try_mutation(
        "work_order.start", {"id": work_order["id"]}, dependsOn=[rejected_mutation["id"]]
    )

    assert code == "dependency_rejected"


def test_another_member_cannot_replay_a_stored_result(manager, other_organisation_admin, site_id):
    mutation = build_create_mutation(site_id)
    manager.push_mutations([mutation])

    assert list_error_codes(other_organisation_admin.push_mutations([mutation])) == ["not_found"]


def test_concurrent_creates_get_consecutive_numbers(manager, site_id):
    with ThreadPoolExecutor(8) as executor:
        work_orders = list(executor.map(lambda _: create_work_order(manager, site_id), range(16)))

    assert sorted(work_order["number"] for work_order in work_orders) == list(range(1, 17))


def test_push_rejects_more_than_200_mutations(manager):
    response = manager.send_request(
        "POST", "/sync/push", json={"sentAt": "2027-01-01T00:00:00Z", "mutations": [{}] * 201}
    )

    assert "at most 200" in response.json()["error"]["message"]


def test_push_rejects_more_than_2_megabytes(manager):
    response = manager.send_request("POST", "/sync/push", json={"mutations": ["x" * 2_100_000]})

    assert response.json()["error"] == {
        "code": "payload_too_large",
        "message": "The request body exceeds the limit of 2 MB",
    }
