import re
from typing import NamedTuple

from tappet.exports.checklist_notation import DONE_PREFIX, MANDATORY_SUFFIX, PENDING_PREFIX
from tappet.imports.errors import InvalidCellError
from tappet.imports.parsing.text import parse_long_text
from tappet.imports.reading.sheet import Cell
from tappet.work_orders.payloads import MAX_CHECKLIST_ITEM_COUNT

LIST_MARKER = re.compile(rf"^({re.escape(DONE_PREFIX)}|{re.escape(PENDING_PREFIX)}|[-*•] |\d+[.)] )")


class ParsedChecklistItem(NamedTuple):
    text: str
    mandatory: bool
    done: bool


def parse_checklist(cell: Cell) -> list[ParsedChecklistItem]:
    """Parse one item per line. A single line without a tick box is split at semicolons and bars."""
    text = parse_long_text(cell)
    has_item_per_line = "\n" in text or text.startswith((DONE_PREFIX, PENDING_PREFIX))
    lines = [line.strip() for line in re.split("\n" if has_item_per_line else "[;|]", text)]
    items = [
        ParsedChecklistItem(
            text=LIST_MARKER.sub("", line.removesuffix(MANDATORY_SUFFIX)),
            mandatory=line.endswith(MANDATORY_SUFFIX),
            done=line.startswith(DONE_PREFIX),
        )
        for line in lines
        if line
    ]
    if len(items) > MAX_CHECKLIST_ITEM_COUNT:
        raise InvalidCellError(f"A checklist can have at most {MAX_CHECKLIST_ITEM_COUNT} steps.")
    return items
