from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tappet.models.base import Base

ImportKind = Literal["assets", "parts", "work_orders", "schedules"]
ImportStatus = Literal["validating", "needs_input", "ready", "running", "done", "error"]

# A job with one of these statuses needs a runner.
ACTIVE_STATUSES: tuple[ImportStatus, ...] = ("validating", "running")


class ImportJob(Base):
    __tablename__ = "import_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"), index=True)
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id", ondelete="CASCADE"))
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    created_at: Mapped[datetime]
    kind: Mapped[ImportKind]
    file_name: Mapped[str]
    # The wire format of ImportOptions and of ImportPreview.
    options: Mapped[dict[str, Any]] = mapped_column(default=dict)
    preview: Mapped[dict[str, Any]]

    status: Mapped[ImportStatus] = mapped_column(default="validating")
    # Tells the user why the job has its status.
    message: Mapped[str | None]
    progress: Mapped[float] = mapped_column(default=0)
    # Each request that changes the job increments it, so that a run for older options stores nothing.
    revision: Mapped[int] = mapped_column(default=0)
    # The number of runs that were started for this revision.
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Identifies the previewed action of every row.
    plan_digest: Mapped[str | None]

    # Empty once the job is done.
    content: Mapped[bytes] = mapped_column(deferred=True)
    # A workbook is slow to read, so later runs use this serialised Sheet.
    cached_sheet: Mapped[bytes | None] = mapped_column(deferred=True)
    # The digest of the options and sites with which the sheet was parsed, then the serialised ParsedSheet.
    parsed_sheet: Mapped[bytes | None] = mapped_column(deferred=True)
    error_csv: Mapped[bytes | None] = mapped_column(deferred=True)
