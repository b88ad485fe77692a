"""Matches the distinct texts of a choice column to options."""

from collections import Counter

from tappet.imports.columns import MappedColumn
from tappet.imports.context import ImportContext
from tappet.imports.fields import Choice, split_aliases
from tappet.imports.kinds.common_fields import SITE_FIELD
from tappet.imports.parsing.text import clean_line, is_blank, normalise_label
from tappet.imports.schemas import ImportOption, ImportValue, ImportValueGroup


def build_value_group(context: ImportContext, column: MappedColumn) -> ImportValueGroup:
    """List the column's texts: unrecognised ones first, then by frequency."""
    field = column.field
    row_counts: Counter[str] = Counter()
    for cell, row_count in Counter(column.cells.iterate_row_values()).items():
        if not is_blank(cell):
            row_counts[clean_line(cell)] += row_count
    choices = list_site_choices(context) if field is SITE_FIELD else field.choices
    values_by_key = {
        key: choice.value
        for choice in reversed(choices)
        for key in (normalise_label(choice.label), *split_aliases(choice.aliases))
    }
    if field is SITE_FIELD and is_single_unknown_site(context, list(row_counts)):
        values_by_key = {normalise_label(text): str(context.job.site_id) for text in row_counts}

    valid_options = {choice.value for choice in choices}
    overrides = context.options.value_mapping.get(field.wire_name, {})
    values = [
        ImportValue(text=text, row_count=row_count, option=values_by_key.get(normalise_label(text)))
        for text, row_count in row_counts.most_common()
    ]
    values.sort(key=lambda value: value.option is not None)
    for value in values:
        if value.text in overrides:
            value.option = overrides[value.text] if overrides[value.text] in valid_options else None
    return ImportValueGroup(
        field=field.wire_name,
        label=field.label,
        options=[ImportOption(value=choice.value, label=choice.label) for choice in choices],
        values=values,
    )


def list_site_choices(context: ImportContext) -> list[Choice]:
    """List the job's site first, so that it wins over another site with the same name."""
    site_ids = sorted(context.site_timezones, key=lambda site_id: site_id != context.job.site_id)
    return [Choice(str(site_id), context.site_names[site_id]) for site_id in site_ids]


def is_single_unknown_site(context: ImportContext, texts: list[str]) -> bool:
    """Tell whether the whole file names one site, under a name that the organisation does not use."""
    site_keys = {normalise_label(name) for name in context.site_names.values()}
    return len(texts) == 1 and normalise_label(texts[0]) not in site_keys
