from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import Connection

from tappet.core.actor import Actor
from tappet.core.schemas import Schema
from tappet.registry import COLLECTIONS
from tappet.sync.schemas import Deletion

COLLECTIONS_BY_TABLE_NAME = {collection.model.__tablename__: collection for collection in COLLECTIONS}


class RecordBatch:
    """The records and deletions of one response. Records stay as the JSON text that PostgreSQL built."""

    def __init__(self) -> None:
        self.records: dict[str, dict[UUID, str]] = {collection.name: {} for collection in COLLECTIONS}
        self.deletions: list[Deletion] = []

    def add_current_versions(
        self,
        connection: Connection,
        actor: Actor,
        ids_by_table_name: Mapping[str, Iterable[UUID]],
        *,
        sequence: int,
    ) -> None:
        """Add each record that actor can read at sequence, and a deletion for every other id."""
        for table_name, record_ids in ids_by_table_name.items():
            collection = COLLECTIONS_BY_TABLE_NAME[table_name]
            visible_records = collection.read_json_by_id(connection, actor, record_ids)
            self.records[collection.name].update(visible_records)
            self.deletions += [
                Deletion(collection=collection.name, id=record_id, change_sequence=sequence)
                for record_id in record_ids
                if record_id not in visible_records
            ]

    def serialise_response(self, summary: Schema) -> str:
        """Serialise summary with an added "records" member, without parsing the records."""
        collections = ",".join(
            f'"{name}":[{",".join(records.values())}]' for name, records in self.records.items()
        )
        summary_members = summary.model_dump_json()[1:-1]
        return f'{{{summary_members},"records":{{{collections}}}}}'
