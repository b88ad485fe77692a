"""The mutations of one push share a flush, which must not change what they do to a schedule."""

import pytest

from dev.api_client import build_mutation, sign_up_admin
from tests.factories import SIGNATURE
from tests.schedules.plant import SchedulePlant

PAYLOADS = {"complete": {"signature": SIGNATURE}, "update": {"fields": {"assetId": None}}}


def build_mutations(plant, commands):
    [work_order] = plant.list_work_orders()
    return [
        build_mutation(f"work_order.{command}", {"id": work_order["id"], **PAYLOADS.get(command, {})})
        for command in commands
    ]


def describe_schedule(plant):
    return plant.get_target()["nextDueAt"], plant.list_outcomes(), plant.list_due_dates()


@pytest.mark.parametrize("basis", ["fixed", "completion"])
@pytest.mark.parametrize("lead_days", [2, 10])
@pytest.mark.parametrize(
    "commands",
    [
        ["start", "complete", "reopen"],
        ["start", "complete", "reopen", "start", "complete"],
        ["start", "complete", "reopen", "delete"],
        ["update", "start", "complete"],
    ],
    ids="-".join,
)
def test_one_push_equals_separate_pushes(plant, http_client, basis, lead_days, commands):
    other_plant = SchedulePlant(sign_up_admin(http_client), plant.runtime, plant.clock)
    plant.create_schedule(basis=basis, leadDays=lead_days)
    other_plant.create_schedule(basis=basis, leadDays=lead_days)
    for mutation in build_mutations(other_plant, commands):
        other_plant.admin.apply_mutation(mutation["type"], mutation["payload"])

    plant.admin.push_mutations(build_mutations(plant, commands))

    assert describe_schedule(plant) == describe_schedule(other_plant)
