import gc
import tracemalloc
from datetime import UTC, datetime, timedelta
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
import time_machine
from sqlalchemy import update

from dev.import_client import commit_job, import_file, preview_file, update_job, upload_file, wait_for_job
from tappet.imports.kinds.assets import AssetImporter
from tappet.imports.runner import MAX_ATTEMPT_COUNT, delete_expired_import_jobs, resume_import_jobs
from tappet.models.imports import ImportJob
from tests.factories import create_asset
from tests.imports.spreadsheets import get_counts, index_records, parse_csv
from tests.support import get_error_code

ASSET_FILE = "Name,Code\nPump,P-1\nFan,F-1\n"


@pytest.fixture
def job(manager, site_id):
    return preview_file(manager, site_id, "assets", ASSET_FILE)


def simulate_interrupted_commit(runtime, job, *, attempt_count):
    with runtime.session_factory.begin() as session:
        values = {"status": "running", "attempt_count": attempt_count}
        session.execute(update(ImportJob).where(ImportJob.id == job["id"]).values(values))


def test_preview_writes_nothing(manager, job):
    assert (job["status"], get_counts(job)) == ("ready", {"created": 2})
    assert manager.list_records("assets") == []


def test_repeated_commit_imports_once(manager, job):
    commit_job(manager, job)

    assert commit_job(manager, job)["status"] == "done"
    assert len(manager.list_records("assets")) == 2


def test_commit_asks_for_another_review_when_the_preview_is_stale(manager, site_id, job):
    create_asset(manager, site_id, name="Old pump", code="P-1")

    job = commit_job(manager, job)

    assert (job["status"], get_counts(job)) == ("ready", {"created": 1, "updated": 1})
    assert list(index_records(manager, "assets")) == ["Old pump"]


def test_commit_reuses_the_parsed_sheet(runtime, manager, job):
    with runtime.session_factory.begin() as session:
        session.execute(update(ImportJob).where(ImportJob.id == job["id"]).values(content=b""))

    assert commit_job(manager, job)["status"] == "done"
    assert sorted(index_records(manager, "assets")) == ["Fan", "Pump"]


def test_commit_reads_dates_in_the_timezone_that_the_site_has_then(admin, site_id):
    job = preview_file(admin, site_id, "work_orders", "Title,Due date\nSeal,2030-06-30 09:00\n")
    admin.send_request("PATCH", f"/sites/{site_id}", json={"timezone": "Asia/Tokyo"}).raise_for_status()

    commit_job(admin, job)

    [work_order] = admin.list_records("workOrders")
    assert datetime.fromisoformat(work_order["dueAt"]) == datetime(2030, 6, 30, tzinfo=UTC)


def test_commit_stops_if_a_site_of_the_file_was_renamed(admin, site_id):
    depot_id = admin.create_site("Depot")
    admin.create_site("Quarry")
    job = preview_file(admin, site_id, "assets", "Name,Site\nPump,Depot\nFan,Quarry\n")
    admin.send_request("PATCH", f"/sites/{depot_id}", json={"name": "Yard"}).raise_for_status()

    job = commit_job(admin, job)

    assert (job["status"], get_counts(job)) == ("ready", {"created": 1, "error": 1})


def test_commit_stops_if_the_manager_lost_a_site_of_the_file(admin, manager, site_id):
    depot_id = admin.create_site("Depot")
    member_path = f"/members/{manager.user_id}"
    admin.send_request("PATCH", member_path, json={"siteIds": [site_id, depot_id]}).raise_for_status()
    job = preview_file(manager, site_id, "assets", "Name,Site\nPump,Depot\n")
    admin.send_request("PATCH", member_path, json={"siteIds": [site_id]}).raise_for_status()

    job = commit_job(manager, job)

    assert (job["status"], get_counts(job)) == ("ready", {"error": 1})


def test_finished_job_keeps_no_copy_of_the_file(runtime, manager, job):
    commit_job(manager, job)

    with runtime.session_factory.begin() as session:
        stored_job = session.get_one(ImportJob, job["id"])
        assert (stored_job.content, stored_job.parsed_sheet) == (b"", None)


def test_failed_commit_writes_no_row(manager, job, monkeypatch):
    def fail_update(*_arguments):
        raise RuntimeError("simulated failure after the inserts")

    monkeypatch.setattr(AssetImporter, "update_records", fail_update)

    assert commit_job(manager, job)["status"] == "error"
    assert manager.list_records("assets") == []


def test_poll_resumes_an_interrupted_commit(runtime, manager, job):
    simulate_interrupted_commit(runtime, job, attempt_count=1)

    assert wait_for_job(manager, job)["status"] == "done"


def test_worker_resumes_an_interrupted_commit(runtime, manager, job):
    simulate_interrupted_commit(runtime, job, attempt_count=1)

    resume_import_jobs(runtime)

    assert len(manager.list_records("assets")) == 2


def test_repeatedly_interrupted_job_ends_with_an_error(runtime, manager, job):
    simulate_interrupted_commit(runtime, job, attempt_count=MAX_ATTEMPT_COUNT)

    assert wait_for_job(manager, job)["status"] == "error"


