"""The geometry of common adhesive label sheets, in PDF points."""

from dataclasses import dataclass
from typing import Literal

from reportlab.lib.pagesizes import A4, LETTER
from reportlab.lib.units import inch, mm

SheetFormat = Literal["a4_21", "a4_8", "letter_30", "letter_10"]


@dataclass(frozen=True)
class LabelSheet:
    """A grid that is centred on the page and has no gap between rows."""

    page_size: tuple[float, float]
    label_width: float
    label_height: float
    column_gap: float
    column_count: int
    row_count: int

    @property
    def label_count(self) -> int:
        return self.column_count * self.row_count

    def get_label_origin(self, index: int) -> tuple[float, float]:
        """Return the bottom left corner of the label at index, counted in reading order."""
        page_width, page_height = self.page_size
        row_index, column_index = divmod(index, self.column_count)
        column_pitch = self.label_width + self.column_gap
        grid_left = (page_width - self.column_count * column_pitch + self.column_gap) / 2
        grid_top = (page_height + self.row_count * self.label_height) / 2
        return grid_left + column_index * column_pitch, grid_top - (row_index + 1) * self.label_height


# Avery L7160, L7165, 5160 and 5163.
LABEL_SHEETS: dict[SheetFormat, LabelSheet] = {
    "a4_21": LabelSheet(A4, 63.5 * mm, 38.1 * mm, column_gap=2.54 * mm, column_count=3, row_count=7),
    "a4_8": LabelSheet(A4, 99.1 * mm, 67.7 * mm, column_gap=2.54 * mm, column_count=2, row_count=4),
    "letter_30": LabelSheet(LETTER, 2.625 * inch, inch, column_gap=inch / 8, column_count=3, row_count=10),
    "letter_10": LabelSheet(
        LETTER, 4 * inch, 2 * inch, column_gap=3 * inch / 16, column_count=2, row_count=5
    ),
}
