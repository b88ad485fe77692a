"""Formats parsed values for the preview, in forms that have only one reading."""

from datetime import date
from decimal import Decimal

MAX_PREVIEW_LENGTH = 60


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def format_value(value: object) -> str:
    match value:
        case None | "":
            return "empty"
        case bool():
            return "Yes" if value else "No"
        case date():
            return f"{value.day} {value:%b %Y}"
        case Decimal():
            return f"{value.normalize():f}"
        case list():
            return format_count(len(value), "step")
    text = " ".join(str(value).split())
    return text if len(text) <= MAX_PREVIEW_LENGTH else f"{text[:MAX_PREVIEW_LENGTH]}…"
