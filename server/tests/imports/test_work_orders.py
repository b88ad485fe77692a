from datetime import UTC, datetime, timedelta

import pytest

from dev.import_client import export_file, import_file, preview_file
from tests.factories import create_work_order
from tests.imports.spreadsheets import get_counts, index_records, list_error_positions, parse_csv

HISTORY_FILE = "Title,Asset,Completed on\nJump start,Excavator,2009-04-09\nJump start,excavator,2009-04-09\n"

REPEAT_FILE = "Title,Completed on,Type,Cost\nReseal,2009-04-09,PM06,10\nReseal,2009-04-09,PM01,20\n"


def test_history_keeps_its_dates(admin, site_id):
    content = "Title,Status,Created on,Completed on\nSeal,DONE,2024-07-01 08:00,2024-07-02 3:30 PM\n"

    import_file(admin, site_id, "work_orders", content)

    [work_order] = admin.list_records("workOrders")
    assert (work_order["createdAt"], work_order["completedAt"]) == (
        "2024-07-01T07:00:00.000Z",
        "2024-07-02T14:30:00.000Z",
    )


def test_history_creates_each_named_asset_once(admin, site_id):
    import_file(admin, site_id, "work_orders", HISTORY_FILE)

    [asset] = admin.list_records("assets")
    assert [work_order["assetId"] for work_order in admin.list_records("workOrders")] == [asset["id"]] * 2


def test_same_asset_name_with_another_id_is_another_asset(admin, site_id):
    import_file(
        admin, site_id, "work_orders", "Title,Asset,Asset ID\nA,Pump,1\nB,Pump,2\nC,Pump,3\nD,Pump,1\n"
    )

    assert sorted(index_records(admin, "assets", "code")) == ["1", "2", "3"]


def test_asset_name_becomes_ambiguous_once_a_second_asset_has_it(admin, site_id):
    content = "Title,Asset,Asset code\nA,Pump,P-1\nB,Pump,\nC,Pump,P-2\nD,Pump,\n"

    assert list_error_positions(preview_file(admin, site_id, "work_orders", content)) == [(5, "Asset")]


def test_equal_dates_are_read_in_the_timezone_of_each_site(admin, site_id):
    admin.create_site("Tokyo", "Asia/Tokyo")
    admin.create_site("Lima", "America/Lima")
    content = "Title,Site,Due date\nA,Tokyo,2030-06-30 09:00\nB,Lima,2030-06-30 09:00\n"

    import_file(admin, site_id, "work_orders", content)

    due_times = {record["title"]: record["dueAt"][:16] for record in admin.list_records("workOrders")}
    assert due_times == {"A": "2030-06-30T00:00", "B": "2030-06-30T14:00"}


def test_missing_asset_is_an_error_when_creation_is_off(admin, site_id):
    job = import_file(admin, site_id, "work_orders", HISTORY_FILE, createMissingAssets=False)

    assert list_error_positions(job) == [(2, "Asset"), (3, "Asset")]


@pytest.mark.parametrize("content", [HISTORY_FILE, "ID,Title\n7,Seal\n8,Seal\n"])
def test_second_import_creates_nothing(admin, site_id, content):
    import_file(admin, site_id, "work_orders", content)

    assert get_counts(import_file(admin, site_id, "work_orders", content)) == {"skipped": 2}


@pytest.fixture
def rejected_repeat_file(admin, site_id):
    """The download of the first of two repeats, which an import rejected."""
    job = import_file(admin, site_id, "work_orders", REPEAT_FILE)
    return admin.send_request("GET", f"/imports/{job['id']}/errors").text


def list_costs(client):
    return sorted(row["Imported cost"] for row in parse_csv(export_file(client, "work_orders")))


@pytest.mark.usefixtures("rejected_repeat_file")
def test_corrected_file_adds_only_the_rejected_repeat(admin, site_id):
    import_file(admin, site_id, "work_orders", REPEAT_FILE.replace("PM06", "Other"))

    assert list_costs(admin) == ["10", "20"]


@pytest.mark.parametrize("import_count", [1, 2])
def test_corrected_download_adds_the_rejected_repeat_once(admin, site_id, rejected_repeat_file, import_count):
    for _ in range(import_count):
        import_file(admin, site_id, "work_orders", rejected_repeat_file.replace("PM06", "Other"))

    assert list_costs(admin) == ["10", "20"]


def test_history_feeds_asset_health(admin, site_id):
    completed_on = (datetime.now(UTC) - timedelta(days=10)).date()
    content = f"Title,Asset,Work Type,Completed on,Downtime (h)\nSeal,Pump,REACTIVE,{completed_on},21.6\n"

    import_file(admin, site_id, "work_orders", content)

    health = admin.list_records("assets")[0]["health"]
    assert (health["uptimePercent"], health["failureCount"]) == (99, 1)


def test_history_feeds_copilot(admin, site_id):
    import_file(
        admin, site_id, "work_orders", "Title,Asset,Completed on\nHydraulic hose blown,Digger,2009-04-09\n"
    )
    [work_order] = admin.list_records("workOrders")
    body = {"contextType": "asset", "contextId": work_order["assetId"], "prompt": "blown hose"}

    request_id = admin.send_request("POST", "/copilot/requests", json=body).json()["id"]

    sources = admin.send_request("GET", f"/copilot/requests/{request_id}").json()["sources"]
    assert work_order["id"] in [source["id"] for source in sources]


def test_assignment_raises_no_notification(manager, operator, site_id):
    import_file(manager, site_id, "work_orders", 'Title,Assigned to\nSeal,"luis moreno, Former Colleague"\n')

    assert operator.list_records("workOrders")[0]["assigneeIds"] == [operator.user_id]
    assert operator.list_records("notifications") == []


def test_primary_user_is_the_first_assignee(manager, operator, site_id):
    import_file(
        manager, site_id, "work_orders", "Title,Assigned To,Primary User\nSeal,Dana Okafor,Luis Moreno\n"
    )

    assert manager.list_records("workOrders")[0]["assigneeIds"] == [operator.user_id, manager.user_id]


def test_long_title_is_kept_in_the_description(admin, site_id):
    title = "Leak " * 40 + "found"

    import_file(admin, site_id, "work_orders", f"Title\n{title}\n")

    [work_order] = admin.list_records("workOrders")
    assert (len(work_order["title"]), work_order["description"]) == (120, title)


def test_numbering_continues_after_an_import(admin, site_id):
    first_number = create_work_order(admin, site_id)["number"]
    import_file(admin, site_id, "work_orders", HISTORY_FILE)

    assert create_work_order(admin, site_id)["number"] == first_number + 3


@pytest.mark.parametrize(
    ("row", "expected_column"), [("7,Seal,2024-01-01", "ID"), ("8,Belt,2150-01-01", "Completed")]
)
def test_invalid_row_is_named(admin, site_id, row, expected_column):
    job = import_file(admin, site_id, "work_orders", f"ID,Title,Completed\n7,Seal,2024-01-01\n{row}\n")

    assert list_error_positions(job) == [(3, expected_column)]
