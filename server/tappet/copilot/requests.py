"""The life cycle of a CopilotRequest."""

import logging
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from tappet.copilot.context import get_context_record
from tappet.copilot.interface import Copilot
from tappet.copilot.schemas import CreateCopilotRequest
from tappet.core.actor import Actor
from tappet.core.errors import NotFoundError
from tappet.core.runtime import Runtime
from tappet.models.copilot import CopilotRequest

# Longer than the indexing and model timeouts together.
REQUEST_TIMEOUT = timedelta(seconds=30)
RETENTION_PERIOD = timedelta(hours=1)

logger = logging.getLogger(__name__)


def create_request(session: Session, actor: Actor, body: CreateCopilotRequest) -> CopilotRequest:
    get_context_record(session, actor, body.context_type, body.context_id)
    request = CopilotRequest(
        org_id=actor.org_id,
        user_id=actor.user_id,
        context_type=body.context_type,
        context_id=body.context_id,
        prompt=body.prompt,
        created_at=datetime.now(UTC),
    )
    session.add(request)
    session.flush()
    return request


def finish_request(session: Session, request_id: UUID, outcome: dict[str, Any]) -> None:
    """Store outcome, unless the request already has one."""
    session.execute(
        update(CopilotRequest)
        .where(CopilotRequest.id == request_id, CopilotRequest.status == "pending")
        .values(outcome)
    )


def process_request(runtime: Runtime, actor: Actor, request_id: UUID, body: CreateCopilotRequest) -> None:
    outcome: dict[str, Any]
    try:
        answer = runtime.services.get(Copilot).answer_question(runtime, actor, body)
        outcome = {
            "status": "done",
            "answer": answer.text,
            "sources": [source.model_dump(mode="json") for source in answer.sources],
            "actions": [action.model_dump(mode="json") for action in answer.actions],
        }
    except Exception:
        logger.exception("CopilotRequest %s failed", request_id)
        outcome = {"status": "error"}
    with runtime.session_factory.begin() as session:
        finish_request(session, request_id, outcome)


def get_request(session: Session, actor: Actor, request_id: UUID) -> CopilotRequest:
    """Get one of actor's requests. One that outlived REQUEST_TIMEOUT, as after a restart, is an error."""
    request = session.get(CopilotRequest, request_id)
    if request is None or request.user_id != actor.user_id:
        raise NotFoundError(f"CopilotRequest {request_id} was not found")
    get_context_record(session, actor, request.context_type, request.context_id)
    if request.status == "pending" and datetime.now(UTC) - request.created_at > REQUEST_TIMEOUT:
        finish_request(session, request_id, {"status": "error"})
    return request


def delete_expired_requests(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as session:
        session.execute(
            delete(CopilotRequest).where(CopilotRequest.created_at < datetime.now(UTC) - RETENTION_PERIOD)
        )
