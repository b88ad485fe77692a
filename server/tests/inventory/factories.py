from dev.api_client import generate_id


def create_part(client, **fields):
    payload = {
        "id": generate_id(),
        "name": "Shaft seal",
        "sku": generate_id(),
        "unit": "each",
        "minQty": 0,
        **fields,
    }
    return client.apply_mutation("part.create", payload)["parts"][0]


def build_adjustment(part, site_id, delta, reason="other"):
    return {"partId": part["id"], "siteId": site_id, "delta": delta, "reason": reason}


def adjust_stock(client, part, site_id, delta, reason="other"):
    return client.apply_mutation("stock.adjust", build_adjustment(part, site_id, delta, reason))


def build_count(part, site_id, qty):
    return {"partId": part["id"], "siteId": site_id, "qty": qty}


def build_transfer(part, source_site_id, destination_site_id, qty):
    return {
        "partId": part["id"],
        "sourceSiteId": source_site_id,
        "destinationSiteId": destination_site_id,
        "qty": qty,
    }


def build_work_order_quantity(work_order, part, qty):
    return {"workOrderId": work_order["id"], "partId": part["id"], "siteId": work_order["siteId"], "qty": qty}


def add_usage(client, work_order, part, qty):
    """Add a part usage, and return the payload that identifies it."""
    usage_id = generate_id()
    client.apply_mutation(
        "part_usage.add", {"id": usage_id, **build_work_order_quantity(work_order, part, qty)}
    )
    return {"id": usage_id, "workOrderId": work_order["id"]}


def get_stock_level(client, part, site_id):
    levels = {(level["partId"], level["siteId"]): level for level in client.list_records("stockLevels")}
    return levels[part["id"], site_id]


def list_movements(client):
    return sorted(client.list_records("stockMovements"), key=lambda movement: movement["changeSequence"])
