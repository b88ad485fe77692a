import pytest

from dev.api_client import generate_id
from tests.media_factories import build_image, download_file, upload_file


def upload_sample(client, file_format):
    media_id = generate_id()
    upload_file(client, media_id, build_image(file_format)).raise_for_status()
    return media_id


def get_download_status(client, media_id):
    return download_file(client, media_id).status_code


def set_photo(client, asset, photo_id):
    client.apply_mutation("asset.update", {"id": asset["id"], "fields": {"photoId": photo_id}})


def build_document_payload(asset, media_id):
    return {"id": media_id, "assetId": asset["id"], "name": "Manual.pdf", "kind": "pdf"}


@pytest.fixture
def document_id(manager, asset):
    media_id = upload_sample(manager, "PDF")
    manager.apply_mutation("asset_document.add", build_document_payload(asset, media_id))
    return media_id


@pytest.mark.parametrize(
    ("client_name", "expected_status"),
    [("operator", 200), ("other_site_manager", 404), ("other_organisation_admin", 404)],
)
def test_document_is_readable_only_at_its_site(request, document_id, client_name, expected_status):
    assert get_download_status(request.getfixturevalue(client_name), document_id) == expected_status


def test_operator_cannot_add_a_document(operator, asset):
    assert (
        operator.try_mutation("asset_document.add", build_document_payload(asset, generate_id()))
        == "forbidden"
    )


def test_operator_cannot_remove_a_document(operator, asset, document_id):
    payload = {"id": document_id, "assetId": asset["id"]}

    assert operator.try_mutation("asset_document.remove", payload) == "forbidden"


def test_removed_document_cannot_be_downloaded(manager, asset, document_id):
    manager.apply_mutation("asset_document.remove", {"id": document_id, "assetId": asset["id"]})

    assert get_download_status(manager, document_id) == 404


def test_asset_deletion_removes_its_documents(manager, asset, document_id):
    manager.apply_mutation("asset.delete", {"id": asset["id"]})

    assert get_download_status(manager, document_id) == 404


def test_only_the_current_photo_is_readable(manager, operator, asset):
    previous_id, current_id = upload_sample(manager, "JPEG"), upload_sample(manager, "JPEG")
    set_photo(manager, asset, previous_id)

    set_photo(manager, asset, current_id)

    assert (get_download_status(operator, previous_id), get_download_status(operator, current_id)) == (
        404,
        200,
    )
