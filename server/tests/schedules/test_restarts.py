import pytest


@pytest.mark.parametrize("basis", ["fixed", "completion"])
@pytest.mark.parametrize("first_date", ["2025-01-07", "2025-01-10", "2025-03-03"])
def test_new_first_due_date_moves_upcoming_work_instead_of_repeating_it(plant, basis, first_date):
    schedule = plant.create_schedule(basis=basis, leadDays=2)

    plant.update_schedule(schedule, basis=basis, leadDays=2, firstDueAt=f"{first_date}T15:00:00Z")
    plant.run_worker_at(f"{first_date}T16:00")

    assert plant.list_due_dates() == [first_date]
    assert plant.list_outcomes() == ["open"]


@pytest.mark.parametrize(
    ("mutation_type", "payload"),
    [("work_order.start", {}), ("work_order.update", {"fields": {"dueAt": "2025-01-08T09:00:00Z"}})],
)
def test_new_first_due_date_does_not_move_started_or_rescheduled_work(plant, mutation_type, payload):
    schedule = plant.create_schedule(leadDays=2)
    plant.mutate_latest_work_order(mutation_type, **payload)

    plant.update_schedule(schedule, firstDueAt="2025-03-03T15:00:00Z")

    assert plant.list_due_dates() == ["2025-01-08"]


def test_new_first_due_date_does_not_move_overdue_work(plant):
    schedule = plant.create_schedule(leadDays=2)
    plant.move_clock("2025-01-09T06:00")

    plant.update_schedule(schedule, firstDueAt="2025-03-03T15:00:00Z")

    assert plant.list_due_dates() == ["2025-01-08"]
