import pytest

from tests.factories import complete_work_order


@pytest.mark.parametrize("lead_days", [2, 7])
def test_completing_reopening_and_completing_gives_one_next_work_order(plant, lead_days):
    plant.create_schedule(basis="completion", leadDays=lead_days)
    [work_order] = plant.list_work_orders()

    complete_work_order(plant.admin, work_order)
    plant.admin.apply_mutation("work_order.reopen", {"id": work_order["id"]})
    complete_work_order(plant.admin, work_order)
    plant.run_worker_at("2025-01-30T06:00")

    assert plant.list_due_dates() == ["2025-01-08", "2025-01-13"]


def test_reopened_work_order_blocks_the_next_one(plant):
    plant.create_schedule(basis="completion", leadDays=2)
    plant.complete_latest_work_order()

    plant.mutate_latest_work_order("work_order.reopen")
    plant.run_worker_at("2025-01-30T06:00")

    assert plant.list_outcomes() == ["open"]


@pytest.mark.parametrize(
    ("mutation_type", "payload"),
    [
        ("work_order.cancel", {}),
        ("work_order.delete", {}),
        ("work_order.update", {"fields": {"assetId": None}}),
    ],
)
def test_schedule_continues_after_its_work_order_is_withdrawn(plant, mutation_type, payload):
    plant.create_schedule(basis="completion", leadDays=2)

    plant.mutate_latest_work_order(mutation_type, **payload)
    plant.run_worker_at("2025-01-13T06:00")

    assert plant.list_due_dates()[-1] == "2025-01-15"


def test_deleting_a_completed_work_order_keeps_the_next_date(plant):
    plant.create_schedule(basis="completion", leadDays=2)
    plant.complete_latest_work_order()

    plant.mutate_latest_work_order("work_order.delete")

    assert plant.get_target()["nextDueAt"] == "2025-01-13T15:00:00.000Z"


def test_new_first_due_date_replaces_the_date_counted_from_completion(plant):
    schedule = plant.create_schedule(basis="completion", leadDays=2)
    plant.complete_latest_work_order()

    plant.update_schedule(schedule, basis="completion", firstDueAt="2025-03-03T15:00:00Z")

    assert plant.get_target()["nextDueAt"] == "2025-03-03T15:00:00.000Z"
