from datetime import datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, model_validator

from tappet.core.schemas import IdList, LongText, Name, Quantity, RequestSchema, Schema, Timestamp
from tappet.models.schedules import IntervalUnit, ScheduleBasis
from tappet.models.work_orders import Priority
from tappet.schedules.recurrence import NOMINAL_DAYS
from tappet.work_orders.payloads import MAX_CHECKLIST_ITEM_COUNT, DurationMinutes, NewChecklistItem

MAX_INTERVAL_DAYS = 20 * 365
MAX_LEAD_DAYS = 365
MAX_TARGET_COUNT = 200
MAX_EXPECTED_PART_COUNT = 50

PositiveQuantity = Annotated[Quantity, Field(gt=0)]
Weekdays = Annotated[
    list[Annotated[int, Field(ge=0, le=6)]], AfterValidator(lambda weekdays: sorted(set(weekdays)))
]
MinuteTimestamp = Annotated[Timestamp, AfterValidator(lambda value: value.replace(second=0, microsecond=0))]


class ScheduleTiming(RequestSchema):
    """A calendar interval, a meter interval, or both for whichever comes first. Weekday 0 is Monday."""

    basis: ScheduleBasis = "fixed"
    interval_count: Annotated[int, Field(ge=1)] | None = None
    interval_unit: IntervalUnit = "day"
    weekdays: Weekdays = Field(default_factory=list)
    first_due_at: MinuteTimestamp | None = None
    meter_interval: PositiveQuantity | None = None

    @model_validator(mode="after")
    def validate_timing(self) -> Self:
        if self.interval_count is None and self.meter_interval is None:
            raise ValueError("intervalCount or meterInterval is required")
        if (self.interval_count is None) != (self.first_due_at is None):
            raise ValueError("intervalCount and firstDueAt must be given together")
        if (self.interval_count or 0) * NOMINAL_DAYS[self.interval_unit] > MAX_INTERVAL_DAYS:
            raise ValueError(f"the interval exceeds the limit of {MAX_INTERVAL_DAYS} days")
        if self.meter_interval is not None and self.basis != "completion":
            raise ValueError("meterInterval requires basis completion")
        if self.weekdays and (self.basis, self.interval_unit) != ("fixed", "week"):
            raise ValueError("weekdays requires basis fixed and intervalUnit week")
        return self


class ExpectedPart(RequestSchema):
    part_id: UUID
    qty: PositiveQuantity


class ScheduleTargetRequest(RequestSchema):
    asset_id: UUID
    meter_id: UUID | None = None


class ScheduleRequest(ScheduleTiming):
    """The schedule belongs to the site of its targets, which must all be at one site."""

    title: Name
    description: LongText = ""
    priority: Priority = "medium"
    assignee_ids: IdList = Field(default_factory=list)
    estimated_minutes: DurationMinutes | None = None
    checklist: list[NewChecklistItem] = Field(default_factory=list, max_length=MAX_CHECKLIST_ITEM_COUNT)
    expected_parts: list[ExpectedPart] = Field(default_factory=list, max_length=MAX_EXPECTED_PART_COUNT)
    targets: list[ScheduleTargetRequest] = Field(min_length=1, max_length=MAX_TARGET_COUNT)
    lead_days: int = Field(default=0, ge=0, le=MAX_LEAD_DAYS)

    @model_validator(mode="after")
    def validate_targets(self) -> Self:
        if len({target.asset_id for target in self.targets}) != len(self.targets):
            raise ValueError("each assetId in targets must be unique")
        if any((target.meter_id is None) != (self.meter_interval is None) for target in self.targets):
            raise ValueError("meterInterval and the meterId of every target must be given together")
        return self


class CreateScheduleRequest(ScheduleRequest):
    """A repeated request with the same id returns the schedule that the first one created."""

    id: UUID = Field(default_factory=uuid4)


class SchedulePreviewRequest(ScheduleTiming):
    site_id: UUID


class SchedulePreview(Schema):
    due_times: list[datetime]


class CreatedWorkOrders(Schema):
    work_order_ids: list[UUID]
