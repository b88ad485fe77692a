from contextlib import contextmanager
from uuid import uuid4

from fastapi.testclient import TestClient

from dev.fake_mailer import FakeMailer
from tappet.app import create_app
from tappet.core.settings import Settings
from tappet.erp.network import ErpNetwork
from tappet.mail.mailer import Mailer
from tappet.registry import create_services
from tests.erp.factories import FakeNetwork


@contextmanager
def open_isolated_client(database_url, media_directory):
    """Yield a client of an app with a fake mailer and ERP network, so that no input can open a socket."""
    settings = Settings(database_url=database_url, secret_key=uuid4().hex, media_directory=media_directory)
    app = create_app(settings, create_services(settings, {Mailer: FakeMailer(), ErpNetwork: FakeNetwork()}))
    with TestClient(app) as http_client:
        yield http_client
