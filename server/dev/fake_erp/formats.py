"""The stock API of each ERP kind, with its authentication, filters and paging."""

import json
import operator
from base64 import b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from urllib.parse import urlencode

from tappet.erp.connectors.connector import ErpRow

Json = dict[str, Any]

# The quantity of the extra rows that a correct filter excludes: blocked stock and customer locations.
EXCLUDED_QTY = 999
ODOO_OPERATORS: dict[str, Callable[[Any, Any], bool]] = {
    "=": operator.eq,
    ">": operator.gt,
    "in": lambda value, values: value in values,
}


@dataclass(frozen=True)
class StockRequest:
    # Without the query string.
    url: str
    parameters: dict[str, str]
    body: Json
    rows: Sequence[ErpRow]
    max_page_size: int


def serve_tappet_json(request: StockRequest) -> Json:
    start = int(request.parameters.get("offset", 0))
    end = start + request.max_page_size
    items = [
        {"itemCode": row.item_code, "warehouse": row.warehouse, "qty": float(row.qty)}
        for row in request.rows[start:end]
    ]
    return {"items": items, "next": f"?offset={end}" if end < len(request.rows) else None}


def serve_sap_stock(request: StockRequest) -> Json:
    """Apply $skip and $top, then split a result above max_page_size with $skiptoken links."""
    parameters = request.parameters
    entries = [(row, "01", f"{row.qty:.3f}") for row in request.rows]
    if parameters.get("$filter") != "InventoryStockType eq '01'":
        entries += [(row, "07", f"{EXCLUDED_QTY:.3f}") for row in request.rows]
    selection = entries[int(parameters.get("$skip", 0)) :][: int(parameters.get("$top", len(entries)))]
    start = int(parameters.get("$skiptoken", 0))
    end = start + request.max_page_size
    entity_set: Json = {"results": [build_sap_entity(*entry) for entry in selection[start:end]]}
    if parameters.get("$inlinecount") == "allpages":
        entity_set["__count"] = str(len(entries))
    if end < len(selection):
        entity_set["__next"] = f"{request.url}?{urlencode({**parameters, '$skiptoken': end})}"
    return {"d": entity_set}


def build_sap_entity(row: ErpRow, stock_type: str, qty: str) -> Json:
    plant, _, storage_location = row.warehouse.partition("/")
    return {
        "Material": row.item_code.zfill(18) if row.item_code.isdecimal() else row.item_code,
        "Plant": plant,
        "StorageLocation": storage_location,
        "InventoryStockType": stock_type,
        "MatlWrhsStkQtyInMatlBaseUnit": qty,
    }


def serve_erpnext_bins(request: StockRequest) -> Json:
    start = int(request.parameters.get("limit_start", 0))
    page_size = min(int(request.parameters.get("limit_page_length", 20)), request.max_page_size)
    fields = json.loads(request.parameters.get("fields", '["name"]'))
    bins = [
        {
            "name": f"bin-{index}",
            "item_code": row.item_code,
            "warehouse": row.warehouse,
            "actual_qty": float(row.qty),
        }
        for index, row in enumerate(request.rows[start : start + page_size], start)
    ]
    return {"data": [{field: stock_bin[field] for field in fields} for stock_bin in bins]}


def serve_odoo_quants(request: StockRequest) -> list[Json]:
    return search_odoo_records(build_odoo_quants(tuple(request.rows)), request.body)


def serve_odoo_products(request: StockRequest) -> list[Json]:
    product_ids = assign_ids([row.item_code for row in request.rows])
    products = [{"id": product_id, "default_code": code or False} for code, product_id in product_ids.items()]
    return search_odoo_records(products, request.body)


@lru_cache(maxsize=1)
def build_odoo_quants(rows: tuple[ErpRow, ...]) -> list[Json]:
    product_ids = assign_ids([row.item_code for row in rows])
    warehouse_ids = assign_ids([row.warehouse for row in rows])
    quants = [
        {
            "id": quant_id,
            "product_id": [product_ids[row.item_code], f"[{row.item_code}] Product"],
            "warehouse_id": [warehouse_ids[row.warehouse], row.warehouse],
            "location_id.usage": "internal",
            "quantity": float(row.qty),
        }
        for quant_id, row in enumerate(rows, 1)
    ]
    if quants:
        excluded_quant = {**quants[0], "quantity": EXCLUDED_QTY}
        quants.append({**excluded_quant, "id": len(quants) + 1, "location_id.usage": "customer"})
        quants.append({**excluded_quant, "id": len(quants) + 1, "warehouse_id": False})
    return quants


def assign_ids(names: list[str]) -> dict[str, int]:
    return {name: record_id for record_id, name in enumerate(dict.fromkeys(names), 1)}


def search_odoo_records(records: list[Json], query: Json) -> list[Json]:
    """Apply domain, offset and limit. Odoo has no page size of its own."""
    for field, operator_name, value in query["domain"]:
        operand = set(value) if isinstance(value, list) else value
        records = [record for record in records if ODOO_OPERATORS[operator_name](record[field], operand)]
    page = records[query.get("offset", 0) :][: query.get("limit")]
    return [{field: record[field] for field in ("id", *query["fields"])} for record in page]


@dataclass(frozen=True)
class Route:
    method: str
    authorization_schemes: tuple[str, ...]
    serve_request: Callable[[StockRequest], object]

    def is_authorized(self, authorization: str, secret: str) -> bool:
        scheme, _, credentials = authorization.partition(" ")
        expected_credentials = b64encode(secret.encode()).decode() if scheme == "Basic" else secret
        return scheme in self.authorization_schemes and credentials == expected_credentials


ROUTES = {
    "/": Route("GET", ("Bearer",), serve_tappet_json),
    "/sap/opu/odata/sap/API_MATERIAL_STOCK_SRV/A_MatlStkInAcctMod": Route(
        "GET", ("Basic", "Bearer"), serve_sap_stock
    ),
    "/api/resource/Bin": Route("GET", ("token",), serve_erpnext_bins),
    "/json/2/stock.quant/search_read": Route("POST", ("bearer",), serve_odoo_quants),
    "/json/2/product.product/search_read": Route("POST", ("bearer",), serve_odoo_products),
}
