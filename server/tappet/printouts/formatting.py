from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo


def format_date(day: date) -> str:
    return f"{day.day} {day:%b %Y}"


def format_time(instant: datetime, timezone: str) -> str:
    local_time = instant.astimezone(ZoneInfo(timezone))
    return f"{format_date(local_time)}, {local_time:%H:%M %Z}"


def format_number(value: float | Decimal, unit: str = "") -> str:
    digits = f"{value:,.3f}".rstrip("0").removesuffix(".")
    return f"{digits} {unit}".strip()


def format_minutes(total_minutes: int) -> str:
    hours, minutes = divmod(total_minutes, 60)
    return f"{hours} h {minutes} min" if hours else f"{minutes} min"


def format_enumeration(value: str) -> str:
    return value.replace("_", " ").capitalize()
