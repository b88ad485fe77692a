import pytest

from tests.factories import SIGNATURE, build_checklist_item, complete_work_order, create_work_order

COMMANDS_TO_REACH = {
    "open": [],
    "in_progress": ["start"],
    "on_hold": ["start", "pause"],
    "done": ["start", "complete"],
    "cancelled": ["cancel"],
}


def send_command(client, work_order, command):
    extra_fields = {"signature": SIGNATURE} if command == "complete" else {}
    return client.try_mutation(f"work_order.{command}", {"id": work_order["id"], **extra_fields})


def move_to_status(client, work_order, status):
    for command in COMMANDS_TO_REACH[status]:
        assert send_command(client, work_order, command) is None


@pytest.mark.parametrize(
    ("status", "command", "expected_status"),
    [
        ("open", "start", "in_progress"),
        ("open", "cancel", "cancelled"),
        ("in_progress", "pause", "on_hold"),
        ("in_progress", "complete", "done"),
        ("in_progress", "cancel", "cancelled"),
        ("on_hold", "resume", "in_progress"),
        ("on_hold", "cancel", "cancelled"),
        ("done", "reopen", "open"),
    ],
)
def test_command_changes_status(manager, work_order, status, command, expected_status):
    move_to_status(manager, work_order, status)

    send_command(manager, work_order, command)

    assert manager.get_record("workOrders", work_order["id"])["status"] == expected_status


@pytest.mark.parametrize(
    ("status", "command"),
    [
        ("open", "pause"),
        ("open", "resume"),
        ("open", "complete"),
        ("open", "reopen"),
        ("on_hold", "complete"),
        ("done", "start"),
        ("done", "cancel"),
        ("done", "complete"),
        ("cancelled", "start"),
        ("cancelled", "reopen"),
    ],
)
def test_command_is_rejected_in_wrong_status(manager, work_order, status, command):
    move_to_status(manager, work_order, status)

    assert send_command(manager, work_order, command) == "invalid_transition"


@pytest.mark.parametrize(("status", "command"), [("open", "cancel"), ("open", "delete"), ("done", "reopen")])
def test_operator_cannot_send_manager_command(manager, operator, work_order, status, command):
    move_to_status(manager, work_order, status)

    assert send_command(operator, work_order, command) == "forbidden"


def test_starting_work_in_progress_adds_the_member_as_assignee(manager, operator, work_order):
    send_command(manager, work_order, "start")

    send_command(operator, work_order, "start")

    assert manager.get_record("workOrders", work_order["id"])["assigneeIds"] == [
        manager.user_id,
        operator.user_id,
    ]


def test_complete_rejects_incomplete_mandatory_item(manager, operator, site_id):
    work_order = create_work_order(manager, site_id, checklist=[build_checklist_item(mandatory=True)])
    send_command(operator, work_order, "start")

    assert send_command(operator, work_order, "complete") == "mandatory_item_incomplete"


def test_complete_accepts_incomplete_optional_item(manager, operator, site_id):
    work_order = create_work_order(manager, site_id, checklist=[build_checklist_item()])
    send_command(operator, work_order, "start")

    assert send_command(operator, work_order, "complete") is None


def test_reopen_keeps_the_signed_completion_in_the_activity(manager, operator, work_order):
    complete_work_order(operator, work_order, completionNotes="Fitted a new seal", downtimeMinutes=30)

    send_command(manager, work_order, "reopen")

    completion = manager.get_record("workOrders", work_order["id"])["activity"][-2]
    assert completion["details"] == {
        "text": "Fitted a new seal",
        "signature": SIGNATURE,
        "isFailure": False,
        "downtimeMinutes": 30,
    }
