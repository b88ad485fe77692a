from tappet.evidence.formatting import format_date
from tappet.evidence.schemas import Source
from tappet.models.inspections import InspectionRun
from tappet.models.inventory import Part
from tappet.models.schedules import Schedule
from tappet.models.work_orders import WorkOrder


def build_work_order_source(work_order: WorkOrder, timezone: str, *, asset_name: str | None = None) -> Source:
    details = [asset_name] if asset_name else []
    if work_order.completed_at:
        details.append(f"Done {format_date(work_order.completed_at, timezone)}")
    elif work_order.due_at:
        details.append(f"Due {format_date(work_order.due_at, timezone)}")
    return Source(
        type="work_order",
        id=work_order.id,
        title=f"#{work_order.number} {work_order.title}",
        subtitle=" · ".join(details),
    )


def build_inspection_source(run: InspectionRun, timezone: str) -> Source:
    outcome = "Failed" if run.result == "fail" else "Passed"
    subtitle = f"{run.asset_name or run.site_name} · {outcome} {format_date(run.at, timezone)}"
    return Source(type="inspection_run", id=run.id, title=run.template_name, subtitle=subtitle)


def build_part_source(part: Part) -> Source:
    return Source(type="part", id=part.id, title=part.name, subtitle=part.sku)


def build_schedule_source(schedule: Schedule) -> Source:
    return Source(type="schedule", id=schedule.id, title=schedule.title, subtitle="Schedule")
