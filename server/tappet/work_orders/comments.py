from textwrap import shorten

from tappet.change_tracking.mutation import MutationContext
from tappet.change_tracking.scope import get_scoped_record
from tappet.models.organisations import Member
from tappet.models.work_orders import WorkOrder
from tappet.notifications.service import notify_members
from tappet.notifications.work_orders import build_work_order_content
from tappet.work_orders.activity import log_activity
from tappet.work_orders.payloads import AddCommentPayload
from tappet.work_orders.records import ActivityDetails
from tappet.work_orders.service import get_work_order

MAX_EXCERPT_LENGTH = 200


def add_comment(context: MutationContext, payload: AddCommentPayload) -> None:
    """Log a comment, in any status."""
    work_order = get_work_order(context, payload.work_order_id)
    for member_id in payload.mentioned_ids:
        get_scoped_record(context.session, context.actor, Member, member_id)
    details = ActivityDetails(text=payload.text, mentioned_ids=payload.mentioned_ids)
    log_activity(context, work_order, "commented", details)
    if payload.mentioned_ids:
        notify_mentioned_members(context, work_order, payload)


def notify_mentioned_members(
    context: MutationContext, work_order: WorkOrder, payload: AddCommentPayload
) -> None:
    author = context.session.get_one(Member, context.actor.user_id)
    content = build_work_order_content(
        work_order,
        "mention",
        title=f"{author.display_name} mentioned you",
        detail=shorten(payload.text, MAX_EXCERPT_LENGTH, placeholder="…"),
        deduplication_key=str(context.mutation_id),
    )
    notify_members(context.changes, content, payload.mentioned_ids, actor_id=author.id)
