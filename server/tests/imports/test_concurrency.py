from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select, union_all

from dev.import_client import commit_job, preview_file, wait_for_job
from tappet.imports import bulk_writer
from tappet.imports.bulk_writer import BulkWriter
from tappet.imports.runner import claim_next_job, run_job
from tappet.registry import COLLECTIONS
from tests.factories import complete_work_order, create_asset, create_work_order
from tests.imports.spreadsheets import index_records, list_ledger
from tests.inventory.factories import adjust_stock, create_part, get_stock_level


@pytest.fixture
def job(manager, site_id):
    return preview_file(manager, site_id, "assets", "Name,Code\nPump,P-1\nFan,F-1\n")


def run_before_lock(monkeypatch, action):
    """Run action once, while the import's rows are inserted but not yet committed."""
    lock_organisation = BulkWriter.lock_organisation

    def run_action_then_lock(writer):
        monkeypatch.setattr(BulkWriter, "lock_organisation", lock_organisation)
        action()
        return lock_organisation(writer)

    monkeypatch.setattr(BulkWriter, "lock_organisation", run_action_then_lock)


def list_sequences(runtime, org_id):
    models = [collection.model for collection in COLLECTIONS]
    query = union_all(*(select(model.change_sequence).where(model.org_id == org_id) for model in models))
    with runtime.session_factory.begin() as session:
        return session.scalars(query).all()


@pytest.mark.parametrize("headroom", [1, 2, bulk_writer.SEQUENCE_HEADROOM])
def test_device_that_syncs_during_a_commit_receives_every_row(manager, site_id, job, monkeypatch, headroom):
    cursors = []

    def push_and_pull():
        create_work_order(manager, site_id)
        cursors.append(manager.pull_changes().cursor)

    monkeypatch.setattr(bulk_writer, "SEQUENCE_HEADROOM", headroom)
    run_before_lock(monkeypatch, push_and_pull)
    commit_job(manager, job)

    assert len(manager.pull_changes(cursors[0]).records["assets"]) == 2


def test_code_taken_during_a_commit_is_not_duplicated(manager, site_id, job, monkeypatch):
    run_before_lock(monkeypatch, lambda: create_asset(manager, site_id, code="p-1"))

    assert commit_job(manager, job)["status"] == "ready"
    assert list(index_records(manager, "assets", "code")) == ["p-1"]


def test_second_import_waits_for_the_first(manager, site_id, job, monkeypatch):
    second_job = preview_file(manager, site_id, "assets", "Name,Code\nBelt,B-1\n")
    assets_during_commit = []

    def commit_second_job():
        manager.send_request("POST", f"/imports/{second_job['id']}/commit")
        assets_during_commit.append(manager.list_records("assets"))

    run_before_lock(monkeypatch, commit_second_job)
    commit_job(manager, job)

    assert (assets_during_commit, wait_for_job(manager, second_job)["status"]) == ([[]], "done")


def test_runner_that_lost_its_advisory_lock_does_not_import_twice(runtime, manager, site_id, monkeypatch):
    create_asset(manager, site_id, name="Pump")
    job = preview_file(manager, site_id, "schedules", "Title,Asset,Interval\nGrease,Pump,Monthly\n")

    def start_second_runner():
        # The second runner's sequences must stay below the first one's, or the headroom check rejects it.
        monkeypatch.setattr(bulk_writer, "SEQUENCE_HEADROOM", 10)
        run_job(runtime.session_factory, claim_next_job(runtime.session_factory, manager.org_id))

    run_before_lock(monkeypatch, start_second_runner)
    commit_job(manager, job)

    assert len(manager.list_records("schedules")) == 1


def test_parallel_imports_and_pushes_reach_a_polling_device(runtime, manager, site_id):
    contents = ["Title\n" + "".join(f"{name} {index}\n" for index in range(300)) for name in ("Seal", "Belt")]
    jobs = [preview_file(manager, site_id, "work_orders", content) for content in contents]
    cursor, received_ids, is_finished = manager.pull_changes().cursor, set(), False

    with ThreadPoolExecutor(max_workers=4) as executor:
        futures = [executor.submit(commit_job, manager, job) for job in jobs]
        futures += [executor.submit(create_work_order, manager, site_id) for _ in range(20)]
        while not is_finished:
            is_finished = all(future.done() for future in futures)
            changes = manager.pull_changes(cursor)
            cursor = changes.cursor
            received_ids.update(record["id"] for record in changes.records["workOrders"])

    sequences = list_sequences(runtime, manager.org_id)
    assert [future.exception() for future in futures] == [None] * 22
    assert (len(received_ids), len(set(sequences))) == (620, len(sequences))


def test_stock_that_moves_during_a_commit_is_counted_against_its_new_balance(manager, site_id, monkeypatch):
    part = create_part(manager, name="Seal", sku="S")
    adjust_stock(manager, part, site_id, 5)
    job = preview_file(manager, site_id, "parts", "Name,SKU,Quantity\nSeal,S,9\n")

    run_before_lock(monkeypatch, lambda: adjust_stock(manager, part, site_id, -2))
    commit_job(manager, job)

    assert list_ledger(manager) == [(5, 5), (-2, 3), (6, 9)]
    assert get_stock_level(manager, part, site_id)["qty"] == 9


def test_stock_level_created_during_a_commit_is_updated(manager, site_id, monkeypatch):
    part = create_part(manager, name="Seal", sku="S")
    job = preview_file(manager, site_id, "parts", "Name,SKU,Quantity\nSeal,S,9\n")

    run_before_lock(monkeypatch, lambda: adjust_stock(manager, part, site_id, 2))
    commit_job(manager, job)

    assert list_ledger(manager) == [(2, 2), (7, 9)]
    assert get_stock_level(manager, part, site_id)["qty"] == 9


def test_status_set_during_a_commit_wins_over_the_file(manager, site_id, monkeypatch):
    asset = create_asset(manager, site_id, name="Pump", code="P-1")
    job = preview_file(manager, site_id, "assets", "Name,Code,Location,Status\nPump,P-1,Hall B,Retired\n")
    payload = {"id": asset["id"], "fields": {"status": "down"}}

    run_before_lock(monkeypatch, lambda: manager.apply_mutation("asset.update", payload))
    commit_job(manager, job)

    [asset] = manager.list_records("assets")
    assert (asset["location"], asset["status"], len(asset["outages"])) == ("Hall B", "down", 1)


def test_health_includes_work_completed_during_a_commit(manager, site_id, monkeypatch):
    asset = create_asset(manager, site_id, name="Pump")
    repair = create_work_order(manager, site_id, assetId=asset["id"])
    yesterday = (datetime.now(UTC) - timedelta(days=1)).date()
    content = f"Title,Asset,Completed on,Downtime (minutes)\nSeal,Pump,{yesterday},30\n"
    job = preview_file(manager, site_id, "work_orders", content)

    run_before_lock(monkeypatch, lambda: complete_work_order(manager, repair, downtimeMinutes=12))
    commit_job(manager, job)

    assert manager.list_records("assets")[0]["health"]["downtimeMinutes"] == 42


def test_device_that_syncs_during_a_commit_receives_the_updated_rows(manager, site_id, monkeypatch):
    create_asset(manager, site_id, name="Pump", code="P-1")
    job = preview_file(manager, site_id, "assets", "Name,Code\nFeed pump,P-1\n")
    cursors = []

    run_before_lock(monkeypatch, lambda: cursors.append(manager.pull_changes().cursor))
    commit_job(manager, job)

    assert [asset["name"] for asset in manager.pull_changes(cursors[0]).records["assets"]] == ["Feed pump"]
