"""Renders each kind of printout as a PDF file."""

from tappet.core.actor import Actor
from tappet.models.inspections import InspectionRun
from tappet.models.work_orders import WorkOrder
from tappet.pdf.fonts import register_fonts
from tappet.printouts.document import render_document
from tappet.printouts.inspection_records import build_records_printout
from tappet.printouts.inspection_run import build_run_printout
from tappet.printouts.schemas import InspectionRecordFilters
from tappet.printouts.source import PrintoutSource
from tappet.printouts.work_order import build_work_order_printout


def render_inspection_run(source: PrintoutSource, run: InspectionRun, *, title: str) -> bytes:
    register_fonts()
    flowables = build_run_printout(source, run)
    return render_document(flowables, title=title, organisation_name=source.organisation_name)


def render_inspection_records(
    source: PrintoutSource, actor: Actor, filters: InspectionRecordFilters, *, title: str
) -> bytes:
    register_fonts()
    flowables = build_records_printout(source, actor, filters)
    return render_document(flowables, title=title, organisation_name=source.organisation_name)


def render_work_order(source: PrintoutSource, work_order: WorkOrder, *, title: str) -> bytes:
    register_fonts()
    flowables = build_work_order_printout(source, work_order)
    return render_document(flowables, title=title, organisation_name=source.organisation_name)
