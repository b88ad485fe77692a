from dataclasses import replace

import pytest
from sqlalchemy import delete

from dev.fake_erp.server import FakeErpServer
from tappet.core.runtime import Services
from tappet.erp.network import ErpNetwork
from tappet.models.erp import ErpLink
from tests.erp.factories import FakeNetwork


@pytest.fixture(autouse=True)
def delete_links(runtime):
    """Keep a later test's worker job from syncing this test's link."""
    yield
    with runtime.session_factory.begin() as session:
        session.execute(delete(ErpLink))


@pytest.fixture
def network(app, monkeypatch):
    network = FakeNetwork()
    monkeypatch.setattr(
        app.state, "runtime", replace(app.state.runtime, services=Services({ErpNetwork: network}))
    )
    return network


@pytest.fixture
def erp_server(settings, monkeypatch):
    """A local ERP with pages of 2 rows, which the settings allow."""
    with FakeErpServer([], max_page_size=2) as server:
        monkeypatch.setattr(settings, "erp_allowed_endpoints", [server.url])
        server.start_thread()
        yield server
        server.shutdown()
