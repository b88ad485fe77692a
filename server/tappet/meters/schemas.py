from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from tappet.core.schemas import (
    IdPayload,
    Name,
    NoNul,
    PatchSchema,
    Quantity,
    RecordSchema,
    Schema,
    omit_by_default,
)
from tappet.models.meters import MeterKind

Unit = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=20), NoNul]


class MeterReadingRecord(Schema):
    id: UUID
    value: Quantity
    read_at: datetime
    user_id: UUID
    original_value: Quantity | None
    corrected_by: UUID | None


class MeterRecord(RecordSchema):
    """readings holds the most recent readings, newest first."""

    site_id: UUID
    asset_id: UUID
    name: str
    unit: str
    kind: MeterKind
    min_value: Quantity | None
    max_value: Quantity | None
    work_order_id: UUID | None
    readings: list[MeterReadingRecord]


class CreateMeterPayload(IdPayload):
    asset_id: UUID
    name: Name
    unit: Unit
    kind: MeterKind
    min_value: Quantity | None = None
    max_value: Quantity | None = None


class MeterFields(PatchSchema):
    name: Name = omit_by_default()
    unit: Unit = omit_by_default()
    min_value: Quantity | None = omit_by_default()
    max_value: Quantity | None = omit_by_default()


class UpdateMeterPayload(IdPayload):
    fields: MeterFields


class MeterReadingPayload(IdPayload):
    meter_id: UUID


class MeterReadingValuePayload(MeterReadingPayload):
    value: Quantity
