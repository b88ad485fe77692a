from io import BytesIO

from reportlab.lib.colors import HexColor, white
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas

from tappet.assets.qr_drawing import draw_qr_code
from tappet.pdf.fonts import BOLD_FONT, REGULAR_FONT, register_fonts

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 14 * mm
MAX_TEXT_WIDTH = PAGE_WIDTH - 4 * MARGIN
BANNER_HEIGHT = 62 * mm
QR_SIZE = 122 * mm

BRAND_COLOR = HexColor("#023E8A")
TEXT_COLOR = HexColor("#111827")
SECONDARY_TEXT_COLOR = HexColor("#5B6777")


def render_poster(*, site_name: str, url: str) -> bytes:
    """Render the one-page PDF whose QR code opens url."""
    register_fonts()
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4)
    canvas.setTitle(f"Request poster, {site_name}")

    banner_y = PAGE_HEIGHT - MARGIN - BANNER_HEIGHT
    canvas.setFillColor(BRAND_COLOR)
    canvas.roundRect(MARGIN, banner_y, PAGE_WIDTH - 2 * MARGIN, BANNER_HEIGHT, 8 * mm, stroke=0, fill=1)
    canvas.setFillColor(white)
    draw_centred_line(canvas, "Something broken?", y=banner_y + 33 * mm, font=BOLD_FONT, max_size=42)
    draw_centred_line(canvas, site_name, y=banner_y + 16 * mm, font=REGULAR_FONT, max_size=22)

    draw_qr_code(canvas, url, x=(PAGE_WIDTH - QR_SIZE) / 2, y=84 * mm, size=QR_SIZE)

    canvas.setFillColor(TEXT_COLOR)
    draw_centred_line(canvas, "Scan to tell maintenance", y=62 * mm, font=BOLD_FONT, max_size=28)
    instruction = "Use your phone’s camera. You need no app and no account."
    draw_centred_line(canvas, instruction, y=49 * mm, font=REGULAR_FONT, max_size=15)
    canvas.setFillColor(SECONDARY_TEXT_COLOR)
    draw_centred_line(canvas, url, y=24 * mm, font=REGULAR_FONT, max_size=11)
    canvas.save()
    return output.getvalue()


def draw_centred_line(canvas: Canvas, text: str, *, y: float, font: str, max_size: float) -> None:
    """Draw text at max_size, or smaller if it would exceed MAX_TEXT_WIDTH."""
    canvas.setFont(
        font, max_size * MAX_TEXT_WIDTH / max(MAX_TEXT_WIDTH, canvas.stringWidth(text, font, max_size))
    )
    canvas.drawCentredString(PAGE_WIDTH / 2, y, text)
