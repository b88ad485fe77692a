from collections.abc import Hashable
from dataclasses import dataclass, replace
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select

from tappet.imports.bulk_copy import generate_ids
from tappet.imports.bulk_writer import BulkWriter
from tappet.imports.cell_parsers import DEFAULT_TIMES
from tappet.imports.context import ImportContext
from tappet.imports.errors import InvalidRowError
from tappet.imports.importer import Importer
from tappet.imports.kinds.asset_index import AssetIndex
from tappet.imports.kinds.member_index import MemberIndex
from tappet.imports.kinds.schedule_fields import SCHEDULE_FIELDS, SCHEDULE_TEMPLATE
from tappet.imports.parsed_sheet import ParsedRow
from tappet.imports.parsing.intervals import parse_interval
from tappet.imports.parsing.text import build_lookup_key, quote_value
from tappet.imports.queries import stream_rows
from tappet.imports.report import ImportReport
from tappet.imports.value_formatting import format_count
from tappet.models.schedules import Schedule, ScheduleTarget
from tappet.schedules.recurrence import Recurrence

RECURRENCE_FIELD_NAMES = ("interval", "interval_unit", "last_done_at", "next_due_at")

# An asset id, a title's lookup key, an interval count and an interval unit.
ScheduleKey = tuple[UUID, str, int | None, str]


@dataclass(slots=True)
class PlannedSchedule:
    id: UUID
    row: ParsedRow
    asset_id: UUID
    assignee_ids: tuple[UUID, ...]
    recurrence: Recurrence


class ScheduleImporter(Importer):
    """Adds one from-completion schedule per row. The worker creates the work orders that are due."""

    fields = SCHEDULE_FIELDS
    template = SCHEDULE_TEMPLATE

    def __init__(self, context: ImportContext, report: ImportReport) -> None:
        super().__init__(context, report)
        self._assets = AssetIndex(context)
        self._members = MemberIndex(context)
        self._new_ids = generate_ids()
        self._recurrences: dict[Hashable, Recurrence] = {}
        self._existing_keys = read_schedule_keys(context)
        self._schedules: dict[ScheduleKey, PlannedSchedule] = {}

    def plan_rows(self, rows: list[ParsedRow]) -> None:
        self.report.plan_each_row(rows, self._plan_row)

    def stage_records(self, writer: BulkWriter) -> None:
        schedules, now = self._schedules.values(), self.context.now
        writer.insert_records(
            Schedule,
            map(self._build_columns, schedules),
            expected_parts=[],
            weekdays=[],
            lead_days=0,
            created_by=self.context.job.created_by,
            created_at=now,
        )
        writer.insert_child_rows(ScheduleTarget, map(self._build_target, schedules), usage_counted_from=now)

    def _plan_row(self, row: ParsedRow) -> None:
        asset_id = self._get_asset_id(row)
        recurrence = self._get_recurrence(row)
        # The preview shows the interval as it was understood.
        row.values["interval"] = format_count(recurrence.interval_count, recurrence.interval_unit)
        row.values.pop("interval_unit", None)
        key = (
            asset_id,
            build_lookup_key(row.values["title"]),
            recurrence.interval_count,
            recurrence.interval_unit,
        )
        if key in self._existing_keys:
            self.report.add_action(row, "skip", ["The asset already has this schedule"])
            return
        if key in self._schedules:
            raise InvalidRowError(
                "title", f"This schedule is already in row {self._schedules[key].row.number}."
            )

        assignee_ids, unknown_names = self._members.resolve_names(row.values.get("assignees"), row.site_id)
        if unknown_names:
            self.report.add_row_note("A name that is not in the site’s team is left out")
        if not row.values.keys() & {"last_done_at", "next_due_at"}:
            self.report.add_row_note("A schedule with no date is first due one interval from today")
        if recurrence.first_due_at < self.context.now:
            self.report.add_row_note("A schedule that is already overdue gets a work order straight away")
        self._schedules[key] = PlannedSchedule(next(self._new_ids), row, asset_id, assignee_ids, recurrence)
        self.report.add_action(row, "create")

    def _get_asset_id(self, row: ParsedRow) -> UUID:
        field_name = "asset_code" if "asset_code" in row.values else "asset"
        reference = row.values[field_name]
        asset = self._assets.find_by_reference(row.site_id, reference, field_name)
        if asset is None:
            message = f"{quote_value(reference)} is not an asset at this site. Import your assets first."
            raise InvalidRowError(field_name, message)
        return asset.id

    def _get_recurrence(self, row: ParsedRow) -> Recurrence:
        """Rows with the same interval and dates share one, since calendar arithmetic is slow."""
        key = (row.site_id, *map(row.values.get, RECURRENCE_FIELD_NAMES))
        if (recurrence := self._recurrences.get(key)) is None:
            recurrence = self._recurrences[key] = self._build_recurrence(row)
        return recurrence

    def _build_recurrence(self, row: ParsedRow) -> Recurrence:
        values, timezone = row.values, self.context.site_timezones[row.site_id]
        count, unit = parse_interval(
            values["interval"], values.get("interval_unit"), self.report.headers["interval"]
        )
        last_done_date = values.get("last_done_at", self.context.now).astimezone(timezone).date()
        if last_done_date > self.context.now.astimezone(timezone).date():
            raise InvalidRowError("last_done_at", "The last done date cannot be in the future.")
        last_due_at = datetime.combine(last_done_date, DEFAULT_TIMES["due_date"], timezone)
        recurrence = Recurrence("completion", last_due_at, count, unit, (), timezone)
        return replace(
            recurrence, first_due_at=values.get("next_due_at") or recurrence.add_interval(last_due_at)
        )

    def _build_columns(self, schedule: PlannedSchedule) -> dict[str, Any]:
        values, recurrence = schedule.row.values, schedule.recurrence
        return {
            "id": schedule.id,
            "site_id": schedule.row.site_id,
            "title": values["title"],
            "description": values.get("description", ""),
            "priority": values.get("priority", "medium"),
            "assignee_ids": schedule.assignee_ids,
            "estimated_minutes": values.get("estimated_minutes"),
            "checklist": [
                {"id": next(self._new_ids), "text": item.text, "mandatory": item.mandatory}
                for item in values.get("checklist", ())
            ],
            "basis": recurrence.basis,
            "interval_count": recurrence.interval_count,
            "interval_unit": recurrence.interval_unit,
            "first_due_at": recurrence.first_due_at,
        }

    def _build_target(self, schedule: PlannedSchedule) -> dict[str, Any]:
        due_at = schedule.recurrence.first_due_at
        return {
            "id": next(self._new_ids),
            "schedule_id": schedule.id,
            "asset_id": schedule.asset_id,
            "next_due_at": due_at,
            "next_release_at": schedule.recurrence.get_day_start(due_at, offset_days=0),
            "last_closed_at": schedule.row.values.get("last_done_at"),
        }


def read_schedule_keys(context: ImportContext) -> set[ScheduleKey]:
    query = (
        select(ScheduleTarget.asset_id, Schedule.title, Schedule.interval_count, Schedule.interval_unit)
        .join_from(Schedule, ScheduleTarget)
        .where(Schedule.org_id == context.job.org_id)
    )
    return {
        (asset_id, build_lookup_key(title), count, unit)
        for asset_id, title, count, unit in stream_rows(context.session, query)
    }
