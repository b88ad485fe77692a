from sqlalchemy import literal_column

from tappet.change_tracking.collection import Collection
from tappet.change_tracking.record_json import build_json_array
from tappet.change_tracking.scope import build_site_scope
from tappet.models.work_orders import CLOSED_STATUSES, ActivityEntry, ChecklistItem, WorkOrder
from tappet.work_orders.records import ActivityEntryRecord, ChecklistItemRecord, WorkOrderRecord

WORK_ORDERS = Collection(
    WorkOrder,
    WorkOrderRecord,
    scope=build_site_scope(WorkOrder.site_id),
    # Literals let a prepared statement use the partial index ix_work_orders_active.
    history_condition=WorkOrder.status.in_([literal_column(f"'{status}'") for status in CLOSED_STATUSES]),
    computed_fields={
        "checklist": build_json_array(
            ChecklistItemRecord,
            ChecklistItem,
            where=ChecklistItem.work_order_id == WorkOrder.id,
            order_by=[ChecklistItem.order, ChecklistItem.id],
        ),
        "activity": build_json_array(
            ActivityEntryRecord,
            ActivityEntry,
            where=ActivityEntry.work_order_id == WorkOrder.id,
            order_by=[ActivityEntry.occurred_at, ActivityEntry.sequence],
        ),
    },
)
