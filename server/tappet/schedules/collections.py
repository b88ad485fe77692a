from sqlalchemy import case, func, select
from sqlalchemy.orm import aliased

from tappet.change_tracking.collection import Collection
from tappet.change_tracking.record_json import build_json_array
from tappet.change_tracking.scope import build_site_scope
from tappet.models.schedules import Schedule, ScheduleOccurrence, ScheduleTarget
from tappet.models.work_orders import IS_CLOSED, WorkOrder
from tappet.schedules.records import ScheduleOccurrenceRecord, ScheduleRecord, ScheduleTargetRecord

SYNCED_OCCURRENCE_COUNT = 12

RecentOccurrence = aliased(ScheduleOccurrence)
RECENT_OCCURRENCE_IDS = (
    select(RecentOccurrence.id)
    .where(RecentOccurrence.schedule_id == Schedule.id, RecentOccurrence.site_id == Schedule.site_id)
    .order_by(RecentOccurrence.due_at.desc())
    .limit(SYNCED_OCCURRENCE_COUNT)
    .correlate(Schedule)
)
WORK_ORDER_OUTCOME = (
    select(case((IS_CLOSED, WorkOrder.status), else_="open"))
    .where(WorkOrder.id == ScheduleOccurrence.work_order_id)
    .scalar_subquery()
)

SCHEDULES = Collection(
    Schedule,
    ScheduleRecord,
    scope=build_site_scope(Schedule.site_id),
    computed_fields={
        "targets": build_json_array(
            ScheduleTargetRecord,
            ScheduleTarget,
            where=ScheduleTarget.schedule_id == Schedule.id,
            order_by=[ScheduleTarget.asset_id],
        ),
        "occurrences": build_json_array(
            ScheduleOccurrenceRecord,
            ScheduleOccurrence,
            where=ScheduleOccurrence.id.in_(RECENT_OCCURRENCE_IDS),
            order_by=[ScheduleOccurrence.due_at.desc(), ScheduleOccurrence.id],
            computed_fields={"outcome": func.coalesce(WORK_ORDER_OUTCOME, "missed")},
        ),
    },
)
