"""Streams the large parts of a workbook. openpyxl takes several times as long for the same rows."""

from collections.abc import Iterator
from typing import IO, NoReturn
from xml.etree.ElementTree import Element, ParseError, TreeBuilder, XMLParser

from tappet.core.body_limit import MEGABYTE
from tappet.imports.errors import ImportLimitError

CHUNK_BYTES = 64 * 1024
# Bounds the size of the tree in memory.
MAX_ELEMENT_BYTES = 4 * MEGABYTE


class DoctypeRejectingBuilder(TreeBuilder):
    def doctype(self, *_declaration: object) -> NoReturn:
        raise ParseError("A workbook part must not have a DOCTYPE, whose entities can expand without limit")


def iterate_children(part: IO[bytes], parent_path: str) -> Iterator[Element]:
    """Yield each child of the element at parent_path, which is the root or one of its children."""
    builder = DoctypeRejectingBuilder()
    # An element around the root gives access to the tree while it is being built.
    document = builder.start("document", {})
    parser = XMLParser(target=builder)
    pending_byte_count = 0
    while chunk := part.read(CHUNK_BYTES):
        parser.feed(chunk)
        pending_byte_count += len(chunk)
        parent = document.find(parent_path)
        if parent is not None and parent is not document[0] and parent is not document[0][-1]:
            # A later sibling has started, so parent is complete.
            break
        if parent is not None and len(parent) > 1:
            yield from parent[:-1]
            del parent[:-1]
            pending_byte_count = 0
        if pending_byte_count > MAX_ELEMENT_BYTES:
            raise ImportLimitError(
                "This workbook has a row that is too large to read. Save the sheet as CSV."
            )
    else:
        parser.close()
    yield from document.iterfind(f"{parent_path}/*")


def get_namespace(element: Element) -> str:
    """Return the prefix of element's tag, such as "{http://…/main}". Strict workbooks use another one."""
    return element.tag[: element.tag.find("}") + 1]


def read_string(element: Element, namespace: str) -> str:
    """Read a shared or inline string: plain text or formatted runs, without any phonetic hint."""
    text = element.findtext(f"{namespace}t")
    if text is not None:
        return text
    return "".join(run.findtext(f"{namespace}t", "") for run in element.findall(f"{namespace}r"))
