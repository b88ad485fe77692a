from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from tappet.models.mail import OutboxMessage

DEFAULT_LIFETIME = timedelta(days=3)


def enqueue_mail(
    session: Session,
    *,
    org_id: UUID,
    recipient: str,
    subject: str,
    body: str,
    link_path: str,
    lifetime: timedelta = DEFAULT_LIFETIME,
) -> None:
    """Queue a plain-text e-mail in session's transaction. Delivery is retried until lifetime ends."""
    now = datetime.now(UTC)
    session.add(
        OutboxMessage(
            org_id=org_id,
            recipient=recipient,
            subject=subject,
            body=body,
            link_path=link_path,
            next_attempt_at=now,
            expires_at=now + lifetime,
        )
    )
