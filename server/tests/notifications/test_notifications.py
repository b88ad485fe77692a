from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from tappet.notifications.due_soon import notify_due_work_orders
from tappet.notifications.retention import delete_expired_notifications
from tests.factories import create_work_order
from tests.support import deliver_mail_to, list_notifications, patch_member


def format_due_time(hours):
    return (datetime.now(UTC) + timedelta(hours=hours)).isoformat()


def update_work_order(client, work_order, **fields):
    client.apply_mutation("work_order.update", {"id": work_order["id"], "fields": fields})


@pytest.fixture
def assigned_work_order(manager, operator, site_id):
    return create_work_order(manager, site_id, assigneeIds=[operator.user_id], dueAt=format_due_time(2))


def test_assignment_notifies_the_assignee(operator, assigned_work_order):
    (notification,) = list_notifications(operator, "assigned")

    assert notification["path"] == f"/work-orders/{assigned_work_order['id']}"


def test_assigning_oneself_notifies_nobody(manager, site_id, work_order):
    create_work_order(manager, site_id, assigneeIds=[manager.user_id])
    update_work_order(manager, work_order, assigneeIds=[manager.user_id])

    assert manager.list_records("notifications") == []


def test_mentioning_oneself_notifies_nobody(manager, work_order):
    comment = {"workOrderId": work_order["id"], "text": "@Dana Okafor", "mentionedIds": [manager.user_id]}

    manager.apply_mutation("comment.add", comment)

    assert manager.list_records("notifications") == []


def test_update_notifies_only_added_assignees(admin, manager, operator, assigned_work_order):
    update_work_order(manager, assigned_work_order, assigneeIds=[operator.user_id, admin.user_id])

    assert [len(list_notifications(client, "assigned")) for client in (operator, admin)] == [1, 1]


@pytest.mark.usefixtures("assigned_work_order")
@pytest.mark.parametrize(("client_name", "expected_read"), [("operator", True), ("admin", False)])
def test_only_the_recipient_marks_a_notification_read(request, operator, client_name, expected_read):
    (notification,) = operator.list_records("notifications")

    request.getfixturevalue(client_name).apply_mutation(
        "notification.mark_read", {"ids": [notification["id"]]}
    )

    assert operator.get_record("notifications", notification["id"])["read"] is expected_read


@pytest.mark.usefixtures("assigned_work_order")
def test_member_removed_from_a_site_loses_its_notifications(admin, operator, other_site_id):
    patch_member(admin, operator, siteIds=[other_site_id])

    assert operator.list_records("notifications") == []


@pytest.mark.usefixtures("assigned_work_order")
def test_two_workers_raise_one_due_soon_notification(runtime, operator):
    with ThreadPoolExecutor(2) as executor:
        list(executor.map(notify_due_work_orders, [runtime, runtime]))

    assert len(list_notifications(operator, "due_soon")) == 1


@pytest.mark.parametrize(("due_in_hours", "expected_count"), [(5, 2), (25, 1)])
def test_changed_due_time_notifies_again_if_it_is_within_a_day(
    runtime, manager, operator, assigned_work_order, due_in_hours, expected_count
):
    notify_due_work_orders(runtime)
    update_work_order(manager, assigned_work_order, dueAt=format_due_time(due_in_hours))

    notify_due_work_orders(runtime)

    assert len(list_notifications(operator, "due_soon")) == expected_count


def test_due_soon_reaches_an_assignee_who_is_added_later(runtime, manager, operator, assigned_work_order):
    notify_due_work_orders(runtime)
    update_work_order(manager, assigned_work_order, assigneeIds=[operator.user_id, manager.user_id])

    notify_due_work_orders(runtime)

    assert [len(list_notifications(client, "due_soon")) for client in (operator, manager)] == [1, 1]


def test_cancelled_work_is_not_due_soon(runtime, manager, operator, assigned_work_order):
    manager.apply_mutation("work_order.cancel", {"id": assigned_work_order["id"]})

    notify_due_work_orders(runtime)

    assert list_notifications(operator, "due_soon") == []


@pytest.mark.usefixtures("assigned_work_order")
def test_due_work_without_an_active_assignee_notifies_site_managers(runtime, admin, manager, operator):
    patch_member(admin, operator, isActive=False)

    notify_due_work_orders(runtime)

    assert [record["title"] for record in list_notifications(manager, "due_soon")] == [
        "Unassigned work due soon"
    ]


def test_assignment_is_mailed_with_a_link(runtime, operator, assigned_work_order):
    (message,) = deliver_mail_to(runtime, operator.email)

    assert f"{runtime.settings.public_url}/work-orders/{assigned_work_order['id']}" in message.get_content()


def test_only_chosen_types_are_mailed(runtime, manager, operator, site_id):
    operator.send_request("PUT", "/notification-preferences", json={"emailTypes": ["due_soon"]})
    create_work_order(manager, site_id, assigneeIds=[operator.user_id], dueAt=format_due_time(2))

    notify_due_work_orders(runtime)

    assert [message["Subject"] for message in deliver_mail_to(runtime, operator.email)] == ["Work due soon"]


def test_job_deletes_only_expired_notifications(
    runtime, manager, operator, assigned_work_order, time_machine
):
    time_machine.move_to(datetime.now(UTC) - timedelta(days=91))
    create_work_order(manager, assigned_work_order["siteId"], assigneeIds=[operator.user_id])
    time_machine.shift(timedelta(days=91))

    delete_expired_notifications(runtime)

    assert [record["refId"] for record in operator.list_records("notifications")] == [
        assigned_work_order["id"]
    ]
