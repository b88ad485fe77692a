import pytest

from tappet.copilot.questions import parse_question


@pytest.mark.parametrize(
    ("prompt", "expected_intents"),
    [
        ("got any seals?", {"parts"}),
        ("how many 6205 left", {"parts"}),
        ("part number for valve kit", {"parts"}),
        ("where are the belts kept", {"parts"}),
        ("who fixed the seal last", {"history"}),
        ("when is it due", {"last_service"}),
        ("is it ok", {"health"}),
        ("is it ok to run it dry", set()),
        ("belt slips, got any ideas", set()),
    ],
)
def test_informal_question_has_its_intent(prompt, expected_intents):
    assert parse_question(prompt).intents == expected_intents


@pytest.mark.parametrize(
    ("prompt", "expected_statement"),
    [
        ("pump leaking again wat did we do last time", "Pump leaking again"),
        ("belt slipping, how tight should it be?", "Belt slipping"),
        ("can't open the valve", "Can't open the valve"),
        ("whats the alignment tolerance", None),
        ("so how tight is the belt", None),
    ],
)
def test_statement_excludes_the_question(prompt, expected_statement):
    assert parse_question(prompt).statement == expected_statement
