from collections.abc import Collection, Iterable

from tappet.core.errors import InvalidInputError
from tappet.imports.kinds.registry import IMPORTERS
from tappet.imports.parsing.text import clean_line
from tappet.imports.schemas import ImportOptions, ImportPreview
from tappet.models.imports import ImportJob


def merge_options(job: ImportJob, patch: ImportOptions) -> ImportOptions:
    """Apply patch to the job's options. Choosing another sheet discards the earlier corrections."""
    preview = ImportPreview.model_validate(job.preview)
    options = ImportOptions.model_validate(job.options)
    headers = {name: clean_line(header or "") or None for name, header in patch.column_mapping.items()}
    chosen_headers = {header for header in headers.values() if header}

    field_names = [field.wire_name for field in IMPORTERS[job.kind].fields]
    require_known_values("columnMapping", headers, field_names)
    require_known_values("valueMapping", patch.value_mapping, field_names)
    if patch.sheet_name and patch.sheet_name != (options.sheet_name or preview.sheet_name):
        require_known_values("sheetName", [patch.sheet_name], preview.sheet_names)
        options = ImportOptions()
    elif preview.columns:
        require_known_values("columnMapping", chosen_headers, [column.header for column in preview.columns])

    merged = options.model_copy(update=patch.get_provided_fields())
    merged.sheet_name = patch.sheet_name or options.sheet_name
    # A header fills one field, so choosing it for another unmaps the first.
    merged.column_mapping = {
        name: None if header in chosen_headers else header for name, header in options.column_mapping.items()
    } | headers
    merged.value_mapping = options.value_mapping | {
        name: options.value_mapping.get(name, {}) | mapping for name, mapping in patch.value_mapping.items()
    }
    return merged


def require_known_values(option_name: str, values: Iterable[str], known_values: Collection[str]) -> None:
    for value in values:
        if value not in known_values:
            message = f"{option_name} has {value!r}; expected one of {list(known_values)}"
            raise InvalidInputError(message, fields={option_name: message})
