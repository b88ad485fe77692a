import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr
from structlog.testing import capture_logs

from dev.api_client import PASSWORD, generate_email
from dev.services import create_dev_services
from tappet.app import create_app
from tests.support import get_error_code

BUNDLE_PATH = "/_expo/static/js/web/index-0123.js"


@pytest.fixture(scope="module")
def production_client(settings, tmp_path_factory):
    web_directory = tmp_path_factory.mktemp("web")
    (web_directory / "index.html").write_text("<title>Tappet</title>")
    bundle = web_directory / BUNDLE_PATH.lstrip("/")
    bundle.parent.mkdir(parents=True)
    bundle.write_text("console.log(1);" * 1000)
    overrides = {
        "web_directory": web_directory,
        "allow_sign_up": False,
        "metrics_token": SecretStr("scraper"),
    }
    return TestClient(create_app(settings.model_copy(update=overrides), create_dev_services(settings)))


def test_app_route_serves_the_index_page(production_client):
    assert production_client.get("/work-orders/42").text == "<title>Tappet</title>"


@pytest.mark.parametrize("path", ["/api/v1/missing", "/missing.js"])
def test_unknown_api_path_or_file_is_not_found(production_client, path):
    assert production_client.get(path).status_code == 404


@pytest.mark.parametrize(
    ("path", "expected_value"),
    [("/", "no-cache"), (BUNDLE_PATH, "public, max-age=31536000, immutable"), ("/api/v1/health", "no-store")],
)
def test_cache_control_matches_the_kind_of_response(production_client, path, expected_value):
    assert production_client.get(path).headers["Cache-Control"] == expected_value


def test_bundle_is_compressed(production_client):
    assert production_client.get(BUNDLE_PATH).headers["Content-Encoding"] == "gzip"


def test_index_page_cannot_be_framed(production_client):
    assert "frame-ancestors 'none'" in production_client.get("/").headers["Content-Security-Policy"]


def test_sign_up_can_be_closed(production_client):
    body = {"email": generate_email(), "password": PASSWORD, "displayName": "A", "organisationName": "B"}

    assert get_error_code(production_client.post("/api/v1/auth/sign-up", json=body)) == "sign_up_closed"


@pytest.mark.parametrize(("token", "expected_status"), [("scraper", 200), ("guess", 401)])
def test_metrics_require_their_token(production_client, token, expected_status):
    response = production_client.get("/api/v1/metrics", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == expected_status


def test_metrics_are_closed_without_a_configured_token(admin):
    assert admin.send_request("GET", "/metrics").status_code == 401


def test_each_response_has_its_own_request_id(http_client):
    assert len({http_client.get("/api/v1/health").headers["X-Request-Id"] for _ in range(2)}) == 2


def test_request_log_holds_the_route_name_and_no_input(admin):
    with capture_logs() as entries:
        admin.add_device()

    assert [entry | {"duration_ms": 0} for entry in entries] == [
        {
            "event": "request",
            "log_level": "info",
            "method": "POST",
            "route": "sign_in",
            "status": 200,
            "duration_ms": 0,
        }
    ]
