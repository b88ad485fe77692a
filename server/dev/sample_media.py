"""Generated images and audio, for the demo and for tests."""

import math
import struct
import wave
from io import BytesIO

from PIL import Image, ImageDraw, ImageOps

PHOTO_SIZE = (1200, 900)
CENTRE = (600, 450)
SAMPLE_RATE = 8000


def create_background(top_colour: str, bottom_colour: str) -> Image.Image:
    return ImageOps.colorize(Image.linear_gradient("L").resize(PHOTO_SIZE), top_colour, bottom_colour)


def get_polar_point(radius: float, degrees: float) -> tuple[float, float]:
    angle = math.radians(degrees)
    return CENTRE[0] + radius * math.cos(angle), CENTRE[1] + radius * math.sin(angle)


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=90)
    return buffer.getvalue()


def draw_seal_photo() -> bytes:
    image = create_background("#3B6E8F", "#14293A")
    canvas = ImageDraw.Draw(image)
    for radius, colour in [
        (360, "#7C8894"),
        (340, "#AAB4BE"),
        (210, "#20262C"),
        (165, "#D5DBE1"),
        (95, "#59636E"),
    ]:
        canvas.circle(CENTRE, radius, fill=colour)
    for degrees in range(30, 360, 60):
        canvas.regular_polygon((*get_polar_point(275, degrees), 36), 6, fill="#4A545E")
    for radius in (120, 138, 152):
        canvas.line([get_polar_point(radius, degrees) for degrees in range(20, 150, 5)], "#9A4A1C", 7)
    return encode_jpeg(image)


def draw_gauge_photo() -> bytes:
    image = create_background("#6B7785", "#262D36")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((550, 700, 650, 900), fill="#B08D3C")
    canvas.circle(CENTRE, 340, fill="#F4F1E8", outline="#1C2127", width=34)
    for degrees in range(135, 406, 27):
        colour = "#B91C1C" if degrees > 350 else "#1C2127"
        canvas.line([get_polar_point(235, degrees), get_polar_point(285, degrees)], colour, 12)
    canvas.line([CENTRE, get_polar_point(240, 200)], "#B91C1C", 16)
    canvas.circle(CENTRE, 34, fill="#1C2127")
    return encode_jpeg(image)


def synthesise_machine_hum(levels: list[int], duration_seconds: int) -> bytes:
    """Return a WAV file whose volume follows levels, which are percentages."""
    sample_count = SAMPLE_RATE * duration_seconds
    samples = [
        round(
            60 * levels[index * len(levels) // sample_count] * math.sin(math.tau * 200 * index / SAMPLE_RATE)
        )
        for index in range(sample_count)
    ]
    buffer = BytesIO()
    with wave.open(buffer, "wb") as file:
        file.setnchannels(1)
        file.setsampwidth(2)
        file.setframerate(SAMPLE_RATE)
        file.writeframes(struct.pack(f"{sample_count}h", *samples))
    return buffer.getvalue()
