from collections.abc import Callable
from typing import Any

from sqlalchemy import Select
from sqlalchemy.orm import Session

from tappet.change_tracking.scope import get_scope_parameters
from tappet.core.actor import Actor
from tappet.exports.assets import select_assets
from tappet.exports.inspections import select_inspection_runs
from tappet.exports.inventory import select_parts, select_stock_movements
from tappet.exports.schemas import ExportFilters, ExportKind
from tappet.exports.table import ExportTable
from tappet.exports.work_orders import select_work_orders

FETCH_ROW_COUNT = 2000

QUERY_BUILDERS: dict[ExportKind, Callable[[ExportFilters], Select[*tuple[Any, ...]]]] = {
    "work_orders": select_work_orders,
    "assets": select_assets,
    "parts": select_parts,
    "stock_movements": select_stock_movements,
    "inspection_runs": select_inspection_runs,
}


def read_export_table(
    session: Session, actor: Actor, kind: ExportKind, filters: ExportFilters
) -> ExportTable:
    """Open a server-side cursor on the rows of kind. Consume them before session's transaction ends."""
    query = QUERY_BUILDERS[kind](filters).execution_options(yield_per=FETCH_ROW_COUNT)
    rows = session.connection().execute(query, get_scope_parameters(actor))
    return ExportTable(title=kind.replace("_", " ").capitalize(), headers=list(rows.keys()), rows=rows)
