from datetime import datetime
from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from tappet.change_tracking.events import WorkOrderEdited
from tappet.change_tracking.field_merge import MergeResult
from tappet.change_tracking.mutation import MutationContext
from tappet.core.schemas import format_timestamp
from tappet.models.work_orders import ActivityEntry, ActivityKind, WorkOrder
from tappet.work_orders.records import ActivityDetails, FieldChange


def log_activity(
    context: MutationContext,
    work_order: WorkOrder,
    kind: ActivityKind,
    details: ActivityDetails | None = None,
) -> None:
    """Add the mutation's one activity entry and mark work_order as changed."""
    work_order.updated_at = max(work_order.updated_at, context.occurred_at)
    context.changes.mark_changed(work_order)
    context.session.add(
        ActivityEntry(
            work_order_id=work_order.id,
            id=context.mutation_id,
            sequence=work_order.change_sequence,
            kind=kind,
            user_id=context.actor.user_id,
            occurred_at=context.occurred_at,
            details=details.model_dump(mode="json", exclude_defaults=True) if details else {},
        )
    )


def log_edit(
    context: MutationContext,
    work_order: WorkOrder,
    kind: ActivityKind,
    details: ActivityDetails | None = None,
) -> None:
    """Log a field, checklist or status change, which counts towards the daily edit limit."""
    context.changes.publish_event(WorkOrderEdited(work_order, context.actor))
    log_activity(context, work_order, kind, details)


def list_field_changes(record: object, merge_result: MergeResult) -> list[FieldChange]:
    applied_changes = [
        build_field_change(name, previous_value, getattr(record, name), is_superseded=False)
        for name, previous_value in merge_result.previous_values.items()
    ]
    superseded_changes = [
        build_field_change(name, getattr(record, name), value, is_superseded=True)
        for name, value in merge_result.superseded_values.items()
    ]
    return applied_changes + superseded_changes


def build_field_change(name: str, previous_value: Any, value: Any, *, is_superseded: bool) -> FieldChange:
    return FieldChange(
        field=to_camel(name),
        previous_value=serialise_value(previous_value),
        value=serialise_value(value),
        is_superseded=is_superseded,
    )


def serialise_value(value: Any) -> Any:
    return format_timestamp(value) if isinstance(value, datetime) else to_jsonable_python(value)
