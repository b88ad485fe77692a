from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.orm import Session

from tappet.change_tracking.scope import get_scoped_record
from tappet.core.actor import Actor
from tappet.evidence.sites import load_site_timezones
from tappet.insights.failure_trend import find_failure_trends
from tappet.insights.follow_ups import link_follow_ups
from tappet.insights.outstanding_work import find_overdue_preventive_work, find_unresolved_inspections
from tappet.insights.part_shortage import find_part_shortages
from tappet.insights.reading_trend import find_reading_trends
from tappet.insights.recurrence import find_recurrences
from tappet.insights.schemas import Insight
from tappet.insights.scope import InsightScope
from tappet.models.assets import Asset
from tappet.models.organisations import Site

# Most urgent first.
RULES = (
    find_unresolved_inspections,
    find_failure_trends,
    find_reading_trends,
    find_recurrences,
    find_overdue_preventive_work,
    find_part_shortages,
)


def find_insights(
    session: Session, actor: Actor, *, asset_id: UUID | None = None, site_id: UUID | None = None
) -> list[Insight]:
    """Find the insights of the assets that actor can read, most urgent first."""
    if asset_id:
        get_scoped_record(session, actor, Asset, asset_id)
    if site_id:
        timezones = {site_id: get_scoped_record(session, actor, Site, site_id).timezone}
    else:
        timezones = load_site_timezones(session, actor)
    scope = InsightScope(session, actor.org_id, timezones, asset_id, datetime.now(UTC))
    return link_follow_ups(scope, [insight for apply_rule in RULES for insight in apply_rule(scope)])
