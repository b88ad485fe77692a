import pytest

from tappet.change_tracking.change_set import track_changes
from tappet.copilot.record_copilot import INCOMPLETE_INDEX_TEXT
from tappet.search.documents import index_pending_documents
from tests.copilot.factories import (
    add_document,
    ask_copilot,
    build_pdf,
    create_asset_work_order,
    create_repair,
    list_source_ids,
)
from tests.factories import create_asset
from tests.inspections.factories import create_template, submit_failed_run, void_run

TORQUE_TEXT = "Tighten the impeller nut to a torque of 45 Nm."
TORQUE_QUESTION = "What torque for the impeller nut?"


@pytest.mark.parametrize(
    ("title", "prompt"),
    [
        ("Hydraulic cylinder cracked", "hyd cyl"),
        ("A/C u/s", "air conditioner doesn't work"),
        ("Radiator blocked", "raditor"),
        ("Compresor tripping", "compressor"),
        ("Bearing noisy", "brg squeeling"),
        ("Gland weeping", "the gland drips"),
        ("Driveshaft bent", "drive shaft"),
        ("Kühler undicht", "kuhler"),
    ],
)
def test_search_matches_how_technicians_type(manager, asset, title, prompt):
    repair = create_repair(manager, asset, title)
    create_repair(manager, asset, "Door handle loose")

    assert list_source_ids(ask_copilot(manager, asset, prompt)) == [repair["id"]]


def test_search_does_not_take_one_component_for_a_misspelling_of_another(manager, asset):
    create_repair(manager, asset, "Replace seat")

    assert ask_copilot(manager, asset, "seal")["sources"] == []


def test_search_prefers_this_asset_then_its_model_then_the_rest(manager, site_id):
    assets = [create_asset(manager, site_id, model=model) for model in ("CW 65", "cw 65", "RF 48")]
    repair_ids = [create_repair(manager, asset)["id"] for asset in assets]

    assert list_source_ids(ask_copilot(manager, assets[0], "Seal leaking")) == repair_ids


def test_search_reads_completion_notes(manager, asset):
    repair = create_repair(manager, asset, "Stopped", notes="The suction strainer was blocked")

    assert list_source_ids(ask_copilot(manager, asset, "strainer clogged")) == [repair["id"]]


def test_index_skips_unused_sequence_numbers(runtime, manager, asset):
    with runtime.session_factory.begin() as session, track_changes(session, manager.org_id) as changes:
        changes.reserve_sequences(10**12)
    repair = create_repair(manager, asset)

    assert list_source_ids(ask_copilot(manager, asset, "Seal leaking")) == [repair["id"]]


def test_search_reads_a_comment_added_after_indexing(manager, asset):
    repair = create_repair(manager, asset)
    ask_copilot(manager, asset, "Seal leaking")
    manager.apply_mutation("comment.add", {"workOrderId": repair["id"], "text": "Sleeve is scored"})

    assert list_source_ids(ask_copilot(manager, asset, "scored sleeve")) == [repair["id"]]


def test_search_ignores_unfinished_work(manager, asset):
    create_asset_work_order(manager, asset)

    assert ask_copilot(manager, asset, "Seal leaking")["sources"] == []


@pytest.mark.parametrize("mutation_type", ["work_order.reopen", "work_order.delete"])
def test_index_drops_work_that_is_no_longer_done(manager, asset, mutation_type):
    repair = create_repair(manager, asset)
    create_repair(manager, asset)
    ask_copilot(manager, asset, "Seal leaking")
    manager.apply_mutation(mutation_type, {"id": repair["id"]})

    assert "**once**" in ask_copilot(manager, asset, "Seal leaking")["answer"]


def test_index_is_rebuilt_without_duplicates_for_a_new_vocabulary(manager, asset, monkeypatch):
    create_repair(manager, asset)
    ask_copilot(manager, asset, "Seal leaking")
    monkeypatch.setattr("tappet.search.indexing.VOCABULARY_VERSION", "next")

    assert "**once**" in ask_copilot(manager, asset, "Seal leaking")["answer"]


def test_answer_says_when_the_index_is_incomplete(manager, asset, monkeypatch):
    monkeypatch.setattr("tappet.copilot.record_copilot.INDEX_TIMEOUT_SECONDS", 0)

    assert INCOMPLETE_INDEX_TEXT in ask_copilot(manager, asset, "Seal leaking")["answer"]


@pytest.mark.parametrize("text", ["seal' | !x & (y):* \\ %", "密封 泄漏 seal ½ ² ǅ İ", "seal " + "x" * 110])
def test_search_treats_operators_and_other_scripts_as_text(manager, asset, text):
    repair = create_repair(manager, asset, text)

    assert list_source_ids(ask_copilot(manager, asset, text)) == [repair["id"]]


def test_document_is_cited_by_page(manager, asset):
    add_document(manager, asset, build_pdf("Lifting and storage.", f"Vent the casing. {TORQUE_TEXT}"))

    assert (
        ask_copilot(manager, asset, TORQUE_QUESTION)["answer"]
        == f"Page 2 of “Pump manual” says: “{TORQUE_TEXT}” [1]"
    )


def test_job_indexes_the_documents_of_other_assets(manager, site_id, asset, runtime):
    document = add_document(manager, create_asset(manager, site_id), build_pdf(TORQUE_TEXT))

    index_pending_documents(runtime)

    assert list_source_ids(ask_copilot(manager, asset, TORQUE_QUESTION)) == [document["id"]]


def test_only_the_replacement_of_a_removed_document_is_cited(manager, asset):
    document = add_document(manager, asset, build_pdf(TORQUE_TEXT))
    ask_copilot(manager, asset, TORQUE_QUESTION)
    manager.apply_mutation("asset_document.remove", document)
    replacement = add_document(manager, asset, build_pdf(TORQUE_TEXT))

    assert list_source_ids(ask_copilot(manager, asset, TORQUE_QUESTION)) == [replacement["id"]]


def test_document_follows_its_asset_to_another_site(admin, other_site_manager, other_site_id, asset):
    document = add_document(admin, asset, build_pdf(TORQUE_TEXT))
    ask_copilot(admin, asset, TORQUE_QUESTION)
    admin.apply_mutation("asset.update", {"id": asset["id"], "fields": {"siteId": other_site_id}})

    assert list_source_ids(ask_copilot(other_site_manager, asset, TORQUE_QUESTION)) == [document["id"]]


def test_malformed_document_does_not_prevent_an_answer(manager, asset):
    add_document(manager, asset, b"%PDF-1.4 truncated")

    assert ask_copilot(manager, asset, TORQUE_QUESTION)["status"] == "done"


def test_inspection_finding_is_quoted(manager, site_id, asset):
    submit_failed_run(manager, create_template(manager, site_id, assetIds=[asset["id"]]))

    assert "Left hose is split”" in ask_copilot(manager, asset, "cracked hose")["answer"]


def test_voided_inspection_is_not_evidence(manager, site_id, asset):
    void_run(manager, submit_failed_run(manager, create_template(manager, site_id, assetIds=[asset["id"]])))

    assert ask_copilot(manager, asset, "cracked hose")["sources"] == []
