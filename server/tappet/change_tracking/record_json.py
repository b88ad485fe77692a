"""Builds wire JSON inside PostgreSQL, which is several times faster than loading ORM objects."""

from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import ColumnElement, DateTime, SQLColumnExpression, func, literal_column, select

from tappet.core.schemas import Schema
from tappet.models.base import Base

ComputedFields = Mapping[str, SQLColumnExpression[Any]]

# The SQL equivalent of format_timestamp. Connections use the UTC time zone.
TIMESTAMP_FORMAT: ColumnElement[str] = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""")


def get_wire_values(
    schema: type[Schema], model: type[Base], computed_fields: ComputedFields
) -> dict[str, Any]:
    """Get the expression of each of schema's fields by wire name, from computed_fields or else from model."""
    values = {}
    for name, field in schema.model_fields.items():
        value: Any = computed_fields[name] if name in computed_fields else getattr(model, name)
        is_timestamp = isinstance(value.type, DateTime)
        values[field.alias or name] = func.to_char(value, TIMESTAMP_FORMAT) if is_timestamp else value
    return values


def build_json_object(
    schema: type[Schema], model: type[Base], computed_fields: ComputedFields
) -> ColumnElement[Any]:
    arguments: list[Any] = []
    for wire_name, value in get_wire_values(schema, model, computed_fields).items():
        arguments += [literal_column(f"'{wire_name}'"), value]
    return func.json_build_object(*arguments)


def build_json_array(
    schema: type[Schema],
    model: type[Base],
    *,
    where: ColumnElement[bool],
    order_by: Sequence[SQLColumnExpression[Any]],
    computed_fields: ComputedFields | None = None,
) -> ColumnElement[Any]:
    """Build a correlated subquery that embeds the child rows matching where in their parent record."""
    values = get_wire_values(schema, model, computed_fields or {})
    elements = (
        select(*(value.label(wire_name) for wire_name, value in values.items()))
        .select_from(model)
        .where(where)
        .order_by(*order_by)
        .correlate_except(model)
        .subquery()
    )
    return func.array_to_json(func.array(select(elements.table_valued()).scalar_subquery()))
