import asyncio
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from dev.api_client import generate_id
from dev.sample_media import synthesise_machine_hum
from tappet.core.body_limit import MEGABYTE
from tappet.media.errors import MediaTooLargeError, UnsupportedFileError
from tappet.media.upload_parser import UploadParser
from tests.media_factories import build_image, download_file, upload_file

WAV = synthesise_machine_hum([50], 1)
FILE_PART_START = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


@pytest.fixture
def media_id():
    return generate_id()


def download_image(client, media_id, **parameters):
    return Image.open(BytesIO(download_file(client, media_id, params=parameters).content))


def build_exif(tags):
    exif = Image.Exif()
    exif.update(tags)
    return exif


@pytest.mark.parametrize("orientation", [5, 6])
def test_photo_is_stored_upright(admin, media_id, orientation):
    upload_file(admin, media_id, build_image(exif=build_exif({ExifTags.Base.Orientation: orientation})))

    assert download_image(admin, media_id).size == (600, 800)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_loses_its_location(admin, media_id, image_format):
    exif = build_exif({ExifTags.IFD.GPSInfo: {ExifTags.GPS.GPSMapDatum: "secret location"}})
    content = build_image(image_format, exif=exif, xmp=b"secret location", comment="secret location")
    upload_file(admin, media_id, content).raise_for_status()

    assert b"secret location" in content
    assert b"secret location" not in download_file(admin, media_id).content


def test_thumbnail_keeps_the_aspect_ratio(admin, media_id):
    upload_file(admin, media_id)

    assert download_image(admin, media_id, size="thumbnail").size == (480, 360)


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        pytest.param(WAV, "audio/wav", id="browser"),
        pytest.param(b"\0\0\0\x1cftypM4A \0\0\0\0M4A mp42isom", "audio/mp4", id="ios"),
        pytest.param(b"\0\0\0\x18ftypmp42\0\0\0\0isommp42", "audio/mp4", id="android"),
        pytest.param(b"%PDF-1.7\n", "application/pdf", id="pdf"),
    ],
)
def test_file_is_served_with_its_real_type(admin, media_id, content, expected_type):
    upload_file(admin, media_id, content)

    assert download_file(admin, media_id).headers["content-type"] == expected_type


@pytest.mark.parametrize(
    "content", [b"", b"<html></html>", build_image()[:900]], ids=["empty", "html", "truncated"]
)
def test_upload_rejects_a_file_that_only_claims_to_be_a_photo(admin, media_id, content):
    assert upload_file(admin, media_id, content).status_code == 415


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_upload_names_the_megapixel_limit(admin, media_id):
    response = upload_file(admin, media_id, build_image("PNG", size=(11_000, 11_000), mode="1"))

    assert response.status_code == 413
    assert "120 megapixels" in response.text


@pytest.mark.parametrize(
    ("signature", "expected_error", "expected_unread_count"),
    [(b"text", UnsupportedFileError, 39), (WAV[:44], MediaTooLargeError, 15)],
    ids=["type", "size"],
)
def test_parser_stops_reading_a_refused_file(signature, expected_error, expected_unread_count):
    chunks = [FILE_PART_START + signature, *[bytes(MEGABYTE)] * 40]

    async def stream_chunks():
        while chunks:
            yield chunks.pop(0)

    with pytest.raises(expected_error):
        asyncio.run(UploadParser(BytesIO()).parse_body("multipart/form-data; boundary=x", stream_chunks()))

    assert len(chunks) == expected_unread_count


@pytest.mark.parametrize(
    "options",
    [
        {"json": {}},
        {"files": {"file": WAV}, "data": {"id": "not an id"}},
        {"files": {"other": WAV}, "data": {"id": generate_id()}},
        {"content": FILE_PART_START + WAV, "headers": {"Content-Type": "multipart/form-data; boundary=x"}},
    ],
    ids=["not multipart", "invalid id", "no file", "incomplete"],
)
def test_upload_rejects_a_malformed_body(admin, options):
    assert admin.send_request("POST", "/media", **options).status_code == 422


def test_repeated_upload_keeps_the_first_file(admin, media_id):
    first_response = upload_file(admin, media_id, WAV)

    second_response = upload_file(admin, media_id)

    assert second_response.json() == first_response.json()
    assert download_file(admin, media_id).content == WAV


@pytest.mark.parametrize(
    ("range_header", "start", "stop"),
    [
        ("bytes=4-11", 4, 12),
        ("bytes=16000-", 16000, 16044),
        ("bytes=-4", 16040, 16044),
        ("bytes=9-99999", 9, 16044),
    ],
)
def test_range_request_returns_those_bytes(admin, media_id, range_header, start, stop):
    upload_file(admin, media_id, WAV)

    response = download_file(admin, media_id, headers={"Range": range_header})

    assert (response.status_code, response.content) == (206, WAV[start:stop])
    assert response.headers["content-range"] == f"bytes {start}-{stop - 1}/16044"


def test_range_beyond_the_file_is_unsatisfiable(admin, media_id):
    upload_file(admin, media_id, WAV)

    assert download_file(admin, media_id, headers={"Range": "bytes=16044-"}).status_code == 416


def test_pdf_is_served_uncompressed_with_its_length(operator):
    media_id = generate_id()
    content = b"%PDF-1.4\n".ljust(10_000)
    upload_file(operator, media_id, content)

    headers = download_file(operator, media_id).headers

    assert (headers.get("Content-Encoding"), headers["Content-Length"]) == (None, "10000")
