from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from typing import Any

from pydantic import ValidationError

from tappet.core.actor import Actor
from tappet.core.error_handlers import convert_validation_errors
from tappet.sync.schemas import MutationEnvelope, MutationResult, PushRequest


@dataclass(frozen=True)
class Push:
    actor: Actor
    # For each mutation of the request, its validated envelope or the rejection of a malformed one.
    items: list[MutationEnvelope | MutationResult]
    sent_at: datetime
    received_at: datetime

    @cached_property
    def mutations(self) -> list[MutationEnvelope]:
        return [item for item in self.items if isinstance(item, MutationEnvelope)]


def parse_push(request: PushRequest, actor: Actor, *, received_at: datetime) -> Push:
    items = [parse_mutation(raw_mutation) for raw_mutation in request.mutations]
    return Push(actor=actor, items=items, sent_at=request.sent_at, received_at=received_at)


def parse_mutation(raw_mutation: Any) -> MutationEnvelope | MutationResult:
    try:
        return MutationEnvelope.model_validate(raw_mutation)
    except ValidationError as error:
        raw_id = raw_mutation.get("id") if isinstance(raw_mutation, dict) else None
        mutation_id = raw_id if isinstance(raw_id, str) and raw_id.isascii() else ""
        return MutationResult(
            id=mutation_id, status="rejected", error=convert_validation_errors(error.errors()).body
        )
