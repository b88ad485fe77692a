from collections.abc import Iterable, Iterator
from typing import Any

from sqlalchemy import ColumnElement, Row, Select, any_, cast, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute, Session

FETCH_ROW_COUNT = 5000

QueryableColumn = ColumnElement[Any] | InstrumentedAttribute[Any]


def build_membership_condition(column: QueryableColumn, values: Iterable[object]) -> ColumnElement[bool]:
    """Match any of values, which contain no spaces. One string is much faster to encode than an array."""
    return column == any_(cast(func.string_to_array(" ".join(map(str, values)), " "), ARRAY(column.type)))


def stream_rows(session: Session, query: Select[*tuple[Any, ...]]) -> Iterator[Row[*tuple[Any, ...]]]:
    """Fetch in batches, so that a large result is not in memory twice."""
    for rows in session.connection().execute(query.execution_options(yield_per=FETCH_ROW_COUNT)).partitions():
        yield from rows
