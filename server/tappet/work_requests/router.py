from datetime import UTC, datetime
from uuid import UUID

from fastapi import APIRouter

from tappet.authentication.dependencies import CurrentManager
from tappet.change_tracking.change_set import track_changes
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.dependencies import DatabaseSession
from tappet.models.work_requests import WorkRequest
from tappet.work_requests.collections import WORK_REQUESTS
from tappet.work_requests.decisions import approve_request, decline_request
from tappet.work_requests.schemas import ApprovalRequest, DeclineRequest, WorkRequestRecord

router = APIRouter(prefix="/work-requests", tags=["work requests"])


@router.post("/{request_id}/approve")
def approve_work_request(
    request_id: UUID, body: ApprovalRequest, actor: CurrentManager, session: DatabaseSession
) -> WorkRequestRecord:
    with track_changes(session, actor.org_id) as changes:
        request = get_scoped_record(session, actor, WorkRequest, request_id)
        approve_request(changes, actor, request, body, now=datetime.now(UTC))
    return WORK_REQUESTS.read_record(session, actor, request_id)


@router.post("/{request_id}/decline")
def decline_work_request(
    request_id: UUID, body: DeclineRequest, actor: CurrentManager, session: DatabaseSession
) -> WorkRequestRecord:
    with track_changes(session, actor.org_id) as changes:
        request = get_scoped_record(session, actor, WorkRequest, request_id)
        decline_request(changes, actor, request, reason=body.reason, now=datetime.now(UTC))
    return WORK_REQUESTS.read_record(session, actor, request_id)
