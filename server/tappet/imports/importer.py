from abc import ABC, abstractmethod
from collections.abc import Iterable, Mapping, Sequence
from typing import Any, ClassVar

from tappet.change_tracking.change_set import ChangeSet
from tappet.exports.table import ExportTable
from tappet.imports.bulk_writer import BulkWriter
from tappet.imports.context import ImportContext
from tappet.imports.fields import ImportField
from tappet.imports.parsing.text import clean_line
from tappet.imports.report import ImportReport
from tappet.imports.row_parser import ParsedRow
from tappet.imports.schemas import ImportOptions, ImportQuestion


class Importer(ABC):
    """The rules of one import kind. A preview calls plan_rows; a commit goes on to the two write steps."""

    # The first field is required and names the record.
    fields: ClassVar[Sequence[ImportField]]
    template: ClassVar[ExportTable]

    def __init__(self, context: ImportContext, report: ImportReport) -> None:
        self.context = context
        self.report = report

    @staticmethod
    def list_questions(_mapped_field_names: set[str], _options: ImportOptions, /) -> list[ImportQuestion]:
        return []

    @abstractmethod
    def plan_rows(self, rows: list[ParsedRow]) -> None:
        """Report an action or an error for every row, without writing."""

    @abstractmethod
    def insert_records(self, writer: BulkWriter) -> None:
        """Insert the new records. The organisation is not locked yet."""

    def update_records(self, writer: BulkWriter, changes: ChangeSet) -> None:  # noqa: B027
        """Change existing records, under the organisation lock."""


def find_differences(
    record: object, values: Mapping[str, Any], names: Iterable[str]
) -> dict[str, tuple[Any, Any]]:
    """Find the old and new value of each of names that values changes by more than white space."""

    def normalise_value(value: object) -> object:
        return clean_line(value) if isinstance(value, str) else value

    pairs = {name: (getattr(record, name), values[name]) for name in names if name in values}
    return {
        name: (old_value, new_value)
        for name, (old_value, new_value) in pairs.items()
        if old_value != new_value and normalise_value(old_value) != normalise_value(new_value)
    }
