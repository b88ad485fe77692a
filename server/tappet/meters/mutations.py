from decimal import Decimal

from tappet.change_tracking.field_merge import merge_fields
from tappet.change_tracking.mutation import MutationContext
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.errors import InvalidInputError, NotFoundError
from tappet.core.schemas import IdPayload
from tappet.meters.events import MeterDeleting, MeterReadingsChanged
from tappet.meters.limits import check_limits, validate_limits
from tappet.meters.readings import find_latest_reading
from tappet.meters.schemas import (
    CreateMeterPayload,
    MeterReadingPayload,
    MeterReadingValuePayload,
    UpdateMeterPayload,
)
from tappet.models.assets import Asset
from tappet.models.meters import Meter, MeterReading


def create_meter(context: MutationContext, payload: CreateMeterPayload) -> None:
    asset = get_scoped_record(context.session, context.actor, Asset, payload.asset_id)
    context.actor.require_manager()
    meter = Meter(**payload.model_dump(by_alias=False), site_id=asset.site_id)
    validate_limits(meter)
    context.changes.add_record(meter)


def update_meter(context: MutationContext, payload: UpdateMeterPayload) -> None:
    meter = get_scoped_record(context.session, context.actor, Meter, payload.id)
    context.actor.require_manager()
    merge_fields(meter, payload.fields.get_provided_fields(), occurred_at=context.occurred_at)
    validate_limits(meter)
    context.changes.mark_changed(meter)


def delete_meter(context: MutationContext, payload: IdPayload) -> None:
    meter = get_scoped_record(context.session, context.actor, Meter, payload.id)
    context.actor.require_manager()
    context.changes.publish_event(MeterDeleting(meter))
    context.changes.delete_record(meter)


def add_reading(context: MutationContext, payload: MeterReadingValuePayload) -> None:
    """Accept any plausible or implausible value: the device has already asked the user to confirm it."""
    meter = get_scoped_record(context.session, context.actor, Meter, payload.meter_id)
    validate_value(meter, payload.value)
    context.changes.mark_changed(meter)
    reading = MeterReading(
        id=payload.id,
        sequence=meter.change_sequence,
        value=payload.value,
        read_at=context.occurred_at,
        user_id=context.actor.user_id,
    )
    meter.readings.add(reading)
    check_limits(context.changes, meter, reading)
    context.changes.publish_event(MeterReadingsChanged(meter))


def correct_reading(context: MutationContext, payload: MeterReadingValuePayload) -> None:
    meter, reading = get_reading_for_manager(context, payload)
    validate_value(meter, payload.value)
    if reading.original_value is None:
        reading.original_value = reading.value
    reading.value = payload.value
    reading.corrected_by = context.actor.user_id
    context.changes.mark_changed(meter)
    if reading is find_latest_reading(context.session, meter.id):
        check_limits(context.changes, meter, reading)
    context.changes.publish_event(MeterReadingsChanged(meter))


def remove_reading(context: MutationContext, payload: MeterReadingPayload) -> None:
    meter, reading = get_reading_for_manager(context, payload)
    context.session.delete(reading)
    context.changes.mark_changed(meter)
    context.changes.publish_event(MeterReadingsChanged(meter))


def get_reading_for_manager(
    context: MutationContext, payload: MeterReadingPayload
) -> tuple[Meter, MeterReading]:
    meter = get_scoped_record(context.session, context.actor, Meter, payload.meter_id)
    context.actor.require_manager()
    reading = context.session.get(MeterReading, (meter.id, payload.id))
    if reading is None:
        raise NotFoundError(f"MeterReading {payload.id} was not found")
    return meter, reading


def validate_value(meter: Meter, value: Decimal) -> None:
    if meter.kind == "cumulative" and value < 0:
        message = f"value {value} is negative; a cumulative meter requires value >= 0"
        raise InvalidInputError(message, fields={"value": message})
