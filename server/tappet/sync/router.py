from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response, WebSocket
from fastapi.concurrency import run_in_threadpool

from tappet.authentication.dependencies import CurrentActor
from tappet.core.dependencies import CurrentRuntime
from tappet.sync import pull, push
from tappet.sync.change_socket import serve_change_socket
from tappet.sync.push_limiter import PushLimiter
from tappet.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


async def get_arrival_time() -> datetime:
    return datetime.now(UTC)


@router.post("/push", response_model=PushResponse)
async def push_mutations(
    # Resolved first, so that waiting for a thread or a lock is not mistaken for a clock offset.
    received_at: Annotated[datetime, Depends(get_arrival_time)],
    body: PushRequest,
    actor: CurrentActor,
    runtime: CurrentRuntime,
    request: Request,
) -> Response:
    limiter: PushLimiter = request.app.state.push_limiter
    async with limiter.acquire_slot(actor.org_id):
        content = await run_in_threadpool(push.push_mutations, runtime, actor, body, received_at)
    return Response(content, media_type="application/json")


@router.get("/pull", response_model=PullResponse)
def pull_changes(actor: CurrentActor, runtime: CurrentRuntime, cursor: str | None = None) -> Response:
    return Response(pull.pull_changes(runtime.engine, actor, cursor), media_type="application/json")


@router.websocket("/socket")
async def open_change_socket(socket: WebSocket, runtime: CurrentRuntime) -> None:
    await serve_change_socket(socket, runtime, socket.app.state.change_listener)
