"""Pages through existing records for a new device: active records first, then history, newest first."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, Select, bindparam

from tappet.change_tracking.collection import Collection
from tappet.change_tracking.record_json import select_record_json
from tappet.change_tracking.scope import get_scope_parameters
from tappet.core.actor import Actor
from tappet.registry import COLLECTIONS
from tappet.sync.cursor import BackfillPosition
from tappet.sync.record_batch import RecordBatch


@dataclass(frozen=True)
class BackfillStep:
    name: str
    collection_name: str
    is_history: bool
    query: Select[UUID, int, str]


def build_step(collection: Collection[Any], *, is_history: bool) -> BackfillStep:
    sequence = collection.model.change_sequence
    query = (
        collection.value_query.where(sequence <= bindparam("max_sequence"))
        .order_by(sequence.desc())
        .limit(bindparam("row_limit"))
    )
    if collection.history_condition is not None:
        query = query.where(collection.history_condition if is_history else ~collection.history_condition)
    name = f"{collection.name}:{'history' if is_history else 'active'}"
    return BackfillStep(
        name=name, collection_name=collection.name, is_history=is_history, query=select_record_json(query)
    )


STEPS = [
    *(build_step(collection, is_history=False) for collection in COLLECTIONS),
    *(
        build_step(collection, is_history=True)
        for collection in COLLECTIONS
        if collection.history_condition is not None
    ),
]
STEP_INDEXES = {step.name: index for index, step in enumerate(STEPS)}


def start_backfill(sequence: int) -> BackfillPosition:
    return BackfillPosition(start_sequence=sequence, step_name=STEPS[0].name, max_sequence=sequence)


def is_known_position(position: BackfillPosition | None) -> bool:
    return position is None or position.step_name in STEP_INDEXES


def has_all_active_records(position: BackfillPosition | None) -> bool:
    return position is None or STEPS[STEP_INDEXES[position.step_name]].is_history


def read_backfill_page(
    connection: Connection, actor: Actor, batch: RecordBatch, position: BackfillPosition, *, row_limit: int
) -> BackfillPosition | None:
    """Add up to row_limit records to batch. Returns the next position, or None at the end.

    A record that changes meanwhile gets a sequence above start_sequence and arrives as a live change.
    """
    max_sequence = position.max_sequence
    for step in STEPS[STEP_INDEXES[position.step_name] :]:
        parameters = {**get_scope_parameters(actor), "max_sequence": max_sequence, "row_limit": row_limit}
        rows = connection.execute(step.query, parameters).all()
        batch.records[step.collection_name].update(
            {record_id: record_json for record_id, _, record_json in rows}
        )
        row_limit -= len(rows)
        if row_limit == 0:
            return BackfillPosition(
                start_sequence=position.start_sequence,
                step_name=step.name,
                max_sequence=min(row.change_sequence for row in rows) - 1,
            )
        max_sequence = position.start_sequence
    return None
