from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

# A datetime is naive, in the time zone of its record's site.
ExportValue = str | int | float | Decimal | date | None


@dataclass(frozen=True)
class ExportTable:
    title: str
    headers: Sequence[str]
    rows: Iterable[Sequence[ExportValue]]
