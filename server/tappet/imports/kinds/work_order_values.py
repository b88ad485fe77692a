"""Derives the values that a work order row leaves out. Each assumption is noted in the preview."""

from datetime import datetime, timedelta
from typing import Any

from tappet.core.schemas import MAX_NAME_LENGTH, MAX_TEXT_LENGTH
from tappet.imports.context import ImportContext
from tappet.imports.errors import InvalidRowError
from tappet.imports.report import ImportReport

PAST_DATE_FIELD_NAMES = ("created_at", "started_at", "completed_at")
# A date without a time reads as noon, which can be later today.
FUTURE_TOLERANCE = timedelta(hours=12)

Values = dict[str, Any]


def complete_values(values: Values, context: ImportContext, report: ImportReport) -> None:
    derive_title(values, report)
    derive_status(values, context, report)
    derive_dates(values, context.now, report)
    derive_failure(values, report)


def derive_title(values: Values, report: ImportReport) -> None:
    full_title = values["title"]
    title = " ".join(full_title.split())
    if len(title) > MAX_NAME_LENGTH:
        title = f"{title[: MAX_NAME_LENGTH - 1]}…"
        values["description"] = f"{full_title}\n\n{values.get('description', '')}".strip()
        if len(values["description"]) > MAX_TEXT_LENGTH:
            raise InvalidRowError("title", f"Shorten the title to {MAX_NAME_LENGTH} characters.")
        report.add_row_note(f"A title over {MAX_NAME_LENGTH} characters is kept in full in the description")
    values["title"] = title


def derive_status(values: Values, context: ImportContext, report: ImportReport) -> None:
    if "status" in values:
        return
    if "completed_at" in values:
        values["status"] = "done"
        report.add_row_note("Work with a completion date and no status becomes Done")
    else:
        values["status"] = context.options.default_status or "open"
        report.add_row_note(f"Work with no status becomes {values['status'].capitalize()}")


def derive_dates(values: Values, now: datetime, report: ImportReport) -> None:
    date_names = [name for name in PAST_DATE_FIELD_NAMES if name in values]
    if values["status"] == "done":
        source_name = date_names[-1] if date_names else None
        if source_name and values[source_name] > now + FUTURE_TOLERANCE:
            raise InvalidRowError(source_name, "Finished work cannot have a date in the future.")
        if source_name is None and values.get("due_at", now) < now:
            source_name = "due_at"
        if source_name != "completed_at":
            origin = f"from “{report.headers[source_name]}”" if source_name else "today"
            report.add_row_note(f"Finished work with no completion date is dated {origin}")
        values["completed_at"] = min(values[source_name], now) if source_name else now

    values["created_at"] = min(values.get("completed_at", now), now, *map(values.get, date_names))
    if values["status"] != "done":
        values.pop("completed_at", None)
    if values["status"] == "open":
        values.pop("started_at", None)
    if "started_at" in values:
        values["started_at"] = min(values["started_at"], values.get("completed_at", now))


def derive_failure(values: Values, report: ImportReport) -> None:
    if "is_failure" in values or values["status"] != "done":
        return
    work_type = values.get("type")
    if work_type == "corrective" or (work_type is None and values.get("downtime_minutes")):
        values["is_failure"] = True
        report.add_row_note("Finished corrective work counts as a failure in asset health")
