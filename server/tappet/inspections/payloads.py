from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, StringConstraints, field_validator, model_validator

from tappet.core.schemas import IdList, IdPayload, LongText, Name, NoNul, RequestSchema, RequiredText
from tappet.models.inspections import InspectionItemType

MAX_ITEM_COUNT = 200
MAX_PHOTOS_PER_ITEM = 10
MAX_INTERVAL_DAYS = 3660
MAX_MEASUREMENT = 999_999_999
MEASUREMENT_DECIMAL_PLACES = 3


def reject_excess_precision(value: float) -> float:
    if round(value, MEASUREMENT_DECIMAL_PLACES) != value:
        raise ValueError(f"{value} has more than {MEASUREMENT_DECIMAL_PLACES} decimal places")
    return value


Measurement = Annotated[
    float,
    Field(strict=True, ge=-MAX_MEASUREMENT, le=MAX_MEASUREMENT),
    AfterValidator(reject_excess_precision),
]
ItemLabel = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500), NoNul]
Unit = Annotated[str, StringConstraints(strip_whitespace=True, max_length=20), NoNul]


class InspectionItemInput(IdPayload):
    label: ItemLabel
    type: InspectionItemType
    unit: Unit = ""
    min: Measurement | None = None
    max: Measurement | None = None

    @model_validator(mode="after")
    def validate_limits(self) -> Self:
        if self.type != "number" and (self.unit or self.min is not None or self.max is not None):
            raise ValueError(f"an item of type {self.type} has no unit, min or max")
        if self.min is not None and self.max is not None and self.min > self.max:
            raise ValueError(f"min {self.min} is greater than max {self.max}")
        return self


class InspectionTemplateContent(RequestSchema):
    name: Name
    items: list[InspectionItemInput] = Field(min_length=1, max_length=MAX_ITEM_COUNT)
    interval_days: int | None = Field(default=None, ge=1, le=MAX_INTERVAL_DAYS)
    asset_ids: IdList = Field(default_factory=list)
    asset_id: UUID | None = Field(default=None, description="Shorthand for assetIds with one entry")

    @model_validator(mode="after")
    def expand_asset_id(self) -> Self:
        if self.asset_id is not None:
            if self.asset_ids not in ([], [self.asset_id]):
                raise ValueError(f"assetIds must be empty or hold only assetId {self.asset_id}")
            self.asset_ids = [self.asset_id]
        return self

    @field_validator("items")
    @classmethod
    def reject_duplicate_item_ids(cls, items: list[InspectionItemInput]) -> list[InspectionItemInput]:
        if len({item.id for item in items}) != len(items):
            raise ValueError("item ids must be unique")
        return items


class CreateInspectionTemplateRequest(InspectionTemplateContent):
    site_id: UUID | None = Field(default=None, description="Defaults to the site of the assets")


class UpdateInspectionTemplateRequest(InspectionTemplateContent):
    """version is the version that the client edited."""

    version: int


class ArchiveInspectionTemplateRequest(RequestSchema):
    is_archived: bool


class InspectionAnswer(RequestSchema):
    """value is a boolean (true passes), a number or text, by the item's type; null for a photo item."""

    item_id: UUID
    value: StrictBool | Measurement | LongText | None = None
    comment: LongText = ""
    photo_ids: IdList = Field(default_factory=list, max_length=MAX_PHOTOS_PER_ITEM)


class SubmitInspectionRunPayload(IdPayload):
    template_id: UUID
    template_version: int | None = Field(
        default=None, ge=1, le=1_000_000, description="Defaults to the current version"
    )
    asset_id: UUID | None = None
    results: list[InspectionAnswer] = Field(max_length=MAX_ITEM_COUNT)


class CreateFollowUpPayload(IdPayload):
    """id is the run's id, and photo_ids are photos of that run."""

    work_order_id: UUID
    title: Name
    description: LongText
    photo_ids: IdList = Field(default_factory=list)


class VoidInspectionRunPayload(IdPayload):
    reason: RequiredText
