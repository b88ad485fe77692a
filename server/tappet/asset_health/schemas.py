from datetime import date
from typing import Literal
from uuid import UUID

from tappet.core.schemas import Schema

HealthBadge = Literal["good", "warning", "poor"]


class WeeklyDowntime(Schema):
    """week_start is a Monday in the site's time zone."""

    week_start: date
    minutes: int


class RecordedDowntime(Schema):
    work_order_id: UUID
    completed_at: str
    minutes: int


class AssetHealth(Schema):
    """Figures for the last 90 days. weekly_downtime omits weeks without downtime.

    recent_downtime lists the latest completions, oldest first, so that a device can suggest the
    downtime of the next one without reading closed history.
    """

    uptime_percent: float
    failure_count: int
    mtbf_days: float | None
    badge: HealthBadge
    downtime_minutes: int
    weekly_downtime: list[WeeklyDowntime]
    recent_downtime: list[RecordedDowntime]
