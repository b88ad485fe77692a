"""Matches ERP rows to parts and sites, and finds the erp_qty values that differ. It takes no lock."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tappet.erp.connectors.connector import QUANTITY_LIMIT, ErpRow
from tappet.erp.errors import ErpError
from tappet.erp.fetch import CONNECTORS
from tappet.erp.quantities import ErpQuantities, read_erp_quantities
from tappet.erp.schemas import MAX_WAREHOUSE_COUNT, ErpSyncSummary
from tappet.inventory.ledger import StockKey
from tappet.models.erp import ErpLink
from tappet.models.inventory import Part

MAX_LISTED_UNMATCHED_COUNT = 100


def match_rows(
    session: Session, link: ErpLink, rows: Sequence[ErpRow]
) -> tuple[ErpQuantities, ErpSyncSummary]:
    normalise_code = CONNECTORS[link.kind].normalise_item_code
    site_ids = {warehouse: UUID(site_id) for warehouse, site_id in link.warehouse_sites.items()}
    totals = sum_rows(rows, site_ids, normalise_code)
    part_query = select(Part.id, func.coalesce(Part.erp_id, Part.sku), Part.is_archived)
    parts = session.execute(part_query.where(Part.org_id == link.org_id).order_by(Part.name)).all()
    part_codes = {part_id: normalise_code(code) for part_id, code, _ in parts}
    part_totals = {part_id: totals[code] for part_id, code in part_codes.items() if code in totals}
    changes = find_changes(read_erp_quantities(session, link.org_id), part_totals, set(site_ids.values()))

    unmatched_part_ids = [
        part_id for part_id, _, is_archived in parts if part_id not in part_totals and not is_archived
    ]
    known_codes = set(part_codes.values())
    unmatched_item_codes = sorted(
        {row.item_code for row in rows if normalise_code(row.item_code) not in known_codes}
    )
    return changes, ErpSyncSummary(
        row_count=len(rows),
        warehouses=list_warehouses(rows),
        matched_part_count=len(part_totals),
        changed_count=len(changes),
        unmatched_part_count=len(unmatched_part_ids),
        unmatched_part_ids=unmatched_part_ids[:MAX_LISTED_UNMATCHED_COUNT],
        unmatched_item_count=len(unmatched_item_codes),
        unmatched_item_codes=unmatched_item_codes[:MAX_LISTED_UNMATCHED_COUNT],
    )


def list_warehouses(rows: Sequence[ErpRow]) -> list[str]:
    return sorted({row.warehouse for row in rows})[:MAX_WAREHOUSE_COUNT]


def sum_rows(
    rows: Sequence[ErpRow], site_ids: dict[str, UUID], normalise_code: Callable[[str], str]
) -> dict[str, dict[UUID, Decimal]]:
    """Sum qty per normalised item code and site id. An item in unmapped warehouses only has no sites."""
    totals: dict[str, dict[UUID, Decimal]] = {}
    for row in rows:
        site_totals = totals.setdefault(normalise_code(row.item_code), defaultdict(Decimal))
        if row.warehouse in site_ids:
            site_totals[site_ids[row.warehouse]] += row.qty
    if any(abs(qty) >= QUANTITY_LIMIT for site_totals in totals.values() for qty in site_totals.values()):
        raise ErpError("malformed_response", "a quantity was too large")
    return totals


def find_changes(
    stored_quantities: ErpQuantities, part_totals: dict[UUID, dict[UUID, Decimal]], mapped_site_ids: set[UUID]
) -> ErpQuantities:
    """A stored quantity without a row becomes 0 if its part and site still match, and None otherwise."""
    quantities: ErpQuantities = {
        key: Decimal(0) if key.part_id in part_totals and key.site_id in mapped_site_ids else None
        for key in stored_quantities
    }
    for part_id, site_totals in part_totals.items():
        for site_id, qty in site_totals.items():
            quantities[StockKey(part_id, site_id)] = round(qty, 3)
    return {key: qty for key, qty in quantities.items() if qty != stored_quantities.get(key)}
