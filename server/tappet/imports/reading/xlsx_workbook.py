import posixpath
from collections.abc import Callable, Iterator
from string import digits
from xml.etree.ElementTree import Element
from zipfile import ZipFile

from defusedxml.ElementTree import fromstring
from openpyxl.styles.numbers import BUILTIN_FORMATS
from openpyxl.utils import column_index_from_string
from openpyxl.utils.datetime import MAC_EPOCH, WINDOWS_EPOCH

from tappet.core.body_limit import MEGABYTE
from tappet.imports.errors import ImportLimitError
from tappet.imports.reading.sheet import MAX_COLUMN_COUNT, Cell, SheetRow
from tappet.imports.reading.xlsx_numbers import convert_number, create_number_converter
from tappet.imports.reading.xlsx_stream import iterate_elements

MAX_METADATA_BYTES = 10 * MEGABYTE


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
        row_number = column_number = 0
        cells: list[Cell] = []
        with self._archive.open(self._sheet_paths[sheet_name]) as part:
            for tag, attributes, text in iterate_elements(part):
                if tag == "row":
                    if cells:
                        yield SheetRow(row_number, cells)
                    row_number, cells, column_number = int(attributes.get("r", row_number + 1)), [], 0
                    continue
                reference = attributes.get("r")
                column_number = (
                    column_index_from_string(reference.rstrip(digits)) if reference else column_number + 1
                )
                if text and column_number <= MAX_COLUMN_COUNT:
                    cells += [""] * (column_number - 1 - len(cells))
                    cells.append(self._convert_cell(attributes, text))
        if cells:
            yield SheetRow(row_number, cells)

    def _convert_cell(self, attributes: dict[str, str], text: str) -> Cell:
        match attributes.get("t", "n"):
            case "s":
                return self._shared_strings[int(text)]
            case "n":
                return self._number_converters.get(attributes.get("s", "0"), convert_number)(text)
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
            return [text for _, _, text in iterate_elements(part)]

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
