from collections import defaultdict
from dataclasses import dataclass, replace
from typing import NamedTuple

from sqlalchemy import Double, case, cast, false, func, select
from sqlalchemy.orm import Session

from tappet.reports.measures import MEASURES, format_group_key
from tappet.reports.schemas import Comparison, MeasureName
from tappet.reports.scope import ReportScope

MAX_GROUP_COUNT = 50


class Subtotal(NamedTuple):
    is_current: bool
    group_key: str
    category: str | None
    total: float
    row_count: int


@dataclass(frozen=True)
class MeasureTotals:
    """The subtotals of one measure in the report's period and in the period before it."""

    subtotals: list[Subtotal]

    def filter_category(self, category: str) -> "MeasureTotals":
        return MeasureTotals([subtotal for subtotal in self.subtotals if subtotal.category == category])

    def compare_sums(self) -> Comparison:
        return Comparison(
            value=self._compute_sum(is_current=True), previous_value=self._compute_sum(is_current=False)
        )

    def compare_means(self) -> Comparison:
        return Comparison(
            value=self._compute_mean(is_current=True), previous_value=self._compute_mean(is_current=False)
        )

    def sum_by_group(self) -> dict[str, float]:
        totals: defaultdict[str, float] = defaultdict(float)
        for subtotal in self.subtotals:
            if subtotal.is_current:
                totals[subtotal.group_key] += subtotal.total
        return totals

    def list_largest_groups(self) -> list[tuple[str, float]]:
        groups = [(key, total) for key, total in self.sum_by_group().items() if total != 0]
        return sorted(groups, key=lambda group: (-group[1], group[0]))[:MAX_GROUP_COUNT]

    def _compute_sum(self, *, is_current: bool) -> float | None:
        totals = [subtotal.total for subtotal in self.subtotals if subtotal.is_current == is_current]
        return sum(totals) if totals else None

    def _compute_mean(self, *, is_current: bool) -> float | None:
        total = self._compute_sum(is_current=is_current)
        row_count = sum(
            subtotal.row_count for subtotal in self.subtotals if subtotal.is_current == is_current
        )
        return None if total is None else total / row_count


def read_totals(
    session: Session, scope: ReportScope, measure: MeasureName, *, is_grouped: bool = False
) -> MeasureTotals:
    """Aggregate both periods in one pass over the measure's rows."""
    both_periods = replace(scope, start_date=scope.previous_start_date)
    rows = MEASURES[measure](both_periods).subquery()
    is_current = scope.build_period_condition(rows.c.site_id, rows.c.occurred_at)
    groups = (
        select(
            is_current.label("is_current"),
            case((is_current if is_grouped else false(), rows.c.group_key)).label("current_group_key"),
            rows.c.category,
            func.sum(rows.c.value).label("total"),
            func.count().label("row_count"),
        )
        .group_by("is_current", "current_group_key", rows.c.category)
        .subquery()
    )
    query = select(
        groups.c.is_current,
        format_group_key(groups.c.current_group_key),
        groups.c.category,
        cast(groups.c.total, Double),
        groups.c.row_count,
    )
    return MeasureTotals([Subtotal._make(row) for row in session.connection().execute(query)])
