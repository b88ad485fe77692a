"""Production entry point of the API: `uvicorn tappet.main:app`."""

from tappet.app import create_app
from tappet.core.settings import Settings
from tappet.operations.logs import configure_logging
from tappet.operations.process import configure_process
from tappet.registry import create_services

configure_logging()
settings = Settings()
app = create_app(settings, create_services(settings))
configure_process()
