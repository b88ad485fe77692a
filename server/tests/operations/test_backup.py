"""Follows the backup and restore steps of docs/deployment.md."""

import shutil
import subprocess
from contextlib import ExitStack
from io import BytesIO

import pytest
from fastapi.testclient import TestClient
from PIL import Image

from dev.api_client import build_mutation, generate_id
from dev.databases import create_temporary_database
from dev.services import create_dev_services
from tappet.app import create_app
from tests.factories import create_work_order


@pytest.fixture
def create_backup(settings, tmp_path):
    def write_backup():
        subprocess.run(
            ["pg_dump", "--format=custom", f"--file={tmp_path}/tappet.dump", settings.database_url],
            check=True,
        )
        shutil.copytree(settings.media_directory, tmp_path / "media")

    return write_backup


@pytest.fixture
def restore_backup(settings, tmp_path):
    """Restore the backup into a new server with the same SECRET_KEY, and point a client at it."""
    with ExitStack() as stack:

        def restore_for_client(client):
            database_url = stack.enter_context(create_temporary_database(revision=None))
            subprocess.run(
                ["pg_restore", "--no-owner", f"--dbname={database_url}", tmp_path / "tappet.dump"], check=True
            )
            restored_settings = settings.model_copy(
                update={"database_url": database_url, "media_directory": tmp_path / "media"}
            )
            client.http_client = TestClient(
                create_app(restored_settings, create_dev_services(restored_settings))
            )

        yield restore_for_client


def test_device_resets_after_a_restore(manager, create_backup, restore_backup):
    cursor = manager.pull_changes().cursor
    create_backup()

    restore_backup(manager)

    assert manager.pull_changes(cursor).reset_required


def test_device_resets_when_new_writes_have_overtaken_its_cursor(
    manager, site_id, create_backup, restore_backup
):
    create_backup()
    create_work_order(manager, site_id)
    cursor = manager.pull_changes().cursor
    restore_backup(manager)

    create_work_order(manager, site_id)
    create_work_order(manager, site_id)

    assert manager.pull_changes(cursor).reset_required


def test_mutation_queued_before_a_restore_is_applied_after_it(
    manager, work_order, create_backup, restore_backup
):
    create_backup()
    mutation = build_mutation("work_order.start", {"id": work_order["id"]})

    restore_backup(manager)

    assert manager.push_mutations([mutation])["results"][0]["status"] == "applied"


def test_photo_is_served_after_a_restore(manager, create_backup, restore_backup):
    media_id, image = generate_id(), BytesIO()
    Image.new("RGB", (8, 8)).save(image, "JPEG")
    manager.send_request("POST", "/media", data={"id": media_id}, files={"file": image.getvalue()})
    create_backup()

    restore_backup(manager)

    assert Image.open(BytesIO(manager.send_request("GET", f"/media/{media_id}").content)).size == (8, 8)
