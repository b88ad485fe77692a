import pytest

from dev.api_client import read_json


def set_site_timezone(plant, timezone):
    read_json(plant.admin.send_request("PATCH", f"/sites/{plant.site_id}", json={"timezone": timezone}))


@pytest.mark.parametrize("basis", ["fixed", "completion"])
def test_new_site_timezone_keeps_the_local_time_of_day(plant, basis):
    plant.create_schedule(basis=basis)

    set_site_timezone(plant, "America/Chicago")

    assert plant.get_target()["nextDueAt"] == "2025-01-08T21:00:00.000Z"


def test_new_site_timezone_keeps_the_weekday_of_later_dates(plant):
    plant.create_schedule()

    set_site_timezone(plant, "Pacific/Auckland")
    plant.run_worker_at("2025-01-07T12:00")

    assert plant.get_target()["nextDueAt"] == "2025-01-15T02:00:00.000Z"


def test_only_the_asset_that_moves_takes_the_timezone_of_its_new_site(plant):
    targets = plant.build_two_targets()
    plant.create_schedule(targets=targets)

    plant.update_asset(siteId=plant.admin.create_site("Lyon", "Europe/Paris"))
    plant.run_worker_at("2025-01-08T06:00")

    utc_times = {work_order["assetId"]: work_order["dueAt"][11:16] for work_order in plant.list_work_orders()}
    assert utc_times == {plant.asset["id"]: "14:00", targets[1]["assetId"]: "15:00"}
