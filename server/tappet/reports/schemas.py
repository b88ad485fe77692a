from datetime import date, datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from tappet.core.date_range import RangeDate, require_date_order
from tappet.core.schemas import IdList, RequestSchema, Schema, ShortText

MeasureName = Literal[
    "on_time",
    "planned_hours",
    "hours",
    "repair_time",
    "downtime",
    "created",
    "completed",
    "backlog",
    "overdue",
    "cost",
    "inspections",
]


class ReportQuery(RequestSchema):
    start_date: RangeDate
    end_date: RangeDate
    site_ids: IdList = Field(default_factory=list)

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        require_date_order(self.start_date, self.end_date)
        return self


class ReportRecordsQuery(ReportQuery):
    measure: MeasureName
    group_key: ShortText | None = None
    offset: int = Field(0, ge=0, le=10_000_000)


class Comparison(Schema):
    """A value is null when its period has no data."""

    value: float | None
    previous_value: float | None


class ReportGroup(Schema):
    key: str
    # The asset's or member's name; null for work without an asset and for backlog ages.
    name: str | None
    value: float


class CostGroup(ReportGroup):
    parts_cost: float | None
    labour_cost: float | None
    imported_cost: float | None


class ThroughputInterval(Schema):
    start_date: date
    created_count: int
    completed_count: int


class ReportResponse(Schema):
    on_time_percent: Comparison
    planned_percent: Comparison
    mean_repair_hours: Comparison
    downtime_hours: Comparison
    inspection_pass_percent: Comparison
    cost: Comparison
    worked_hours: Comparison
    created_count: Comparison
    completed_count: Comparison
    overdue_count: int
    interval_days: int
    throughput: list[ThroughputInterval]
    downtime_by_asset: list[ReportGroup]
    cost_by_asset: list[CostGroup]
    hours_by_member: list[ReportGroup]
    backlog_by_age: list[ReportGroup]


class ReportRecord(Schema):
    # A work order id, an inspection run id for the inspections measure, or null for a missed occurrence.
    record_id: UUID | None
    number: int | None
    title: str
    asset_name: str | None
    member_name: str | None
    # "parts", "labour" or "imported" for a cost, and the work order type for hours.
    category: str | None
    site_id: UUID
    occurred_at: datetime
    value: float


class ReportRecordsResponse(Schema):
    records: list[ReportRecord]
    total_count: int
    page_size: int
