from tappet.core.runtime import Services
from tappet.core.settings import Settings
from tappet.registry import create_services


def create_dev_services(settings: Settings) -> Services:
    """Create the services of development and tests."""
    return create_services(settings)
