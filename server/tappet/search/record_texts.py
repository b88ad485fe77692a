"""Reads the searchable text of the records that changed within a range of change sequence numbers."""

from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from tappet.models.assets import Asset
from tappet.models.base import SyncedRecord
from tappet.models.inspections import InspectionRun
from tappet.models.inventory import Part
from tappet.models.sync import Tombstone
from tappet.models.work_orders import ActivityEntry, WorkOrder
from tappet.search.entries import EntryText
from tappet.search.passages import build_passage_entries

SEARCHABLE_MODELS = (WorkOrder, Asset, InspectionRun, Part)

# The entries of each changed record, by record id. A record that is not searchable has none.
EntriesByRecord = dict[UUID, list[EntryText]]


@dataclass(frozen=True)
class ChangeRange:
    org_id: UUID
    first_sequence: int
    last_sequence: int

    def build_filter(self, model: type[SyncedRecord] | type[Tombstone]) -> ColumnElement[bool]:
        return and_(
            model.org_id == self.org_id,
            model.change_sequence.between(self.first_sequence, self.last_sequence),
        )


def find_first_sequence(session: Session, changes: ChangeRange) -> int | None:
    """Find the lowest sequence number in changes that a searchable record or a tombstone has."""
    models: list[type[SyncedRecord] | type[Tombstone]] = [*SEARCHABLE_MODELS, Tombstone]
    minimums = [
        select(func.min(model.change_sequence)).where(changes.build_filter(model)).scalar_subquery()
        for model in models
    ]
    sequence: int | None = session.scalar(select(func.least(*minimums)))
    return sequence


def read_deletions(session: Session, changes: ChangeRange) -> EntriesByRecord:
    table_names = [model.__tablename__ for model in SEARCHABLE_MODELS]
    statement = select(Tombstone.record_id).where(
        changes.build_filter(Tombstone), Tombstone.table_name.in_(table_names)
    )
    return {record_id: [] for record_id in session.scalars(statement)}


def read_work_orders(session: Session, changes: ChangeRange) -> EntriesByRecord:
    comments = select(func.string_agg(ActivityEntry.details["text"].astext, "\n")).where(
        ActivityEntry.work_order_id == WorkOrder.id, ActivityEntry.kind == "commented"
    )
    body = func.concat_ws("\n", WorkOrder.description, WorkOrder.completion_notes, comments.scalar_subquery())
    rows = session.execute(
        select(
            WorkOrder.id,
            WorkOrder.site_id,
            WorkOrder.asset_id,
            WorkOrder.status,
            WorkOrder.title,
            WorkOrder.completed_at,
            body.label("body"),
        ).where(changes.build_filter(WorkOrder))
    )
    entries: EntriesByRecord = {}
    for row in rows:
        entry = EntryText(
            "work_order", row.id, row.site_id, row.asset_id, row.title, row.body, occurred_at=row.completed_at
        )
        entries[row.id] = [entry] if row.status == "done" else []
    return entries


def read_assets(session: Session, changes: ChangeRange) -> EntriesByRecord:
    rows = session.execute(
        select(Asset.id, Asset.site_id, Asset.instructions, Asset.safety).where(changes.build_filter(Asset))
    )
    return {
        row.id: [
            *build_passage_entries(EntryText("instructions", row.id, row.site_id, row.id), row.instructions),
            *build_passage_entries(EntryText("safety", row.id, row.site_id, row.id), row.safety),
        ]
        for row in rows
    }


def read_parts(session: Session, changes: ChangeRange) -> EntriesByRecord:
    return {
        part.id: [] if part.is_archived else [EntryText("part", part.id, None, None, part.name, part.sku)]
        for part in session.scalars(select(Part).where(changes.build_filter(Part)))
    }


def list_findings(run: InspectionRun) -> Iterator[EntryText]:
    for item, result in zip(run.items, run.results, strict=True):
        remark = result.get("comment") or (result.get("value") if item["type"] == "text" else None)
        if remark and run.voided_at is None:
            yield EntryText(
                "inspection_run",
                run.id,
                run.site_id,
                run.asset_id,
                title=str(remark),
                # The label of a passed item, such as "No leaks", does not report a fault.
                body=item["label"] if result["isFailed"] else "",
                excerpt=f"{item['label']}: {remark}",
                occurred_at=run.at,
            )


def read_inspection_runs(session: Session, changes: ChangeRange) -> EntriesByRecord:
    runs = session.scalars(select(InspectionRun).where(changes.build_filter(InspectionRun)))
    return {run.id: list(list_findings(run)) for run in runs}
