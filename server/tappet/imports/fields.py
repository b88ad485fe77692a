from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Literal

from pydantic.alias_generators import to_camel

from tappet.imports.parsing.text import normalise_label

FieldType = Literal[
    "line", "text", "code", "quantity", "signed_number", "duration", "date", "due_date", "checklist", "choice"
]

# The first column of a file of rejected rows.
ORIGINAL_ROW_HEADER = "Original row"
DURATION_HEADER_SUFFIXES = ("minutes", "mins", "min", "hours", "hrs", "h", "inminutes", "inhours", "")


def split_aliases(aliases: str) -> list[str]:
    return [key for alias in aliases.split(",") if (key := normalise_label(alias))]


@dataclass(frozen=True)
class Choice:
    value: str
    label: str
    # Comma-separated.
    aliases: str = ""


@dataclass(frozen=True, eq=False)
class ImportField:
    name: str
    label: str
    type: FieldType
    # Comma-separated headers. The label ranks first, then each alias in this order.
    aliases: str = ""
    is_required: bool = False
    choices: Sequence[Choice] = ()

    @cached_property
    def wire_name(self) -> str:
        return to_camel(self.name)

    @cached_property
    def header_keys(self) -> list[str]:
        keys = [normalise_label(self.label), *split_aliases(self.aliases), normalise_label(self.name)]
        suffixes = DURATION_HEADER_SUFFIXES if self.type == "duration" else ("",)
        return [key + suffix for key in keys for suffix in suffixes]
