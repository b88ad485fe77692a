from collections.abc import Collection
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ColumnElement,
    DateTime,
    SQLColumnExpression,
    and_,
    case,
    false,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from tappet.change_tracking.scope import get_scoped_record
from tappet.core.actor import Actor
from tappet.inspections.intervals import get_day_start
from tappet.models.organisations import Organisation, Site
from tappet.reports.schemas import ReportQuery

Column = SQLColumnExpression[Any]


@dataclass(frozen=True)
class ReportScope:
    """The sites and the inclusive date range of a report. Each site's days follow its own time zone."""

    org_id: UUID
    site_ids_by_timezone: dict[ZoneInfo, list[UUID]]
    start_date: date
    end_date: date
    hourly_rate: Decimal | None
    now: datetime

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @property
    def site_ids(self) -> list[UUID]:
        return [site_id for site_ids in self.site_ids_by_timezone.values() for site_id in site_ids]

    @property
    def previous_period(self) -> "ReportScope":
        duration = timedelta(days=self.day_count)
        return replace(self, start_date=self.start_date - duration, end_date=self.end_date - duration)

    def build_period_condition(self, site_id: Column, timestamp: Column) -> ColumnElement[bool]:
        def build_condition(timezones: Collection[ZoneInfo]) -> ColumnElement[bool]:
            """Match the sites of timezones, from the earliest start to the latest end of their periods."""
            next_date = self.end_date + timedelta(days=1)
            return and_(
                site_id.in_([site for zone in timezones for site in self.site_ids_by_timezone[zone]]),
                timestamp >= min(get_day_start(self.start_date, zone) for zone in timezones),
                timestamp < max(get_day_start(next_date, zone) for zone in timezones),
            )

        timezones = self.site_ids_by_timezone.keys()
        if not timezones:
            return false()
        if len(timezones) == 1:
            return build_condition(timezones)
        # An index-only scan can use the combined range, but not the alternatives that make it exact.
        return build_condition(timezones) & or_(*(build_condition([zone]) for zone in timezones))

    def build_interval_index(
        self, site_id: Column, timestamp: Column, start_dates: list[date]
    ) -> ColumnElement[int]:
        """Build the zero-based index of the last of start_dates that is not after timestamp."""
        branches = [
            (
                site_id.in_(site_ids),
                func.width_bucket(
                    timestamp,
                    literal(
                        [get_day_start(day, timezone) for day in start_dates], ARRAY(DateTime(timezone=True))
                    ),
                ),
            )
            for timezone, site_ids in self.site_ids_by_timezone.items()
        ]
        return case(*branches) - 1 if branches else literal(0)


def resolve_scope(session: Session, actor: Actor, query: ReportQuery) -> ReportScope:
    """Without query.site_ids, the scope is every site that actor can read."""
    if query.site_ids:
        sites = [get_scoped_record(session, actor, Site, site_id) for site_id in query.site_ids]
    else:
        all_sites = session.scalars(select(Site).where(Site.org_id == actor.org_id))
        sites = [site for site in all_sites if actor.can_access_site(site.id)]
    site_ids_by_timezone: dict[ZoneInfo, list[UUID]] = {}
    for site in sites:
        site_ids_by_timezone.setdefault(ZoneInfo(site.timezone), []).append(site.id)
    return ReportScope(
        org_id=actor.org_id,
        site_ids_by_timezone=site_ids_by_timezone,
        start_date=query.start_date,
        end_date=query.end_date,
        hourly_rate=session.get_one(Organisation, actor.org_id).hourly_rate,
        now=datetime.now(UTC),
    )
