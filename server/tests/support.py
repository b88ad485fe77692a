from datetime import UTC, datetime, timedelta

from dev.api_client import read_json
from tappet.mail.delivery import deliver_outbox
from tappet.mail.mailer import Mailer


def deliver_mail_to(runtime, email):
    """Run the delivery job, and return every message that email has received."""
    deliver_outbox(runtime)
    return runtime.services.get(Mailer).list_messages_to(email)


def list_notifications(client, notification_type):
    return [record for record in client.list_records("notifications") if record["type"] == notification_type]


def patch_member(client, member, **fields):
    return client.send_request("PATCH", f"/members/{member.user_id}", json=fields)


def set_edit_limit(admin, limit):
    read_json(admin.send_request("PATCH", "/organisation", json={"dailyEditLimit": limit}))


def get_error_code(response):
    return response.json()["error"]["code"]


def is_signed_in(client):
    status_code = client.send_request("GET", "/sync/pull").status_code
    assert status_code in (200, 401)
    return status_code == 200


def get_past_time(**duration):
    return datetime.now(UTC) - timedelta(**duration)
