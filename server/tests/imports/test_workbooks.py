"""Parts as Excel writes them, which openpyxl's writer does not produce."""

from io import BytesIO
from zipfile import ZipFile

import pytest

from tappet.imports.errors import ImportLimitError, UnreadableFileError
from tappet.imports.reading.sheet import UNCALCULATED_FORMULA
from tappet.imports.reading.xlsx_reader import read_xlsx_sheet
from tappet.imports.reading.xlsx_stream import MAX_ELEMENT_BYTES

RELATIONSHIPS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"
NAMESPACES = f'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" xmlns:r="{RELATIONSHIPS}"'
PARTS = {
    "xl/workbook.xml": f"""<workbook {NAMESPACES}><workbookPr date1904="1"/><sheets>
        <sheet name="Lookups" state="hidden" r:id="a"/><sheet name="Stock" r:id="a"/></sheets></workbook>""",
    "xl/_rels/workbook.xml.rels": f"""<Relationships>
        <Relationship Id="a" Type="{RELATIONSHIPS}/worksheet" Target="worksheets/sheet1.xml"/>
        <Relationship Id="b" Type="{RELATIONSHIPS}/sharedStrings" Target="sharedStrings.xml"/>
        <Relationship Id="c" Type="{RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>""",
    "xl/sharedStrings.xml": f"""<sst {NAMESPACES}><si><t/></si>
        <si><r><t>Nuts &amp; </t></r><r><rPr><b/></rPr><t>bolts</t></r><rPh><t>hint</t></rPh></si></sst>""",
    "xl/styles.xml": f"""<styleSheet {NAMESPACES}>
        <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="46"/></cellXfs></styleSheet>""",
}


def read_workbook(cell_xml, prologue="", epilogue=""):
    rows_xml = f'<sheetData><row r="3">{cell_xml}</row></sheetData>'
    worksheet_xml = f"{prologue}<worksheet {NAMESPACES}>{rows_xml}{epilogue}</worksheet>"
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for path, xml in {**PARTS, "xl/worksheets/sheet1.xml": worksheet_xml}.items():
            archive.writestr(path, xml)
    return read_xlsx_sheet(output.getvalue(), None, len)


@pytest.mark.parametrize(
    ("cell_xml", "expected_cells"),
    [
        ('<c r="A3" t="s"><v>1</v></c>', ["Nuts & bolts"]),
        ('<c r="A3" s="1"/><c r="C3"><v>2.5</v></c>', ["", "", 2.5]),
        ("<c/><c><v>7</v></c>", ["", 7]),
        ('<c r="A3" s="1"><v>44258</v></c>', ["2025-03-04"]),
        ('<c r="A3" s="2"><v>1.0625</v></c>', ["25:30"]),
        ('<c r="A3"><f>2+3</f><v>5</v></c>', [5]),
        ('<c r="A3"><f>2+3</f><v/></c>', [UNCALCULATED_FORMULA]),
    ],
    ids=["rich text", "gap", "no references", "1904 date", "duration", "formula", "uncalculated formula"],
)
def test_cell_is_read(cell_xml, expected_cells):
    [row] = read_workbook(cell_xml).rows

    assert (row.number, row.cells) == (3, expected_cells)


def test_hidden_sheet_is_not_offered():
    assert read_workbook("").workbook_sheet_names == ["Stock"]


def test_part_with_a_doctype_is_refused():
    with pytest.raises(UnreadableFileError):
        read_workbook("", prologue='<!DOCTYPE worksheet [<!ENTITY name "text">]>')


def test_rows_are_read_across_chunks():
    rows_xml = "".join(f"</row><row><c><v>{index}</v></c>" for index in range(10_000))

    assert [row.cells for row in read_workbook(rows_xml).rows] == [[index] for index in range(10_000)]


def test_large_element_after_the_rows_is_ignored():
    hyperlinks_xml = "<hyperlinks>" + "<hyperlink/>" * (MAX_ELEMENT_BYTES // 10) + "</hyperlinks>"

    assert [row.cells for row in read_workbook("<c><v>7</v></c>", epilogue=hyperlinks_xml).rows] == [[7]]


def test_row_too_large_for_memory_is_refused():
    with pytest.raises(ImportLimitError):
        read_workbook("<c/>" * (MAX_ELEMENT_BYTES // 3))
