from io import BytesIO

from pypdf import PdfReader


def read_pages(response):
    return PdfReader(BytesIO(response.raise_for_status().content)).pages


def read_text(response):
    return " ".join(word for page in read_pages(response) for word in page.extract_text().split())
