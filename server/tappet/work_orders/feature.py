from tappet.change_tracking.events import MediaUploaded
from tappet.change_tracking.mutation import MutationType
from tappet.core.schemas import IdPayload
from tappet.feature import Feature
from tappet.work_orders import (
    attachments,
    checklist_mutations,
    comments,
    mutations,
    payloads,
    status_mutations,
    time_mutations,
)
from tappet.work_orders.collections import WORK_ORDERS

WORK_ORDERS_FEATURE = Feature(
    collections=[WORK_ORDERS],
    mutation_types=[
        MutationType("work_order.create", payloads.CreateWorkOrderPayload, mutations.create_work_order),
        MutationType("work_order.update", payloads.UpdateWorkOrderPayload, mutations.update_work_order),
        MutationType("work_order.delete", IdPayload, mutations.delete_work_order),
        MutationType("work_order.start", IdPayload, status_mutations.start_work_order),
        MutationType("work_order.pause", payloads.ReasonPayload, status_mutations.pause_work_order),
        MutationType("work_order.resume", IdPayload, status_mutations.resume_work_order),
        MutationType(
            "work_order.complete", payloads.CompleteWorkOrderPayload, status_mutations.complete_work_order
        ),
        MutationType("work_order.cancel", payloads.ReasonPayload, status_mutations.cancel_work_order),
        MutationType("work_order.reopen", IdPayload, status_mutations.reopen_work_order),
        MutationType("checklist_item.add", payloads.AddChecklistItemPayload, checklist_mutations.add_item),
        MutationType(
            "checklist_item.set_done", payloads.SetChecklistItemDonePayload, checklist_mutations.set_item_done
        ),
        MutationType(
            "checklist_item.update", payloads.UpdateChecklistItemPayload, checklist_mutations.update_item
        ),
        MutationType(
            "checklist_item.remove", payloads.WorkOrderChildPayload, checklist_mutations.remove_item
        ),
        MutationType("comment.add", payloads.AddCommentPayload, comments.add_comment),
        MutationType("attachment.add", payloads.AddAttachmentPayload, attachments.add_attachment),
        MutationType("attachment.delete", payloads.WorkOrderChildPayload, attachments.delete_attachment),
        MutationType("time_entry.add", payloads.AddTimeEntryPayload, time_mutations.add_time_entry),
        MutationType(
            "time_entry.correct", payloads.CorrectTimeEntryPayload, time_mutations.correct_time_entry
        ),
    ],
    subscriptions=[(MediaUploaded, attachments.publish_upload_state)],
)
