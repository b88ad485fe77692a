from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, select
from sqlalchemy.orm import Session

from tappet.models.assets import Asset
from tappet.models.base import SyncedRecord
from tappet.models.inventory import Part

# The columns on which a plan's matches and hierarchy checks depend. Field work changes none of them.
IDENTITY_COLUMNS: dict[type[SyncedRecord], list[SQLColumnExpression[Any]]] = {
    Asset: [Asset.id, Asset.site_id, Asset.parent_id, Asset.code, Asset.previous_codes],
    Part: [Part.id, Part.sku],
}


def compute_identity_checksum(session: Session, org_id: UUID, *, sequence_limit: int | None = None) -> int:
    """Hash IDENTITY_COLUMNS over the organisation's rows whose change_sequence is below sequence_limit."""
    checksum = 0
    for model, columns in IDENTITY_COLUMNS.items():
        query = select(func.sum(func.hashtextextended(func.concat(*columns), 0))).where(
            model.org_id == org_id
        )
        if sequence_limit is not None:
            query = query.where(model.change_sequence < sequence_limit)
        checksum += int(session.scalar(query) or 0)
    return checksum
