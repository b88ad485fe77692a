"""Opens a work order when a gauge leaves its limits."""

from decimal import Decimal
from uuid import uuid4

from tappet.change_tracking.change_set import ChangeSet
from tappet.core.errors import InvalidInputError
from tappet.core.schemas import MAX_NAME_LENGTH
from tappet.models.assets import Asset
from tappet.models.meters import Meter, MeterReading
from tappet.models.work_orders import CLOSED_STATUSES, WorkOrder
from tappet.work_orders.payloads import CreateWorkOrderPayload
from tappet.work_orders.service import insert_work_order

TITLE_SUFFIX = " is outside its limits"


def validate_limits(meter: Meter) -> None:
    if meter.kind == "cumulative" and (meter.min_value, meter.max_value) != (None, None):
        raise InvalidInputError("minValue and maxValue require kind gauge")
    if meter.min_value is not None and meter.max_value is not None and meter.min_value > meter.max_value:
        message = f"minValue {meter.min_value} exceeds maxValue {meter.max_value}"
        raise InvalidInputError(message, fields={"maxValue": message})


def check_limits(changes: ChangeSet, meter: Meter, reading: MeterReading) -> None:
    description = describe_violation(meter, reading.value)
    if description is None or has_covering_work_order(changes, meter, reading):
        return
    if changes.session.get_one(Asset, meter.asset_id).status == "retired":
        return
    payload = CreateWorkOrderPayload(
        id=uuid4(),
        site_id=meter.site_id,
        asset_id=meter.asset_id,
        title=meter.name[: MAX_NAME_LENGTH - len(TITLE_SUFFIX)] + TITLE_SUFFIX,
        description=description,
        priority="high",
    )
    work_order = insert_work_order(
        changes,
        payload,
        created_by=None,
        created_at=reading.read_at,
        activity_text="Opened by a meter reading",
    )
    meter.work_order_id = work_order.id


def has_covering_work_order(changes: ChangeSet, meter: Meter, reading: MeterReading) -> bool:
    """Tell whether meter's last work order is open, or was closed after reading was taken."""
    work_order = changes.session.get(WorkOrder, meter.work_order_id) if meter.work_order_id else None
    if work_order is None or work_order.asset_id != meter.asset_id:
        return False
    closed_at = work_order.completed_at or work_order.updated_at
    return work_order.status not in CLOSED_STATUSES or reading.read_at <= closed_at


def describe_violation(meter: Meter, value: Decimal) -> str | None:
    def format_value(number: Decimal) -> str:
        return f"{number.normalize():f} {meter.unit}"

    if meter.min_value is not None and value < meter.min_value:
        return f"{meter.name} read {format_value(value)}. The lower limit is {format_value(meter.min_value)}."
    if meter.max_value is not None and value > meter.max_value:
        return f"{meter.name} read {format_value(value)}. The upper limit is {format_value(meter.max_value)}."
    return None
