from datetime import datetime
from typing import Literal
from uuid import UUID

from tappet.core.schemas import Quantity, RecordSchema, Schema
from tappet.models.schedules import IntervalUnit, ScheduleBasis
from tappet.models.work_orders import Priority
from tappet.schedules.schemas import ExpectedPart


class ScheduleChecklistItem(Schema):
    id: UUID
    text: str
    mandatory: bool


class ScheduleTargetRecord(Schema):
    asset_id: UUID
    meter_id: UUID | None
    next_due_at: datetime | None
    # The sum of a reading and an interval can exceed the limit of a Quantity.
    next_due_reading: float | None
    work_order_id: UUID | None
    has_open_work_order: bool


class ScheduleOccurrenceRecord(Schema):
    id: UUID
    asset_id: UUID | None
    due_at: datetime
    outcome: Literal["open", "done", "cancelled", "missed"]
    work_order_id: UUID | None


class ScheduleRecord(RecordSchema):
    """occurrences holds the most recent occurrences, newest first."""

    site_id: UUID
    title: str
    description: str
    priority: Priority
    assignee_ids: list[UUID]
    estimated_minutes: int | None
    checklist: list[ScheduleChecklistItem]
    expected_parts: list[ExpectedPart]
    basis: ScheduleBasis
    interval_count: int | None
    interval_unit: IntervalUnit
    weekdays: list[int]
    first_due_at: datetime | None
    meter_interval: Quantity | None
    lead_days: int
    is_paused: bool
    targets: list[ScheduleTargetRecord]
    occurrences: list[ScheduleOccurrenceRecord]
