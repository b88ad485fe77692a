from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories import create_asset
from tests.support import get_error_code


def approve_request(client, work_request, **fields):
    return client.send_request(
        "POST", f"/work-requests/{work_request['id']}/approve", json={"title": "Fix the leak", **fields}
    )


def decline_request(client, work_request):
    return client.send_request(
        "POST", f"/work-requests/{work_request['id']}/decline", json={"reason": "Known"}
    )


def test_approval_creates_a_work_order_with_the_text_and_photo(manager, work_request):
    work_order_id = approve_request(manager, work_request).json()["workOrderId"]

    work_order = manager.get_record("workOrders", work_order_id)
    assert work_order["description"] == "Water on the floor\n\nLocation: Line 1\nRequested by: Sam Reed"
    assert [attachment["id"] for attachment in work_order["attachments"]] == [work_request["photoId"]]


def test_two_simultaneous_approvals_create_one_work_order(manager, work_request):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(approve_request, [manager] * 2, [work_request] * 2))

    [work_order] = manager.list_records("workOrders")
    assert [response.json()["workOrderId"] for response in responses] == [work_order["id"]] * 2


def test_operator_reads_the_photo_only_after_approval(manager, operator, work_request):
    photo_path = f"/media/{work_request['photoId']}"
    status_before = operator.send_request("GET", photo_path).status_code

    approve_request(manager, work_request)

    assert (status_before, operator.send_request("GET", photo_path).status_code) == (404, 200)


def test_decline_records_the_reason(manager, work_request):
    record = decline_request(manager, work_request).json()

    assert (record["status"], record["declineReason"]) == ("declined", "Known")


def test_declined_request_cannot_be_approved(manager, work_request):
    decline_request(manager, work_request)

    assert get_error_code(approve_request(manager, work_request)) == "request_already_decided"


@pytest.mark.parametrize("decide_request", [approve_request, decline_request])
def test_same_decision_by_a_second_manager_is_rejected(admin, manager, work_request, decide_request):
    decide_request(manager, work_request)

    assert get_error_code(decide_request(admin, work_request)) == "request_already_decided"


def test_approval_with_an_asset_of_another_site_leaves_the_request_pending(
    admin, other_site_id, work_request
):
    response = approve_request(admin, work_request, assetId=create_asset(admin, other_site_id)["id"])

    assert response.status_code == 422
    assert admin.get_record("workRequests", work_request["id"])["status"] == "pending"


def test_deleting_the_work_order_syncs_the_request(manager, work_request):
    work_order_id = approve_request(manager, work_request).json()["workOrderId"]

    records = manager.apply_mutation("work_order.delete", {"id": work_order_id})

    assert [record["workOrderId"] for record in records["workRequests"]] == [None]


@pytest.mark.usefixtures("work_request")
@pytest.mark.parametrize("client_name", ["operator", "other_site_manager"])
def test_request_syncs_only_to_the_managers_of_its_site(request, client_name):
    assert request.getfixturevalue(client_name).list_records("workRequests") == []


@pytest.mark.parametrize(("client_name", "expected_status"), [("operator", 403), ("other_site_manager", 404)])
def test_approval_requires_a_manager_of_the_site(request, work_request, client_name, expected_status):
    assert approve_request(request.getfixturevalue(client_name), work_request).status_code == expected_status
