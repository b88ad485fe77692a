from uuid import UUID

from sqlalchemy import exists, func, select

from tappet.change_tracking.field_merge import merge_fields
from tappet.change_tracking.mutation import MutationContext
from tappet.change_tracking.scope import get_scoped_record
from tappet.inventory.errors import DuplicateSkuError
from tappet.inventory.payloads import CreatePartPayload, UpdatePartPayload
from tappet.models.inventory import Part


def create_part(context: MutationContext, payload: CreatePartPayload) -> None:
    context.actor.require_manager()
    require_unique_sku(context, payload.sku, part_id=payload.id)
    context.changes.add_record(Part(**payload.model_dump(by_alias=False)))


def update_part(context: MutationContext, payload: UpdatePartPayload) -> None:
    part = get_part(context, payload.id)
    context.actor.require_manager()
    fields = payload.fields.get_provided_fields()
    if "sku" in fields:
        require_unique_sku(context, fields["sku"], part_id=part.id)
    merge_fields(part, fields, occurred_at=context.occurred_at)
    context.changes.mark_changed(part)


def get_part(context: MutationContext, part_id: UUID) -> Part:
    return get_scoped_record(context.session, context.actor, Part, part_id)


def require_unique_sku(context: MutationContext, sku: str, *, part_id: UUID) -> None:
    is_taken = exists().where(
        Part.org_id == context.actor.org_id, func.lower(Part.sku) == func.lower(sku), Part.id != part_id
    )
    if context.session.scalar(select(is_taken)):
        message = f"A part with sku {sku!r} already exists"
        raise DuplicateSkuError(message, fields={"sku": message})
