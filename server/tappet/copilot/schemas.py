from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from tappet.core.schemas import NoNul, RequestSchema, Schema
from tappet.evidence.schemas import Source, SuggestedAction
from tappet.models.copilot import ContextType, RequestStatus

MAX_PROMPT_LENGTH = 2000
MAX_EARLIER_PROMPT_COUNT = 5

Prompt = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_PROMPT_LENGTH), NoNul
]


class CreateCopilotRequest(RequestSchema):
    context_type: ContextType
    context_id: UUID
    prompt: Prompt
    # Oldest first. A follow-up such as "how do I fix it?" takes its subject from them.
    earlier_prompts: list[Prompt] = Field(default_factory=list, max_length=MAX_EARLIER_PROMPT_COUNT)


class CopilotRequestResponse(Schema):
    """In answer, [n] cites the nth of sources and ** encloses emphasised text."""

    id: UUID
    user_id: UUID
    context_type: ContextType
    context_id: UUID
    prompt: str
    status: RequestStatus
    answer: str | None
    sources: list[Source]
    actions: list[SuggestedAction]
