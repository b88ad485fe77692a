from collections.abc import Sequence
from datetime import UTC, datetime
from io import BytesIO

from reportlab.lib.units import mm
from reportlab.lib.utils import simpleSplit
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, PageTemplate

from tappet.pdf.fonts import BOLD_FONT, REGULAR_FONT
from tappet.printouts.formatting import format_time
from tappet.printouts.styles import (
    BRAND_COLOR,
    CONTENT_WIDTH,
    MARGIN,
    PAGE_HEIGHT,
    PAGE_WIDTH,
    SECONDARY_COLOR,
)

HEADER_BASELINE = PAGE_HEIGHT - 14 * mm
HEADER_RULE = HEADER_BASELINE - 2.5 * mm
FOOTER_BASELINE = 11 * mm
RIGHT_EDGE = PAGE_WIDTH - MARGIN


def render_document(flowables: Sequence[Flowable], *, title: str, organisation_name: str) -> bytes:
    """Lay flowables out on A4 pages that carry organisation_name, title, the time and a page number."""
    printed_at = format_time(datetime.now(UTC), "UTC")
    header_text = simpleSplit(organisation_name, BOLD_FONT, 10, CONTENT_WIDTH * 0.7)[0]

    def draw_margins(canvas: Canvas, document: BaseDocTemplate) -> None:
        canvas.setFillColor(BRAND_COLOR)
        canvas.setStrokeColor(BRAND_COLOR)
        canvas.setFont(BOLD_FONT, 10)
        canvas.drawString(MARGIN, HEADER_BASELINE, header_text)
        canvas.line(MARGIN, HEADER_RULE, RIGHT_EDGE, HEADER_RULE)
        canvas.setFillColor(SECONDARY_COLOR)
        canvas.setFont(REGULAR_FONT, 8)
        canvas.drawRightString(RIGHT_EDGE, HEADER_BASELINE, title)
        canvas.drawString(MARGIN, FOOTER_BASELINE, f"Printed from Tappet on {printed_at}")
        canvas.drawRightString(RIGHT_EDGE, FOOTER_BASELINE, f"Page {document.page}")

    frame = Frame(MARGIN, MARGIN, CONTENT_WIDTH, HEADER_RULE - 4 * mm - MARGIN, leftPadding=0, rightPadding=0)
    output = BytesIO()
    BaseDocTemplate(
        output,
        pagesize=(PAGE_WIDTH, PAGE_HEIGHT),
        pageTemplates=[PageTemplate(frames=[frame], onPageEnd=draw_margins)],
        title=title,
        author=organisation_name,
        initialFontName=REGULAR_FONT,
    ).build(list(flowables))
    return output.getvalue()
