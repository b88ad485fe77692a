"""Handlers that create, update and delete a work order."""

from uuid import UUID

from pydantic.alias_generators import to_camel

from tappet.change_tracking.events import WorkOrderDeleted, WorkOrderDeleting, WorkOrderFieldsChanged
from tappet.change_tracking.field_merge import merge_fields
from tappet.change_tracking.mutation import MutationContext
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.errors import ForbiddenError, InvalidInputError
from tappet.core.schemas import IdPayload
from tappet.media.links import unlink_media
from tappet.models.assets import Asset
from tappet.models.organisations import Site
from tappet.models.work_orders import WorkOrderDeletion
from tappet.work_orders.activity import list_field_changes, log_edit
from tappet.work_orders.payloads import CreateWorkOrderPayload, UpdateWorkOrderPayload
from tappet.work_orders.records import ActivityDetails
from tappet.work_orders.service import (
    get_unfinished_work_order,
    get_work_order,
    insert_work_order,
    validate_assignees,
)
from tappet.work_orders.timers import list_running_timers, stop_timers

OPERATOR_EDITABLE_FIELDS = {"title", "description"}


def create_work_order(context: MutationContext, payload: CreateWorkOrderPayload) -> None:
    get_scoped_record(context.session, context.actor, Site, payload.site_id)
    if set(payload.assignee_ids) - {context.actor.user_id}:
        context.actor.require_manager()
    validate_asset(context, payload.asset_id, site_id=payload.site_id)
    validate_assignees(context.changes, payload.assignee_ids, site_id=payload.site_id)
    insert_work_order(
        context.changes,
        payload,
        created_by=context.actor.user_id,
        created_at=context.occurred_at,
        activity_id=context.mutation_id,
    )


def update_work_order(context: MutationContext, payload: UpdateWorkOrderPayload) -> None:
    work_order = get_unfinished_work_order(context, payload.id)
    fields = payload.fields.get_provided_fields()
    restricted_fields = sorted(to_camel(name) for name in fields.keys() - OPERATOR_EDITABLE_FIELDS)
    if restricted_fields and not context.actor.is_manager:
        raise ForbiddenError(f"Changing {', '.join(restricted_fields)} requires role manager")
    if "site_id" in fields:
        get_scoped_record(context.session, context.actor, Site, fields["site_id"])

    merge_result = merge_fields(work_order, fields, occurred_at=context.occurred_at)
    previous_values = merge_result.previous_values
    if previous_values.keys() & {"site_id", "asset_id"}:
        validate_asset(context, work_order.asset_id, site_id=work_order.site_id)
    if "site_id" in previous_values:
        validate_assignees(context.changes, work_order.assignee_ids, site_id=work_order.site_id)
        context.changes.move_record(work_order, previous_site_id=previous_values["site_id"])
    elif "assignee_ids" in previous_values:
        added_ids = set(work_order.assignee_ids) - set(previous_values["assignee_ids"])
        validate_assignees(context.changes, added_ids, site_id=work_order.site_id)
    if "assignee_ids" in previous_values:
        running_timers = list_running_timers(work_order)
        unassigned_timers = [
            entry for entry in running_timers if entry.user_id not in work_order.assignee_ids
        ]
        stop_timers(unassigned_timers, context.occurred_at)

    log_edit(
        context, work_order, "updated", ActivityDetails(changes=list_field_changes(work_order, merge_result))
    )
    context.changes.publish_event(WorkOrderFieldsChanged(work_order, context.actor, previous_values))


def delete_work_order(context: MutationContext, payload: IdPayload) -> None:
    work_order = get_work_order(context, payload.id)
    context.actor.require_manager()
    context.changes.publish_event(WorkOrderDeleting(work_order, context.actor))
    context.session.add(
        WorkOrderDeletion(
            org_id=work_order.org_id,
            number=work_order.number,
            title=work_order.title,
            deleted_by=context.actor.user_id,
            deleted_at=context.occurred_at,
        )
    )
    unlink_media(context.changes, work_order)
    context.changes.delete_record(work_order)
    context.changes.publish_event(WorkOrderDeleted(work_order, context.actor))


def validate_asset(context: MutationContext, asset_id: UUID | None, *, site_id: UUID) -> None:
    if asset_id is None:
        return
    asset = get_scoped_record(context.session, context.actor, Asset, asset_id)
    if asset.site_id != site_id:
        message = f"Asset {asset_id} is not at site {site_id}"
        raise InvalidInputError(message, fields={"assetId": message})
