"""The WebSocket protocol: the client sends {"token"} once, then receives {"type": "changed"} frames."""

import asyncio
from contextlib import suppress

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
        sender = asyncio.create_task(send_change_signals(socket, change_event))
        try:
            while (await socket.receive())["type"] != "websocket.disconnect":
                pass
        finally:
            sender.cancel()


async def send_change_signals(socket: WebSocket, change_event: asyncio.Event) -> None:
    """Send one frame at once, for changes made before the subscription, then one per change."""
    with suppress(WebSocketDisconnect):
        while True:
            change_event.clear()
            await socket.send_json({"type": "changed"})
            await asyncio.sleep(MIN_SIGNAL_INTERVAL_SECONDS)
            await change_event.wait()
