"""Keeps the search index current by following change_sequence, so that a write does no indexing work."""

import time
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, delete, exists, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tappet.core.runtime import Runtime
from tappet.models.assets import Asset, AssetDocument
from tappet.models.organisations import Organisation
from tappet.models.search import IndexedDocument, SearchEntry, SearchIndexState, SearchWord
from tappet.search.entries import replace_entries
from tappet.search.record_texts import (
    ChangeRange,
    find_first_sequence,
    read_assets,
    read_deletions,
    read_inspection_runs,
    read_parts,
    read_work_orders,
)
from tappet.search.vocabulary import VOCABULARY_VERSION

# Bounds the memory of a batch, which Python does not return to the system afterwards.
SEQUENCES_PER_BATCH = 500
JOB_TIMEOUT_SECONDS = 30


def select_outdated_organisations() -> Select[UUID, int]:
    return (
        select(Organisation.id, Organisation.last_change_sequence)
        .outerjoin(SearchIndexState, SearchIndexState.org_id == Organisation.id)
        .where(
            or_(
                SearchIndexState.vocabulary_version.is_distinct_from(VOCABULARY_VERSION),
                SearchIndexState.indexed_sequence < Organisation.last_change_sequence,
            )
        )
    )


def lock_index(session: Session, org_id: UUID) -> SearchIndexState:
    """Lock the organisation's index until the transaction ends. An index of another vocabulary is emptied."""
    session.execute(
        insert(SearchIndexState)
        .values(org_id=org_id, vocabulary_version=VOCABULARY_VERSION)
        .on_conflict_do_nothing()
    )
    state = session.get_one(SearchIndexState, org_id, with_for_update=True)
    if state.vocabulary_version != VOCABULARY_VERSION:
        document_ids = select(AssetDocument.id).join(Asset).where(Asset.org_id == org_id)
        session.execute(delete(IndexedDocument).where(IndexedDocument.document_id.in_(document_ids)))
        session.execute(delete(SearchEntry).where(SearchEntry.org_id == org_id))
        session.execute(delete(SearchWord).where(SearchWord.org_id == org_id))
        state.vocabulary_version = VOCABULARY_VERSION
        state.indexed_sequence = state.entry_count = 0
    return state


def reconcile_documents(session: Session, org_id: UUID, asset_ids: Collection[UUID]) -> list[UUID]:
    """Move the document entries of asset_ids to their asset's site. Returns the deleted documents' ids."""
    conditions = (
        SearchEntry.org_id == org_id,
        SearchEntry.type == "document",
        SearchEntry.asset_id.in_(asset_ids),
    )
    session.connection().execute(
        update(SearchEntry)
        .where(*conditions, SearchEntry.asset_id == Asset.id, SearchEntry.site_id != Asset.site_id)
        .values(site_id=Asset.site_id)
    )
    is_deleted = ~exists().where(AssetDocument.id == SearchEntry.record_id)
    return list(session.scalars(select(SearchEntry.record_id).where(*conditions, is_deleted).distinct()))


def index_next_batch(session: Session, org_id: UUID) -> bool:
    """Index the next range of changes, and return whether more remain."""
    outdated = session.execute(select_outdated_organisations().where(Organisation.id == org_id)).first()
    if outdated is None:
        return False
    latest_sequence: int = outdated.last_change_sequence
    state = lock_index(session, org_id)
    if state.indexed_sequence >= latest_sequence:
        return False
    # An import leaves a long run of unused sequence numbers, which this skips.
    pending_changes = ChangeRange(org_id, state.indexed_sequence + 1, latest_sequence)
    first_sequence = find_first_sequence(session, pending_changes) or latest_sequence
    last_sequence = min(latest_sequence, first_sequence + SEQUENCES_PER_BATCH - 1)
    changes = ChangeRange(org_id, first_sequence, last_sequence)

    # A moved record has a tombstone and a later change, which replaces it here.
    entries_by_record = read_deletions(session, changes) | read_assets(session, changes)
    deleted_document_ids = reconcile_documents(session, org_id, list(entries_by_record))
    for read_records in (read_work_orders, read_inspection_runs, read_parts):
        entries_by_record |= read_records(session, changes)
    replace_entries(
        session,
        state,
        record_ids=[*entries_by_record, *deleted_document_ids],
        entries=[entry for entries in entries_by_record.values() for entry in entries],
    )
    state.indexed_sequence = last_sequence
    return last_sequence < latest_sequence


def update_index(runtime: Runtime, org_id: UUID, *, timeout_seconds: float) -> bool:
    """Index the organisation's changes, and return whether that finished within timeout_seconds."""
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        with runtime.session_factory.begin() as session:
            if not index_next_batch(session, org_id):
                return True
    return False


def update_all_indexes(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as session:
        org_ids = session.scalars(select_outdated_organisations()).all()
    for org_id in org_ids:
        update_index(runtime, org_id, timeout_seconds=JOB_TIMEOUT_SECONDS)
