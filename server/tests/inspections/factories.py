from dev.api_client import generate_id, read_json
from tests.media_factories import upload_file


def build_item(item_type="pass_fail", **fields):
    return {"id": generate_id(), "label": "Hoses are free of leaks", "type": item_type, **fields}


def post_template(client, site_id, **fields):
    body = {"siteId": site_id, "name": "Forklift check", "items": [build_item()], **fields}
    return client.send_request("POST", "/inspection-templates", json=body)


def create_template(client, site_id, **fields):
    return read_json(post_template(client, site_id, **fields))


def put_template(client, template, **fields):
    body = {name: template[name] for name in ("name", "items", "intervalDays", "assetIds", "version")}
    return client.send_request("PUT", f"/inspection-templates/{template['id']}", json={**body, **fields})


def set_archived(client, template, is_archived=True):
    return client.send_request(
        "PATCH", f"/inspection-templates/{template['id']}", json={"isArchived": is_archived}
    )


def build_run_payload(template, value=True, *, asset_id=None, **answer):
    """Give every item the same answer, for asset_id or else the template's first asset."""
    return {
        "id": generate_id(),
        "templateId": template["id"],
        "templateVersion": template["version"],
        "assetId": asset_id or next(iter(template["assetIds"]), None),
        "results": [{"itemId": item["id"], "value": value, **answer} for item in template["items"]],
    }


def submit_run(client, template, value=True, *, occurred_at=None, **answer):
    payload = build_run_payload(template, value, **answer)
    records = client.apply_mutation("inspection_run.submit", payload, occurred_at=occurred_at)
    return records["inspectionRuns"][0]


def submit_failed_run(client, template, **answer):
    return submit_run(client, template, False, **{"comment": "Left hose is split", **answer})


def void_run(client, run):
    records = client.apply_mutation("inspection_run.void", {"id": run["id"], "reason": "Wrong truck"})
    return records["inspectionRuns"][0]


def build_follow_up_payload(run, **fields):
    return {
        "id": run["id"],
        "workOrderId": generate_id(),
        "title": "Replace hose",
        "description": "",
        **fields,
    }


def create_follow_up(client, run, **fields):
    records = client.apply_mutation("inspection_run.create_follow_up", build_follow_up_payload(run, **fields))
    return records["workOrders"][0]


def upload_photo(client):
    photo_id = generate_id()
    upload_file(client, photo_id).raise_for_status()
    return photo_id
