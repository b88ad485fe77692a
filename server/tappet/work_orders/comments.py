from tappet.change_tracking.mutation import MutationContext
from tappet.work_orders.activity import log_activity
from tappet.work_orders.payloads import AddCommentPayload
from tappet.work_orders.records import ActivityDetails
from tappet.work_orders.service import get_work_order


def add_comment(context: MutationContext, payload: AddCommentPayload) -> None:
    """Log a comment, in any status."""
    work_order = get_work_order(context, payload.work_order_id)
    details = ActivityDetails(text=payload.text, mentioned_ids=payload.mentioned_ids)
    log_activity(context, work_order, "commented", details)
