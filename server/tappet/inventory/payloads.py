from decimal import Decimal
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from tappet.core.schemas import LongText, Name, PatchSchema, Quantity, RequestSchema, omit_by_default

NonNegativeQuantity = Annotated[Quantity, Field(ge=0)]
PositiveQuantity = Annotated[Quantity, Field(gt=0)]


class CreatePartPayload(RequestSchema):
    id: UUID
    name: Name
    sku: Name
    unit: Name
    min_qty: NonNegativeQuantity
    unit_cost: NonNegativeQuantity | None = None
    erp_id: Name | None = None


class PartFields(PatchSchema):
    name: Name = omit_by_default()
    sku: Name = omit_by_default()
    unit: Name = omit_by_default()
    min_qty: NonNegativeQuantity = omit_by_default()
    unit_cost: NonNegativeQuantity | None = None
    erp_id: Name | None = None
    is_archived: bool = omit_by_default()


class UpdatePartPayload(RequestSchema):
    id: UUID
    fields: PartFields


class StockPayload(RequestSchema):
    part_id: UUID
    site_id: UUID


class SetBinLocationPayload(StockPayload):
    bin_location: Name | None


class AdjustStockPayload(StockPayload):
    delta: Quantity
    reason: Literal["received", "counted", "damaged", "other"]
    note: LongText | None = None

    @model_validator(mode="after")
    def validate_delta(self) -> Self:
        if self.delta == Decimal(0):
            raise ValueError("delta must not be 0")
        return self


class CountStockPayload(StockPayload):
    """qty is the quantity on the shelf, without parts taken for unfinished work."""

    qty: NonNegativeQuantity
    note: LongText | None = None


class TransferStockPayload(RequestSchema):
    part_id: UUID
    source_site_id: UUID
    destination_site_id: UUID
    qty: PositiveQuantity
    note: LongText | None = None

    @model_validator(mode="after")
    def validate_sites(self) -> Self:
        if self.source_site_id == self.destination_site_id:
            raise ValueError("destinationSiteId must differ from sourceSiteId")
        return self


class RecordFoundStockPayload(StockPayload):
    work_order_id: UUID
    qty: PositiveQuantity


class PartUsagePayload(RequestSchema):
    id: UUID
    work_order_id: UUID


class UpdatePartUsagePayload(PartUsagePayload):
    qty: PositiveQuantity


class AddPartUsagePayload(PartUsagePayload, StockPayload):
    """wasTakenBeforeCount says whether the part left the shelf before its latest count."""

    qty: PositiveQuantity
    was_taken_before_count: bool | None = None
