from io import BytesIO

from PIL import Image

from dev.api_client import generate_id


def build_image(image_format="JPEG", size=(800, 600), mode="RGB", **options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **options)
    return buffer.getvalue()


def upload_file(client, media_id, content=None):
    file = ("photo.jpg", build_image() if content is None else content, "image/jpeg")
    return client.send_request("POST", "/media", data={"id": media_id}, files={"file": file})


def download_file(client, media_id, **options):
    return client.send_request("GET", f"/media/{media_id}", **options)


def build_attachment(work_order, **fields):
    return {"id": generate_id(), "workOrderId": work_order["id"], "kind": "photo", **fields}


def attach_photo(client, work_order):
    attachment = build_attachment(work_order)
    client.apply_mutation("attachment.add", attachment)
    upload_file(client, attachment["id"]).raise_for_status()
    return attachment["id"]
