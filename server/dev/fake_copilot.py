import time
from dataclasses import dataclass

from tappet.copilot.context import load_context
from tappet.copilot.interface import Answer
from tappet.copilot.schemas import CreateCopilotRequest
from tappet.core.actor import Actor
from tappet.core.runtime import Runtime
from tappet.evidence.actions import build_create_work_order_action
from tappet.evidence.schemas import Source

CANNED_ANSWER = "This is a sample answer. Check the seal and the coupling alignment. [1]"


@dataclass(frozen=True)
class FakeCopilot:
    """Returns one canned answer after delay_seconds. It cites the record that the question is about."""

    delay_seconds: float = 1.5
    is_offline: bool = False

    def answer_question(self, runtime: Runtime, actor: Actor, request: CreateCopilotRequest) -> Answer:
        time.sleep(self.delay_seconds)
        if self.is_offline:
            raise ConnectionError("FakeCopilot has is_offline set")
        with runtime.session_factory.begin() as session:
            context = load_context(session, actor, request.context_type, request.context_id)
        source = Source(
            type=request.context_type, id=request.context_id, title="This record", subtitle="Sample source"
        )
        action = build_create_work_order_action(
            site_id=context.site_id,
            asset_id=context.asset.id if context.asset else None,
            title="Check the seal and the coupling alignment",
            description="",
        )
        return Answer(CANNED_ANSWER, [source], [action])
