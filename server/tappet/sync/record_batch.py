from collections.abc import Mapping, Set
from functools import lru_cache
from uuid import UUID

from sqlalchemy import Connection, StatementLambdaElement, literal_column, union_all

from tappet.change_tracking.record_json import select_record_json
from tappet.change_tracking.scope import get_scope_parameters
from tappet.core.actor import Actor
from tappet.core.id_conditions import build_id_condition
from tappet.core.named_queries import cache_query_by_name
from tappet.core.schemas import Schema
from tappet.registry import COLLECTIONS
from tappet.sync.schemas import Deletion

COLLECTIONS_BY_TABLE_NAME = {collection.model.__tablename__: collection for collection in COLLECTIONS}


@lru_cache(maxsize=64)
def build_records_query(table_names: frozenset[str]) -> StatementLambdaElement:
    """Build one query for the records of several tables. A parameter named after each table holds its ids."""
    query = union_all(
        *(
            select_record_json(
                collection.value_query.where(build_id_condition(collection.model.id, table_name))
            ).add_columns(literal_column(f"'{table_name}'"))
            for table_name, collection in COLLECTIONS_BY_TABLE_NAME.items()
            if table_name in table_names
        )
    )
    return cache_query_by_name(query, f"records of {sorted(table_names)}")


class RecordBatch:
    """The records and deletions of one response. Records stay as the JSON text that PostgreSQL built."""

    def __init__(self) -> None:
        self.records: dict[str, dict[UUID, str]] = {collection.name: {} for collection in COLLECTIONS}
        self.deletions: list[Deletion] = []

    def add_current_versions(
        self,
        connection: Connection,
        actor: Actor,
        ids_by_table_name: Mapping[str, Set[UUID]],
        *,
        sequence: int,
    ) -> None:
        """Add each record that actor can read, and a deletion at sequence for every other id."""
        if not ids_by_table_name:
            return
        id_parameters = {table_name: list(record_ids) for table_name, record_ids in ids_by_table_name.items()}
        rows = connection.execute(
            build_records_query(frozenset(ids_by_table_name)),
            {**get_scope_parameters(actor), **id_parameters},
        ).all()
        for record_id, _, record_json, table_name in rows:
            self.records[COLLECTIONS_BY_TABLE_NAME[table_name].name][record_id] = record_json
        for table_name, record_ids in ids_by_table_name.items():
            name = COLLECTIONS_BY_TABLE_NAME[table_name].name
            self.deletions += [
                Deletion(collection=name, id=record_id, change_sequence=sequence)
                for record_id in record_ids - self.records[name].keys()
            ]

    def serialise_response(self, summary: Schema) -> str:
        """Serialise summary with an added "records" member, without parsing the records."""
        # A full page has megabytes, so its parts are joined once and not at each level of nesting.
        parts = [summary.model_dump_json().removesuffix("}"), ',"records":{']
        for index, (name, records) in enumerate(self.records.items()):
            parts += ["," if index else "", f'"{name}":[', ",".join(records.values()), "]"]
        return "".join([*parts, "}}"])
