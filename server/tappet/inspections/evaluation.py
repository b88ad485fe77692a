"""Validates the answers of a run and decides which items fail."""

from collections.abc import Sequence

from tappet.inspections.errors import FailureCommentRequiredError, InspectionIncompleteError
from tappet.inspections.payloads import InspectionAnswer
from tappet.inspections.records import InspectionItem, InspectionItemResult


def evaluate_answers(
    items: Sequence[InspectionItem], answers: Sequence[InspectionAnswer]
) -> list[InspectionItemResult]:
    """Return one result per item, in the order of items."""
    if sorted(answer.item_id for answer in answers) != sorted(item.id for item in items):
        raise InspectionIncompleteError(f"results must hold one entry for each of the {len(items)} items")
    answers_by_item_id = {answer.item_id: answer for answer in answers}
    return [evaluate_answer(item, answers_by_item_id[item.id]) for item in items]


def evaluate_answer(item: InspectionItem, answer: InspectionAnswer) -> InspectionItemResult:
    if not is_answered(item, answer):
        raise InspectionIncompleteError(f"Item {item.id} has no answer of type {item.type}")
    is_failed = answer.value is False or is_outside_limits(item, answer)
    comment = answer.comment.strip()
    if is_failed and not comment:
        raise FailureCommentRequiredError(f"Item {item.id} failed and has no comment")
    return InspectionItemResult(
        item_id=item.id, value=answer.value, comment=comment, photo_ids=answer.photo_ids, is_failed=is_failed
    )


def is_answered(item: InspectionItem, answer: InspectionAnswer) -> bool:
    match item.type:
        case "pass_fail":
            return isinstance(answer.value, bool)
        case "number":
            return isinstance(answer.value, float)
        case "text":
            return isinstance(answer.value, str) and answer.value.strip() != ""
        case "photo":
            return answer.value is None and len(answer.photo_ids) > 0


def is_outside_limits(item: InspectionItem, answer: InspectionAnswer) -> bool:
    if not isinstance(answer.value, float):
        return False
    is_too_low = item.min is not None and answer.value < item.min
    is_too_high = item.max is not None and answer.value > item.max
    return is_too_low or is_too_high
