"""Reads and writes the ERP columns of stock levels."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import ChangeSet, track_changes
from tappet.core.database import SessionFactory
from tappet.inventory.ledger import StockKey
from tappet.models.erp import ErpLink
from tappet.models.inventory import StockLevel

ErpQuantities = dict[StockKey, Decimal | None]

# Bounds how long a push waits for the organisation lock.
WRITE_BATCH_SIZE = 250

UPSERT_QUANTITIES = text("""
    INSERT INTO stock_levels (
        id, org_id, part_id, site_id, erp_qty, erp_synced_at, change_sequence,
        qty, is_stocked, is_low_stock_notified, field_timestamps
    )
    SELECT gen_random_uuid(), :org_id, part_id, site_id, erp_qty, :synced_at, change_sequence,
        0, false, false, '{}'
    FROM unnest(
        CAST(:part_ids AS uuid[]), CAST(:site_ids AS uuid[]),
        CAST(:quantities AS numeric[]), CAST(:sequences AS bigint[])
    ) AS batch (part_id, site_id, erp_qty, change_sequence)
    ON CONFLICT (part_id, site_id) DO UPDATE SET
        erp_qty = excluded.erp_qty,
        erp_synced_at = excluded.erp_synced_at,
        change_sequence = excluded.change_sequence
""")


def read_erp_quantities(session: Session, org_id: UUID) -> ErpQuantities:
    query = select(StockLevel.part_id, StockLevel.site_id, StockLevel.erp_qty).where(
        StockLevel.org_id == org_id, StockLevel.erp_qty.is_not(None)
    )
    return {StockKey(part_id, site_id): qty for part_id, site_id, qty in session.execute(query).all()}


def write_erp_quantities(
    session_factory: SessionFactory,
    quantities: ErpQuantities,
    *,
    org_id: UUID,
    sync_id: UUID | None,
    synced_at: datetime,
) -> None:
    """Write quantities in one transaction per batch. Stops once sync_id is not the active sync."""
    entries = list(quantities.items())
    for start in range(0, len(entries), WRITE_BATCH_SIZE):
        with session_factory.begin() as session, track_changes(session, org_id) as changes:
            if session.scalar(select(ErpLink.active_sync_id).where(ErpLink.org_id == org_id)) != sync_id:
                return
            write_batch(changes, dict(entries[start : start + WRITE_BATCH_SIZE]), synced_at)


def write_batch(changes: ChangeSet, quantities: ErpQuantities, synced_at: datetime) -> None:
    parameters = {
        "org_id": changes.org_id,
        "synced_at": synced_at,
        "part_ids": [key.part_id for key in quantities],
        "site_ids": [key.site_id for key in quantities],
        "quantities": list(quantities.values()),
        "sequences": list(changes.reserve_sequences(len(quantities))),
    }
    changes.session.execute(UPSERT_QUANTITIES, parameters)
