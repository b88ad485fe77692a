"""Reports an asset's health and its last and next service."""

from sqlalchemy import case, select

from tappet.asset_health.schemas import AssetHealth
from tappet.copilot.context import CopilotContext
from tappet.copilot.draft import AnswerDraft
from tappet.copilot.sections.history import describe_past_work
from tappet.copilot.work_history import build_past_work
from tappet.evidence.formatting import format_count, format_date, quote_text
from tappet.evidence.schemas import Source
from tappet.evidence.sources import build_schedule_source
from tappet.insights.service import find_insights
from tappet.models.assets import Asset
from tappet.models.schedules import Schedule, ScheduleTarget
from tappet.models.work_orders import WorkOrder

MAX_INSIGHT_COUNT = 3


def write_health(context: CopilotContext, draft: AnswerDraft, asset: Asset) -> None:
    health = AssetHealth.model_validate(asset.health)
    sentences = [
        f"Its health is rated **{health.badge}**, with {health.uptime_percent:.1f}% uptime and "
        f"{format_count(health.failure_count, 'failure')} in the last 90 days."
    ]
    if health.mtbf_days is not None:
        sentences.append(f"The mean time between failures is {round(health.mtbf_days, 1):g} days.")
    if asset.status != "running":
        sentences.append(f"It is marked as {asset.status}.")
    source = Source(type="asset", id=asset.id, title="Health", subtitle=asset.name)
    draft.add_paragraph(*sentences, draft.cite_source(source))
    for insight in find_insights(context.session, context.actor, asset_id=asset.id)[:MAX_INSIGHT_COUNT]:
        draft.add_paragraph(insight.evidence, *map(draft.cite_source, insight.sources[:1]))
        if all(action.kind != insight.action.kind for action in draft.actions):
            draft.actions.append(insight.action)


def write_last_service(context: CopilotContext, draft: AnswerDraft, asset: Asset) -> None:
    latest_work = context.select_asset_history(asset).limit(1)
    if work_order := context.session.scalar(latest_work.where(WorkOrder.type == "preventive")):
        introduction = "The last service:"
    elif work_order := context.session.scalar(latest_work):
        introduction = "No preventive work is recorded for this asset. The last job:"
    else:
        draft.add_paragraph("No completed work is recorded for this asset.")
        return
    draft.add_paragraph(
        introduction, describe_past_work(context, draft, build_past_work(context, work_order, "related"))
    )


def write_next_service(context: CopilotContext, draft: AnswerDraft, asset: Asset) -> None:
    due_at = case(
        (ScheduleTarget.has_open_work_order, ScheduleTarget.last_due_at), else_=ScheduleTarget.next_due_at
    )
    service = context.session.execute(
        select(Schedule, due_at.label("due_at"))
        .join(Schedule.targets)
        .where(
            ScheduleTarget.asset_id == asset.id,
            Schedule.site_id == asset.site_id,
            ~Schedule.is_paused,
            due_at.is_not(None),
        )
        .order_by(due_at)
        .limit(1)
    ).first()
    if service:
        due_date = format_date(service.due_at, context.timezones[asset.site_id])
        draft.add_paragraph(
            f"Next is {quote_text(service.Schedule.title)}, due on {due_date}.",
            draft.cite_source(build_schedule_source(service.Schedule)),
        )
