"""Requests go to an IP address, so these tests prove that the certificate must still match the host."""

import ssl

import httpx
import pytest
from cryptography import x509

from dev.fake_erp.server import FakeErpServer
from tests.certificates import write_certificate
from tests.erp.factories import build_row, check_connection


def create_tls_contexts(directory, host):
    """Return a server context with a self-signed certificate, and a client context that trusts it."""
    chain_path = directory / "server.pem"
    write_certificate(chain_path, x509.DNSName(host))
    server_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    server_context.load_cert_chain(chain_path)
    return server_context, ssl.create_default_context(cafile=chain_path)


@pytest.fixture
def tls_port(network, tmp_path):
    server_context, client_context = create_tls_contexts(tmp_path, "erp.example")
    network.addresses = ["127.0.0.1"]
    network.create_transport = lambda: httpx.AsyncHTTPTransport(verify=client_context)
    with FakeErpServer([build_row("SEA-035", 1)]) as server:
        server.socket = server_context.wrap_socket(server.socket, server_side=True)
        server.start_thread()
        yield server.server_port
        server.shutdown()


@pytest.mark.parametrize(("host", "expected_row_count"), [("erp.example", 1), ("other.example", 0)])
def test_certificate_must_match_the_endpoint_host(
    admin, settings, monkeypatch, tls_port, host, expected_row_count
):
    endpoint = f"https://{host}:{tls_port}"
    monkeypatch.setattr(settings, "erp_allowed_endpoints", [endpoint])

    assert check_connection(admin, endpoint=endpoint)["rowCount"] == expected_row_count
