import pytest

from tests.support import get_error_code


@pytest.mark.parametrize("basis", ["fixed", "completion"])
@pytest.mark.parametrize(
    "changes", [{"title": "Grease all bearings"}, {"firstDueAt": "2025-01-08T18:00:00Z"}]
)
def test_editing_creates_no_duplicate_of_completed_work(plant, basis, changes):
    schedule = plant.create_schedule(leadDays=2)
    plant.complete_latest_work_order()

    plant.update_schedule(schedule, leadDays=2, basis=basis, **changes)
    plant.run_worker_at("2025-01-09T06:00")

    assert plant.list_outcomes() == ["done"]


def test_editing_the_rule_creates_no_duplicate_of_open_work(plant):
    schedule = plant.create_schedule(leadDays=7)

    plant.update_schedule(schedule, leadDays=7, intervalUnit="day")

    assert plant.list_outcomes() == ["open"]


def test_changed_interval_moves_the_next_date(plant):
    schedule = plant.create_schedule(leadDays=2)

    plant.update_schedule(schedule, leadDays=2, intervalUnit="month")

    assert plant.get_target()["nextDueAt"] == "2025-02-08T15:00:00.000Z"


def test_added_asset_gets_the_only_new_work_order(plant):
    schedule = plant.create_schedule(leadDays=2)
    targets = plant.build_two_targets()

    plant.update_schedule(schedule, leadDays=2, targets=targets)

    assert [{"assetId": work_order["assetId"]} for work_order in plant.list_work_orders()] == targets


def test_removing_and_restoring_an_asset_creates_no_duplicate(plant):
    targets = plant.build_two_targets()
    schedule = plant.create_schedule(leadDays=2, targets=targets)

    plant.update_schedule(schedule, leadDays=2, targets=targets[:1])
    plant.update_schedule(schedule, leadDays=2, targets=targets)

    assert len(plant.list_work_orders()) == 2


def test_paused_schedule_creates_no_work(plant):
    plant.send_command(plant.create_schedule(), "pause")

    plant.run_worker_at("2025-01-09T06:00")

    assert plant.list_work_orders() == []


def test_resuming_creates_no_duplicate(plant):
    schedule = plant.create_schedule(leadDays=2)
    plant.complete_latest_work_order()
    plant.send_command(schedule, "pause")

    plant.send_command(schedule, "resume")
    plant.run_worker_at("2025-01-09T06:00")

    assert plant.list_outcomes() == ["done"]


def test_resuming_skips_the_dates_of_the_pause(plant):
    schedule = plant.create_schedule()
    plant.send_command(schedule, "pause")
    plant.move_clock("2025-01-30T06:00")

    plant.send_command(schedule, "resume")

    assert plant.list_outcomes() == []
    assert plant.get_target()["nextDueAt"] == "2025-02-05T15:00:00.000Z"


def test_create_now_creates_the_next_work_order_early(plant):
    plant.send_command(plant.create_schedule(), "work-orders")
    plant.complete_latest_work_order()

    plant.run_worker_at("2025-01-09T06:00")

    assert plant.list_due_dates() == ["2025-01-08"]


def test_create_now_is_refused_while_the_work_is_open(plant):
    response = plant.send_command(plant.create_schedule(leadDays=2), "work-orders")

    assert get_error_code(response) == "no_work_to_create"


def test_repeated_create_request_creates_one_schedule(plant):
    schedule = plant.create_schedule(leadDays=2)

    plant.create_schedule(id=schedule["id"], leadDays=2)

    assert plant.list_outcomes() == ["open"]


def test_work_order_of_a_deleted_schedule_can_be_completed(plant):
    schedule = plant.create_schedule(leadDays=2)
    plant.admin.send_request("DELETE", f"/schedules/{schedule['id']}")

    plant.complete_latest_work_order()

    assert plant.admin.list_records("schedules") == []
    assert plant.list_work_orders()[0]["status"] == "done"
