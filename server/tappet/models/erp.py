from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tappet.models.base import SyncedRecord, build_sync_index

ErpKind = Literal["tappet_json", "sap_odata", "erpnext", "odoo"]


class ErpLink(SyncedRecord):
    """Devices receive only last_synced_at. Admins read the other columns through /erp-link."""

    __tablename__ = "erp_links"
    __table_args__ = (build_sync_index(), UniqueConstraint("org_id"))

    kind: Mapped[ErpKind]
    endpoint: Mapped[str]
    encrypted_secret: Mapped[str]
    # Maps a warehouse name in the ERP to a site id.
    warehouse_sites: Mapped[dict[str, Any]]
    next_sync_at: Mapped[datetime] = mapped_column(index=True)
    # The id of the sync that may write. A newer sync or a configuration change replaces it.
    active_sync_id: Mapped[UUID | None]
    last_synced_at: Mapped[datetime | None]
    # The ErpSyncSummary of the sync at last_synced_at.
    last_summary: Mapped[dict[str, Any] | None]
    # The ErpFailure of the latest sync, or NULL if it succeeded.
    last_failure: Mapped[dict[str, Any] | None]
