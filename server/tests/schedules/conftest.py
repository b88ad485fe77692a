import pytest
import time_machine

from dev.api_client import sign_up_admin
from tests.schedules.plant import START_TIME, SchedulePlant


@pytest.fixture
def plant(http_client, runtime):
    with time_machine.travel(START_TIME) as clock:
        yield SchedulePlant(sign_up_admin(http_client), runtime, clock)
