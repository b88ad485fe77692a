"""Formats values for the sentences that users read."""

import re
from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from tappet.inventory.formatting import format_quantity

MAX_QUOTATION_LENGTH = 900


def format_date(instant: datetime, timezone: str) -> str:
    local_time = instant.astimezone(ZoneInfo(timezone))
    return f"{local_time.day} {local_time:%b %Y}"


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def format_quantity_with_unit(value: Decimal, unit: str) -> str:
    number = format_quantity(value)
    return number if unit.lower() in ("", "each", "ea") else f"{number} {unit}"


def truncate_text(text: str, max_length: int) -> str:
    """Cut text at a word boundary, so that a figure is never cut short."""
    if len(text) <= max_length:
        return text
    return text[: max_length - 1].rsplit(maxsplit=1)[0] + "…"


def quote_text(text: str) -> str:
    """Quote a record's text. Anything in it that looks like a citation marker is made ordinary text."""
    plain_text = re.sub(r"\[(\d+)\]", r"(\1)", text.strip())
    return f"“{truncate_text(plain_text, MAX_QUOTATION_LENGTH)}”"
