from dev.api_client import generate_id

SIGNATURE = {"signerName": "Luis Moreno"}


def create_asset(client, site_id, **fields):
    payload = {"id": generate_id(), "siteId": site_id, "name": "Cooling water pump 2", **fields}
    assets = client.apply_mutation("asset.create", payload)["assets"]
    return next(asset for asset in assets if asset["id"] == payload["id"])


def build_work_order_payload(site_id, **fields):
    return {"id": generate_id(), "siteId": site_id, "title": "Replace leaking seal", **fields}


def build_checklist_item(text="Lock out the motor", *, mandatory=False):
    return {"id": generate_id(), "text": text, "mandatory": mandatory}


def create_work_order(client, site_id, **fields):
    payload = build_work_order_payload(site_id, **fields)
    return client.apply_mutation("work_order.create", payload)["workOrders"][0]


def complete_work_order(client, work_order, **fields):
    """Start and complete work_order, and return the records that the completion changed."""
    client.apply_mutation("work_order.start", {"id": work_order["id"]})
    return client.apply_mutation(
        "work_order.complete", {"id": work_order["id"], "signature": SIGNATURE, **fields}
    )
