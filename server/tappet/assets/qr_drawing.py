from itertools import groupby

from qrcode import QRCode
from reportlab.pdfgen.canvas import Canvas

QUIET_ZONE_MODULE_COUNT = 4
# Every mask is valid, and comparing all eight takes two thirds of the time of a label.
MASK_PATTERN = 2


def draw_qr_code(canvas: Canvas, text: str, *, x: float, y: float, size: float) -> None:
    """Draw text as a vector QR code whose bottom left corner is (x, y). size includes the quiet zone."""
    qr_code = QRCode(border=QUIET_ZONE_MODULE_COUNT, mask_pattern=MASK_PATTERN)
    qr_code.add_data(text)
    matrix = qr_code.get_matrix()
    # One path, because viewers draw hairline gaps between separately filled rectangles.
    path = canvas.beginPath()
    for row_index, row in enumerate(reversed(matrix)):
        column_index = 0
        for is_dark, modules in groupby(row):
            run_length = len(list(modules))
            if is_dark:
                path.rect(column_index, row_index, run_length, 1)
            column_index += run_length
    canvas.saveState()
    canvas.translate(x, y)
    canvas.scale(size / len(matrix), size / len(matrix))
    canvas.setFillGray(0)
    canvas.drawPath(path, stroke=0, fill=1)
    canvas.restoreState()
