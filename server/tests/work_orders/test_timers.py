from datetime import UTC, datetime, timedelta

import pytest

from tests.factories import SIGNATURE

SHIFT_START = datetime.now(UTC) - timedelta(hours=8)


def send_command(client, work_order, command, *, minute):
    payload = {"id": work_order["id"], **({"signature": SIGNATURE} if command == "complete" else {})}
    client.apply_mutation(
        f"work_order.{command}", payload, occurred_at=SHIFT_START + timedelta(minutes=minute)
    )


def reassign_work_order(client, work_order, assignee, *, minute):
    payload = {"id": work_order["id"], "fields": {"assigneeIds": [assignee.user_id]}}
    client.apply_mutation("work_order.update", payload, occurred_at=SHIFT_START + timedelta(minutes=minute))


def read_work_order(client, work_order):
    return client.get_record("workOrders", work_order["id"])


def list_own_minutes(client, work_order):
    """List the duration of each of client's periods, or None for a running one."""
    return [
        entry["endedAt"]
        and (datetime.fromisoformat(entry["endedAt"]) - datetime.fromisoformat(entry["startedAt"]))
        // timedelta(minutes=1)
        for entry in read_work_order(client, work_order)["timeEntries"]
        if entry["userId"] == client.user_id
    ]


def test_time_follows_when_commands_occurred_not_when_they_arrived(operator, work_order):
    send_command(operator, work_order, "start", minute=0)
    send_command(operator, work_order, "pause", minute=20)
    send_command(operator, work_order, "resume", minute=60)
    send_command(operator, work_order, "complete", minute=75)

    assert list_own_minutes(operator, work_order) == [20, 15]


def test_start_on_a_second_device_adds_no_timer(operator, work_order):
    send_command(operator, work_order, "start", minute=0)

    send_command(operator.add_device(), work_order, "start", minute=5)

    assert list_own_minutes(operator, work_order) == [None]


def test_reopened_work_order_keeps_its_earlier_time(admin, operator, work_order):
    send_command(operator, work_order, "start", minute=0)
    send_command(operator, work_order, "complete", minute=30)
    send_command(admin, work_order, "reopen", minute=60)

    send_command(operator, work_order, "start", minute=90)

    assert list_own_minutes(operator, work_order) == [30, None]


def test_late_cancellation_keeps_the_time_of_a_later_timer(admin, operator, work_order):
    send_command(operator, work_order, "start", minute=60)

    send_command(admin.add_device(), work_order, "cancel", minute=30)

    assert list_own_minutes(operator, work_order)[0] >= 7 * 60


def test_late_hold_leaves_a_later_timer_running(admin, operator, work_order):
    send_command(operator, work_order, "start", minute=60)

    send_command(admin.add_device(), work_order, "pause", minute=30)

    assert list_own_minutes(operator, work_order) == [None]


class TestTwoTimers:
    @pytest.fixture(autouse=True)
    def start_both_timers(self, operator, second_operator, work_order):
        send_command(operator, work_order, "start", minute=0)
        send_command(second_operator, work_order, "start", minute=10)

    def test_pause_leaves_the_other_member_working(self, operator, second_operator, work_order):
        send_command(operator, work_order, "pause", minute=30)

        assert read_work_order(operator, work_order)["status"] == "in_progress"
        assert list_own_minutes(second_operator, work_order) == [None]

    def test_pauses_that_arrive_in_reverse_order_put_the_work_on_hold(
        self, operator, second_operator, work_order
    ):
        send_command(operator, work_order, "pause", minute=50)
        send_command(second_operator, work_order, "pause", minute=30)

        assert read_work_order(operator, work_order)["status"] == "on_hold"

    @pytest.mark.parametrize("command", ["pause", "complete", "cancel"])
    def test_command_of_a_manager_without_a_timer_stops_both(
        self, admin, operator, second_operator, work_order, command
    ):
        send_command(admin, work_order, command, minute=40)

        assert list_own_minutes(operator, work_order) + list_own_minutes(second_operator, work_order) == [
            40,
            30,
        ]

    def test_offline_pause_before_a_completion_only_shortens_that_timer(
        self, operator, second_operator, work_order
    ):
        send_command(second_operator, work_order, "complete", minute=120)

        send_command(operator, work_order, "pause", minute=25)

        assert list_own_minutes(operator, work_order) == [25]
        assert read_work_order(operator, work_order)["status"] == "done"

    def test_second_completion_is_rejected(self, operator, second_operator, work_order):
        send_command(second_operator, work_order, "complete", minute=120)

        with pytest.raises(RuntimeError, match="invalid_transition"):
            send_command(operator, work_order, "complete", minute=110)

    def test_pause_of_an_unassigned_operator_leaves_the_other_member_working(
        self, admin, operator, second_operator, work_order
    ):
        reassign_work_order(admin, work_order, second_operator, minute=20)

        send_command(operator, work_order, "pause", minute=30)

        assert list_own_minutes(second_operator, work_order) == [None]

    def test_unassigning_a_member_stops_their_timer(self, admin, operator, second_operator, work_order):
        reassign_work_order(admin, work_order, second_operator, minute=45)

        assert list_own_minutes(operator, work_order) + list_own_minutes(second_operator, work_order) == [
            45,
            None,
        ]
