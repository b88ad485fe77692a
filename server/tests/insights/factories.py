from dev.api_client import read_json
from tests.copilot.factories import create_repair
from tests.factories import SIGNATURE, build_work_order_payload
from tests.meters.factories import add_readings, create_meter
from tests.support import get_past_time


def list_insights(client, **query):
    return read_json(client.send_request("GET", "/insights", params=query))["insights"]


def get_evidence_by_kind(client):
    return {insight["kind"]: insight["evidence"] for insight in list_insights(client)}


def create_repairs(client, asset, *titles, **fields):
    return [create_repair(client, asset, title, **fields) for title in titles]


def create_failures(client, asset, days_ago):
    """Use a new device, because one session's mutation times never decrease."""
    device = client.add_device()
    for days in days_ago:
        payload = build_work_order_payload(asset["siteId"], assetId=asset["id"], title=f"E{days}")
        for mutation_type, fields in (
            ("create", payload),
            ("start", {}),
            ("complete", {"signature": SIGNATURE, "isFailure": True}),
        ):
            device.apply_mutation(
                f"work_order.{mutation_type}",
                {"id": payload["id"], **fields},
                occurred_at=get_past_time(days=days),
            )


def create_weekly_readings(client, asset, values):
    meter = create_meter(client, asset, name="Temperature", unit="°C", kind="gauge", maxValue=95)
    device = client.add_device()
    for index, value in enumerate(values, start=1):
        add_readings(device, meter, value, occurred_at=get_past_time(days=7 * (len(values) - index)))


def create_service_schedule(client, asset, part, title="Monthly service"):
    body = {
        "title": title,
        "targets": [{"assetId": asset["id"]}],
        "intervalCount": 1,
        "intervalUnit": "month",
        "firstDueAt": get_past_time(days=-20).isoformat(),
        "expectedParts": [{"partId": part["id"], "qty": 4}],
    }
    read_json(client.send_request("POST", "/schedules", json=body))
