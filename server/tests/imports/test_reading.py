from datetime import date

import pytest

from tappet.imports.columns import create_header_scorer
from tappet.imports.kinds.part_fields import PART_FIELDS
from tappet.imports.parsing.text import clean_text
from tappet.imports.reading.files import read_sheet
from tappet.imports.reading.table import extract_table
from tests.imports.spreadsheets import build_workbook, serialise_workbook

CLEAN_FILE = "Name,SKU,Bin\nSeal,00123,München\nBolt,B-2,Köln\n"
CLEAN_ROWS = [["Seal", "00123", "München"], ["Bolt", "B-2", "Köln"]]
SAVED_FORMS = {
    "clean": CLEAN_FILE.encode(),
    "byte-order mark": CLEAN_FILE.encode("utf-8-sig"),
    "windows-1252": CLEAN_FILE.encode("cp1252"),
    "utf-16 with tabs": CLEAN_FILE.replace(",", "\t").encode("utf-16"),
    "big-endian utf-16": f"\ufeff{CLEAN_FILE}".encode("utf-16-be"),
    "little-endian utf-16 without a byte-order mark": CLEAN_FILE.replace("Seal", '"Seal"').encode(
        "utf-16-le"
    ),
    "big-endian utf-16 without a byte-order mark": CLEAN_FILE.replace("Seal", '"Seal"').encode("utf-16-be"),
    "semicolons": CLEAN_FILE.replace(",", ";").encode(),
    "separator line": f"sep=;\n{CLEAN_FILE.replace(',', ';')}".encode(),
    "spaces after commas": CLEAN_FILE.replace(",", ", ").encode(),
    "crlf": CLEAN_FILE.replace("\n", "\r\n").encode(),
    "cr": CLEAN_FILE.replace("\n", "\r").encode(),
    "title": f"Parts, by store\n\nExported by:,Dana\n{CLEAN_FILE}".encode(),
    "empty rows": CLEAN_FILE.replace("\n", "\n,,\n \n").encode(),
    "decomposed accents": CLEAN_FILE.replace("ü", "u\u0308").encode(),
    "workbook": serialise_workbook(
        build_workbook(Notes=[["Read me"]], Stock=[["Name", "SKU", "Bin"], *CLEAN_ROWS])
    ),
}


def read_table(content):
    score_header = create_header_scorer(PART_FIELDS)
    return extract_table(read_sheet(content, None, score_header), score_header)


def list_texts(table):
    return [[clean_text(cell) for cell in row.cells] for row in table.rows]


@pytest.mark.parametrize("form", SAVED_FORMS)
def test_saved_form_reads_like_the_clean_file(form):
    table = read_table(SAVED_FORMS[form])

    assert (table.headers, list_texts(table)) == (["Name", "SKU", "Bin"], CLEAN_ROWS)


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252", "utf-16"])
@pytest.mark.parametrize(
    "name", ["München", "Ø12 ±0.1 µm", "£5 “hex” bolt™", "ÖLFILTER GROß", "½ à 90°", "Foë Mâlé-Deçà"]
)
def test_short_text_decodes_in_every_supported_encoding(name, encoding):
    assert list_texts(read_table(f"Name\n{name}\n".encode(encoding))) == [[name]]


@pytest.mark.parametrize(
    ("line", "expected_name"),
    [
        (r'"Blown \"o\" ring",A', 'Blown "o" ring'),
        (r'"Pipe 2\"",A', 'Pipe 2"'),
        ('"Pipe 2""",A', 'Pipe 2"'),
        ('Pipe 2" long,A', 'Pipe 2" long'),
        (r'"C:\manuals\",A', "C:\\manuals\\"),
        ('"Seal, large" ,A', "Seal, large"),
    ],
)
def test_quoting_style_is_read(line, expected_name):
    table = read_table(f'Name,SKU\n{line}\n"Bolt",B\n'.encode())

    assert list_texts(table) == [[expected_name, "A"], ["Bolt", "B"]]


@pytest.mark.parametrize("line", ['"Unclosed,A', "Seal, large,A", "Seal, large,", "Name,SKU"])
def test_malformed_line_is_rejected_alone(line):
    table = read_table(f"Name,SKU\n{line}\nBolt,B\nNut,C\n".encode())

    assert [row.number for row, _ in table.malformed_rows] == [2]
    assert list_texts(table) == [["Bolt", "B"], ["Nut", "C"]]


def test_totals_row_is_rejected():
    table = read_table(b"Name,Quantity\nBolt,3\nTotal,3\n")

    assert [row.number for row, _ in table.malformed_rows] == [3]


def test_row_numbers_are_those_that_a_spreadsheet_shows():
    table = read_table(b'Stock list\n\nName,SKU\n"Two\nlines",A\n\nBolt,B\n')

    assert [row.number for row in table.rows] == [4, 6]


def test_repeated_and_blank_headers_get_distinct_names():
    assert read_table(b"Name,,Name\nA,B,C\n").headers == ["Name", "Column B", "Name (column C)"]


def test_workbook_cells_read_as_they_are_displayed():
    workbook = build_workbook(Stock=[["Name", "SKU", "Counted"], [6205.0, 123, date(2025, 3, 4)]])
    workbook["Stock"]["B2"].number_format = "00000"

    assert list_texts(read_table(serialise_workbook(workbook))) == [["6205", "00123", "2025-03-04"]]
