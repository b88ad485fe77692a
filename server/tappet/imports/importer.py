from abc import ABC, abstractmethod
from collections.abc import Iterable, Mapping, Sequence
from typing import Any, ClassVar

from tappet.change_tracking.change_set import ChangeSet
from tappet.exports.table import ExportTable
from tappet.imports.bulk_writer import BulkWriter
from tappet.imports.context import ImportContext
from tappet.imports.fields import ImportField
from tappet.imports.parsed_sheet import ParsedRow
from tappet.imports.parsing.text import clean_line
from tappet.imports.report import ImportReport
from tappet.imports.schemas import ImportOptions, ImportQuestion

# The old and the new value, by field name.
Differences = dict[str, tuple[Any, Any]]


class Importer(ABC):
    """The rules of one import kind. A preview calls plan_rows; a commit goes on to the two write steps."""

    # The first field is required and names the record.
    fields: ClassVar[Sequence[ImportField]]
    template: ClassVar[ExportTable]
    # The number of synced records that a typical row writes, for the progress bar.
    records_per_row: ClassVar[int] = 1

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
    def stage_records(self, writer: BulkWriter) -> None:
        """Insert the new records and stage the updates. The organisation is not locked yet."""

    def update_records(self, writer: BulkWriter, changes: ChangeSet) -> None:  # noqa: B027
        """Apply the staged updates, under the organisation lock."""


def find_differences(record: object, values: Mapping[str, Any], names: Iterable[str]) -> Differences:
    """Find each of names that values changes by more than white space."""
    return {
        name: (old_value, values[name])
        for name in names
        if name in values
        and (old_value := getattr(record, name)) != values[name]
        and not (isinstance(old_value, str) and clean_line(old_value) == clean_line(values[name]))
    }
