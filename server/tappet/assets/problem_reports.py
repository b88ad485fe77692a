from tappet.change_tracking.change_set import ChangeSet
from tappet.change_tracking.events import WorkOrderCreated
from tappet.models.assets import Asset
from tappet.models.organisations import Member
from tappet.notifications.service import notify_site_managers
from tappet.notifications.work_orders import build_work_order_content


def notify_problem_reported(changes: ChangeSet, event: WorkOrderCreated) -> None:
    """Notify managers of a work order that an operator created. An inspection sends its own notification."""
    work_order = event.work_order
    if work_order.created_by is None or work_order.inspection_run_id is not None:
        return
    reporter = changes.session.get_one(Member, work_order.created_by)
    if reporter.role != "operator":
        return
    asset = changes.session.get_one(Asset, work_order.asset_id) if work_order.asset_id else None
    content = build_work_order_content(
        work_order,
        "problem_reported",
        title=f"{reporter.display_name} reported a problem",
        detail=describe_asset(asset) if asset else None,
    )
    notify_site_managers(changes, content, actor_id=reporter.id)


def describe_asset(asset: Asset) -> str:
    return f"{asset.name} is down" if asset.status == "down" else asset.name
