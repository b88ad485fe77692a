import pytest

from tests.edit_limits.factories import NOON


@pytest.fixture(autouse=True)
def set_clock_to_noon(time_machine):
    time_machine.move_to(NOON)
