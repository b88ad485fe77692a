import asyncio
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from uuid import UUID
from weakref import WeakValueDictionary

from fastapi.concurrency import run_in_threadpool

from tappet.core.database import LOCK_TIMEOUT_SECONDS
from tappet.core.errors import ServiceUnavailableError
from tappet.sync.push_request import Push
from tappet.sync.schemas import MAX_MUTATIONS_PER_PUSH

# Returns one response body for each push, in order.
PushProcessor = Callable[[Sequence[Push]], list[str]]


@dataclass(eq=False)
class WaitingPush:
    push: Push
    response: str | None = None


@dataclass
class OrganisationQueue:
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    entries: list[WaitingPush] = field(default_factory=list)

    def select_group(self, first_entry: WaitingPush) -> list[WaitingPush]:
        """Select first_entry and the unanswered entries that fit with it in the size of one push."""
        group = [first_entry]
        mutation_count = len(first_entry.push.mutations)
        for entry in self.entries:
            if entry is first_entry or entry.response is not None:
                continue
            mutation_count += len(entry.push.mutations)
            if mutation_count > MAX_MUTATIONS_PER_PUSH:
                break
            group.append(entry)
        return group


class PushQueue:
    """Processes one group of pushes per organisation at a time.

    A waiting push holds no thread and no connection. The pushes that waited together share one
    transaction, so each costs less as the load rises.
    """

    def __init__(self) -> None:
        self._queues: WeakValueDictionary[UUID, OrganisationQueue] = WeakValueDictionary()

    async def submit_push(self, push: Push, process_pushes: PushProcessor) -> str:
        """Return push's response body. If its group fails, the other pushes stay queued."""
        queue = self._queues.setdefault(push.actor.org_id, OrganisationQueue())
        entry = WaitingPush(push)
        queue.entries.append(entry)
        try:
            async with asyncio.timeout(LOCK_TIMEOUT_SECONDS) as timeout, queue.lock:
                timeout.reschedule(None)
                if entry.response is not None:
                    return entry.response
                group = queue.select_group(entry)
                responses = await run_in_threadpool(process_pushes, [member.push for member in group])
                for member, response in zip(group, responses, strict=True):
                    member.response = response
                return responses[0]
        except TimeoutError as error:
            raise ServiceUnavailableError(f"The push waited more than {LOCK_TIMEOUT_SECONDS} s") from error
        finally:
            queue.entries.remove(entry)
