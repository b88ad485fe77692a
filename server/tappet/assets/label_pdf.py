from collections.abc import Sequence
from io import BytesIO
from xml.sax.saxutils import escape

from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import KeepInFrame, Paragraph

from tappet.assets.codes import build_scan_link
from tappet.assets.label_sheets import LabelSheet
from tappet.assets.qr_drawing import draw_qr_code
from tappet.models.assets import Asset
from tappet.pdf.fonts import BOLD_FONT, REGULAR_FONT, register_fonts

TEXT_MARGIN = 2.5 * mm
MAX_QR_WIDTH_RATIO = 0.52
FONT_SIZE_RATIO = 0.047


def render_labels(assets: Sequence[Asset], sheet: LabelSheet, *, skip_count: int) -> bytes:
    """Render one label per asset, leaving the first skip_count positions of the first page blank."""
    register_fonts()
    output = BytesIO()
    canvas = Canvas(output, pagesize=sheet.page_size, initialFontName=REGULAR_FONT)
    canvas.setTitle("Asset labels")
    canvas.setViewerPreference("PrintScaling", "None")
    for index, asset in enumerate(assets, start=skip_count):
        if index > 0 and index % sheet.label_count == 0:
            canvas.showPage()
        draw_label(canvas, asset, sheet, index % sheet.label_count)
    canvas.save()
    return output.getvalue()


def draw_label(canvas: Canvas, asset: Asset, sheet: LabelSheet, index: int) -> None:
    left, bottom = sheet.get_label_origin(index)
    centre_y = bottom + sheet.label_height / 2
    qr_size = min(sheet.label_height, sheet.label_width * MAX_QR_WIDTH_RATIO)
    link = build_scan_link(asset.org_id, asset.code)
    draw_qr_code(canvas, link, x=left, y=centre_y - qr_size / 2, size=qr_size)

    font_size = sheet.label_width * FONT_SIZE_RATIO
    max_width = sheet.label_width - qr_size - TEXT_MARGIN
    max_height = sheet.label_height - 2 * TEXT_MARGIN
    paragraphs = [
        build_paragraph(asset.code, BOLD_FONT, font_size * 1.25),
        build_paragraph(asset.name, REGULAR_FONT, font_size),
    ]
    text_block = KeepInFrame(max_width, max_height, paragraphs, mode="shrink")
    _, text_height = text_block.wrapOn(canvas, max_width, max_height)
    text_block.drawOn(canvas, left + qr_size, centre_y - text_height / 2)


def build_paragraph(text: str, font_name: str, font_size: float) -> Paragraph:
    style = ParagraphStyle(
        "label", fontName=font_name, fontSize=font_size, leading=font_size * 1.2, spaceAfter=font_size / 4
    )
    return Paragraph(escape(text), style)
