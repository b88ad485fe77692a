from dataclasses import replace

import pytest

from tappet.copilot.interface import Copilot
from tappet.registry import create_services


@pytest.fixture
def set_copilot(app, settings, monkeypatch):
    def replace_copilot(copilot):
        services = create_services(settings, {Copilot: copilot})
        monkeypatch.setattr(app.state, "runtime", replace(app.state.runtime, services=services))

    return replace_copilot
