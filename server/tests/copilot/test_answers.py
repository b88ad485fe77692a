import pytest

from dev.api_client import generate_id
from tappet.copilot.composition import INEXACT_STEPS_TEXT, NO_EVIDENCE_TEXT
from tests.copilot.factories import (
    add_document,
    ask_copilot,
    build_pdf,
    create_asset_work_order,
    create_repair,
    list_action_kinds,
    list_source_ids,
)
from tests.factories import build_checklist_item, complete_work_order, create_asset
from tests.inventory.factories import adjust_stock, create_part

SEAL_STEPS = "Replacing the seal\n1. Remove the guard.\n2. Align the coupling to 0.05 mm."


@pytest.fixture
def documented_asset(manager, site_id):
    instructions = f"Greasing\n1. Give each bearing two strokes.\n\n{SEAL_STEPS}"
    return create_asset(
        manager, site_id, model="CW 65", instructions=instructions, safety="Isolate at MCC-4."
    )


@pytest.fixture
def part(manager, site_id):
    part = create_part(manager, name="Cartridge kit")
    adjust_stock(manager, part, site_id, 5)
    return part


def test_history_counts_only_the_same_problem(manager, asset):
    create_repair(manager, asset, "Seal leaking")
    create_repair(manager, asset, "Drip from seal")
    create_repair(manager, asset, "Hose leaking")

    assert "**2 times**" in ask_copilot(manager, asset, "The seal is weeping. Seen this before?")["answer"]


def test_history_quotes_what_fixed_it(manager, asset):
    create_repair(manager, asset, notes="New seal, coupling was out of line.")

    assert "“New seal, coupling was out of line.” [1]" in ask_copilot(manager, asset, "It drips")["answer"]


def test_work_order_title_is_the_default_subject(manager, asset):
    repair = create_repair(manager, asset)
    create_repair(manager, asset, "Bearing noisy")

    assert list_source_ids(
        ask_copilot(manager, create_asset_work_order(manager, asset), "Has this happened before?")
    ) == [repair["id"]]


def test_work_order_without_an_asset_finds_earlier_work(manager, asset, work_order):
    repair = create_repair(manager, asset)

    assert list_source_ids(ask_copilot(manager, work_order, "Has this happened before?")) == [repair["id"]]


def test_done_work_order_is_not_its_own_precedent(manager, asset):
    assert ask_copilot(manager, create_repair(manager, asset), "Has this happened before?")["sources"] == []


def test_follow_up_takes_its_subject_from_an_earlier_prompt(manager, documented_asset):
    request = ask_copilot(manager, documented_asset, "How do I fix it?", earlierPrompts=["The seal leaks"])

    assert request["answer"].startswith(f"The instructions say: “{SEAL_STEPS}”")


def test_procedure_comes_with_the_safety_text(manager, documented_asset):
    assert (
        "“Isolate at MCC-4.”" in ask_copilot(manager, documented_asset, "How do I change the seal?")["answer"]
    )


def test_procedure_falls_back_to_an_earlier_checklist(manager, asset):
    create_repair(manager, asset, "Replace seal", checklist=[build_checklist_item("Drain the casing")])

    assert "“1. Drain the casing”" in ask_copilot(manager, asset, "How do I replace the seal?")["answer"]


def test_safety_text_of_the_same_model_is_labelled_as_another_assets(manager, site_id, documented_asset):
    request = ask_copilot(manager, create_asset(manager, site_id, model="CW 65"), "saftey steps?")

    assert "for another asset say: “Isolate at MCC-4.”" in request["answer"]


def test_truncated_safety_text_points_to_its_source(manager, site_id):
    asset = create_asset(manager, site_id, safety="Wear gloves. " * 100)

    assert "Open the source to read the rest" in ask_copilot(manager, asset, "Is it safe?")["answer"]


def test_parts_of_an_earlier_repair_are_listed_with_their_stock(manager, asset, part):
    create_repair(manager, asset, part=part)

    assert (
        "Cartridge kit: **3 in stock**"
        in ask_copilot(manager, asset, "Which parts for the leaking seal?")["answer"]
    )


def test_part_is_found_by_name(manager, asset, part):
    assert list_source_ids(ask_copilot(manager, asset, "Do we have a cartrige kit?")) == [part["id"]]


def test_last_service_is_the_latest_preventive_work(manager, asset):
    service = create_repair(manager, asset, "Annual overhaul", type="preventive")
    create_repair(manager, asset)

    assert list_source_ids(ask_copilot(manager, asset, "When was it last serviced?")) == [service["id"]]


def test_health_reports_the_assets_figures(manager, asset):
    complete_work_order(
        manager, create_asset_work_order(manager, asset), isFailure=True, downtimeMinutes=1296
    )

    assert "99.0% uptime and 1 failure" in ask_copilot(manager, asset, "How healthy is it?")["answer"]


