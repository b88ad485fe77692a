from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from tappet.change_tracking.scope import RecordT, get_scoped_record, is_in_scope
from tappet.core.actor import Actor
from tappet.evidence.sites import load_site_timezones
from tappet.models.assets import Asset
from tappet.models.copilot import ContextType
from tappet.models.work_orders import CLOSED_STATUSES, WorkOrder


@dataclass(frozen=True)
class CopilotContext:
    """The member who asks, and the record from which they opened Copilot."""

    session: Session
    actor: Actor
    site_id: UUID
    asset: Asset | None
    work_order: WorkOrder | None
    # The timezone of each site that actor can read, by site id.
    timezones: dict[UUID, str]

    @property
    def unfinished_work_order(self) -> WorkOrder | None:
        return self.work_order if self.work_order and self.work_order.status not in CLOSED_STATUSES else None

    def is_current_asset(self, asset_id: UUID | None) -> bool:
        return self.asset is not None and self.asset.id == asset_id

    def find_record(self, model: type[RecordT], record_id: UUID | None) -> RecordT | None:
        return find_scoped_record(self.session, self.actor, model, record_id)

    def select_asset_history(self, asset: Asset) -> Select[WorkOrder]:
        """Select the completed work orders of asset that actor can read, newest first."""
        return (
            select(WorkOrder)
            .where(
                WorkOrder.asset_id == asset.id,
                WorkOrder.site_id.in_(self.timezones),
                WorkOrder.status == "done",
                WorkOrder.completed_at.is_not(None),
            )
            .order_by(WorkOrder.completed_at.desc())
        )


def find_scoped_record(
    session: Session, actor: Actor, model: type[RecordT], record_id: UUID | None
) -> RecordT | None:
    record = session.get(model, record_id) if record_id else None
    return record if record and is_in_scope(actor, record) else None


def get_context_record(
    session: Session, actor: Actor, context_type: ContextType, context_id: UUID
) -> Asset | WorkOrder:
    if context_type == "asset":
        return get_scoped_record(session, actor, Asset, context_id)
    return get_scoped_record(session, actor, WorkOrder, context_id)


def load_context(
    session: Session, actor: Actor, context_type: ContextType, context_id: UUID
) -> CopilotContext:
    record = get_context_record(session, actor, context_type, context_id)
    timezones = load_site_timezones(session, actor)
    if isinstance(record, Asset):
        return CopilotContext(session, actor, record.site_id, record, None, timezones)
    asset = find_scoped_record(session, actor, Asset, record.asset_id)
    return CopilotContext(session, actor, record.site_id, asset, record, timezones)
