from datetime import UTC, datetime, timedelta

import pytest

from dev.api_client import read_json
from tappet.organisations.server_status import record_heartbeat


def test_updated_settings_sync_to_managers(admin, manager):
    fields = {"name": "Clearwater Ltd", "dailyEditLimit": 80, "currency": "EUR", "hourlyRate": 42.5}
    cursor = manager.pull_changes().cursor

    admin.send_request("PATCH", "/organisation", json=fields)

    assert fields.items() <= manager.pull_changes(cursor).records["organisations"][0].items()


@pytest.mark.parametrize(
    "fields", [{"dailyEditLimit": 0}, {"dailyEditLimit": None}, {"currency": "XYZ"}, {"hourlyRate": -1}]
)
def test_invalid_setting_is_rejected(admin, fields):
    assert admin.send_request("PATCH", "/organisation", json=fields).status_code == 422


def test_settings_require_an_admin(manager):
    assert manager.send_request("PATCH", "/organisation", json={"dailyEditLimit": 80}).status_code == 403


def test_manager_changes_the_timezone_of_their_site(manager, site_id):
    manager.send_request("PATCH", f"/sites/{site_id}", json={"timezone": "Asia/Tokyo"})

    assert manager.get_record("sites", site_id)["timezone"] == "Asia/Tokyo"


def test_manager_cannot_change_another_site(other_site_manager, site_id):
    assert (
        other_site_manager.send_request("PATCH", f"/sites/{site_id}", json={"name": "X"}).status_code == 404
    )


@pytest.mark.parametrize(("elapsed_minutes", "expected_running"), [(1, True), (4, False)])
def test_server_status_follows_the_heartbeat(runtime, admin, time_machine, elapsed_minutes, expected_running):
    record_heartbeat(runtime)
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=elapsed_minutes))

    status = read_json(admin.send_request("GET", "/organisation/server-status"))

    assert status["isWorkerRunning"] is expected_running
