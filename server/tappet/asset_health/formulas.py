from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from tappet.asset_health.schemas import AssetHealth, HealthBadge, RecordedDowntime, WeeklyDowntime
from tappet.core.schemas import format_timestamp

WINDOW = timedelta(days=90)
WINDOW_MINUTES = WINDOW // timedelta(minutes=1)
MIN_GOOD_UPTIME_PERCENT = 98
MIN_WARNING_UPTIME_PERCENT = 90
MAX_RECENT_DOWNTIME_COUNT = 10


@dataclass(frozen=True)
class Completion:
    work_order_id: UUID
    completed_at: datetime
    downtime_minutes: int
    is_failure: bool


def compute_health(completions: Sequence[Completion], timezone: ZoneInfo) -> AssetHealth:
    """Compute health from the completions inside WINDOW, which are ordered by completed_at."""
    downtime_completions = [completion for completion in completions if completion.downtime_minutes > 0]
    downtime_minutes = sum(completion.downtime_minutes for completion in downtime_completions)
    failure_count = sum(completion.is_failure for completion in completions)
    uptime_percent = compute_uptime_percent(downtime_minutes)
    return AssetHealth(
        uptime_percent=uptime_percent,
        failure_count=failure_count,
        mtbf_days=WINDOW.days / failure_count if failure_count else None,
        badge=select_badge(uptime_percent),
        downtime_minutes=downtime_minutes,
        weekly_downtime=sum_downtime_by_week(downtime_completions, timezone),
        recent_downtime=[
            RecordedDowntime(
                work_order_id=completion.work_order_id,
                completed_at=format_timestamp(completion.completed_at),
                minutes=completion.downtime_minutes,
            )
            for completion in downtime_completions[-MAX_RECENT_DOWNTIME_COUNT:]
        ],
    )


def compute_uptime_percent(downtime_minutes: int) -> float:
    """Round down to one decimal in integer arithmetic, so that the result never crosses a badge limit."""
    uptime_minutes = max(0, WINDOW_MINUTES - downtime_minutes)
    return uptime_minutes * 1000 // WINDOW_MINUTES / 10


def select_badge(uptime_percent: float) -> HealthBadge:
    if uptime_percent >= MIN_GOOD_UPTIME_PERCENT:
        return "good"
    return "warning" if uptime_percent >= MIN_WARNING_UPTIME_PERCENT else "poor"


def sum_downtime_by_week(completions: Sequence[Completion], timezone: ZoneInfo) -> list[WeeklyDowntime]:
    minutes_by_week: Counter[date] = Counter()
    for completion in completions:
        day = completion.completed_at.astimezone(timezone).date()
        minutes_by_week[day - timedelta(days=day.weekday())] += completion.downtime_minutes
    return [
        WeeklyDowntime(week_start=week_start, minutes=minutes)
        for week_start, minutes in minutes_by_week.items()
    ]
