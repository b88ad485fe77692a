from uuid import UUID

from reportlab.platypus import Flowable, Spacer

from tappet.inspections.records import InspectionItem, InspectionItemResult
from tappet.models.inspections import InspectionRun
from tappet.models.work_orders import WorkOrder
from tappet.printouts import styles
from tappet.printouts.flowables import Cell, build_fields, build_section, build_table, build_text, build_title
from tappet.printouts.formatting import format_enumeration, format_number, format_time
from tappet.printouts.photos import build_photo_section
from tappet.printouts.schemas import Outcome
from tappet.printouts.source import PrintoutSource

OUTCOME_LABELS: dict[Outcome, str] = {
    "pass": "Passed",
    "fail": "Failed",
    "missed": "Missed",
    "voided": "Voided",
}
OUTCOME_COLORS = {
    "pass": styles.SUCCESS_COLOR,
    "fail": styles.DANGER_COLOR,
    "missed": styles.WARNING_COLOR,
    "voided": styles.SECONDARY_COLOR,
}


def get_run_outcome(run: InspectionRun) -> Outcome:
    return "voided" if run.voided_at else run.result


def build_run_printout(source: PrintoutSource, run: InspectionRun) -> list[Flowable]:
    timezone = source.sites[run.site_id].timezone
    outcome = get_run_outcome(run)
    fields = {
        "Asset": run.asset_name and f"{run.asset_name} ({run.asset_code})",
        "Site": run.site_name,
        "Inspected by": run.by_user_name,
        "Done": format_time(run.at, timezone),
        "Received by the server": format_time(run.received_at, timezone),
        "Follow-up work order": describe_follow_up(source, run),
    }
    rows = []
    photos: list[tuple[UUID, str]] = []
    for number, (item_json, result_json) in enumerate(zip(run.items, run.results, strict=True), start=1):
        item = InspectionItem.model_validate(item_json)
        result = InspectionItemResult.model_validate(result_json)
        rows.append(build_item_row(number, item, result))
        photos += [(photo_id, f"Item {number}: {item.label}") for photo_id in result.photo_ids]
    return [
        build_title(run.template_name, OUTCOME_LABELS[outcome], OUTCOME_COLORS[outcome]),
        build_fields(fields),
        build_text(f"Record {run.id}, template version {run.template_version}", styles.CAPTION),
        *build_void_section(source, run, timezone),
        Spacer(0, 12),
        build_table({"No.": 0.07, "Item": 0.58, "Reading": 0.23, "Result": 0.12}, rows),
        *build_photo_section(source, photos),
    ]


def describe_follow_up(source: PrintoutSource, run: InspectionRun) -> str:
    if run.follow_up_work_order_id is None:
        return "None" if get_run_outcome(run) == "fail" else ""
    work_order = source.session.get_one(WorkOrder, run.follow_up_work_order_id)
    return f"#{work_order.number}, {format_enumeration(work_order.status).lower()}"


def build_void_section(source: PrintoutSource, run: InspectionRun, timezone: str) -> list[Flowable]:
    if run.voided_at is None:
        return []
    name, time = source.get_member_name(run.voided_by), format_time(run.voided_at, timezone)
    summary = f"{name} voided this record on {time}. Its result was: {OUTCOME_LABELS[run.result]}."
    return build_section("Voided", build_text(summary), build_text(f"Reason: {run.void_reason}"))


def build_item_row(number: int, item: InspectionItem, result: InspectionItemResult) -> list[Cell]:
    description = [build_text(item.label)]
    if isinstance(result.value, str):
        description.append(build_text(result.value, styles.STRONG))
    if result.comment:
        color = styles.DANGER_COLOR if result.is_failed else styles.SECONDARY_COLOR
        description.append(build_text(f"Comment: {result.comment}", color=color))
    reading = format_number(result.value, item.unit) if isinstance(result.value, float) else ""
    return [
        build_text(str(number)),
        description,
        [build_text(reading, styles.STRONG), build_text(format_limits(item), styles.CAPTION)],
        build_item_result(item, result),
    ]


def build_item_result(item: InspectionItem, result: InspectionItemResult) -> Flowable:
    if item.type in ("text", "photo"):
        return build_text("Recorded", color=styles.SECONDARY_COLOR)
    outcome = "fail" if result.is_failed else "pass"
    return build_text(format_enumeration(outcome), styles.STRONG, OUTCOME_COLORS[outcome])


def format_limits(item: InspectionItem) -> str:
    if item.max is None:
        return "" if item.min is None else f"Allowed: at least {format_number(item.min, item.unit)}"
    lower_bound = "at most" if item.min is None else f"{format_number(item.min)} to"
    return f"Allowed: {lower_bound} {format_number(item.max, item.unit)}"
