from datetime import date, datetime
from decimal import Decimal
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tappet.exports.table import ExportTable
from tappet.exports.xlsx_writer import write_xlsx


def write_and_load_worksheet(value):
    output = BytesIO()
    write_xlsx(ExportTable("Parts", ["Empty", "Value"], [[None, value]]), output)
    return load_workbook(output)["Parts"]


@pytest.mark.parametrize(
    ("value", "expected_value"),
    [
        ("00123", "00123"),
        (" </t> R&D\nMünchen", " </t> R&D\nMünchen"),
        ("Bell\x07", "Bell"),
        (0, 0),
        (Decimal("-1.250"), -1.25),
        (date(2025, 3, 4), datetime.fromisoformat("2025-03-04")),
        (datetime.fromisoformat("2025-03-04T23:59:59"), datetime.fromisoformat("2025-03-04T23:59:59")),
    ],
)
def test_cell_keeps_its_type_and_column(value, expected_value):
    assert [cell.value for cell in write_and_load_worksheet(value)[2]] == [None, expected_value]


def test_header_row_is_bold_and_frozen():
    worksheet = write_and_load_worksheet("Seal")

    assert (worksheet["B1"].font.bold, worksheet["B2"].font.bold, worksheet.freeze_panes) == (
        True,
        False,
        "A2",
    )
