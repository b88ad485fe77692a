import pytest

from tests.factories import complete_work_order, create_work_order


def list_ids(records):
    return [record["id"] for record in records]


def move_work_order(client, work_order, site_id):
    client.apply_mutation("work_order.update", {"id": work_order["id"], "fields": {"siteId": site_id}})


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr("tappet.sync.pull.PAGE_SIZE", 2)


def test_pull_returns_only_changes_after_the_cursor(manager, site_id, work_order):
    cursor = manager.pull_changes().cursor
    new_work_order = create_work_order(manager, site_id)

    assert manager.pull_changes(cursor).records["workOrders"] == [new_work_order]


@pytest.mark.usefixtures("small_pages")
def test_active_records_precede_history(manager, site_id, work_order):
    done_work_order = create_work_order(manager, site_id)
    complete_work_order(manager, done_work_order)

    assert list_ids(manager.list_records("workOrders")) == [work_order["id"], done_work_order["id"]]


@pytest.mark.usefixtures("small_pages")
def test_live_changes_are_paged_without_gaps(manager, site_id):
    cursor = manager.pull_changes().cursor
    work_orders = [create_work_order(manager, site_id) for _ in range(5)]

    assert sorted(list_ids(manager.pull_changes(cursor).records["workOrders"])) == sorted(
        list_ids(work_orders)
    )


@pytest.mark.usefixtures("small_pages")
def test_change_during_backfill_arrives_on_the_next_page(manager, work_order):
    first_page = manager.pull_page()
    manager.apply_mutation("work_order.start", {"id": work_order["id"]})

    second_page = manager.pull_page(first_page["cursor"])

    assert [record["status"] for record in second_page["records"]["workOrders"]] == ["in_progress"]


def test_deleted_work_order_arrives_as_a_deletion(manager, operator, work_order):
    cursor = operator.pull_changes().cursor
    manager.apply_mutation("work_order.delete", {"id": work_order["id"]})

    assert list_ids(operator.pull_changes(cursor).deletions) == [work_order["id"]]


def test_move_to_another_site_arrives_as_a_deletion(admin, operator, work_order, other_site_id):
    cursor = operator.pull_changes().cursor
    move_work_order(admin, work_order, other_site_id)

    assert list_ids(operator.pull_changes(cursor).deletions) == [work_order["id"]]


def test_move_away_and_back_sends_no_deletion(admin, operator, work_order, site_id, other_site_id):
    cursor = operator.pull_changes().cursor
    move_work_order(admin, work_order, other_site_id)
    move_work_order(admin, work_order, site_id)

    assert operator.pull_changes(cursor).deletions == []


def test_deletion_at_another_site_is_not_sent(manager, other_site_manager, work_order):
    cursor = other_site_manager.pull_changes().cursor
    manager.apply_mutation("work_order.delete", {"id": work_order["id"]})

    assert other_site_manager.pull_changes(cursor).deletions == []


def test_cursor_of_another_member_requires_a_reset(manager, operator):
    assert operator.pull_changes(manager.pull_changes().cursor).reset_required


def test_malformed_cursor_is_rejected(manager):
    assert manager.send_request("GET", "/sync/pull", params={"cursor": "é"}).status_code == 422
