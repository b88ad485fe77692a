from datetime import date
from typing import Annotated

from pydantic import Field

RangeDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2200, 12, 31))]


def require_date_order(start_date: date | None, end_date: date | None) -> None:
    """Raise ValueError, for a model validator, if both dates are given and are reversed."""
    if start_date and end_date and start_date > end_date:
        raise ValueError(f"startDate {start_date} is after endDate {end_date}")
