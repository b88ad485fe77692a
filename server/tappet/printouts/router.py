"""Each route imports the rendering module on first use, because ReportLab adds 10 MB to a process."""

from threading import BoundedSemaphore
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from tappet.authentication.dependencies import CurrentActor
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.dependencies import CurrentRuntime, DatabaseSession
from tappet.core.errors import ServiceUnavailableError
from tappet.models.inspections import InspectionRun
from tappet.models.work_orders import WorkOrder
from tappet.printouts.schemas import InspectionRecordFilters
from tappet.printouts.source import PrintoutSource

# A date range can take many seconds of CPU time, during which it holds a thread and a connection.
MAX_CONCURRENT_RANGE_COUNT = 2
range_semaphore = BoundedSemaphore(MAX_CONCURRENT_RANGE_COUNT)


class PdfResponse(Response):
    media_type = "application/pdf"


router = APIRouter(tags=["printouts"], default_response_class=PdfResponse)


def create_source(runtime: CurrentRuntime, session: DatabaseSession, actor: CurrentActor) -> PrintoutSource:
    return PrintoutSource(runtime, session, actor.org_id)


CurrentSource = Annotated[PrintoutSource, Depends(create_source)]


@router.get("/inspection-runs/{run_id}/pdf")
def print_inspection_run(run_id: UUID, actor: CurrentActor, source: CurrentSource) -> PdfResponse:
    from tappet.printouts.rendering import render_inspection_run

    run = get_scoped_record(source.session, actor, InspectionRun, run_id)
    title = "Inspection record"
    return build_response(render_inspection_run(source, run, title=title), title)


@router.post("/inspection-records/pdf")
def print_inspection_records(
    filters: InspectionRecordFilters, actor: CurrentActor, source: CurrentSource
) -> PdfResponse:
    from tappet.printouts.rendering import render_inspection_records

    if not range_semaphore.acquire(blocking=False):
        raise ServiceUnavailableError(f"{MAX_CONCURRENT_RANGE_COUNT} date ranges are already being printed")
    try:
        title = "Inspection records"
        return build_response(render_inspection_records(source, actor, filters, title=title), title)
    finally:
        range_semaphore.release()


@router.get("/work-orders/{work_order_id}/pdf")
def print_work_order(work_order_id: UUID, actor: CurrentActor, source: CurrentSource) -> PdfResponse:
    from tappet.printouts.rendering import render_work_order

    work_order = get_scoped_record(source.session, actor, WorkOrder, work_order_id)
    title = f"Work order {work_order.number}"
    return build_response(render_work_order(source, work_order, title=title), title)


def build_response(content: bytes, title: str) -> PdfResponse:
    """title becomes the file name, so it must not contain users' text."""
    headers = {"Content-Disposition": f'attachment; filename="{title}.pdf"', "Cache-Control": "no-store"}
    return PdfResponse(content, headers=headers)
