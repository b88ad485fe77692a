from datetime import date

from tappet.exports.table import ExportTable
from tappet.imports.fields import ImportField
from tappet.imports.kinds.common_fields import (
    ASSET_ALIASES,
    ASSET_CODE_ALIASES,
    ASSET_CODE_FIELD,
    ASSIGNEES_FIELD,
    CHECKLIST_FIELD,
    ESTIMATE_FIELD,
    PRIORITY_FIELD,
    SITE_FIELD,
)

INTERVAL_ALIASES = ", ".join(
    f"{name} {unit}"
    for name in ("interval", "frequency", "every", "repeat every", "repeats", "recurrence")
    for unit in ("", "days", "weeks", "months", "years")
)

SCHEDULE_FIELDS = (
    ImportField(
        "title",
        "Title",
        "line",
        "task name, PM name, schedule name, task, job, name, task description, description",
        is_required=True,
    ),
    ImportField(
        "asset", "Asset", "code", f"{ASSET_ALIASES}, {ASSET_CODE_ALIASES}, asset ID", is_required=True
    ),
    ImportField("interval", "Interval", "line", INTERVAL_ALIASES, is_required=True),
    ImportField("interval_unit", "Interval unit", "line", "frequency unit, unit, period"),
    ASSET_CODE_FIELD,
    SITE_FIELD,
    ImportField(
        "last_done_at", "Last done", "date", "last completed, last done date, last service, last performed"
    ),
    ImportField("next_due_at", "Next due", "due_date", "next due date, due date, next service"),
    CHECKLIST_FIELD,
    ImportField("description", "Description", "text", "details, instructions, notes"),
    PRIORITY_FIELD,
    ASSIGNEES_FIELD,
    ESTIMATE_FIELD,
)

SCHEDULE_TEMPLATE = ExportTable(
    title="Schedules",
    headers=["Title", "Asset", "Interval", "Last done", "Checklist", "Priority"],
    rows=[
        ["Example greasing", "Example pump", "2 weeks", date(2026, 12, 14), "Lock out; Grease", "Medium"],
        ["Example overhaul", "Example pump", "Yearly", date(2026, 6, 30), "", "High"],
    ],
)
