import pytest

from tests.copilot.factories import create_asset_work_order
from tests.factories import complete_work_order
from tests.insights.factories import (
    create_repairs,
    create_service_schedule,
    create_weekly_readings,
    list_insights,
)
from tests.inventory.factories import create_part


def get_first_action(client):
    return list_insights(client)[0]["action"]


@pytest.fixture
def follow_up(manager, asset):
    create_weekly_readings(manager, asset, [70, 74, 78, 82, 86])
    return create_asset_work_order(manager, asset, get_first_action(manager)["payload"]["title"])


def test_action_opens_the_unfinished_follow_up(manager, follow_up):
    action = get_first_action(manager)

    assert (action["kind"], action["payload"]["id"]) == ("open_source", follow_up["id"])


def test_work_order_is_suggested_again_after_the_follow_up_is_done(manager, follow_up):
    complete_work_order(manager, follow_up)

    assert get_first_action(manager)["kind"] == "create_work_order"


def test_action_opens_the_suggested_schedule_once_it_exists(manager, asset):
    create_repairs(manager, asset, *["Seal leaking"] * 3)
    create_service_schedule(
        manager, asset, create_part(manager), get_first_action(manager)["payload"]["title"]
    )

    assert get_first_action(manager)["label"] == "Open the schedule"
