from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column


class WorkOrderCopyMixin:
    """Columns of the row's work order, with which a report aggregates the row without a join.

    Only the database triggers copy_from_work_order and copy_to_child_rows write them, in the transaction
    of the change. Use them in queries only, because a loaded object does not see what a trigger wrote.
    """

    work_order_site_id: Mapped[UUID | None] = mapped_column(deferred=True)
    work_order_asset_id: Mapped[UUID | None] = mapped_column(deferred=True)
    work_order_type: Mapped[str | None] = mapped_column(deferred=True)
    work_order_completed_at: Mapped[datetime | None] = mapped_column(deferred=True)
