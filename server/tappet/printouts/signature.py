import re

from reportlab.graphics.shapes import Drawing, Line, PolyLine

from tappet.printouts.styles import RULE_COLOR, TEXT_COLOR

VIEW_BOX_WIDTH, VIEW_BOX_HEIGHT = 300, 100
SCALE = 0.6
ROUND_LINE_STYLE = 1
NUMBER_PATTERN = re.compile(r"-?\d*\.?\d+")


def build_signature_drawing(svg_path: str) -> Drawing:
    """Draw svg_path as the app records it: each stroke is an M command followed by absolute L commands."""
    drawing = Drawing(VIEW_BOX_WIDTH * SCALE, VIEW_BOX_HEIGHT * SCALE)
    drawing.add(Line(0, 0, drawing.width, 0, strokeColor=RULE_COLOR))
    for stroke in svg_path.split("M"):
        numbers = [float(number) for number in NUMBER_PATTERN.findall(stroke)]
        points = [convert_point(x, y) for x, y in zip(numbers[::2], numbers[1::2], strict=False)]
        if points:
            # Repeating the first point makes a stroke of one point visible as a dot.
            drawing.add(
                PolyLine(
                    [points[0], *points],
                    strokeColor=TEXT_COLOR,
                    strokeWidth=1.3,
                    strokeLineCap=ROUND_LINE_STYLE,
                    strokeLineJoin=ROUND_LINE_STYLE,
                )
            )
    return drawing


def convert_point(x: float, y: float) -> tuple[float, float]:
    """Clamp an SVG point to the view box and convert it to drawing coordinates, whose y axis points up."""
    return min(max(x, 0), VIEW_BOX_WIDTH) * SCALE, (VIEW_BOX_HEIGHT - min(max(y, 0), VIEW_BOX_HEIGHT)) * SCALE
