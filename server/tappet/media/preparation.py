"""Validates a file and converts it to the form in which it is stored."""

from dataclasses import dataclass
from io import BytesIO
from threading import Semaphore

from PIL import Image, ImageOps

from tappet.media.errors import MediaTooLargeError, UnsupportedFileError
from tappet.media.file_types import FileType, detect_file_type

MAX_MEGAPIXELS = 120
THUMBNAIL_SIZE = (480, 480)
JPEG_QUALITY = 88

Image.MAX_IMAGE_PIXELS = MAX_MEGAPIXELS * 1_000_000

# A decoded image takes up to 480 MB.
DECODER_SLOTS = Semaphore(2)


@dataclass(frozen=True)
class PreparedFile:
    file_type: FileType
    content: bytes
    thumbnail: bytes | None = None


def prepare_file(content: bytes) -> PreparedFile:
    file_type = detect_file_type(content)
    file_type.check_size(len(content))
    if file_type.kind != "image":
        return PreparedFile(file_type, content)
    with DECODER_SLOTS:
        image = decode_upright_image(content)
        clean_content = encode_image(image, "PNG" if file_type.content_type == "image/png" else "JPEG")
        image.thumbnail(THUMBNAIL_SIZE)
        return PreparedFile(file_type, clean_content, encode_image(image, "JPEG"))


def decode_upright_image(content: bytes) -> Image.Image:
    """Decode to RGB with the EXIF orientation applied, and drop all metadata but the colour profile."""
    size_error = MediaTooLargeError(f"The image exceeds the limit of {MAX_MEGAPIXELS} megapixels")
    try:
        source = Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
        if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
            raise size_error
        ImageOps.exif_transpose(source, in_place=True)
        image = convert_to_rgb(source)
    except Image.DecompressionBombError as error:
        raise size_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedFileError("The image is damaged and cannot be decoded") from error
    image.info = {"icc_profile": source.info.get("icc_profile") if source.mode.startswith("RGB") else None}
    return image


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image if image.mode == "RGB" else image.convert("RGB")


def encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, quality=JPEG_QUALITY, icc_profile=image.info["icc_profile"])
    return buffer.getvalue()
