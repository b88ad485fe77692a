from collections.abc import Iterable, Iterator
from contextlib import closing
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, any_, cast, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute, Session

FETCH_ROW_COUNT = 5000

QueryableColumn = ColumnElement[Any] | InstrumentedAttribute[Any]


def build_membership_condition(column: QueryableColumn, values: Iterable[object]) -> ColumnElement[bool]:
    """Match any of values, which contain no spaces. One string is much faster to encode than an array."""
    return column == any_(cast(func.string_to_array(" ".join(map(str, values)), " "), ARRAY(column.type)))


def read_binary_value(
    session: Session, column: InstrumentedAttribute[bytes | None], row_id: UUID
) -> bytes | None:
    """Use PostgreSQL's binary format. SQLAlchemy fetches hexadecimal text, which is twice the size."""
    with closing(session.connection().connection.cursor(binary=True)) as cursor:
        cursor.execute(f"SELECT {column.name} FROM {column.table.name} WHERE id = $1", [row_id])
        row = cursor.fetchone()
    return row[0] if row else None


def stream_rows(session: Session, query: Select[*tuple[Any, ...]]) -> Iterator[Row[*tuple[Any, ...]]]:
    """Fetch in batches, so that a large result is not in memory twice."""
    for rows in session.connection().execute(query.execution_options(yield_per=FETCH_ROW_COUNT)).partitions():
        yield from rows
