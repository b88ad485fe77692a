from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tappet.models.assets import Asset
from tappet.models.organisations import Member
from tappet.reports.measures import MEASURES, format_group_key
from tappet.reports.schemas import ReportRecord, ReportRecordsQuery, ReportRecordsResponse
from tappet.reports.scope import ReportScope

PAGE_SIZE = 50


def list_report_records(
    session: Session, scope: ReportScope, query: ReportRecordsQuery
) -> ReportRecordsResponse:
    """List one page of the rows behind a figure, newest first."""
    rows = MEASURES[query.measure](scope).subquery()
    conditions = [format_group_key(rows.c.group_key) == query.group_key] if query.group_key else []
    page_query = (
        select(rows, Asset.name.label("asset_name"), Member.display_name.label("member_name"))
        .outerjoin_from(rows, Asset, Asset.id == rows.c.asset_id)
        .outerjoin(Member, Member.id == rows.c.member_id)
        .where(*conditions)
        .order_by(
            rows.c.occurred_at.desc(), rows.c.record_id, rows.c.asset_id, rows.c.member_id, rows.c.value
        )
        .offset(query.offset)
        .limit(PAGE_SIZE)
    )
    return ReportRecordsResponse(
        records=[ReportRecord.model_validate(row) for row in session.execute(page_query)],
        total_count=session.scalars(select(func.count()).select_from(rows).where(*conditions)).one(),
        page_size=PAGE_SIZE,
    )
