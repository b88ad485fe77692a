from typing import get_args

import httpx
import pytest

from tappet.erp.connectors import odoo, sap_odata
from tappet.models.erp import ErpKind
from tests.erp.factories import ENDPOINT, build_row, check_connection, save_link, sync_link
from tests.inventory.factories import create_part, get_stock_level

KINDS = get_args(ErpKind)


@pytest.fixture(autouse=True)
def request_small_pages(monkeypatch):
    monkeypatch.setattr(odoo, "PAGE_SIZE", 3)
    monkeypatch.setattr(sap_odata, "PAGE_SIZE", 3)


@pytest.mark.parametrize("kind", KINDS)
def test_sync_sums_the_rows_of_every_page(admin, site_id, erp_server, kind):
    part = create_part(admin, sku="OIL-046")
    erp_server.rows = [build_row("OIL-046", qty, "1010/0001") for qty in (0.1, 0.2, 10, 100, 1000)]
    save_link(admin, kind=kind, endpoint=erp_server.url, warehouseSites={"1010/0001": site_id})

    sync_link(admin)

    assert get_stock_level(admin, part, site_id)["erpQty"] == 1110.3


@pytest.mark.parametrize("kind", KINDS)
def test_wrong_secret_is_reported(admin, erp_server, kind):
    result = check_connection(admin, kind=kind, endpoint=erp_server.url, secret="wrong")

    assert result["failure"]["code"] == "unauthorized"


def test_sap_combines_skip_paging_with_next_links(admin, erp_server):
    erp_server.rows = [build_row(f"M-{index}", 1) for index in range(8)]

    assert check_connection(admin, kind="sap_odata", endpoint=erp_server.url)["rowCount"] == 8


@pytest.mark.parametrize("erp_id", ["4711", "000000000000004711"])
def test_sap_matches_a_zero_padded_material(admin, site_id, erp_server, erp_id):
    part = create_part(admin, erpId=erp_id)
    erp_server.rows = [build_row("4711", 310)]
    save_link(admin, kind="sap_odata", endpoint=erp_server.url, warehouseSites={"Main": site_id})

    sync_link(admin)

    assert get_stock_level(admin, part, site_id)["erpQty"] == 310


def test_sap_result_with_fewer_rows_than_its_count_is_truncated(admin, network):
    network.responses = [httpx.Response(200, json={"d": {"results": [], "__count": "3"}})]

    assert check_connection(admin, kind="sap_odata")["failure"]["code"] == "truncated_response"


def test_sap_keeps_the_query_of_the_endpoint(admin, network):
    check_connection(admin, kind="sap_odata", endpoint=f"{ENDPOINT}?sap-client=100")

    assert network.requests[0].url.params["sap-client"] == "100"


def test_sap_encodes_spaces_as_percent_20(admin, network):
    check_connection(admin, kind="sap_odata")

    assert b"$filter=InventoryStockType%20eq%20" in network.requests[0].url.query


def test_odoo_sends_the_database_as_a_header(admin, network):
    check_connection(admin, kind="odoo", endpoint=f"{ENDPOINT}?db=plant")

    assert network.requests[0].headers["X-Odoo-Database"] == "plant"
