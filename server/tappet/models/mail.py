from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tappet.models.base import Base


class OutboxMessage(Base):
    """An e-mail that the worker has yet to send. Sending deletes the row."""

    __tablename__ = "outbox_messages"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    # Appended to body as a link under Settings.public_url.
    link_path: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    last_error: Mapped[str | None]
