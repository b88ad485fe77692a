from dataclasses import dataclass, field
from functools import cached_property
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Select, false, true
from sqlalchemy.orm import Session

from tappet.change_tracking.record_json import ComputedFields, select_record_json, select_wire_values
from tappet.change_tracking.scope import ACTOR_ORG_ID, get_scope_parameters
from tappet.core.actor import Actor
from tappet.core.errors import NotFoundError
from tappet.core.schemas import RecordSchema
from tappet.models.base import SyncedRecord

SchemaT = TypeVar("SchemaT", bound=RecordSchema)


@dataclass(eq=False)
class Collection(Generic[SchemaT]):
    """A table that syncs to devices. Its wire name is the table name in camelCase."""

    model: type[SyncedRecord]
    schema: type[SchemaT]
    # Restricts the organisation's rows to those that the member can read.
    scope: ColumnElement[bool] = field(default_factory=true)
    # Selects the rows that devices load last and read on demand. It must depend only on the row's
    # own columns, never on the current time.
    history_condition: ColumnElement[bool] | None = None
    computed_fields: ComputedFields = field(default_factory=dict)

    @cached_property
    def name(self) -> str:
        return to_camel(self.model.__tablename__)

    @cached_property
    def visibility_condition(self) -> ColumnElement[bool]:
        return (self.model.org_id == ACTOR_ORG_ID) & self.scope

    @cached_property
    def value_query(self) -> Select[Any]:
        """Selects the wire values of each visible row. Pass it to select_record_json."""
        is_history = false() if self.history_condition is None else self.history_condition
        computed_fields = {"is_history": is_history, **self.computed_fields}
        return select_wire_values(self.schema, self.model, computed_fields).where(self.visibility_condition)

    def read_record(self, session: Session, actor: Actor, record_id: UUID) -> SchemaT:
        """Read one record as a pull returns it. Raises NotFoundError if actor cannot read it."""
        session.flush()
        query = select_record_json(self.value_query.where(self.model.id == record_id))
        row = session.connection().execute(query, get_scope_parameters(actor)).first()
        if row is None:
            raise NotFoundError(f"{self.model.__name__} {record_id} was not found")
        _, _, record_json = row
        return self.schema.model_validate_json(record_json)
