import posixpath
from collections.abc import Callable, Iterator
from string import digits
from xml.etree.ElementTree import Element
from zipfile import ZipFile

from defusedxml.ElementTree import fromstring
from openpyxl.styles.numbers import BUILTIN_FORMATS
from openpyxl.utils.datetime import MAC_EPOCH, WINDOWS_EPOCH

from tappet.core.body_limit import MEGABYTE
from tappet.imports.errors import ImportLimitError
from tappet.imports.reading.sheet import (
    COLUMN_LETTERS,
    MAX_COLUMN_COUNT,
    UNCALCULATED_FORMULA,
    Cell,
    SheetRow,
)
from tappet.imports.reading.xlsx_numbers import convert_number, create_number_converter
from tappet.imports.reading.xlsx_stream import TagNames, build_tag_names, iterate_children, read_string

MAX_METADATA_BYTES = 10 * MEGABYTE
COLUMN_INDEXES = {letter: index for index, letter in enumerate(COLUMN_LETTERS)}


class XlsxWorkbook:
    def __init__(self, archive: ZipFile) -> None:
        self._archive = archive
        workbook = self._parse_part("xl/workbook.xml")
        relationships = self._parse_part("xl/_rels/workbook.xml.rels")
        paths = {item: posixpath.join("xl", item.attrib["Target"]).lstrip("/") for item in relationships}
        paths_by_id = {item.attrib["Id"]: path for item, path in paths.items()}
        self._paths_by_type = {posixpath.basename(item.attrib["Type"]): path for item, path in paths.items()}
        self._sheet_paths = {
            sheet.attrib["name"]: paths_by_id[value]
            for sheet in workbook.iterfind("{*}sheets/{*}sheet")
            for name, value in sheet.attrib.items()
            if name.endswith("}id") and sheet.get("state", "visible") == "visible"
        }
        self.visible_sheet_names = list(self._sheet_paths)
        self._shared_strings = self._read_shared_strings()
        self._number_converters = self._read_number_converters(workbook)

    def iterate_rows(self, sheet_name: str) -> Iterator[SheetRow]:
        row_number = 0
        with self._archive.open(self._sheet_paths[sheet_name]) as part:
            for row in iterate_children(part, "{*}worksheet/{*}sheetData"):
                row_number = int(row.get("r", row_number + 1))
                if cells := self._read_cells(row):
                    yield SheetRow(row_number, cells)

    def _read_cells(self, row: Element) -> list[Cell]:
        tags = build_tag_names(row.tag)
        cells: list[Cell] = []
        index = -1
        for element in row:
            reference = element.get("r")
            index = COLUMN_INDEXES.get(reference.rstrip(digits), MAX_COLUMN_COUNT) if reference else index + 1
            if index < MAX_COLUMN_COUNT and (cell := self._read_cell(element, tags)) != "":
                if index > len(cells):
                    cells += [""] * (index - len(cells))
                cells.append(cell)
        return cells

    def _read_cell(self, element: Element, tags: TagNames) -> Cell:
        cell_type = element.get("t", "n")
        if cell_type == "inlineStr" and (string := element.find(tags.inline_string)) is not None:
            return read_string(string, tags)
        text = element.findtext(tags.value)
        if not text:
            has_formula = element.find(tags.formula) is not None
            return UNCALCULATED_FORMULA if has_formula and cell_type != "str" else ""
        match cell_type:
            case "s":
                return self._shared_strings[int(text)]
            case "n":
                return self._number_converters.get(element.get("s", "0"), convert_number)(text)
            case "b":
                return str(text == "1")
        return text

    def _parse_part(self, path: str) -> Element:
        if self._archive.getinfo(path).file_size > MAX_METADATA_BYTES:
            raise ImportLimitError("This workbook has too much formatting to read. Save the sheet as CSV.")
        root: Element = fromstring(self._archive.read(path))
        return root

    def _read_shared_strings(self) -> list[str]:
        if "sharedStrings" not in self._paths_by_type:
            return []
        with self._archive.open(self._paths_by_type["sharedStrings"]) as part:
            return [read_string(item, build_tag_names(item.tag)) for item in iterate_children(part, "{*}sst")]

    def _read_number_converters(self, workbook: Element) -> dict[str, Callable[[str], Cell]]:
        """Create the converter of each cell style, by the style's index."""
        if "styles" not in self._paths_by_type:
            return {}
        styles = self._parse_part(self._paths_by_type["styles"])
        is_1904_based = any(
            item.get("date1904") in ("1", "true") for item in workbook.iterfind("{*}workbookPr")
        )
        epoch = MAC_EPOCH if is_1904_based else WINDOWS_EPOCH
        formats = BUILTIN_FORMATS | {
            int(item.attrib["numFmtId"]): item.attrib["formatCode"]
            for item in styles.iterfind("{*}numFmts/*")
        }
        return {
            str(index): create_number_converter(formats.get(int(style.get("numFmtId", 0)), "General"), epoch)
            for index, style in enumerate(styles.iterfind("{*}cellXfs/*"))
        }
