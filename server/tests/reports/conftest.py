from datetime import datetime
from uuid import uuid4

import pytest

from dev.api_client import read_json
from tappet.change_tracking.change_set import track_changes
from tappet.models.schedules import ScheduleOccurrence
from tappet.work_orders.payloads import CreateWorkOrderPayload
from tappet.work_orders.service import insert_work_order
from tests.reports.factories import MID_JUNE

JUNE = {"startDate": "2026-06-01", "endDate": "2026-06-30"}


@pytest.fixture
def get_report(manager):
    def send_report_request(path="", client=manager, **query):
        return read_json(client.send_request("GET", f"/reports{path}", params={**JUNE, **query}))

    return send_report_request


@pytest.fixture
def add_work_order(runtime, admin, site_id):
    """Insert a work order with the given column values and return its id."""

    def insert_with_values(**values):
        payload = CreateWorkOrderPayload(id=uuid4(), site_id=site_id, title="Repair")
        with runtime.session_factory.begin() as session, track_changes(session, admin.org_id) as changes:
            created_at = datetime.fromisoformat("2026-01-01T00:00Z")
            work_order = insert_work_order(changes, payload, created_by=None, created_at=created_at)
            for name, value in {"status": "done" if "completed_at" in values else "open", **values}.items():
                setattr(work_order, name, value)
        return str(payload.id)

    return insert_with_values


@pytest.fixture
def add_occurrence(runtime, admin, site_id):
    def insert_occurrence(work_order_id, interval_days=30):
        occurrence = ScheduleOccurrence(
            org_id=admin.org_id,
            site_id=site_id,
            due_at=MID_JUNE,
            interval_days=interval_days,
            is_missed=work_order_id is None,
            work_order_id=work_order_id,
        )
        with runtime.session_factory.begin() as session:
            session.add(occurrence)

    return insert_occurrence
