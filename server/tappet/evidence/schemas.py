"""The sources and suggested actions that Copilot answers and insights carry."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tappet.core.schemas import Quantity, Schema

SourceType = Literal[
    "work_order", "asset", "instructions", "safety", "document", "inspection_run", "part", "meter", "schedule"
]


class Source(Schema):
    """For the types instructions and safety, id is the asset's id."""

    type: SourceType
    id: UUID
    title: str
    subtitle: str
    asset_id: UUID | None = None
    page_number: int | None = None


class SuggestedWorkOrder(Schema):
    site_id: UUID
    asset_id: UUID | None
    title: str
    description: str


class CreateWorkOrderAction(Schema):
    kind: Literal["create_work_order"]
    label: str
    payload: SuggestedWorkOrder


class SuggestedChecklistItem(Schema):
    work_order_id: UUID
    text: str


class AddChecklistItemAction(Schema):
    kind: Literal["add_checklist_item"]
    label: str
    payload: SuggestedChecklistItem


class SuggestedPartUsage(Schema):
    work_order_id: UUID
    part_id: UUID
    site_id: UUID
    qty: Quantity


class AddPartAction(Schema):
    kind: Literal["add_part"]
    label: str
    payload: SuggestedPartUsage


class SuggestedSchedule(Schema):
    asset_id: UUID
    title: str


class ScheduleCheckAction(Schema):
    kind: Literal["schedule_check"]
    label: str
    payload: SuggestedSchedule


class OpenSourceAction(Schema):
    kind: Literal["open_source"]
    label: str
    payload: Source


SuggestedAction = Annotated[
    CreateWorkOrderAction | AddChecklistItemAction | AddPartAction | ScheduleCheckAction | OpenSourceAction,
    Field(discriminator="kind"),
]
