"""Every test here uses FakeNetwork, so no request or DNS query leaves the process."""

import httpx
import pytest

from tappet.erp.errors import ErpError
from tests.erp.factories import (
    ENDPOINT,
    PUBLIC_ADDRESS,
    build_page_response,
    check_connection,
    fetch_endpoint_rows,
    save_link,
    sync_link,
)
from tests.support import get_error_code

pytestmark = pytest.mark.usefixtures("network")

NON_PUBLIC_ADDRESSES = [
    "127.0.0.1",
    "0.0.0.0",
    "10.0.0.5",
    "172.16.0.5",
    "192.168.1.5",
    "169.254.1.5",
    "100.64.0.5",
    "224.0.0.5",
    "::1",
    "fe80::5",
    "fd00::5",
    "::ffff:10.0.0.5",
    "64:ff9b::a00:5",
    "2002:a00:5::",
]
CROSS_ORIGIN_URLS = [
    "https://10.0.0.5/",
    "//169.254.1.5/",
    "https://other.example/",
    "http://erp.example/",
    f"{ENDPOINT}:8443/",
]


@pytest.mark.parametrize("address", NON_PUBLIC_ADDRESSES)
def test_host_with_any_non_public_address_is_refused(app, network, address):
    network.addresses = [PUBLIC_ADDRESS, address]

    with pytest.raises(ErpError, match="address_refused"):
        fetch_endpoint_rows(app)
    assert network.requests == []


@pytest.mark.parametrize(
    "endpoint", ["https://127.0.0.1", "https://[::1]", "https://169.254.1.5", "http://erp.example"]
)
def test_refused_endpoint_cannot_be_saved(admin, endpoint):
    assert get_error_code(save_link(admin, endpoint=endpoint)) == "erp_endpoint_refused"


def test_sync_refuses_a_host_that_became_private_after_saving(admin, network):
    save_link(admin)
    network.addresses = ["10.0.0.5"]

    assert sync_link(admin)["lastFailure"]["code"] == "address_refused"
    assert network.requests == []


def test_request_goes_to_the_checked_address_under_the_host_name(admin, network):
    check_connection(admin)

    [request] = network.requests
    assert request.url.host == PUBLIC_ADDRESS
    assert request.headers["Host"] == request.extensions["sni_hostname"] == "erp.example"


@pytest.mark.parametrize("url", CROSS_ORIGIN_URLS)
def test_cross_origin_redirect_is_not_followed(app, network, url):
    network.responses = [httpx.Response(302, headers={"Location": url})]

    with pytest.raises(ErpError, match="cross_origin_link"):
        fetch_endpoint_rows(app)
    assert len(network.requests) == 1


@pytest.mark.parametrize(
    ("kind", "response"),
    [
        ("tappet_json", build_page_response(next="https://10.0.0.5/")),
        ("sap_odata", httpx.Response(200, json={"d": {"results": [], "__next": "https://10.0.0.5/"}})),
    ],
)
def test_cross_origin_next_link_is_not_followed(app, network, kind, response):
    network.responses = [response]

    with pytest.raises(ErpError, match="cross_origin_link"):
        fetch_endpoint_rows(app, kind)
    assert len(network.requests) == 1


def test_same_origin_redirect_is_followed(admin, network):
    network.responses = [httpx.Response(308, headers={"Location": "/stock"})]

    assert check_connection(admin)["rowCount"] == 1


@pytest.mark.parametrize(
    ("endpoint", "expected_request_count"),
    [("http://erp.example:8080/stock", 1), ("http://erp.example:8081", 0)],
)
def test_settings_allow_exactly_the_listed_origin(
    admin, network, settings, monkeypatch, endpoint, expected_request_count
):
    monkeypatch.setattr(settings, "erp_allowed_endpoints", ["http://erp.example:8080"])
    network.addresses = ["10.0.0.5"]

    check_connection(admin, endpoint=endpoint)

    assert len(network.requests) == expected_request_count
