"""Each test process has one migrated database, and each test has its own organisation in it."""

from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from dev.api_client import sign_up_admin
from dev.databases import create_temporary_database
from dev.services import create_dev_services
from tappet.accounts.passwords import get_password_context
from tappet.app import create_app
from tappet.core.settings import Settings
from tests.factories import create_asset, create_work_order
from tests.member_factories import insert_member


@pytest.fixture(scope="session", autouse=True)
def reduce_password_hash_cost():
    get_password_context().update(argon2__memory_cost=8, argon2__rounds=1)


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            secret_key=uuid4().hex,
            media_directory=tmp_path_factory.mktemp("media"),
        )


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings, create_dev_services(settings))


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture(scope="session")
def shared_client(app):
    """Runs the lifespan once, and serves all requests on one event loop."""
    with TestClient(ProxyHeadersMiddleware(app, trusted_hosts="*")) as client:
        yield client


@pytest.fixture
def http_client(shared_client):
    """A client with its own address, so that tests share no rate limit."""
    shared_client.headers["X-Forwarded-For"] = uuid4().hex
    return shared_client


@pytest.fixture
def admin(http_client):
    return sign_up_admin(http_client)


@pytest.fixture
def site_id(admin):
    return admin.create_site("Riverside")


@pytest.fixture
def other_site_id(admin):
    return admin.create_site("North depot")


@pytest.fixture
def manager(runtime, admin, site_id):
    return insert_member(runtime, admin, "Dana Okafor", "manager", site_id)


@pytest.fixture
def operator(runtime, admin, manager, site_id):
    return insert_member(runtime, admin, "Luis Moreno", "operator", site_id, manager_id=manager.user_id)


@pytest.fixture
def other_site_manager(runtime, admin, other_site_id):
    return insert_member(runtime, admin, "Nora North", "manager", other_site_id)


@pytest.fixture
def other_organisation_admin(http_client):
    return sign_up_admin(http_client, "Another Plant")


@pytest.fixture
def asset(manager, site_id):
    return create_asset(manager, site_id)


@pytest.fixture
def work_order(manager, site_id):
    return create_work_order(manager, site_id)
