from datetime import date
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from tappet.core.schemas import IdList, RequestSchema

Outcome = Literal["pass", "fail", "missed", "voided"]
FilterDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2200, 12, 31))]


class InspectionRecordFilters(RequestSchema):
    """An empty list accepts every value. The dates are inclusive, in the timezone of each record's site."""

    site_ids: IdList = Field(default_factory=list)
    asset_ids: IdList = Field(default_factory=list)
    template_ids: IdList = Field(default_factory=list)
    outcomes: list[Outcome] = Field(default_factory=list, max_length=4)
    start_date: FilterDate | None = None
    end_date: FilterDate | None = None

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.start_date and self.end_date and self.start_date > self.end_date:
            raise ValueError(f"startDate {self.start_date} is after endDate {self.end_date}")
        return self
