import re
from typing import Literal

from tappet.imports.errors import InvalidCellError
from tappet.imports.parsing.numbers import DecimalSeparator, parse_non_negative_number
from tappet.imports.parsing.text import clean_line, quote_value
from tappet.imports.reading.sheet import Cell
from tappet.work_orders.payloads import MAX_DURATION_MINUTES

DurationUnit = Literal["minutes", "hours"]

MINUTES_PER_UNIT: dict[DurationUnit, int] = {"minutes": 1, "hours": 60}
UNIT_SUFFIX = re.compile(
    r"(?:(?P<hours>hours?|hrs?|(?<![a-z])h)|minutes?|mins?|(?<=\d) ?m)\W{0,2}$", re.IGNORECASE
)
CLOCK_DURATION = re.compile(r"(\d{1,5}):([0-5]\d)(:[0-5]\d)?")
HOURS_AND_MINUTES = re.compile(
    r"(\d{1,5}) ?(?:hours?|hrs?|h),? ?([0-5]?\d) ?(?:minutes?|mins?|m)?", re.IGNORECASE
)


def split_unit(text: str) -> tuple[str, DurationUnit | None]:
    """Split the unit from the end of a value ("1.5 h") or a header ("Downtime (minutes)")."""
    match = UNIT_SUFFIX.search(text)
    if match is None:
        return text, None
    return text[: match.start()].strip(), "hours" if match["hours"] else "minutes"


def extract_amount(cell: Cell) -> Cell:
    return split_unit(clean_line(cell))[0] if isinstance(cell, str) else cell


def parse_duration_minutes(cell: Cell, unit: DurationUnit, decimal_separator: DecimalSeparator) -> int:
    """Parse "1:30", "1h 30m", "1.5 h", "90 min", or a bare number of unit."""
    text = clean_line(cell)
    if match := CLOCK_DURATION.fullmatch(text) or HOURS_AND_MINUTES.fullmatch(text):
        minutes = int(match[1]) * 60 + int(match[2])
    else:
        amount = parse_non_negative_number(extract_amount(cell), decimal_separator)
        minutes = round(amount * MINUTES_PER_UNIT[split_unit(text)[1] or unit])
    if minutes > MAX_DURATION_MINUTES:
        raise InvalidCellError(f"{quote_value(cell)} is longer than a year.")
    return minutes
