from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, any_, bindparam, cast, select
from sqlalchemy.dialects.postgresql import ARRAY

ID_ARRAY = ARRAY(Uuid())


def build_id_condition(column: SQLColumnExpression[Any], parameter_name: str) -> ColumnElement[bool]:
    """Match column against the list of ids in the bind parameter parameter_name.

    The subquery hides the list's length. PostgreSQL would otherwise plan the statement at each execution.
    """
    return column == any_(cast(select(bindparam(parameter_name, type_=ID_ARRAY)).scalar_subquery(), ID_ARRAY))
