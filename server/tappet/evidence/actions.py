from uuid import UUID

from tappet.core.schemas import MAX_NAME_LENGTH
from tappet.evidence.formatting import truncate_text
from tappet.evidence.schemas import (
    CreateWorkOrderAction,
    OpenSourceAction,
    ScheduleCheckAction,
    Source,
    SuggestedSchedule,
    SuggestedWorkOrder,
)


def build_create_work_order_action(
    *, site_id: UUID, asset_id: UUID | None, title: str, description: str
) -> CreateWorkOrderAction:
    payload = SuggestedWorkOrder(
        site_id=site_id,
        asset_id=asset_id,
        title=truncate_text(title, MAX_NAME_LENGTH),
        description=description,
    )
    return CreateWorkOrderAction(kind="create_work_order", label="Create work order", payload=payload)


def build_schedule_check_action(asset_id: UUID, subject: str) -> ScheduleCheckAction:
    payload = SuggestedSchedule(asset_id=asset_id, title=truncate_text(f"Check: {subject}", MAX_NAME_LENGTH))
    return ScheduleCheckAction(kind="schedule_check", label="Schedule a regular check", payload=payload)


def build_open_source_action(label: str, source: Source) -> OpenSourceAction:
    return OpenSourceAction(kind="open_source", label=label, payload=source)
