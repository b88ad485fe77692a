from collections.abc import Collection
from dataclasses import asdict, dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select

from tappet.change_tracking.change_set import ChangeSet
from tappet.mail.outbox import enqueue_mail
from tappet.models.accounts import Account
from tappet.models.notifications import Notification, NotificationType
from tappet.models.organisations import Member


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    """A member receives at most one notification per (type, ref_id, deduplication_key)."""

    type: NotificationType
    ref_id: UUID
    # Only members with access to site_id receive and keep the notification. None means any member.
    site_id: UUID | None
    # title and body are in the users' words. title is also the e-mail's subject.
    title: str
    body: str
    # The app URL that the notification opens, such as "/work-orders/<id>".
    path: str
    deduplication_key: str = ""


def notify_members(
    changes: ChangeSet,
    content: NotificationContent,
    user_ids: Collection[UUID],
    *,
    actor_id: UUID | None = None,
) -> None:
    """Notify the active members among user_ids who can access content.site_id, except actor_id."""
    recipient_ids = set(user_ids) - {actor_id}
    if not recipient_ids:
        return
    duplicate_query = select(Notification.id).where(
        Notification.ref_id == content.ref_id,
        Notification.type == content.type,
        Notification.deduplication_key == content.deduplication_key,
        Notification.user_id == Member.id,
    )
    query = (
        select(Account)
        .join(Member)
        .where(Member.org_id == changes.org_id, Member.id.in_(recipient_ids), Member.is_active)
        .where(~duplicate_query.exists())
    )
    if content.site_id is not None:
        query = query.where(Member.is_admin | Member.site_ids.contains([content.site_id]))
    for account in changes.session.scalars(query).all():
        add_notification(changes, content, account)


def notify_site_managers(
    changes: ChangeSet, content: NotificationContent, *, actor_id: UUID | None = None
) -> None:
    notify_members(changes, content, list_site_manager_ids(changes, content.site_id), actor_id=actor_id)


def list_site_manager_ids(changes: ChangeSet, site_id: UUID | None) -> list[UUID]:
    """List the active managers of site_id, or the admins if it has none or is None."""
    query = select(Member).where(Member.org_id == changes.org_id, Member.is_active, Member.role == "manager")
    managers = changes.session.scalars(query).all()
    site_manager_ids = [manager.id for manager in managers if site_id in manager.site_ids]
    return site_manager_ids or [manager.id for manager in managers if manager.is_admin]


def add_notification(changes: ChangeSet, content: NotificationContent, account: Account) -> None:
    changes.add_record(Notification(**asdict(content), user_id=account.user_id, created_at=datetime.now(UTC)))
    if content.type in account.email_notification_types:
        enqueue_mail(
            changes.session,
            org_id=changes.org_id,
            recipient=account.email,
            subject=content.title,
            body=content.body,
            link_path=content.path,
        )
