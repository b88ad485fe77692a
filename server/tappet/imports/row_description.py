from collections.abc import Sequence
from datetime import datetime

from tappet.imports.context import ImportContext
from tappet.imports.fields import ImportField
from tappet.imports.kinds.common_fields import SITE_FIELD
from tappet.imports.parsed_sheet import ParsedRow
from tappet.imports.value_formatting import format_value


class RowDescriber:
    """Lists the values of a row for the preview's samples."""

    def __init__(self, context: ImportContext, fields: Sequence[ImportField]) -> None:
        self._fields = fields
        self._site_timezones = context.site_timezones
        self._option_labels = {
            (field.name, choice.value): choice.label for field in fields for choice in field.choices
        } | {(SITE_FIELD.name, str(site_id)): name for site_id, name in context.site_names.items()}

    def describe_values(self, row: ParsedRow) -> list[str]:
        """Describe the value of each field except the first, which is the record's name."""
        return [
            f"{field.label}: {self._format_cell(field, row)}"
            for field in self._fields[1:]
            if field.name in row.values
        ]

    def _format_cell(self, field: ImportField, row: ParsedRow) -> str:
        value = row.values[field.name]
        if field.type == "choice" and isinstance(value, str):
            return self._option_labels[field.name, value]
        if isinstance(value, datetime):
            value = value.astimezone(self._site_timezones[row.site_id])
        return f"{value} min" if field.type == "duration" else format_value(value)
