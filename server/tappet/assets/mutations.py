"""Handlers that create and update an asset."""

from typing import Any
from uuid import UUID

from tappet.assets.codes import generate_code, require_unused_code
from tappet.assets.hierarchy import validate_parent
from tappet.assets.payloads import CreateAssetPayload, ReleaseCodePayload, UpdateAssetPayload
from tappet.assets.service import move_subtree, record_status_change
from tappet.change_tracking.field_merge import merge_fields
from tappet.change_tracking.mutation import MutationContext
from tappet.change_tracking.scope import get_scoped_record
from tappet.media.links import link_media, unlink_media
from tappet.models.assets import Asset
from tappet.models.organisations import Site


def create_asset(context: MutationContext, payload: CreateAssetPayload) -> None:
    fields = payload.model_dump(by_alias=False)
    validate_references(context, fields)
    context.actor.require_manager()
    if payload.code is None:
        fields["code"] = generate_code(context.changes, payload.id)
    else:
        require_unused_code(context.changes, payload.code, asset_id=payload.id)
    asset = Asset(**fields, created_at=context.occurred_at)
    validate_parent(context.session, asset)
    context.changes.add_record(asset)
    link_photo(context, asset, previous_photo_id=None)
    if asset.status != "running":
        record_status_change(
            context.changes, asset, previous_status="running", occurred_at=context.occurred_at
        )


def update_asset(context: MutationContext, payload: UpdateAssetPayload) -> None:
    asset = get_scoped_record(context.session, context.actor, Asset, payload.id)
    fields = payload.fields.get_provided_fields()
    if not is_operator_edit(asset, fields):
        context.actor.require_manager()
    validate_references(context, fields)
    if "code" in fields:
        require_unused_code(context.changes, fields["code"], asset_id=asset.id)

    merge_result = merge_fields(asset, fields, occurred_at=context.occurred_at)
    previous_values = merge_result.previous_values
    # A superseded code can be on a label that its device shared while it was offline.
    if replaced_code := previous_values.get("code") or merge_result.superseded_values.get("code"):
        other_codes = [code for code in asset.previous_codes if code not in (asset.code, replaced_code)]
        asset.previous_codes = [*other_codes, replaced_code]
    if "parent_id" in previous_values:
        validate_parent(context.session, asset)
    elif "site_id" in previous_values:
        asset.parent_id = None
    if "site_id" in previous_values:
        move_subtree(context.changes, asset, previous_site_id=previous_values["site_id"])
    if "photo_id" in previous_values:
        link_photo(context, asset, previous_photo_id=previous_values["photo_id"])
    if "status" in previous_values:
        record_status_change(
            context.changes, asset, previous_status=previous_values["status"], occurred_at=context.occurred_at
        )
    context.changes.mark_changed(asset)


def release_code(context: MutationContext, payload: ReleaseCodePayload) -> None:
    """Remove payload.code from previous_codes, so that another asset can take it."""
    asset = get_scoped_record(context.session, context.actor, Asset, payload.id)
    context.actor.require_manager()
    asset.previous_codes = [code for code in asset.previous_codes if code != payload.code]
    context.changes.mark_changed(asset)


def link_photo(context: MutationContext, asset: Asset, *, previous_photo_id: UUID | None) -> None:
    if previous_photo_id is not None:
        unlink_media(context.changes, asset, previous_photo_id)
    if asset.photo_id is not None:
        link_media(context.changes, asset.photo_id, asset, actor=context.actor)


def is_operator_edit(asset: Asset, fields: dict[str, Any]) -> bool:
    """Tell whether fields only switches status between "running" and "down"."""
    return fields.keys() == {"status"} and "retired" not in (asset.status, fields["status"])


def validate_references(context: MutationContext, fields: dict[str, Any]) -> None:
    if "site_id" in fields:
        get_scoped_record(context.session, context.actor, Site, fields["site_id"])
    if fields.get("parent_id") is not None:
        get_scoped_record(context.session, context.actor, Asset, fields["parent_id"])
