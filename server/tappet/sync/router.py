from datetime import UTC, datetime
from functools import partial
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response, WebSocket

from tappet.authentication.dependencies import BearerCredentials, CurrentActor, get_actor
from tappet.core.dependencies import CurrentRuntime
from tappet.sync import pull, push
from tappet.sync.change_socket import serve_change_socket
from tappet.sync.push_queue import PushQueue
from tappet.sync.push_request import parse_push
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
    queue: PushQueue = request.app.state.push_queue
    content = await queue.submit_push(
        parse_push(body, actor, received_at=received_at), partial(push.process_pushes, runtime)
    )
    return Response(content, media_type="application/json")


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    credentials: BearerCredentials, runtime: CurrentRuntime, cursor: str | None = None
) -> Response:
    # As a dependency, get_actor would cost this most frequent request a second switch of threads.
    actor = get_actor(runtime, credentials)
    return Response(pull.pull_changes(runtime.engine, actor, cursor), media_type="application/json")


@router.websocket("/socket")
async def open_change_socket(socket: WebSocket, runtime: CurrentRuntime) -> None:
    await serve_change_socket(socket, runtime, socket.app.state.change_listener)
