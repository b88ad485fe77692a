from datetime import UTC, datetime

import pytest

from tests.reports.factories import MID_JUNE


@pytest.mark.parametrize(("timezone", "expected_count"), [("Asia/Tokyo", 1), ("America/Chicago", None)])
def test_period_starts_at_the_site_midnight(get_report, add_work_order, admin, timezone, expected_count):
    add_work_order(
        site_id=admin.create_site("Remote", timezone), completed_at=datetime(2026, 5, 31, 20, tzinfo=UTC)
    )

    assert get_report(client=admin)["completedCount"]["value"] == expected_count


@pytest.mark.parametrize("client_name", ["other_site_manager", "other_organisation_admin"])
def test_report_covers_only_the_reader_sites(request, get_report, add_work_order, client_name):
    add_work_order(completed_at=MID_JUNE)

    assert get_report(client=request.getfixturevalue(client_name))["completedCount"]["value"] is None


def test_site_filter_narrows_the_report(get_report, add_work_order, admin, other_site_id):
    add_work_order(completed_at=MID_JUNE)
    add_work_order(completed_at=MID_JUNE, site_id=other_site_id)

    assert get_report(client=admin, siteIds=[other_site_id])["completedCount"]["value"] == 1


def test_reversed_period_is_rejected(manager):
    response = manager.send_request(
        "GET", "/reports", params={"startDate": "2026-06-02", "endDate": "2026-06-01"}
    )

    assert response.status_code == 422


def test_each_site_of_one_report_uses_its_own_midnight(get_report, add_work_order, admin):
    first_of_june_in_tokyo = datetime(2026, 5, 31, 20, tzinfo=UTC)
    add_work_order(site_id=admin.create_site("East", "Asia/Tokyo"), completed_at=first_of_june_in_tokyo)
    add_work_order(site_id=admin.create_site("West", "America/Chicago"), completed_at=first_of_june_in_tokyo)

    assert get_report(client=admin)["completedCount"] == {"value": 1, "previousValue": 1}
