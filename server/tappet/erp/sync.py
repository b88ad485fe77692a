from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import Select, select

from tappet.change_tracking.change_set import ChangeSet, track_changes
from tappet.core.runtime import Runtime
from tappet.erp.connectors.connector import ErpRow
from tappet.erp.encryption import decrypt_secret
from tappet.erp.errors import ErpError
from tappet.erp.fetch import fetch_rows
from tappet.erp.matching import match_rows
from tappet.erp.quantities import write_erp_quantities
from tappet.erp.schemas import ErpFailure
from tappet.models.erp import ErpLink
from tappet.notifications.service import NotificationContent, notify_site_managers

SYNC_INTERVAL = timedelta(minutes=15)


def sync_due_links(runtime: Runtime) -> None:
    due_query = (
        select(ErpLink)
        .where(ErpLink.next_sync_at <= datetime.now(UTC))
        .order_by(ErpLink.next_sync_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while link := claim_link(runtime, due_query):
        run_sync(runtime, link)


def claim_organisation_link(runtime: Runtime, org_id: UUID) -> ErpLink | None:
    return claim_link(runtime, select(ErpLink).where(ErpLink.org_id == org_id).with_for_update())


def claim_link(runtime: Runtime, query: Select[ErpLink]) -> ErpLink | None:
    """Start a sync of the link that query selects. It supersedes any sync that is still running."""
    with runtime.session_factory.begin() as session:
        link = session.scalar(query)
        if link is not None:
            link.active_sync_id = uuid4()
            link.next_sync_at = datetime.now(UTC) + SYNC_INTERVAL
        return link


def run_sync(runtime: Runtime, link: ErpLink, *, actor_id: UUID | None = None) -> None:
    """Sync a claimed link. actor_id sees the result directly and is not notified of a failure."""
    try:
        secret = decrypt_secret(runtime.settings, link.encrypted_secret)
        store_rows(runtime, link, fetch_rows(runtime, kind=link.kind, endpoint=link.endpoint, secret=secret))
    except ErpError as error:
        store_failure(runtime, link, ErpFailure.from_error(error), actor_id=actor_id)


def store_rows(runtime: Runtime, link: ErpLink, rows: Sequence[ErpRow]) -> None:
    synced_at = datetime.now(UTC)
    with runtime.session_factory.begin() as session:
        quantities, summary = match_rows(session, link, rows)
    write_erp_quantities(
        runtime.session_factory,
        quantities,
        org_id=link.org_id,
        sync_id=link.active_sync_id,
        synced_at=synced_at,
    )
    with runtime.session_factory.begin() as session, track_changes(session, link.org_id) as changes:
        if current_link := reload_unless_superseded(changes, link):
            current_link.last_synced_at = synced_at
            current_link.last_summary = summary.model_dump(mode="json")
            current_link.last_failure = None
            changes.mark_changed(current_link)


def store_failure(runtime: Runtime, link: ErpLink, failure: ErpFailure, *, actor_id: UUID | None) -> None:
    """Store failure, and notify each admin once per cause until a sync succeeds."""
    content = NotificationContent(
        type="erp_failure",
        ref_id=link.id,
        site_id=None,
        title="ERP sync failed",
        body=f"{failure.message} Inventory keeps the last quantities.",
        path="/organisation/erp",
        deduplication_key=f"{failure.code}/{link.last_synced_at}",
    )
    with runtime.session_factory.begin() as session, track_changes(session, link.org_id) as changes:
        if current_link := reload_unless_superseded(changes, link):
            current_link.last_failure = failure.model_dump(mode="json")
            changes.mark_changed(current_link)
            notify_site_managers(changes, content, actor_id=actor_id)


def reload_unless_superseded(changes: ChangeSet, link: ErpLink) -> ErpLink | None:
    return changes.session.scalar(
        select(ErpLink).where(ErpLink.id == link.id, ErpLink.active_sync_id == link.active_sync_id)
    )
