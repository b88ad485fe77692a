from collections import Counter
from collections.abc import Sequence

from sqlalchemy import select

from tappet.change_tracking.change_set import ChangeSet
from tappet.inspections.due_state import get_site_timezone
from tappet.models.inspections import InspectionRun, InspectionTarget, InspectionTemplate
from tappet.models.organisations import Member, Site
from tappet.notifications.service import (
    NotificationContent,
    list_site_manager_ids,
    notify_members,
    notify_site_managers,
)


def notify_failed_run(changes: ChangeSet, run: InspectionRun) -> None:
    labels = [
        item["label"] for item, result in zip(run.items, run.results, strict=True) if result["isFailed"]
    ]
    remainder = f" and {len(labels) - 1} more" if len(labels) > 1 else ""
    content = NotificationContent(
        type="inspection_failed",
        ref_id=run.id,
        site_id=run.site_id,
        title=f"Inspection failed: {run.asset_name or run.site_name}",
        body=f"{run.template_name}, by {run.by_user_name}. Failed “{labels[0]}”{remainder}.",
        path=f"/inspections/records/{run.id}",
    )
    notify_site_managers(changes, content)


def notify_due_targets(
    changes: ChangeSet, template: InspectionTemplate, targets: Sequence[InspectionTarget]
) -> None:
    """Send the site's members one notification per due date, however many targets share that date."""
    session = changes.session
    site = session.get_one(Site, template.site_id)
    timezone = get_site_timezone(session, site.id)
    member_query = select(Member.id).where(
        Member.org_id == changes.org_id, Member.site_ids.contains([site.id])
    )
    user_ids = {*session.scalars(member_query), *list_site_manager_ids(changes, site.id)}
    due_dates = [target.next_due_at.astimezone(timezone).date() for target in targets if target.next_due_at]
    for due_date, target_count in Counter(due_dates).items():
        noun = "asset" if target_count == 1 else "assets"
        subject = f"{target_count} {noun} at {site.name}" if template.asset_ids else site.name
        content = NotificationContent(
            type="inspection_due",
            ref_id=template.id,
            site_id=site.id,
            title=f"Inspection due: {template.name}",
            body=f"{subject}, due {due_date:%a} {due_date.day} {due_date:%b}",
            path="/inspections",
            deduplication_key=due_date.isoformat(),
        )
        notify_members(changes, content, user_ids)
