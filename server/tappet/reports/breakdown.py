"""Sums a measure by asset or by member."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Row, func, select
from sqlalchemy.orm import Session

from tappet.models.assets import Asset
from tappet.models.organisations import Member
from tappet.reports.measure import Measure, format_group_key
from tappet.reports.scope import ReportScope

MAX_GROUP_COUNT = 50


@dataclass(frozen=True)
class Breakdown:
    # The sum over all groups; None without rows.
    total: float | None
    # The largest groups, with the fields of ReportGroup.
    groups: Sequence[Row[*tuple[Any, ...]]]


def read_breakdown(
    session: Session, scope: ReportScope, measure: Measure, **subtotal_categories: str
) -> Breakdown:
    """Each keyword adds to every group a field of that name, with the sum of one category."""
    value = func.sum(measure.value)
    groups = (
        measure.select_rows(
            scope,
            measure.group_key.label("group_key"),
            value.label("value"),
            func.sum(value).over().label("total"),
            *(
                value.filter(measure.category == category).label(name)
                for name, category in subtotal_categories.items()
            ),
        )
        .group_by(measure.group_key)
        .order_by(value.desc(), measure.group_key)
        .limit(MAX_GROUP_COUNT)
        .subquery()
    )
    query = (
        select(
            groups,
            format_group_key(groups.c.group_key).label("key"),
            func.coalesce(Asset.name, Member.display_name).label("name"),
        )
        .outerjoin_from(groups, Asset, (Asset.id == groups.c.group_key) & (Asset.org_id == scope.org_id))
        .outerjoin(Member, (Member.id == groups.c.group_key) & (Member.org_id == scope.org_id))
        .order_by(groups.c.value.desc(), groups.c.group_key)
    )
    rows = session.execute(query).all()
    return Breakdown(total=rows[0].total if rows else None, groups=[row for row in rows if row.value != 0])
