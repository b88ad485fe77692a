import pytest


@pytest.mark.parametrize("basis", ["fixed", "completion"])
def test_retired_asset_gets_no_new_work(plant, basis):
    plant.create_schedule(basis=basis)
    plant.update_asset(status="retired")

    plant.run_worker_at("2025-01-30T06:00")

    assert plant.list_outcomes() == []
    assert plant.list_work_orders() == []


def test_reinstated_asset_rejoins_at_the_next_date(plant):
    plant.create_schedule()
    plant.update_asset(status="retired")
    plant.move_clock("2025-01-30T06:00")

    plant.update_asset(status="running")
    plant.run_worker_at("2025-02-05T06:00")

    assert plant.list_outcomes() == ["open"]


def test_deleted_asset_leaves_its_schedule(plant):
    targets = plant.build_two_targets()
    plant.create_schedule(targets=targets)

    plant.admin.apply_mutation("asset.delete", {"id": plant.asset["id"]})

    assert plant.get_target()["assetId"] == targets[1]["assetId"]


def test_deleting_the_only_asset_deletes_the_schedule(plant):
    plant.create_schedule(leadDays=2)
    plant.complete_latest_work_order()

    plant.admin.apply_mutation("asset.delete", {"id": plant.asset["id"]})

    assert plant.admin.list_records("schedules") == []


def test_schedule_moves_with_its_only_asset(plant):
    schedule = plant.create_schedule()
    site_id = plant.admin.create_site("North depot")

    plant.update_asset(siteId=site_id)

    assert plant.admin.get_record("schedules", schedule["id"])["siteId"] == site_id


def test_each_asset_gets_work_at_its_own_site_after_one_moves(plant):
    targets = plant.build_two_targets()
    plant.create_schedule(targets=targets)
    site_id = plant.admin.create_site("North depot")

    plant.update_asset(siteId=site_id)
    plant.run_worker_at("2025-01-08T06:00")

    site_ids = {work_order["assetId"]: work_order["siteId"] for work_order in plant.list_work_orders()}
    assert site_ids == {plant.asset["id"]: site_id, targets[1]["assetId"]: plant.site_id}


def test_move_to_another_time_zone_repeats_no_date(plant):
    plant.create_schedule(firstDueAt="2024-06-05T15:00:00Z")

    plant.update_asset(siteId=plant.admin.create_site("Lyon", "Europe/Paris"))
    plant.run_worker_at("2025-01-09T06:00")

    assert plant.list_outcomes() == ["open"]
