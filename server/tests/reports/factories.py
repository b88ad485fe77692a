from datetime import UTC, datetime, timedelta
from uuid import uuid4

from tappet.models.work_orders import TimeEntry

MID_MAY = datetime(2026, 5, 15, 12, tzinfo=UTC)
MID_JUNE = datetime(2026, 6, 15, 12, tzinfo=UTC)


def build_time_entry(client, hours, *, started_at=MID_JUNE):
    """Build a running timer if hours is None."""
    ended_at = None if hours is None else started_at + timedelta(hours=hours)
    return TimeEntry(id=uuid4(), user_id=client.user_id, started_at=started_at, ended_at=ended_at)
