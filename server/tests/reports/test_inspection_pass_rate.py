import pytest

from tests.inspections.factories import create_template, submit_failed_run, submit_run, void_run
from tests.reports.factories import MID_JUNE, MID_MAY


@pytest.fixture
def template(manager, site_id):
    return create_template(manager, site_id)


def test_pass_rate_is_the_percentage_of_passed_runs(get_report, operator, template):
    for _ in range(3):
        submit_run(operator, template, occurred_at=MID_JUNE)
    submit_failed_run(operator, template, occurred_at=MID_JUNE)

    assert get_report()["inspectionPassPercent"]["value"] == 75


@pytest.mark.parametrize("submit_extra_run", [submit_run, submit_failed_run])
def test_pass_rate_excludes_a_voided_run(get_report, manager, operator, template, submit_extra_run):
    submit_run(operator, template, occurred_at=MID_JUNE)
    submit_failed_run(operator, template, occurred_at=MID_JUNE)

    void_run(manager, submit_extra_run(operator, template, occurred_at=MID_JUNE))

    assert get_report()["inspectionPassPercent"]["value"] == 50


def test_run_counts_in_the_period_of_its_occurred_at(get_report, operator, template):
    submit_run(operator, template, occurred_at=MID_MAY)
    submit_failed_run(operator, template, occurred_at=MID_JUNE)

    assert get_report()["inspectionPassPercent"] == {"value": 0, "previousValue": 100}


def test_records_of_the_pass_rate_exclude_a_voided_run(get_report, manager, operator, template):
    run = submit_run(operator, template, occurred_at=MID_JUNE)
    void_run(manager, submit_run(operator, template, occurred_at=MID_JUNE))

    records = get_report("/records", measure="inspections")["records"]

    assert [record["recordId"] for record in records] == [run["id"]]


def test_runs_with_equal_times_are_listed_in_id_order(get_report, operator, template):
    run_ids = [submit_run(operator, template, occurred_at=MID_JUNE)["id"] for _ in range(5)]

    records = get_report("/records", measure="inspections")["records"]

    assert [record["recordId"] for record in records] == sorted(run_ids)
