"""Builds wire JSON inside PostgreSQL, which is several times faster than loading ORM objects."""

from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import ColumnElement, DateTime, SQLColumnExpression, func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from tappet.core.schemas import Schema
from tappet.models.base import Base

ComputedFields = Mapping[str, SQLColumnExpression[Any]]

# The SQL equivalent of format_timestamp. Connections use the UTC time zone.
TIMESTAMP_FORMAT: ColumnElement[str] = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""")


def build_json_object(
    schema: type[Schema], model: type[Base], computed_fields: ComputedFields
) -> ColumnElement[Any]:
    """Build an object with schema's fields, each from computed_fields or else from model's column."""
    arguments: list[Any] = []
    for name, field in schema.model_fields.items():
        value: Any = computed_fields[name] if name in computed_fields else getattr(model, name)
        if isinstance(value.type, DateTime):
            value = func.to_char(value, TIMESTAMP_FORMAT)
        arguments += [literal_column(f"'{field.alias}'"), value]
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
    element = build_json_object(schema, model, computed_fields or {})
    array = func.coalesce(func.json_agg(aggregate_order_by(element, *order_by)), literal_column("'[]'"))
    return select(array).select_from(model).where(where).scalar_subquery()
