from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from string import ascii_uppercase

from tappet.imports.errors import ImportLimitError

MAX_ROW_COUNT = 200_000
MAX_COLUMN_COUNT = 500
MAX_CELL_COUNT = 10_000_000
COLUMN_LETTERS = [first + last for first in ("", *ascii_uppercase) for last in ascii_uppercase][
    :MAX_COLUMN_COUNT
]
HEADER_SEARCH_ROW_COUNT = 30
# The text of a formula cell that was saved without its result.
UNCALCULATED_FORMULA = "#FORMULA!"

# Only a workbook has numeric cells. Its dates become ISO 8601 text.
Cell = str | int | float

# Counts the cells of a row that are known column names.
HeaderScorer = Callable[[Sequence[Cell]], int]


@dataclass(slots=True)
class SheetRow:
    # The 1-based row number that a spreadsheet program shows.
    number: int
    cells: Sequence[Cell]
    has_unbalanced_quote: bool = False


@dataclass(frozen=True)
class Sheet:
    """The non-empty rows of a CSV file or of one worksheet."""

    rows: list[SheetRow]
    name: str | None = None
    workbook_sheet_names: Sequence[str] = ()


def check_row_limit(row_count_with_header: int) -> None:
    if row_count_with_header > MAX_ROW_COUNT + 1:
        raise ImportLimitError(
            f"This file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files."
        )


def check_cell_limit(cell_count: int) -> None:
    if cell_count > MAX_CELL_COUNT:
        raise ImportLimitError(f"This file has more than {MAX_CELL_COUNT:,} cells. Remove some columns.")


def compute_header_score(rows: Sequence[SheetRow], score_header: HeaderScorer) -> int:
    return max((score_header(row.cells) for row in rows), default=0)


def iterate_within_limits(rows: Iterable[SheetRow]) -> Iterator[SheetRow]:
    """Raises ImportLimitError as soon as rows exceed MAX_ROW_COUNT or MAX_CELL_COUNT."""
    cell_count = 0
    for row_count, row in enumerate(rows, start=1):
        cell_count += len(row.cells)
        if row_count > MAX_ROW_COUNT or cell_count > MAX_CELL_COUNT:
            check_row_limit(row_count)
            check_cell_limit(cell_count)
        yield row
