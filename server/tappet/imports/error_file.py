from collections import defaultdict
from io import BytesIO

from tappet.exports.table import ExportTable
from tappet.exports.writers import write_csv
from tappet.imports.fields import ORIGINAL_ROW_HEADER
from tappet.imports.parsed_sheet import RowError
from tappet.imports.parsing.text import clean_text
from tappet.imports.reading.sheet import Sheet
from tappet.imports.schemas import ImportPreview


def build_error_csv(sheet: Sheet, preview: ImportPreview, errors: list[RowError]) -> bytes:
    """List the rejected rows with their causes, as a file that can be corrected and imported."""
    messages: defaultdict[int, list[str]] = defaultdict(list)
    for row_number, column_name, message in errors:
        messages[row_number].append(f"{column_name}: {message}" if column_name else message)
    error_table = ExportTable(
        title="Problems",
        headers=[ORIGINAL_ROW_HEADER, "Import problem", *(column.header for column in preview.columns)],
        rows=(
            [row.number, " ".join(messages[row.number]), *map(clean_text, row.cells)]
            for row in sheet.rows
            if row.number in messages
        ),
    )
    output = BytesIO()
    write_csv(error_table, output)
    return output.getvalue()
