from collections import defaultdict
from io import BytesIO

from tappet.exports.table import ExportTable
from tappet.exports.writers import write_csv
from tappet.imports.fields import ORIGINAL_ROW_HEADER
from tappet.imports.parsed_sheet import RowError
from tappet.imports.parsing.text import clean_text
from tappet.imports.reading.table import Table


def build_error_csv(table: Table, errors: list[RowError]) -> bytes:
    """List the rejected rows with their causes, as a file that can be corrected and imported."""
    messages: defaultdict[int, list[str]] = defaultdict(list)
    for row_number, column_name, message in errors:
        messages[row_number].append(f"{column_name}: {message}" if column_name else message)
    all_rows = [*table.rows, *(row for row, _ in table.malformed_rows)]
    rejected_rows = sorted((row for row in all_rows if row.number in messages), key=lambda row: row.number)
    error_table = ExportTable(
        title="Problems",
        headers=[ORIGINAL_ROW_HEADER, "Import problem", *table.headers],
        rows=(
            [row.number, " ".join(messages[row.number]), *map(clean_text, row.cells)] for row in rejected_rows
        ),
    )
    output = BytesIO()
    write_csv(error_table, output)
    return output.getvalue()
