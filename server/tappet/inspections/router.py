from datetime import UTC, datetime
from uuid import UUID

from fastapi import APIRouter

from tappet.authentication.dependencies import CurrentManager
from tappet.change_tracking.change_set import track_changes
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.dependencies import DatabaseSession
from tappet.inspections import templates
from tappet.inspections.collections import INSPECTION_TEMPLATES
from tappet.inspections.payloads import (
    ArchiveInspectionTemplateRequest,
    CreateInspectionTemplateRequest,
    UpdateInspectionTemplateRequest,
)
from tappet.inspections.records import InspectionTemplateRecord
from tappet.models.inspections import InspectionTemplate

router = APIRouter(prefix="/inspection-templates", tags=["inspections"])


@router.post("")
def create_inspection_template(
    body: CreateInspectionTemplateRequest, actor: CurrentManager, session: DatabaseSession
) -> InspectionTemplateRecord:
    with track_changes(session, actor.org_id) as changes:
        template = templates.create_template(changes, actor, body, now=datetime.now(UTC))
    return INSPECTION_TEMPLATES.read_record(session, actor, template.id)


@router.put("/{template_id}")
def update_inspection_template(
    template_id: UUID, body: UpdateInspectionTemplateRequest, actor: CurrentManager, session: DatabaseSession
) -> InspectionTemplateRecord:
    with track_changes(session, actor.org_id) as changes:
        template = get_scoped_record(session, actor, InspectionTemplate, template_id)
        templates.update_template(changes, template, body, now=datetime.now(UTC))
    return INSPECTION_TEMPLATES.read_record(session, actor, template_id)


@router.patch("/{template_id}")
def archive_inspection_template(
    template_id: UUID, body: ArchiveInspectionTemplateRequest, actor: CurrentManager, session: DatabaseSession
) -> InspectionTemplateRecord:
    with track_changes(session, actor.org_id) as changes:
        template = get_scoped_record(session, actor, InspectionTemplate, template_id)
        templates.set_template_archived(
            changes, template, is_archived=body.is_archived, now=datetime.now(UTC)
        )
    return INSPECTION_TEMPLATES.read_record(session, actor, template_id)
