from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tappet.core.actor import Role
from tappet.models.base import Base

DEFAULT_EMAIL_NOTIFICATION_TYPES = ["assigned", "edit_limit", "mention"]


class Account(Base):
    __tablename__ = "accounts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    email_notification_types: Mapped[list[str]] = mapped_column(default=DEFAULT_EMAIL_NOTIFICATION_TYPES.copy)


class PasswordResetCode(Base):
    __tablename__ = "password_reset_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    expires_at: Mapped[datetime]


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    last_occurred_at: Mapped[datetime | None]


class Invite(Base):
    __tablename__ = "invites"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    code: Mapped[str] = mapped_column(unique=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    role: Mapped[Role]
    site_ids: Mapped[list[UUID]]
    manager_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    email: Mapped[str | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    expires_at: Mapped[datetime]
    used_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
