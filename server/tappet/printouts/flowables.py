"""The building blocks of a printout. All text passes through build_text, which escapes markup."""

import unicodedata
from collections.abc import Mapping, Sequence
from typing import TypeAlias
from xml.sax.saxutils import escape

from reportlab.lib.colors import Color
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.platypus import CondPageBreak, Flowable, LongTable, Paragraph, Table

from tappet.printouts import styles

Cell: TypeAlias = Flowable | list[Flowable]

GRID_COLUMN_COUNT = 3
GRID_COLUMN_WIDTH = styles.CONTENT_WIDTH / GRID_COLUMN_COUNT
GRID_STYLE = [
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("LEFTPADDING", (0, 0), (-1, -1), 0),
    ("BOTTOMPADDING", (0, 0), (-1, -1), 6),
]
TABLE_STYLE = [
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("BACKGROUND", (0, 0), (-1, 0), styles.TINT_COLOR),
    ("LINEBELOW", (0, 0), (-1, -1), 0.5, styles.RULE_COLOR),
    ("TOPPADDING", (0, 0), (-1, -1), 5),
    ("BOTTOMPADDING", (0, 0), (-1, -1), 5),
]


def build_text(text: str, style: ParagraphStyle = styles.BODY, color: Color | None = None) -> Paragraph:
    markup = "<br/>".join(escape(unicodedata.normalize("NFC", text)).splitlines())
    return Paragraph(markup, style.clone(style.name, textColor=color) if color else style)


def build_title(title: str, status: str = "", status_color: Color | None = None) -> Table:
    cells = [build_text(title, styles.TITLE), build_text(status.upper(), styles.STATUS, status_color)]
    return Table(
        [cells],
        colWidths=[styles.CONTENT_WIDTH * 0.76, styles.CONTENT_WIDTH * 0.24],
        style=[*GRID_STYLE, ("RIGHTPADDING", (0, 0), (-1, -1), 0)],
        spaceAfter=4,
    )


def build_section(heading: str, *flowables: Flowable, min_height: float = 30 * mm) -> list[Flowable]:
    """Build a heading and its content, on a new page unless min_height is left on the current one."""
    return [CondPageBreak(min_height), build_text(heading, styles.HEADING), *flowables]


def build_grid(cells: Sequence[Cell]) -> Table:
    padded_cells = [*cells, *[""] * (-len(cells) % GRID_COLUMN_COUNT)]
    rows = [
        padded_cells[index : index + GRID_COLUMN_COUNT] for index in range(0, len(cells), GRID_COLUMN_COUNT)
    ]
    return Table(rows, colWidths=GRID_COLUMN_WIDTH, style=GRID_STYLE, splitInRow=1)


def build_fields(values_by_label: Mapping[str, str | None]) -> Table:
    """Build a grid of the labelled values that are not empty."""
    return build_grid(
        [
            [build_text(label, styles.CAPTION), build_text(value)]
            for label, value in values_by_label.items()
            if value
        ]
    )


def build_table(width_shares_by_title: Mapping[str, float], rows: Sequence[Sequence[Cell]]) -> Table:
    header = [build_text(title, styles.CAPTION) for title in width_shares_by_title]
    widths = [styles.CONTENT_WIDTH * share for share in width_shares_by_title.values()]
    return LongTable([header, *rows], colWidths=widths, style=TABLE_STYLE, repeatRows=1, splitInRow=1)
