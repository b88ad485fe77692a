import pytest

from tappet.pdf.fonts import FontMissingError, load_font


def test_missing_font_error_names_the_package():
    with pytest.raises(FontMissingError, match="fonts-dejavu-core"):
        load_font("AbsentFont")
