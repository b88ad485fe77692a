"""A schedule is saved under the organisation lock, so its statement count must not grow with its targets."""

import pytest
from sqlalchemy import Engine, event

from tests.factories import create_asset


@pytest.fixture
def count_statements():
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    def count_during(action, *arguments, **options):
        statements.clear()
        action(*arguments, **options)
        return len(statements)

    event.listen(Engine, "before_cursor_execute", record_statement)
    yield count_during
    event.remove(Engine, "before_cursor_execute", record_statement)


@pytest.fixture
def targets(plant):
    return [{"assetId": create_asset(plant.admin, plant.site_id)["id"]} for _ in range(6)]


def test_create_runs_no_statement_per_target(plant, targets, count_statements):
    expected_count = count_statements(plant.create_schedule, targets=targets[:2])

    assert count_statements(plant.create_schedule, targets=targets) == expected_count


def test_update_runs_no_statement_per_added_target(plant, targets, count_statements):
    first_schedule, second_schedule = plant.create_schedule(), plant.create_schedule()

    expected_count = count_statements(plant.update_schedule, first_schedule, targets=targets[:2])

    assert count_statements(plant.update_schedule, second_schedule, targets=targets) == expected_count