@pytest.mark.parametrize("prompt", ["The windscreen is cracked", "What is the capital of France?"])
def test_question_without_evidence_gets_no_sources_or_actions(manager, documented_asset, prompt):
    create_repair(manager, documented_asset)

    request = ask_copilot(manager, documented_asset, prompt)

    assert (request["answer"], request["sources"], request["actions"]) == (NO_EVIDENCE_TEXT, [], [])


@pytest.mark.parametrize(
    ("role", "expected_kinds"),
    [("manager", ["create_work_order", "schedule_check"]), ("operator", ["create_work_order"])],
)
def test_only_a_manager_is_offered_a_schedule(request, manager, asset, role, expected_kinds):
    create_repair(manager, asset)
    create_repair(manager, asset)

    assert (
        list_action_kinds(ask_copilot(request.getfixturevalue(role), asset, "Seal leaking")) == expected_kinds
    )


def test_step_that_the_checklist_has_is_not_suggested(manager, documented_asset):
    work_order = create_asset_work_order(
        manager, documented_asset, checklist=[build_checklist_item("Take off the guard")]
    )

    actions = ask_copilot(manager, work_order, "How do I do it?")["actions"]

    assert [action["payload"]["text"] for action in actions] == ["Align the coupling to 0.05 mm."]


@pytest.mark.parametrize(
    ("kind", "mutation_type"), [("add_part", "part_usage.add"), ("add_checklist_item", "checklist_item.add")]
)
def test_action_payload_is_an_ordinary_mutation(manager, operator, asset, part, kind, mutation_type):
    create_repair(manager, asset, notes="Coupling was out of line.", part=part)
    actions = ask_copilot(operator, create_asset_work_order(manager, asset), "Has this happened before?")[
        "actions"
    ]
    payloads = {action["kind"]: action["payload"] for action in actions}

    assert operator.try_mutation(mutation_type, {"id": generate_id(), **payloads[kind]}) is None


def test_fault_report_does_not_quote_another_assets_safety_text(manager, site_id, asset):
    create_asset(manager, site_id, safety="The casing may be hot.")

    assert ask_copilot(manager, asset, "It is hot")["answer"] == NO_EVIDENCE_TEXT


def test_report_without_a_known_fault_word_quotes_earlier_work(manager, documented_asset):
    repair = create_repair(manager, documented_asset, "Seal spitting")

    assert repair["id"] in list_source_ids(ask_copilot(manager, documented_asset, "seal again"))


def test_steps_of_a_different_job_are_flagged_and_not_suggested(manager, site_id):
    compressor = create_asset(manager, site_id, instructions="Oil change\n1. Drain the oil.")
    work_order = create_asset_work_order(manager, compressor, "Replace condensate drain")

    request = ask_copilot(manager, work_order, "How do I do it?")

    assert request["answer"].startswith(INEXACT_STEPS_TEXT)
    assert request["actions"] == []


def test_document_quotation_omits_unrelated_sentences(manager, asset):
    add_document(manager, asset, build_pdf("Casing bolts: 45 Nm. Work crosswise. Add oil. Vent the casing."))

    assert "“Casing bolts: 45 Nm. Work crosswise.”" in ask_copilot(manager, asset, "casing bolts?")["answer"]


def test_question_about_a_date_suggests_no_work(manager, asset):
    create_repair(manager, asset, "Grease bearings")

    assert ask_copilot(manager, asset, "when was it last greased")["actions"] == []


def test_repeated_preventive_work_suggests_no_schedule(manager, asset):
    create_repair(manager, asset, "Grease bearings", type="preventive")
    create_repair(manager, asset, "Grease bearings", type="preventive")

    assert list_action_kinds(ask_copilot(manager, asset, "Bearings need grease")) == ["create_work_order"]


@pytest.mark.parametrize(("model", "is_quoted"), [("CW 65", True), ("RL 12", False)])
def test_fault_without_a_component_quotes_only_the_same_model(manager, site_id, model, is_quoted):
    create_asset(manager, site_id, model="CW 65", instructions="Stop it if it overheats.")

    request = ask_copilot(manager, create_asset(manager, site_id, model=model), "It is hot")

    assert ("Stop it if it overheats." in request["answer"]) == is_quoted


def test_other_assets_job_with_only_the_same_fault_is_not_quoted(manager, site_id, asset):
    create_repair(manager, asset, "Seal leaking", notes="New seal.")
    create_repair(manager, create_asset(manager, site_id), "Roof leaking", notes="New tiles.")

    assert "New tiles." not in ask_copilot(manager, asset, "It leaks")["answer"]
