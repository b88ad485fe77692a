"""DejaVu Sans, which covers accented Latin, Cyrillic and Greek, unlike the PDF standard fonts."""

from threading import Lock

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.pdfdoc import PDFDocument
from reportlab.pdfbase.ttfonts import TTFError, TTFont

from tappet.core.errors import ServiceUnavailableError

REGULAR_FONT = "DejaVuSans"
BOLD_FONT = "DejaVuSans-Bold"

_font_lock = Lock()


class FontMissingError(ServiceUnavailableError):
    code = "pdf_font_missing"


class ThreadSafeFont(TTFont):
    """ReportLab subsets a font through one read offset, which concurrent documents would share."""

    def addObjects(self, doc: PDFDocument) -> None:  # noqa: N802
        with _font_lock:
            super().addObjects(doc)


def register_fonts() -> None:
    """Register REGULAR_FONT and BOLD_FONT, unless they are registered. Call it before drawing text."""
    with _font_lock:
        for font_name in (REGULAR_FONT, BOLD_FONT):
            if font_name not in pdfmetrics.getRegisteredFontNames():
                pdfmetrics.registerFont(load_font(font_name))


def load_font(font_name: str) -> TTFont:
    """Load font_name from the system's font directories. Raises FontMissingError if it is absent."""
    try:
        return ThreadSafeFont(font_name, f"{font_name}.ttf")
    except TTFError as error:
        raise FontMissingError(
            f"{font_name}.ttf is not installed on the server; install fonts-dejavu-core (Debian, Ubuntu) "
            "or font-dejavu (Homebrew) and restart it"
        ) from error
