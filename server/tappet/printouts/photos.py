from collections.abc import Sequence
from io import BytesIO
from uuid import UUID

import PIL.Image
from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Image, Spacer

from tappet.media.service import read_media
from tappet.printouts import styles
from tappet.printouts.flowables import GRID_COLUMN_WIDTH, build_grid, build_section, build_text
from tappet.printouts.source import PrintoutSource

PHOTO_SIZE = GRID_COLUMN_WIDTH - 3 * mm
# 300 dots per inch at PHOTO_SIZE.
MAX_PHOTO_PIXELS = 650


def build_photo_section(source: PrintoutSource, photos: Sequence[tuple[UUID, str]]) -> list[Flowable]:
    """Build a grid from pairs of a media id and its caption."""
    if not photos:
        return []
    cells = [
        [build_photo(source, media_id), Spacer(0, 3), build_text(caption, styles.CAPTION)]
        for media_id, caption in photos
    ]
    return build_section("Photos", build_grid(cells), min_height=PHOTO_SIZE + 30 * mm)


def build_photo(source: PrintoutSource, media_id: UUID) -> Flowable:
    content = read_media(source.runtime, source.session, media_id)
    if content is None:
        return build_text("This photo has not been uploaded yet.", color=styles.WARNING_COLOR)
    return Image(downscale_photo(content), PHOTO_SIZE, PHOTO_SIZE, kind="proportional", hAlign="LEFT")


def downscale_photo(content: bytes) -> BytesIO:
    with PIL.Image.open(BytesIO(content)) as image:
        image.thumbnail((MAX_PHOTO_PIXELS, MAX_PHOTO_PIXELS), reducing_gap=1)
        background = PIL.Image.new("RGBA", image.size, "white")
        opaque_image = PIL.Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    output = BytesIO()
    opaque_image.save(output, "JPEG", quality=75)
    output.seek(0)
    return output
