from datetime import UTC, datetime

import pytest
import time_machine

from dev.fake_copilot import CANNED_ANSWER, FakeCopilot
from tappet.copilot.requests import REQUEST_TIMEOUT, RETENTION_PERIOD, delete_expired_requests
from tests.copilot.factories import ask_copilot, get_request, post_question


def test_new_request_is_pending(manager, asset):
    assert post_question(manager, asset, "How healthy is it?").json()["status"] == "pending"


@pytest.mark.parametrize("prompt", [" ", "x" * 2001, "seal\x00"])
def test_invalid_prompt_is_rejected(manager, asset, prompt):
    assert post_question(manager, asset, prompt).status_code == 422


def test_answer_comes_from_the_provided_copilot(manager, asset, set_copilot):
    set_copilot(FakeCopilot(delay_seconds=0))

    assert ask_copilot(manager, asset, "Anything")["answer"] == CANNED_ANSWER


def test_failure_ends_the_request_as_an_error(manager, asset, set_copilot):
    set_copilot(FakeCopilot(delay_seconds=0, is_offline=True))

    assert ask_copilot(manager, asset, "Anything")["status"] == "error"


def test_interrupted_request_ends_as_an_error(manager, asset, monkeypatch):
    monkeypatch.setattr("tappet.copilot.router.process_request", lambda *_arguments: None)
    request = ask_copilot(manager, asset, "How healthy is it?")

    with time_machine.travel(datetime.now(UTC) + REQUEST_TIMEOUT):
        assert get_request(manager, request).json()["status"] == "error"


def test_expired_request_is_deleted(manager, asset, runtime):
    request = ask_copilot(manager, asset, "How healthy is it?")

    with time_machine.travel(datetime.now(UTC) + RETENTION_PERIOD):
        delete_expired_requests(runtime)

    assert get_request(manager, request).status_code == 404
