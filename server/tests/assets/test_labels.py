from io import BytesIO

import pytest
from pypdf import PdfReader
from reportlab.lib.units import mm

from tappet.assets.label_sheets import LABEL_SHEETS
from tests.factories import create_asset


def request_labels(client, assets, **fields):
    body = {"assetIds": [asset["id"] for asset in assets], "sheetFormat": "a4_21", **fields}
    return client.send_request("POST", "/assets/labels", json=body)


def read_pages(client, assets, **fields):
    return PdfReader(BytesIO(request_labels(client, assets, **fields).content)).pages


def test_label_shows_name_and_code_as_plain_text(manager, site_id):
    asset = create_asset(manager, site_id, name="<b>Фильтр</b> & co", code="Kühl/1")

    [page] = read_pages(manager, [asset])

    assert page.extract_text().split() == ["Kühl/1", "<b>Фильтр</b>", "&", "co"]


def test_label_keeps_the_whole_of_a_maximum_length_name(manager, site_id):
    asset = create_asset(manager, site_id, name="W" * 120)

    [page] = read_pages(manager, [asset], sheetFormat="letter_30")

    assert page.extract_text().count("W") == 120


def test_label_has_no_raster_image(manager, asset):
    [page] = read_pages(manager, [asset])

    assert len(page.images) == 0


@pytest.mark.parametrize(("sheet_format", "expected_size"), [("a4_8", (595, 842)), ("letter_10", (612, 792))])
def test_page_has_the_size_of_the_sheet_format(manager, asset, sheet_format, expected_size):
    [page] = read_pages(manager, [asset], sheetFormat=sheet_format)

    assert (round(page.mediabox.width), round(page.mediabox.height)) == expected_size


@pytest.mark.parametrize(
    ("sheet_format", "expected_left_mm", "expected_top_mm"),
    [
        ("a4_21", 139.3, 243.75),
        ("a4_8", 106.3, 216.2),
        ("letter_30", 144.5, 241.3),
        ("letter_10", 110.3, 215.9),
    ],
)
def test_last_label_is_at_its_template_position(sheet_format, expected_left_mm, expected_top_mm):
    sheet = LABEL_SHEETS[sheet_format]

    left, bottom = sheet.get_label_origin(sheet.label_count - 1)

    top = sheet.page_size[1] - bottom - sheet.label_height
    assert (left / mm, top / mm) == pytest.approx((expected_left_mm, expected_top_mm), abs=0.1)


@pytest.mark.parametrize(("skip_count", "expected_page_count"), [(19, 1), (20, 2)])
def test_labels_continue_on_a_new_page(manager, asset, skip_count, expected_page_count):
    assert len(read_pages(manager, [asset, asset], skipCount=skip_count)) == expected_page_count


def test_skip_count_of_a_whole_sheet_is_rejected(manager, asset):
    assert request_labels(manager, [asset], skipCount=21).status_code == 422


def test_operator_cannot_print_labels(operator, asset):
    assert request_labels(operator, [asset]).status_code == 403


@pytest.mark.parametrize("client_name", ["other_site_manager", "other_organisation_admin"])
def test_asset_outside_the_scope_is_not_found(request, client_name, asset):
    assert request_labels(request.getfixturevalue(client_name), [asset]).status_code == 404
