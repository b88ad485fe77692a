import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID
from weakref import WeakValueDictionary

from tappet.core.database import LOCK_TIMEOUT_SECONDS
from tappet.core.errors import ServiceUnavailableError


class PushLimiter:
    """Admits one push per organisation, so that waiting pushes hold no thread and no connection."""

    def __init__(self) -> None:
        self._semaphores: WeakValueDictionary[UUID, asyncio.Semaphore] = WeakValueDictionary()

    @asynccontextmanager
    async def acquire_slot(self, org_id: UUID) -> AsyncIterator[None]:
        semaphore = self._semaphores.setdefault(org_id, asyncio.Semaphore())
        try:
            async with asyncio.timeout(LOCK_TIMEOUT_SECONDS):
                await semaphore.acquire()
        except TimeoutError as error:
            raise ServiceUnavailableError(f"The push waited more than {LOCK_TIMEOUT_SECONDS} s") from error
        try:
            yield
        finally:
            semaphore.release()
