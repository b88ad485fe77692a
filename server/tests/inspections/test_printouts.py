from datetime import UTC, datetime, timedelta
from io import BytesIO

import pytest
from pypdf import PdfReader

from dev.api_client import generate_id
from tappet.pdf.fonts import FontMissingError, load_font
from tappet.printouts import record_query
from tappet.printouts.router import range_semaphore
from tests.factories import build_checklist_item, complete_work_order, create_work_order
from tests.inspections.factories import (
    create_follow_up,
    create_template,
    submit_failed_run,
    submit_run,
    upload_photo,
    void_run,
)
from tests.support import get_error_code

RECORDS_PATH = "/inspection-records/pdf"


def read_pages(response):
    return PdfReader(BytesIO(response.raise_for_status().content)).pages


def read_text(response):
    return " ".join(word for page in read_pages(response) for word in page.extract_text().split())


def print_run(client, run):
    return client.send_request("GET", f"/inspection-runs/{run['id']}/pdf")


def print_records(client, **filters):
    return client.send_request("POST", RECORDS_PATH, json=filters)


def print_work_order(client, work_order):
    return client.send_request("GET", f"/work-orders/{work_order['id']}/pdf")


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


def test_work_order_printout_lists_its_checklist(admin, site_id):
    work_order = create_work_order(
        admin, site_id, checklist=[build_checklist_item("Close <valve> 2", mandatory=True)]
    )

    assert "Close <valve> 2 Yes ☐ Not done" in read_text(print_work_order(admin, work_order))


def test_work_order_printout_lists_its_parts(manager, site_id, work_order):
    part_id = generate_id()
    manager.apply_mutation(
        "part.create", {"id": part_id, "name": "Gear oil", "sku": "OIL-1", "unit": "l", "minQty": 0}
    )
    manager.apply_mutation(
        "part_usage.add",
        {
            "id": generate_id(),
            "workOrderId": work_order["id"],
            "partId": part_id,
            "siteId": site_id,
            "qty": 2.5,
        },
    )

    assert "Gear oil OIL-1 2.5 l" in read_text(print_work_order(manager, work_order))


def test_work_order_printout_contains_its_photo(manager, work_order):
    manager.apply_mutation(
        "attachment.add", {"id": upload_photo(manager), "workOrderId": work_order["id"], "kind": "photo"}
    )

    assert len(read_pages(print_work_order(manager, work_order))[0].images) == 1


@pytest.mark.parametrize("svg_path", [None, "M10,10L90,60M5,5", "M-.L..9 Zq"])
def test_work_order_printout_names_the_signer(manager, work_order, svg_path):
    complete_work_order(manager, work_order, signature={"signerName": "José Müller", "svgPath": svg_path})

    assert "Signature José Müller Signed on" in read_text(print_work_order(manager, work_order))


def test_work_order_printout_is_hidden_from_another_organisation(other_organisation_admin, work_order):
    assert print_work_order(other_organisation_admin, work_order).status_code == 404


def test_missing_font_error_names_the_package():
    with pytest.raises(FontMissingError, match="fonts-dejavu-core"):
        load_font("AbsentFont")
