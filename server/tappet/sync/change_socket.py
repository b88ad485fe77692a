"""The WebSocket protocol: the client sends {"token"} once, then receives {"type": "changed"} frames."""

import asyncio
import random
from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from tappet.authentication.dependencies import resolve_actor
from tappet.core.errors import UnauthorizedError
from tappet.core.runtime import Runtime
from tappet.sync.change_listener import ChangeListener
from tappet.sync.schemas import SocketAuthentication

AUTHENTICATION_TIMEOUT_SECONDS = 10
MIN_SIGNAL_INTERVAL_SECONDS = 0.2
# Each signal causes a pull, so a busy organisation's devices share this budget in each process.
MAX_SIGNALS_PER_SECOND = 10


async def serve_change_socket(socket: WebSocket, runtime: Runtime, listener: ChangeListener) -> None:
    await socket.accept()
    try:
        message = await asyncio.wait_for(socket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            return
        token = SocketAuthentication.model_validate_json(message.get("text") or "").token
        actor = await run_in_threadpool(resolve_actor, runtime, token)
    except (TimeoutError, ValidationError, UnauthorizedError):
        await socket.close(status.WS_1008_POLICY_VIOLATION)
        return

    with listener.subscribe_to_changes(actor.org_id) as change_event:
        sender = asyncio.create_task(send_change_signals(socket, change_event, listener, actor.org_id))
        try:
            while (await socket.receive())["type"] != "websocket.disconnect":
                pass
        finally:
            sender.cancel()


async def send_change_signals(
    socket: WebSocket, change_event: asyncio.Event, listener: ChangeListener, org_id: UUID
) -> None:
    """Send one frame at once, for changes made before the subscription, then one per change."""
    with suppress(WebSocketDisconnect):
        while True:
            change_event.clear()
            await socket.send_json({"type": "changed"})
            interval = max(
                MIN_SIGNAL_INTERVAL_SECONDS, listener.count_subscribers(org_id) / MAX_SIGNALS_PER_SECOND
            )
            await asyncio.sleep(interval * random.uniform(0.5, 1.5))
            await change_event.wait()
            # Spreads the pulls that one change causes on idle devices.
            await asyncio.sleep(interval * random.uniform(0, 0.25))
