from dev.fake_mailer import FakeMailer
from tappet.core.runtime import Services
from tappet.core.settings import Settings
from tappet.mail.mailer import Mailer
from tappet.registry import create_services


def create_dev_services(settings: Settings) -> Services:
    """Create the services of development and tests."""
    fakes: dict[type, object] = {}
    if settings.smtp_url is None:
        fakes[Mailer] = FakeMailer()
    return create_services(settings, fakes)
