"""Domain events. Subscribers run in the publisher's transaction; an error rejects the whole change."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from tappet.core.actor import Actor
from tappet.models.work_orders import WorkOrder, WorkOrderStatus


@dataclass(frozen=True)
class WorkOrderCreated:
    work_order: WorkOrder


@dataclass(frozen=True)
class WorkOrderEdited:
    """A field, checklist or status mutation was applied to an existing work order."""

    work_order: WorkOrder
    actor: Actor


@dataclass(frozen=True)
class WorkOrderFieldsChanged:
    """previous_values maps each changed attribute name to its value before the change."""

    work_order: WorkOrder
    actor: Actor
    previous_values: dict[str, Any]


@dataclass(frozen=True)
class WorkOrderStatusChanged:
    """On a reopen, the completion fields of work_order are already cleared."""

    work_order: WorkOrder
    actor: Actor
    previous_status: WorkOrderStatus
    occurred_at: datetime
    mutation_id: UUID


@dataclass(frozen=True)
class WorkOrderDeleting:
    """Published while the row and its children still exist."""

    work_order: WorkOrder
    actor: Actor


@dataclass(frozen=True)
class WorkOrderDeleted:
    """Published after the row is deleted. The column attributes of work_order remain readable."""

    work_order: WorkOrder
    actor: Actor


@dataclass(frozen=True)
class MediaUploaded:
    media_id: UUID
