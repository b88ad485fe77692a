import os

from dev.fake_copilot import FakeCopilot
from dev.fake_mailer import FakeMailer
from tappet.copilot.interface import Copilot
from tappet.core.runtime import Services
from tappet.core.settings import Settings
from tappet.mail.mailer import Mailer
from tappet.registry import create_services


def create_dev_services(settings: Settings) -> Services:
    """Create the services of development and tests."""
    fakes: dict[type, object] = {}
    if settings.smtp_url is None:
        fakes[Mailer] = FakeMailer()
    if os.environ.get("FAKE_COPILOT"):
        fakes[Copilot] = FakeCopilot()
    return create_services(settings, fakes)
