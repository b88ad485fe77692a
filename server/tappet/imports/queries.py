from collections.abc import Iterable, Iterator
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, SQLColumnExpression, Uuid, cast, func, select
from sqlalchemy.orm import Session

FETCH_ROW_COUNT = 5000


def build_id_condition(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Match any of ids. One text parameter is much faster to encode than a large array."""
    return column.in_(select(cast(func.string_to_table(" ".join(map(str, ids)), " "), Uuid)))


def stream_rows(session: Session, query: Select[*tuple[Any, ...]]) -> Iterator[Row[*tuple[Any, ...]]]:
    """Fetch in batches, so that a large result is not in memory twice."""
    for rows in session.connection().execute(query.execution_options(yield_per=FETCH_ROW_COUNT)).partitions():
        yield from rows
