from datetime import UTC, datetime, timedelta

import pytest

from dev.api_client import generate_id
from tappet.printouts import record_query
from tappet.printouts.router import range_semaphore
from tests.factories import complete_work_order
from tests.inspections.factories import (
    create_follow_up,
    create_template,
    submit_failed_run,
    submit_run,
    upload_photo,
    void_run,
)
from tests.printouts.factories import read_pages, read_text
from tests.support import get_error_code

RECORDS_PATH = "/inspection-records/pdf"


def print_run(client, run):
    return client.send_request("GET", f"/inspection-runs/{run['id']}/pdf")


def print_records(client, **filters):
    return client.send_request("POST", RECORDS_PATH, json=filters)


@pytest.mark.parametrize("name", ["Zoë Łukasz Ñúñez", "Дмитрий Ёлкин", "Δημήτρης", "<b>Bo</b> &amp; <img/>"])
def test_run_printout_reproduces_a_name_exactly(admin, site_id, name):
    run = submit_run(admin.add_member(name, "operator", [site_id]), create_template(admin, site_id))

    assert name in read_text(print_run(admin, run))


def test_run_printout_contains_its_photo(manager, template):
    run = submit_failed_run(manager, template, photoIds=[upload_photo(manager)])

    assert len(read_pages(print_run(manager, run))[0].images) == 1


def test_run_printout_names_a_photo_that_is_not_uploaded(manager, template):
    run = submit_failed_run(manager, template, photoIds=[generate_id()])

    assert "This photo has not been uploaded yet." in read_text(print_run(manager, run))


def test_run_printout_continues_a_long_comment_over_pages(manager, template):
    run = submit_failed_run(manager, template, comment="drip " * 4000)

    assert read_text(print_run(manager, run)).count("drip") == 4000


def test_run_printout_states_the_void_reason(manager, template):
    run = void_run(manager, submit_run(manager, template))

    assert "Reason: Wrong truck" in read_text(print_run(manager, run))


def test_run_printout_is_hidden_from_another_site(manager, other_site_manager, template):
    assert print_run(other_site_manager, submit_run(manager, template)).status_code == 404


def test_records_printout_shows_the_follow_up_status(manager, template):
    complete_work_order(manager, create_follow_up(manager, submit_failed_run(manager, template)))

    assert "Failed #1, done" in read_text(print_records(manager))


def test_records_printout_lists_a_missed_interval(admin, site_id, time_machine):
    template = create_template(admin, site_id, intervalDays=2)
    time_machine.move_to(datetime.now(UTC) + timedelta(days=3))
    submit_run(admin, template)

    assert "Forklift check Riverside Missed" in read_text(print_records(admin))


def test_records_printout_takes_its_dates_in_the_site_timezone(admin):
    template = create_template(admin, admin.create_site("Harbour", "Asia/Tokyo"))
    midnight = datetime(2025, 6, 1, 15, tzinfo=UTC)
    runs = [
        submit_run(admin, template, occurred_at=midnight + timedelta(minutes=offset))
        for offset in (-1, 0, 1439, 1440)
    ]

    text = read_text(print_records(admin, startDate="2025-06-02", endDate="2025-06-02"))

    assert [run["id"] in text for run in runs] == [False, True, True, False]


def test_records_printout_filters_by_result(manager, template):
    runs = [
        submit_run(manager, template),
        submit_failed_run(manager, template),
        void_run(manager, submit_failed_run(manager, template)),
    ]

    text = read_text(print_records(manager, outcomes=["fail"]))

    assert [run["id"] in text for run in runs] == [False, True, False]


def test_records_printout_omits_other_sites(manager, other_site_manager, template):
    submit_run(manager, template)

    assert "No records match." in read_text(print_records(other_site_manager))


def test_records_printout_rejects_a_site_outside_the_scope(other_site_manager, site_id):
    assert print_records(other_site_manager, siteIds=[site_id]).status_code == 404


def test_records_printout_rejects_too_many_records(manager, template, monkeypatch):
    monkeypatch.setattr(record_query, "MAX_RECORD_COUNT", 1)
    submit_run(manager, template)
    submit_run(manager, template)

    assert get_error_code(print_records(manager)) == "printout_too_large"


def test_third_concurrent_records_printout_is_refused(admin):
    with range_semaphore, range_semaphore:
        assert print_records(admin).status_code == 503
