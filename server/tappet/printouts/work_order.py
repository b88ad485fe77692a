"""The printout of a work order. It has no costs, so every role gets the same document."""

from datetime import timedelta

from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Spacer
from sqlalchemy import select

from tappet.models.assets import Asset
from tappet.models.inspections import InspectionRun
from tappet.models.inventory import Part, PartUsage
from tappet.models.work_orders import WorkOrder
from tappet.printouts import styles
from tappet.printouts.flowables import build_fields, build_section, build_table, build_text, build_title
from tappet.printouts.formatting import format_enumeration, format_minutes, format_number, format_time
from tappet.printouts.photos import build_photo_section
from tappet.printouts.signature import build_signature_drawing
from tappet.printouts.source import PrintoutSource


def build_work_order_printout(source: PrintoutSource, work_order: WorkOrder) -> list[Flowable]:
    timezone = source.sites[work_order.site_id].timezone
    status_color = styles.SUCCESS_COLOR if work_order.status == "done" else styles.SECONDARY_COLOR
    photos = [
        (photo.id, f"{source.get_member_name(photo.created_by)}\n{format_time(photo.created_at, timezone)}")
        for photo in work_order.attachments
        if photo.kind == "photo"
    ]
    return [
        build_title(work_order.title, format_enumeration(work_order.status), status_color),
        build_fields(get_field_texts(source, work_order, timezone)),
        *build_text_section("Description", work_order.description),
        *build_checklist_section(work_order),
        *build_parts_section(source, work_order),
        *build_photo_section(source, photos),
        *build_text_section("Work done", work_order.completion_notes),
        *build_signature_section(source, work_order, timezone),
    ]


def get_field_texts(source: PrintoutSource, work_order: WorkOrder, timezone: str) -> dict[str, str | None]:
    session = source.session
    asset = session.get(Asset, work_order.asset_id) if work_order.asset_id else None
    run = session.get(InspectionRun, work_order.inspection_run_id) if work_order.inspection_run_id else None
    durations = [entry.ended_at - entry.started_at for entry in work_order.time_entries if entry.ended_at]
    labour_minutes = round(sum(durations, timedelta()) / timedelta(minutes=1))
    times = {
        "Created": work_order.created_at,
        "Due": work_order.due_at,
        "Started": work_order.started_at,
        "Completed": work_order.completed_at,
    }
    return {
        "Number": f"#{work_order.number}",
        "Asset": f"{asset.name} ({asset.code})" if asset else None,
        "Site": source.sites[work_order.site_id].name,
        "Type": format_enumeration(work_order.type),
        "Priority": format_enumeration(work_order.priority),
        "Assigned to": ", ".join(map(source.get_member_name, work_order.assignee_ids)),
        **{label: format_time(time, timezone) for label, time in times.items() if time},
        "Time worked": format_minutes(labour_minutes) if labour_minutes else None,
        "Downtime": format_minutes(work_order.downtime_minutes) if work_order.downtime_minutes else None,
        "Follow-up of": f"{run.template_name}, {format_time(run.at, timezone)}" if run else None,
    }


def build_text_section(heading: str, text: str | None) -> list[Flowable]:
    return build_section(heading, build_text(text)) if text else []


def build_checklist_section(work_order: WorkOrder) -> list[Flowable]:
    rows = [
        [
            build_text(item.text),
            build_text("Yes" if item.mandatory else "No"),
            build_text("☑ Done", color=styles.SUCCESS_COLOR) if item.done else build_text("☐ Not done"),
        ]
        for item in work_order.checklist
    ]
    columns = {"Step": 0.71, "Required": 0.13, "Status": 0.16}
    return build_section("Checklist", build_table(columns, rows)) if rows else []


def build_parts_section(source: PrintoutSource, work_order: WorkOrder) -> list[Flowable]:
    query = (
        select(Part.name, Part.sku, Part.unit, PartUsage.qty)
        .join_from(PartUsage, Part)
        .where(PartUsage.work_order_id == work_order.id, PartUsage.qty > 0)
        .order_by(PartUsage.created_at)
    )
    rows = [
        [build_text(name), build_text(sku), build_text(format_number(qty, unit))]
        for name, sku, unit, qty in source.session.execute(query)
    ]
    columns = {"Part": 0.56, "SKU": 0.28, "Quantity": 0.16}
    return build_section("Parts used", build_table(columns, rows)) if rows else []


def build_signature_section(source: PrintoutSource, work_order: WorkOrder, timezone: str) -> list[Flowable]:
    if work_order.signature is None or work_order.completed_at is None:
        return []
    svg_path = work_order.signature.get("svgPath")
    account_name = source.get_member_name(work_order.completed_by)
    return build_section(
        "Signature",
        *([build_signature_drawing(svg_path), Spacer(0, 4)] if svg_path else []),
        build_text(work_order.signature["signerName"], styles.STRONG),
        build_text(
            f"Signed on {format_time(work_order.completed_at, timezone)}, in the account of {account_name}",
            styles.CAPTION,
        ),
        min_height=48 * mm,
    )
