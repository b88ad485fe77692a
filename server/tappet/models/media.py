from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tappet.models.base import Base

MediaKind = Literal["image", "audio", "pdf"]


class Media(Base):
    """A file under a client id. Whichever arrives first, its upload or its first link, creates the row."""

    __tablename__ = "media"
    __table_args__ = (Index(None, "purge_at", postgresql_where=text("purge_at IS NOT NULL")),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    # None for a file that the server stored itself.
    uploaded_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    # The kinds that the links accept. After the upload, only the file's kind.
    kinds: Mapped[list[str]]
    # These three are None until the upload arrives.
    storage_path: Mapped[str | None]
    content_type: Mapped[str | None]
    byte_count: Mapped[int | None] = mapped_column(BigInteger)
    # True after the last link was removed.
    is_deleted: Mapped[bool] = mapped_column(default=False)
    # When the worker removes the row and its files. None while a record links to it.
    purge_at: Mapped[datetime | None]


class MediaLink(Base):
    """Lets the members who can read a synced record read a file."""

    __tablename__ = "media_links"
    __table_args__ = (Index(None, "record_id"),)

    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id", ondelete="CASCADE"), primary_key=True)
    table_name: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    is_manager_only: Mapped[bool]
