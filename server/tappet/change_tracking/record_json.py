"""Builds wire JSON inside PostgreSQL, which is several times faster than loading ORM objects."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Select,
    SQLColumnExpression,
    Text,
    cast,
    func,
    literal_column,
    select,
)

from tappet.core.schemas import Schema
from tappet.models.base import Base

ComputedFields = Mapping[str, SQLColumnExpression[Any]]

# The SQL equivalent of format_timestamp. Connections use the UTC time zone.
TIMESTAMP_FORMAT: ColumnElement[str] = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""")


def select_wire_values(
    schema: type[Schema], model: type[Base], computed_fields: ComputedFields
) -> Select[Any]:
    """Select each of schema's fields under its wire name, from computed_fields or else from model."""
    columns = []
    for name, field in schema.model_fields.items():
        value: Any = computed_fields[name] if name in computed_fields else getattr(model, name)
        if isinstance(value.type, DateTime):
            value = func.to_char(value, TIMESTAMP_FORMAT)
        columns.append(value.label(field.alias or name))
    return select(*columns).select_from(model)


def select_record_json(value_query: Select[Any]) -> Select[UUID, int, str]:
    """Select the id, change_sequence and JSON of each row of value_query, in no guaranteed order."""
    record = value_query.subquery()
    record_json = cast(func.row_to_json(record.table_valued()), Text)
    return select(record.c.id, record.c.changeSequence.label("change_sequence"), record_json)


def build_json_array(
    schema: type[Schema],
    model: type[Base],
    *,
    where: ColumnElement[bool],
    order_by: Sequence[SQLColumnExpression[Any]],
    computed_fields: ComputedFields | None = None,
) -> ColumnElement[Any]:
    """Build a correlated subquery that embeds the child rows matching where in their parent record."""
    elements = (
        select_wire_values(schema, model, computed_fields or {})
        .where(where)
        .order_by(*order_by)
        .correlate_except(model)
        .subquery()
    )
    return func.array_to_json(func.array(select(elements.table_valued()).scalar_subquery()))
