from tappet.models.base import Base


class DatabaseSnapshot:
    """A copy of every table, held in temporary tables of connection."""

    def __init__(self, connection):
        self._connection = connection
        self._deletions = []
        self._insertions = []
        for name, table in Base.metadata.tables.items():
            columns = ", ".join(f'"{column.name}"' for column in table.columns if column.computed is None)
            connection.execute(f"CREATE TEMPORARY TABLE copy_of_{name} AS SELECT {columns} FROM {name}")
            self._deletions.append(f"DELETE FROM {name}")
            self._insertions.append(
                f"INSERT INTO {name} ({columns}) OVERRIDING SYSTEM VALUE TABLE copy_of_{name}"
            )

    def restore_tables(self):
        self._execute_as_one_statement(self._deletions)
        self._execute_as_one_statement(self._insertions)

    def _execute_as_one_statement(self, statements):
        """Foreign keys are checked at the end of a statement, so the order of the tables is irrelevant."""
        steps = ", ".join(f"step_{index} AS ({statement})" for index, statement in enumerate(statements))
        self._connection.execute(f"WITH {steps} SELECT", prepare=True)
