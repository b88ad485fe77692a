from tests.factories import create_work_order
from tests.support import list_notifications


def test_operator_report_notifies_the_site_manager(operator, manager, site_id, asset):
    work_order = create_work_order(operator, site_id, assetId=asset["id"])

    [notification] = list_notifications(manager, "problem_reported")

    assert (notification["refId"], notification["title"]) == (
        work_order["id"],
        "Luis Moreno reported a problem",
    )


def test_notification_says_that_the_asset_is_down(operator, manager, site_id, asset):
    operator.apply_mutation("asset.update", {"id": asset["id"], "fields": {"status": "down"}})

    create_work_order(operator, site_id, assetId=asset["id"])

    assert list_notifications(manager, "problem_reported")[0]["body"].endswith("Cooling water pump 2 is down")


def test_manager_of_another_site_is_not_notified(operator, other_site_manager, site_id):
    create_work_order(operator, site_id)

    assert list_notifications(other_site_manager, "problem_reported") == []


def test_work_order_from_a_manager_is_not_a_problem_report(admin, manager, site_id):
    create_work_order(admin, site_id)

    assert list_notifications(manager, "problem_reported") == []
