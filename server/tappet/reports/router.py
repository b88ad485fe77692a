from typing import Annotated

from fastapi import APIRouter, Query

from tappet.authentication.dependencies import CurrentManager
from tappet.core.dependencies import DatabaseSession
from tappet.reports import records, summary
from tappet.reports.schemas import ReportQuery, ReportRecordsQuery, ReportRecordsResponse, ReportResponse
from tappet.reports.scope import resolve_scope

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("")
def get_report(
    query: Annotated[ReportQuery, Query()], actor: CurrentManager, session: DatabaseSession
) -> ReportResponse:
    return summary.build_report(session, resolve_scope(session, actor, query))


@router.get("/records")
def list_report_records(
    query: Annotated[ReportRecordsQuery, Query()], actor: CurrentManager, session: DatabaseSession
) -> ReportRecordsResponse:
    return records.list_report_records(session, resolve_scope(session, actor, query), query)
