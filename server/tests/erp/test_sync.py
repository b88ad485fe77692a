import asyncio
from datetime import UTC, datetime, timedelta

import httpx
import pytest
import time_machine

from tappet.erp import fetch
from tappet.erp.errors import ErpError
from tappet.erp.sync import claim_organisation_link, store_rows, sync_due_links
from tests.erp.factories import build_page_response, build_row, fetch_endpoint_rows, save_link, sync_link
from tests.inventory.factories import adjust_stock, create_part, get_stock_level
from tests.support import list_notifications

FAILURES = {
    "server error": ([httpx.Response(503)], "http_error"),
    "connection error": ([httpx.ConnectError("refused")], "unreachable"),
    "read timeout": ([httpx.ReadTimeout("timed out")], "timeout"),
    "closed connection": ([httpx.RemoteProtocolError("incomplete body")], "truncated_response"),
    "truncated JSON": ([httpx.Response(200, text='{"items": [{"itemCode": "SEA')], "malformed_response"),
    "HTML": ([httpx.Response(200, text="<html>Sign in</html>")], "malformed_response"),
    "non-finite qty": ([build_page_response("NaN")], "malformed_response"),
    "oversized qty": ([build_page_response(1e30)], "malformed_response"),
    "invalid next link": ([build_page_response(1, next="https://erp.example:port")], "malformed_response"),
    "repeated page": ([build_page_response(1, next="/") for _ in range(2)], "malformed_response"),
    "no rows": ([httpx.Response(200, json={"items": []})], "empty_response"),
}


@pytest.fixture
def part(admin, site_id, network):
    """A part with qty 5 and erpQty 7 at site_id."""
    part = create_part(admin, sku="SEA-035")
    adjust_stock(admin, part, site_id, 5)
    save_link(admin, warehouseSites={"Main": site_id})
    sync_link(admin)
    return part


def test_sync_changes_only_the_erp_fields(admin, part, site_id, network):
    previous_level = get_stock_level(admin, part, site_id)
    network.responses = [build_page_response(9)]

    sync_link(admin)

    changed_fields = dict(get_stock_level(admin, part, site_id).items() - previous_level.items())
    assert changed_fields.keys() == {"erpQty", "erpSyncedAt", "changeSequence"}


def test_unchanged_quantity_syncs_no_stock_level(admin, part):
    cursor = admin.pull_changes().cursor

    sync_link(admin)

    assert [name for name, records in admin.pull_changes(cursor).records.items() if records] == ["erpLinks"]


def test_erp_id_takes_precedence_over_sku(admin, part, site_id):
    admin.apply_mutation("part.update", {"id": part["id"], "fields": {"erpId": "100234"}})
    other_part = create_part(admin, erpId="sea-035")

    sync_link(admin)

    assert get_stock_level(admin, part, site_id)["erpQty"] is None
    assert get_stock_level(admin, other_part, site_id)["erpQty"] == 7


def test_summary_lists_unmatched_parts_and_items(admin, part):
    admin.apply_mutation("part.update", {"id": part["id"], "fields": {"sku": "SEA-040"}})

    summary = sync_link(admin)["lastSummary"]

    assert (summary["unmatchedPartIds"], summary["unmatchedItemCodes"]) == ([part["id"]], ["SEA-035"])


def test_item_that_left_the_mapped_warehouse_has_erp_qty_0(admin, part, site_id, network):
    network.responses = [build_page_response(items=[{"itemCode": "SEA-035", "warehouse": "Other", "qty": 7}])]

    sync_link(admin)

    assert get_stock_level(admin, part, site_id)["erpQty"] == 0


@pytest.mark.parametrize(("responses", "expected_code"), FAILURES.values(), ids=FAILURES.keys())
def test_failed_fetch_names_its_cause(app, network, responses, expected_code):
    network.responses = list(responses)

    with pytest.raises(ErpError, match=expected_code):
        fetch_endpoint_rows(app)


def test_failed_second_page_keeps_the_last_values_and_their_time(admin, part, site_id, network):
    previous_level = get_stock_level(admin, part, site_id)
    previous_link = admin.send_request("GET", "/erp-link").json()
    network.responses = [build_page_response(1, next="?page=2"), httpx.Response(500)]

    link = sync_link(admin)

    assert link["lastFailure"]["code"] == "http_error"
    assert link["lastSyncedAt"] == previous_link["lastSyncedAt"]
    assert get_stock_level(admin, part, site_id) == previous_level


def test_response_that_never_ends_times_out(admin, part, network, monkeypatch):
    async def generate_infinite_stream():
        yield b'{"items": ['
        await asyncio.Event().wait()

    monkeypatch.setattr(fetch, "FETCH_TIMEOUT_SECONDS", 0.05)
    network.responses = [httpx.Response(200, content=generate_infinite_stream())]

    assert sync_link(admin)["lastFailure"]["code"] == "timeout"


def run_job_after(app, *, minutes):
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=minutes)):
        sync_due_links(app.state.runtime)


@pytest.mark.parametrize(("elapsed_minutes", "expected_erp_qty"), [(14, 7), (15, 9)])
def test_worker_syncs_every_15_minutes(app, admin, part, site_id, network, elapsed_minutes, expected_erp_qty):
    network.responses = [build_page_response(9)]

    run_job_after(app, minutes=elapsed_minutes)

    assert get_stock_level(admin, part, site_id)["erpQty"] == expected_erp_qty


def test_repeated_failure_notifies_the_admin_once(app, admin, part, network):
    network.responses = [httpx.Response(503), httpx.Response(503)]

    run_job_after(app, minutes=16)
    run_job_after(app, minutes=32)

    [notification] = list_notifications(admin, "erp_failure")
    assert "HTTP 503" in notification["body"]


def test_superseded_sync_writes_nothing(admin, runtime, part, site_id):
    superseded_link = claim_organisation_link(runtime, admin.org_id)
    sync_link(admin)

    store_rows(runtime, superseded_link, [build_row("SEA-035", 1)])

    assert get_stock_level(admin, part, site_id)["erpQty"] == 7


def test_deleting_the_link_clears_erp_quantities(admin, part, site_id):
    admin.send_request("DELETE", "/erp-link")

    level = get_stock_level(admin, part, site_id)
    assert (level["qty"], level["erpQty"]) == (5, None)
