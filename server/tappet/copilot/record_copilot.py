import time

from tappet.copilot.composition import compose_answer
from tappet.copilot.context import load_context
from tappet.copilot.interface import Answer
from tappet.copilot.schemas import CreateCopilotRequest
from tappet.core.actor import Actor
from tappet.core.runtime import Runtime
from tappet.evidence.schemas import SuggestedAction
from tappet.search.documents import index_document, list_pending_document_ids
from tappet.search.indexing import update_index

INDEX_TIMEOUT_SECONDS = 8
DOCUMENT_TIMEOUT_SECONDS = 3
INCOMPLETE_INDEX_TEXT = (
    "I am still reading recently added records, so ask again in a minute for a full answer."
)


def index_latest_changes(runtime: Runtime, actor: Actor, request: CreateCopilotRequest) -> bool:
    """Index what the worker has not reached yet, and return whether all of it was indexed in time."""
    is_current = update_index(runtime, actor.org_id, timeout_seconds=INDEX_TIMEOUT_SECONDS)
    with runtime.session_factory.begin() as session:
        asset = load_context(session, actor, request.context_type, request.context_id).asset
        document_ids = list_pending_document_ids(session, asset_id=asset.id) if asset else []
    deadline = time.monotonic() + DOCUMENT_TIMEOUT_SECONDS
    return is_current and all(
        index_document(runtime, document_id, deadline=deadline, allow_partial=False)
        for document_id in document_ids
    )


def is_offered_to(actor: Actor, action: SuggestedAction) -> bool:
    """An answer's sources are already links, and only a manager can create a schedule."""
    return action.kind != "open_source" and (action.kind != "schedule_check" or actor.is_manager)


class RecordCopilot:
    """Answers by quoting the organisation's records. It uses no language model."""

    def answer_question(self, runtime: Runtime, actor: Actor, request: CreateCopilotRequest) -> Answer:
        is_index_current = index_latest_changes(runtime, actor, request)
        with runtime.session_factory.begin() as session:
            draft = compose_answer(
                load_context(session, actor, request.context_type, request.context_id), request
            )
        if not is_index_current:
            draft.add_paragraph(INCOMPLETE_INDEX_TEXT)
        actions = [action for action in draft.actions if is_offered_to(actor, action)]
        return Answer("\n\n".join(draft.paragraphs), draft.sources, actions)
