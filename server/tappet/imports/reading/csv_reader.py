import csv
import re
from collections import Counter
from collections.abc import Iterable, Iterator
from itertools import islice
from typing import TYPE_CHECKING

from tappet.imports.errors import ImportLimitError, UnreadableFileError
from tappet.imports.reading.sheet import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_CELL_COUNT,
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    HeaderScorer,
    Sheet,
    SheetRow,
    check_cell_limit,
    check_row_limit,
    compute_header_score,
    iterate_within_limits,
)

if TYPE_CHECKING:
    from _csv import Reader

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# Without a byte-order mark, UTF-16 shows as the zero byte of its first character.
ENCODINGS_BY_ZERO_BYTE_INDEX = {0: ["utf_16_be"], 1: ["utf_16_le"]}
DELIMITERS = ",;\t|"
MAX_LINE_COUNT = 2_000_000
MAX_LINE_LENGTH = 120_000


def read_csv_sheet(content: bytes, score_header: HeaderScorer) -> Sheet:
    lines = decode_lines(content)
    return Sheet(list(iterate_within_limits(iterate_rows(lines, detect_delimiter(lines, score_header)))))


def check_csv_limits(content: bytes, score_header: HeaderScorer) -> None:
    lines = decode_lines(content)
    delimiter = detect_delimiter(lines, score_header)
    if len(lines) > MAX_ROW_COUNT or sum(line.count(delimiter) + 1 for line in lines) > MAX_CELL_COUNT:
        check_limits_without_parsing(lines, delimiter)
        # Quoted line breaks and delimiters do not count, so only parsing the rows can decide.
        for _ in iterate_within_limits(iterate_rows(lines, delimiter)):
            pass


def check_limits_without_parsing(lines: list[str], delimiter: str) -> None:
    """Refuse most oversized files early: without an unpaired quote, each line with text is one row."""
    if any(line.count('"') % 2 for line in lines):
        return
    rows = list(filter(re.compile(rf'[^\s"{delimiter}]').search, lines))
    check_row_limit(len(rows))
    check_cell_limit(sum(min(row.count(delimiter) + 1, MAX_COLUMN_COUNT) for row in rows if '"' not in row))


def decode_text(content: bytes) -> str:
    # Imported on first use, so that an idle process does not hold its character tables in memory.
    from charset_normalizer import from_bytes

    encodings = ENCODINGS_BY_ZERO_BYTE_INDEX.get(content[:2].find(0), ENCODINGS)
    # Codes and symbols defeat the statistical scoring, so a minimal sample lets validity alone decide.
    match = from_bytes(
        content, cp_isolation=encodings, steps=1, chunk_size=1, threshold=10, preemptive_behaviour=False
    ).best()
    if match is None:
        raise UnreadableFileError("This file could not be read. Save it as CSV UTF-8 or as Excel (.xlsx).")
    return str(match)


def decode_lines(content: bytes) -> list[str]:
    text = decode_text(content).replace("\r\n", "\n").replace("\r", "\n")
    if text.count("\n") > MAX_LINE_COUNT:
        check_row_limit(MAX_LINE_COUNT)
    lines = text.split("\n")
    if max(map(len, lines)) > MAX_LINE_LENGTH:
        raise ImportLimitError(f"This file has a row of more than {MAX_LINE_LENGTH:,} characters.")
    return lines


def detect_delimiter(lines: list[str], score_header: HeaderScorer) -> str:
    """Choose the delimiter that reveals the most known headers, then the most rows of equal width."""

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        rows = list(islice(iterate_rows(lines, delimiter), HEADER_SEARCH_ROW_COUNT))
        width_counts = Counter(len(row.cells) for row in rows if len(row.cells) > 1)
        return compute_header_score(rows, score_header), max(width_counts.values(), default=0)

    return max(DELIMITERS, key=score_delimiter)


def parse_records(lines: Iterable[str], delimiter: str) -> "Reader":
    return csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)


def iterate_rows(lines: list[str], delimiter: str) -> Iterator[SheetRow]:
    """Yield the non-empty records. A line with invalid quoting never absorbs the lines after it."""
    next_line_index = 0
    row_number = 0
    while next_line_index < len(lines):
        first_line_index = next_line_index
        remaining_lines = (lines[index] + "\n" for index in range(first_line_index, len(lines)))
        records = parse_records(remaining_lines, delimiter)
        try:
            for cells in records:
                row_number += 1
                next_line_index = first_line_index + records.line_num
                if any(map(str.strip, cells)):
                    del cells[MAX_COLUMN_COUNT:]
                    yield SheetRow(row_number, cells)
        except csv.Error:
            row_number += 1
            yield parse_nonstandard_line(row_number, lines[next_line_index], delimiter)
            next_line_index += 1


def parse_nonstandard_line(row_number: int, line: str, delimiter: str) -> SheetRow:
    """Parse a line that escapes quotes with a backslash, or has spaces after a closing quote."""
    standard_line = re.sub(rf'" +(?={re.escape(delimiter)}|$)', '"', line.replace('\\"', '""'))
    try:
        return SheetRow(row_number, next(parse_records([standard_line], delimiter))[:MAX_COLUMN_COUNT])
    except csv.Error:
        return SheetRow(row_number, line.split(delimiter)[:MAX_COLUMN_COUNT], has_unbalanced_quote=True)
