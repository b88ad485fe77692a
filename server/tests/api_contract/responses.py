from io import BytesIO
from zipfile import ZipFile

from pypdf import PdfReader

from tests.api_contract.example import OK


def get_outcome(response):
    """Return OK, or the error code of the response or of the first mutation that it rejects."""
    if response.headers.get("Content-Type") != "application/json":
        return response.reason_phrase if response.is_error else OK
    if response.is_error:
        return response.json()["error"]["code"]
    results = response.json()["results"] if response.url.path.endswith("/sync/push") else []
    return next((result["error"]["code"] for result in results if result["error"]), OK)


def extract_text(response):
    """Return the body as text, decompressing a PDF or a ZIP archive."""
    if response.content.startswith(b"%PDF"):
        return "".join(page.extract_text() for page in PdfReader(BytesIO(response.content)).pages)
    if response.content.startswith(b"PK"):
        with ZipFile(BytesIO(response.content)) as archive:
            return "".join(name + archive.read(name).decode(errors="replace") for name in archive.namelist())
    return response.text
