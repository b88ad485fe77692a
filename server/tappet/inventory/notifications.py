from tappet.change_tracking.change_set import ChangeSet
from tappet.inventory.formatting import format_quantity
from tappet.models.inventory import Part, StockLevel, StockMovement
from tappet.models.notifications import NotificationType
from tappet.models.organisations import Member, Site
from tappet.models.work_orders import WorkOrder
from tappet.notifications.service import NotificationContent, notify_site_managers


def notify_if_low_stock(
    changes: ChangeSet, part: Part, stock_level: StockLevel, movement: StockMovement
) -> None:
    """Notify on a decrease to below min_qty, and not again until the quantity has reached min_qty."""
    previous_qty = movement.balance - movement.delta
    if max(previous_qty, movement.balance) >= part.min_qty:
        stock_level.is_low_stock_notified = False
    is_decrease_below_minimum = movement.delta < 0 and movement.balance < part.min_qty
    if not is_decrease_below_minimum or stock_level.is_low_stock_notified or part.is_archived:
        return
    stock_level.is_low_stock_notified = True
    site = changes.session.get_one(Site, movement.site_id)
    body = (
        f"{site.name} has {format_quantity(movement.balance)} left. "
        f"The minimum is {format_quantity(part.min_qty)}."
    )
    notify_site_managers(
        changes, build_content(movement, "low_stock", title=f"Low stock: {part.name}", body=body)
    )


def notify_found_stock(changes: ChangeSet, movement: StockMovement) -> None:
    part = changes.session.get_one(Part, movement.part_id)
    site = changes.session.get_one(Site, movement.site_id)
    member = changes.session.get_one(Member, movement.user_id)
    body = (
        f"{member.display_name} used {format_quantity(movement.delta)} more on #{movement.work_order_number} "
        f"than {site.name} had on record. Check the count."
    )
    content = build_content(movement, "found_stock", title=f"Found stock: {part.name}", body=body)
    notify_site_managers(changes, content, actor_id=movement.user_id)


def notify_uncertain_count(changes: ChangeSet, count: StockMovement, work_order: WorkOrder) -> None:
    part = changes.session.get_one(Part, count.part_id)
    site = changes.session.get_one(Site, count.site_id)
    body = (
        f"It was added to #{work_order.number} after the last count at {site.name}. "
        "If it was taken before that count, the stock will be too low."
    )
    notify_site_managers(
        changes, build_content(count, "found_stock", title=f"Count again: {part.name}", body=body)
    )


def build_content(
    movement: StockMovement, notification_type: NotificationType, *, title: str, body: str
) -> NotificationContent:
    return NotificationContent(
        type=notification_type,
        ref_id=movement.part_id,
        site_id=movement.site_id,
        title=title,
        body=body,
        path=f"/inventory/{movement.part_id}",
        deduplication_key=str(movement.id),
    )
