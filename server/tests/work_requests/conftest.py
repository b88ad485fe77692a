import pytest

from dev.api_client import generate_id, read_json
from tests.media_factories import build_image


@pytest.fixture
def link_url(manager, site_id):
    return read_json(manager.send_request("PUT", f"/work-request-links/{site_id}"))["url"]


@pytest.fixture
def post_form(http_client, link_url):
    def send_form(*, photo=b"", **fields):
        defaults = {
            "formId": generate_id(),
            "description": "Water on the floor",
            "location": "Line 1",
            "requesterName": "Sam Reed",
        }
        return http_client.post(link_url, data={**defaults, **fields}, files={"photo": ("photo.jpg", photo)})

    return send_form


@pytest.fixture
def work_request(manager, post_form):
    post_form(photo=build_image())
    return manager.list_records("workRequests")[0]
