from datetime import timedelta
from decimal import Decimal

from sqlalchemy import delete, select

from dev.seed.plant import DemoPlant
from tappet.accounts.invites import create_invite
from tappet.accounts.schemas import CreateInviteRequest
from tappet.change_tracking.change_set import ChangeSet, track_changes
from tappet.models.edit_limits import EditCounter
from tappet.models.mail import OutboxMessage
from tappet.models.notifications import Notification
from tappet.models.organisations import DEFAULT_DAILY_EDIT_LIMIT
from tappet.models.work_orders import CLOSED_STATUSES, WorkOrder
from tappet.organisations.schemas import TeamRequest, UpdateOrganisationRequest
from tappet.organisations.service import update_organisation
from tappet.organisations.teams import create_team

MEMBER_KEYS_BY_TEAM_NAME = {"Mechanical": ["luis", "priya", "tom"], "Depot late shift": ["marta", "tom"]}
EDIT_COUNTS_BY_MEMBER_KEY = {"luis": 7, "priya": 18, "tom": 42}


def seed_team(plant: DemoPlant) -> None:
    """Runs last, because it corrects what replaying a year of work in one day leaves behind."""
    admin = plant.actors["dana"]
    with plant.runtime.session_factory.begin() as session:
        with track_changes(session, plant.org_id) as changes:
            reset_edit_counters(plant, changes)
            prune_notifications(plant, changes)
        settings = UpdateOrganisationRequest(
            daily_edit_limit=DEFAULT_DAILY_EDIT_LIMIT, currency="GBP", hourly_rate=Decimal(38)
        )
        update_organisation(session, plant.org_id, settings)
        for name, member_keys in MEMBER_KEYS_BY_TEAM_NAME.items():
            member_ids = [plant.actors[key].user_id for key in member_keys]
            create_team(session, admin, TeamRequest(name=name, member_ids=member_ids))
        invite_request = CreateInviteRequest(
            role="operator", site_ids=[plant.site_ids["Riverside"]], email="sam@example.com"
        )
        create_invite(session, admin, invite_request)
        session.execute(delete(OutboxMessage).where(OutboxMessage.org_id == plant.org_id))


def reset_edit_counters(plant: DemoPlant, changes: ChangeSet) -> None:
    for key, edit_count in EDIT_COUNTS_BY_MEMBER_KEY.items():
        query = select(EditCounter).where(EditCounter.user_id == plant.actors[key].user_id)
        for counter in changes.session.scalars(query).all():
            counter.count = edit_count
            changes.mark_changed(counter)


def prune_notifications(plant: DemoPlant, changes: ChangeSet) -> None:
    """Drop the notifications of closed work, and date each assignment like its work order."""
    query = select(Notification, WorkOrder).join(WorkOrder, WorkOrder.id == Notification.ref_id)
    for notification, work_order in changes.session.execute(
        query.where(WorkOrder.org_id == plant.org_id)
    ).all():
        if work_order.status in CLOSED_STATUSES:
            changes.session.delete(notification)
        elif notification.type == "assigned":
            notification.created_at = work_order.created_at
            is_due_soon = work_order.due_at and work_order.due_at < plant.now + timedelta(days=1)
            notification.read = work_order.status != "open" or bool(is_due_soon)
            changes.mark_changed(notification)
