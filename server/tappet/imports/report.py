from collections import Counter
from collections.abc import Callable, Iterable, Mapping, Sequence
from hashlib import sha256
from typing import get_args

from tappet.imports.errors import InvalidRowError
from tappet.imports.fields import ImportField
from tappet.imports.parsed_sheet import ParsedRow, RowError
from tappet.imports.schemas import ImportRowSample, RowAction
from tappet.imports.value_formatting import format_count, format_value

MAX_SAMPLES_PER_ACTION = 20


class ImportReport:
    """Collects what an import does with each row."""

    def __init__(
        self,
        fields: Sequence[ImportField],
        column_mapping: Mapping[str, str],
        describe_values: Callable[[ParsedRow], list[str]],
    ) -> None:
        self.headers = {
            field.name: column_mapping[field.wire_name]
            for field in fields
            if field.wire_name in column_mapping
        }
        self.action_counts: dict[RowAction, int] = dict.fromkeys(get_args(RowAction), 0)
        self.samples: list[ImportRowSample] = []
        self.errors: list[RowError] = []
        self._labels = {field.name: field.label for field in fields}
        self._title_field_name = fields[0].name
        self._describe_values = describe_values
        self._notes: list[str] = []
        self._row_note_counts: Counter[str] = Counter()
        self._current_row_notes: list[str] = []
        self._digest = sha256()

    def plan_each_row(
        self, rows: Iterable[ParsedRow], plan_row: Callable[[ParsedRow], None]
    ) -> list[ParsedRow]:
        """Call plan_row for each row, record an InvalidRowError as its error, and return the other rows."""
        accepted_rows = []
        for row in rows:
            self._current_row_notes.clear()
            try:
                plan_row(row)
            except InvalidRowError as error:
                self.add_error(row.number, error.field_name, str(error))
            else:
                accepted_rows.append(row)
                for text in self._current_row_notes:
                    self._row_note_counts[text] += 1
        return accepted_rows

    def add_error(self, row_number: int, field_name: str | None, message: str) -> None:
        self.errors.append(RowError(row_number, self.headers.get(field_name or ""), message))

    def add_action(self, row: ParsedRow, action: RowAction, details: Iterable[str] = ()) -> None:
        self.action_counts[action] += 1
        self._digest.update(f"{row.number}{action}".encode())
        if self.action_counts[action] <= MAX_SAMPLES_PER_ACTION:
            title = format_value(row.values[self._title_field_name])
            details = list(details) or self._describe_values(row)
            self.samples.append(
                ImportRowSample(row_number=row.number, action=action, title=title, details=details)
            )

    def add_match(self, row: ParsedRow, differences: Mapping[str, tuple[object, object]]) -> None:
        """Record that row matches a record. differences has the old and new value by field name."""
        if not differences:
            self.add_action(row, "skip", ["Already in Tappet, with no changes"])
            return
        details = (
            f"{self._labels[name]}: {format_value(old_value)} → {format_value(new_value)}"
            for name, (old_value, new_value) in differences.items()
        )
        self._digest.update(",".join(differences).encode())
        self.add_action(row, "update", details)

    def add_note(self, text: str) -> None:
        self._digest.update(text.encode())
        self._notes.append(text)

    def add_row_note(self, text: str) -> None:
        """Note an assumption about the row that plan_each_row is planning."""
        self._current_row_notes.append(text)

    def list_notes(self) -> list[str]:
        row_notes = [
            f"{text} ({format_count(count, 'row')})." for text, count in self._row_note_counts.items()
        ]
        return [*self._notes, *row_notes]

    def compute_digest(self) -> str:
        return self._digest.hexdigest()
