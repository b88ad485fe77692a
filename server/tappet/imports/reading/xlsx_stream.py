"""Streams the large parts of a workbook. openpyxl takes several times as long for the same rows."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache
from typing import IO, NoReturn
from xml.etree.ElementTree import Element, ParseError, TreeBuilder, XMLParser

from tappet.core.body_limit import MEGABYTE
from tappet.imports.errors import ImportLimitError

CHUNK_BYTES = 64 * 1024
# Bounds the size of the tree in memory.
MAX_ELEMENT_BYTES = 4 * MEGABYTE


@dataclass(frozen=True, slots=True)
class TagNames:
    value: str
    formula: str
    inline_string: str
    text: str
    run: str


class DoctypeRejectingBuilder(TreeBuilder):
    def doctype(self, *_declaration: object) -> NoReturn:
        raise ParseError("A workbook part must not have a DOCTYPE, whose entities can expand without limit")


def iterate_children(part: IO[bytes], parent_path: str) -> Iterator[Element]:
    """Yield each child of the element at parent_path, which is the root or one of its children."""
    # XMLParser is faster with TreeBuilder than with a subclass, so the subclass only reads the prolog.
    prolog_parser = XMLParser(target=DoctypeRejectingBuilder())
    builder = TreeBuilder()
    # An element around the root gives access to the tree while it is being built.
    document = builder.start("document", {})
    parser = XMLParser(target=builder)
    pending_byte_count = 0
    while chunk := part.read(CHUNK_BYTES):
        if len(document) == 0:
            prolog_parser.feed(chunk)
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


@lru_cache(maxsize=8)
def build_tag_names(reference_tag: str) -> TagNames:
    """Use the namespace of reference_tag, such as "{http://…/main}". Strict workbooks have another one."""
    namespace = reference_tag[: reference_tag.find("}") + 1]
    return TagNames(*(namespace + name for name in ("v", "f", "is", "t", "r")))


def read_string(element: Element, tags: TagNames) -> str:
    """Read a shared or inline string: plain text or formatted runs, without any phonetic hint."""
    text = element.findtext(tags.text)
    if text is not None:
        return text
    return "".join(run.findtext(tags.text, "") for run in element.findall(tags.run))
