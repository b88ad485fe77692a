"""Which records a member can read.

The conditions use bind parameters, so a statement is built once and run with get_scope_parameters.
"""

from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, SQLColumnExpression, Uuid, any_, bindparam, case, or_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from tappet.core.actor import Actor
from tappet.core.errors import NotFoundError
from tappet.models.base import SiteRecord, SyncedRecord
from tappet.models.organisations import Site

RecordT = TypeVar("RecordT", bound=SyncedRecord)

ACTOR_ORG_ID = bindparam("actor_org_id", type_=Uuid())
ACTOR_USER_ID = bindparam("actor_user_id", type_=Uuid())
ACTOR_SITE_IDS = bindparam("actor_site_ids", type_=ARRAY(Uuid()))
ACTOR_IS_MANAGER = bindparam("actor_is_manager", type_=Boolean())
ACTOR_IS_ADMIN = bindparam("actor_is_admin", type_=Boolean())


def get_scope_parameters(actor: Actor) -> dict[str, Any]:
    return {
        ACTOR_ORG_ID.key: actor.org_id,
        ACTOR_USER_ID.key: actor.user_id,
        ACTOR_SITE_IDS.key: actor.site_ids,
        ACTOR_IS_MANAGER.key: actor.is_manager,
        ACTOR_IS_ADMIN.key: actor.is_admin,
    }


def build_site_scope(site_id: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    return or_(ACTOR_IS_ADMIN, site_id == any_(ACTOR_SITE_IDS))


def restrict_to_managers(value: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Build an expression that is value for a manager and NULL for an operator."""
    return case((ACTOR_IS_MANAGER, value))


def get_scoped_record(session: Session, actor: Actor, model: type[RecordT], record_id: UUID) -> RecordT:
    """Get a record by id. Raises NotFoundError if it is outside actor's organisation or sites."""
    record = session.get(model, record_id)
    if record is None or not is_in_scope(actor, record):
        raise NotFoundError(f"{model.__name__} {record_id} was not found")
    return record


def is_in_scope(actor: Actor, record: SyncedRecord) -> bool:
    if record.org_id != actor.org_id:
        return False
    if isinstance(record, SiteRecord):
        return actor.can_access_site(record.site_id)
    if isinstance(record, Site):
        return actor.can_access_site(record.id)
    return True
