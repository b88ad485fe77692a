"""Handlers that submit and void a run. Nothing edits or deletes one."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.mutation import MutationContext
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.errors import InvalidInputError, NotFoundError
from tappet.inspections.due_state import get_site_timezone, refresh_targets
from tappet.inspections.errors import RunVoidedError
from tappet.inspections.evaluation import evaluate_answers
from tappet.inspections.evidence import copy_subject_fields, get_inspected_asset
from tappet.inspections.missed import delete_covered_misses
from tappet.inspections.notifications import notify_failed_run
from tappet.inspections.payloads import SubmitInspectionRunPayload, VoidInspectionRunPayload
from tappet.inspections.records import InspectionItem
from tappet.media.links import link_media
from tappet.models.inspections import (
    InspectionRun,
    InspectionTarget,
    InspectionTemplate,
    InspectionTemplateVersion,
)
from tappet.models.organisations import Member, Site


def submit_run(context: MutationContext, payload: SubmitInspectionRunPayload) -> None:
    insert_run(context, payload, received_at=datetime.now(UTC))


def insert_run(
    context: MutationContext, payload: SubmitInspectionRunPayload, *, received_at: datetime
) -> None:
    """Accept an archived template and an asset that it no longer covers: the run can predate the change."""
    session, actor, changes = context.session, context.actor, context.changes
    template = get_scoped_record(session, actor, InspectionTemplate, payload.template_id)
    version = get_template_version(session, template, payload.template_version)
    if not (covers_subject(version, payload.asset_id) or was_covered(session, template, payload.asset_id)):
        raise InvalidInputError(f"Template {template.id} does not cover assetId {payload.asset_id}")
    asset = get_inspected_asset(session, payload.asset_id, template.site_id) if payload.asset_id else None
    results = evaluate_answers(
        [InspectionItem.model_validate(item) for item in version.items], payload.results
    )

    run = InspectionRun(
        **copy_subject_fields(session.get_one(Site, template.site_id), asset),
        id=payload.id,
        template_id=template.id,
        template_name=version.name,
        template_version=version.version,
        items=version.items,
        results=[result.model_dump(mode="json") for result in results],
        result="fail" if any(result.is_failed for result in results) else "pass",
        by_user_id=actor.user_id,
        by_user_name=session.get_one(Member, actor.user_id).display_name,
        at=context.occurred_at,
        received_at=received_at,
    )
    changes.add_record(run)
    for result in results:
        for photo_id in result.photo_ids:
            link_media(changes, photo_id, run, actor=actor)
    delete_covered_misses(changes, run, get_site_timezone(session, run.site_id))
    refresh_run_target(changes, run, now=received_at)
    if run.result == "fail":
        notify_failed_run(changes, run)


def void_run(context: MutationContext, payload: VoidInspectionRunPayload) -> None:
    run = get_scoped_record(context.session, context.actor, InspectionRun, payload.id)
    context.actor.require_manager()
    reject_voided_run(run)
    run.voided_at = context.occurred_at
    run.voided_by = context.actor.user_id
    run.void_reason = payload.reason
    context.changes.mark_changed(run)
    refresh_run_target(context.changes, run, now=datetime.now(UTC))


def reject_voided_run(run: InspectionRun) -> None:
    if run.voided_at is not None:
        raise RunVoidedError(f"Inspection run {run.id} was voided at {run.voided_at.isoformat()}")


def get_template_version(
    session: Session, template: InspectionTemplate, version: int | None
) -> InspectionTemplate | InspectionTemplateVersion:
    if version in (None, template.version):
        return template
    earlier_version = session.get(InspectionTemplateVersion, (template.id, version))
    if earlier_version is None:
        raise NotFoundError(f"Version {version} of InspectionTemplate {template.id} was not found")
    return earlier_version


def covers_subject(version: InspectionTemplate | InspectionTemplateVersion, asset_id: UUID | None) -> bool:
    """An asset_id of None stands for the whole site."""
    return asset_id in version.asset_ids if asset_id else not version.asset_ids


def was_covered(session: Session, template: InspectionTemplate, asset_id: UUID | None) -> bool:
    query = select(InspectionTemplateVersion).where(InspectionTemplateVersion.template_id == template.id)
    return any(covers_subject(version, asset_id) for version in session.scalars(query))


def refresh_run_target(changes: ChangeSet, run: InspectionRun, *, now: datetime) -> None:
    query = select(InspectionTarget).where(
        InspectionTarget.template_id == run.template_id, InspectionTarget.asset_id == run.asset_id
    )
    template = changes.session.get_one(InspectionTemplate, run.template_id)
    refresh_targets(changes, template, changes.session.scalars(query).all(), since=run.at, now=now)
