from sqlalchemy import func, insert, literal, select, update

from tappet.assets.events import AssetDeleting
from tappet.assets.hierarchy import list_children
from tappet.assets.service import require_no_open_work_orders
from tappet.change_tracking.mutation import MutationContext
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.schemas import IdPayload
from tappet.media.links import unlink_media
from tappet.models.assets import Asset
from tappet.models.work_orders import ActivityEntry, WorkOrder


def delete_asset(context: MutationContext, payload: IdPayload) -> None:
    """Delete the asset. Its children move up one level, and its closed work orders remain."""
    asset = get_scoped_record(context.session, context.actor, Asset, payload.id)
    context.actor.require_manager()
    require_no_open_work_orders(context.session, [asset])
    context.changes.publish_event(AssetDeleting(asset))
    detach_closed_work_orders(context, asset)
    unlink_media(context.changes, asset)
    for child in list_children(context.session, [asset.id]):
        child.parent_id = asset.parent_id
        context.changes.mark_changed(child)
    context.session.flush()
    context.changes.delete_record(asset)


def detach_closed_work_orders(context: MutationContext, asset: Asset) -> None:
    """Clear asset_id on the work orders of asset, and keep its name and code in their activity logs."""
    is_on_asset = WorkOrder.asset_id == asset.id
    work_order_count = context.session.scalars(select(func.count()).where(is_on_asset)).one()
    first_sequence = context.changes.reserve_sequences(work_order_count).start
    sequence = first_sequence - 1 + func.row_number().over(order_by=WorkOrder.change_sequence)
    history = select(WorkOrder.id, sequence.label("sequence")).where(is_on_asset).subquery()

    entry_values = {
        "id": context.mutation_id,
        "kind": "updated",
        "user_id": context.actor.user_id,
        "occurred_at": context.occurred_at,
        "details": {"text": f"Deleted the asset {asset.name} ({asset.code})"},
    }
    entry_columns = [
        literal(value, getattr(ActivityEntry, name).type) for name, value in entry_values.items()
    ]
    # Two statements for any length of history, because they run under the organisation lock.
    context.session.execute(
        insert(ActivityEntry).from_select(
            ["work_order_id", "sequence", *entry_values], select(history, *entry_columns)
        )
    )
    context.session.execute(
        update(WorkOrder)
        .where(WorkOrder.id == history.c.id)
        .values(asset_id=None, change_sequence=history.c.sequence)
        .execution_options(synchronize_session="fetch")
    )
