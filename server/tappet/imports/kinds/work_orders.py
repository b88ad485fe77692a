from dataclasses import dataclass
from typing import Any
from uuid import UUID

from tappet.change_tracking.change_set import ChangeSet
from tappet.imports.bulk_copy import generate_ids
from tappet.imports.bulk_writer import BulkWriter
from tappet.imports.context import ImportContext
from tappet.imports.importer import Importer
from tappet.imports.kinds.asset_index import insert_assets
from tappet.imports.kinds.member_index import MemberIndex
from tappet.imports.kinds.work_order_assets import WorkOrderAssets
from tappet.imports.kinds.work_order_fields import DEFAULT_TYPE, WORK_ORDER_FIELDS, WORK_ORDER_TEMPLATE
from tappet.imports.kinds.work_order_health import HealthUpdates
from tappet.imports.kinds.work_order_keys import WorkOrderKeys
from tappet.imports.kinds.work_order_values import complete_values
from tappet.imports.parsed_sheet import ParsedRow
from tappet.imports.report import ImportReport
from tappet.imports.schemas import ImportOption, ImportOptions, ImportQuestion
from tappet.imports.value_formatting import format_count, format_value
from tappet.models.work_orders import ActivityEntry, ChecklistItem, WorkOrder

ASSIGNEE_FIELD_NAMES = ("primary_user", "assignees")
COLUMN_DEFAULTS: dict[str, Any] = {
    **dict.fromkeys(("title", "status", "created_at", "due_at", "started_at", "completed_at")),
    **dict.fromkeys(("completion_notes", "downtime_minutes", "estimated_minutes")),
    "description": "",
    "type": DEFAULT_TYPE,
    "priority": "medium",
    "is_failure": False,
}


@dataclass(slots=True)
class PlannedWorkOrder:
    id: UUID
    row: ParsedRow
    import_key: str
    asset_id: UUID | None
    assignee_ids: tuple[UUID, ...]
    completed_by: UUID | None
    unknown_names: tuple[str, ...]


class WorkOrderImporter(Importer):
    """Only adds work orders. It publishes no event, so history raises no alert and moves no stock."""

    fields = WORK_ORDER_FIELDS
    template = WORK_ORDER_TEMPLATE

    def __init__(self, context: ImportContext, report: ImportReport) -> None:
        super().__init__(context, report)
        self._assets = WorkOrderAssets(context)
        self._members = MemberIndex(context)
        self._health = HealthUpdates(context)
        self._new_ids = generate_ids()
        self._work_orders: list[PlannedWorkOrder] = []

    @staticmethod
    def list_questions(mapped_field_names: set[str], options: ImportOptions, /) -> list[ImportQuestion]:
        has_status_evidence = mapped_field_names & {"status", "completed_at", "due_at"}
        may_be_history = mapped_field_names & {
            "created_at",
            "started_at",
            "completion_notes",
            "downtime_minutes",
            "cost",
        }
        if options.default_status is None and (has_status_evidence or not may_be_history):
            return []
        question = ImportQuestion(
            name="defaultStatus",
            message="This file gives no status. Is this finished work, or work still to do?",
            options=[
                ImportOption(value="done", label="Finished work"),
                ImportOption(value="open", label="Still to do"),
            ],
            answer=options.default_status,
        )
        return [question]

    def plan_rows(self, rows: list[ParsedRow]) -> None:
        keys = WorkOrderKeys(self.context, rows)
        self.report.plan_each_row(rows, lambda row: self._plan_row(row, keys))
        if new_assets := self._assets.new_assets:
            names = format_value(", ".join(asset.name for asset in new_assets))
            self.report.add_note(f"This also adds {format_count(len(new_assets), 'asset')}: {names}")

    def stage_records(self, writer: BulkWriter) -> None:
        numbers = writer.reserve_work_order_numbers(len(self._work_orders))
        checklist_items = (
            {"work_order_id": work_order.id, "id": next(self._new_ids), "order": index, **item._asdict()}
            for work_order in self._work_orders
            for index, item in enumerate(work_order.row.values.get("checklist", ()))
        )
        insert_assets(writer, self._assets.new_assets, self.context.now)
        writer.insert_records(WorkOrder, map(self._build_columns, self._work_orders, numbers))
        activity_entries = map(self._build_activity_entry, self._work_orders)
        writer.insert_child_rows(
            ActivityEntry, activity_entries, id=self.context.job.id, sequence=0, kind="created"
        )
        writer.insert_child_rows(ChecklistItem, checklist_items)
        self._health.stage_values(writer)

    def update_records(self, writer: BulkWriter, changes: ChangeSet) -> None:
        self._health.apply_values(writer, changes)

    def _plan_row(self, row: ParsedRow, keys: WorkOrderKeys) -> None:
        if number := keys.find_existing_number(row):
            self.report.add_action(row, "skip", [f"Already in Tappet as #{number}"])
            return
        complete_values(row.values, self.context, self.report)
        asset = self._assets.resolve_asset(row)
        if asset and "completed_at" in row.values:
            self._health.add_completion(asset, row.values["completed_at"])
        assignee_text = "\n".join([row.values[name] for name in ASSIGNEE_FIELD_NAMES if name in row.values])
        assignee_ids, unknown_assignees = self._members.resolve_names(assignee_text, row.site_id)
        completer_ids, unknown_completers = self._members.resolve_names(
            row.values.get("completed_by"), row.site_id
        )
        if unknown_assignees or unknown_completers:
            self.report.add_row_note("A name that is not in the site’s team is kept in the activity log only")
        self._work_orders.append(
            PlannedWorkOrder(
                id=next(self._new_ids),
                row=row,
                import_key=keys.keys_by_row_number[row.number],
                asset_id=asset.id if asset else None,
                assignee_ids=assignee_ids,
                completed_by=completer_ids[0] if completer_ids and row.values["status"] == "done" else None,
                unknown_names=unknown_assignees + unknown_completers,
            )
        )
        self.report.add_action(row, "create")

    def _build_columns(self, work_order: PlannedWorkOrder, number: int) -> dict[str, Any]:
        values = work_order.row.values
        return {
            **{name: values.get(name, default) for name, default in COLUMN_DEFAULTS.items()},
            "id": work_order.id,
            "number": number,
            "site_id": work_order.row.site_id,
            "asset_id": work_order.asset_id,
            "assignee_ids": work_order.assignee_ids,
            "completed_by": work_order.completed_by,
            "updated_at": values.get("completed_at", values["created_at"]),
            "import_key": work_order.import_key,
            "imported_cost": values.get("cost"),
        }

    def _build_activity_entry(self, work_order: PlannedWorkOrder) -> dict[str, Any]:
        row = work_order.row
        sentences = [f"Imported from {self.context.job.file_name}, row {row.number}"]
        if "external_id" in row.values:
            sentences.append(f"Its earlier number was {row.values['external_id']}")
        if work_order.unknown_names:
            sentences.append(f"People named: {', '.join(dict.fromkeys(work_order.unknown_names))}")
        return {
            "work_order_id": work_order.id,
            "occurred_at": row.values["created_at"],
            "details": {"text": ". ".join(sentences)},
        }
