import re

from tappet.imports.errors import InvalidRowError
from tappet.imports.parsing.numbers import list_number_readings
from tappet.imports.parsing.text import normalise_label, quote_value
from tappet.models.schedules import IntervalUnit
from tappet.schedules.recurrence import NOMINAL_DAYS
from tappet.schedules.schemas import MAX_INTERVAL_DAYS

# "Biweekly", "bimonthly" and "biannual" are left out because each has two meanings.
NAMED_INTERVALS: dict[str, tuple[int, IntervalUnit]] = {
    "daily": (1, "day"),
    "fortnightly": (2, "week"),
    "quarterly": (3, "month"),
    "semiannual": (6, "month"),
    "semiannually": (6, "month"),
    "halfyearly": (6, "month"),
    "annual": (1, "year"),
    "annually": (1, "year"),
}
UNITS_BY_INITIAL: dict[str, IntervalUnit] = {unit[0]: unit for unit in NOMINAL_DAYS}
WHOLE_NUMBER = r"(\d{1,5})(?:[.,]00?)?"
COUNTED_INTERVAL = re.compile(
    rf"(?:every |once an? |once per )?(?:{WHOLE_NUMBER})?[ -]?"
    r"((?:day|week|wk|month|mth|mo|year|yr)(?:s|ly|\(s\))?|[dwmy])\.?"
)
HEADER_UNIT = re.compile("|".join(NOMINAL_DAYS))


def parse_interval(text: str, unit_text: str | None, header: str) -> tuple[int, IntervalUnit]:
    """Parse "Monthly" or "every 2 weeks". A bare number takes its unit from unit_text or from header."""
    if named_interval := NAMED_INTERVALS.get(normalise_label(text)):
        return named_interval
    interval_text = text
    numbers = {number for number in list_number_readings(text).values() if number == number.to_integral()}
    if len(numbers) == 1:
        interval_text = (
            f"{numbers.pop().normalize():f} {unit_text or ''.join(HEADER_UNIT.findall(header.lower()))}"
        )
    match = COUNTED_INTERVAL.fullmatch(interval_text.lower())
    if match is None:
        message = f"{quote_value(text)} is not a clear interval. Write it like “2 weeks” or “6 months”."
        raise InvalidRowError("interval", message)
    count, unit = int(match[1] or 1), UNITS_BY_INITIAL[match[2][0]]
    if not 1 <= count * NOMINAL_DAYS[unit] <= MAX_INTERVAL_DAYS:
        raise InvalidRowError(
            "interval", f"An interval must be from 1 day to {MAX_INTERVAL_DAYS // 365} years."
        )
    return count, unit
