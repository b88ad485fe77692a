from collections.abc import Iterator
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, or_, select

from tappet.evidence.actions import build_open_source_action
from tappet.evidence.formatting import format_date, quote_text
from tappet.evidence.sources import build_part_source, build_schedule_source
from tappet.insights.schemas import Insight
from tappet.insights.scope import InsightScope
from tappet.inventory.formatting import format_quantity
from tappet.models.inventory import Part, StockLevel
from tappet.models.schedules import Schedule, ScheduleTarget

HORIZON = timedelta(days=60)


def get_expected_quantities(schedule: Schedule) -> dict[UUID, Decimal]:
    return {UUID(expected["partId"]): Decimal(str(expected["qty"])) for expected in schedule.expected_parts}


def find_part_shortages(scope: InsightScope) -> Iterator[Insight]:
    """Find upcoming services whose site has less of a part than they need."""
    services = scope.session.execute(
        select(Schedule, ScheduleTarget)
        .join(Schedule.targets)
        .where(
            scope.build_filter(Schedule, ScheduleTarget.asset_id),
            ~Schedule.is_paused,
            func.jsonb_array_length(Schedule.expected_parts) > 0,
            or_(
                ScheduleTarget.has_open_work_order,
                ScheduleTarget.next_due_at.is_(None),
                ScheduleTarget.next_due_at <= scope.now + HORIZON,
            ),
        )
        .order_by(ScheduleTarget.next_due_at)
    ).all()
    part_ids = {part_id for schedule, _ in services for part_id in get_expected_quantities(schedule)}
    parts = {part.id: part for part in scope.session.scalars(select(Part).where(Part.id.in_(part_ids)))}
    stock = {
        (level.part_id, level.site_id): level.qty
        for level in scope.session.scalars(select(StockLevel).where(StockLevel.part_id.in_(part_ids)))
    }
    for schedule, target in services:
        shortages = [
            (parts[part_id], required_qty, available_qty)
            for part_id, required_qty in get_expected_quantities(schedule).items()
            if part_id in parts
            and (available_qty := stock.get((part_id, schedule.site_id), Decimal(0))) < required_qty
        ]
        if not shortages:
            continue
        requirements = " and ".join(
            f"{format_quantity(required_qty)} × {part.name} ({format_quantity(available_qty)} in stock)"
            for part, required_qty, available_qty in shortages
        )
        due_at = target.last_due_at if target.has_open_work_order else target.next_due_at
        due_text = f", due {format_date(due_at, scope.timezones[schedule.site_id])}," if due_at else ""
        part_sources = [build_part_source(part) for part, _, _ in shortages]
        yield Insight(
            kind="part_shortage",
            asset_id=target.asset_id,
            evidence=f"{quote_text(schedule.title)}{due_text} needs {requirements}.",
            sources=[*part_sources, build_schedule_source(schedule)],
            action=build_open_source_action("Check the stock", part_sources[0]),
        )
