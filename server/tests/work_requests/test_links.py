from io import BytesIO

import pytest
from pypdf import PdfReader


def test_link_starts_with_the_public_url(runtime, link_url):
    assert link_url.startswith(f"{runtime.settings.public_url}/request/")


def test_revoked_link_takes_no_request(manager, site_id, post_form):
    manager.send_request("DELETE", f"/work-request-links/{site_id}")

    assert post_form().status_code == 404
    assert manager.list_records("workRequests") == []


def test_enabling_again_does_not_restore_a_revoked_link(manager, site_id, http_client, link_url):
    manager.send_request("DELETE", f"/work-request-links/{site_id}")

    manager.send_request("PUT", f"/work-request-links/{site_id}")

    assert http_client.get(link_url).status_code == 404


def test_enabling_an_active_link_keeps_its_url(manager, site_id, link_url):
    assert manager.send_request("PUT", f"/work-request-links/{site_id}").json()["url"] == link_url


def test_poster_shows_the_site_and_the_link(manager, site_id, link_url):
    response = manager.send_request("GET", f"/work-request-links/{site_id}/poster")

    [page] = PdfReader(BytesIO(response.content)).pages
    assert {"Riverside", link_url} <= set(page.extract_text().split())


@pytest.mark.usefixtures("link_url")
def test_manager_of_another_site_is_not_given_the_link(other_site_manager):
    assert other_site_manager.send_request("GET", "/work-request-links").json() == []


@pytest.mark.parametrize(("client_name", "expected_status"), [("operator", 403), ("other_site_manager", 404)])
def test_enabling_requires_a_manager_of_the_site(request, site_id, client_name, expected_status):
    response = request.getfixturevalue(client_name).send_request("PUT", f"/work-request-links/{site_id}")

    assert response.status_code == expected_status
