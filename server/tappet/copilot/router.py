from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from tappet.authentication.dependencies import CurrentActor
from tappet.copilot.requests import create_request, get_request, process_request
from tappet.copilot.schemas import CopilotRequestResponse, CreateCopilotRequest
from tappet.core.dependencies import CurrentRuntime, DatabaseSession

router = APIRouter(prefix="/copilot/requests", tags=["copilot"])


@router.post("")
def create_copilot_request(
    body: CreateCopilotRequest,
    actor: CurrentActor,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    background_tasks: BackgroundTasks,
) -> CopilotRequestResponse:
    request = create_request(session, actor, body)
    background_tasks.add_task(process_request, runtime, actor, request.id, body)
    return CopilotRequestResponse.model_validate(request)


@router.get("/{id}")
def get_copilot_request(id: UUID, actor: CurrentActor, session: DatabaseSession) -> CopilotRequestResponse:
    return CopilotRequestResponse.model_validate(get_request(session, actor, id))
