from io import BytesIO

from reportlab.pdfgen.canvas import Canvas

from dev.api_client import generate_id, read_json
from tests.factories import complete_work_order, create_work_order
from tests.inventory.factories import add_usage


def post_question(client, record, prompt, **fields):
    context_type = "work_order" if "checklist" in record else "asset"
    body = {"contextType": context_type, "contextId": record["id"], "prompt": prompt, **fields}
    return client.send_request("POST", "/copilot/requests", json=body)


def get_request(client, request):
    return client.send_request("GET", f"/copilot/requests/{request['id']}")


def ask_copilot(client, record, prompt, **fields):
    """TestClient returns after the background task, so the first poll has the outcome."""
    return read_json(get_request(client, read_json(post_question(client, record, prompt, **fields))))


def list_source_ids(request):
    return [source["id"] for source in request["sources"]]


def list_action_kinds(request):
    return [action["kind"] for action in request["actions"]]


def create_asset_work_order(client, asset, title="Seal leaking", **fields):
    return create_work_order(client, asset["siteId"], assetId=asset["id"], title=title, **fields)


def create_repair(client, asset, title="Seal leaking", *, notes=None, part=None, **fields):
    work_order = create_asset_work_order(client, asset, title, **fields)
    if part:
        add_usage(client, work_order, part, 2)
    complete_work_order(client, work_order, completionNotes=notes)
    return work_order


def build_pdf(*pages):
    content = BytesIO()
    canvas = Canvas(content)
    for text in pages:
        canvas.drawString(72, 720, text)
        canvas.showPage()
    canvas.save()
    return content.getvalue()


def add_document(client, asset, content):
    payload = {"id": generate_id(), "assetId": asset["id"]}
    read_json(client.send_request("POST", "/media", data={"id": payload["id"]}, files={"file": content}))
    client.apply_mutation("asset_document.add", {**payload, "name": "Pump manual", "kind": "pdf"})
    return payload
