from dev.api_client import generate_id


def build_meter_payload(asset, **fields):
    return {
        "id": generate_id(),
        "assetId": asset["id"],
        "name": "Run hours",
        "unit": "h",
        "kind": "cumulative",
        **fields,
    }


def create_meter(client, asset, **fields):
    return client.apply_mutation("meter.create", build_meter_payload(asset, **fields))["meters"][0]


def add_readings(client, meter, *values, **options):
    """Add values in order, and return the payload of the last one."""
    payloads = [{"id": generate_id(), "meterId": meter["id"], "value": value} for value in values]
    for payload in payloads:
        client.apply_mutation("meter_reading.add", payload, **options)
    return payloads[-1]
