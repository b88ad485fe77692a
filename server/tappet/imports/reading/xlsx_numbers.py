"""Reads a numeric cell as its number format displays it."""

import math
import re
from collections.abc import Callable
from datetime import datetime
from functools import lru_cache, partial

from openpyxl.styles.numbers import is_date_format, is_timedelta_format
from openpyxl.utils.datetime import from_excel

from tappet.imports.reading.sheet import Cell

ZERO_PADDED_FORMAT = re.compile(r"00+")
MINUTES_PER_DAY = 24 * 60
MAX_DATE_SERIAL = 2_950_000
CACHED_DATE_COUNT = 8192


def create_number_converter(number_format: str, epoch: datetime) -> Callable[[str], Cell]:
    if is_timedelta_format(number_format):
        return convert_duration
    if is_date_format(number_format):
        shows_time = "h" in number_format.lower()
        return lru_cache(CACHED_DATE_COUNT)(partial(convert_date, epoch=epoch, shows_time=shows_time))
    if ZERO_PADDED_FORMAT.fullmatch(number_format):
        return lambda text: text.zfill(len(number_format)) if text.isdecimal() else convert_number(text)
    return convert_number


def convert_number(text: str) -> Cell:
    if text.isdecimal():
        return int(text)
    return number if math.isfinite(number := float(text)) else "#NUM!"


def convert_duration(text: str) -> str:
    hours, minutes = divmod(round(float(text) * MINUTES_PER_DAY), 60)
    return f"{hours}:{minutes:02}"


def convert_date(text: str, *, epoch: datetime, shows_time: bool) -> Cell:
    serial = float(text)
    if 0 <= serial < 1:
        return convert_duration(text)
    if not 1 <= serial <= MAX_DATE_SERIAL:
        return convert_number(text)
    value: datetime = from_excel(serial, epoch)
    return value.isoformat() if shows_time or not serial.is_integer() else value.date().isoformat()
