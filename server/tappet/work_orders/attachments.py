"""Photos and voice notes. They are accepted in every status, so that late evidence is never lost."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.events import MediaUploaded
from tappet.change_tracking.mutation import MutationContext
from tappet.core.actor import Actor
from tappet.core.errors import ForbiddenError, InvalidInputError
from tappet.media.links import link_media, unlink_media
from tappet.models.work_orders import Attachment, AttachmentKind, WorkOrder
from tappet.work_orders.activity import log_activity
from tappet.work_orders.payloads import AddAttachmentPayload, WorkOrderChildPayload
from tappet.work_orders.service import get_work_order


def insert_attachment(
    changes: ChangeSet,
    work_order: WorkOrder,
    media_id: UUID,
    *,
    actor: Actor,
    created_at: datetime,
    kind: AttachmentKind = "photo",
) -> Attachment:
    """Attach a file that actor sends or can already read, such as the photo of a work request."""
    if find_attachment(work_order, media_id):
        raise InvalidInputError(f"Attachment {media_id} already exists")
    link_media(changes, media_id, work_order, actor=actor, kinds=["image" if kind == "photo" else "audio"])
    changes.mark_changed(work_order)
    attachment = Attachment(
        id=media_id,
        sequence=work_order.change_sequence,
        kind=kind,
        created_by=actor.user_id,
        created_at=created_at,
    )
    work_order.attachments.append(attachment)
    return attachment


def add_attachment(context: MutationContext, payload: AddAttachmentPayload) -> None:
    work_order = get_work_order(context, payload.work_order_id)
    attachment = insert_attachment(
        context.changes,
        work_order,
        payload.id,
        actor=context.actor,
        created_at=context.occurred_at,
        kind=payload.kind,
    )
    attachment.duration_sec = payload.duration_sec
    attachment.levels = payload.levels
    log_activity(context, work_order, "photo_added" if payload.kind == "photo" else "voice_added")


def delete_attachment(context: MutationContext, payload: WorkOrderChildPayload) -> None:
    work_order = get_work_order(context, payload.work_order_id)
    attachment = find_attachment(work_order, payload.id)
    if attachment is None:
        return
    if attachment.created_by != context.actor.user_id:
        raise ForbiddenError(f"Attachment {payload.id} belongs to another member")
    work_order.attachments.remove(attachment)
    unlink_media(context.changes, work_order, payload.id)
    log_activity(context, work_order, "photo_removed" if attachment.kind == "photo" else "voice_removed")


def find_attachment(work_order: WorkOrder, attachment_id: UUID) -> Attachment | None:
    return next((attachment for attachment in work_order.attachments if attachment.id == attachment_id), None)


def publish_upload_state(changes: ChangeSet, event: MediaUploaded) -> None:
    """Send devices the work orders whose attachment was waiting for this file."""
    query = select(WorkOrder).join(WorkOrder.attachments).where(Attachment.id == event.media_id)
    for work_order in changes.session.scalars(query):
        changes.mark_changed(work_order)
