"""Encodes an uploaded image again, upright and without its metadata."""

from io import BytesIO
from threading import Semaphore

from PIL import Image, ImageOps

from tappet.media.errors import MediaTooLargeError, UnsupportedFileError

MAX_MEGAPIXELS = 120
THUMBNAIL_SIZE = (480, 480)
JPEG_QUALITY = 88

Image.MAX_IMAGE_PIXELS = MAX_MEGAPIXELS * 1_000_000

# A decoded image takes up to 480 MB.
DECODER_SLOTS = Semaphore(2)


def convert_image(content: bytes, content_type: str) -> tuple[bytes, bytes]:
    """Return the image as content_type, and its JPEG thumbnail."""
    with DECODER_SLOTS:
        image = decode_upright_image(content)
        converted_content = encode_image(image, "PNG" if content_type == "image/png" else "JPEG")
        image.thumbnail(THUMBNAIL_SIZE)
        return converted_content, encode_image(image, "JPEG")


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
