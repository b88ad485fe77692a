from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from functools import partial

from sqlalchemy import ColumnElement, select

from tappet.change_tracking.change_set import ChangeSet, track_changes
from tappet.core.runtime import Runtime
from tappet.inspections.due_state import refresh_targets
from tappet.inspections.notifications import notify_due_targets
from tappet.models.inspections import InspectionTarget, InspectionTemplate

TargetHandler = Callable[[ChangeSet, InspectionTemplate, Sequence[InspectionTarget]], None]


def record_missed_inspections(runtime: Runtime) -> None:
    now = datetime.now(UTC)
    process_targets(
        runtime, InspectionTarget.interval_ends_at < now, partial(refresh_targets, since=now, now=now)
    )


def notify_due_inspections(runtime: Runtime) -> None:
    is_due_soon = InspectionTarget.due_soon_at <= datetime.now(UTC)
    is_unannounced = InspectionTarget.notified_due_at.is_distinct_from(InspectionTarget.next_due_at)
    process_targets(runtime, is_due_soon & is_unannounced, notify_targets_once)


def notify_targets_once(
    changes: ChangeSet, template: InspectionTemplate, targets: Sequence[InspectionTarget]
) -> None:
    notify_due_targets(changes, template, targets)
    for target in targets:
        target.notified_due_at = target.next_due_at


def process_targets(runtime: Runtime, condition: ColumnElement[bool], handle_targets: TargetHandler) -> None:
    """Pass handle_targets each template's targets that still match condition under the organisation lock."""
    with runtime.session_factory.begin() as session:
        template_query = select(InspectionTarget.org_id, InspectionTarget.template_id).where(condition)
        template_keys = session.execute(template_query.distinct()).all()
    for org_id, template_id in template_keys:
        with runtime.session_factory.begin() as session, track_changes(session, org_id) as changes:
            query = select(InspectionTarget).where(InspectionTarget.template_id == template_id, condition)
            handle_targets(
                changes, session.get_one(InspectionTemplate, template_id), session.scalars(query).all()
            )
