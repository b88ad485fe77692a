from sqlalchemy import desc, func, select
from sqlalchemy.orm import Session

from tappet.models.assets import Asset
from tappet.models.organisations import Member
from tappet.models.work_orders import WorkOrder
from tappet.reports.definitions import MEASURE_DEFINITIONS
from tappet.reports.measure import format_group_key
from tappet.reports.schemas import ReportRecord, ReportRecordsQuery, ReportRecordsResponse
from tappet.reports.scope import ReportScope

PAGE_SIZE = 50
# These order rows with equal times, so that no row is on two pages.
TIE_BREAKER_NAMES = ("work_order_id", "inspection_run_id", "asset_id", "member_id", "value")
COLUMN_NAMES = (*TIE_BREAKER_NAMES, "occurred_at", "site_id", "category", "own_title")


def list_report_records(
    session: Session, scope: ReportScope, query: ReportRecordsQuery
) -> ReportRecordsResponse:
    """List one page of the rows behind a figure, newest first."""
    measure = MEASURE_DEFINITIONS[query.measure](scope)
    if query.group_key:
        measure = measure.restrict_rows(format_group_key(measure.group_key) == query.group_key)
    page = (
        measure.select_rows(scope, *measure.label_columns(*COLUMN_NAMES))
        .order_by(desc("occurred_at"), *TIE_BREAKER_NAMES)
        .offset(query.offset)
        .limit(PAGE_SIZE)
        .subquery()
    )
    page_query = (
        select(
            page,
            func.coalesce(page.c.work_order_id, page.c.inspection_run_id).label("record_id"),
            WorkOrder.number,
            func.coalesce(WorkOrder.title, page.c.own_title).label("title"),
            Asset.name.label("asset_name"),
            Member.display_name.label("member_name"),
        )
        .outerjoin_from(page, WorkOrder, WorkOrder.id == page.c.work_order_id)
        .outerjoin(Asset, Asset.id == page.c.asset_id)
        .outerjoin(Member, Member.id == page.c.member_id)
        .order_by(page.c.occurred_at.desc(), *(page.c[name] for name in TIE_BREAKER_NAMES))
    )
    return ReportRecordsResponse(
        records=[ReportRecord.model_validate(row) for row in session.execute(page_query)],
        total_count=session.scalars(measure.select_rows(scope, func.count())).one(),
        page_size=PAGE_SIZE,
    )
