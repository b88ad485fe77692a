from sqlalchemy import case, select

from tappet.change_tracking.collection import Collection
from tappet.change_tracking.record_json import build_json_array
from tappet.change_tracking.scope import build_site_scope, restrict_to_managers
from tappet.models.inventory import PartUsage
from tappet.models.media import Media
from tappet.models.work_orders import (
    IS_CLOSED,
    ActivityEntry,
    Attachment,
    ChecklistItem,
    TimeEntry,
    WorkOrder,
)
from tappet.work_orders.records import (
    ActivityEntryRecord,
    AttachmentRecord,
    ChecklistItemRecord,
    PartUsageRecord,
    TimeEntryRecord,
    WorkOrderRecord,
)

ATTACHMENT_STORAGE_PATH = select(Media.storage_path).where(Media.id == Attachment.id).scalar_subquery()

WORK_ORDERS = Collection(
    WorkOrder,
    WorkOrderRecord,
    scope=build_site_scope(WorkOrder.site_id),
    history_condition=IS_CLOSED,
    computed_fields={
        "checklist": build_json_array(
            ChecklistItemRecord,
            ChecklistItem,
            where=ChecklistItem.work_order_id == WorkOrder.id,
            order_by=[ChecklistItem.order, ChecklistItem.id],
        ),
        "attachments": build_json_array(
            AttachmentRecord,
            Attachment,
            where=Attachment.work_order_id == WorkOrder.id,
            order_by=[Attachment.created_at, Attachment.sequence],
            computed_fields={
                "storage_path": ATTACHMENT_STORAGE_PATH,
                "upload_state": case((ATTACHMENT_STORAGE_PATH.is_(None), "pending"), else_="uploaded"),
            },
        ),
        "time_entries": build_json_array(
            TimeEntryRecord,
            TimeEntry,
            where=TimeEntry.work_order_id == WorkOrder.id,
            order_by=[TimeEntry.started_at, TimeEntry.id],
        ),
        "part_usages": build_json_array(
            PartUsageRecord,
            PartUsage,
            where=PartUsage.work_order_id == WorkOrder.id,
            order_by=[PartUsage.created_at, PartUsage.id],
            computed_fields={"unit_cost": restrict_to_managers(PartUsage.unit_cost)},
        ),
        "activity": build_json_array(
            ActivityEntryRecord,
            ActivityEntry,
            where=ActivityEntry.work_order_id == WorkOrder.id,
            order_by=[ActivityEntry.occurred_at, ActivityEntry.sequence],
        ),
    },
)
