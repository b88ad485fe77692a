import json
from io import BytesIO
from zipfile import ZipFile

from dev.sample_media import synthesise_machine_hum
from tests.factories import build_checklist_item, create_work_order
from tests.inspections.factories import create_template, submit_run, upload_photo
from tests.media_factories import build_attachment, upload_file


def download_archive(client, **parameters):
    response = client.send_request("GET", "/exports/organisation", params=parameters)
    return ZipFile(BytesIO(response.raise_for_status().content))


def read_records(archive, table_name):
    return [json.loads(line) for line in archive.read(f"records/{table_name}.jsonl").splitlines()]


def test_archive_holds_the_child_rows_of_its_own_organisation_only(admin, site_id, other_organisation_admin):
    create_work_order(admin, site_id, checklist=[build_checklist_item("Ours")])
    foreign_site_id = other_organisation_admin.create_site("Elsewhere")
    create_work_order(other_organisation_admin, foreign_site_id, checklist=[build_checklist_item("Theirs")])

    assert [item["text"] for item in read_records(download_archive(admin), "checklist_items")] == ["Ours"]


def test_archive_has_email_addresses_but_no_password_hash(admin):
    archive = download_archive(admin)

    assert read_records(archive, "members")[0]["email"] == admin.email
    assert b"argon2" not in b"".join(map(archive.read, archive.namelist()))


def test_archive_includes_media_unless_it_is_turned_off(admin, site_id):
    photo_id = upload_photo(admin)
    submit_run(admin, create_template(admin, site_id), photoIds=[photo_id])

    assert f"media/{photo_id}.jpg" in download_archive(admin).namelist()
    assert f"media/{photo_id}.jpg" not in download_archive(admin, includeMedia=False).namelist()


def test_archive_includes_a_voice_note_recorded_in_a_browser(admin, site_id):
    attachment = build_attachment(create_work_order(admin, site_id), kind="voice")
    admin.apply_mutation("attachment.add", attachment)
    upload_file(admin, attachment["id"], synthesise_machine_hum([50], 1)).raise_for_status()

    assert f"media/{attachment['id']}.wav" in download_archive(admin).namelist()


def test_manager_cannot_download_the_archive(manager):
    assert manager.send_request("GET", "/exports/organisation").status_code == 403
