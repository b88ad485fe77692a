import gc
from uuid import UUID

from sqlalchemy import (
    CompoundSelect,
    Connection,
    Engine,
    Select,
    bindparam,
    literal_column,
    select,
    text,
    union_all,
)

from tappet.change_tracking.scope import ACTOR_ORG_ID, build_site_scope, get_scope_parameters
from tappet.core.actor import Actor
from tappet.core.named_queries import cache_query_by_name
from tappet.models.sync import Tombstone
from tappet.registry import COLLECTIONS
from tappet.sync.backfill import has_all_active_records, is_known_position, read_backfill_page, start_backfill
from tappet.sync.cursor import Cursor, compute_epoch, decode_cursor, encode_cursor
from tappet.sync.record_batch import RecordBatch
from tappet.sync.schemas import PullSummary

PAGE_SIZE = 1000

# pg_restore recreates the table under a new OID or in another cluster, and point-in-time recovery
# starts a new timeline, so either kind of restore changes database_identity.
SNAPSHOT_QUERY = text("""
    SELECT last_change_sequence,
           concat_ws(':', system_identifier, timeline_id, organisations.tableoid) AS database_identity
    FROM organisations, pg_control_system(), pg_control_checkpoint()
    WHERE id = :org_id
""")

RESET_SUMMARY = PullSummary(
    deletions=[], cursor="", has_more=True, has_all_active_records=False, reset_required=True
)


def build_live_changes_query() -> CompoundSelect[str, UUID, int]:
    """Build one query for the table name, id and sequence of the next page of visible changes."""
    live_sequence = bindparam("live_sequence", type_=Tombstone.change_sequence.type)
    page_size = bindparam("page_size", type_=Tombstone.change_sequence.type)
    tombstone_query = (
        select(Tombstone.table_name, Tombstone.record_id, Tombstone.change_sequence)
        .where(Tombstone.org_id == ACTOR_ORG_ID, Tombstone.change_sequence > live_sequence)
        .where(Tombstone.site_id.is_(None) | build_site_scope(Tombstone.site_id))
        .order_by(Tombstone.change_sequence)
        .limit(page_size)
    )
    record_queries: list[Select[str, UUID, int]] = [
        select(
            literal_column(f"'{collection.model.__tablename__}'"),
            collection.model.id,
            collection.model.change_sequence,
        )
        .where(collection.visibility_condition, collection.model.change_sequence > live_sequence)
        .order_by(collection.model.change_sequence)
        .limit(page_size)
        for collection in COLLECTIONS
    ]
    return union_all(tombstone_query, *record_queries).order_by("change_sequence").limit(page_size)


LIVE_CHANGES_QUERY = cache_query_by_name(build_live_changes_query(), "live changes")


def pull_changes(engine: Engine, actor: Actor, encoded_cursor: str | None) -> str:
    """Read one page from one snapshot, as PullResponse JSON. Live changes precede the backfill."""
    batch = RecordBatch()
    with (
        engine.connect().execution_options(isolation_level="REPEATABLE READ") as connection,
        connection.begin(),
    ):
        sequence, database_identity = connection.execute(SNAPSHOT_QUERY, {"org_id": actor.org_id}).one()
        epoch = compute_epoch(actor, database_identity)
        if encoded_cursor:
            cursor = decode_cursor(encoded_cursor)
        else:
            cursor = Cursor(epoch=epoch, live_sequence=sequence, backfill=start_backfill(sequence))
        if cursor.epoch != epoch or cursor.live_sequence > sequence or not is_known_position(cursor.backfill):
            return batch.serialise_response(RESET_SUMMARY)

        row_limit = PAGE_SIZE
        if cursor.live_sequence < sequence:
            row_limit -= read_live_changes(connection, actor, batch, cursor, sequence=sequence)
        if cursor.backfill is not None and row_limit > 0:
            cursor.backfill = read_backfill_page(
                connection, actor, batch, cursor.backfill, row_limit=row_limit
            )

    summary = PullSummary(
        deletions=batch.deletions,
        cursor=encode_cursor(cursor),
        has_more=cursor.backfill is not None or cursor.live_sequence < sequence,
        has_all_active_records=has_all_active_records(cursor.backfill),
        reset_required=False,
    )
    if summary.has_more:
        # psycopg's result, of megabytes for a full page, is in a reference cycle that is collected late.
        gc.collect(generation=1)
    return batch.serialise_response(summary)


def read_live_changes(
    connection: Connection, actor: Actor, batch: RecordBatch, cursor: Cursor, *, sequence: int
) -> int:
    """Add the changes after cursor.live_sequence to batch, advance cursor, and return their count."""
    parameters = {
        **get_scope_parameters(actor),
        "live_sequence": cursor.live_sequence,
        "page_size": PAGE_SIZE,
    }
    rows = connection.execute(LIVE_CHANGES_QUERY, parameters).all()
    ids_by_table_name: dict[str, set[UUID]] = {}
    for table_name, record_id, _ in rows:
        ids_by_table_name.setdefault(table_name, set()).add(record_id)
    batch.add_current_versions(connection, actor, ids_by_table_name, sequence=sequence)
    cursor.live_sequence = rows[-1].change_sequence if len(rows) == PAGE_SIZE else sequence
    return len(rows)
