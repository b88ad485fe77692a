from datetime import date

from tappet.exports.table import ExportTable
from tappet.imports.fields import ORIGINAL_ROW_HEADER, Choice, ImportField
from tappet.imports.kinds.common_fields import (
    ASSET_ALIASES,
    ASSET_CODE_FIELD,
    ASSIGNEES_FIELD,
    BOOLEAN_CHOICES,
    CHECKLIST_FIELD,
    ESTIMATE_FIELD,
    PRIORITY_FIELD,
    SITE_FIELD,
)

STATUS_CHOICES = (
    Choice(
        "open",
        "Open",
        "new, to do, not started, assigned, scheduled, planned, requested, outstanding, overdue",
    ),
    Choice("in_progress", "In progress", "started, ongoing, WIP"),
    Choice("on_hold", "On hold", "hold, paused, waiting, waiting for parts, blocked"),
    Choice("done", "Done", "complete, completed, closed, finished, resolved"),
    Choice("cancelled", "Cancelled", "canceled, skipped, rejected, void"),
)
DEFAULT_TYPE = "corrective"
TYPE_CHOICES = (
    Choice(
        "corrective",
        "Corrective",
        "reactive, breakdown, repair, unplanned, unplanned WO, emergency, CM, PM01",
    ),
    Choice(
        "preventive", "Preventive", "preventative, planned, planned WO, scheduled, routine, PM, PPM, PM02"
    ),
    Choice("other", "Other", "project, improvement"),
)

WORK_ORDER_FIELDS = (
    ImportField(
        "title",
        "Title",
        "text",
        "work order title, task name, summary, subject, short text, original short text, task, job, name, "
        "problem, fault, issue, fault description, problem description, work description, task description, "
        "description",
        is_required=True,
    ),
    ImportField(
        "external_id",
        "Number or ID",
        "code",
        "number, ID, task ID, work order number, work order ID, work order no, WO number, WO no, WO ID, WO",
    ),
    SITE_FIELD,
    ImportField("asset", "Asset", "code", ASSET_ALIASES),
    ASSET_CODE_FIELD,
    ImportField("asset_external_id", "Asset ID in your old system", "code", "asset ID, equipment ID"),
    ImportField(
        "status", "Status", "choice", "work order status, task status, state", choices=STATUS_CHOICES
    ),
    PRIORITY_FIELD,
    ImportField(
        "type",
        "Type",
        "choice",
        "work type, work order type, task type, order type, maintenance type, PM type",
        choices=TYPE_CHOICES,
    ),
    ImportField("description", "Description", "text", "details, long text, instructions"),
    ImportField("primary_user", "Primary user", "line"),
    ASSIGNEES_FIELD,
    ImportField(
        "created_at",
        "Created on",
        "date",
        "created, created date, date created, reported on, date reported, date raised",
    ),
    ImportField("due_at", "Due date", "due_date", "due, due on, date due, deadline, target date"),
    ImportField(
        "started_at", "Started on", "date", "started, start date, basic start date, bsc start date, date"
    ),
    ImportField(
        "completed_at",
        "Completed on",
        "date",
        "completed, completed date, completion date, date completed, closed on, "
        "closed date, date closed, date done, date fixed",
    ),
    ImportField("completed_by", "Completed by", "line", "done by, closed by"),
    ImportField(
        "completion_notes",
        "Completion notes",
        "text",
        "feedback, resolution, work done, action taken, notes, comments",
    ),
    ImportField("is_failure", "Failure", "choice", "breakdown", choices=BOOLEAN_CHOICES),
    ImportField("downtime_minutes", "Downtime", "duration"),
    ESTIMATE_FIELD,
    ImportField("cost", "Cost", "signed_number", "imported cost, total cost, actual cost"),
    CHECKLIST_FIELD,
    ImportField("original_row", ORIGINAL_ROW_HEADER, "line"),
)

WORK_ORDER_TEMPLATE = ExportTable(
    title="Work orders",
    headers=[
        "Title",
        "Asset",
        "Status",
        "Priority",
        "Type",
        "Due date",
        "Completed on",
        "Completion notes",
        "Downtime (minutes)",
    ],
    rows=[
        [
            "Example repair",
            "Example pump",
            "Done",
            "High",
            "Corrective",
            "",
            date(2025, 3, 14),
            "New seal",
            90,
        ],
        ["Example service", "Example pump", "Open", "Low", "Preventive", date(2030, 6, 30), "", "", ""],
    ],
)
