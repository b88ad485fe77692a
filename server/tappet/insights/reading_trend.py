from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import groupby

from sqlalchemy import or_, select, true

from tappet.evidence.actions import build_create_work_order_action
from tappet.evidence.formatting import format_count, format_quantity_with_unit
from tappet.evidence.schemas import Source
from tappet.insights.schemas import Insight
from tappet.insights.scope import InsightScope
from tappet.insights.trends import estimate_time_at_limit
from tappet.inventory.formatting import format_quantity
from tappet.models.meters import Meter, MeterReading

LOOKBACK = timedelta(days=180)
EXAMINED_READING_COUNT = 8
HORIZON_DAYS = 60


def describe_reading_trend(
    scope: InsightScope, meter: Meter, readings: Sequence[tuple[datetime, Decimal]]
) -> str | None:
    first_value, last_value = readings[0][1], readings[-1][1]
    is_below_minimum = meter.min_value is not None and last_value < meter.min_value
    if is_below_minimum or (meter.max_value is not None and last_value > meter.max_value):
        return None
    times = [scope.convert_to_days(read_at) for read_at, _ in readings]
    values = [float(value) for _, value in readings]
    for limit in (meter.min_value, meter.max_value):
        remaining_days = None if limit is None else estimate_time_at_limit(times, values, float(limit))
        if limit is None or remaining_days is None or remaining_days > HORIZON_DAYS:
            continue
        estimate = (
            f"in about {format_count(round(remaining_days), 'day')}"
            if remaining_days >= 1
            else "any time now"
        )
        return (
            f"{meter.name} went from {format_quantity(first_value)} to "
            f"{format_quantity_with_unit(last_value, meter.unit)} over {len(readings)} readings. "
            f"At this rate it reaches the limit of {format_quantity_with_unit(limit, meter.unit)} {estimate}."
        )
    return None


def find_reading_trends(scope: InsightScope) -> Iterator[Insight]:
    readings = (
        select(MeterReading.read_at, MeterReading.value)
        .where(MeterReading.meter_id == Meter.id, MeterReading.read_at >= scope.now - LOOKBACK)
        .order_by(MeterReading.read_at.desc())
        .limit(EXAMINED_READING_COUNT)
        .lateral()
    )
    rows = scope.session.execute(
        select(Meter, readings)
        .join_from(Meter, readings, true())
        .where(
            scope.build_filter(Meter, Meter.asset_id),
            or_(Meter.min_value.is_not(None), Meter.max_value.is_not(None)),
        )
        .order_by(Meter.id, readings.c.read_at)
    )
    for meter, meter_rows in groupby(rows, key=lambda row: row.Meter):
        if evidence := describe_reading_trend(scope, meter, [(row.read_at, row.value) for row in meter_rows]):
            yield Insight(
                kind="reading_trend",
                asset_id=meter.asset_id,
                evidence=evidence,
                sources=[Source(type="meter", id=meter.id, title=meter.name, subtitle="Readings")],
                action=build_create_work_order_action(
                    site_id=meter.site_id,
                    asset_id=meter.asset_id,
                    title=f"{meter.name} is nearing its limit",
                    description=evidence,
                ),
            )