def test_job_with_an_error_can_be_checked_again(runtime, manager, job):
    simulate_interrupted_commit(runtime, job, attempt_count=MAX_ATTEMPT_COUNT)
    wait_for_job(manager, job)

    assert update_job(manager, job)["status"] == "ready"


def test_job_is_deleted_after_a_week(runtime, manager, job):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=8)):
        delete_expired_import_jobs(runtime)

    assert manager.send_request("GET", f"/imports/{job['id']}").status_code == 404


def test_error_download_has_each_rejected_row_with_its_cause(manager, site_id):
    job = import_file(manager, site_id, "parts", "Name,Quantity\nBolt,3\n=Seal,many\n")

    response = manager.send_request("GET", f"/imports/{job['id']}/errors")

    assert parse_csv(response.content) == [
        {
            "Original row": "3",
            "Import problem": "Quantity: “many” is not a number.",
            "Name": "'=Seal",
            "Quantity": "many",
        }
    ]


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
@pytest.mark.parametrize("kind", ["assets", "parts", "work_orders", "schedules"])
def test_template_imports_with_every_column_mapped(admin, site_id, kind, file_format):
    create_asset(admin, site_id, name="Example pump")
    template = admin.send_request("GET", f"/imports/templates/{kind}", params={"format": file_format}).content

    job = import_file(admin, site_id, kind, template)

    assert get_counts(job) == {"created": 2}
    assert len(job["columnMapping"]) == len(job["columns"])


def test_operator_cannot_import(operator, site_id):
    assert upload_file(operator, site_id, "assets", ASSET_FILE).status_code == 403


def test_manager_cannot_import_into_another_site(manager, other_site_id):
    assert upload_file(manager, other_site_id, "assets", ASSET_FILE).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("PATCH", ""), ("POST", "/commit"), ("GET", "/errors")]
)
def test_job_is_hidden_from_another_organisation(other_organisation_admin, job, method, suffix):
    response = other_organisation_admin.send_request(method, f"/imports/{job['id']}{suffix}", json={})

    assert response.status_code == 404


@pytest.mark.parametrize(
    "content", [b"", b"%PDF-1.7 manual", b"PK\x03\x04truncated", b"\xd0\xcf\x11\xe0legacy"]
)
def test_upload_refuses_a_file_that_is_not_a_spreadsheet(admin, site_id, content):
    assert get_error_code(upload_file(admin, site_id, "assets", content)) == "unreadable_file"


def test_upload_refuses_a_csv_file_past_the_row_limit(admin, site_id):
    response = upload_file(admin, site_id, "assets", "Name\n" + "Pump\n" * 200_001)

    assert response.status_code == 413
    assert "200,000 rows" in response.json()["error"]["message"]


@pytest.mark.parametrize(
    "rows",
    ['Pump,\n ,""\n\n' * 101, '"Pump\nwith\nmotor",\n' * 101],
    ids=["blank rows", "quoted line breaks"],
)
def test_row_limit_counts_rows_and_not_lines(admin, site_id, monkeypatch, rows):
    monkeypatch.setattr("tappet.imports.reading.sheet.MAX_ROW_COUNT", 200)
    monkeypatch.setattr("tappet.imports.reading.csv_reader.MAX_ROW_COUNT", 200)

    assert upload_file(admin, site_id, "assets", f"Name,Code\n{rows}").is_success


def test_refused_file_is_freed_without_a_collection(admin, site_id):
    content = "Name\n" + "Cooling water pump\n" * 200_001
    gc.disable()
    tracemalloc.start()
    try:
        upload_file(admin, site_id, "assets", content)
        snapshot = tracemalloc.take_snapshot()
    finally:
        tracemalloc.stop()
        gc.enable()

    reader_traces = snapshot.filter_traces([tracemalloc.Filter(True, "*/csv_reader.py")]).traces
    assert sum(trace.size for trace in reader_traces) < len(content) / 10


def test_upload_refuses_a_csv_file_past_the_cell_limit(admin, site_id):
    response = upload_file(admin, site_id, "assets", ("a," * 499 + "a\n") * 20_001)

    assert response.status_code == 413
    assert "10,000,000 cells" in response.json()["error"]["message"]


@pytest.mark.parametrize(
    ("row_xml", "row_count", "expected_limit"),
    [
        (b" " * 2**20, 251, "250 MB"),
        (b"<row><c><v>1</v></c></row>", 200_002, "200,000 rows"),
        (b"<row>" + b"<c><v>1</v></c>" * 500 + b"</row>", 20_100, "10,000,000 cells"),
    ],
    ids=["unpacked size", "row count", "cell count"],
)
def test_upload_refuses_a_workbook_past_a_limit(admin, site_id, row_xml, row_count, expected_limit):
    output = BytesIO()
    with (
        ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive,
        archive.open("xl/worksheets/sheet1.xml", "w") as entry,
    ):
        entry.writelines([row_xml] * row_count)

    response = upload_file(admin, site_id, "assets", output.getvalue())

    assert response.status_code == 413
    assert expected_limit in response.json()["error"]["message"]
