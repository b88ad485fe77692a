"""Development entry point of the API: `uvicorn dev.main:app`."""

from dev.request_links import override_request_link_url
from dev.services import create_dev_services
from dev.settings import load_dev_settings
from tappet.app import create_app

settings = load_dev_settings()
app = create_app(settings, create_dev_services(settings))
override_request_link_url(app)
