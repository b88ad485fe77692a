import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
import structlog

from tappet.change_tracking.change_set import CHANGE_CHANNEL

logger = structlog.get_logger()

RECONNECT_DELAY_SECONDS = 1


class ChangeListener:
    """Relays PostgreSQL change notifications to this process's WebSocket connections."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_org_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe_to_changes(self, org_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever a transaction commits a change to org_id."""
        event = asyncio.Event()
        events = self._events_by_org_id.setdefault(str(org_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_org_id[str(org_id)]

    def count_subscribers(self, org_id: UUID) -> int:
        return len(self._events_by_org_id.get(str(org_id), ()))

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._relay_notifications()
            except psycopg.OperationalError as error:
                logger.warning("change_listener_disconnected", error=str(error))
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(self._database_url, autocommit=True) as connection:
            await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            # Notifications sent while disconnected are lost, so every subscriber pulls once.
            for org_id in self._events_by_org_id:
                self._signal_subscribers(org_id)
            async for notification in connection.notifies():
                self._signal_subscribers(notification.payload)

    def _signal_subscribers(self, org_id: str) -> None:
        for event in self._events_by_org_id.get(org_id, ()):
            event.set()
