from typing import Literal
from uuid import UUID

from pydantic import Field

from tappet.core.schemas import IdList, RequestSchema, ShortText, Timestamp
from tappet.models.work_orders import Priority, WorkOrderStatus

ExportKind = Literal["work_orders", "assets", "parts", "stock_movements", "inspection_runs"]
FileFormat = Literal["csv", "xlsx"]


class ExportFilters(RequestSchema):
    """An empty list accepts every value, except that empty ids select nothing."""

    ids: list[UUID] | None = None
    site_ids: IdList = Field(default_factory=list)
    start_at: Timestamp | None = None
    end_at: Timestamp | None = None
    # For work orders.
    query: ShortText = ""
    statuses: list[WorkOrderStatus] = Field(default_factory=list)
    priorities: list[Priority] = Field(default_factory=list)
    assignee_ids: IdList = Field(default_factory=list)
    # For stock movements.
    part_ids: list[UUID] = Field(default_factory=list)


class ExportRequest(RequestSchema):
    kind: ExportKind
    format: FileFormat
    filters: ExportFilters = Field(default_factory=ExportFilters)
