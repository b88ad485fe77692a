from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select

from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.actor import Actor
from tappet.core.errors import InvalidInputError, NotFoundError
from tappet.inspections.errors import TemplateChangedError
from tappet.inspections.payloads import (
    CreateInspectionTemplateRequest,
    InspectionTemplateContent,
    UpdateInspectionTemplateRequest,
)
from tappet.inspections.targets import reconcile_targets, record_pending_misses
from tappet.models.assets import Asset
from tappet.models.inspections import InspectionTemplate, InspectionTemplateVersion
from tappet.models.organisations import Site


def create_template(
    changes: ChangeSet, actor: Actor, request: CreateInspectionTemplateRequest, *, now: datetime
) -> InspectionTemplate:
    site_id = resolve_site_id(changes, actor, request)
    validate_assets(changes, request.asset_ids, site_id=site_id)
    template = InspectionTemplate(
        site_id=site_id, version=1, is_archived=False, **get_content_columns(request)
    )
    changes.add_record(template)
    reconcile_targets(changes, template, now=now)
    return template


def resolve_site_id(changes: ChangeSet, actor: Actor, request: CreateInspectionTemplateRequest) -> UUID:
    if request.site_id is not None:
        return get_scoped_record(changes.session, actor, Site, request.site_id).id
    if not request.asset_ids:
        raise InvalidInputError("One of siteId, assetId and assetIds is required")
    return get_scoped_record(changes.session, actor, Asset, request.asset_ids[0]).site_id


def update_template(
    changes: ChangeSet,
    template: InspectionTemplate,
    request: UpdateInspectionTemplateRequest,
    *,
    now: datetime,
) -> None:
    if request.version != template.version:
        raise TemplateChangedError(f"version is {request.version}; the current version is {template.version}")
    validate_assets(changes, set(request.asset_ids) - set(template.asset_ids), site_id=template.site_id)
    changes.session.add(
        InspectionTemplateVersion(
            template_id=template.id,
            version=template.version,
            name=template.name,
            items=template.items,
            asset_ids=template.asset_ids,
        )
    )
    record_pending_misses(changes, template, now=now)
    has_new_interval = request.interval_days != template.interval_days
    for name, value in get_content_columns(request).items():
        setattr(template, name, value)
    template.version += 1
    changes.mark_changed(template)
    reconcile_targets(changes, template, now=now, has_new_interval=has_new_interval)


def set_template_archived(
    changes: ChangeSet, template: InspectionTemplate, *, is_archived: bool, now: datetime
) -> None:
    record_pending_misses(changes, template, now=now)
    template.is_archived = is_archived
    changes.mark_changed(template)
    reconcile_targets(changes, template, now=now)


def get_content_columns(content: InspectionTemplateContent) -> dict[str, Any]:
    return {
        "name": content.name,
        "items": [item.model_dump(mode="json") for item in content.items],
        "interval_days": content.interval_days,
        "asset_ids": content.asset_ids,
    }


def validate_assets(changes: ChangeSet, asset_ids: Collection[UUID], *, site_id: UUID) -> None:
    query = select(Asset.id).where(Asset.id.in_(asset_ids), Asset.site_id == site_id)
    if missing_ids := set(asset_ids) - set(changes.session.scalars(query)):
        raise NotFoundError(f"Asset {missing_ids.pop()} was not found at site {site_id}")
