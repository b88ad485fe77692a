from dataclasses import dataclass
from typing import Protocol

from tappet.copilot.schemas import CreateCopilotRequest
from tappet.core.actor import Actor
from tappet.core.runtime import Runtime
from tappet.evidence.schemas import Source, SuggestedAction


@dataclass(frozen=True)
class Answer:
    text: str
    sources: list[Source]
    actions: list[SuggestedAction]


class Copilot(Protocol):
    def answer_question(self, runtime: Runtime, actor: Actor, request: CreateCopilotRequest) -> Answer:
        """Answer from records that actor can read, without changing any."""
