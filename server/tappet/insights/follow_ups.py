"""Replaces an action that was already taken with a link to its result, so that nobody takes it twice."""

from uuid import UUID

from sqlalchemy import func, select

from tappet.evidence.actions import build_open_source_action
from tappet.evidence.schemas import OpenSourceAction
from tappet.evidence.sources import build_schedule_source, build_work_order_source
from tappet.insights.schemas import Insight
from tappet.insights.scope import IS_UNFINISHED_WORK, InsightScope
from tappet.models.schedules import Schedule, ScheduleTarget
from tappet.models.work_orders import WorkOrder

LinksByAssetAndTitle = dict[tuple[UUID | None, str], OpenSourceAction]


def get_suggested_title(insight: Insight) -> str:
    action = insight.action
    if action.kind == "create_work_order" or action.kind == "schedule_check":
        return action.payload.title
    return ""


def load_work_order_links(scope: InsightScope, titles: list[str]) -> LinksByAssetAndTitle:
    work_orders = scope.session.scalars(
        select(WorkOrder).where(
            scope.build_filter(WorkOrder, WorkOrder.asset_id),
            IS_UNFINISHED_WORK,
            WorkOrder.title == func.any(titles),
        )
    )
    return {
        (work_order.asset_id, work_order.title): build_open_source_action(
            "Open the work order", build_work_order_source(work_order, scope.timezones[work_order.site_id])
        )
        for work_order in work_orders
    }


def load_schedule_links(scope: InsightScope, titles: list[str]) -> LinksByAssetAndTitle:
    rows = scope.session.execute(
        select(Schedule, ScheduleTarget.asset_id)
        .join(Schedule.targets)
        .where(scope.build_filter(Schedule, ScheduleTarget.asset_id), Schedule.title == func.any(titles))
    )
    return {
        (asset_id, schedule.title): build_open_source_action(
            "Open the schedule", build_schedule_source(schedule)
        )
        for schedule, asset_id in rows
    }


def link_follow_ups(scope: InsightScope, insights: list[Insight]) -> list[Insight]:
    titles = list({get_suggested_title(insight) for insight in insights})
    links = load_work_order_links(scope, titles) | load_schedule_links(scope, titles)
    return [
        insight.model_copy(
            update={"action": links.get((insight.asset_id, get_suggested_title(insight)), insight.action)}
        )
        for insight in insights
    ]
