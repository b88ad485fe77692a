import pytest

from dev.import_client import import_file, preview_file
from tappet.schedules.jobs import generate_scheduled_work
from tests.factories import create_asset
from tests.imports.spreadsheets import get_counts, list_error_positions

HEADER = "Task,Asset,Frequency,Last done,Checklist\n"
SCHEDULE_FILE = f"{HEADER}Grease,P-1,Monthly,2025-01-31,Lock out (required); Grease bearings\n"


@pytest.fixture(autouse=True)
def pump(admin, site_id):
    return create_asset(admin, site_id, code="P-1")


def test_schedule_is_due_one_interval_after_it_was_last_done(admin, site_id):
    import_file(admin, site_id, "schedules", SCHEDULE_FILE)

    assert admin.list_records("schedules")[0]["targets"][0]["nextDueAt"] == "2025-02-28T23:59:00.000Z"


def test_overdue_schedule_generates_one_work_order_with_its_checklist(runtime, admin, site_id):
    import_file(admin, site_id, "schedules", SCHEDULE_FILE)

    generate_scheduled_work(runtime)

    [work_order] = admin.list_records("workOrders")
    items = [(item["text"], item["mandatory"]) for item in work_order["checklist"]]
    assert items == [("Lock out", True), ("Grease bearings", False)]


def test_preview_shows_the_interval_as_it_was_read(admin, site_id):
    job = preview_file(admin, site_id, "schedules", "Title,Asset,Every,Unit\nOverhaul,P-1,1.095E+03,Days\n")

    assert job["samples"][0]["details"] == ["Asset: P-1", "Interval: 1,095 days"]


def test_second_import_creates_nothing(admin, site_id):
    import_file(admin, site_id, "schedules", SCHEDULE_FILE)

    assert get_counts(import_file(admin, site_id, "schedules", SCHEDULE_FILE)) == {"skipped": 1}


@pytest.mark.parametrize(
    ("row", "expected_column"),
    [
        ("Oil,Fan,Weekly,,", "Asset"),
        ("Oil,P-1,30,,", "Frequency"),
        ("Oil,P-1,Weekly,2150-01-01,", "Last done"),
    ],
)
def test_invalid_row_is_named(admin, site_id, row, expected_column):
    assert list_error_positions(preview_file(admin, site_id, "schedules", HEADER + row)) == [
        (2, expected_column)
    ]
