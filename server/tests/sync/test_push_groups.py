import asyncio
import json
from datetime import UTC, datetime

import pytest

from dev.api_client import build_mutation
from tappet.authentication.dependencies import resolve_actor
from tappet.core.errors import ServiceUnavailableError
from tappet.sync import push_queue
from tappet.sync.push import process_pushes
from tappet.sync.push_queue import PushQueue
from tappet.sync.push_request import parse_push
from tappet.sync.schemas import PushRequest
from tests.factories import build_work_order_payload


@pytest.fixture
def build_push(runtime):
    def build_client_push(client, *mutations):
        now = datetime.now(UTC)
        request = PushRequest.model_validate({"sentAt": now.isoformat(), "mutations": list(mutations)})
        return parse_push(request, resolve_actor(runtime, client.token), received_at=now)

    return build_client_push


def build_create_mutation(site_id, **fields):
    return build_mutation("work_order.create", build_work_order_payload(site_id, **fields))


def list_statuses(responses):
    return [[result["status"] for result in json.loads(response)["results"]] for response in responses]


def submit_concurrently(pushes, processor):
    async def submit_all_pushes():
        queue = PushQueue()
        return await asyncio.gather(
            *(queue.submit_push(push, processor) for push in pushes), return_exceptions=True
        )

    return asyncio.run(submit_all_pushes())


def get_group_sizes(pushes):
    return [str(len(pushes))] * len(pushes)


def test_rejection_does_not_affect_another_push_of_the_group(runtime, build_push, manager, operator, site_id):
    pushes = [
        build_push(manager, build_create_mutation(site_id)),
        build_push(operator, build_create_mutation(site_id, title="")),
    ]

    assert list_statuses(process_pushes(runtime, pushes)) == [["applied"], ["rejected"]]


def test_push_repeated_in_one_group_is_applied_once(runtime, build_push, manager, site_id):
    push = build_push(manager, build_create_mutation(site_id))

    process_pushes(runtime, [push, push])

    assert len(manager.list_records("workOrders")) == 1


def test_each_push_of_a_group_keeps_its_own_scope(
    runtime, build_push, manager, other_site_manager, work_order
):
    pushes = [
        build_push(client, build_mutation("work_order.start", {"id": work_order["id"]}))
        for client in (manager, other_site_manager)
    ]

    assert list_statuses(process_pushes(runtime, pushes)) == [["applied"], ["rejected"]]


def test_each_response_of_a_group_holds_only_its_own_records(
    runtime, build_push, manager, other_site_manager, site_id, other_site_id
):
    pushes = [
        build_push(manager, build_create_mutation(site_id)),
        build_push(other_site_manager, build_create_mutation(other_site_id)),
    ]

    records = [json.loads(response)["records"]["workOrders"] for response in process_pushes(runtime, pushes)]

    assert [[record["siteId"] for record in page] for page in records] == [[site_id], [other_site_id]]


def test_pushes_that_wait_together_form_one_group(build_push, manager):
    assert submit_concurrently([build_push(manager)] * 4, get_group_sizes) == ["1", "3", "3", "3"]


def test_group_holds_at_most_200_mutations(build_push, manager, site_id):
    push = build_push(manager, *[build_create_mutation(site_id)] * 100)

    assert submit_concurrently([push] * 4, get_group_sizes) == ["1", "2", "2", "1"]


def test_organisations_are_never_grouped(build_push, manager, other_organisation_admin):
    pushes = [build_push(manager), build_push(other_organisation_admin)] * 2

    assert submit_concurrently(pushes, get_group_sizes) == ["1"] * 4


def test_failed_group_leaves_its_other_pushes_queued(build_push, manager):
    error = RuntimeError("The group failed")

    def fail_for_groups(pushes):
        if len(pushes) > 1:
            raise error
        return ["done"]

    assert submit_concurrently([build_push(manager)] * 3, fail_for_groups) == ["done", error, "done"]


def test_push_that_waits_past_the_lock_timeout_is_refused(build_push, manager, monkeypatch):
    monkeypatch.setattr(push_queue, "LOCK_TIMEOUT_SECONDS", 0)

    _, second_result = submit_concurrently([build_push(manager)] * 2, get_group_sizes)

    assert isinstance(second_result, ServiceUnavailableError)
