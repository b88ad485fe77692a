import pytest

from dev.import_client import commit_job, import_file, preview_file, update_job
from tappet.imports.columns import map_columns
from tappet.imports.kinds.registry import IMPORTERS
from tappet.imports.reading.table import Table
from tests.imports.spreadsheets import (
    build_workbook,
    get_counts,
    index_records,
    list_error_positions,
    serialise_workbook,
)


@pytest.mark.parametrize(
    ("kind", "header", "expected_field"),
    [
        ("assets", "  ASSET_NAME ", "name"),
        ("assets", "QR/Barcode", "code"),
        ("assets", "Parent Asset ID", "parent"),
        ("assets", "Machine Status", "status"),
        ("parts", "Part #", "sku"),
        ("parts", "Quantity in Stock", "qty"),
        ("parts", "QR/Bar code", "sku"),
        ("work_orders", "Task Name", "title"),
        ("work_orders", "Estimated Hours", "estimatedMinutes"),
        ("work_orders", "Feedback", "completionNotes"),
        ("work_orders", "completedAt", "completedAt"),
    ],
)
def test_header_matches_by_alias(kind, header, expected_field):
    [column] = map_columns(Table([header], [], []), IMPORTERS[kind].fields, {})

    assert column.field.wire_name == expected_field


def test_unknown_headers_need_a_column_mapping(admin, site_id):
    job = preview_file(admin, site_id, "assets", "Anlagenliste\nNummer;Bezeichnung;Ort\n007;Pumpe;Halle\n")
    assert job["status"] == "needs_input"

    commit_job(admin, update_job(admin, job, columnMapping={"name": "Bezeichnung", "code": "Nummer"}))

    assert index_records(admin, "assets")["Pumpe"]["code"] == "007"


def test_null_header_unmaps_a_suggested_column(admin, site_id):
    job = preview_file(admin, site_id, "assets", "Name,Location\nPump,Hall\n")

    assert update_job(admin, job, columnMapping={"location": None})["columnMapping"] == {"name": "Name"}


@pytest.mark.parametrize(
    "options",
    [{"columnMapping": {"colour": "Name"}}, {"columnMapping": {"name": "Nom"}}, {"sheetName": "Other"}],
)
def test_unknown_field_header_or_sheet_is_refused(admin, site_id, options):
    job = preview_file(admin, site_id, "assets", "Name\nPump\n")

    assert admin.send_request("PATCH", f"/imports/{job['id']}", json=options).status_code == 422


def test_another_sheet_can_be_chosen(admin, site_id):
    workbook = build_workbook(North=[["Name"], ["Pump"]], South=[["Name"], ["Fan"]])

    import_file(admin, site_id, "assets", serialise_workbook(workbook), sheetName="South")

    assert list(index_records(admin, "assets")) == ["Fan"]


@pytest.mark.parametrize(
    ("kind", "content", "expected_question"),
    [
        ("work_orders", "Title,Due date\nA,03/04/2025\n", "dateOrder"),
        ("work_orders", "Title,Due date\nA,13/04/2025\nB,04/13/2025\n", "dateOrder"),
        ("work_orders", "Title,Status,Downtime\nA,Open,2\n", "durationUnit"),
        ("work_orders", "Title,Date\nA,2025-03-04\n", "defaultStatus"),
        ("work_orders", "Title,Due date\nA,01/01/2025 9:00\nB,01/02/2025 9:00\n", "dateOrder"),
        ("work_orders", "Title,Status,Downtime\nA,Open,1.250 hrs.\n", "decimalSeparator"),
        ("parts", "Name;Quantity\nBolt;1.250\n", "decimalSeparator"),
        ("parts", "Name;Price\nBolt;kr.1.250\n", "decimalSeparator"),
    ],
)
def test_ambiguous_file_cannot_be_committed_before_an_answer(
    admin, site_id, kind, content, expected_question
):
    job = preview_file(admin, site_id, kind, content)

    assert [question["name"] for question in job["questions"]] == [expected_question]
    assert admin.send_request("POST", f"/imports/{job['id']}/commit").status_code == 409


@pytest.mark.parametrize(
    ("date_order", "expected_date"), [("day_first", "2025-04-03"), ("month_first", "2025-03-04")]
)
def test_answered_date_order_is_applied(admin, site_id, date_order, expected_date):
    import_file(admin, site_id, "work_orders", "Title,Due date\nA,03/04/2025\n", dateOrder=date_order)

    assert admin.list_records("workOrders")[0]["dueAt"].startswith(expected_date)


def test_one_unambiguous_date_decides_the_order_of_the_others(admin, site_id):
    import_file(admin, site_id, "work_orders", "Title,Due date\nA,03/04/2025\nB,03/25/2025\n")

    assert index_records(admin, "workOrders", "title")["A"]["dueAt"].startswith("2025-03-04")


def test_one_decimal_comma_decides_the_separator_of_the_other_numbers(admin, site_id):
    import_file(admin, site_id, "parts", "Name;Quantity;Price\nBolt;1.250;0,35 €\n")

    assert admin.list_records("stockLevels")[0]["qty"] == 1250


def test_invalid_duration_is_a_row_error_and_not_a_question(admin, site_id):
    job = preview_file(admin, site_id, "work_orders", "Title,Status,Downtime\nA,Done,all night\n")

    assert (job["questions"], list_error_positions(job)) == ([], [(2, "Downtime")])


def test_unknown_status_is_a_row_error(admin, site_id):
    job = preview_file(admin, site_id, "work_orders", "Title,Status\nA,Parked\nB,OPEN\n")

    assert (get_counts(job), list_error_positions(job)) == ({"created": 1, "error": 1}, [(2, "Status")])


def test_unknown_status_can_be_mapped(admin, site_id):
    value_mapping = {"status": {"Parked": "on_hold"}}

    import_file(admin, site_id, "work_orders", "Title,Status\nA,Parked\n", valueMapping=value_mapping)

    assert admin.list_records("workOrders")[0]["status"] == "on_hold"


def test_site_column_cannot_be_mapped_outside_the_members_sites(manager, site_id, other_site_id):
    job = preview_file(manager, site_id, "assets", "Name,Site\nPump,North depot\n")

    job = update_job(manager, job, valueMapping={"site": {"North depot": other_site_id}})

    assert list_error_positions(job) == [(2, "Site")]
