from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm

from tappet.pdf.fonts import BOLD_FONT, REGULAR_FONT

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 18 * mm
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN

BRAND_COLOR = HexColor("#023E8A")
TEXT_COLOR = HexColor("#111827")
SECONDARY_COLOR = HexColor("#5B6777")
RULE_COLOR = HexColor("#D7DCE3")
TINT_COLOR = HexColor("#F1F5F9")
SUCCESS_COLOR = HexColor("#047857")
DANGER_COLOR = HexColor("#B91C1C")
WARNING_COLOR = HexColor("#92400E")

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9, leading=12.5, textColor=TEXT_COLOR)
STRONG = BODY.clone("strong", fontName=BOLD_FONT)
CAPTION = BODY.clone("caption", fontSize=7.5, leading=10, textColor=SECONDARY_COLOR)
TITLE = STRONG.clone("title", fontSize=17, leading=21)
STATUS = STRONG.clone("status", fontSize=13, leading=21, alignment=TA_RIGHT)
HEADING = STRONG.clone("heading", fontSize=11, leading=14, spaceBefore=14, spaceAfter=6)
