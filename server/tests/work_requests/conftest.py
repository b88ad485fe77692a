from io import BytesIO

import pytest
from PIL import Image

from dev.api_client import generate_id, read_json


@pytest.fixture
def link_url(manager, site_id):
    return read_json(manager.send_request("PUT", f"/work-request-links/{site_id}"))["url"]


@pytest.fixture
def post_form(http_client, link_url):
    def post(*, photo=b"", **fields):
        defaults = {
            "formId": generate_id(),
            "description": "Water on the floor",
            "location": "Line 1",
            "requesterName": "Sam Reed",
        }
        return http_client.post(link_url, data={**defaults, **fields}, files={"photo": ("photo.jpg", photo)})

    return post


@pytest.fixture
def photo():
    output = BytesIO()
    Image.new("RGB", (40, 30), "blue").save(output, "JPEG")
    return output.getvalue()


@pytest.fixture
def work_request(manager, post_form, photo):
    post_form(photo=photo)
    return manager.list_records("workRequests")[0]
