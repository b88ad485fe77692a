from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from dev.api_client import generate_id
from tappet.media.service import purge_media
from tests.factories import create_work_order
from tests.media_factories import attach_photo, build_attachment, download_file, upload_file
from tests.support import get_error_code


def list_attachments(client, work_order):
    return client.get_record("workOrders", work_order["id"])["attachments"]


def count_stored_files(runtime, media_id):
    return len(list(runtime.settings.media_directory.rglob(f"{media_id}*")))


def test_attachment_is_pending_until_its_upload_arrives(operator, work_order):
    attachment = build_attachment(work_order)
    operator.apply_mutation("attachment.add", attachment)
    first_pull = operator.pull_changes()

    upload_file(operator, attachment["id"])

    pulls = [first_pull, operator.pull_changes(first_pull.cursor)]
    assert [pull.records["workOrders"][0]["attachments"][0]["uploadState"] for pull in pulls] == [
        "pending",
        "uploaded",
    ]


def test_upload_can_arrive_before_its_attachment(operator, work_order):
    attachment = build_attachment(work_order)
    storage_path = upload_file(operator, attachment["id"]).json()["storagePath"]

    operator.apply_mutation("attachment.add", attachment)

    assert list_attachments(operator, work_order)[0]["storagePath"] == storage_path


@pytest.mark.parametrize(
    ("reader", "expected_status"),
    [("manager", 200), ("other_site_manager", 404), ("other_organisation_admin", 404)],
)
def test_file_is_served_only_to_readers_of_its_work_order(
    request, operator, work_order, reader, expected_status
):
    media_id = attach_photo(operator, work_order)

    assert download_file(request.getfixturevalue(reader), media_id).status_code == expected_status


def test_file_requires_a_session(http_client, operator, work_order):
    assert http_client.get(f"/api/v1/media/{attach_photo(operator, work_order)}").status_code == 401


def test_sender_loses_access_when_the_work_order_moves(admin, operator, work_order, other_site_id):
    media_id = attach_photo(operator, work_order)

    admin.apply_mutation("work_order.update", {"id": work_order["id"], "fields": {"siteId": other_site_id}})

    assert download_file(operator, media_id).status_code == 404


def test_member_cannot_attach_another_members_unlinked_upload(manager, operator, work_order):
    attachment = build_attachment(work_order)
    upload_file(manager, attachment["id"])

    assert operator.try_mutation("attachment.add", attachment) == "not_found"


def test_member_cannot_supply_the_file_of_another_members_attachment(manager, operator, work_order):
    attachment = build_attachment(work_order)
    operator.apply_mutation("attachment.add", attachment)

    assert upload_file(manager, attachment["id"]).status_code == 404


def test_voice_note_rejects_an_image(operator, work_order):
    attachment = build_attachment(work_order, kind="voice")
    operator.apply_mutation("attachment.add", attachment)

    assert upload_file(operator, attachment["id"]).status_code == 415


def test_cancelled_work_order_accepts_a_photo(manager, operator, work_order):
    manager.apply_mutation("work_order.cancel", {"id": work_order["id"]})

    assert operator.try_mutation("attachment.add", build_attachment(work_order)) is None


def test_member_deletes_own_attachment(operator, work_order):
    media_id = attach_photo(operator, work_order)

    operator.apply_mutation("attachment.delete", {"workOrderId": work_order["id"], "id": media_id})

    assert list_attachments(operator, work_order) == []
    assert download_file(operator, media_id).status_code == 404


def test_member_cannot_delete_another_members_attachment(manager, operator, work_order):
    payload = {"workOrderId": work_order["id"], "id": attach_photo(manager, work_order)}

    assert operator.try_mutation("attachment.delete", payload) == "forbidden"


def test_deleting_a_work_order_removes_its_files(runtime, manager, work_order):
    media_id = attach_photo(manager, work_order)

    manager.apply_mutation("work_order.delete", {"id": work_order["id"]})
    purge_media(runtime)

    assert count_stored_files(runtime, media_id) == 0


def test_file_stays_while_another_record_links_to_it(runtime, manager, work_order, site_id):
    media_id = attach_photo(manager, work_order)
    manager.apply_mutation(
        "attachment.add", build_attachment(create_work_order(manager, site_id), id=media_id)
    )

    manager.apply_mutation("work_order.delete", {"id": work_order["id"]})
    purge_media(runtime)

    assert download_file(manager, media_id).status_code == 200


def test_late_upload_for_a_deleted_work_order_is_refused(runtime, manager, operator, work_order):
    attachment = build_attachment(work_order)
    operator.apply_mutation("attachment.add", attachment)
    manager.apply_mutation("work_order.delete", {"id": work_order["id"]})
    purge_media(runtime)

    assert get_error_code(upload_file(operator, attachment["id"])) == "media_deleted"


@pytest.mark.parametrize(("age_days", "expected_file_count"), [(89, 2), (91, 0)])
def test_unlinked_upload_expires_after_90_days(runtime, admin, age_days, expected_file_count):
    media_id = generate_id()
    upload_file(admin, media_id)

    with time_machine.travel(datetime.now(UTC) + timedelta(days=age_days)):
        purge_media(runtime)

    assert count_stored_files(runtime, media_id) == expected_file_count
