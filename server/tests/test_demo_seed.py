from fastapi.testclient import TestClient

from dev.api_client import start_session
from dev.databases import create_temporary_database
from dev.seed.demo import seed_demo_once
from dev.seed.organisation import DEMO
from dev.services import create_dev_services
from tappet.app import create_app


def test_demo_admin_signs_in_to_records_of_every_main_kind(settings):
    with create_temporary_database() as database_url:
        app = create_app(
            settings.model_copy(update={"database_url": database_url}), create_dev_services(settings)
        )
        seed_demo_once(app.state.runtime)
        email, password = DEMO["accounts"][0]["email"], DEMO["password"]
        records = start_session(TestClient(app), "sign-in", email, password=password).pull_changes().records

    expected_names = {"assets", "inspectionRuns", "meters", "parts", "schedules", "workOrders"}
    assert {name for name in records if records[name]} >= expected_names
