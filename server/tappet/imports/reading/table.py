"""Finds the header and the data rows of a sheet."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from tappet.core.schemas import MAX_NAME_LENGTH
from tappet.imports.errors import UnreadableFileError
from tappet.imports.parsing.text import clean_line
from tappet.imports.reading.sheet import (
    COLUMN_LETTERS,
    HEADER_SEARCH_ROW_COUNT,
    Cell,
    HeaderScorer,
    Sheet,
    SheetRow,
)

WORD_CHARACTER = re.compile(r"[^\W_]")
TOTAL_LABEL = re.compile(r"(grand |sub-?)?totals?:?|sum:?", re.IGNORECASE)


@dataclass(frozen=True)
class Table:
    # Unique and non-empty.
    headers: list[str]
    rows: list[SheetRow]
    # The rows whose cells are not one record under headers, each with the cause.
    malformed_rows: list[tuple[SheetRow, str]]


def extract_table(sheet: Sheet, score_header: HeaderScorer) -> Table:
    rows = [row for row in sheet.rows if any(map(WORD_CHARACTER.search, map(str, row.cells)))]
    if not rows:
        raise UnreadableFileError("This sheet is empty.")
    header_index = find_header_index(rows[:HEADER_SEARCH_ROW_COUNT], score_header)
    header_row, data_rows = rows[header_index], rows[header_index + 1 :]
    if not data_rows:
        raise UnreadableFileError("There are no rows under the column names.")

    # A workbook's cells cannot shift, so a value without a header is only an unnamed column.
    column_count = max(len(row.cells) for row in rows) if sheet.name else len(header_row.cells)
    errors = find_structure_errors(header_row, data_rows, column_count)
    return Table(
        headers=build_headers(header_row.cells, column_count),
        rows=[row for row in data_rows if row.number not in errors],
        malformed_rows=[(row, errors[row.number]) for row in data_rows if row.number in errors],
    )


def find_header_index(rows: Sequence[SheetRow], score_header: HeaderScorer) -> int:
    """Find the first row with the most known headers, among the rows that are too wide to be a title."""
    widths = [sum(cell != "" for cell in row.cells) for row in rows]
    scores = [score_header(row.cells) for row in rows]
    median_width = sorted(widths)[len(widths) // 2]
    candidate_indexes = [
        index for index, width in enumerate(widths) if width + scores[index] * 2 > median_width / 2
    ]
    return max(candidate_indexes, key=lambda index: scores[index])


def build_headers(cells: Sequence[Cell], column_count: int) -> list[str]:
    headers: list[str] = []
    for index, letter in enumerate(COLUMN_LETTERS[:column_count]):
        text = clean_line(cells[index])[:MAX_NAME_LENGTH] if index < len(cells) else ""
        header = text or f"Column {letter}"
        headers.append(f"{header} (column {letter})" if header in headers else header)
    return headers


def find_structure_errors(header_row: SheetRow, rows: list[SheetRow], column_count: int) -> dict[int, str]:
    [(common_width, _)] = Counter(len(row.cells) for row in rows).most_common(1)
    errors: dict[int, str] = {}
    for row in rows:
        if row.has_unbalanced_quote:
            errors[row.number] = 'A quotation mark (") in this row is misplaced or not closed.'
        elif len(row.cells) > column_count and (
            len(row.cells) > common_width or any(map(clean_line, row.cells[column_count:]))
        ):
            errors[row.number] = (
                f"This row has {len(row.cells)} values, but there are {column_count} columns. "
                "Put quotation marks around any value that contains a comma or semicolon."
            )
        elif row.cells == header_row.cells:
            errors[row.number] = "This row repeats the column names."
    if is_total_row(rows[-1]):
        errors[rows[-1].number] = "This looks like a totals row."
    return errors


def is_total_row(row: SheetRow) -> bool:
    labels = [text for cell in row.cells if any(map(str.isalpha, text := clean_line(cell)))]
    return len(labels) == 1 and TOTAL_LABEL.fullmatch(labels[0]) is not None
