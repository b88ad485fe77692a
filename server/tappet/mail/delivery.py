from datetime import UTC, datetime, timedelta
from email.message import EmailMessage
from email.utils import parseaddr

import structlog
from sqlalchemy import delete, select

from tappet.core.runtime import Runtime
from tappet.core.settings import Settings
from tappet.mail.links import build_app_url
from tappet.mail.mailer import Mailer
from tappet.models.mail import OutboxMessage

logger = structlog.get_logger()

RETRY_DELAY_STEP = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=10)


def deliver_outbox(runtime: Runtime) -> None:
    """Send due messages until none is left or one fails."""
    while deliver_next_message(runtime):
        pass


def deliver_next_message(runtime: Runtime) -> bool:
    """Return whether a message was sent. Its row stays locked while it is sent, so workers skip it."""
    now = datetime.now(UTC)
    query = (
        select(OutboxMessage)
        .where(OutboxMessage.next_attempt_at <= now, OutboxMessage.expires_at > now)
        # New messages first, so that an undeliverable address never delays them.
        .order_by(OutboxMessage.attempt_count, OutboxMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    with runtime.session_factory.begin() as session:
        message = session.scalar(query)
        if message is None:
            return False
        try:
            runtime.services.get(Mailer).send_message(build_email(runtime.settings, message))
        # Any uncounted failure would keep this message first in the queue and block all others.
        except Exception as error:
            message.attempt_count += 1
            message.next_attempt_at = now + min(RETRY_DELAY_STEP * message.attempt_count, MAX_RETRY_DELAY)
            message.last_error = f"{type(error).__name__}: {error}"
            logger.warning("mail_delivery_failed", message_id=str(message.id), error=message.last_error)
            return False
        session.delete(message)
        return True


def build_email(settings: Settings, message: OutboxMessage) -> EmailMessage:
    sender_domain = parseaddr(settings.mail_from)[1].rpartition("@")[2]
    email = EmailMessage()
    email["From"] = settings.mail_from
    email["To"] = message.recipient
    email["Subject"] = sanitise_header_text(message.subject)
    email["Date"] = datetime.now(UTC)
    # Constant across attempts, so that a mailbox can drop a message that is resent after a crash.
    email["Message-ID"] = f"<{message.id}@{sender_domain}>"
    email["Auto-Submitted"] = "auto-generated"
    email.set_content(
        f"{message.body}\n\n{build_app_url(settings, message.link_path)}\n", cte="quoted-printable"
    )
    return email


def sanitise_header_text(text: str) -> str:
    """Join lines, and break RFC 2047 encoded words, which EmailMessage would decode to any character."""
    return " ".join(text.split()).replace("=?", "= ?")


def delete_expired_mail(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as session:
        session.execute(delete(OutboxMessage).where(OutboxMessage.expires_at <= datetime.now(UTC)))
