import json
from dataclasses import replace

import pytest
from pydantic import SecretStr

from dev.fake_model_server import run_fake_model_server
from tappet.copilot.feature import create_copilot
from tests.copilot.factories import ask_copilot, create_repair, list_action_kinds

NOTES = "Fitted a 35 mm seal."
QUOTED_NOTES = f"“{NOTES}” [1]"


@pytest.fixture
def model(manager, asset, settings, set_copilot):
    create_repair(manager, asset, notes=NOTES)
    with run_fake_model_server() as fake_model:
        overrides = {"copilot_model_url": fake_model.base_url, "copilot_model_key": SecretStr("key")}
        set_copilot(create_copilot(settings.model_copy(update=overrides)))
        yield fake_model


def test_model_receives_the_retrieved_evidence(manager, asset, model):
    ask_copilot(manager, asset, "Seal leaking")

    [request] = model.requests
    assert (request["path"], request["authorization"]) == ("/v1/chat/completions", "Bearer key")
    assert NOTES in request["messages"][-1]["content"]


@pytest.mark.parametrize("template", ["%s", '{"answer": "%s"}', '```json\n{"answer": "%s"}\n```'])
def test_answer_has_the_model_text(manager, asset, model, template):
    model.content = template % "A 35 mm seal fixed it [1]."

    assert ask_copilot(manager, asset, "Seal leaking")["answer"] == "A 35 mm seal fixed it [1]."


def test_citation_outside_the_sources_is_dropped(manager, asset, model):
    model.content = "A new seal fixed it [1] [7]."

    assert ask_copilot(manager, asset, "Seal leaking")["answer"] == "A new seal fixed it [1]."


def test_invalid_actions_are_dropped(manager, asset, model):
    model.content = json.dumps({"answer": "Yes [1].", "actions": [1, 9, {"kind": "delete_work_order"}]})

    assert list_action_kinds(ask_copilot(manager, asset, "Seal leaking")) == ["create_work_order"]


@pytest.mark.parametrize(
    "content", ["Tighten it to 480 Nm [1].", "Hit it with a hammer.", '{"answer": 3', ""]
)
def test_unsupported_reply_falls_back_to_the_quoted_answer(manager, asset, model, content):
    model.content = content

    assert QUOTED_NOTES in ask_copilot(manager, asset, "Seal leaking")["answer"]


def test_server_error_falls_back_to_the_quoted_answer(manager, asset, model):
    model.content, model.status_code = "Yes [1].", 500

    assert QUOTED_NOTES in ask_copilot(manager, asset, "Seal leaking")["answer"]


def test_timeout_falls_back_to_the_quoted_answer(manager, asset, model, settings, set_copilot):
    model.is_unresponsive = True
    copilot = create_copilot(settings.model_copy(update={"copilot_model_url": model.base_url}))
    set_copilot(replace(copilot, timeout_seconds=0.1))

    assert QUOTED_NOTES in ask_copilot(manager, asset, "Seal leaking")["answer"]


def test_model_is_not_asked_without_evidence(manager, asset, model):
    ask_copilot(manager, asset, "The windscreen is cracked")

    assert model.requests == []
