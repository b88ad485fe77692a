from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from email import message_from_bytes
from email.errors import HeaderParseError
from unittest.mock import patch

import pytest
from sqlalchemy import delete

from dev.api_client import generate_email, read_json
from tappet.mail.delivery import deliver_outbox
from tappet.mail.mailer import Mailer
from tappet.models.mail import OutboxMessage
from tests.support import deliver_mail_to


@pytest.fixture(autouse=True)
def clear_outbox(runtime):
    with runtime.session_factory.begin() as session:
        session.execute(delete(OutboxMessage))


def queue_invite_mail(admin, site_id):
    return admin.create_invite("operator", [site_id], email=generate_email())["email"]


@pytest.fixture
def failed_recipient(runtime, admin, site_id):
    """The address of a message whose first attempt found the SMTP server down."""
    recipient = queue_invite_mail(admin, site_id)
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(runtime.services.get(Mailer), "is_reachable", False)
        deliver_outbox(runtime)
    return recipient


@pytest.mark.parametrize(
    ("delay", "expected_count"),
    [
        pytest.param(timedelta(0), 0, id="during the backoff"),
        pytest.param(timedelta(minutes=1), 1, id="after the backoff"),
        pytest.param(timedelta(days=4), 0, id="after its expiry"),
    ],
)
def test_message_is_retried_when_smtp_is_back(runtime, failed_recipient, time_machine, delay, expected_count):
    time_machine.move_to(datetime.now(UTC) + delay)

    assert len(deliver_mail_to(runtime, failed_recipient)) == expected_count


@pytest.mark.usefixtures("failed_recipient")
@pytest.mark.parametrize(("client_name", "expected_count"), [("admin", 1), ("other_organisation_admin", 0)])
def test_server_status_counts_the_failed_mail_of_the_organisation(request, client_name, expected_count):
    response = request.getfixturevalue(client_name).send_request("GET", "/organisation/server-status")

    assert read_json(response)["failedMailCount"] == expected_count


def test_two_workers_send_each_message_once(runtime, admin, site_id):
    recipients = [queue_invite_mail(admin, site_id) for _ in range(6)]

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(deliver_outbox, [runtime, runtime]))

    mailer = runtime.services.get(Mailer)
    assert [len(mailer.list_messages_to(recipient)) for recipient in recipients] == [1] * 6


def test_line_break_in_a_name_stays_in_the_subject(runtime, admin, site_id):
    admin.send_request("PATCH", "/organisation", json={"name": "Plant\r\nBcc: other@example.com"})

    (message,) = deliver_mail_to(runtime, queue_invite_mail(admin, site_id))

    assert (message["Subject"], message["Bcc"]) == ("Join Plant Bcc: other@example.com on Tappet", None)


def test_encoded_word_in_a_name_adds_no_header(runtime, admin, site_id):
    admin.send_request("PATCH", "/organisation", json={"name": "=?utf-8?q?Plant=0D=0ABcc:_other?="})

    (message,) = deliver_mail_to(runtime, queue_invite_mail(admin, site_id))

    assert message_from_bytes(message.as_bytes())["Bcc"] is None


def test_unexpected_error_of_one_message_does_not_block_the_next(runtime, admin, site_id):
    queue_invite_mail(admin, site_id)
    next_recipient = queue_invite_mail(admin, site_id)

    with patch.object(runtime.services.get(Mailer), "send_message", side_effect=HeaderParseError):
        deliver_outbox(runtime)

    assert len(deliver_mail_to(runtime, next_recipient)) == 1
