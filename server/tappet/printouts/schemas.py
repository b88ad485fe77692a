from typing import Literal, Self

from pydantic import Field, model_validator

from tappet.core.date_range import RangeDate, require_date_order
from tappet.core.schemas import IdList, RequestSchema

Outcome = Literal["pass", "fail", "missed", "voided"]


class InspectionRecordFilters(RequestSchema):
    """An empty list accepts every value. The dates are inclusive, in the timezone of each record's site."""

    site_ids: IdList = Field(default_factory=list)
    asset_ids: IdList = Field(default_factory=list)
    template_ids: IdList = Field(default_factory=list)
    outcomes: list[Outcome] = Field(default_factory=list, max_length=4)
    start_date: RangeDate | None = None
    end_date: RangeDate | None = None

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        require_date_order(self.start_date, self.end_date)
        return self
