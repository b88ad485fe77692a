from datetime import datetime
from uuid import uuid4

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.mutation import MutationContext
from tappet.core.actor import Actor
from tappet.core.errors import ConflictError
from tappet.core.schemas import MAX_TEXT_LENGTH
from tappet.models.work_requests import WorkRequest, WorkRequestStatus
from tappet.work_orders.attachments import insert_attachment
from tappet.work_orders.mutations import validate_asset
from tappet.work_orders.payloads import CreateWorkOrderPayload
from tappet.work_orders.service import insert_work_order, validate_assignees
from tappet.work_requests.schemas import ApprovalRequest


class RequestAlreadyDecidedError(ConflictError):
    code = "request_already_decided"


def approve_request(
    changes: ChangeSet, actor: Actor, request: WorkRequest, approval: ApprovalRequest, *, now: datetime
) -> None:
    """Create the work order of request. A repeated approval by actor changes nothing."""
    if (request.status, request.decided_by) == ("approved", actor.user_id):
        return
    record_decision(changes, actor, request, "approved", now=now)
    validate_asset(
        MutationContext(changes, actor, request.id, now), approval.asset_id, site_id=request.site_id
    )
    validate_assignees(changes, approval.assignee_ids, site_id=request.site_id)
    origin = f"\n\nLocation: {request.location}\nRequested by: {request.requester_name}"
    payload = CreateWorkOrderPayload(
        **approval.model_dump(by_alias=False),
        id=uuid4(),
        site_id=request.site_id,
        description=request.description[: MAX_TEXT_LENGTH - len(origin)] + origin,
    )
    work_order = insert_work_order(
        changes,
        payload,
        created_by=actor.user_id,
        created_at=now,
        activity_text=f"Approved a request from {request.requester_name}",
    )
    request.work_order_id = work_order.id
    if request.photo_id:
        insert_attachment(changes, work_order, request.photo_id, actor=actor, created_at=now)


def decline_request(
    changes: ChangeSet, actor: Actor, request: WorkRequest, *, reason: str | None, now: datetime
) -> None:
    """Decline request. A repeated decline by actor changes nothing."""
    if (request.status, request.decided_by) == ("declined", actor.user_id):
        return
    record_decision(changes, actor, request, "declined", now=now)
    request.decline_reason = reason


def record_decision(
    changes: ChangeSet, actor: Actor, request: WorkRequest, status: WorkRequestStatus, *, now: datetime
) -> None:
    if request.status != "pending":
        raise RequestAlreadyDecidedError(
            f"WorkRequest {request.id} has status {request.status}; expected pending"
        )
    request.status = status
    request.decided_by = actor.user_id
    request.decided_at = now
    changes.mark_changed(request)
