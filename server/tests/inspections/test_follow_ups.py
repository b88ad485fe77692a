import pytest

from tests.inspections.factories import (
    build_follow_up_payload,
    create_follow_up,
    submit_failed_run,
    submit_run,
    upload_photo,
)

MUTATION_TYPE = "inspection_run.create_follow_up"


@pytest.fixture
def photo_id(operator):
    return upload_photo(operator)


@pytest.fixture
def failed_run(operator, template, photo_id):
    return submit_failed_run(operator, template, photoIds=[photo_id])


def test_follow_up_and_run_link_to_each_other(operator, failed_run):
    work_order = create_follow_up(operator, failed_run)

    assert work_order["inspectionRunId"] == failed_run["id"]
    assert operator.get_record("inspectionRuns", failed_run["id"])["followUpWorkOrderId"] == work_order["id"]


def test_follow_up_by_another_member_carries_the_photos(manager, failed_run, photo_id):
    work_order = create_follow_up(manager, failed_run, photoIds=[photo_id])

    assert [(photo["id"], photo["uploadState"]) for photo in work_order["attachments"]] == [
        (photo_id, "uploaded")
    ]


def test_follow_up_rejects_a_photo_from_outside_the_run(operator, failed_run):
    payload = build_follow_up_payload(failed_run, photoIds=[upload_photo(operator)])

    assert operator.try_mutation(MUTATION_TYPE, payload) == "not_found"


def test_follow_up_of_a_deleted_asset_has_no_asset(manager, failed_run, asset):
    manager.apply_mutation("asset.delete", {"id": asset["id"]})

    assert create_follow_up(manager, failed_run)["assetId"] is None


def test_second_follow_up_is_rejected(operator, failed_run):
    create_follow_up(operator, failed_run)

    assert operator.try_mutation(MUTATION_TYPE, build_follow_up_payload(failed_run)) == "follow_up_exists"


def test_passed_run_cannot_have_a_follow_up(manager, template):
    payload = build_follow_up_payload(submit_run(manager, template))

    assert manager.try_mutation(MUTATION_TYPE, payload) == "validation_error"


def test_member_of_another_site_cannot_create_a_follow_up(other_site_manager, failed_run):
    assert other_site_manager.try_mutation(MUTATION_TYPE, build_follow_up_payload(failed_run)) == "not_found"


def test_deleting_the_follow_up_unlinks_it(manager, failed_run):
    manager.apply_mutation("work_order.delete", {"id": create_follow_up(manager, failed_run)["id"]})

    assert manager.get_record("inspectionRuns", failed_run["id"])["followUpWorkOrderId"] is None


def test_deleting_the_follow_up_keeps_the_photos_of_the_run(manager, failed_run, photo_id):
    work_order = create_follow_up(manager, failed_run, photoIds=[photo_id])

    manager.apply_mutation("work_order.delete", {"id": work_order["id"]})

    assert manager.send_request("GET", f"/media/{photo_id}").status_code == 200
