from collections.abc import Sequence
from threading import BoundedSemaphore
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response
from reportlab.platypus import Flowable

from tappet.authentication.dependencies import CurrentActor
from tappet.change_tracking.scope import get_scoped_record
from tappet.core.dependencies import CurrentRuntime, DatabaseSession
from tappet.core.errors import ServiceUnavailableError
from tappet.models.inspections import InspectionRun
from tappet.models.work_orders import WorkOrder
from tappet.pdf.fonts import register_fonts
from tappet.printouts.document import render_document
from tappet.printouts.inspection_records import build_records_printout
from tappet.printouts.inspection_run import build_run_printout
from tappet.printouts.schemas import InspectionRecordFilters
from tappet.printouts.source import PrintoutSource
from tappet.printouts.work_order import build_work_order_printout

# A date range can take many seconds of CPU time, during which it holds a thread and a connection.
MAX_CONCURRENT_RANGE_COUNT = 2
range_semaphore = BoundedSemaphore(MAX_CONCURRENT_RANGE_COUNT)


class PdfResponse(Response):
    media_type = "application/pdf"


router = APIRouter(tags=["printouts"], default_response_class=PdfResponse)


def create_source(runtime: CurrentRuntime, session: DatabaseSession, actor: CurrentActor) -> PrintoutSource:
    register_fonts()
    return PrintoutSource(runtime, session, actor.org_id)


CurrentSource = Annotated[PrintoutSource, Depends(create_source)]


@router.get("/inspection-runs/{run_id}/pdf")
def print_inspection_run(run_id: UUID, actor: CurrentActor, source: CurrentSource) -> PdfResponse:
    run = get_scoped_record(source.session, actor, InspectionRun, run_id)
    return build_response(source, build_run_printout(source, run), title="Inspection record")


@router.post("/inspection-records/pdf")
def print_inspection_records(
    filters: InspectionRecordFilters, actor: CurrentActor, source: CurrentSource
) -> PdfResponse:
    if not range_semaphore.acquire(blocking=False):
        raise ServiceUnavailableError(f"{MAX_CONCURRENT_RANGE_COUNT} date ranges are already being printed")
    try:
        return build_response(
            source, build_records_printout(source, actor, filters), title="Inspection records"
        )
    finally:
        range_semaphore.release()


@router.get("/work-orders/{work_order_id}/pdf")
def print_work_order(work_order_id: UUID, actor: CurrentActor, source: CurrentSource) -> PdfResponse:
    work_order = get_scoped_record(source.session, actor, WorkOrder, work_order_id)
    return build_response(
        source, build_work_order_printout(source, work_order), title=f"Work order {work_order.number}"
    )


def build_response(source: PrintoutSource, flowables: Sequence[Flowable], *, title: str) -> PdfResponse:
    """title becomes the file name, so it must not contain users' text."""
    content = render_document(flowables, title=title, organisation_name=source.organisation_name)
    headers = {"Content-Disposition": f'attachment; filename="{title}.pdf"', "Cache-Control": "no-store"}
    return PdfResponse(content, headers=headers)
