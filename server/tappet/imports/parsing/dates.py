import re
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from functools import lru_cache
from typing import Literal

from tappet.imports.errors import InvalidCellError
from tappet.imports.parsing.text import clean_line, quote_value
from tappet.imports.reading.sheet import Cell

DateOrder = Literal["day_first", "month_first"]

# The formats apply after every separator has been replaced by a space.
YEAR_FIRST_FORMATS = ("%Y %m %d",)
MONTH_NAME_FORMATS = ("%d %b %Y", "%d %b %y", "%b %d %Y", "%b %d %y", "%d %B %Y", "%d %B %y", "%B %d %Y")
ORDERED_FORMATS: dict[DateOrder, tuple[str, ...]] = {
    "day_first": ("%d %m %Y", "%d %m %y"),
    "month_first": ("%m %d %Y", "%m %d %y"),
}
MIN_YEAR, MAX_YEAR = 1901, 2199
DATE_SEPARATOR = re.compile(r"(?:(?<=\d)(?:st|nd|rd|th))?[-/., ]+")
WEEKDAY_PREFIX = re.compile(r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]* ", re.IGNORECASE)
COMPACT_DATE = re.compile(r"^(\d{4})(\d\d)(\d\d)$")
EXCEL_SERIAL = re.compile(r"[2-7]\d{4}([.,]\d+)?")
EXCEL_EPOCH = datetime.fromisoformat("1899-12-30")
TIME_SUFFIX = re.compile(
    r"[ Tt](?i:(?:at )?(?P<hour>\d\d?)(?:(?P<rest>:\d\d(?::\d\d(?:\.\d+)?)?)|(?= ?[AP]))"
    r"(?: ?(?P<meridiem>[AP])\.?M\.?)?(?: ?(?:(?P<utc>Z|UTC|GMT)|(?P<offset>[-+]\d\d(?::?\d\d)?)))?)$"
)


def get_date_prefix(cell: Cell) -> Cell:
    """Cut cell before the hour of its time, so that the timestamps of one day are equal."""
    return cell[: index - 2] if isinstance(cell, str) and (index := cell.find(":")) > 2 else cell


def split_timestamp(cell: Cell) -> tuple[str, re.Match[str] | None]:
    """Split cell into its date text and its match of TIME_SUFFIX."""
    text = clean_line(cell)
    if EXCEL_SERIAL.fullmatch(text):
        seconds = round(timedelta(days=float(text.replace(",", "."))).total_seconds())
        text = (EXCEL_EPOCH + timedelta(seconds=seconds)).isoformat().removesuffix("T00:00:00")
    match = TIME_SUFFIX.search(text)
    return (text[: match.start()], match) if match else (text, None)


def match_date_formats(text: str, date_formats: tuple[str, ...]) -> date | None:
    for date_format in date_formats:
        with suppress(ValueError):
            value = datetime.strptime(text, date_format).replace(tzinfo=UTC).date()
            if MIN_YEAR <= value.year <= MAX_YEAR:
                return value
    return None


@lru_cache(maxsize=16_384)
def list_date_readings(date_text: str) -> dict[DateOrder, date]:
    """Return the value of date_text under each order for which it is a valid date."""
    text = DATE_SEPARATOR.sub(" ", COMPACT_DATE.sub(r"\1 \2 \3", date_text)).strip()
    text = WEEKDAY_PREFIX.sub("", text).replace("Sept ", "Sep ")
    has_month_name = any(map(str.isalpha, text))
    if value := match_date_formats(text, MONTH_NAME_FORMATS if has_month_name else YEAR_FIRST_FORMATS):
        return dict.fromkeys(ORDERED_FORMATS, value)
    return {
        order: value
        for order, date_formats in ORDERED_FORMATS.items()
        if (value := match_date_formats(text, date_formats))
    }


def parse_time(match: re.Match[str]) -> time:
    """Raises ValueError if the match of TIME_SUFFIX is out of range."""
    hour_text, rest, meridiem, utc, offset = match.groups("")
    hour = int(hour_text)
    if meridiem and hour <= 12:
        hour = hour % 12 + (12 if meridiem.upper() == "P" else 0)
    return time.fromisoformat(f"{hour:02}{rest}{'Z' if utc else offset}")


def parse_timestamp(cell: Cell, date_order: DateOrder, timezone: tzinfo, default_time: time) -> datetime:
    """Parse cell to UTC. timezone and default_time apply where cell has no offset or no time."""
    date_text, time_match = split_timestamp(cell)
    readings = list_date_readings(date_text)
    if not readings:
        raise InvalidCellError(f"{quote_value(cell)} is not a date. Write it like 2025-03-31.")
    if date_order not in readings:
        raise InvalidCellError(f"{quote_value(cell)} is not a date with the {date_order.replace('_', ' ')}.")
    try:
        time_of_day = parse_time(time_match) if time_match else default_time
        value = datetime.combine(readings[date_order], time_of_day, time_of_day.tzinfo or timezone)
        return value.astimezone(UTC)
    except ValueError as error:
        raise InvalidCellError(f"{quote_value(cell)} has an impossible time.") from error
