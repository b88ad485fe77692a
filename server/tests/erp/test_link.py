import logging

import pytest
from pydantic import SecretStr
from sqlalchemy import text

from dev.fake_erp.server import FAKE_ERP_SECRET
from tappet.erp.encryption import decrypt_secret, encrypt_secret
from tappet.erp.errors import ErpError
from tests.erp.factories import build_connection, save_link, sync_link
from tests.support import get_error_code

pytestmark = pytest.mark.usefixtures("network")


@pytest.mark.parametrize(
    ("method", "path"), [("GET", ""), ("PUT", ""), ("DELETE", ""), ("POST", "/test"), ("POST", "/sync")]
)
def test_link_requires_an_admin(manager, method, path):
    assert manager.send_request(method, f"/erp-link{path}").status_code == 403


def test_link_is_invisible_to_another_organisation(admin, other_organisation_admin):
    save_link(admin)

    assert other_organisation_admin.send_request("GET", "/erp-link").json() is None


def test_warehouse_cannot_map_to_a_site_of_another_organisation(site_id, other_organisation_admin):
    assert save_link(other_organisation_admin, warehouseSites={"Main": site_id}).status_code == 404


@pytest.mark.parametrize(
    "endpoint",
    ["erp.example", "ftp://erp.example", "https://user:password@erp.example", "https://erp.example:99999"],
)
def test_malformed_endpoint_is_rejected(admin, endpoint):
    assert get_error_code(save_link(admin, endpoint=endpoint)) == "validation_error"


def test_secret_is_encrypted_at_rest(admin, runtime):
    save_link(admin)

    with runtime.session_factory.begin() as session:
        stored_row = session.scalars(
            text("SELECT CAST(erp_links AS text) FROM erp_links WHERE org_id = :org_id"),
            {"org_id": admin.org_id},
        ).one()

    assert FAKE_ERP_SECRET not in stored_row


def test_secret_is_never_returned_or_logged(admin, caplog, capsys):
    caplog.set_level(logging.DEBUG)

    outputs = [
        save_link(admin).text,
        save_link(admin, secret=f"{FAKE_ERP_SECRET}\ninvalid").text,
        sync_link(admin),
        admin.send_request("GET", "/erp-link").text,
        admin.pull_changes().records,
    ]

    assert FAKE_ERP_SECRET not in str([outputs, caplog.text, capsys.readouterr()])


@pytest.mark.parametrize("change", [{"endpoint": "https://other.example"}, {"kind": "odoo"}])
def test_saving_a_changed_connection_requires_the_secret(admin, change):
    save_link(admin)

    assert get_error_code(save_link(admin, secret=None, **change)) == "erp_secret_required"


def test_testing_a_changed_endpoint_requires_the_secret(admin):
    save_link(admin)

    response = admin.send_request(
        "POST", "/erp-link/test", json=build_connection(endpoint="https://other.example", secret=None)
    )

    assert get_error_code(response) == "erp_secret_required"


def test_unchanged_connection_keeps_the_secret(admin, site_id, network):
    save_link(admin)
    save_link(admin, secret=None, warehouseSites={"Main": site_id})

    sync_link(admin)

    assert network.requests[0].headers["Authorization"] == f"Bearer {FAKE_ERP_SECRET}"


def test_changed_secret_key_asks_for_the_secret_again(settings):
    encrypted_secret = encrypt_secret(settings, SecretStr(FAKE_ERP_SECRET))
    changed_settings = settings.model_copy(update={"secret_key": SecretStr("k" * 32)})

    with pytest.raises(ErpError, match="unreadable_secret"):
        decrypt_secret(changed_settings, encrypted_secret)
