"""Streams the large parts of a workbook. openpyxl takes several times as long for the same rows."""

from collections.abc import Iterator
from typing import IO, NoReturn
from xml.parsers.expat import ExpatError, ParserCreate

from tappet.imports.reading.sheet import UNCALCULATED_FORMULA

CHUNK_BYTES = 64 * 1024

# The tag ("row", "c" for a cell or "si" for a shared string), its attributes and its text.
Element = tuple[str, dict[str, str], str]


class ElementCollector:
    def __init__(self) -> None:
        self.elements: list[Element] = []
        self._attributes: dict[str, str] = {}
        self._text_parts: list[str] = []
        self._is_in_value = False
        self._is_in_phonetic_run = False
        self._has_formula = False

    def handle_start(self, qualified_name: str, attributes: dict[str, str]) -> None:
        match qualified_name.rpartition(":")[2]:
            case "c" | "si":
                self._attributes, self._text_parts, self._has_formula = attributes, [], False
            case "v" | "t":
                self._is_in_value = not self._is_in_phonetic_run
            case "row":
                self.elements.append(("row", attributes, ""))
            case "f":
                self._has_formula = True
            case "rPh":
                self._is_in_phonetic_run = True

    def handle_end(self, qualified_name: str) -> None:
        self._is_in_value = False
        match qualified_name.rpartition(":")[2]:
            case "c" if self._has_formula and not self._text_parts and self._attributes.get("t") != "str":
                self.elements.append(("c", self._attributes | {"t": "e"}, UNCALCULATED_FORMULA))
            case "c" | "si" as tag:
                self.elements.append((tag, self._attributes, "".join(self._text_parts)))
            case "rPh":
                self._is_in_phonetic_run = False

    def handle_text(self, text: str) -> None:
        if self._is_in_value:
            self._text_parts.append(text)


def reject_doctype(*_declaration: object) -> NoReturn:
    raise ExpatError("A workbook part must not have a DOCTYPE, whose entities can expand without limit")


def iterate_elements(part: IO[bytes]) -> Iterator[Element]:
    """Yield the start of each row, each cell and each shared string."""
    collector = ElementCollector()
    parser = ParserCreate()
    parser.buffer_text = True
    parser.StartElementHandler = collector.handle_start
    parser.EndElementHandler = collector.handle_end
    parser.CharacterDataHandler = collector.handle_text
    parser.StartDoctypeDeclHandler = reject_doctype
    is_final = False
    while not is_final:
        chunk = part.read(CHUNK_BYTES)
        is_final = not chunk
        parser.Parse(chunk, is_final)
        yield from collector.elements
        collector.elements.clear()
