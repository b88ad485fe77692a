"""Aggregates the rows of a measure. An aggregate of no rows is None."""

from sqlalchemy import func
from sqlalchemy.orm import Session

from tappet.reports.measure import Measure
from tappet.reports.schemas import Comparison
from tappet.reports.scope import ReportScope


def read_sum(session: Session, scope: ReportScope, measure: Measure) -> float | None:
    total: float | None = session.scalar(measure.select_rows(scope, func.sum(measure.value)))
    return total


def read_category_sums(session: Session, scope: ReportScope, measure: Measure) -> dict[str, float]:
    query = measure.select_rows(scope, measure.category, func.sum(measure.value)).group_by(measure.category)
    return dict(session.execute(query).all())


def compare_means(session: Session, scope: ReportScope, measure: Measure) -> Comparison:
    mean = func.avg(measure.value)
    return Comparison(
        value=session.scalar(measure.select_rows(scope, mean)),
        previous_value=session.scalar(measure.select_rows(scope.previous_period, mean)),
    )
